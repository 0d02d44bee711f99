use std::io::{IsTerminal, stdout};
use std::process::ExitCode;

use dewsplit_server::{Config, Server};
use tokio::signal::unix::{SignalKind, signal};
use tracing::Level;
use tracing_subscriber::filter::Targets;
use tracing_subscriber::fmt;
use tracing_subscriber::prelude::*;

#[tokio::main]
async fn main() -> ExitCode {
    let config = Config::parse_or_exit();
    initialize_logging(config.log_level);

    match run_server(&config).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

/// Enables this crate's events only: libraries log URLs, SQL and the text of cards.
fn initialize_logging(level: Level) {
    tracing_subscriber::registry()
        .with(fmt::layer().with_ansi(stdout().is_terminal()))
        .with(Targets::new().with_target(env!("CARGO_CRATE_NAME"), level))
        .init();
}

async fn run_server(config: &Config) -> anyhow::Result<()> {
    let server = Server::bind(config).await?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tracing::info!("listening on {}", server.local_address());
    server
        .run_until(async move {
            tokio::select! {
                _ = interrupt.recv() => {}
                _ = terminate.recv() => {}
            }
        })
        .await
}
