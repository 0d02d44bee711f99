//! `GET /courses.json`.
