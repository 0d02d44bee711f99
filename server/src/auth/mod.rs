//! Sign-in with an emailed code, and sign-out.

mod code_hasher;
mod code_store;
mod email_address;
mod limits;
mod mailer;
mod session;

use std::sync::Arc;

use axum::Json;
use axum::extract::{FromRef, State};
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tracing::Instrument;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::code_hasher::CodeHasher;
pub use self::code_store::delete_expired_codes;
use self::email_address::EmailAddress;
use self::mailer::Mailer;
pub use self::session::{Session, UNAUTHORIZED, delete_expired_sessions};
use crate::Config;
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidJson;
use crate::rate_limit::limit_by_client_address;
use crate::validation::require_condition;

#[derive(Clone, FromRef)]
struct AuthState {
    pool: PgPool,
    mailer: Arc<Mailer>,
    hasher: CodeHasher,
}

pub fn build_router(config: &Config, pool: PgPool) -> anyhow::Result<OpenApiRouter> {
    let state = AuthState {
        pool,
        mailer: Arc::new(Mailer::new(config)?),
        hasher: CodeHasher::new(),
    };
    let sign_in = OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code));
    Ok(
        limit_by_client_address(sign_in, config, config.sign_in_requests_per_minute)
            .routes(routes!(session::delete_session))
            .with_state(state),
    )
}

#[derive(Deserialize, Validate, ToSchema)]
struct CodeRequest {
    #[garde(skip)]
    email: EmailAddress,
}

/// Email a sign-in code.
///
/// The new code replaces the address's previous one. The response does not depend on whether the
/// address has an account.
#[utoipa::path(post, path = "/auth/request", tag = "auth", request_body = CodeRequest, responses(
    (status = NO_CONTENT, description = "The SMTP server accepted the email"),
    (status = TOO_MANY_REQUESTS, body = ApiError,
        description = "`resend_cooldown`, `too_many_codes`, `too_many_failures` or `rate_limited`"),
    (status = SERVICE_UNAVAILABLE, body = ApiError,
        description = "`email_unavailable`, `database_unavailable`, `overloaded` or `timeout`"),
))]
async fn request_code(
    State(state): State<AuthState>,
    ValidJson(request): ValidJson<CodeRequest>,
) -> ApiResult<StatusCode> {
    // A separate task, so that a disconnect cannot leave the reservation pending.
    tokio::spawn(issue_code(state, request.email).in_current_span())
        .await
        .map_err(ApiError::internal)??;
    Ok(StatusCode::NO_CONTENT)
}

async fn issue_code(state: AuthState, email: EmailAddress) -> ApiResult<()> {
    let code_id = code_store::reserve_code(&state.pool, &email).await?;
    match send_new_code(&state, email).await {
        Ok(code_hash) => code_store::activate_code(&state.pool, code_id, &code_hash).await,
        Err(error) => {
            code_store::cancel_reservation(&state.pool, code_id).await?;
            Err(error)
        }
    }
}

/// Returns the hash of the code that it sent.
async fn send_new_code(state: &AuthState, email: EmailAddress) -> ApiResult<String> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let permit = state.hasher.acquire_permit().await?;
    let code_hash = permit.hash_code(code.clone()).await?;
    state.mailer.send_code(email, &code).await?;
    Ok(code_hash)
}

#[derive(Deserialize, Validate, ToSchema)]
struct VerifyRequest {
    #[garde(skip)]
    email: EmailAddress,
    #[garde(custom(validate_code))]
    #[schema(pattern = "^[0-9]{6}$")]
    code: String,
}

fn validate_code(code: &str, _context: &()) -> garde::Result {
    let is_numeric = code.bytes().all(|byte| byte.is_ascii_digit());
    require_condition(is_numeric && code.len() == 6, "expected 6 digits")
}

#[derive(Serialize, ToSchema)]
struct SessionToken {
    /// Bearer token for the Authorization header.
    token: String,
}

/// Exchange a sign-in code for a session token.
///
/// The first sign-in of an address creates its account.
#[utoipa::path(post, path = "/auth/verify", tag = "auth", request_body = VerifyRequest, responses(
    (status = OK, description = "Signed in", body = SessionToken),
    (status = BAD_REQUEST, body = ApiError,
        description = "`wrong_code` (with `remainingTries`), `code_expired` (also when used or \
            never requested), `no_tries_left` or `invalid_json`"),
    (status = TOO_MANY_REQUESTS, body = ApiError,
        description = "`too_many_failures` or `rate_limited`"),
    (status = SERVICE_UNAVAILABLE, body = ApiError,
        description = "`overloaded` (no try is counted), `database_unavailable` or `timeout`"),
))]
async fn verify_code(
    State(state): State<AuthState>,
    ValidJson(VerifyRequest { email, code }): ValidJson<VerifyRequest>,
) -> ApiResult<Json<SessionToken>> {
    // The permit comes first, so that an `overloaded` response does not consume a try.
    let permit = state.hasher.acquire_permit().await?;
    let counted_try = code_store::count_try(&state.pool, &email).await?;
    if !permit.verify_code(code, counted_try.code_hash).await? {
        let error = ApiError::new(StatusCode::BAD_REQUEST, "wrong_code", "the code is wrong");
        return Err(error.with_remaining_tries(counted_try.remaining_tries));
    }

    let mut transaction = state.pool.begin().await?;
    code_store::consume_code(&mut transaction, counted_try.code_id).await?;
    let token = session::create_session(&mut transaction, &email).await?;
    transaction.commit().await?;
    Ok(Json(SessionToken { token }))
}
