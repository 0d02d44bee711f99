use std::num::NonZeroU32;

use futures_util::future::join_all;
use serde_json::{Value, json};

use super::fixtures::{build_board_request, build_heat_request, build_pr_request, merge_fields};
use super::image::request_card;
use crate::support::{TestServer, assert_error};

/// The JSON pointer of each text field, and its limit in code points.
const TEXT_LIMITS: [(&str, usize); 8] = [
    ("/title", 160),
    ("/subtitle", 160),
    ("/attribution", 200),
    ("/note", 600),
    ("/rows/0/label", 80),
    ("/rows/0/value", 40),
    ("/rows/0/detail", 80),
    ("/rows/0/section", 60),
];

fn build_request_with_text(pointer: &str, length: usize) -> Value {
    let mut request = build_board_request(1);
    request["rows"][0]["section"] = json!("Pack 1");
    *request.pointer_mut(pointer).unwrap() = json!("🔥".repeat(length));
    request
}

async fn assert_invalid_field(server: &TestServer, request: &Value, field_name: &str) {
    let body = assert_error(
        server.post_json("/cards", request).await,
        422,
        "invalid_body",
    )
    .await;
    assert!(
        body["message"].as_str().unwrap().contains(field_name),
        "body: {body}"
    );
}

#[tokio::test]
async fn text_at_its_limit_in_code_points_is_accepted() {
    let server = TestServer::start().await;

    for (pointer, max_length) in TEXT_LIMITS {
        let response = server
            .post_json("/cards", &build_request_with_text(pointer, max_length))
            .await;

        assert_eq!(response.status(), 200, "{pointer}");
    }
}

#[tokio::test]
async fn text_over_its_limit_is_rejected() {
    let server = TestServer::start().await;

    for (pointer, max_length) in TEXT_LIMITS {
        let (_, field_name) = pointer.rsplit_once('/').unwrap();

        assert_invalid_field(
            &server,
            &build_request_with_text(pointer, max_length + 1),
            field_name,
        )
        .await;
    }
}

#[tokio::test]
async fn request_with_250_rows_is_accepted() {
    let server = TestServer::start().await;

    let response = server.post_json("/cards", &build_board_request(250)).await;

    assert_eq!(response.status(), 200);
}

#[tokio::test]
async fn card_of_very_long_rows_is_scaled_down_to_4096_pixels() {
    let row = json!({ "label": "⸻".repeat(80), "value": "W".repeat(40), "verdict": "hit" });
    let request = json!({ "type": "session", "title": "Reps", "rows": vec![row; 250] });

    let card = request_card(&TestServer::start().await, &request).await;

    assert_eq!(card.width.max(card.height), 4096);
}

#[tokio::test]
async fn single_column_card_over_4096_pixels_tall_is_not_scaled_down() {
    let row = json!({ "label": "⸻".repeat(80), "value": "W".repeat(40) });
    let request = json!({ "type": "board", "title": "Reps", "rows": vec![row; 12] });

    let card = request_card(&TestServer::start().await, &request).await;

    assert_eq!(card.width, 1080);
    assert!(card.height > 4096, "height {}", card.height);
}

#[tokio::test]
async fn request_with_251_rows_is_rejected() {
    assert_invalid_field(
        &TestServer::start().await,
        &build_board_request(251),
        "rows",
    )
    .await;
}

#[tokio::test]
async fn heat_card_without_conditions_is_rejected() {
    let request = merge_fields(
        build_heat_request(84.0, 68.0),
        json!({ "conditions": null }),
    );

    assert_invalid_field(&TestServer::start().await, &request, "conditions").await;
}

#[tokio::test]
async fn temperature_out_of_range_is_rejected() {
    assert_invalid_field(
        &TestServer::start().await,
        &build_heat_request(1e300, 68.0),
        "conditions",
    )
    .await;
}

#[tokio::test]
async fn unknown_card_type_is_rejected() {
    let request = merge_fields(build_pr_request(), json!({ "type": "poster" }));

    assert_invalid_field(&TestServer::start().await, &request, "type").await;
}

#[tokio::test]
async fn body_over_256_kib_is_rejected() {
    let server = TestServer::start().await;
    let request = merge_fields(
        build_pr_request(),
        json!({ "note": "x".repeat(256 * 1024) }),
    );

    assert_error(
        server.post_json("/cards", &request).await,
        413,
        "body_too_large",
    )
    .await;
}

#[tokio::test]
async fn default_limits_serve_60_simultaneous_requests_from_one_address() {
    let server = TestServer::start().await;
    let request = json!({ "type": "board", "title": "Sub-T", "rows": [] });

    let responses = join_all((0..60).map(|_| server.post_json("/cards", &request))).await;

    let statuses: Vec<_> = responses.iter().map(|response| response.status()).collect();
    assert_eq!(statuses, [200; 60]);
}

#[tokio::test]
async fn request_over_the_rate_limit_is_rejected() {
    let server =
        TestServer::start_with(|config| config.cards.card_requests_per_minute = NonZeroU32::MIN)
            .await;
    server.post_json("/cards", &build_pr_request()).await;

    let response = server.post_json("/cards", &build_pr_request()).await;

    assert_error(response, 429, "rate_limited").await;
}
