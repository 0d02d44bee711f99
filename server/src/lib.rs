//! The Dewsplit HTTP API.

mod account;
mod auth;
mod cards;
mod cleanup;
mod client_address;
mod config;
mod courses;
mod database;
mod error;
mod extract;
mod health;
mod middleware;
mod openapi;
mod places;
mod rate_limit;
mod rosters;
mod server;
mod validation;
mod weather;
mod web;

pub use config::Config;
pub use server::Server;
