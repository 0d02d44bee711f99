use futures_util::StreamExt;
use serde_json::Value;
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{TEST_TIMEOUT, TestServer};

/// A client of `/rosters/{slug}/events`.
#[derive(Debug)]
pub struct EventSocket {
    pub stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
}

impl EventSocket {
    /// The error is the HTTP status of a refused handshake.
    pub async fn connect(server: &TestServer, roster_path: &str) -> Result<Self, u16> {
        match connect_async(format!("ws://{}{roster_path}/events", server.address)).await {
            Ok((stream, _)) => Ok(Self { stream }),
            Err(Error::Http(response)) => Err(response.status().as_u16()),
            Err(error) => panic!("WebSocket handshake failed: {error}"),
        }
    }

    /// Returns `None` once the connection is closed.
    pub async fn receive_message(&mut self) -> Option<Message> {
        timeout(TEST_TIMEOUT, self.stream.next())
            .await
            .unwrap()?
            .ok()
    }

    /// Returns the `type` of the next event, or `None` once the connection is closed.
    pub async fn receive_event(&mut self) -> Option<String> {
        loop {
            if let Message::Text(text) = self.receive_message().await? {
                let event: Value = serde_json::from_str(&text).unwrap();
                return Some(event["type"].as_str().unwrap().to_owned());
            }
        }
    }
}
