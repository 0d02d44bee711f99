//! Codes, tokens and sign-out.

use futures_util::future::join_all;
use sha2::{Digest, Sha256};

use crate::support::auth::{
    EMAIL, OTHER_EMAIL, derive_wrong_code, receive_code, request_code, sign_in, verify_code,
};
use crate::support::{TestServer, assert_error, count_status, read_json};

#[tokio::test]
async fn emailed_code_signs_in() {
    let server = TestServer::start().await;

    let coach = sign_in(&server, EMAIL).await;

    assert_eq!(read_json(coach.get("/me").await, 200).await["email"], EMAIL);
}

#[tokio::test]
async fn email_has_the_code_in_its_subject_and_body() {
    let server = TestServer::start().await;

    let code = receive_code(&server, EMAIL).await;

    let message = &server.smtp.list_messages()[0];
    assert!(message.contains("From: Dewsplit <sign-in@dewsplit.test>\r\n"));
    assert!(message.contains(&format!("To: {EMAIL}\r\n")));
    assert!(message.contains(&format!("Subject: {code} is your Dewsplit sign-in code")));
    assert!(message.contains(&format!("\r\n{code}\r\n")));
    assert!(message.contains("expires in 10 minutes"));
}

#[tokio::test]
async fn address_is_trimmed_and_converted_to_lower_case() {
    let server = TestServer::start().await;

    let code = receive_code(&server, "  Coach@School.TEST ").await;

    assert_eq!(verify_code(&server, EMAIL, &code).await.status(), 200);
}

#[tokio::test]
async fn internationalized_domain_is_converted_to_punycode() {
    let server = TestServer::start().await;

    receive_code(&server, "o'neil+xc@münchen.test").await;

    assert!(server.smtp.list_messages()[0].contains("To: o'neil+xc@xn--mnchen-3ya.test"));
}

#[tokio::test]
async fn malformed_address_is_refused() {
    let server = TestServer::start().await;
    let too_long = format!("coach@{}test", "school.".repeat(35));

    for email in [
        "",
        "coach",
        "coach@school",
        "coach@[127.0.0.1]",
        "coach@127.0.0.1",
        "\"coach\"@school.test",
        "coach@school.test, other@school.test",
        "coach@school.test\r\nBcc: other@school.test",
        "co\0ach@school.test",
        &too_long,
    ] {
        assert_error(request_code(&server, email).await, 422, "invalid_body").await;
    }
}

#[tokio::test]
async fn malformed_code_is_refused_without_using_a_try() {
    let server = TestServer::start().await;
    let code = receive_code(&server, EMAIL).await;

    for malformed_code in ["", "12345", "1234567", "12345a", "١٢٣"] {
        let response = verify_code(&server, EMAIL, malformed_code).await;
        assert_error(response, 422, "invalid_body").await;
    }

    assert_eq!(verify_code(&server, EMAIL, &code).await.status(), 200);
}

#[tokio::test]
async fn code_is_valid_after_nine_minutes() {
    let server = TestServer::start().await;
    let code = receive_code(&server, EMAIL).await;

    server.database.advance_time("9 minutes").await;

    assert_eq!(verify_code(&server, EMAIL, &code).await.status(), 200);
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let server = TestServer::start().await;
    let code = receive_code(&server, EMAIL).await;

    server.database.advance_time("10 minutes").await;

    assert_error(
        verify_code(&server, EMAIL, &code).await,
        400,
        "code_expired",
    )
    .await;
}

#[tokio::test]
async fn used_code_cannot_be_replayed() {
    let server = TestServer::start().await;
    sign_in(&server, EMAIL).await;

    let response = verify_code(&server, EMAIL, &server.smtp.get_latest_code()).await;

    assert_error(response, 400, "code_expired").await;
}

#[tokio::test]
async fn parallel_uses_of_one_code_create_one_session() {
    let server = TestServer::start().await;
    let code = receive_code(&server, EMAIL).await;

    let responses = join_all((0..5).map(|_| verify_code(&server, EMAIL, &code))).await;

    assert_eq!(count_status(&responses, 200), 1);
}

#[tokio::test]
async fn replaced_code_stays_invalid_after_the_new_one_is_used() {
    let server = TestServer::start().await;
    let replaced_code = receive_code(&server, EMAIL).await;
    server.database.advance_time("1 minute").await;
    sign_in(&server, EMAIL).await;

    let response = verify_code(&server, EMAIL, &replaced_code).await;

    assert_error(response, 400, "code_expired").await;
}

#[tokio::test]
async fn code_is_invalid_for_another_address() {
    let server = TestServer::start().await;
    let code = receive_code(&server, EMAIL).await;

    let response = verify_code(&server, OTHER_EMAIL, &code).await;

    assert_error(response, 400, "code_expired").await;
}

#[tokio::test]
async fn responses_do_not_reveal_whether_an_account_exists() {
    let server = TestServer::start().await;
    sign_in(&server, EMAIL).await;
    server.database.advance_time("1 minute").await;
    let collect_responses = async |email| {
        let without_code = read_json(verify_code(&server, email, "123456").await, 400).await;
        let wrong_code = derive_wrong_code(&receive_code(&server, email).await);
        let with_code = read_json(verify_code(&server, email, wrong_code).await, 400).await;
        [without_code, with_code]
    };

    assert_eq!(
        collect_responses(EMAIL).await,
        collect_responses(OTHER_EMAIL).await
    );
}

#[tokio::test]
async fn database_holds_an_argon2_hash_instead_of_the_code() {
    let server = TestServer::start().await;

    let code = receive_code(&server, EMAIL).await;

    let dump = server.database.dump_tables().await;
    assert!(dump.contains("<code_hash>$argon2id$"), "{dump}");
    assert!(!dump.contains(&format!(">{code}<")), "{dump}");
}

#[tokio::test]
async fn database_holds_a_sha256_digest_instead_of_the_token() {
    let server = TestServer::start().await;

    let token = sign_in(&server, EMAIL).await.token;

    let dump = server.database.dump_tables().await.to_lowercase();
    assert!(
        dump.contains(&hex::encode(Sha256::digest(&token))),
        "{dump}"
    );
    assert!(!dump.contains(&token), "{dump}");
}

#[tokio::test]
async fn session_expires_after_ninety_days() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;

    server.database.advance_time("89 days").await;
    assert_eq!(coach.get("/me").await.status(), 200);

    server.database.advance_time("2 days").await;
    assert_error(coach.get("/me").await, 401, "unauthorized").await;
}

#[tokio::test]
async fn sign_out_revokes_only_its_own_token() {
    let server = TestServer::start().await;
    let phone = sign_in(&server, EMAIL).await;
    server.database.advance_time("1 minute").await;
    let tablet = sign_in(&server, EMAIL).await;

    assert_eq!(phone.delete("/auth/session").await.status(), 204);

    assert_error(phone.get("/me").await, 401, "unauthorized").await;
    assert_eq!(tablet.get("/me").await.status(), 200);
}

#[tokio::test]
async fn cleanup_job_deletes_only_expired_rows() {
    let server = TestServer::start().await;
    sign_in(&server, EMAIL).await;
    server.database.advance_time("90 days").await;
    sign_in(&server, EMAIL).await;
    server.database.advance_time("23 hours").await;

    let database = server.start_replica().await.database;

    assert_eq!(
        database.query_count("SELECT count(*) FROM sessions").await,
        1
    );
    assert_eq!(
        database
            .query_count("SELECT count(*) FROM sign_in_codes")
            .await,
        1
    );
}
