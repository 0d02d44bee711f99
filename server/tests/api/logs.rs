//! The log of the server binary at its most verbose level.

use chrono::DateTime;
use serde_json::json;
use wiremock::MockServer;

use crate::support::auth::{EMAIL, request_code};
use crate::support::process::ServerProcess;
use crate::support::rosters::{ATHLETE_NAME, build_roster, put_roster, set_up_link};
use crate::support::smtp::REJECTED_EMAIL;
use crate::support::websocket::EventSocket;

const VERBOSE: (&str, &str) = ("LOG_LEVEL", "trace");

/// Stops the server and checks its log, without the timestamps and latencies, whose digits could
/// equal a secret by chance.
async fn assert_log(process: ServerProcess, expected_texts: &[&str], secrets: &[&str]) {
    process.send_sigterm().await;
    let (_, output) = process.wait_for_exit().await;
    let words: Vec<&str> = output
        .split_whitespace()
        .filter(|word| !word.starts_with("latency=") && DateTime::parse_from_rfc3339(word).is_err())
        .collect();
    let log = words.join(" ");

    for text in expected_texts {
        assert!(log.contains(text), "the log lacks {text}:\n{output}");
    }
    for secret in secrets {
        assert!(
            !log.contains(secret),
            "the log contains {secret}:\n{output}"
        );
    }
}

#[tokio::test]
async fn log_has_no_address_code_token_slug_or_athlete_name() {
    let (process, server) = ServerProcess::start(&[VERBOSE]).await;

    let (coach, path) = set_up_link(&server).await;
    let slug = path.trim_start_matches("/rosters/");
    let _socket = EventSocket::connect(&server, &path).await.unwrap();
    for prefix in ["/rosters", "/r", "/unknown"] {
        server.get(&format!("{prefix}/{slug}")).await;
    }
    put_roster(&coach, &path, &build_roster(2)).await;
    put_roster(&coach, &path, &json!({ "version": ATHLETE_NAME })).await;
    coach.delete("/me").await;

    let code = server.smtp.get_latest_code();
    let secrets = [EMAIL, &code, &coach.token, slug, ATHLETE_NAME];
    assert_log(
        process,
        &["/auth/verify", "/rosters/{slug}/events"],
        &secrets,
    )
    .await;
}

#[tokio::test]
async fn smtp_rejection_is_logged_without_the_address() {
    let (process, server) = ServerProcess::start(&[VERBOSE]).await;

    request_code(&server, REJECTED_EMAIL).await;

    assert_log(process, &["SMTP status 550"], &[REJECTED_EMAIL]).await;
}

#[tokio::test]
async fn database_error_is_logged_without_the_failing_row() {
    let (process, server) = ServerProcess::start(&[VERBOSE]).await;
    let (coach, path) = set_up_link(&server).await;
    let sql = "ALTER TABLE rosters ADD CONSTRAINT one_athlete CHECK (athlete_count = 1)";
    server.database.execute_sql(sql).await;

    put_roster(&coach, &path, &build_roster(2)).await;

    assert_log(
        process,
        &["one_athlete"],
        &[path.trim_start_matches("/rosters/")],
    )
    .await;
}

#[tokio::test]
async fn log_has_no_coordinate_or_place_query() {
    // Without a mock, every upstream request fails with 404.
    let upstream = MockServer::start().await;
    let (process, server) =
        ServerProcess::start(&[VERBOSE, ("WEATHER_API_URL", &upstream.uri())]).await;

    for (path, expected_status) in [
        ("/weather?lat=30.27&lon=-97.74", 502),
        ("/forecast?lat=30.27&lon=-97.74", 502),
        ("/weather?lat=30.27&lon=-197.74", 400),
        ("/places?q=Austin", 200),
    ] {
        assert_eq!(server.get(path).await.status(), expected_status);
    }

    let secrets = ["30.27", "97.74", "Austin", &upstream.uri()];
    assert_log(process, &["/weather", "/forecast", "/places"], &secrets).await;
}

#[tokio::test]
async fn log_has_no_card_text() {
    let (process, server) = ServerProcess::start(&[VERBOSE]).await;
    let card = json!({
        "type": "board",
        "title": "LT2",
        "rows": [{ "label": "Okafor", "value": "5:40–5:50" }],
        "conditions": { "tempF": 84, "dewF": 68, "score": 152, "penaltyPct": 6.5 },
    });

    assert_eq!(server.post_json("/cards", &card).await.status(), 200);

    assert_log(process, &["/cards"], &["Okafor"]).await;
}
