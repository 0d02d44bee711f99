//! API tests. Each one starts a real server on port 0 with a database of its own, on the
//! PostgreSQL server that DATABASE_URL names.

mod account;
mod cards;
mod contract;
mod courses;
mod faults;
mod http;
mod logs;
mod openapi;
mod places;
mod process;
mod rate_limit;
mod roster_events;
mod roster_validation;
mod rosters;
mod sign_in;
mod sign_in_limits;
mod support;
mod weather;
mod web;
