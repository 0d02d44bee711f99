//! `/me`, and the routes that require a token.

use reqwest::{Method, Response};
use serde_json::json;

use crate::support::auth::{Coach, EMAIL, OTHER_EMAIL, sign_in};
use crate::support::rosters::{ATHLETE_NAME, UNKNOWN_ROSTER_PATH, set_up_link};
use crate::support::{TestServer, assert_error, read_json};

async fn put_profile(coach: &Coach<'_>, display_name: &str, team_name: &str) -> Response {
    let body = json!({ "displayName": display_name, "teamName": team_name });
    coach.send_json(Method::PUT, "/me", body).await
}

#[tokio::test]
async fn protected_routes_refuse_a_request_without_a_token() {
    let server = TestServer::start().await;

    for (method, path) in [
        (Method::DELETE, "/auth/session"),
        (Method::GET, "/me"),
        (Method::PUT, "/me"),
        (Method::DELETE, "/me"),
        (Method::GET, "/me/rosters"),
        (Method::POST, "/rosters"),
        (Method::PUT, UNKNOWN_ROSTER_PATH),
        (Method::DELETE, UNKNOWN_ROSTER_PATH),
    ] {
        let response = server.build_request(method, path).send().await.unwrap();
        assert_eq!(response.headers()["www-authenticate"], "Bearer");
        assert_error(response, 401, "unauthorized").await;
    }
}

#[tokio::test]
async fn new_account_has_empty_names() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;

    let profile = read_json(coach.get("/me").await, 200).await;

    assert_eq!(
        profile,
        json!({ "email": EMAIL, "displayName": "", "teamName": "" })
    );
}

#[tokio::test]
async fn trimmed_names_persist_across_sessions() {
    let server = TestServer::start().await;
    let expected = json!({ "email": EMAIL, "displayName": "Zoë", "teamName": "St. Mary's <XC>" });

    let response = put_profile(&sign_in(&server, EMAIL).await, " Zoë ", "St. Mary's <XC> ").await;
    assert_eq!(read_json(response, 200).await, expected);

    server.database.advance_time("1 minute").await;
    let response = sign_in(&server, EMAIL).await.get("/me").await;
    assert_eq!(read_json(response, 200).await, expected);
}

#[tokio::test]
async fn name_length_counts_code_points() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;

    let response = put_profile(&coach, &"🏃".repeat(60), &"é".repeat(60)).await;

    assert_eq!(response.status(), 200);
}

#[tokio::test]
async fn invalid_name_is_refused() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;

    for name in [&"a".repeat(61), "a\0b"] {
        assert_error(put_profile(&coach, name, "").await, 422, "invalid_body").await;
        assert_error(put_profile(&coach, "", name).await, 422, "invalid_body").await;
    }
}

#[tokio::test]
async fn deletion_erases_the_address_and_the_rosters() {
    let server = TestServer::start().await;
    let (coach, _) = set_up_link(&server).await;

    assert_eq!(coach.delete("/me").await.status(), 204);

    let dump = server.database.dump_tables().await;
    assert!(
        !dump.contains(EMAIL) && !dump.contains(ATHLETE_NAME),
        "{dump}"
    );
}

#[tokio::test]
async fn deletion_revokes_the_token_and_the_links() {
    let server = TestServer::start().await;
    let (coach, path) = set_up_link(&server).await;

    coach.delete("/me").await;

    assert_error(coach.get("/me").await, 401, "unauthorized").await;
    assert_error(server.get(&path).await, 410, "roster_revoked").await;
}

#[tokio::test]
async fn deletion_leaves_other_accounts_intact() {
    let server = TestServer::start().await;
    let (coach, path) = set_up_link(&server).await;

    sign_in(&server, OTHER_EMAIL).await.delete("/me").await;

    assert_eq!(coach.get("/me").await.status(), 200);
    assert_eq!(server.get(&path).await.status(), 200);
}
