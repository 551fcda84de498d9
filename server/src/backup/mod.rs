//! Manifests: revisions of an account's records, each listing the media that it needs.

pub mod commit;
pub mod manifest;
pub mod revisions;
