//! Runs CPU-bound jobs off the async workers, with bounded concurrency and a bounded queue.

use std::sync::{Arc, Mutex, MutexGuard};
use std::time::Duration;

use axum::http::StatusCode;
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

pub struct WorkerPool<Worker> {
    /// One permit per running or waiting job.
    admission_permits: Semaphore,
    worker_permits: Arc<Semaphore>,
    idle_workers: Mutex<Vec<Worker>>,
    create_worker: Box<dyn Fn() -> Worker + Send + Sync>,
}

impl<Worker: Send + 'static> WorkerPool<Worker> {
    pub fn new(
        worker_count: usize,
        queue_length: usize,
        create_worker: impl Fn() -> Worker + Send + Sync + 'static,
    ) -> Self {
        Self {
            admission_permits: Semaphore::new(worker_count + queue_length),
            worker_permits: Arc::new(Semaphore::new(worker_count)),
            idle_workers: Mutex::default(),
            create_worker: Box::new(create_worker),
        }
    }

    /// Waits for a worker and runs `job` on a blocking thread. Fails at once if the queue is full.
    /// A worker whose job panics is discarded, and a later job creates its replacement.
    pub async fn run_job<Output: Send + 'static>(
        self: &Arc<Self>,
        job: impl FnOnce(&mut Worker) -> Output + Send + 'static,
    ) -> ApiResult<Output> {
        let _admission_permit = self
            .admission_permits
            .try_acquire()
            .map_err(|_| build_busy_error())?;
        let worker_permit = Arc::clone(&self.worker_permits)
            .acquire_owned()
            .await
            .map_err(ApiError::internal)?;
        let pool = Arc::clone(self);
        let task = tokio::task::spawn_blocking(move || {
            // The task owns the permit because it keeps running when the request is cancelled.
            let _worker_permit = worker_permit;
            let idle_worker = pool.lock_idle_workers().pop();
            let mut worker = idle_worker.unwrap_or_else(&pool.create_worker);
            let output = job(&mut worker);
            pool.lock_idle_workers().push(worker);
            output
        });
        task.await.map_err(ApiError::internal)
    }

    fn lock_idle_workers(&self) -> MutexGuard<'_, Vec<Worker>> {
        self.idle_workers
            .lock()
            .expect("no job runs while idle_workers is locked")
    }
}

fn build_busy_error() -> ApiError {
    ApiError::new(
        StatusCode::SERVICE_UNAVAILABLE,
        "cards_busy",
        "the card queue is full",
    )
    .with_retry_after(Duration::from_secs(1))
}

#[cfg(test)]
mod tests {
    use std::sync::mpsc;

    use axum::response::IntoResponse;
    use futures_util::FutureExt;

    use super::*;

    /// A pool with one worker, whose state is the number of jobs that it has run.
    fn create_pool(queue_length: usize) -> Arc<WorkerPool<u32>> {
        Arc::new(WorkerPool::new(1, queue_length, || 0))
    }

    fn count_job(job_count: &mut u32) -> u32 {
        *job_count += 1;
        *job_count
    }

    /// Starts a job that runs until the returned sender is dropped.
    fn start_blocked_job(pool: &Arc<WorkerPool<u32>>) -> (impl Future, mpsc::Sender<()>) {
        let (sender, receiver) = mpsc::channel();
        let mut job = Box::pin(pool.run_job(move |_| receiver.recv()));
        assert!(job.as_mut().now_or_never().is_none());
        (job, sender)
    }

    #[tokio::test]
    async fn queued_job_reuses_the_worker() {
        let pool = create_pool(1);

        let (_, second_result) = tokio::join!(pool.run_job(count_job), pool.run_job(count_job));

        assert_eq!(second_result.unwrap(), 2);
    }

    #[tokio::test]
    async fn full_queue_rejects_a_job_with_503() {
        let pool = create_pool(0);
        let _running_job = start_blocked_job(&pool);

        let response = pool.run_job(count_job).await.unwrap_err().into_response();

        assert_eq!(response.status(), StatusCode::SERVICE_UNAVAILABLE);
        assert_eq!(response.headers()["retry-after"], "1");
    }

    #[tokio::test]
    async fn cancelled_job_holds_its_worker_while_it_runs() {
        let pool = create_pool(0);
        let (job, _sender) = start_blocked_job(&pool);

        drop(job);

        assert_eq!(pool.worker_permits.available_permits(), 0);
    }

    #[tokio::test]
    async fn worker_is_replaced_after_a_panic() {
        let pool = create_pool(0);
        pool.run_job(|_| panic!("job failed")).await.unwrap_err();

        assert_eq!(pool.run_job(count_job).await.unwrap(), 1);
    }
}
