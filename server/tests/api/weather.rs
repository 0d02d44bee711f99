//! `GET /weather` and `GET /forecast`.

mod cache;
mod failures;
pub mod fixture;

use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use wiremock::MockServer;

use self::fixture::{FORECAST_PATH, Fixture, WEATHER_PATH};
use crate::support::{TestServer, assert_error};

fn parse_times(forecast: &Value) -> Vec<DateTime<Utc>> {
    let hours = forecast.as_array().unwrap().iter();
    hours
        .map(|hour| hour["time"].as_str().unwrap().parse().unwrap())
        .collect()
}

async fn get_place_name(lat: f64, lon: f64) -> Value {
    let fixture = Fixture::start().await;
    let path = format!("/weather?lat={lat}&lon={lon}");
    fixture.get_json(&path).await["placeName"].take()
}

#[tokio::test]
async fn returns_the_current_conditions_and_the_town() {
    let fixture = Fixture::start().await;

    let weather = fixture.get_json(WEATHER_PATH).await;

    let expected = json!({
        "tempF": 84.2,
        "dewF": 68.1,
        "placeName": "Austin, TX",
        "attribution": "Weather data by Open-Meteo (CC BY 4.0)",
    });
    assert_eq!(weather, expected);
}

#[tokio::test]
async fn names_the_city_rather_than_a_nearer_neighbourhood() {
    assert_eq!(get_place_name(37.77, -122.49).await, "San Francisco, CA");
}

#[tokio::test]
async fn names_a_town_that_borders_a_larger_city() {
    assert_eq!(get_place_name(42.37, -71.12).await, "Cambridge, MA");
}

#[tokio::test]
async fn names_the_nearest_town_in_the_countryside() {
    assert_eq!(get_place_name(30.2, -104.1).await, "Marfa, TX");
}

#[tokio::test]
async fn has_no_place_name_at_sea() {
    assert_eq!(get_place_name(0.0, -140.0).await, Value::Null);
}

#[tokio::test]
async fn forecast_has_the_next_48_hours() {
    let fixture = Fixture::start().await;
    let requested_at = Utc::now();

    let times = parse_times(&fixture.get_json(FORECAST_PATH).await);

    let expected_times: Vec<_> = (0..48)
        .map(|index| times[0] + TimeDelta::hours(index))
        .collect();
    assert_eq!(times, expected_times);
    assert!((requested_at..Utc::now() + TimeDelta::hours(1)).contains(&times[0]));
}

#[tokio::test]
async fn forecast_omits_hours_with_a_null_value() {
    let fixture = Fixture::start_with_body(|body| {
        body["hourly"]["temperature_2m"][5] = Value::Null;
        body["hourly"]["dew_point_2m"][6] = Value::Null;
    })
    .await;

    let times = parse_times(&fixture.get_json(FORECAST_PATH).await);

    assert_eq!(times.len(), 46);
}

#[tokio::test]
async fn clamps_the_dew_point_to_the_temperature() {
    let fixture = Fixture::start_with_body(|body| {
        body["current"]["temperature_2m"] = json!(-56.0);
        body["hourly"]["temperature_2m"]
            .as_array_mut()
            .unwrap()
            .fill(json!(-50.0));
    })
    .await;

    assert_eq!(fixture.get_json(WEATHER_PATH).await["dewF"], -56.0);
    assert_eq!(fixture.get_json(FORECAST_PATH).await[0]["dewF"], -50.0);
}

#[tokio::test]
async fn requests_fahrenheit_values_for_rounded_coordinates() {
    let fixture = Fixture::start().await;

    fixture.get_json("/weather?lat=30.2672&lon=-97.7431").await;

    let url = &fixture.list_upstream_requests().await[0].url;
    let expected_query = "current=temperature_2m%2Cdew_point_2m\
        &hourly=temperature_2m%2Cdew_point_2m&temperature_unit=fahrenheit\
        &timeformat=unixtime&forecast_hours=50&latitude=30.27&longitude=-97.74";
    assert_eq!(url.path(), "/v1/forecast");
    assert_eq!(url.query(), Some(expected_query));
}

#[tokio::test]
async fn applies_the_configured_base_path_and_api_key() {
    let upstream = MockServer::builder().start().await;
    let server = TestServer::start_with(|config| {
        config.weather.weather_api_url = format!("{}/meteo/", upstream.uri()).parse().ok();
        config.weather.weather_api_key = Some("test-key".into());
    })
    .await;

    server.get(WEATHER_PATH).await;

    let request = &upstream.received_requests().await.unwrap()[0];
    assert_eq!(request.url.path(), "/meteo/v1/forecast");
    assert_eq!(request.headers["x-api-key"], "test-key");
}

#[tokio::test]
async fn rejects_invalid_coordinates() {
    let server = TestServer::start().await;
    let queries = [
        "lat=30",
        "lat=&lon=",
        "lat=north&lon=0",
        "lat=90.1&lon=0",
        "lat=0&lon=-180.1",
        "lat=NaN&lon=0",
        "lat=0&lon=inf",
    ];

    for query in queries {
        for route in ["/weather", "/forecast"] {
            let response = server.get(&format!("{route}?{query}")).await;
            assert_error(response, 400, "invalid_query").await;
        }
    }
}

#[tokio::test]
async fn responds_503_without_a_weather_service() {
    let server = TestServer::start().await;

    for path in [WEATHER_PATH, FORECAST_PATH] {
        assert_error(server.get(path).await, 503, "weather_not_configured").await;
    }
}
