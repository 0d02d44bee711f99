//! The web version: the app's single-page export, served from WEB_DIRECTORY.

use std::path::PathBuf;

use anyhow::Context;
use axum::extract::State;
use axum::handler::HandlerWithoutStateExt;
use axum::http::{HeaderValue, StatusCode, header};
use axum::middleware::map_response_with_state;
use axum::response::{Html, Response};
use axum::routing::get_service;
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
    let serve_files = |cache_control: &'static str| {
        get_service(
            ServeDir::new(directory)
                .append_index_html_on_directories(false)
                .fallback(NOT_FOUND.into_service()),
        )
        .layer(map_response_with_state(cache_control, add_cache_control))
    };
    OpenApiRouter::new()
        .route("/_expo/{*path}", serve_files(CACHE_IMMUTABLE))
        .route("/assets/{*path}", serve_files(CACHE_IMMUTABLE))
        .route("/favicon.ico", serve_files(CACHE_ONE_DAY))
        .route_layer(CompressionLayer::new().quality(GZIP_LEVEL))
}

async fn add_cache_control(State(value): State<&'static str>, mut response: Response) -> Response {
    if response.status().is_success() {
        let value = HeaderValue::from_static(value);
        response.headers_mut().insert(header::CACHE_CONTROL, value);
    }
    response
}
