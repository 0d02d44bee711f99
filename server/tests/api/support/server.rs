use std::net::SocketAddr;

use clap::{CommandFactory, FromArgMatches};
use dewsplit_server::{Config, Server};
use reqwest::{Client, Method, RequestBuilder, Response};
use serde::Serialize;

use super::database::TestDatabase;

/// A server that runs until the test ends.
pub struct TestServer {
    pub address: SocketAddr,
    client: Client,
    _database: TestDatabase,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with(|_| {}).await
    }

    /// Starts a server after `configure` has altered the default configuration.
    pub async fn start_with(configure: impl FnOnce(&mut Config)) -> Self {
        let database = TestDatabase::new();
        let mut config = build_config(&database);
        configure(&mut config);

        let server = Server::bind(&config).await.unwrap();
        let address = server.local_address();
        tokio::spawn(server.run_until(std::future::pending()));
        Self {
            address,
            // An empty root store saves loading the system's certificates.
            client: Client::builder()
                .no_proxy()
                .tls_certs_only([])
                .build()
                .unwrap(),
            _database: database,
        }
    }

    /// `path` starts with a slash and may have a query string.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = format!("http://{}{path}", self.address);
        self.client.request(method, url)
    }

    pub async fn get(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn post_json(&self, path: &str, body: &impl Serialize) -> Response {
        let request = self.build_request(Method::POST, path).json(body);
        request.send().await.unwrap()
    }
}

/// Ignores the environment, so a developer's own settings cannot affect a test.
fn build_config(database: &TestDatabase) -> Config {
    let matches = Config::command()
        .mut_args(|argument| argument.env(None))
        .get_matches_from([
            "dewsplit-server",
            &format!("--database-url={}", database.url),
            "--listen-address=127.0.0.1:0",
            "--public-url=https://dewsplit.test",
            "--smtp-url=smtp://127.0.0.1:0",
            "--mail-from=Dewsplit <sign-in@dewsplit.test>",
        ]);
    Config::from_arg_matches(&matches).unwrap()
}
