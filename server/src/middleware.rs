//! Logging, CORS, timeouts, body limits and response headers.

use std::time::Duration;

use axum::error_handling::HandleErrorLayer;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{Method, StatusCode, header};
use axum::response::{IntoResponse, Response};
use axum::{BoxError, Router};
use tower::ServiceBuilder;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::{Any, CorsLayer};
use tower_http::trace::TraceLayer;
use tracing::Span;

use crate::error::ApiError;

/// Shorter than the app's 10 s timeout, so the app receives the error.
pub const REQUEST_TIMEOUT: Duration = Duration::from_secs(8);

/// Fits the largest valid roster. A route overrides it with its own `DefaultBodyLimit`.
const MAX_BODY_BYTES: usize = 256 * 1024;

pub const NOT_FOUND: ApiError =
    ApiError::from_static(StatusCode::NOT_FOUND, "not_found", "unknown path");

/// Keeps a response with personal data out of caches and search indexes, and its URL out of
/// Referer headers.
pub const PRIVACY_HEADERS: [(&str, &str); 4] = [
    ("cache-control", "no-store"),
    ("referrer-policy", "no-referrer"),
    ("x-content-type-options", "nosniff"),
    ("x-robots-tag", "noindex"),
];

pub async fn add_privacy_headers(response: Response) -> impl IntoResponse {
    (PRIVACY_HEADERS, response)
}

/// Adds the fallbacks and the middleware that apply to every route.
pub fn add_middleware(router: Router) -> Router {
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(build_request_span)
        .on_request(())
        .on_response(log_response)
        .on_eos(())
        .on_failure(());
    let panic_layer =
        CatchPanicLayer::custom(|_| ApiError::internal("handler panicked").into_response());

    router
        .fallback(NOT_FOUND)
        .method_not_allowed_fallback(ApiError::new(
            StatusCode::METHOD_NOT_ALLOWED,
            "method_not_allowed",
            "the route does not support this method",
        ))
        .layer(
            ServiceBuilder::new()
                .layer(trace_layer)
                .layer(build_cors_layer())
                .layer(panic_layer)
                .layer(HandleErrorLayer::new(build_timeout_error))
                .timeout(REQUEST_TIMEOUT)
                .layer(DefaultBodyLimit::max(MAX_BODY_BYTES)),
        )
}

/// Records the route pattern, never the URI, which holds coordinates, queries and slugs.
fn build_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    // The span has the highest level so that it annotates events at every LOG_LEVEL.
    tracing::error_span!("request", method = %request.method(), route)
}

fn log_response<B>(response: &Response<B>, latency: Duration, _span: &Span) {
    let status = response.status().as_u16();
    if response.status().is_server_error() {
        tracing::warn!(status, ?latency);
    } else {
        tracing::info!(status, ?latency);
    }
}

/// Any origin is safe because credentials are bearer tokens, which browsers do not attach
/// automatically.
fn build_cors_layer() -> CorsLayer {
    CorsLayer::new()
        .allow_origin(Any)
        .allow_methods([Method::GET, Method::POST, Method::PUT, Method::DELETE])
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER])
        .max_age(Duration::from_secs(2 * 60 * 60))
}

async fn build_timeout_error(_elapsed: BoxError) -> ApiError {
    let message = format!("the request did not complete within {REQUEST_TIMEOUT:?}");
    ApiError::new(StatusCode::SERVICE_UNAVAILABLE, "timeout", message)
}
