//! Rate limits per client address.

use std::num::NonZeroU32;

use crate::support::auth::{EMAIL, OTHER_EMAIL, request_code};
use crate::support::rosters::UNKNOWN_ROSTER_PATH;
use crate::support::{TestServer, assert_error, assert_privacy_headers, get_retry_after};

/// Reports whether two requests with these X-Forwarded-For values count as the same client.
async fn is_same_client(trusted_proxy_count: usize, first: &str, second: &str) -> bool {
    let server = TestServer::start_with(|config| {
        config.roster_requests_per_minute = NonZeroU32::MIN;
        config.trusted_proxy_count = trusted_proxy_count;
    })
    .await;
    server
        .get_with_header("/me", "x-forwarded-for", first)
        .await;
    server
        .get_with_header("/me", "x-forwarded-for", second)
        .await
        .status()
        == 429
}

#[tokio::test]
async fn request_over_the_limit_gets_a_json_429_with_retry_after() {
    let server =
        TestServer::start_with(|config| config.sign_in_requests_per_minute = NonZeroU32::MIN).await;
    request_code(&server, EMAIL).await;

    let response = request_code(&server, OTHER_EMAIL).await;

    let retry_after = get_retry_after(&response);
    assert!((1..=60).contains(&retry_after), "{retry_after}");
    let body = assert_error(response, 429, "rate_limited").await;
    assert_eq!(body["retryAfterSeconds"], retry_after);
}

#[tokio::test]
async fn rate_limited_roster_response_has_privacy_headers() {
    let server =
        TestServer::start_with(|config| config.roster_requests_per_minute = NonZeroU32::MIN).await;
    server.get(UNKNOWN_ROSTER_PATH).await;

    for path in [UNKNOWN_ROSTER_PATH, "/r/0123456789", "/me"] {
        let response = server.get(path).await;

        assert_eq!(response.status(), 429, "{path}");
        assert_privacy_headers(&response);
    }
}

#[tokio::test]
async fn forwarded_header_is_ignored_without_a_trusted_proxy() {
    assert!(is_same_client(0, "192.0.2.1", "192.0.2.2").await);
}

#[tokio::test]
async fn forwarded_header_identifies_the_client_behind_a_trusted_proxy() {
    assert!(!is_same_client(1, "192.0.2.1", "192.0.2.2").await);
}

#[tokio::test]
async fn entries_that_the_client_prepends_are_ignored() {
    assert!(is_same_client(1, "192.0.2.8, 192.0.2.1", "é, 192.0.2.1").await);
}

#[tokio::test]
async fn entries_of_inner_proxies_are_skipped() {
    assert!(!is_same_client(2, "192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9").await);
}

#[tokio::test]
async fn port_of_a_forwarded_address_is_ignored() {
    assert!(is_same_client(1, "192.0.2.1", "192.0.2.1:50000").await);
}

#[tokio::test]
async fn ipv6_clients_are_identified_by_their_64_bit_prefix() {
    assert!(is_same_client(1, "2001:db8:0:1::1", "2001:db8:0:1:ffff::2").await);
    assert!(!is_same_client(1, "2001:db8:0:1::1", "2001:db8:0:2::1").await);
}

#[tokio::test]
async fn ipv4_mapped_addresses_are_separate_clients() {
    assert!(!is_same_client(1, "::ffff:192.0.2.1", "::ffff:192.0.2.2").await);
}
