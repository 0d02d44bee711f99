use reqwest::{Method, Response};
use serde_json::{Value, json};

use super::auth::{Coach, EMAIL, sign_in};
use super::{TestServer, read_json};

pub const ATHLETE_NAME: &str = "Imani Okafor";
pub const UNKNOWN_ROSTER_PATH: &str = "/rosters/0123456789";

pub fn build_roster(athlete_count: usize) -> Value {
    let athletes: Vec<Value> = (0..athlete_count)
        .map(|index| {
            json!({
                "id": format!("00000000-0000-4000-8000-{index:012}"),
                "name": ATHLETE_NAME,
                "group": "Varsity",
                "prDistance": "5000m",
                "prSeconds": 1062,
                "createdAt": "2026-08-01T12:00:00.000Z",
                "updatedAt": "2026-08-02T12:00:00.000Z",
            })
        })
        .collect();
    json!({ "version": 1, "exportedAt": "2026-08-03T12:00:00.000Z", "athletes": athletes })
}

pub async fn post_roster(coach: &Coach<'_>, roster: &Value) -> Response {
    coach
        .send_json(Method::POST, "/rosters", json!({ "payload": roster }))
        .await
}

pub async fn put_roster(coach: &Coach<'_>, path: &str, roster: &Value) -> Response {
    coach
        .send_json(Method::PUT, path, json!({ "payload": roster }))
        .await
}

/// Returns the path `/rosters/{slug}` of the new link.
pub async fn publish_roster(coach: &Coach<'_>, roster: &Value) -> String {
    let link = read_json(post_roster(coach, roster).await, 201).await;
    format!("/rosters/{}", link["slug"].as_str().unwrap())
}

/// Signs in and publishes a roster of one athlete. Returns the owner and the link's path.
pub async fn set_up_link(server: &TestServer) -> (Coach<'_>, String) {
    let coach = sign_in(server, EMAIL).await;
    let path = publish_roster(&coach, &build_roster(1)).await;
    (coach, path)
}
