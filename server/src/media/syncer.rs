use std::fs::File;
use std::io;
use std::sync::Arc;

use tokio::task::{JoinHandle, spawn_blocking};

const MIN_SYNC_INTERVAL_BYTES: u64 = 512 << 10;
const MAX_SYNC_INTERVAL_BYTES: u64 = 8 << 20;

/// Makes a file durable. Early syncs let the disk work while the file is still being received.
pub struct FileSyncer {
    file: Arc<File>,
    /// The file's size when the last early sync started.
    synced_bytes: u64,
    /// The kernel reports a write error to one sync only, so this result is always checked.
    early_sync: Option<JoinHandle<io::Result<()>>>,
}

impl FileSyncer {
    pub fn new(file: Arc<File>) -> Self {
        Self {
            file,
            synced_bytes: 0,
            early_sync: None,
        }
    }

    /// Starts a sync in the background if one is due and none is running. Never waits for the disk.
    pub async fn start_early_sync(&mut self, size_bytes: u64) -> io::Result<()> {
        // The interval grows with the file, which spares the disk many small syncs of a large one.
        let interval_bytes = self
            .synced_bytes
            .clamp(MIN_SYNC_INTERVAL_BYTES, MAX_SYNC_INTERVAL_BYTES);
        let is_due = size_bytes >= self.synced_bytes + interval_bytes;
        if is_due && self.early_sync.as_ref().is_none_or(JoinHandle::is_finished) {
            self.wait_for_early_sync().await?;
            let file = self.file.clone();
            self.early_sync = Some(spawn_blocking(move || file.sync_data()));
            self.synced_bytes = size_bytes;
        }
        Ok(())
    }

    /// Makes the whole file durable. Every write must have ended.
    pub async fn sync_file(mut self) -> io::Result<()> {
        let file = self.file.clone();
        spawn_blocking(move || file.sync_all()).await??;
        self.wait_for_early_sync().await
    }

    async fn wait_for_early_sync(&mut self) -> io::Result<()> {
        match self.early_sync.take() {
            Some(sync) => sync.await?,
            None => Ok(()),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    /// The file itself syncs without an error, as it does once the kernel has reported one.
    async fn create_syncer_with_failed_early_sync() -> FileSyncer {
        let early_sync = tokio::spawn(async { Err(io::ErrorKind::StorageFull.into()) });
        while !early_sync.is_finished() {
            tokio::task::yield_now().await;
        }
        FileSyncer {
            early_sync: Some(early_sync),
            ..FileSyncer::new(Arc::new(tempfile::tempfile().unwrap()))
        }
    }

    #[tokio::test]
    async fn final_sync_reports_the_error_of_an_early_sync() {
        let syncer = create_syncer_with_failed_early_sync().await;

        let error = syncer.sync_file().await.unwrap_err();

        assert_eq!(error.kind(), io::ErrorKind::StorageFull);
    }

    #[tokio::test]
    async fn early_sync_reports_the_error_of_the_previous_one() {
        let mut syncer = create_syncer_with_failed_early_sync().await;

        let result = syncer.start_early_sync(MIN_SYNC_INTERVAL_BYTES).await;

        assert_eq!(result.unwrap_err().kind(), io::ErrorKind::StorageFull);
    }
}
