//! Argon2 hashing of sign-in codes, off the async runtime.

use std::sync::Arc;
use std::time::Duration;

use argon2::password_hash::{Error, PasswordHasher, PasswordVerifier};
use argon2::{Argon2, Params};
use axum::http::StatusCode;
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use tokio::task::spawn_blocking;
use tokio::time::timeout;

use crate::error::{ApiError, ApiResult};

/// OWASP's 46 MiB, one-pass configuration. glibc returns a block of this size to the operating
/// system, whereas it retains the default 19 MiB in every thread that has computed a hash.
const PARAMS: Params = match Params::new(46 * 1024, 1, 1, None) {
    Ok(params) => params,
    Err(_) => panic!("invalid Argon2 parameters"),
};

/// Each hash occupies one core and the memory of `PARAMS`.
const MAX_CONCURRENT_HASHES: usize = 2;
const QUEUE_TIMEOUT: Duration = Duration::from_secs(2);

const OVERLOADED: ApiError = ApiError::from_static(
    StatusCode::SERVICE_UNAVAILABLE,
    "overloaded",
    "too many sign-ins are in progress",
);

#[derive(Clone)]
pub struct CodeHasher {
    semaphore: Arc<Semaphore>,
}

impl CodeHasher {
    pub fn new() -> Self {
        Self {
            semaphore: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        }
    }

    /// Fails with `overloaded` if no permit is available within `QUEUE_TIMEOUT`.
    pub async fn acquire_permit(&self) -> ApiResult<HashPermit> {
        timeout(QUEUE_TIMEOUT, self.semaphore.clone().acquire_owned())
            .await
            .map_err(|_| OVERLOADED)?
            .map(HashPermit)
            .map_err(ApiError::internal)
    }
}

/// Allows the computation of one hash.
pub struct HashPermit(OwnedSemaphorePermit);

impl HashPermit {
    pub async fn hash_code(self, code: String) -> ApiResult<String> {
        let result = self
            .run_job(move || Argon2::from(PARAMS).hash_password(code.as_bytes()))
            .await?;
        Ok(result.map_err(ApiError::internal)?.to_string())
    }

    pub async fn verify_code(self, code: String, code_hash: String) -> ApiResult<bool> {
        let result = self
            .run_job(move || {
                Argon2::from(PARAMS).verify_password(code.as_bytes(), code_hash.as_str())
            })
            .await?;
        match result {
            Ok(()) => Ok(true),
            Err(Error::PasswordInvalid) => Ok(false),
            Err(error) => Err(ApiError::internal(error)),
        }
    }

    async fn run_job<T: Send + 'static>(
        self,
        job: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        // The job owns the permit because it keeps running after its request is cancelled.
        spawn_blocking(move || {
            let _permit = self.0;
            job()
        })
        .await
        .map_err(ApiError::internal)
    }
}
