//! Published rosters. Anyone with a slug reads its roster; only the owner changes it.

mod change_feed;
mod connection_limit;
mod events;
mod links;
mod roster_file;
mod slug;

use std::sync::Arc;

use axum::extract::{FromRef, State};
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use sqlx::PgPool;
use url::Url;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::change_feed::ChangeFeed;
use self::connection_limit::ConnectionLimiter;
use self::roster_file::RosterFile;
pub use self::slug::Slug;
use crate::Config;
use crate::error::{ApiError, ApiResult};

const ROSTER_NOT_FOUND: ApiError =
    ApiError::from_static(StatusCode::NOT_FOUND, "roster_not_found", "unknown slug");

const ROSTER_REVOKED: ApiError =
    ApiError::from_static(StatusCode::GONE, "roster_revoked", "the link is revoked");

#[derive(Clone, FromRef)]
struct RostersState {
    pool: PgPool,
    public_url: Arc<Url>,
    change_feed: ChangeFeed,
    connection_limiter: Arc<ConnectionLimiter>,
}

pub fn build_router(config: &Config, pool: PgPool, change_feed: ChangeFeed) -> OpenApiRouter {
    OpenApiRouter::new()
        .routes(routes!(links::publish_roster))
        .routes(routes!(
            get_roster,
            links::update_roster,
            links::revoke_roster
        ))
        .routes(routes!(links::list_rosters))
        .routes(routes!(events::watch_roster))
        .with_state(RostersState {
            pool,
            public_url: Arc::new(config.public_url.clone()),
            change_feed,
            connection_limiter: Arc::new(ConnectionLimiter::new(config)),
        })
}

/// Get a published roster.
#[utoipa::path(get, path = "/rosters/{slug}", tag = "rosters", params(Slug), responses(
    (status = OK, description = "The roster", body = RosterFile),
    (status = NOT_FOUND, description = "`roster_not_found`", body = ApiError),
    (status = GONE, description = "`roster_revoked`", body = ApiError),
))]
async fn get_roster(State(pool): State<PgPool>, Slug(slug): Slug) -> ApiResult<impl IntoResponse> {
    let payload = sqlx::query_scalar!("SELECT payload::text FROM rosters WHERE slug = $1", slug)
        .fetch_optional(&pool)
        .await?
        .ok_or(ROSTER_NOT_FOUND)?
        .ok_or(ROSTER_REVOKED)?;
    Ok(([(header::CONTENT_TYPE, "application/json")], payload))
}
