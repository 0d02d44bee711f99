//! Publishing, reading, listing, updating and revoking rosters.

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::auth::{Coach, EMAIL, OTHER_EMAIL, sign_in};
use crate::support::rosters::{
    ATHLETE_NAME, UNKNOWN_ROSTER_PATH, build_roster, post_roster, publish_roster, put_roster,
    set_up_link,
};
use crate::support::{TestServer, assert_error, assert_privacy_headers, count_status, read_json};

async fn list_links(coach: &Coach<'_>) -> Value {
    read_json(coach.get("/me/rosters").await, 200).await
}

#[tokio::test]
async fn link_is_the_public_url_with_a_ten_character_slug() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;

    let link = read_json(post_roster(&coach, &build_roster(1)).await, 201).await;

    let slug = link["slug"].as_str().unwrap();
    assert_eq!(slug.len(), 10);
    assert_eq!(link["url"], format!("https://dewsplit.test/r/{slug}"));
}

#[tokio::test]
async fn published_roster_is_readable_without_a_token() {
    let server = TestServer::start().await;
    let (_, path) = set_up_link(&server).await;

    assert_eq!(
        read_json(server.get(&path).await, 200).await,
        build_roster(1)
    );
}

#[tokio::test]
async fn responses_with_personal_data_have_privacy_headers() {
    let server = TestServer::start().await;
    let (coach, roster_path) = set_up_link(&server).await;

    for path in [&roster_path, UNKNOWN_ROSTER_PATH, "/me/rosters", "/me"] {
        assert_privacy_headers(&coach.get(path).await);
    }
}

#[tokio::test]
async fn unknown_or_malformed_slug_is_not_found() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;

    for path in [UNKNOWN_ROSTER_PATH, "/rosters/012345678%00", "/rosters/%FF"] {
        for response in [
            server.get(path).await,
            put_roster(&coach, path, &build_roster(1)).await,
            coach.delete(path).await,
        ] {
            assert_error(response, 404, "roster_not_found").await;
        }
    }
}

#[tokio::test]
async fn update_replaces_the_roster_under_the_same_slug() {
    let server = TestServer::start().await;
    let (coach, path) = set_up_link(&server).await;

    let link = read_json(put_roster(&coach, &path, &build_roster(3)).await, 200).await;

    assert!(path.ends_with(link["slug"].as_str().unwrap()));
    assert_eq!(
        read_json(server.get(&path).await, 200).await,
        build_roster(3)
    );
}

#[tokio::test]
async fn update_changes_the_listed_count_and_update_time() {
    let server = TestServer::start().await;
    let (coach, path) = set_up_link(&server).await;
    let before = &list_links(&coach).await[0];

    let link = read_json(put_roster(&coach, &path, &build_roster(3)).await, 200).await;

    let after = &list_links(&coach).await[0];
    assert_eq!(after["url"], link["url"]);
    assert_eq!(after["athleteCount"], 3);
    assert_eq!(after["createdAt"], before["updatedAt"]);
    assert_ne!(after["updatedAt"], before["updatedAt"]);
}

#[tokio::test]
async fn list_has_unrevoked_links_newest_first() {
    let server = TestServer::start().await;
    let (coach, _) = set_up_link(&server).await;
    coach
        .delete(&publish_roster(&coach, &build_roster(2)).await)
        .await;
    publish_roster(&coach, &build_roster(3)).await;

    let links = list_links(&coach).await;

    let links = links.as_array().unwrap();
    let athlete_counts: Vec<_> = links.iter().map(|link| &link["athleteCount"]).collect();
    assert_eq!(athlete_counts, [3, 1]);
}

#[tokio::test]
async fn list_omits_the_links_of_other_accounts() {
    let server = TestServer::start().await;
    set_up_link(&server).await;

    let other_coach = sign_in(&server, OTHER_EMAIL).await;

    assert_eq!(list_links(&other_coach).await, json!([]));
}

#[tokio::test]
async fn revocation_erases_the_payload_and_the_slug_answers_410() {
    let server = TestServer::start().await;
    let (coach, path) = set_up_link(&server).await;
    assert!(server.database.dump_tables().await.contains(ATHLETE_NAME));

    assert_eq!(coach.delete(&path).await.status(), 204);

    assert_error(server.get(&path).await, 410, "roster_revoked").await;
    assert!(!server.database.dump_tables().await.contains(ATHLETE_NAME));
}

#[tokio::test]
async fn revocation_is_idempotent() {
    let server = TestServer::start().await;
    let (coach, path) = set_up_link(&server).await;
    coach.delete(&path).await;

    assert_eq!(coach.delete(&path).await.status(), 204);
}

#[tokio::test]
async fn update_does_not_restore_a_revoked_link() {
    let server = TestServer::start().await;
    let (coach, path) = set_up_link(&server).await;
    coach.delete(&path).await;

    let response = put_roster(&coach, &path, &build_roster(1)).await;

    assert_error(response, 410, "roster_revoked").await;
    assert_eq!(server.get(&path).await.status(), 410);
}

#[tokio::test]
async fn another_account_cannot_update_or_revoke_a_link() {
    let server = TestServer::start().await;
    let (_, path) = set_up_link(&server).await;
    let other_coach = sign_in(&server, OTHER_EMAIL).await;

    let update_response = put_roster(&other_coach, &path, &build_roster(2)).await;
    let revoke_response = other_coach.delete(&path).await;

    assert_error(update_response, 403, "not_owner").await;
    assert_error(revoke_response, 403, "not_owner").await;
    assert_eq!(
        read_json(server.get(&path).await, 200).await,
        build_roster(1)
    );
}

#[tokio::test]
async fn parallel_requests_cannot_exceed_fifty_unrevoked_links() {
    let server = TestServer::start().await;
    let (coach, revoked_path) = set_up_link(&server).await;
    coach.delete(&revoked_path).await;
    let roster = build_roster(0);
    for _ in 0..48 {
        publish_roster(&coach, &roster).await;
    }

    let responses = join_all((0..10).map(|_| post_roster(&coach, &roster))).await;

    assert_eq!(count_status(&responses, 201), 2);
    assert_error(
        post_roster(&coach, &roster).await,
        409,
        "link_limit_reached",
    )
    .await;
}
