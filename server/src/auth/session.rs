//! Session tokens. The database holds only their SHA-256 digests.

use axum::extract::{FromRef, FromRequestParts, State};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use sha2::{Digest, Sha256};
use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use super::email_address::EmailAddress;
use crate::error::{ApiError, ApiResult};

const SESSION_LIFETIME_DAYS: i32 = 90;

pub const UNAUTHORIZED: ApiError = ApiError::from_static(
    StatusCode::UNAUTHORIZED,
    "unauthorized",
    "the bearer token is missing, unknown or expired",
);

/// Extractor that requires a valid bearer token.
pub struct Session {
    pub account_id: Uuid,
    token_sha256: Vec<u8>,
}

impl<S> FromRequestParts<S> for Session
where
    PgPool: FromRef<S>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        let authorization: Authorization<Bearer> = parts.headers.typed_get().ok_or(UNAUTHORIZED)?;
        sqlx::query_as!(
            Session,
            "SELECT account_id, token_sha256 FROM sessions
             WHERE token_sha256 = $1 AND expires_at > now()",
            hash_token(authorization.token()),
        )
        .fetch_optional(&PgPool::from_ref(state))
        .await?
        .ok_or(UNAUTHORIZED)
    }
}

/// Returns the token of a new session, and creates the account of `email` if it is missing.
pub async fn create_session(
    transaction: &mut PgTransaction<'_>,
    email: &EmailAddress,
) -> sqlx::Result<String> {
    let token = hex::encode(rand::random::<[u8; 32]>());
    // With DO NOTHING, an existing account would return no row.
    sqlx::query!(
        "WITH account AS (
             INSERT INTO accounts (email) VALUES ($1)
             ON CONFLICT (email) DO UPDATE SET email = excluded.email
             RETURNING id
         )
         INSERT INTO sessions (token_sha256, account_id, expires_at)
         SELECT $2, id, now() + make_interval(days => $3) FROM account",
        email.as_str(),
        hash_token(&token),
        SESSION_LIFETIME_DAYS,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(token)
}

/// Sign out.
#[utoipa::path(delete, path = "/auth/session", tag = "auth", security(("bearer" = [])), responses(
    (status = NO_CONTENT, description = "The token is revoked"),
))]
pub async fn delete_session(State(pool): State<PgPool>, session: Session) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM sessions WHERE token_sha256 = $1",
        session.token_sha256
    )
    .execute(&pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

pub async fn delete_expired_sessions(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    Ok(())
}

fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
