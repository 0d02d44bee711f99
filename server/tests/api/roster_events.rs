//! `GET /rosters/{slug}/events`.

use futures_util::SinkExt;
use tokio_tungstenite::tungstenite::Message;

use crate::support::rosters::{
    UNKNOWN_ROSTER_PATH, build_roster, publish_roster, put_roster, set_up_link,
};
use crate::support::websocket::EventSocket;
use crate::support::{TestServer, assert_error, wait_until};

#[tokio::test]
async fn update_reaches_sockets_on_both_replicas() {
    let server = TestServer::start().await;
    let replica = server.start_replica().await;
    let (coach, path) = set_up_link(&server).await;
    let mut local_socket = EventSocket::connect(&server, &path).await.unwrap();
    let mut remote_socket = EventSocket::connect(&replica, &path).await.unwrap();

    for athlete_count in [2, 3] {
        put_roster(&coach, &path, &build_roster(athlete_count)).await;

        assert_eq!(local_socket.receive_event().await.unwrap(), "updated");
        assert_eq!(remote_socket.receive_event().await.unwrap(), "updated");
    }
}

#[tokio::test]
async fn revocation_sends_an_event_and_closes_the_socket() {
    let server = TestServer::start().await;
    let (coach, path) = set_up_link(&server).await;
    let mut socket = EventSocket::connect(&server, &path).await.unwrap();

    coach.delete(&path).await;

    assert_eq!(socket.receive_event().await.unwrap(), "revoked");
    assert!(socket.receive_message().await.unwrap().is_close());
}

#[tokio::test]
async fn account_deletion_sends_a_revocation() {
    let server = TestServer::start().await;
    let (coach, path) = set_up_link(&server).await;
    let mut socket = EventSocket::connect(&server, &path).await.unwrap();

    coach.delete("/me").await;

    assert_eq!(socket.receive_event().await.unwrap(), "revoked");
}

#[tokio::test]
async fn already_revoked_link_sends_a_revocation_on_connect() {
    let server = TestServer::start().await;
    let (coach, path) = set_up_link(&server).await;
    coach.delete(&path).await;

    let mut socket = EventSocket::connect(&server, &path).await.unwrap();

    assert_eq!(socket.receive_event().await.unwrap(), "revoked");
}

#[tokio::test]
async fn changes_of_other_rosters_send_no_event() {
    let server = TestServer::start().await;
    let (coach, other_path) = set_up_link(&server).await;
    let watched_path = publish_roster(&coach, &build_roster(1)).await;
    let mut socket = EventSocket::connect(&server, &watched_path).await.unwrap();

    put_roster(&coach, &other_path, &build_roster(2)).await;
    coach.delete(&watched_path).await;

    assert_eq!(socket.receive_event().await.unwrap(), "revoked");
}

#[tokio::test]
async fn unknown_slug_refuses_the_handshake() {
    let server = TestServer::start().await;

    let result = EventSocket::connect(&server, UNKNOWN_ROSTER_PATH).await;

    assert_eq!(result.unwrap_err(), 404);
}

#[tokio::test]
async fn request_without_an_upgrade_is_refused() {
    let server = TestServer::start().await;

    let response = server.get(&format!("{UNKNOWN_ROSTER_PATH}/events")).await;

    assert_error(response, 400, "websocket_required").await;
}

#[tokio::test]
async fn idle_socket_receives_a_ping() {
    let server = TestServer::start().await;
    let (_, path) = set_up_link(&server).await;

    let mut socket = EventSocket::connect(&server, &path).await.unwrap();

    assert!(socket.receive_message().await.unwrap().is_ping());
}

#[tokio::test]
async fn oversized_client_message_closes_the_socket() {
    let server = TestServer::start().await;
    let (_, path) = set_up_link(&server).await;
    let mut socket = EventSocket::connect(&server, &path).await.unwrap();

    socket
        .stream
        .send(Message::text("a".repeat(2000)))
        .await
        .unwrap();

    assert_eq!(socket.receive_event().await, None);
}

#[tokio::test]
async fn socket_over_the_total_limit_is_refused() {
    let server = TestServer::start_with(|config| config.max_websockets = 1).await;
    let (_, path) = set_up_link(&server).await;
    let _open_socket = EventSocket::connect(&server, &path).await.unwrap();

    assert_eq!(EventSocket::connect(&server, &path).await.unwrap_err(), 429);
}

#[tokio::test]
async fn client_at_its_limit_connects_again_after_closing_a_socket() {
    let server = TestServer::start_with(|config| config.max_websockets_per_client = 1).await;
    let (_, path) = set_up_link(&server).await;
    let connect_socket = async || EventSocket::connect(&server, &path).await;
    let socket = connect_socket().await.unwrap();
    assert_eq!(connect_socket().await.unwrap_err(), 429);

    drop(socket);

    wait_until(async || connect_socket().await.is_ok()).await;
}
