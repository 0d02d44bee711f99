use std::io::{IsTerminal, stdout};
use std::process::ExitCode;

use dewsplit_server::{Config, Server};
use tokio::signal::unix::{SignalKind, signal};

#[tokio::main]
async fn main() -> ExitCode {
    let config = Config::parse_or_exit();
    tracing_subscriber::fmt()
        .with_env_filter(config.build_log_filter())
        .with_ansi(stdout().is_terminal())
        .init();

    match run_server(&config).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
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
