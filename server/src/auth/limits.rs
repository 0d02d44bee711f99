//! Limits on the sends and failed tries of one email address, across all of its codes.

use std::time::Duration;

use crate::error::{ApiError, ApiResult};

pub const CODE_LIFETIME_MINUTES: u64 = 10;
pub const MAX_TRIES_PER_CODE: i32 = 5;

/// The longest window of any limit.
pub const HISTORY_RETENTION: Duration = DAY;

const HOUR: Duration = Duration::from_hours(1);
const DAY: Duration = Duration::from_hours(24);

/// The maximum count within a sliding window.
type Limit = (i32, Duration);

const RESEND_COOLDOWN: Limit = (1, Duration::from_secs(60));
const SEND_LIMITS: [Limit; 2] = [(5, HOUR), (10, DAY)];
const FAILURE_LIMITS: [Limit; 2] = [(10, HOUR), (20, DAY)];

/// A row of `sign_in_codes`.
pub struct CodeRecord {
    pub id: i64,
    pub code_hash: Option<String>,
    pub try_count: i32,
    pub is_used: bool,
    pub age_seconds: f64,
}

impl CodeRecord {
    pub fn is_expired(&self) -> bool {
        self.get_age() >= Duration::from_mins(CODE_LIFETIME_MINUTES)
    }

    fn get_age(&self) -> Duration {
        Duration::from_secs_f64(self.age_seconds.max(0.0))
    }

    fn count_failures(&self) -> i32 {
        self.try_count - i32::from(self.is_used)
    }
}

/// `history` is ordered newest first. Of several exceeded limits, reports the longest delay.
pub fn check_send_limits(history: &[CodeRecord]) -> ApiResult<()> {
    let cooldown_error = get_delay(history, &[RESEND_COOLDOWN], |_| 1).map(|delay| {
        ApiError::too_many_requests(
            "resend_cooldown",
            "a code was just sent to this address",
            delay,
        )
    });
    let send_error = get_delay(history, &SEND_LIMITS, |_| 1).map(|delay| {
        ApiError::too_many_requests("too_many_codes", "too many codes for this address", delay)
    });
    [
        cooldown_error,
        send_error,
        check_failure_limits(history).err(),
    ]
    .into_iter()
    .flatten()
    .max_by_key(ApiError::retry_after_seconds)
    .map_or(Ok(()), Err)
}

/// `history` is ordered newest first.
pub fn check_failure_limits(history: &[CodeRecord]) -> ApiResult<()> {
    match get_delay(history, &FAILURE_LIMITS, CodeRecord::count_failures) {
        Some(delay) => Err(ApiError::too_many_requests(
            "too_many_failures",
            "too many wrong codes for this address",
            delay,
        )),
        None => Ok(()),
    }
}

/// Returns the time until the sum of `count_events` is below all `limits`, or `None` if it is now.
fn get_delay(
    history: &[CodeRecord],
    limits: &[Limit],
    count_events: fn(&CodeRecord) -> i32,
) -> Option<Duration> {
    let delays = limits.iter().filter_map(|&(max_count, window)| {
        let mut event_count = 0;
        let limiting_record = history.iter().find(|record| {
            event_count += count_events(record);
            event_count >= max_count
        })?;
        window.checked_sub(limiting_record.get_age())
    });
    delays.max()
}
