//! Limits on the tries and sends of one email address.

use std::num::NonZeroU32;

use futures_util::future::{join_all, select_all};
use serde_json::Value;

use crate::support::auth::{
    EMAIL, OTHER_EMAIL, derive_wrong_code, receive_code, request_code, verify_code,
};
use crate::support::{TestServer, assert_error, count_status, get_retry_after};

/// Raises the limit per client address, which would otherwise apply first.
async fn start_server() -> TestServer {
    TestServer::start_with(|config| {
        config.sign_in_requests_per_minute = NonZeroU32::new(1000).unwrap();
    })
    .await
}

/// Returns the first response body that is not `overloaded`, which a slow machine can cause.
async fn verify_code_with_retry(server: &TestServer, code: &str) -> Value {
    loop {
        let body: Value = verify_code(server, EMAIL, code).await.json().await.unwrap();
        if body["code"] != "overloaded" {
            return body;
        }
    }
}

/// Requests a code, submits `failure_count` wrong ones and returns the correct one.
async fn fail_new_code(server: &TestServer, failure_count: i32) -> String {
    let code = receive_code(server, EMAIL).await;
    for try_number in 1..=failure_count {
        let response = verify_code(server, EMAIL, derive_wrong_code(&code)).await;
        let body = assert_error(response, 400, "wrong_code").await;
        assert_eq!(body["remainingTries"], 5 - try_number);
    }
    code
}

/// Requests one code for each entry of `failure_counts`, advancing by `interval` after each.
async fn build_history(server: &TestServer, failure_counts: &[i32], interval: &str) {
    for &failure_count in failure_counts {
        fail_new_code(server, failure_count).await;
        server.database.advance_time(interval).await;
    }
}

/// The delay may be up to a minute shorter than expected, because real time passes too.
async fn assert_send_refused(server: &TestServer, expected_code: &str, expected_minutes: u64) {
    let response = request_code(server, EMAIL).await;
    assert_eq!(get_retry_after(&response).div_ceil(60), expected_minutes);
    assert_error(response, 429, expected_code).await;
}

#[tokio::test]
async fn correct_code_is_accepted_on_the_fifth_try() {
    let server = start_server().await;

    let code = fail_new_code(&server, 4).await;

    assert_eq!(verify_code(&server, EMAIL, &code).await.status(), 200);
}

#[tokio::test]
async fn correct_code_is_refused_after_five_wrong_ones() {
    let server = start_server().await;

    let code = fail_new_code(&server, 5).await;

    assert_error(
        verify_code(&server, EMAIL, &code).await,
        400,
        "no_tries_left",
    )
    .await;
}

#[tokio::test]
async fn fifty_parallel_guesses_get_five_tries() {
    let server = start_server().await;
    let wrong_code = derive_wrong_code(&receive_code(&server, EMAIL).await);

    let guesses = (0..50).map(|_| verify_code_with_retry(&server, wrong_code));
    let errors = join_all(guesses).await;

    let count_errors = |code| errors.iter().filter(|error| error["code"] == code).count();
    assert_eq!(count_errors("wrong_code"), 5);
    assert_eq!(count_errors("no_tries_left"), 45);
}

#[tokio::test]
async fn overloaded_response_does_not_consume_a_try() {
    let server = start_server().await;
    let wrong_code = derive_wrong_code(&receive_code(&server, EMAIL).await);
    let table_lock = server.database.lock_table("sign_in_codes").await;

    // Two guesses hold both hash permits while they wait for the table lock.
    let guesses = (0..3).map(|_| Box::pin(verify_code(&server, EMAIL, wrong_code)));
    let (first_response, _, blocked_guesses) = select_all(guesses).await;
    drop(table_lock);
    join_all(blocked_guesses).await;

    assert_error(first_response, 503, "overloaded").await;
    let sql = "SELECT sum(try_count) FROM sign_in_codes";
    assert_eq!(server.database.query_count(sql).await, 2);
}

#[tokio::test]
async fn new_code_does_not_reset_the_hourly_failure_limit() {
    let server = start_server().await;
    build_history(&server, &[4, 4, 2], "1 minute").await;

    let response = verify_code(&server, EMAIL, &server.smtp.get_latest_code()).await;

    assert_error(response, 429, "too_many_failures").await;
}

#[tokio::test]
async fn ten_failures_block_new_codes_for_the_rest_of_the_hour() {
    let server = start_server().await;

    build_history(&server, &[5, 5], "10 minutes").await;

    assert_send_refused(&server, "too_many_failures", 40).await;
}

#[tokio::test]
async fn twenty_failures_block_new_codes_for_the_rest_of_the_day() {
    let server = start_server().await;

    build_history(&server, &[5; 4], "1 hour").await;

    assert_send_refused(&server, "too_many_failures", 20 * 60).await;
}

#[tokio::test]
async fn second_code_within_a_minute_is_refused_on_every_replica() {
    let server = start_server().await;
    let replica = server.start_replica().await;

    receive_code(&server, EMAIL).await;

    assert_send_refused(&replica, "resend_cooldown", 1).await;
}

#[tokio::test]
async fn parallel_requests_send_one_email() {
    let server = start_server().await;

    let responses = join_all((0..20).map(|_| request_code(&server, EMAIL))).await;

    assert_eq!(count_status(&responses, 429), 19);
    assert_eq!(server.smtp.list_messages().len(), 1);
}

#[tokio::test]
async fn sixth_code_within_an_hour_is_refused() {
    let server = start_server().await;

    build_history(&server, &[0; 5], "1 minute").await;

    assert_send_refused(&server, "too_many_codes", 55).await;
}

#[tokio::test]
async fn eleventh_code_within_a_day_is_refused() {
    let server = start_server().await;

    build_history(&server, &[0; 10], "1 hour").await;

    assert_send_refused(&server, "too_many_codes", 14 * 60).await;
}

#[tokio::test]
async fn limits_of_one_address_do_not_affect_another() {
    let server = start_server().await;

    build_history(&server, &[5, 5], "1 minute").await;

    assert_eq!(request_code(&server, OTHER_EMAIL).await.status(), 204);
}
