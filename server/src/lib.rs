//! The Dewsplit HTTP API.

mod account;
mod auth;
pub mod cards;
mod cleanup;
mod client_address;
pub mod config;
pub mod courses;
mod database;
pub mod error;
pub mod extract;
mod health;
mod middleware;
mod openapi;
pub mod places;
pub mod rate_limit;
mod rosters;
mod server;
mod validation;
pub mod weather;
mod web;

pub use config::Config;
pub use server::Server;
