//! Upstream responses that result in 502 `weather_unavailable`.

use std::time::Duration;

use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::fixture::{FORECAST_PATH, Fixture, WEATHER_PATH, build_body, build_response};

async fn start_with_text(body: String) -> Fixture {
    Fixture::start_with_response(ResponseTemplate::new(200).set_body_string(body)).await
}

#[tokio::test]
async fn fails_on_an_error_status() {
    let fixture = Fixture::start().await;

    for status in [400, 429, 503] {
        let response = ResponseTemplate::new(status).set_body_json(build_body());
        fixture.set_response(response).await;
        fixture.assert_unavailable(WEATHER_PATH).await;
    }
}

#[tokio::test]
async fn fails_on_a_null_current_value() {
    for variable in ["temperature_2m", "dew_point_2m"] {
        let fixture =
            Fixture::start_with_body(|body| body["current"][variable] = Value::Null).await;

        fixture.assert_unavailable(WEATHER_PATH).await;
    }
}

#[tokio::test]
async fn fails_on_celsius_values() {
    let fixture =
        Fixture::start_with_body(|body| body["current_units"]["dew_point_2m"] = json!("°C")).await;

    fixture.assert_unavailable(WEATHER_PATH).await;
}

#[tokio::test]
async fn fails_on_hourly_arrays_of_different_lengths() {
    let fixture =
        Fixture::start_with_body(|body| body["hourly"]["dew_point_2m"] = json!([60.5])).await;

    fixture.assert_unavailable(FORECAST_PATH).await;
}

#[tokio::test]
async fn fails_if_every_hour_is_in_the_past() {
    let past_times: Value = (0..50).map(|index| index * 3600).collect();
    let fixture = Fixture::start_with_body(|body| body["hourly"]["time"] = past_times).await;

    fixture.assert_unavailable(FORECAST_PATH).await;
}

#[tokio::test]
async fn fails_on_a_bare_nan() {
    let fixture = start_with_text(build_body().to_string().replace("84.2", "nan")).await;

    fixture.assert_unavailable(WEATHER_PATH).await;
}

#[tokio::test]
async fn fails_on_text_after_the_json() {
    let fixture = start_with_text(format!("{}Unexpected error", build_body())).await;

    fixture.assert_unavailable(WEATHER_PATH).await;
}

#[tokio::test]
async fn fails_on_a_body_over_64_kib() {
    let fixture =
        Fixture::start_with_body(|body| body["padding"] = json!("x".repeat(64 * 1024))).await;

    fixture.assert_unavailable(WEATHER_PATH).await;
}

#[tokio::test]
async fn fails_on_a_stall_before_the_request_timeout() {
    let response = build_response().set_delay(Duration::from_secs(60));
    let fixture = Fixture::start_with_response(response).await;

    fixture.assert_unavailable(WEATHER_PATH).await;
}

#[tokio::test]
async fn does_not_follow_a_redirect() {
    let response = ResponseTemplate::new(302).insert_header("location", "/moved");
    let fixture = Fixture::start_with_response(response).await;

    fixture.assert_unavailable(WEATHER_PATH).await;

    assert_eq!(fixture.list_upstream_requests().await.len(), 1);
}
