//! Assembles the routes and runs the HTTP server.

use std::net::SocketAddr;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use utoipa_axum::router::OpenApiRouter;

use crate::{Config, cards, courses, database, health, middleware, openapi, weather};

pub struct Server {
    listener: TcpListener,
    local_address: SocketAddr,
    router: Router,
}

impl Server {
    /// Prepares the database and the routes, then binds `config.listen_address`.
    pub async fn bind(config: &Config) -> anyhow::Result<Self> {
        let pool = database::open_database(config).await?;
        let api = OpenApiRouter::new()
            .merge(health::build_router(pool))
            .merge(weather::build_router(config)?)
            .merge(cards::build_router(config)?)
            .merge(courses::build_router(config)?);
        let router = middleware::add_middleware(openapi::add_document_route(api)?);

        let address = config.listen_address;
        let listener = TcpListener::bind(address)
            .await
            .with_context(|| format!("cannot listen on {address} (LISTEN_ADDRESS)"))?;
        Ok(Self {
            local_address: listener.local_addr()?,
            listener,
            router,
        })
    }

    pub fn local_address(&self) -> SocketAddr {
        self.local_address
    }

    /// Serves until `shutdown_signal` completes, then finishes the requests in progress.
    pub async fn run_until(
        self,
        shutdown_signal: impl Future<Output = ()> + Send + 'static,
    ) -> anyhow::Result<()> {
        let listener = self.listener.tap_io(|stream| {
            if let Err(error) = stream.set_nodelay(true) {
                tracing::debug!("cannot set TCP_NODELAY: {error}");
            }
        });
        let service = self
            .router
            .into_make_service_with_connect_info::<SocketAddr>();
        axum::serve(listener, service)
            .with_graceful_shutdown(shutdown_signal)
            .await?;
        Ok(())
    }
}
