//! The HTTP client of a service that implements the Open-Meteo forecast API.

use std::time::Duration;

use anyhow::{Context, ensure};
use chrono::Utc;
use reqwest::header::{HeaderMap, HeaderValue};
use reqwest::redirect::Policy;
use reqwest::{Client, Error, StatusCode};
use secrecy::{ExposeSecret, SecretString};
use tokio::sync::Semaphore;
use tokio::time::timeout;
use url::Url;

use super::position::GridPoint;
use super::report::{FORECAST_HOUR_COUNT, Report};

/// The first hour of a response has already started, and the second can start while it is cached.
pub const REQUESTED_HOUR_COUNT: i64 = FORECAST_HOUR_COUNT + 2;

const VARIABLES: &str = "temperature_2m,dew_point_2m";
const USER_AGENT: &str = concat!(env!("CARGO_PKG_NAME"), "/", env!("CARGO_PKG_VERSION"));

/// Covers the wait for a permit, the connection and the whole body.
const FETCH_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_CONCURRENT_REQUEST_COUNT: usize = 64;
/// A response has about 1.5 KiB.
const MAX_BODY_BYTES: usize = 64 * 1024;

pub struct UpstreamClient {
    client: Client,
    forecast_url: Url,
    permits: Semaphore,
}

impl UpstreamClient {
    pub fn new(base_url: &Url, api_key: Option<&SecretString>) -> anyhow::Result<Self> {
        let mut headers = HeaderMap::new();
        if let Some(api_key) = api_key {
            let mut value = HeaderValue::from_str(api_key.expose_secret())
                .context("WEATHER_API_KEY is not a valid HTTP header value")?;
            value.set_sensitive(true);
            headers.insert("x-api-key", value);
        }
        let client = Client::builder()
            .user_agent(USER_AGENT)
            .default_headers(headers)
            // A redirect would disclose the key and the coordinates to another host.
            .redirect(Policy::none())
            .build()
            .context("cannot build the HTTP client for WEATHER_API_URL")?;
        Ok(Self {
            client,
            forecast_url: build_forecast_url(base_url),
            permits: Semaphore::new(MAX_CONCURRENT_REQUEST_COUNT),
        })
    }

    /// Errors omit the URL and the response body, which hold coordinates.
    pub async fn fetch_report(&self, point: GridPoint) -> anyhow::Result<Report> {
        let body = timeout(FETCH_TIMEOUT, self.fetch_body(point))
            .await
            .with_context(|| format!("no complete response within {FETCH_TIMEOUT:?}"))??;
        Report::parse(&body, Utc::now())
    }

    async fn fetch_body(&self, point: GridPoint) -> anyhow::Result<Vec<u8>> {
        let _permit = self.permits.acquire().await?;
        let mut response = self
            .client
            .get(self.forecast_url.clone())
            .query(&[("latitude", point.lat()), ("longitude", point.lon())])
            .send()
            .await
            .map_err(Error::without_url)?;
        let status = response.status();
        ensure!(status == StatusCode::OK, "response status {status}");

        let mut body = Vec::new();
        while let Some(chunk) = response.chunk().await.map_err(Error::without_url)? {
            ensure!(
                body.len() + chunk.len() <= MAX_BODY_BYTES,
                "the response body exceeds {MAX_BODY_BYTES} bytes"
            );
            body.extend_from_slice(&chunk);
        }
        Ok(body)
    }
}

fn build_forecast_url(base_url: &Url) -> Url {
    let mut url = base_url.clone();
    let base_path = base_url.path().trim_end_matches('/');
    url.set_path(&format!("{base_path}/v1/forecast"));
    // With a `timezone` parameter, a half-hour zone would shift the timestamps.
    url.query_pairs_mut()
        .append_pair("current", VARIABLES)
        .append_pair("hourly", VARIABLES)
        .append_pair("temperature_unit", "fahrenheit")
        .append_pair("timeformat", "unixtime")
        .append_pair("forecast_hours", &REQUESTED_HOUR_COUNT.to_string());
    url
}

#[cfg(test)]
mod tests {
    use futures_util::future::join_all;
    use tokio::net::TcpListener;

    use super::*;

    async fn start_listener() -> (TcpListener, UpstreamClient) {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        let client = UpstreamClient::new(&url.parse().unwrap(), None).unwrap();
        (listener, client)
    }

    #[tokio::test]
    async fn connection_error_omits_the_coordinates() {
        let (listener, client) = start_listener().await;
        tokio::spawn(async move { drop(listener.accept().await) });

        let result = client.fetch_report(GridPoint::new(30.27, -97.74)).await;

        let message = format!("{:#}", result.err().unwrap());
        assert!(!message.contains("30.27"), "message: {message}");
    }

    #[tokio::test]
    async fn limits_concurrent_requests() {
        let (listener, client) = start_listener().await;
        tokio::spawn(async move {
            let point = GridPoint::new(30.27, -97.74);
            join_all((0..=MAX_CONCURRENT_REQUEST_COUNT).map(|_| client.fetch_report(point))).await;
        });
        let mut connections = Vec::new();
        for _ in 0..MAX_CONCURRENT_REQUEST_COUNT {
            connections.push(listener.accept().await.unwrap());
        }

        let excess_connection = timeout(Duration::from_millis(200), listener.accept()).await;

        assert!(excess_connection.is_err());
    }
}
