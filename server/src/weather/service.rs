//! Caches weather by grid point and coalesces concurrent requests for it.

use std::sync::Arc;
use std::time::Duration;

use axum::http::StatusCode;
use moka::future::Cache;
use moka::policy::EvictionPolicy;
use tracing::Instrument;

use super::WeatherConfig;
use super::position::GridPoint;
use super::report::Report;
use super::upstream::UpstreamClient;
use crate::error::{ApiError, ApiResult};
use crate::places::Gazetteer;

pub const CACHE_TIME_TO_LIVE: Duration = Duration::from_secs(10 * 60);
/// An entry takes about 2.5 KiB.
const MAX_CACHE_ENTRY_COUNT: u64 = 10_000;

pub struct LocalWeather {
    pub report: Report,
    pub place_name: Option<String>,
}

pub struct WeatherService {
    pub attribution: String,
    upstream: Option<UpstreamClient>,
    gazetteer: &'static Gazetteer,
    cache: Cache<GridPoint, Arc<LocalWeather>>,
}

impl WeatherService {
    pub fn new(config: &WeatherConfig, gazetteer: &'static Gazetteer) -> anyhow::Result<Self> {
        let upstream = config
            .weather_api_url
            .as_ref()
            .map(|url| UpstreamClient::new(url, config.weather_api_key.as_ref()))
            .transpose()?;
        let cache = Cache::builder()
            .max_capacity(MAX_CACHE_ENTRY_COUNT)
            .time_to_live(CACHE_TIME_TO_LIVE)
            // The default policy can reject a new entry, which /forecast needs right after /weather.
            .eviction_policy(EvictionPolicy::lru())
            .build();
        Ok(Self {
            attribution: config.weather_attribution.clone(),
            upstream,
            gazetteer,
            cache,
        })
    }

    pub async fn get_local_weather(
        self: &Arc<Self>,
        point: GridPoint,
    ) -> ApiResult<Arc<LocalWeather>> {
        if let Some(local_weather) = self.cache.get(&point).await {
            return Ok(local_weather);
        }
        // In its own task, a fetch that other requests wait for outlives a client that disconnects.
        let service = Arc::clone(self);
        let fill_cache = async move {
            let fetch = service.fetch_local_weather(point);
            service.cache.try_get_with(point, fetch).await
        };
        tokio::spawn(fill_cache.in_current_span())
            .await
            .map_err(ApiError::internal)?
            .map_err(Arc::unwrap_or_clone)
    }

    async fn fetch_local_weather(&self, point: GridPoint) -> ApiResult<Arc<LocalWeather>> {
        let Some(upstream) = &self.upstream else {
            return Err(ApiError::new(
                StatusCode::SERVICE_UNAVAILABLE,
                "weather_not_configured",
                "WEATHER_API_URL is not set",
            ));
        };
        let report = upstream.fetch_report(point).await.map_err(|error| {
            tracing::warn!("the weather service failed: {error:#}");
            ApiError::new(
                StatusCode::BAD_GATEWAY,
                "weather_unavailable",
                "the weather service returned no usable response",
            )
        })?;
        let place_name = self.gazetteer.find_town_label(point.lat(), point.lon());
        Ok(Arc::new(LocalWeather { report, place_name }))
    }
}

#[cfg(test)]
mod tests {
    use futures_util::future::join_all;
    use wiremock::matchers::any;
    use wiremock::{Mock, MockServer, ResponseTemplate};

    use super::*;

    /// A failure is not cached, so only coalescing can keep the request count at 1.
    #[tokio::test]
    async fn coalesces_1000_concurrent_lookups_into_one_upstream_request() {
        let upstream = MockServer::start().await;
        let response = ResponseTemplate::new(503).set_delay(Duration::from_secs(1));
        Mock::given(any())
            .respond_with(response)
            .mount(&upstream)
            .await;
        let config = WeatherConfig {
            weather_api_url: upstream.uri().parse().ok(),
            weather_api_key: None,
            weather_attribution: String::new(),
        };
        let service = Arc::new(WeatherService::new(&config, Gazetteer::load()).unwrap());
        let point = GridPoint::new(30.27, -97.74);

        join_all((0..1000).map(|_| service.get_local_weather(point))).await;

        assert_eq!(upstream.received_requests().await.unwrap().len(), 1);
    }
}
