//! `GET /weather` and `GET /forecast`.

mod position;
mod report;
mod service;
mod upstream;

use std::sync::Arc;

use anyhow::ensure;
use axum::Json;
use axum::extract::State;
use chrono::Utc;
use secrecy::SecretString;
use serde::Serialize;
use url::Url;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::position::Position;
use self::report::ForecastHour;
use self::service::WeatherService;
use crate::cards::MAX_ATTRIBUTION_LENGTH;
use crate::config::{Config, parse_http_url};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidQuery;
use crate::places::{self, Gazetteer};

#[derive(Clone, clap::Args)]
pub struct WeatherConfig {
    /// Base URL of a service that implements the Open-Meteo forecast API.
    #[arg(long, env, hide_env_values = true, value_parser = parse_http_url)]
    pub weather_api_url: Option<Url>,

    /// API key of the weather service.
    #[arg(long, env, hide_env_values = true)]
    pub weather_api_key: Option<SecretString>,

    /// Credit that the app shows beside fetched weather.
    #[arg(long, env, default_value = "Weather data by Open-Meteo (CC BY 4.0)")]
    #[arg(value_parser = parse_attribution)]
    pub weather_attribution: String,
}

/// The app copies the attribution into card requests, so their length limit applies.
fn parse_attribution(value: &str) -> anyhow::Result<String> {
    ensure!(
        value.chars().count() <= MAX_ATTRIBUTION_LENGTH,
        "expected at most {MAX_ATTRIBUTION_LENGTH} characters"
    );
    Ok(value.to_owned())
}

/// Includes `GET /places`, which shares the gazetteer.
pub fn build_router(config: &Config) -> anyhow::Result<OpenApiRouter> {
    let gazetteer = Gazetteer::load();
    let service = WeatherService::new(&config.weather, gazetteer)?;
    Ok(OpenApiRouter::new()
        .routes(routes!(get_weather))
        .routes(routes!(get_forecast))
        .with_state(Arc::new(service))
        .merge(places::build_router(gazetteer)))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Weather {
    temp_f: f64,
    /// The dew point, never above `tempF`.
    dew_f: f64,
    /// Null if no town lies within 50 km.
    #[schema(required, example = "Austin, TX")]
    place_name: Option<String>,
    /// Credit to show beside values from `/weather` and `/forecast`.
    attribution: String,
}

/// Get the current temperature and dew point, and the town's name.
#[utoipa::path(get, path = "/weather", tag = "weather", params(Position), responses(
    (status = OK, description = "Current conditions", body = Weather),
    (status = BAD_GATEWAY, description = "`weather_unavailable`", body = ApiError),
    (status = SERVICE_UNAVAILABLE, description = "`weather_not_configured` or `timeout`", body = ApiError),
))]
async fn get_weather(
    State(service): State<Arc<WeatherService>>,
    ValidQuery(position): ValidQuery<Position>,
) -> ApiResult<Json<Weather>> {
    let local_weather = service.get_local_weather(position.into()).await?;
    let current = local_weather.report.current;
    Ok(Json(Weather {
        temp_f: current.temp_f,
        dew_f: current.dew_f,
        place_name: local_weather.place_name.clone(),
        attribution: service.attribution.clone(),
    }))
}

/// Get the hourly temperature and dew point for the next 48 hours.
#[utoipa::path(get, path = "/forecast", tag = "weather", params(Position), responses(
    (status = OK, description = "The next 48 hours in order, except any that the weather service has no values for", body = Vec<ForecastHour>),
    (status = BAD_GATEWAY, description = "`weather_unavailable`", body = ApiError),
    (status = SERVICE_UNAVAILABLE, description = "`weather_not_configured` or `timeout`", body = ApiError),
))]
async fn get_forecast(
    State(service): State<Arc<WeatherService>>,
    ValidQuery(position): ValidQuery<Position>,
) -> ApiResult<Json<Vec<ForecastHour>>> {
    let local_weather = service.get_local_weather(position.into()).await?;
    Ok(Json(local_weather.report.list_upcoming_hours(Utc::now())))
}
