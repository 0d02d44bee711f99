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
    /// Stable snake_case identifier that clients map to their own wording.
    code: &'static str,
    /// Explanation for developers.
    #[schema(value_type = String)]
    message: Cow<'static, str>,
    /// The value of the Retry-After header. Present in every 429.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    retry_after_seconds: Option<u64>,
    /// Tries left for the current sign-in code. Present in `wrong_code`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    remaining_tries: Option<i32>,
}

impl ApiError {
    pub fn new(
        status: StatusCode,
        code: &'static str,
        message: impl Into<Cow<'static, str>>,
    ) -> Self {
        Self {
            message: message.into(),
            ..Self::from_static(status, code, "")
        }
    }

    pub const fn from_static(
        status: StatusCode,
        code: &'static str,
        message: &'static str,
    ) -> Self {
        Self {
            status,
            code,
            message: Cow::Borrowed(message),
            retry_after_seconds: None,
            remaining_tries: None,
        }
    }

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

    /// Sets the Retry-After header to `retry_after`, rounded up to whole seconds.
    pub fn with_retry_after(mut self, retry_after: Duration) -> Self {
        self.retry_after_seconds = Some(retry_after.as_secs_f64().ceil() as u64);
        self
    }

    pub fn with_remaining_tries(mut self, remaining_tries: i32) -> Self {
        self.remaining_tries = Some(remaining_tries);
        self
    }

    pub fn retry_after_seconds(&self) -> Option<u64> {
        self.retry_after_seconds
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self
            .retry_after_seconds
            .map(|seconds| [(header::RETRY_AFTER, seconds)]);
        let challenge = (self.status == StatusCode::UNAUTHORIZED)
            .then_some([(header::WWW_AUTHENTICATE, "Bearer")]);
        (self.status, retry_after, challenge, Json(self)).into_response()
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
    /// Connection exception, invalid transaction state (a read-only standby among others),
    /// transaction rollback, insufficient resources, operator intervention.
    const SQLSTATE_CLASSES: [&str; 5] = ["08", "25", "40", "53", "57"];

    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut => true,
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|code| SQLSTATE_CLASSES.iter().any(|class| code.starts_with(class))),
        _ => false,
    }
}
