//! `GET /health`.

use axum::Json;
use axum::extract::State;
use serde::Serialize;
use sqlx::{Connection, PgPool};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiResult;

pub fn build_router(pool: PgPool) -> OpenApiRouter {
    OpenApiRouter::new()
        .routes(routes!(get_health))
        .with_state(pool)
}

#[derive(Serialize, ToSchema)]
struct Health {
    #[schema(example = "ok")]
    status: &'static str,
}

/// Check that the server is ready and reaches its database.
#[utoipa::path(get, path = "/health", tag = "operations", responses(
    (status = OK, description = "Ready", body = Health),
))]
async fn get_health(State(pool): State<PgPool>) -> ApiResult<Json<Health>> {
    pool.acquire().await?.ping().await?;
    Ok(Json(Health { status: "ok" }))
}
