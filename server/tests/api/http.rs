//! Behaviour that all routes share.

use serde_json::json;

use crate::support::{TestServer, assert_error, read_json};

#[tokio::test]
async fn health_is_ok_on_a_newly_created_database() {
    let server = TestServer::start().await;

    let body = read_json(server.get("/health").await, 200).await;

    assert_eq!(body, json!({ "status": "ok" }));
}

#[tokio::test]
async fn unknown_route_is_a_json_404() {
    let server = TestServer::start().await;

    assert_error(server.get("/unknown").await, 404, "not_found").await;
}

#[tokio::test]
async fn unsupported_method_is_a_json_405() {
    let server = TestServer::start().await;

    let response = server.post_json("/health", &json!({})).await;

    assert_error(response, 405, "method_not_allowed").await;
}
