//! The error type of every handler, extractor and middleware.

use std::borrow::Cow;
use std::fmt::Display;
use std::time::Duration;

use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// The body of every error response.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApiError {
    #[serde(skip)]
    status: StatusCode,
    #[serde(skip)]
    retry_after: Option<Duration>,
    /// Stable snake_case identifier that clients map to their own wording.
    code: &'static str,
    /// Explanation for developers.
    #[schema(value_type = String)]
    message: Cow<'static, str>,
}

impl ApiError {
    pub fn new(
        status: StatusCode,
        code: &'static str,
        message: impl Into<Cow<'static, str>>,
    ) -> Self {
        Self {
            status,
            retry_after: None,
            code,
            message: message.into(),
        }
    }

    /// A 429 whose Retry-After header is `retry_after`, rounded up to whole seconds.
    pub fn too_many_requests(
        code: &'static str,
        message: &'static str,
        retry_after: Duration,
    ) -> Self {
        Self::new(StatusCode::TOO_MANY_REQUESTS, code, message).with_retry_after(retry_after)
    }

    /// A 500. `cause` goes to the log, not to the client, and must hold no user data.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!("internal error: {cause:#}");
        Self::new(
            StatusCode::INTERNAL_SERVER_ERROR,
            "internal_error",
            "internal server error",
        )
    }

    pub fn with_retry_after(mut self, retry_after: Duration) -> Self {
        self.retry_after = Some(retry_after);
        self
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self.retry_after.map(|duration| {
            let seconds = duration.as_millis().div_ceil(1000).max(1);
            [(header::RETRY_AFTER, seconds.to_string())]
        });
        (self.status, retry_after, Json(self)).into_response()
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::internal(error)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if !is_transient(&error) {
            return Self::internal(error);
        }
        tracing::warn!("PostgreSQL is unavailable: {error}");
        Self::new(
            StatusCode::SERVICE_UNAVAILABLE,
            "database_unavailable",
            "the database is unavailable",
        )
    }
}

fn is_transient(error: &sqlx::Error) -> bool {
    /// Connection exception, transaction rollback, insufficient resources, operator intervention.
    const SQLSTATE_CLASSES: [&str; 4] = ["08", "40", "53", "57"];

    match error {
        sqlx::Error::Io(_) | sqlx::Error::Tls(_) | sqlx::Error::PoolTimedOut => true,
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|code| SQLSTATE_CLASSES.iter().any(|class| code.starts_with(class))),
        _ => false,
    }
}
