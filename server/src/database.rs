//! Database creation, migrations and the connection pool.

use std::io;
use std::time::Duration;

use anyhow::{Context, anyhow};
use secrecy::ExposeSecret;
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, Executor, PgConnection, PgPool, Postgres};
use tokio::time::timeout;

use crate::Config;

const STARTUP_TIMEOUT: Duration = Duration::from_secs(5);
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);

const SQLSTATE_UNKNOWN_DATABASE: &str = "3D000";

/// Creates the database if it is missing, migrates it and returns a pool.
pub async fn open_database(config: &Config) -> anyhow::Result<PgPool> {
    let url = config.database_url.expose_secret();
    let options: PgConnectOptions = url.parse().context("DATABASE_URL is invalid")?;

    // A pool retries until its timeout and then hides the cause, so start-up connects directly.
    let mut connection = connect_or_create(url, &options).await.map_err(|error| {
        let (host, port) = (options.get_host(), options.get_port());
        anyhow!("cannot connect to PostgreSQL at {host}:{port} (DATABASE_URL): {error}")
    })?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot migrate the database")?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_connect(|connection, _| Box::pin(set_session_timeouts(connection)))
        .after_release(|connection, _| Box::pin(check_responsiveness(connection)))
        .connect_lazy_with(options))
}

/// Makes PostgreSQL release the locks of a request that was cancelled or lost its connection.
async fn set_session_timeouts(connection: &mut PgConnection) -> sqlx::Result<()> {
    let statements =
        "SET statement_timeout = '5s'; SET idle_in_transaction_session_timeout = '10s'";
    connection.execute(statements).await?;
    Ok(())
}

/// The pool's own check of a released connection has no timeout, so a half-open connection would
/// occupy its slot indefinitely.
async fn check_responsiveness(connection: &mut PgConnection) -> sqlx::Result<bool> {
    timeout(ACQUIRE_TIMEOUT, connection.ping())
        .await
        .map_err(io::Error::from)??;
    Ok(true)
}

async fn connect_or_create(url: &str, options: &PgConnectOptions) -> sqlx::Result<PgConnection> {
    match connect_with_timeout(options).await {
        Err(sqlx::Error::Database(error))
            if error.code().as_deref() == Some(SQLSTATE_UNKNOWN_DATABASE) =>
        {
            // Creation fails when another replica wins the race; the connection then succeeds.
            let creation = Postgres::create_database(url).await;
            connect_with_timeout(options)
                .await
                .map_err(|error| creation.err().unwrap_or(error))
        }
        result => result,
    }
}

async fn connect_with_timeout(options: &PgConnectOptions) -> sqlx::Result<PgConnection> {
    timeout(STARTUP_TIMEOUT, PgConnection::connect_with(options))
        .await
        .map_err(io::Error::from)?
}
