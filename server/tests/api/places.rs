//! `GET /places`.
