//! `GET`, `PUT` and `DELETE /me`.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgPool, PgTransaction};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::auth::{Session, UNAUTHORIZED};
use crate::error::ApiResult;
use crate::extract::ValidJson;
use crate::validation::reject_nul;

pub fn build_router(pool: PgPool) -> OpenApiRouter {
    OpenApiRouter::new()
        .routes(routes!(get_profile, update_profile, delete_account))
        .with_state(pool)
}

/// Names are empty until they are set.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Profile {
    email: String,
    display_name: String,
    team_name: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfileUpdate {
    #[garde(length(chars, max = 60), custom(reject_nul))]
    #[schema(max_length = 60)]
    display_name: String,
    #[garde(length(chars, max = 60), custom(reject_nul))]
    #[schema(max_length = 60)]
    team_name: String,
}

/// Get the profile.
#[utoipa::path(get, path = "/me", tag = "account", security(("bearer" = [])), responses(
    (status = OK, description = "The profile", body = Profile),
))]
async fn get_profile(State(pool): State<PgPool>, session: Session) -> ApiResult<Json<Profile>> {
    let profile = sqlx::query_as!(
        Profile,
        "SELECT email, display_name, team_name FROM accounts WHERE id = $1",
        session.account_id,
    )
    .fetch_optional(&pool)
    .await?;
    profile.map(Json).ok_or(UNAUTHORIZED)
}

/// Set the display name and the team name.
#[utoipa::path(put, path = "/me", tag = "account", security(("bearer" = [])),
    request_body = ProfileUpdate,
    responses((status = OK, description = "The profile, with names trimmed", body = Profile)),
)]
async fn update_profile(
    State(pool): State<PgPool>,
    session: Session,
    ValidJson(update): ValidJson<ProfileUpdate>,
) -> ApiResult<Json<Profile>> {
    let profile = sqlx::query_as!(
        Profile,
        "UPDATE accounts SET display_name = $2, team_name = $3 WHERE id = $1
         RETURNING email, display_name, team_name",
        session.account_id,
        update.display_name.trim(),
        update.team_name.trim(),
    )
    .fetch_optional(&pool)
    .await?;
    profile.map(Json).ok_or(UNAUTHORIZED)
}

/// Delete the account and its sessions, and revoke its links.
#[utoipa::path(delete, path = "/me", tag = "account", security(("bearer" = [])), responses(
    (status = NO_CONTENT, description = "Deleted"),
))]
async fn delete_account(State(pool): State<PgPool>, session: Session) -> ApiResult<StatusCode> {
    let mut transaction = lock_account(&pool, &session).await?;
    sqlx::query!(
        "UPDATE rosters SET payload = NULL WHERE owner_id = $1 AND payload IS NOT NULL",
        session.account_id,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM accounts WHERE id = $1", session.account_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Begins a transaction during which no other one can add a link to the account or delete it.
pub async fn lock_account(pool: &PgPool, session: &Session) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "SELECT id FROM accounts WHERE id = $1 FOR UPDATE",
        session.account_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(UNAUTHORIZED)?;
    Ok(transaction)
}
