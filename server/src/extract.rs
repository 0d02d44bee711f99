//! Extractors that validate with garde and reject with [`ApiError`].

use axum::Json;
use axum::extract::rejection::JsonRejection;
use axum::extract::{FromRequest, FromRequestParts, Query, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use garde::Validate;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult};

/// A validated JSON body. Rejects with 400 `invalid_json`, 413 `body_too_large`,
/// 415 `unsupported_media_type` or 422 `invalid_body`.
pub struct ValidJson<T>(pub T);

impl<T, S> FromRequest<S> for ValidJson<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let Json(value) = Json::<T>::from_request(request, state).await?;
        value.validate().map_err(|report| {
            let message = format_report(&report);
            ApiError::new(StatusCode::UNPROCESSABLE_ENTITY, "invalid_body", message)
        })?;
        Ok(Self(value))
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        let code = match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => "body_too_large",
            StatusCode::UNSUPPORTED_MEDIA_TYPE => "unsupported_media_type",
            StatusCode::UNPROCESSABLE_ENTITY => "invalid_body",
            _ => "invalid_json",
        };
        Self::new(rejection.status(), code, rejection.body_text())
    }
}

/// A validated query string. Rejects with 400 `invalid_query`.
pub struct ValidQuery<T>(pub T);

impl<T, S> FromRequestParts<S> for ValidQuery<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let build_error =
            |message| ApiError::new(StatusCode::BAD_REQUEST, "invalid_query", message);
        let Query(value) = Query::<T>::try_from_uri(&parts.uri)
            .map_err(|rejection| build_error(rejection.body_text()))?;
        value
            .validate()
            .map_err(|report| build_error(format_report(&report)))?;
        Ok(Self(value))
    }
}

fn format_report(report: &garde::Report) -> String {
    const MAX_VIOLATION_COUNT: usize = 5;

    let violations: Vec<String> = report
        .iter()
        .take(MAX_VIOLATION_COUNT)
        .map(|(path, error)| format!("{}: {error}", convert_to_camel_case(&path.to_string())))
        .collect();
    violations.join("; ")
}

/// garde reports Rust field names, and clients know the JSON ones.
fn convert_to_camel_case(path: &str) -> String {
    let mut words = path.split('_');
    let mut converted = words.next().unwrap_or_default().to_owned();
    for mut characters in words.map(str::chars) {
        converted.extend(
            characters
                .next()
                .map(|initial| initial.to_ascii_uppercase()),
        );
        converted.extend(characters);
    }
    converted
}
