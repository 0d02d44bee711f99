//! `GET /openapi.json` and its committed copy.

use std::{env, fs};

use crate::support::TestServer;

const COMMITTED_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");

#[tokio::test]
async fn committed_file_matches_the_handlers() {
    let server = TestServer::start().await;

    let served = server.get("/openapi.json").await.text().await.unwrap();

    if env::var_os("UPDATE_OPENAPI").is_some() {
        fs::write(COMMITTED_PATH, &served).unwrap();
    }
    assert!(
        served == fs::read_to_string(COMMITTED_PATH).unwrap(),
        "openapi.json is stale; in server/, run `UPDATE_OPENAPI=1 cargo test --test api openapi`"
    );
}
