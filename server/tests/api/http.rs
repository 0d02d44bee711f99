//! Behaviour that all routes share.

use reqwest::Method;
use serde_json::json;

use crate::support::rosters::UNKNOWN_ROSTER_PATH;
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

#[tokio::test]
async fn body_rejections_are_json_errors() {
    let server = TestServer::start().await;
    let oversized_body = " ".repeat(256 * 1024 + 1);

    for (content_type, body, expected_status, expected_code) in [
        ("application/json", "{", 400, "invalid_json"),
        ("application/json", &oversized_body, 413, "body_too_large"),
        ("text/plain", "{}", 415, "unsupported_media_type"),
        ("application/json", "{}", 422, "invalid_body"),
    ] {
        let request = server
            .build_request(Method::POST, "/auth/request")
            .header("content-type", content_type)
            .body(body.to_owned());

        assert_error(
            request.send().await.unwrap(),
            expected_status,
            expected_code,
        )
        .await;
    }
}

#[tokio::test]
async fn internal_error_hides_its_cause() {
    let server = TestServer::start().await;
    server.database.execute_sql("DROP TABLE rosters").await;

    let body = read_json(server.get(UNKNOWN_ROSTER_PATH).await, 500).await;

    assert_eq!(
        body,
        json!({ "code": "internal_error", "message": "internal server error" })
    );
}

#[tokio::test]
async fn cors_preflight_allows_an_authenticated_json_request() {
    let server = TestServer::start().await;

    let request = server
        .build_request(Method::OPTIONS, "/me")
        .header("origin", "https://app.test")
        .header("access-control-request-method", "PUT");
    let response = request.send().await.unwrap();

    let headers = response.headers();
    assert_eq!(response.status(), 200);
    assert_eq!(
        headers["access-control-allow-methods"],
        "GET,POST,PUT,DELETE"
    );
    assert_eq!(
        headers["access-control-allow-headers"],
        "authorization,content-type"
    );
}

#[tokio::test]
async fn error_response_is_readable_from_another_origin() {
    let server = TestServer::start().await;

    let response = server
        .get_with_header("/me", "origin", "https://app.test")
        .await;

    assert_eq!(response.headers()["access-control-allow-origin"], "*");
    assert_eq!(
        response.headers()["access-control-expose-headers"],
        "retry-after"
    );
}
