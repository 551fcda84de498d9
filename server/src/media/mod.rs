//! Media files, addressed within an account by their SHA-256.

pub mod download;
pub mod files;
pub mod flush_limiter;
mod page_cache;
mod reader;
pub mod remote_key;
pub mod removal;
mod reservation;
pub mod spare_ids;
mod syncer;
pub mod upload;
mod writer;
