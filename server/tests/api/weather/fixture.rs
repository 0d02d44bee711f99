//! A server whose weather service is a mock.

use chrono::{DurationRound, TimeDelta, Utc};
use dewsplit_server::Config;
use serde_json::{Value, json};
use wiremock::matchers::method;
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use crate::support::{TestServer, assert_error, read_json};

pub const WEATHER_PATH: &str = "/weather?lat=30.27&lon=-97.74";
pub const FORECAST_PATH: &str = "/forecast?lat=30.27&lon=-97.74";

pub struct Fixture {
    pub server: TestServer,
    pub upstream: MockServer,
}

impl Fixture {
    pub async fn start() -> Self {
        Self::start_with_config(|_| {}).await
    }

    /// The weather service responds with a valid body that `edit` has altered.
    pub async fn start_with_body(edit: impl FnOnce(&mut Value)) -> Self {
        let mut body = build_body();
        edit(&mut body);
        Self::start_with_response(ResponseTemplate::new(200).set_body_json(body)).await
    }

    pub async fn start_with_response(response: ResponseTemplate) -> Self {
        let fixture = Self::start().await;
        fixture.set_response(response).await;
        fixture
    }

    pub async fn start_with_config(configure: impl FnOnce(&mut Config)) -> Self {
        let upstream = MockServer::builder().start().await;
        let url = upstream.uri().parse().unwrap();
        let server = TestServer::start_with(|config| {
            config.weather.weather_api_url = Some(url);
            configure(config);
        })
        .await;
        let fixture = Self { server, upstream };
        fixture.set_response(build_response()).await;
        fixture
    }

    pub async fn set_response(&self, response: ResponseTemplate) {
        self.upstream.reset().await;
        let mock = Mock::given(method("GET")).respond_with(response);
        mock.mount(&self.upstream).await;
    }

    pub async fn list_upstream_requests(&self) -> Vec<Request> {
        self.upstream.received_requests().await.unwrap()
    }

    pub async fn get_json(&self, path: &str) -> Value {
        read_json(self.server.get(path).await, 200).await
    }

    pub async fn assert_unavailable(&self, path: &str) {
        assert_error(self.server.get(path).await, 502, "weather_unavailable").await;
    }
}

pub fn build_response() -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(build_body())
}

pub fn build_body() -> Value {
    let first_hour = Utc::now().duration_trunc(TimeDelta::hours(1)).unwrap();
    let times: Vec<_> = (0..50)
        .map(|index| (first_hour + TimeDelta::hours(index)).timestamp())
        .collect();
    let units = json!({ "time": "unixtime", "temperature_2m": "°F", "dew_point_2m": "°F" });
    json!({
        "latitude": 30.27,
        "longitude": -97.74,
        "current_units": units,
        "current": { "time": times[0], "interval": 900, "temperature_2m": 84.2, "dew_point_2m": 68.1 },
        "hourly_units": units,
        "hourly": {
            "time": times,
            "temperature_2m": vec![80.5; times.len()],
            "dew_point_2m": vec![60.5; times.len()],
        },
    })
}
