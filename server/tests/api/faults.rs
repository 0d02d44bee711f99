//! Outages of PostgreSQL and SMTP.

use dewsplit_server::Config;
use futures_util::future::join_all;
use secrecy::SecretString;
use serde_json::json;
use tokio::sync::Barrier;

use crate::support::auth::{EMAIL, OTHER_EMAIL, receive_code, request_code, sign_in, verify_code};
use crate::support::proxy::{FaultProxy, ProxyMode};
use crate::support::rosters::{
    UNKNOWN_ROSTER_PATH, build_roster, publish_roster, put_roster, set_up_link,
};
use crate::support::smtp::REJECTED_EMAIL;
use crate::support::websocket::EventSocket;
use crate::support::{TestServer, assert_error, read_json, wait_until};
use crate::weather::fixture::{FORECAST_PATH, Fixture, WEATHER_PATH};

/// The pool has one connection, so a single leaked connection prevents recovery.
async fn start_with_proxy(
    select_url: fn(&mut Config) -> &mut SecretString,
) -> (TestServer, FaultProxy) {
    let proxy = FaultProxy::default();
    let server = TestServer::start_with(|config| {
        config.database_pool_size = 1;
        proxy.intercept_url(select_url(config));
    })
    .await;
    (server, proxy)
}

async fn wait_until_healthy(server: &TestServer) {
    wait_until(async || server.get("/health").await.status() == 200).await;
}

async fn wait_for_code_count(server: &TestServer, expected_count: i64) {
    let sql = "SELECT count(*) FROM sign_in_codes";
    wait_until(async || server.database.query_count(sql).await == expected_count).await;
}

#[tokio::test]
async fn database_routes_answer_503_while_postgres_is_down() {
    let (server, proxy) = start_with_proxy(|config| &mut config.database_url).await;
    let (coach, path) = set_up_link(&server).await;

    proxy.set_mode(ProxyMode::Disconnect);

    for response in [
        server.get("/health").await,
        server.get(&path).await,
        coach.get("/me").await,
        put_roster(&coach, &path, &build_roster(2)).await,
        request_code(&server, OTHER_EMAIL).await,
        verify_code(&server, OTHER_EMAIL, "123456").await,
    ] {
        assert_error(response, 503, "database_unavailable").await;
    }
}

#[tokio::test]
async fn other_routes_work_while_postgres_is_down() {
    let proxy = FaultProxy::default();
    let fixture =
        Fixture::start_with_config(|config| proxy.intercept_url(&mut config.database_url)).await;
    let server = &fixture.server;

    proxy.set_mode(ProxyMode::Disconnect);

    for path in [
        WEATHER_PATH,
        FORECAST_PATH,
        "/courses.json",
        "/places?q=Eugene",
        "/openapi.json",
    ] {
        assert_eq!(server.get(path).await.status(), 200, "{path}");
    }
    let card = json!({ "type": "board", "title": "Sub-T", "rows": [] });
    assert_eq!(server.post_json("/cards", &card).await.status(), 200);
}

#[tokio::test]
async fn first_request_after_an_outage_succeeds() {
    let (server, proxy) = start_with_proxy(|config| &mut config.database_url).await;

    for mode in [ProxyMode::Disconnect, ProxyMode::Stall] {
        proxy.set_mode(mode);
        assert_error(server.get("/health").await, 503, "database_unavailable").await;

        proxy.set_mode(ProxyMode::Forward);
        assert_eq!(server.get("/health").await.status(), 200);
    }
}

#[tokio::test]
async fn concurrent_updates_get_503_during_an_outage_and_succeed_after_it() {
    const CLIENT_COUNT: usize = 6;
    let (server, proxy) = start_with_proxy(|config| &mut config.database_url).await;
    let coach = sign_in(&server, EMAIL).await;
    let mut paths = Vec::new();
    for _ in 0..CLIENT_COUNT {
        paths.push(publish_roster(&coach, &build_roster(0)).await);
    }
    let table_lock = server.database.lock_table("rosters").await;
    let all_clients_failed = Barrier::new(CLIENT_COUNT + 1);

    let clients = paths.iter().zip(1..).map(async |(path, athlete_count)| {
        let roster = build_roster(athlete_count);
        let response = put_roster(&coach, path, &roster).await;
        assert_error(response, 503, "database_unavailable").await;
        all_clients_failed.wait().await;

        assert_eq!(put_roster(&coach, path, &roster).await.status(), 200);
        assert_eq!(read_json(server.get(path).await, 200).await, roster);
    });
    tokio::join!(join_all(clients), async {
        server.database.wait_for_blocked_query().await;
        proxy.set_mode(ProxyMode::Disconnect);
        all_clients_failed.wait().await;
        drop(table_lock);
        proxy.set_mode(ProxyMode::Forward);
    });
}

