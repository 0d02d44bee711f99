//! Helpers that several test modules share.

mod database;
mod server;

use reqwest::Response;
use serde_json::Value;

pub use server::TestServer;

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
