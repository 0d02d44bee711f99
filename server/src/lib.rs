//! The Dewsplit HTTP API.

pub mod cards;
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
mod server;
pub mod weather;

pub use config::Config;
pub use server::Server;
