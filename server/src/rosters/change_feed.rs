//! Relays PostgreSQL's roster notifications to this replica's WebSockets.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use secrecy::{ExposeSecret, SecretString};
use sqlx::Executor;
use sqlx::postgres::PgListener;
use tokio::sync::broadcast;
use tokio::time::{sleep, timeout};

/// The channel of the `notify_roster_change` trigger. Each payload is a slug.
const CHANNEL: &str = "roster_changes";
const BROADCAST_CAPACITY: usize = 256;
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const RESPONSE_TIMEOUT: Duration = Duration::from_secs(3);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Clone)]
enum Change {
    Roster {
        slug: Arc<str>,
    },
    /// Notifications may have been lost, so any roster may have changed.
    Unknown,
}

#[derive(Clone)]
pub struct ChangeFeed {
    sender: broadcast::Sender<Change>,
}

impl ChangeFeed {
    pub fn new() -> Self {
        Self {
            sender: broadcast::Sender::new(BROADCAST_CAPACITY),
        }
    }

    pub fn subscribe(&self) -> Subscription {
        Subscription {
            receiver: self.sender.subscribe(),
            _feed: self.clone(),
        }
    }

    /// Listens on a dedicated connection and reconnects after every failure. Never returns.
    pub async fn relay_notifications(self, database_url: SecretString) {
        loop {
            if let Err(error) = self.relay_until_failure(&database_url).await {
                tracing::warn!("the LISTEN connection to PostgreSQL failed: {error}");
            }
            sleep(RECONNECT_DELAY).await;
        }
    }

    async fn relay_until_failure(&self, database_url: &SecretString) -> anyhow::Result<()> {
        let mut listener = timeout(RESPONSE_TIMEOUT, connect_listener(database_url)).await??;
        self.broadcast_change(Change::Unknown);
        loop {
            match timeout(HEARTBEAT_INTERVAL, listener.try_recv()).await {
                Ok(result) => {
                    let slug = result?.context("connection closed")?.payload().into();
                    self.broadcast_change(Change::Roster { slug });
                }
                // Only a round trip distinguishes a half-open connection from an idle one.
                Err(_) => {
                    timeout(RESPONSE_TIMEOUT, listener.execute("SELECT 1")).await??;
                }
            }
        }
    }

    fn broadcast_change(&self, change: Change) {
        // Sending fails only when there is no subscriber.
        let _ = self.sender.send(change);
    }
}

async fn connect_listener(database_url: &SecretString) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect(database_url.expose_secret()).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

pub struct Subscription {
    receiver: broadcast::Receiver<Change>,
    /// Keeps the channel open, so that the only receive error is an overflow.
    _feed: ChangeFeed,
}

impl Subscription {
    /// Completes when the roster of `watched_slug` may have changed. Cancel-safe.
    pub async fn wait_for_change(&mut self, watched_slug: &str) {
        loop {
            match self.receiver.recv().await.unwrap_or(Change::Unknown) {
                Change::Roster { slug } if *slug != *watched_slug => {}
                _ => return,
            }
        }
    }
}
