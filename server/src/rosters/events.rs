//! The WebSocket through which an open page follows its roster.

use std::time::Duration;

use anyhow::ensure;
use axum::body::Bytes;
use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::http::StatusCode;
use axum::response::Response;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use tokio::time::{MissedTickBehavior, interval};
use utoipa::ToSchema;

use super::change_feed::Subscription;
use super::connection_limit::ConnectionPermit;
use super::{ROSTER_NOT_FOUND, RostersState, Slug};
use crate::error::{ApiError, ApiResult};

/// Shorter than the 60 s idle timeout of common reverse proxies.
const PING_INTERVAL: Duration = Duration::from_secs(25);

/// Clients send only control frames, and events are a few bytes long.
const BUFFER_BYTES: usize = 1024;

/// A text message of the WebSocket.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "lowercase")]
enum RosterEvent {
    /// The roster has changed; fetch it again.
    Updated,
    /// The link is revoked. The server closes the connection next.
    Revoked,
}

/// Follow the updates and the revocation of a roster over a WebSocket.
///
/// While the connection is open, every change is followed by an event, also across a database
/// outage. Fetch the roster after each connect, and reconnect after any close except the one that
/// follows `revoked`. A link that is already revoked sends `revoked` at once, because browsers
/// cannot read the status of a failed handshake.
#[utoipa::path(get, path = "/rosters/{slug}/events", tag = "rosters", params(Slug), responses(
    (status = SWITCHING_PROTOCOLS, description = "A stream of events", body = RosterEvent),
    (status = BAD_REQUEST, description = "`websocket_required`", body = ApiError),
    (status = NOT_FOUND, description = "`roster_not_found`", body = ApiError),
    (status = TOO_MANY_REQUESTS, body = ApiError,
        description = "`too_many_connections` or `rate_limited`"),
))]
pub async fn watch_roster(
    State(state): State<RostersState>,
    Slug(slug): Slug,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
    permit: ConnectionPermit,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| {
        ApiError::new(
            StatusCode::BAD_REQUEST,
            "websocket_required",
            rejection.body_text(),
        )
    })?;
    // Subscribing before reading leaves no interval in which a change is lost.
    let subscription = state.change_feed.subscribe();
    let revision = get_revision(&state.pool, &slug)
        .await?
        .ok_or(ROSTER_NOT_FOUND)?;
    let watcher = RosterWatcher {
        pool: state.pool,
        slug,
        subscription,
        revision,
        _permit: permit,
    };
    Ok(upgrade
        .read_buffer_size(BUFFER_BYTES)
        .max_frame_size(BUFFER_BYTES)
        .max_message_size(BUFFER_BYTES)
        .write_buffer_size(0)
        .max_write_buffer_size(BUFFER_BYTES)
        .on_upgrade(async |socket| {
            if let Err(error) = watcher.stream_events(socket).await {
                tracing::debug!("WebSocket closed: {error}");
            }
        }))
}

#[derive(Clone, Copy, PartialEq)]
enum Revision {
    Published { updated_at: DateTime<Utc> },
    Revoked,
}

/// Returns `None` for an unknown slug.
async fn get_revision(pool: &PgPool, slug: &str) -> sqlx::Result<Option<Revision>> {
    sqlx::query!(
        r#"SELECT updated_at, payload IS NULL AS "is_revoked!" FROM rosters WHERE slug = $1"#,
        slug,
    )
    .map(|row| match row.is_revoked {
        true => Revision::Revoked,
        false => Revision::Published {
            updated_at: row.updated_at,
        },
    })
    .fetch_optional(pool)
    .await
}

struct RosterWatcher {
    pool: PgPool,
    slug: String,
    subscription: Subscription,
    /// The latest revision that the client knows of.
    revision: Revision,
    _permit: ConnectionPermit,
}

impl RosterWatcher {
    /// An error drops the connection, which tells the client that it may have missed events.
    async fn stream_events(mut self, mut socket: WebSocket) -> anyhow::Result<()> {
        let mut ping_timer = interval(PING_INTERVAL);
        ping_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
        let mut is_awaiting_pong = false;

        while self.revision != Revision::Revoked {
            tokio::select! {
                () = self.subscription.wait_for_change(&self.slug) => {
                    self.refresh_revision(&mut socket).await?;
                }
                _ = ping_timer.tick() => {
                    ensure!(!is_awaiting_pong, "no pong within {PING_INTERVAL:?}");
                    socket.send(Message::Ping(Bytes::new())).await?;
                    is_awaiting_pong = true;
                }
                message = socket.recv() => match message {
                    Some(Ok(Message::Pong(_))) => is_awaiting_pong = false,
                    Some(Ok(_)) => {}
                    Some(Err(_)) | None => return Ok(()),
                }
            }
        }

        send_event(&mut socket, RosterEvent::Revoked).await?;
        let frame = CloseFrame {
            code: close_code::NORMAL,
            reason: "revoked".into(),
        };
        Ok(socket.send(Message::Close(Some(frame))).await?)
    }

    async fn refresh_revision(&mut self, socket: &mut WebSocket) -> anyhow::Result<()> {
        let revision = get_revision(&self.pool, &self.slug)
            .await?
            .unwrap_or(Revision::Revoked);
        if revision != self.revision && revision != Revision::Revoked {
            send_event(socket, RosterEvent::Updated).await?;
        }
        self.revision = revision;
        Ok(())
    }
}

async fn send_event(socket: &mut WebSocket, event: RosterEvent) -> anyhow::Result<()> {
    let json = serde_json::to_string(&event)?;
    Ok(socket.send(Message::text(json)).await?)
}
