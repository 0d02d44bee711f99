//! Caching and coalescing of upstream requests.

use std::time::Duration;

use futures_util::future::join_all;
use tokio::time::sleep;
use wiremock::ResponseTemplate;

use super::fixture::{FORECAST_PATH, Fixture, WEATHER_PATH, build_response};

/// Each request takes two file descriptors, of which macOS allows a process 256 by default.
const CONCURRENT_REQUEST_COUNT: usize = 40;

async fn start_with_slow_upstream() -> Fixture {
    Fixture::start_with_response(build_response().set_delay(Duration::from_millis(500))).await
}

async fn wait_for_upstream_request(fixture: &Fixture) {
    while fixture.list_upstream_requests().await.is_empty() {
        sleep(Duration::from_millis(5)).await;
    }
}

#[tokio::test]
async fn one_upstream_request_serves_both_routes() {
    let fixture = Fixture::start().await;

    fixture.get_json(WEATHER_PATH).await;
    fixture.get_json(FORECAST_PATH).await;

    assert_eq!(fixture.list_upstream_requests().await.len(), 1);
}

#[tokio::test]
async fn adjacent_grid_points_are_fetched_separately() {
    let fixture = Fixture::start().await;

    fixture.get_json("/weather?lat=30.27&lon=-97.74").await;
    fixture.get_json("/weather?lat=30.28&lon=-97.74").await;
    fixture.get_json("/weather?lat=30.27&lon=-97.75").await;

    assert_eq!(fixture.list_upstream_requests().await.len(), 3);
}

#[tokio::test]
async fn concurrent_requests_share_one_upstream_request() {
    let fixture = start_with_slow_upstream().await;

    join_all((0..CONCURRENT_REQUEST_COUNT).map(|_| fixture.get_json(WEATHER_PATH))).await;

    assert_eq!(fixture.list_upstream_requests().await.len(), 1);
}

#[tokio::test]
async fn upstream_request_outlives_a_client_that_disconnects() {
    let fixture = start_with_slow_upstream().await;
    tokio::select! {
        _ = fixture.server.get(WEATHER_PATH) => {}
        () = wait_for_upstream_request(&fixture) => {}
    }

    fixture.get_json(WEATHER_PATH).await;

    assert_eq!(fixture.list_upstream_requests().await.len(), 1);
}

#[tokio::test]
async fn failure_is_not_cached() {
    let fixture = Fixture::start_with_response(ResponseTemplate::new(503)).await;
    fixture.assert_unavailable(WEATHER_PATH).await;

    fixture.set_response(build_response()).await;

    assert_eq!(fixture.get_json(WEATHER_PATH).await["tempF"], 84.2);
}
