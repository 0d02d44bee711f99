//! `GET /courses.json`.

use std::collections::HashSet;

use crate::support::{TestServer, read_json};

#[tokio::test]
async fn responds_with_json() {
    let server = TestServer::start().await;

    let response = server.get("/courses.json").await;

    assert_eq!(response.status(), 200);
    assert_eq!(response.headers()["content-type"], "application/json");
}

#[tokio::test]
async fn lists_courses_with_unique_ids() {
    let server = TestServer::start().await;

    let body = read_json(server.get("/courses.json").await, 200).await;

    let courses = body.as_array().unwrap();
    let ids: HashSet<_> = courses.iter().map(|course| &course["id"]).collect();
    assert!(!courses.is_empty());
    assert_eq!(ids.len(), courses.len());
}
