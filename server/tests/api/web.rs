//! `GET /r/{slug}` and the static files of the web export.

use std::fs;
use std::io::read_to_string;

use flate2::read::GzDecoder;

use crate::support::{TestServer, assert_error, assert_privacy_headers};

const WEB_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/fixtures/web_export");
const STYLESHEET_PATH: &str = "/_expo/static/web-1a2b.css";

async fn start_server() -> TestServer {
    TestServer::start_with(|config| config.web_directory = Some(WEB_DIRECTORY.into())).await
}

fn read_fixture(path: &str) -> String {
    fs::read_to_string(format!("{WEB_DIRECTORY}{path}")).unwrap()
}

#[tokio::test]
async fn any_slug_gets_the_index_page() {
    let server = start_server().await;

    for path in ["/r/0123456789", "/r/truncated"] {
        let response = server.get(path).await;

        assert_eq!(response.status(), 200);
        assert_eq!(
            response.headers()["content-type"],
            "text/html; charset=utf-8"
        );
        assert_eq!(response.text().await.unwrap(), read_fixture("/index.html"));
    }
}

#[tokio::test]
async fn page_has_privacy_headers() {
    let server = start_server().await;

    assert_privacy_headers(&server.get("/r/0123456789").await);
}

#[tokio::test]
async fn page_is_unavailable_without_a_web_directory() {
    let server = TestServer::start().await;

    assert_error(server.get("/r/0123456789").await, 503, "web_not_configured").await;
}

#[tokio::test]
async fn static_files_are_cacheable() {
    let server = start_server().await;

    for (path, expected_cache_control) in [
        (STYLESHEET_PATH, "public, max-age=31536000, immutable"),
        (
            "/assets/credits.3c4d.txt",
            "public, max-age=31536000, immutable",
        ),
        ("/favicon.ico", "public, max-age=86400"),
    ] {
        let response = server.get(path).await;

        assert_eq!(response.headers()["cache-control"], expected_cache_control);
        assert_eq!(response.text().await.unwrap(), read_fixture(path));
    }
}

#[tokio::test]
async fn static_file_is_compressed_for_a_client_that_accepts_gzip() {
    let server = start_server().await;

    let response = server
        .get_with_header(STYLESHEET_PATH, "accept-encoding", "gzip")
        .await;

    assert_eq!(response.headers()["content-encoding"], "gzip");
    let body = response.bytes().await.unwrap();
    let text = read_to_string(GzDecoder::new(&*body)).unwrap();
    assert_eq!(text, read_fixture(STYLESHEET_PATH));
}

#[tokio::test]
async fn app_link_files_are_served_as_json() {
    let server = start_server().await;

    for path in [
        "/.well-known/apple-app-site-association",
        "/.well-known/assetlinks.json",
    ] {
        let response = server.get(path).await;

        assert_eq!(response.headers()["content-type"], "application/json");
        assert_eq!(response.text().await.unwrap(), read_fixture(path));
    }
}

#[tokio::test]
async fn path_that_is_not_a_static_file_is_an_uncached_404() {
    let server = start_server().await;
    let overlong_path = format!("/assets/{}", "a".repeat(300));

    for path in [
        "/assets/missing.png",
        "/_expo/static",
        "/index.html",
        "/assets/..%2Findex.html",
        "/assets/credits.3c4d.txt/child",
        "/assets/%00",
        &overlong_path,
    ] {
        let response = server.get(path).await;

        assert!(!response.headers().contains_key("cache-control"), "{path}");
        assert_error(response, 404, "not_found").await;
    }
}
