use tokio::sync::{Semaphore, SemaphorePermit};

const MAX_CONCURRENT_FLUSHES: usize = 8;

/// Limits the uploads that are flushing their file and committing their key.
///
/// Without a limit, concurrent uploads wait for the same disk flush and finish together, and the
/// disk is idle while their successors stream. With one, the next files are ready when it ends.
pub struct FlushLimiter {
    permits: Semaphore,
}

impl Default for FlushLimiter {
    fn default() -> Self {
        Self {
            permits: Semaphore::new(MAX_CONCURRENT_FLUSHES),
        }
    }
}

impl FlushLimiter {
    pub async fn acquire_permit(&self) -> SemaphorePermit<'_> {
        self.permits
            .acquire()
            .await
            .expect("the semaphore is never closed")
    }

    pub fn is_idle(&self) -> bool {
        self.permits.available_permits() == MAX_CONCURRENT_FLUSHES
    }
}
