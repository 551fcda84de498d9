use std::fs::File;
use std::io::{self, Write};
use std::mem;
use std::sync::Arc;

use tokio::task::{JoinHandle, spawn_blocking};

/// Linux caches aligned blocks in large folios, which reach the disk faster than the pages of
/// unaligned network chunks.
const BLOCK_BYTES: usize = 256 << 10;

/// Writes a file in whole blocks, each on a blocking thread while the caller fills the next.
pub struct BlockWriter {
    file: Arc<File>,
    block: Vec<u8>,
    /// Returns its block for reuse.
    pending_write: Option<JoinHandle<io::Result<Vec<u8>>>>,
    written_bytes: u64,
}

impl BlockWriter {
    pub fn new(file: Arc<File>) -> Self {
        Self {
            file,
            block: Vec::with_capacity(BLOCK_BYTES),
            pending_write: None,
            written_bytes: 0,
        }
    }

    /// Counts the writes that are known to have ended.
    pub fn written_bytes(&self) -> u64 {
        self.written_bytes
    }

    pub async fn write_chunk(&mut self, mut chunk: &[u8]) -> io::Result<()> {
        while let Some((head, tail)) = chunk.split_at_checked(BLOCK_BYTES - self.block.len()) {
            self.block.extend_from_slice(head);
            self.start_write().await?;
            chunk = tail;
        }
        self.block.extend_from_slice(chunk);
        Ok(())
    }

    /// Writes the last, partial block and returns the file's size.
    pub async fn finish_file(mut self) -> io::Result<u64> {
        self.start_write().await?;
        self.wait_for_write().await?;
        Ok(self.written_bytes)
    }

    async fn start_write(&mut self) -> io::Result<()> {
        let mut next_block = self.wait_for_write().await?;
        next_block.reserve_exact(BLOCK_BYTES);
        let block = mem::replace(&mut self.block, next_block);
        let mut file = self.file.clone();
        self.pending_write = Some(spawn_blocking(move || {
            file.write_all(&block)?;
            Ok(block)
        }));
        Ok(())
    }

    /// Returns an empty buffer, which is the written block's if a write was pending.
    async fn wait_for_write(&mut self) -> io::Result<Vec<u8>> {
        let Some(write) = self.pending_write.take() else {
            return Ok(Vec::new());
        };
        let mut block = write.await??;
        self.written_bytes += block.len() as u64;
        block.clear();
        Ok(block)
    }
}

#[cfg(test)]
mod tests {
    use tempfile::NamedTempFile;

    use super::*;

    #[tokio::test]
    async fn content_is_independent_of_the_chunk_size() {
        let expected_content: Vec<u8> = (0..251).cycle().take(3 * BLOCK_BYTES + 7).collect();

        for chunk_bytes in [1, BLOCK_BYTES - 1, BLOCK_BYTES, 2 * BLOCK_BYTES + 1] {
            let (file, path) = NamedTempFile::new().unwrap().into_parts();
            let mut writer = BlockWriter::new(Arc::new(file));
            for chunk in expected_content.chunks(chunk_bytes) {
                writer.write_chunk(chunk).await.unwrap();
            }
            writer.finish_file().await.unwrap();

            assert!(
                std::fs::read(path).unwrap() == expected_content,
                "chunk_bytes = {chunk_bytes}"
            );
        }
    }

    #[tokio::test]
    async fn fails_when_the_last_block_cannot_be_written() {
        let path = NamedTempFile::new().unwrap().into_temp_path();
        let read_only_file = File::open(&path).unwrap();
        let mut writer = BlockWriter::new(Arc::new(read_only_file));
        writer.write_chunk(b"short").await.unwrap();

        assert!(writer.finish_file().await.is_err());
    }
}
