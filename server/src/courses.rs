//! `GET /courses.json`.

use anyhow::Context;
use axum::http::header;
use axum::response::IntoResponse;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

const COURSES_JSON: &str = include_str!("../assets/courses.json");

pub fn build_router() -> anyhow::Result<OpenApiRouter> {
    serde_json::from_str::<Vec<Course>>(COURSES_JSON)
        .context("assets/courses.json does not match the Course schema")?;
    Ok(OpenApiRouter::new().routes(routes!(list_courses)))
}

/// A preview of an upcoming course or training plan.
#[derive(Deserialize, Serialize, ToSchema)]
struct Course {
    id: String,
    kind: CourseKind,
    title: String,
    summary: String,
    audience: CourseAudience,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum CourseKind {
    Course,
    Plan,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum CourseAudience {
    Runners,
    Coaches,
}

/// List the upcoming courses and training plans.
#[utoipa::path(get, path = "/courses.json", tag = "resources", responses(
    (status = OK, description = "Courses and plans in display order", body = Vec<Course>),
))]
async fn list_courses() -> impl IntoResponse {
    ([(header::CONTENT_TYPE, "application/json")], COURSES_JSON)
}
