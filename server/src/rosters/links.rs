//! The owner's operations: publish, list, update and revoke.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use url::Url;
use utoipa::ToSchema;

use super::roster_file::RosterFile;
use super::slug::{Slug, generate_slug};
use super::{ROSTER_NOT_FOUND, ROSTER_REVOKED, RostersState};
use crate::account::lock_account;
use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidJson;

const MAX_LINKS_PER_ACCOUNT: i64 = 50;

#[derive(Deserialize, Validate, ToSchema)]
pub struct RosterRequest {
    #[garde(dive)]
    payload: RosterFile,
}

impl RosterRequest {
    fn serialize_payload(&self) -> ApiResult<String> {
        serde_json::to_string(&self.payload).map_err(ApiError::internal)
    }
}

#[derive(Serialize, ToSchema)]
pub struct RosterLink {
    slug: String,
    /// Address of the roster's web version.
    url: String,
}

impl RosterLink {
    fn new(public_url: &Url, slug: String) -> Self {
        let url = format!("{public_url}r/{slug}");
        Self { slug, url }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterSummary {
    #[serde(flatten)]
    link: RosterLink,
    created_at: DateTime<Utc>,
    updated_at: DateTime<Utc>,
    athlete_count: i32,
}

/// Publish a roster under a new link.
#[utoipa::path(post, path = "/rosters", tag = "rosters", security(("bearer" = [])),
    request_body = RosterRequest,
    responses(
        (status = CREATED, description = "The new link", body = RosterLink),
        (status = CONFLICT, description = "`link_limit_reached`", body = ApiError),
    ),
)]
pub async fn publish_roster(
    State(state): State<RostersState>,
    session: Session,
    ValidJson(request): ValidJson<RosterRequest>,
) -> ApiResult<(StatusCode, Json<RosterLink>)> {
    let mut transaction = lock_account(&state.pool, &session).await?;
    let slug = sqlx::query_scalar!(
        "INSERT INTO rosters (slug, owner_id, payload)
         SELECT $1, $2, $3::text::json
         WHERE (SELECT count(payload) FROM rosters WHERE owner_id = $2) < $4
         RETURNING slug",
        generate_slug(),
        session.account_id,
        request.serialize_payload()?,
        MAX_LINKS_PER_ACCOUNT,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        let message = format!("the account has {MAX_LINKS_PER_ACCOUNT} links; revoke one first");
        ApiError::new(StatusCode::CONFLICT, "link_limit_reached", message)
    })?;
    transaction.commit().await?;
    let link = RosterLink::new(&state.public_url, slug);
    Ok((StatusCode::CREATED, Json(link)))
}

/// List the account's links.
#[utoipa::path(get, path = "/me/rosters", tag = "rosters", security(("bearer" = [])), responses(
    (status = OK, description = "Unrevoked links, newest first", body = Vec<RosterSummary>),
))]
pub async fn list_rosters(
    State(state): State<RostersState>,
    session: Session,
) -> ApiResult<Json<Vec<RosterSummary>>> {
    let summaries = sqlx::query!(
        r#"SELECT slug, created_at, updated_at, athlete_count AS "athlete_count!" FROM rosters
           WHERE owner_id = $1 AND payload IS NOT NULL ORDER BY created_at DESC"#,
        session.account_id,
    )
    .map(|row| RosterSummary {
        link: RosterLink::new(&state.public_url, row.slug),
        created_at: row.created_at,
        updated_at: row.updated_at,
        athlete_count: row.athlete_count,
    })
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(summaries))
}

/// Replace the roster of a link.
#[utoipa::path(put, path = "/rosters/{slug}", tag = "rosters", security(("bearer" = [])),
    params(Slug),
    request_body = RosterRequest,
    responses(
        (status = OK, description = "The same link", body = RosterLink),
        (status = FORBIDDEN, description = "`not_owner`", body = ApiError),
        (status = NOT_FOUND, description = "`roster_not_found`", body = ApiError),
        (status = GONE, description = "`roster_revoked`", body = ApiError),
    ),
)]
pub async fn update_roster(
    State(state): State<RostersState>,
    session: Session,
    Slug(slug): Slug,
    ValidJson(request): ValidJson<RosterRequest>,
) -> ApiResult<Json<RosterLink>> {
    require_owner(&state.pool, &session, &slug).await?;
    sqlx::query!(
        "UPDATE rosters SET payload = $2::text::json, updated_at = clock_timestamp()
         WHERE slug = $1 AND payload IS NOT NULL RETURNING slug",
        slug,
        request.serialize_payload()?,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ROSTER_REVOKED)?;
    Ok(Json(RosterLink::new(&state.public_url, slug)))
}

/// Revoke a link and erase its roster.
#[utoipa::path(delete, path = "/rosters/{slug}", tag = "rosters", security(("bearer" = [])),
    params(Slug),
    responses(
        (status = NO_CONTENT, description = "Revoked, by this request or an earlier one"),
        (status = FORBIDDEN, description = "`not_owner`", body = ApiError),
        (status = NOT_FOUND, description = "`roster_not_found`", body = ApiError),
    ),
)]
pub async fn revoke_roster(
    State(pool): State<PgPool>,
    session: Session,
    Slug(slug): Slug,
) -> ApiResult<StatusCode> {
    require_owner(&pool, &session, &slug).await?;
    sqlx::query!("UPDATE rosters SET payload = NULL WHERE slug = $1", slug)
        .execute(&pool)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn require_owner(pool: &PgPool, session: &Session, slug: &str) -> ApiResult<()> {
    let owner_id = sqlx::query_scalar!("SELECT owner_id FROM rosters WHERE slug = $1", slug)
        .fetch_optional(pool)
        .await?
        .ok_or(ROSTER_NOT_FOUND)?;
    if owner_id != Some(session.account_id) {
        let message = "the link belongs to another account";
        return Err(ApiError::new(StatusCode::FORBIDDEN, "not_owner", message));
    }
    Ok(())
}
