use axum::extract::{FromRequestParts, Path};
use axum::http::request::Parts;
use rand::distr::{Alphanumeric, SampleString};
use utoipa::IntoParams;

use super::ROSTER_NOT_FOUND;
use crate::error::{ApiError, ApiResult};

/// 59 bits of entropy.
const SLUG_LENGTH: usize = 10;

/// Extractor of the `slug` path parameter. A malformed slug is rejected like an unknown one.
#[derive(IntoParams)]
#[into_params(names("slug"), parameter_in = Path)]
pub struct Slug(#[param(pattern = "^[A-Za-z0-9]{10}$")] pub String);

impl<S: Send + Sync> FromRequestParts<S> for Slug {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        match Path::<String>::from_request_parts(parts, state).await {
            Ok(Path(slug)) if is_well_formed(&slug) => Ok(Self(slug)),
            _ => Err(ROSTER_NOT_FOUND),
        }
    }
}

fn is_well_formed(slug: &str) -> bool {
    slug.len() == SLUG_LENGTH && slug.bytes().all(|byte| byte.is_ascii_alphanumeric())
}

pub fn generate_slug() -> String {
    Alphanumeric.sample_string(&mut rand::rng(), SLUG_LENGTH)
}
