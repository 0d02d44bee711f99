//! Rate limits per client address, counted in each replica's memory.

use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use axum::http::StatusCode;
use axum::response::IntoResponse;
use tower_governor::governor::GovernorConfigBuilder;
use tower_governor::{GovernorError, GovernorLayer};
use utoipa_axum::router::OpenApiRouter;

use crate::Config;
use crate::client_address::ClientAddressExtractor;
use crate::error::ApiError;
use crate::middleware::PRIVACY_HEADERS;
use crate::openapi::{add_error_response, list_operations};

const MINUTE: Duration = Duration::from_secs(60);

/// Gives each client address one token bucket for all routes of `router`, and documents the
/// 429 `rate_limited` response. `requests_per_minute` is both the refill rate and the burst size.
pub fn limit_by_client_address<S: Clone + Send + Sync + 'static>(
    mut router: OpenApiRouter<S>,
    config: &Config,
    requests_per_minute: NonZeroU32,
) -> OpenApiRouter<S> {
    let governor_config = GovernorConfigBuilder::default()
        .period(MINUTE / requests_per_minute.get())
        .burst_size(requests_per_minute.get())
        .key_extractor(ClientAddressExtractor::new(config))
        .finish()
        .expect("period and burst size are not zero");

    // The limiter keeps every key until told to evict the idle ones.
    let weak_limiter = Arc::downgrade(governor_config.limiter());
    tokio::spawn(async move {
        while let Some(limiter) = weak_limiter.upgrade() {
            limiter.retain_recent();
            limiter.shrink_to_fit();
            tokio::time::sleep(MINUTE).await;
        }
    });

    for operation in list_operations(router.get_openapi_mut()) {
        add_error_response(operation, StatusCode::TOO_MANY_REQUESTS, "`rate_limited`");
    }
    router.route_layer(
        GovernorLayer::new(governor_config)
            .error_handler(|error| (PRIVACY_HEADERS, ApiError::from(error)).into_response()),
    )
}

impl From<GovernorError> for ApiError {
    fn from(error: GovernorError) -> Self {
        match error {
            // `wait_time` is rounded down to whole seconds.
            GovernorError::TooManyRequests { wait_time, .. } => Self::too_many_requests(
                "rate_limited",
                "too many requests from this client address",
                Duration::from_secs(wait_time + 1),
            ),
            error => Self::internal(error),
        }
    }
}
