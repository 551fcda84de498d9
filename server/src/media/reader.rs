use std::collections::VecDeque;
use std::fs::File;
use std::io;
use std::ops::Range;
use std::os::unix::fs::FileExt;
use std::sync::Arc;

use bytes::{Bytes, BytesMut};
use futures_util::{Stream, stream};

use super::page_cache::read_cached_bytes;

const CHUNK_BYTES: u64 = 256 << 10;

/// Streams a range of a file. `tokio::fs::File` would add a copy and a thread switch to each chunk.
pub fn stream_range(file: File, range: Range<u64>) -> impl Stream<Item = io::Result<Bytes>> {
    let reader = ChunkReader {
        file: Arc::new(file),
        remaining_range: range,
        sent_chunks: VecDeque::new(),
    };
    stream::try_unfold(reader, |mut reader| async {
        if reader.remaining_range.is_empty() {
            return Ok(None);
        }
        Ok(Some((reader.read_chunk().await?, reader)))
    })
}

struct ChunkReader {
    file: Arc<File>,
    remaining_range: Range<u64>,
    /// Oldest first. A chunk's buffer is reused once the connection has written and dropped it.
    sent_chunks: VecDeque<Bytes>,
}

impl ChunkReader {
    async fn read_chunk(&mut self) -> io::Result<Bytes> {
        let offset = self.remaining_range.start;
        let length = CHUNK_BYTES.min(self.remaining_range.end - offset);
        self.remaining_range.start += length;

        let mut buffer = self.take_buffer(length as usize);
        if read_cached_bytes(&self.file, &mut buffer, offset) < buffer.len() {
            let file = self.file.clone();
            let read_from_disk = move || file.read_exact_at(&mut buffer, offset).map(|()| buffer);
            buffer = tokio::task::spawn_blocking(read_from_disk).await??;
        }
        let chunk = buffer.freeze();
        self.sent_chunks.push_back(chunk.clone());
        Ok(chunk)
    }

    fn take_buffer(&mut self, length: usize) -> BytesMut {
        let unused_chunk = self.sent_chunks.pop_front_if(|chunk| chunk.is_unique());
        let mut buffer = unused_chunk.map(BytesMut::from).unwrap_or_default();
        buffer.resize(length, 0);
        buffer
    }
}

#[cfg(test)]
mod tests {
    use futures_util::TryStreamExt;

    use super::*;

    #[tokio::test]
    async fn does_not_overwrite_a_chunk_that_is_still_held() {
        let expected_chunks = [1, 2, 3].map(|byte| vec![byte; CHUNK_BYTES as usize]);
        let file = tempfile::tempfile().unwrap();
        file.write_all_at(&expected_chunks.concat(), 0).unwrap();

        let chunks: Vec<_> = stream_range(file, 0..3 * CHUNK_BYTES)
            .try_collect()
            .await
            .unwrap();

        assert!(chunks == expected_chunks);
    }

    #[tokio::test]
    async fn fails_when_the_file_is_shorter_than_the_range() {
        let file = tempfile::tempfile().unwrap();
        file.write_all_at(b"short", 0).unwrap();

        let result = stream_range(file, 0..10).try_collect::<Vec<_>>().await;

        assert_eq!(result.unwrap_err().kind(), io::ErrorKind::UnexpectedEof);
    }
}
