//! The web version: the app's single-page export, served from WEB_DIRECTORY.

use std::io::ErrorKind;
use std::path::PathBuf;

use anyhow::Context;
use axum::extract::{Request, State};
use axum::http::{StatusCode, header};
use axum::middleware::map_response;
use axum::response::{Html, IntoResponse, Response};
use axum::routing::get;
use tower_http::compression::{CompressionLayer, CompressionLevel};
use tower_http::services::ServeDir;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::Config;
use crate::error::{ApiError, ApiResult};
use crate::middleware::NOT_FOUND;
use crate::rosters::Slug;

/// For files whose names contain a hash of their content.
const CACHE_IMMUTABLE: &str = "public, max-age=31536000, immutable";
const CACHE_ONE_DAY: &str = "public, max-age=86400";

/// Files are compressed on every request, and higher levels cost far more time than they save.
const GZIP_LEVEL: CompressionLevel = CompressionLevel::Precise(3);

pub fn build_page_router(config: &Config) -> anyhow::Result<OpenApiRouter> {
    let index_path = config
        .web_directory
        .as_ref()
        .map(|directory| directory.join("index.html"));
    if let Some(path) = &index_path {
        std::fs::read(path)
            .with_context(|| format!("cannot read {} (WEB_DIRECTORY)", path.display()))?;
    }
    Ok(OpenApiRouter::new()
        .routes(routes!(get_roster_page))
        .with_state(index_path))
}

/// Get the web version of a roster.
///
/// Every slug gets the same page, which fetches the roster and reports an unknown or revoked link.
#[utoipa::path(get, path = "/r/{slug}", tag = "rosters", params(Slug), responses(
    (status = OK, description = "The page", content_type = "text/html", body = String),
    (status = SERVICE_UNAVAILABLE, body = ApiError,
        description = "`web_not_configured` or `timeout`"),
))]
async fn get_roster_page(State(index_path): State<Option<PathBuf>>) -> ApiResult<Html<Vec<u8>>> {
    let index_path = index_path.ok_or(ApiError::from_static(
        StatusCode::SERVICE_UNAVAILABLE,
        "web_not_configured",
        "WEB_DIRECTORY is not set",
    ))?;
    // Read on every request, so that the page matches its scripts after the export is replaced.
    let html = tokio::fs::read(index_path).await;
    Ok(Html(
        html.context("cannot read index.html (WEB_DIRECTORY)")?,
    ))
}

pub fn build_static_router(config: &Config) -> OpenApiRouter {
    let Some(directory) = &config.web_directory else {
        return OpenApiRouter::new();
    };
    let files = ServeDir::new(directory).append_index_html_on_directories(false);
    let build_route = |cache_control| {
        get(async move |State(files), request| serve_file(files, request, cache_control).await)
    };
    // iOS and Android read these files before they open roster links in the app.
    let app_link_route =
        build_route(CACHE_ONE_DAY).route_layer(map_response(set_json_content_type));
    OpenApiRouter::new()
        .route("/_expo/{*path}", build_route(CACHE_IMMUTABLE))
        .route("/assets/{*path}", build_route(CACHE_IMMUTABLE))
        .route("/favicon.ico", build_route(CACHE_ONE_DAY))
        .route(
            "/.well-known/apple-app-site-association",
            app_link_route.clone(),
        )
        .route("/.well-known/assetlinks.json", app_link_route)
        .route_layer(CompressionLayer::new().quality(GZIP_LEVEL))
        .with_state(files)
}

async fn serve_file(
    mut files: ServeDir,
    request: Request,
    cache_control: &'static str,
) -> ApiResult<Response> {
    match files.try_call(request).await {
        Ok(response) if response.status() == StatusCode::NOT_FOUND => Err(NOT_FOUND),
        Ok(response) => Ok(([(header::CACHE_CONTROL, cache_control)], response).into_response()),
        Err(error) => match error.kind() {
            ErrorKind::NotFound
            | ErrorKind::NotADirectory
            | ErrorKind::InvalidFilename
            | ErrorKind::InvalidInput => Err(NOT_FOUND),
            _ => Err(ApiError::internal(error)),
        },
    }
}

async fn set_json_content_type(response: Response) -> impl IntoResponse {
    ([(header::CONTENT_TYPE, "application/json")], response)
}
