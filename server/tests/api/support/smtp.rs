use std::io;
use std::net::SocketAddr;
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// The sink refuses this recipient with a reply that repeats the address.
pub const REJECTED_EMAIL: &str = "unknown-mailbox@school.test";

/// An SMTP server that keeps the messages that it receives.
#[derive(Clone)]
pub struct SmtpSink {
    pub address: SocketAddr,
    messages: Arc<Mutex<Vec<String>>>,
}

impl SmtpSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let sink = Self {
            address: listener.local_addr().unwrap(),
            messages: Arc::default(),
        };
        tokio::spawn(sink.clone().accept_connections(listener));
        sink
    }

    /// Returns the headers and body of each message, oldest first.
    pub fn list_messages(&self) -> Vec<String> {
        self.messages.lock().unwrap().clone()
    }

    pub fn get_latest_code(&self) -> String {
        let message = self.list_messages().pop().expect("no email was sent");
        let (_, subject) = message.split_once("Subject: ").unwrap();
        subject[..6].to_owned()
    }

    async fn accept_connections(self, listener: TcpListener) {
        while let Ok((stream, _)) = listener.accept().await {
            tokio::spawn(self.clone().handle_session(BufReader::new(stream)));
        }
    }

    async fn handle_session(self, mut stream: BufReader<TcpStream>) -> io::Result<()> {
        stream.write_all(b"220 ready\r\n").await?;
        loop {
            let command = read_until(&mut stream, "\r\n").await?;
            let reply = if command.contains(REJECTED_EMAIL) {
                format!("550 <{REJECTED_EMAIL}> does not exist\r\n")
            } else {
                "250 OK\r\n".to_owned()
            };
            if command == "DATA\r\n" {
                stream.write_all(b"354 continue\r\n").await?;
                let message = read_until(&mut stream, "\r\n.\r\n").await?;
                self.messages.lock().unwrap().push(message);
            }
            stream.write_all(reply.as_bytes()).await?;
        }
    }
}

async fn read_until(stream: &mut BufReader<TcpStream>, terminator: &str) -> io::Result<String> {
    let mut text = String::new();
    while !text.ends_with(terminator) {
        if stream.read_line(&mut text).await? == 0 {
            return Err(io::ErrorKind::UnexpectedEof.into());
        }
    }
    Ok(text)
}
