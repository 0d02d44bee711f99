//! API tests. Each one starts a real server on port 0 with a database of its own, on the
//! PostgreSQL server that DATABASE_URL names.

mod cards;
mod courses;
mod http;
mod openapi;
mod places;
mod support;
mod weather;
