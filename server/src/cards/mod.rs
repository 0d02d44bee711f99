//! `POST /cards`.

use utoipa_axum::router::OpenApiRouter;

use crate::Config;

#[derive(Clone, clap::Args)]
pub struct CardsConfig {}

pub fn build_router(_config: &Config) -> anyhow::Result<OpenApiRouter> {
    Ok(OpenApiRouter::new())
}
