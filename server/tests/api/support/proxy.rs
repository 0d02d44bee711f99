use std::io;

use secrecy::{ExposeSecret, SecretString};
use tokio::io::copy_bidirectional;
use tokio::net::{TcpSocket, TcpStream};
use tokio::sync::watch;
use url::Url;

const DEFAULT_POSTGRES_PORT: u16 = 5432;

#[derive(Clone, Copy, Default, PartialEq)]
pub enum ProxyMode {
    #[default]
    Forward,
    /// Closes open and new connections.
    Disconnect,
    /// Leaves open and new connections half-open: they never carry data again and never close.
    Stall,
}

/// A loopback TCP proxy that injects faults between the server and one of its backends.
#[derive(Default)]
pub struct FaultProxy {
    mode: watch::Sender<ProxyMode>,
}

impl FaultProxy {
    /// Rewrites `setting` to a proxy port that forwards to the URL's original address.
    pub fn intercept_url(&self, setting: &mut SecretString) {
        let mut url = Url::parse(setting.expose_secret()).unwrap();
        let upstream_addresses = url.socket_addrs(|| Some(DEFAULT_POSTGRES_PORT)).unwrap();

        let socket = TcpSocket::new_v4().unwrap();
        socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
        let listener = socket.listen(128).unwrap();
        let address = listener.local_addr().unwrap();
        url.set_ip_host(address.ip()).unwrap();
        url.set_port(Some(address.port())).unwrap();
        *setting = url.as_str().into();

        let mode = self.mode.subscribe();
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                let upstream = TcpStream::connect(&*upstream_addresses).await.unwrap();
                tokio::spawn(relay_connection(client, upstream, mode.clone()));
            }
        });
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }
}

async fn relay_connection(
    mut client: TcpStream,
    mut upstream: TcpStream,
    mut mode: watch::Receiver<ProxyMode>,
) -> io::Result<()> {
    tokio::select! {
        biased;
        _ = mode.wait_for(|mode| *mode != ProxyMode::Forward) => {}
        result = copy_bidirectional(&mut client, &mut upstream) => return result.map(drop),
    }
    if *mode.borrow() == ProxyMode::Stall {
        std::future::pending::<()>().await;
    }
    Ok(())
}
