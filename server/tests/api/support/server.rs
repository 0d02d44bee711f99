use std::net::SocketAddr;
use std::sync::Arc;

use clap::{CommandFactory, FromArgMatches};
use dewsplit_server::{Config, Server};
use reqwest::{Client, Method, RequestBuilder, Response};
use serde::Serialize;

use super::TEST_TIMEOUT;
use super::database::TestDatabase;
use super::smtp::SmtpSink;

/// The database and the SMTP server of one test.
pub struct Backends {
    database: Arc<TestDatabase>,
    smtp: SmtpSink,
}

impl Backends {
    pub async fn start() -> Self {
        Self {
            database: Arc::new(TestDatabase::new()),
            smtp: SmtpSink::start().await,
        }
    }

    /// Returns the required settings as environment variables.
    pub fn list_settings(&self) -> [(&'static str, String); 5] {
        [
            ("DATABASE_URL", self.database.url.to_string()),
            ("LISTEN_ADDRESS", "127.0.0.1:0".to_owned()),
            ("PUBLIC_URL", "https://dewsplit.test".to_owned()),
            ("SMTP_URL", format!("smtp://{}", self.smtp.address)),
            ("MAIL_FROM", "Dewsplit <sign-in@dewsplit.test>".to_owned()),
        ]
    }

    /// Ignores the environment, so a developer's own settings cannot affect a test.
    fn build_config(&self) -> Config {
        let arguments = self
            .list_settings()
            .map(|(name, value)| format!("--{}={value}", name.to_lowercase().replace('_', "-")));
        let matches = Config::command()
            .mut_args(|argument| argument.env(None))
            .no_binary_name(true)
            .get_matches_from(arguments);
        Config::from_arg_matches(&matches).unwrap()
    }
}

/// A server that runs until the test ends.
pub struct TestServer {
    pub address: SocketAddr,
    pub database: Arc<TestDatabase>,
    pub smtp: SmtpSink,
    client: Client,
}

impl TestServer {
    pub fn new(address: SocketAddr, Backends { database, smtp }: Backends) -> Self {
        // An empty root store saves loading the system's certificates.
        let builder = Client::builder().no_proxy().tls_certs_only([]);
        let client = builder.timeout(TEST_TIMEOUT).build().unwrap();
        Self {
            address,
            database,
            smtp,
            client,
        }
    }

    pub async fn start() -> Self {
        Self::start_with(|_| {}).await
    }

    /// Starts a server after `configure` has altered the default configuration.
    pub async fn start_with(configure: impl FnOnce(&mut Config)) -> Self {
        Self::start_on(Backends::start().await, configure).await
    }

    /// Starts a second instance on the same database.
    pub async fn start_replica(&self) -> Self {
        let backends = Backends {
            database: self.database.clone(),
            smtp: self.smtp.clone(),
        };
        Self::start_on(backends, |_| {}).await
    }

    async fn start_on(backends: Backends, configure: impl FnOnce(&mut Config)) -> Self {
        let mut config = backends.build_config();
        configure(&mut config);
        let server = Server::bind(&config).await.unwrap();
        let address = server.local_address();
        tokio::spawn(server.run_until(std::future::pending()));
        Self::new(address, backends)
    }

    /// `path` starts with a slash and may have a query string.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = format!("http://{}{path}", self.address);
        self.client.request(method, url)
    }

    pub async fn get(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn get_with_header(&self, path: &str, name: &str, value: &str) -> Response {
        let request = self
            .build_request(Method::GET, path)
            .header(name, value.as_bytes());
        request.send().await.unwrap()
    }

    pub async fn post_json(&self, path: &str, body: &impl Serialize) -> Response {
        let request = self.build_request(Method::POST, path).json(body);
        request.send().await.unwrap()
    }
}
