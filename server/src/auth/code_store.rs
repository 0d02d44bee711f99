//! The life cycle of a sign-in code in PostgreSQL: reserved, activated, tried, consumed.

use axum::http::StatusCode;
use sqlx::{PgPool, PgTransaction};

use super::email_address::EmailAddress;
use super::limits::{self, CodeRecord, HISTORY_RETENTION, MAX_TRIES_PER_CODE};
use crate::error::{ApiError, ApiResult};

const CODE_EXPIRED: ApiError = ApiError::from_static(
    StatusCode::BAD_REQUEST,
    "code_expired",
    "this address has no valid code; request a new one",
);

const NO_TRIES_LEFT: ApiError = ApiError::from_static(
    StatusCode::BAD_REQUEST,
    "no_tries_left",
    "the code has no tries left; request a new one",
);

/// Counts a send against the limits of `email` and returns the ID of the reserved code.
pub async fn reserve_code(pool: &PgPool, email: &EmailAddress) -> ApiResult<i64> {
    let mut transaction = pool.begin().await?;
    limits::check_send_limits(&lock_history(&mut transaction, email).await?)?;
    let code_id = sqlx::query_scalar!(
        "INSERT INTO sign_in_codes (email_sha256) VALUES ($1) RETURNING id",
        email.to_sha256(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(code_id)
}

pub async fn cancel_reservation(pool: &PgPool, code_id: i64) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE id = $1", code_id)
        .execute(pool)
        .await?;
    Ok(())
}

/// Makes the reserved code the only valid one of its address.
pub async fn activate_code(pool: &PgPool, code_id: i64, code_hash: &str) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE sign_in_codes SET code_hash = $2 WHERE id = $1",
        code_id,
        code_hash,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub struct CountedTry {
    pub code_id: i64,
    pub code_hash: String,
    pub remaining_tries: i32,
}

/// Counts a try before the comparison, so that parallel guesses cannot exceed the limits.
pub async fn count_try(pool: &PgPool, email: &EmailAddress) -> ApiResult<CountedTry> {
    let mut transaction = pool.begin().await?;
    let history = lock_history(&mut transaction, email).await?;
    limits::check_failure_limits(&history)?;
    let (latest, code_hash) = history
        .iter()
        .find_map(|record| Some((record, record.code_hash.clone()?)))
        .ok_or(CODE_EXPIRED)?;
    if latest.is_used || latest.is_expired() {
        return Err(CODE_EXPIRED);
    }
    if latest.try_count >= MAX_TRIES_PER_CODE {
        return Err(NO_TRIES_LEFT);
    }

    let try_count = sqlx::query_scalar!(
        "UPDATE sign_in_codes SET try_count = try_count + 1 WHERE id = $1 RETURNING try_count",
        latest.id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(CountedTry {
        code_id: latest.id,
        code_hash,
        remaining_tries: MAX_TRIES_PER_CODE - try_count,
    })
}

/// Succeeds once for each code, also under parallel requests.
pub async fn consume_code(transaction: &mut PgTransaction<'_>, code_id: i64) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE sign_in_codes SET is_used = true WHERE id = $1 AND NOT is_used RETURNING id",
        code_id,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or(CODE_EXPIRED)?;
    Ok(())
}

/// Deletes the codes that no limit counts any more.
pub async fn delete_expired_codes(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE created_at < now() - make_interval(secs => $1)",
        HISTORY_RETENTION.as_secs_f64(),
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Locks `email` until the transaction ends and returns its codes, newest first. The lock is
/// advisory because a new address has no row to lock.
async fn lock_history(
    transaction: &mut PgTransaction<'_>,
    email: &EmailAddress,
) -> sqlx::Result<Vec<CodeRecord>> {
    let email_sha256 = email.to_sha256();
    sqlx::query!(
        "SELECT pg_advisory_xact_lock(hashtextextended($1::bytea::text, 0))",
        email_sha256,
    )
    .execute(&mut **transaction)
    .await?;
    sqlx::query_as!(
        CodeRecord,
        r#"SELECT id, code_hash, try_count, is_used,
               date_part('epoch', clock_timestamp() - created_at) AS "age_seconds!"
           FROM sign_in_codes WHERE email_sha256 = $1 ORDER BY id DESC"#,
        email_sha256,
    )
    .fetch_all(&mut **transaction)
    .await
}
