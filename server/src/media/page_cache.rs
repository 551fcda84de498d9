//! Linux page-cache operations that speed transfers up. Elsewhere they do nothing.

pub use platform::{read_cached_bytes, start_writeback};

#[cfg(target_os = "linux")]
mod platform {
    use std::fs::File;
    use std::io::IoSliceMut;
    use std::num::NonZeroU64;

    use rustix::fs::{Advice, fadvise};
    use rustix::io::{ReadWriteFlags, preadv2};

    /// Reads as much as is cached at `offset`, without blocking, and returns the byte count.
    /// Any error counts as 0 bytes: the blocking read that follows reports a real one.
    pub fn read_cached_bytes(file: &File, buffer: &mut [u8], offset: u64) -> usize {
        preadv2(
            file,
            &mut [IoSliceMut::new(buffer)],
            offset,
            ReadWriteFlags::NOWAIT,
        )
        .unwrap_or(0)
    }

    /// Starts writing the first `length` bytes to disk, and frees those that are already written.
    /// This is only advice: it shortens the final `fsync` and does not replace it.
    pub fn start_writeback(file: &File, length: u64) {
        fadvise(file, 0, NonZeroU64::new(length), Advice::DontNeed).ok();
    }
}

#[cfg(not(target_os = "linux"))]
mod platform {
    use std::fs::File;

    pub fn read_cached_bytes(_file: &File, _buffer: &mut [u8], _offset: u64) -> usize {
        0
    }

    pub fn start_writeback(_file: &File, _length: u64) {}
}
