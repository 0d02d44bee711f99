//! The address by which limits identify a client.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::http::{HeaderMap, Request};
use tower_governor::GovernorError;
use tower_governor::key_extractor::{KeyExtractor, PeerIpKeyExtractor};

use crate::Config;

#[derive(Clone)]
pub struct ClientAddressExtractor {
    trusted_proxy_count: usize,
}

impl ClientAddressExtractor {
    pub fn new(config: &Config) -> Self {
        Self {
            trusted_proxy_count: config.trusted_proxy_count,
        }
    }
}

impl KeyExtractor for ClientAddressExtractor {
    type Key = IpAddr;

    fn extract<T>(&self, request: &Request<T>) -> Result<IpAddr, GovernorError> {
        let address = match get_forwarded_address(request.headers(), self.trusted_proxy_count) {
            Some(address) => address,
            None => PeerIpKeyExtractor.extract(request)?,
        };
        Ok(mask_address(address))
    }
}

/// Returns the entry that the outermost trusted proxy appended. The client controls all entries
/// to its left, which need not even be ASCII.
fn get_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let index_from_right = trusted_proxy_count.checked_sub(1)?;
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .nth_back(index_from_right)?;
    let entry = str::from_utf8(entry).ok()?.trim();
    entry
        .parse()
        .or_else(|_| entry.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

/// Reduces an IPv6 address to its /64 prefix, all of which one subscriber controls.
fn mask_address(address: IpAddr) -> IpAddr {
    match address.to_canonical() {
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() & (u128::MAX << 64)).into(),
        address => address,
    }
}
