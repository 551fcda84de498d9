//! Non-blocking reads from the Linux page cache. On other systems nothing counts as cached.

use std::fs::File;

/// Reads as much as is cached at `offset`, without blocking, and returns the byte count.
/// Any error counts as 0 bytes: the blocking read that follows reports a real one.
#[cfg(target_os = "linux")]
pub fn read_cached_bytes(file: &File, buffer: &mut [u8], offset: u64) -> usize {
    use std::io::IoSliceMut;

    use rustix::io::{ReadWriteFlags, preadv2};

    preadv2(
        file,
        &mut [IoSliceMut::new(buffer)],
        offset,
        ReadWriteFlags::NOWAIT,
    )
    .unwrap_or(0)
}

#[cfg(not(target_os = "linux"))]
pub fn read_cached_bytes(_file: &File, _buffer: &mut [u8], _offset: u64) -> usize {
    0
}
