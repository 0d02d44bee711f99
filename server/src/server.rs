//! Assembles the routes and runs the HTTP server.

use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::middleware::map_response;
use axum::serve::ListenerExt;
use sqlx::PgPool;
use tokio::net::TcpListener;
use tokio::sync::oneshot;
use tokio::task::JoinSet;
use tokio::time::timeout;
use tokio_cron_scheduler::JobScheduler;

use crate::middleware::{REQUEST_TIMEOUT, add_middleware, add_privacy_headers};
use crate::rate_limit::limit_by_client_address;
use crate::rosters::{self, ChangeFeed};
use crate::{
    Config, account, auth, cards, cleanup, courses, database, health, openapi, weather, web,
};

/// Lets every request finish, but not a client that stalls while sending or receiving.
const SHUTDOWN_TIMEOUT: Duration = REQUEST_TIMEOUT.saturating_add(Duration::from_secs(1));

pub struct Server {
    listener: TcpListener,
    local_address: SocketAddr,
    router: Router,
    scheduler: JobScheduler,
    /// Aborted on drop.
    _background_tasks: JoinSet<()>,
}

impl Server {
    /// Prepares the database and the routes, binds `config.listen_address` and starts the
    /// background tasks.
    pub async fn bind(config: &Config) -> anyhow::Result<Self> {
        let pool = database::open_database(config).await?;
        let change_feed = ChangeFeed::new();
        let router = build_router(config, &pool, change_feed.clone())?;

        let address = config.listen_address;
        let listener = TcpListener::bind(address)
            .await
            .with_context(|| format!("cannot listen on {address} (LISTEN_ADDRESS)"))?;

        let mut background_tasks = JoinSet::new();
        background_tasks.spawn(change_feed.relay_notifications(config.database_url.clone()));
        Ok(Self {
            local_address: listener.local_addr()?,
            listener,
            router,
            scheduler: cleanup::start_cleanup_job(pool).await?,
            _background_tasks: background_tasks,
        })
    }

    pub fn local_address(&self) -> SocketAddr {
        self.local_address
    }

    /// Serves until `shutdown_signal` completes, then finishes the requests in progress.
    pub async fn run_until(
        mut self,
        shutdown_signal: impl Future<Output = ()>,
    ) -> anyhow::Result<()> {
        let listener = self.listener.tap_io(|stream| {
            if let Err(error) = stream.set_nodelay(true) {
                tracing::debug!("cannot set TCP_NODELAY: {error}");
            }
        });
        let service = self
            .router
            .into_make_service_with_connect_info::<SocketAddr>();
        let (shutdown_sender, shutdown_receiver) = oneshot::channel::<()>();
        let serving = axum::serve(listener, service).with_graceful_shutdown(async {
            shutdown_receiver.await.ok();
        });
        let serving_task = tokio::spawn(serving.into_future());

        shutdown_signal.await;
        tracing::info!("shutting down");
        drop(shutdown_sender);
        if timeout(SHUTDOWN_TIMEOUT, serving_task).await.is_err() {
            tracing::warn!("connections are still open after {SHUTDOWN_TIMEOUT:?}");
        }
        Ok(self.scheduler.shutdown().await?)
    }
}

fn build_router(config: &Config, pool: &PgPool, change_feed: ChangeFeed) -> anyhow::Result<Router> {
    let privacy_layer = map_response(add_privacy_headers);
    let auth_routes = auth::build_router(config, pool.clone())?.route_layer(privacy_layer.clone());
    let roster_routes = rosters::build_router(config, pool.clone(), change_feed)
        .merge(account::build_router(pool.clone()))
        .merge(web::build_page_router(config)?)
        .route_layer(privacy_layer)
        .merge(web::build_static_router(config));
    let api = limit_by_client_address(roster_routes, config, config.roster_requests_per_minute)
        .merge(auth_routes)
        .merge(health::build_router(pool.clone()))
        .merge(weather::build_router(config)?)
        .merge(cards::build_router(config)?)
        .merge(courses::build_router()?);
    Ok(add_middleware(openapi::add_document_route(api)?))
}
