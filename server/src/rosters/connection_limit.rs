//! Limits on open WebSockets, in total and for each client address.

use std::collections::HashMap;
use std::collections::hash_map::Entry;
use std::net::IpAddr;
use std::sync::{Arc, Mutex};
use std::time::Duration;

use axum::extract::{FromRequest, Request};
use tower_governor::key_extractor::KeyExtractor;

use super::RostersState;
use crate::Config;
use crate::client_address::ClientAddressExtractor;
use crate::error::{ApiError, ApiResult};

const RETRY_AFTER: Duration = Duration::from_secs(30);

pub struct ConnectionLimiter {
    max_total: usize,
    max_per_client: usize,
    address_extractor: ClientAddressExtractor,
    counts_by_address: Mutex<HashMap<IpAddr, usize>>,
}

impl ConnectionLimiter {
    pub fn new(config: &Config) -> Self {
        Self {
            max_total: config.max_websockets,
            max_per_client: config.max_websockets_per_client,
            address_extractor: ClientAddressExtractor::new(config),
            counts_by_address: Mutex::default(),
        }
    }
}

/// Extractor that counts as one open connection until it is dropped.
pub struct ConnectionPermit {
    limiter: Arc<ConnectionLimiter>,
    address: IpAddr,
}

impl FromRequest<RostersState> for ConnectionPermit {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &RostersState) -> ApiResult<Self> {
        let limiter = &state.connection_limiter;
        let address = limiter.address_extractor.extract(&request)?;
        let mut counts = limiter.counts_by_address.lock().unwrap();
        let client_count = counts.get(&address).copied().unwrap_or(0);
        let total_count: usize = counts.values().sum();
        if client_count >= limiter.max_per_client || total_count >= limiter.max_total {
            let message = "too many open WebSockets";
            return Err(ApiError::too_many_requests(
                "too_many_connections",
                message,
                RETRY_AFTER,
            ));
        }
        counts.insert(address, client_count + 1);
        Ok(Self {
            limiter: limiter.clone(),
            address,
        })
    }
}

impl Drop for ConnectionPermit {
    fn drop(&mut self) {
        let mut counts = self.limiter.counts_by_address.lock().unwrap();
        if let Entry::Occupied(mut entry) = counts.entry(self.address) {
            *entry.get_mut() -= 1;
            if *entry.get() == 0 {
                entry.remove();
            }
        }
    }
}
