//! The job that deletes expired sign-in codes and sessions.

use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::auth::{delete_expired_codes, delete_expired_sessions};

const EVERY_TEN_MINUTES: &str = "0 */10 * * * *";

/// Runs the job now and then on its schedule. It is idempotent, so every replica runs it.
pub async fn start_cleanup_job(pool: PgPool) -> anyhow::Result<JobScheduler> {
    delete_expired_rows(pool.clone()).await;
    let job = Job::new_async(EVERY_TEN_MINUTES, move |_, _| {
        Box::pin(delete_expired_rows(pool.clone()))
    })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

async fn delete_expired_rows(pool: PgPool) {
    let result = tokio::try_join!(delete_expired_codes(&pool), delete_expired_sessions(&pool));
    if let Err(error) = result {
        tracing::warn!("cannot delete expired rows: {error}");
    }
}
