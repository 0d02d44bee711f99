//! Settings, read from the environment or the command line.

use std::net::SocketAddr;
use std::num::NonZeroU32;
use std::path::PathBuf;

use anyhow::ensure;
use clap::Parser;
use clap::error::{ContextKind, ContextValue};
use lettre::message::Mailbox;
use secrecy::SecretString;
use tracing::Level;
use url::Url;

use crate::cards::CardsConfig;
use crate::weather::WeatherConfig;

/// The Dewsplit server.
#[derive(Clone, Parser)]
#[command(version)]
pub struct Config {
    /// PostgreSQL URL. The database is created if it is missing.
    #[arg(long, env, hide_env_values = true, value_parser = parse_database_url)]
    pub database_url: SecretString,

    /// Size of the PostgreSQL connection pool.
    #[arg(long, env, default_value_t = 10, value_parser = clap::value_parser!(u32).range(1..))]
    pub database_pool_size: u32,

    /// IP address and port to listen on.
    #[arg(long, env)]
    pub listen_address: SocketAddr,

    /// Origin at which clients reach this server. Roster links start with it.
    #[arg(long, env, value_parser = parse_origin)]
    pub public_url: Url,

    /// URL of the SMTP server that sends sign-in codes.
    #[arg(long, env, hide_env_values = true, value_parser = parse_smtp_url)]
    pub smtp_url: SecretString,

    /// Sender of sign-in emails, as `address` or `Name <address>`.
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Directory of the app's web export, which roster links open.
    #[arg(long, env)]
    pub web_directory: Option<PathBuf>,

    /// Number of reverse proxies that append to X-Forwarded-For. 0 ignores that header.
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// Requests a minute from one client address to /auth/request and /auth/verify.
    #[arg(long, env, default_value = "30")]
    pub sign_in_requests_per_minute: NonZeroU32,

    /// Requests a minute from one client address to /me, /rosters and the web version.
    #[arg(long, env, default_value = "600")]
    pub roster_requests_per_minute: NonZeroU32,

    /// Open WebSockets in total.
    #[arg(long, env, default_value_t = 500)]
    pub max_websockets: usize,

    /// Open WebSockets from one client address.
    #[arg(long, env, default_value_t = 100)]
    pub max_websockets_per_client: usize,

    /// Least severe level to log: error, warn, info, debug or trace.
    #[arg(long, env, default_value = "info")]
    pub log_level: Level,

    #[command(flatten)]
    pub weather: WeatherConfig,

    #[command(flatten)]
    pub cards: CardsConfig,
}

impl Config {
    /// Exits with a message that names the missing or invalid setting. The message omits the
    /// value, which can hold a password.
    pub fn parse_or_exit() -> Self {
        Self::try_parse().unwrap_or_else(|mut error| {
            let placeholder = ContextValue::String("[redacted]".to_owned());
            error.insert(ContextKind::InvalidValue, placeholder);
            error.exit()
        })
    }
}

pub fn parse_http_url(value: &str) -> anyhow::Result<Url> {
    parse_url(value, ["http", "https"])
}

fn parse_origin(value: &str) -> anyhow::Result<Url> {
    let url = parse_http_url(value)?;
    ensure!(
        url.as_str() == format!("{}/", url.origin().ascii_serialization()),
        "expected an origin without credentials, path or query"
    );
    Ok(url)
}

fn parse_database_url(value: &str) -> anyhow::Result<SecretString> {
    parse_url(value, ["postgres", "postgresql"]).map(|_| value.into())
}

fn parse_smtp_url(value: &str) -> anyhow::Result<SecretString> {
    parse_url(value, ["smtp", "smtps"]).map(|_| value.into())
}

fn parse_url(value: &str, schemes: [&str; 2]) -> anyhow::Result<Url> {
    let url = Url::parse(value)?;
    ensure!(
        schemes.contains(&url.scheme()),
        "expected the URL scheme {}",
        schemes.join(" or ")
    );
    Ok(url)
}
