//! The structure of a published roster file.

use serde_json::{Value, json};

use crate::support::auth::{Coach, EMAIL, sign_in};
use crate::support::rosters::{build_roster, post_roster, publish_roster, put_roster, set_up_link};
use crate::support::{TestServer, assert_error, read_json};

fn build_roster_with(json_pointer: &str, value: Value) -> Value {
    let mut roster = build_roster(2);
    *roster.pointer_mut(json_pointer).unwrap() = value;
    roster
}

async fn publish_and_fetch(coach: &Coach<'_>, roster: &Value) -> Value {
    read_json(coach.get(&publish_roster(coach, roster).await).await, 200).await
}

#[tokio::test]
async fn valid_values_read_back_unchanged() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;

    for (json_pointer, value) in [
        ("/athletes", json!([])),
        ("/athletes/0/name", json!("<b>\"O'Neil\"</b>; -- \\u0000")),
        ("/athletes/0/group", json!(null)),
        (
            "/athletes/0/id",
            json!("6F9619FF-8B86-4011-B42D-00C04FC964FF"),
        ),
        ("/exportedAt", json!("2026-08-03T07:00:00-05:00")),
    ] {
        let roster = build_roster_with(json_pointer, value);
        assert_eq!(publish_and_fetch(&coach, &roster).await, roster);
    }
}

#[tokio::test]
async fn every_distance_is_accepted() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;

    for distance in [
        "5000m", "3200m", "3000m", "1600m", "mile", "1500m", "5mi", "10k", "half", "marathon",
    ] {
        let roster = build_roster_with("/athletes/0/prDistance", json!(distance));
        assert_eq!(publish_and_fetch(&coach, &roster).await, roster);
    }
}

#[tokio::test]
async fn largest_roster_is_accepted_with_lengths_in_code_points() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;
    let mut roster = build_roster(200);
    for athlete in roster["athletes"].as_array_mut().unwrap() {
        athlete["name"] = json!("🏃".repeat(60));
        athlete["group"] = json!("🏃".repeat(40));
    }

    assert_eq!(publish_and_fetch(&coach, &roster).await, roster);
}

#[tokio::test]
async fn missing_group_reads_back_as_null() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;
    let mut roster = build_roster(2);
    roster["athletes"][0]
        .as_object_mut()
        .unwrap()
        .remove("group");

    let stored = publish_and_fetch(&coach, &roster).await;

    assert_eq!(stored, build_roster_with("/athletes/0/group", json!(null)));
}

#[tokio::test]
async fn unknown_fields_are_not_published() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;
    let mut roster = build_roster(1);
    roster["athletes"][0]["birthDate"] = json!("2011-03-04");

    assert_eq!(publish_and_fetch(&coach, &roster).await, build_roster(1));
}

#[tokio::test]
async fn invalid_value_is_refused_with_its_field_name() {
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;
    let athlete = &build_roster(1)["athletes"][0];

    for (json_pointer, value) in [
        ("/version", json!(2)),
        ("/exportedAt", json!("yesterday")),
        ("/athletes", json!({})),
        ("/athletes", json!([athlete, athlete])),
        ("/athletes", build_roster(201)["athletes"].take()),
        ("/athletes/1/id", json!("athlete-1")),
        ("/athletes/1/name", json!("")),
        ("/athletes/1/name", json!("  ")),
        ("/athletes/1/name", json!("é".repeat(61))),
        ("/athletes/1/name", json!("a\0b")),
        ("/athletes/1/group", json!("é".repeat(41))),
        ("/athletes/1/group", json!("a\0b")),
        ("/athletes/1/prDistance", json!("800m")),
        ("/athletes/1/prSeconds", json!(0)),
        ("/athletes/1/prSeconds", json!(1062.5)),
        ("/athletes/1/createdAt", json!("2026-08-01")),
        ("/athletes/1/updatedAt", json!("2026-02-30T12:00:00Z")),
    ] {
        let response = post_roster(&coach, &build_roster_with(json_pointer, value)).await;

        let error = assert_error(response, 422, "invalid_body").await;
        let (_, field_name) = json_pointer.rsplit_once('/').unwrap();
        assert!(
            error["message"].as_str().unwrap().contains(field_name),
            "{error}"
        );
    }
}

#[tokio::test]
async fn refused_update_leaves_the_roster_unchanged() {
    let server = TestServer::start().await;
    let (coach, path) = set_up_link(&server).await;

    let response = put_roster(&coach, &path, &build_roster(201)).await;

    assert_error(response, 422, "invalid_body").await;
    assert_eq!(
        read_json(server.get(&path).await, 200).await,
        build_roster(1)
    );
}

#[tokio::test]
async fn ids_that_differ_only_in_case_are_duplicates() {
    const ID: &str = "6f9619ff-8b86-4011-b42d-00c04fc964ff";
    let server = TestServer::start().await;
    let coach = sign_in(&server, EMAIL).await;
    let mut roster = build_roster_with("/athletes/0/id", json!(ID));
    roster["athletes"][1]["id"] = json!(ID.to_uppercase());

    let body = assert_error(post_roster(&coach, &roster).await, 422, "invalid_body").await;

    let message = body["message"].as_str().unwrap();
    assert!(message.contains("duplicate id"), "{message}");
}
