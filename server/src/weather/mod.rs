//! `GET /weather`, `GET /forecast` and `GET /places`.

use secrecy::SecretString;
use url::Url;
use utoipa_axum::router::OpenApiRouter;

use crate::config::{Config, parse_http_url};

#[derive(Clone, clap::Args)]
pub struct WeatherConfig {
    /// Base URL of a service that implements the Open-Meteo forecast API.
    #[arg(long, env, hide_env_values = true, value_parser = parse_http_url)]
    pub weather_api_url: Option<Url>,

    /// API key of the weather service.
    #[arg(long, env, hide_env_values = true)]
    pub weather_api_key: Option<SecretString>,

    /// Credit that the app shows beside fetched weather.
    #[arg(long, env)]
    pub weather_attribution: Option<String>,
}

pub fn build_router(_config: &Config) -> anyhow::Result<OpenApiRouter> {
    Ok(OpenApiRouter::new())
}
