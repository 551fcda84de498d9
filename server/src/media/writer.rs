use std::fs::File;
use std::io::{self, Write};
use std::path::PathBuf;
use std::sync::Arc;

use bytes::Bytes;
use tokio::task::{JoinHandle, spawn_blocking};

use super::page_cache::start_writeback;

const WRITEBACK_INTERVAL_BYTES: u64 = 1 << 20;

/// Writes each chunk on a blocking thread while the caller hashes it and receives the next.
/// Unlike `tokio::fs::File`, it does not copy the chunk.
pub struct ChunkWriter {
    file: Arc<File>,
    pending_write: Option<JoinHandle<io::Result<()>>>,
    size_bytes: u64,
}

impl ChunkWriter {
    pub async fn create(path: PathBuf) -> io::Result<Self> {
        let file = spawn_blocking(|| File::create_new(path)).await??;
        Ok(Self {
            file: Arc::new(file),
            pending_write: None,
            size_bytes: 0,
        })
    }

    pub fn size_bytes(&self) -> u64 {
        self.size_bytes
    }

    /// Waits for the previous write and starts this one. With `allows_writeback`, a write that
    /// crosses a multiple of `WRITEBACK_INTERVAL_BYTES` also starts the file's writeback.
    pub async fn start_write(&mut self, chunk: Bytes, allows_writeback: bool) -> io::Result<()> {
        self.wait_for_write().await?;
        let offset = self.size_bytes;
        self.size_bytes += chunk.len() as u64;
        let last_boundary = self.size_bytes - self.size_bytes % WRITEBACK_INTERVAL_BYTES;

        let mut file = self.file.clone();
        self.pending_write = Some(spawn_blocking(move || {
            file.write_all(&chunk)?;
            if allows_writeback && last_boundary > offset {
                start_writeback(&file, last_boundary);
            }
            Ok(())
        }));
        Ok(())
    }

    /// Waits for the last write and makes the file's content durable.
    pub async fn sync_file(mut self) -> io::Result<()> {
        self.wait_for_write().await?;
        spawn_blocking(move || self.file.sync_all()).await?
    }

    async fn wait_for_write(&mut self) -> io::Result<()> {
        match self.pending_write.take() {
            Some(write) => write.await?,
            None => Ok(()),
        }
    }
}