#[tokio::test]
async fn connection_that_stalls_during_a_query_times_out_and_is_replaced() {
    let (server, proxy) = start_with_proxy(|config| &mut config.database_url).await;
    let _table_lock = server.database.lock_table("rosters").await;

    let (response, ()) = tokio::join!(server.get(UNKNOWN_ROSTER_PATH), async {
        server.database.wait_for_blocked_query().await;
        proxy.set_mode(ProxyMode::Stall);
    });

    assert_error(response, 503, "timeout").await;
    proxy.set_mode(ProxyMode::Forward);
    wait_until_healthy(&server).await;
}

#[tokio::test]
async fn socket_receives_an_update_made_during_an_outage_of_its_replica() {
    let (server, proxy) = start_with_proxy(|config| &mut config.database_url).await;
    let healthy_replica = server.start_replica().await;
    let (coach, path) = set_up_link(&healthy_replica).await;
    let mut socket = EventSocket::connect(&server, &path).await.unwrap();

    for mode in [ProxyMode::Disconnect, ProxyMode::Stall] {
        proxy.set_mode(mode);
        put_roster(&coach, &path, &build_roster(2)).await;
        proxy.set_mode(ProxyMode::Forward);
        wait_until_healthy(&server).await;

        assert_eq!(socket.receive_event().await.unwrap(), "updated");
    }
}

#[tokio::test]
async fn socket_closes_when_the_server_cannot_check_for_a_change() {
    let server = TestServer::start().await;
    let (_, path) = set_up_link(&server).await;
    let mut socket = EventSocket::connect(&server, &path).await.unwrap();

    let notify_then_fail = "UPDATE rosters SET payload = NULL; DROP TABLE rosters";
    server.database.execute_sql(notify_then_fail).await;

    assert_eq!(socket.receive_event().await, None);
}

#[tokio::test]
async fn rejected_recipient_is_reported() {
    let server = TestServer::start().await;

    let response = request_code(&server, REJECTED_EMAIL).await;

    assert_error(response, 503, "email_unavailable").await;
}

#[tokio::test]
async fn smtp_failure_is_reported_and_starts_no_cooldown() {
    let (server, proxy) = start_with_proxy(|config| &mut config.smtp_url).await;

    for mode in [ProxyMode::Disconnect, ProxyMode::Stall] {
        proxy.set_mode(mode);
        assert_error(request_code(&server, EMAIL).await, 503, "email_unavailable").await;
    }

    proxy.set_mode(ProxyMode::Forward);
    assert_eq!(request_code(&server, EMAIL).await.status(), 204);
}

#[tokio::test]
async fn previous_code_signs_in_while_a_resend_is_stalled() {
    let (server, proxy) = start_with_proxy(|config| &mut config.smtp_url).await;
    let code = receive_code(&server, EMAIL).await;
    server.database.advance_time("1 minute").await;
    proxy.set_mode(ProxyMode::Stall);

    let verification = async {
        wait_for_code_count(&server, 2).await;
        verify_code(&server, EMAIL, &code).await
    };

    tokio::select! {
        response = verification => assert_eq!(response.status(), 200),
        _ = request_code(&server, EMAIL) => panic!("the stalled request finished first"),
    }
}

#[tokio::test]
async fn client_disconnect_during_a_failing_send_starts_no_cooldown() {
    let (server, proxy) = start_with_proxy(|config| &mut config.smtp_url).await;
    proxy.set_mode(ProxyMode::Stall);

    tokio::select! {
        () = wait_for_code_count(&server, 1) => {}
        _ = request_code(&server, EMAIL) => panic!("the stalled request finished first"),
    }

    wait_for_code_count(&server, 0).await;
    proxy.set_mode(ProxyMode::Forward);
    assert_eq!(request_code(&server, EMAIL).await.status(), 204);
}
