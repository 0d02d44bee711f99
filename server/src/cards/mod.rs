//! `POST /cards`: draws a share card from the numbers sent, and keeps none of them.

mod graphics;
mod layout;
mod pool;
mod renderer;
mod request;

use std::num::{NonZeroU16, NonZeroU32};
use std::sync::Arc;

use axum::extract::State;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::graphics::FontCatalog;
use self::pool::WorkerPool;
use self::renderer::Renderer;
use self::request::CardRequest;
pub use self::request::MAX_ATTRIBUTION_LENGTH;
use crate::Config;
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidJson;
use crate::rate_limit::limit_by_client_address;

#[derive(Clone, clap::Args)]
pub struct CardsConfig {
    /// Number of cards drawn at the same time, each on its own thread.
    #[arg(long, env, default_value = "2")]
    pub card_renderer_count: NonZeroU16,

    /// Number of card requests that may wait for a renderer. Further requests get a 503.
    #[arg(long, env, default_value_t = 128)]
    pub card_queue_length: u16,

    /// Card requests allowed per client address, as a burst and per minute.
    #[arg(long, env, default_value = "240")]
    pub card_requests_per_minute: NonZeroU32,
}

pub fn build_router(config: &Config) -> anyhow::Result<OpenApiRouter> {
    let settings = &config.cards;
    let catalog = FontCatalog::load_bundled().with_system_fonts();
    let pool = WorkerPool::new(
        settings.card_renderer_count.get().into(),
        settings.card_queue_length.into(),
        move || Renderer::new(catalog.clone()),
    );
    let router = OpenApiRouter::new()
        .routes(routes!(create_card))
        .with_state(Arc::new(pool));
    Ok(limit_by_client_address(
        router,
        config,
        settings.card_requests_per_minute,
    ))
}

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
struct CardImage(Vec<u8>);

impl IntoResponse for CardImage {
    fn into_response(self) -> Response {
        let headers = [
            (header::CONTENT_TYPE, "image/png"),
            (header::CACHE_CONTROL, "no-store"),
        ];
        (headers, self.0).into_response()
    }
}

/// Draws a share card.
#[utoipa::path(
    post,
    path = "/cards",
    request_body = CardRequest,
    responses(
        (
            status = 200,
            description = "The card, at least 1080 px wide.",
            content_type = "image/png",
            body = CardImage,
        ),
        (status = 503, description = "`cards_busy`: the queue is full.", body = ApiError),
    ),
)]
async fn create_card(
    State(pool): State<Arc<WorkerPool<Renderer>>>,
    ValidJson(request): ValidJson<CardRequest>,
) -> ApiResult<CardImage> {
    let png = pool
        .run_job(move |renderer| renderer.render_card(&request))
        .await??;
    Ok(CardImage(png))
}
