//! Start-up and shutdown of the server binary.

use futures_util::future::join_all;
use tokio::net::{TcpListener, TcpSocket, TcpStream};

use crate::support::database::TestDatabase;
use crate::support::process::ServerProcess;
use crate::support::rosters::UNKNOWN_ROSTER_PATH;
use crate::support::{assert_error, wait_until};

const PASSWORD: &str = "s3cret-value";

#[tokio::test]
async fn missing_setting_is_named() {
    for name in [
        "DATABASE_URL",
        "LISTEN_ADDRESS",
        "PUBLIC_URL",
        "SMTP_URL",
        "MAIL_FROM",
    ] {
        let output = ServerProcess::get_startup_error(|command| command.env_remove(name)).await;

        let (message, _usage) = output.split_once("Usage:").unwrap();
        assert!(message.contains(name), "{output}");
    }
}

#[tokio::test]
async fn invalid_setting_is_named_without_its_password() {
    for (name, value) in [
        ("DATABASE_URL", "mysql://user:{password}@127.0.0.1:0"),
        ("DATABASE_URL", "postgres://user:{password}@127.0.0.1:port"),
        (
            "DATABASE_URL",
            "postgres://user:{password}@127.0.0.1:0?sslmode=maybe",
        ),
        ("SMTP_URL", "user:{password}@127.0.0.1:0"),
        ("SMTP_URL", "smtp://user:{password}@127.0.0.1:0?tls=maybe"),
        ("WEATHER_API_URL", "ftp://user:{password}@127.0.0.1:0"),
        ("WEATHER_ATTRIBUTION", &"a".repeat(201)),
        ("PUBLIC_URL", "https://dewsplit.test/api"),
        ("LISTEN_ADDRESS", "8080"),
        ("MAIL_FROM", "Dewsplit"),
        ("WEB_DIRECTORY", "missing-directory"),
        ("SIGN_IN_REQUESTS_PER_MINUTE", "0"),
    ] {
        let value = value.replace("{password}", PASSWORD);

        let output = ServerProcess::get_startup_error(|command| command.env(name, value)).await;

        assert!(output.lines().next().unwrap().contains(name), "{output}");
        assert!(!output.contains(PASSWORD), "{output}");
    }
}

#[tokio::test]
async fn attribution_of_200_code_points_is_accepted() {
    let attribution = "©".repeat(200);

    let (_process, server) = ServerProcess::start(&[("WEATHER_ATTRIBUTION", &attribution)]).await;

    assert_eq!(server.get("/health").await.status(), 200);
}

#[tokio::test]
async fn unreachable_database_gives_one_line_with_the_address() {
    let refusing_socket = TcpSocket::new_v4().unwrap();
    refusing_socket
        .bind("127.0.0.1:0".parse().unwrap())
        .unwrap();
    let stalled_listener = TcpListener::bind("127.0.0.1:0").await.unwrap();

    for address in [refusing_socket.local_addr(), stalled_listener.local_addr()] {
        let address = address.unwrap();
        let url = format!("postgres://user:{PASSWORD}@{address}/dewsplit");

        let output =
            ServerProcess::get_startup_error(|command| command.env("DATABASE_URL", url)).await;

        assert_eq!(output.lines().count(), 1, "{output}");
        assert!(
            output.contains(&format!("cannot connect to PostgreSQL at {address}")),
            "{output}"
        );
        assert!(!output.contains(PASSWORD), "{output}");
    }
}

#[tokio::test]
async fn replicas_start_concurrently_on_a_missing_database() {
    let database = TestDatabase::new();
    let settings = [("DATABASE_URL", database.url.as_str())];

    let replicas = join_all((0..3).map(|_| ServerProcess::start(&settings))).await;

    for (_process, server) in replicas {
        assert_eq!(server.get("/health").await.status(), 200);
    }
}

#[tokio::test]
async fn sigterm_lets_a_request_in_progress_finish() {
    let (process, server) = ServerProcess::start(&[]).await;
    let table_lock = server.database.lock_table("rosters").await;

    let (response, ()) = tokio::join!(server.get(UNKNOWN_ROSTER_PATH), async {
        server.database.wait_for_blocked_query().await;
        process.send_sigterm().await;
        wait_until(async || TcpStream::connect(server.address).await.is_err()).await;
        drop(table_lock);
    });

    assert_error(response, 404, "roster_not_found").await;
    let (exit_status, output) = process.wait_for_exit().await;
    assert!(exit_status.success(), "{output}");
}
