//! Helpers that several test modules share.

pub mod auth;
pub mod database;
pub mod process;
pub mod proxy;
pub mod rosters;
mod server;
pub mod smtp;
pub mod websocket;

use std::time::Duration;

use reqwest::Response;
use serde_json::Value;
use tokio::time::{sleep, timeout};

pub use server::TestServer;

/// Turns a hang into a failure. No test depends on its value.
const TEST_TIMEOUT: Duration = Duration::from_secs(60);

/// Asserts the status and returns the JSON body.
pub async fn read_json(response: Response, expected_status: u16) -> Value {
    let status = response.status();
    let body = response.text().await.unwrap();
    assert_eq!(status, expected_status, "body: {body}");
    serde_json::from_str(&body).unwrap()
}

/// Asserts a JSON error response and returns its body.
pub async fn assert_error(response: Response, expected_status: u16, expected_code: &str) -> Value {
    let body = read_json(response, expected_status).await;
    assert_eq!(body["code"], expected_code, "body: {body}");
    assert!(body["message"].is_string(), "body: {body}");
    body
}

pub fn assert_privacy_headers(response: &Response) {
    let headers = response.headers();
    assert_eq!(headers["cache-control"], "no-store");
    assert_eq!(headers["x-robots-tag"], "noindex");
    assert_eq!(headers["referrer-policy"], "no-referrer");
}

pub fn get_retry_after(response: &Response) -> u64 {
    response.headers()["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap()
}

pub fn count_status(responses: &[Response], status: u16) -> usize {
    responses
        .iter()
        .filter(|response| response.status() == status)
        .count()
}

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let polling = async {
        while !condition().await {
            sleep(Duration::from_millis(20)).await;
        }
    };
    timeout(TEST_TIMEOUT, polling).await.unwrap_or_else(|_| {
        panic!("condition is still false after TEST_TIMEOUT ({TEST_TIMEOUT:?})")
    });
}
