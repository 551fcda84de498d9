//! Accounts, backup and image search for the Steplight app.

mod account;
mod auth;
mod backup;
mod cleanup;
mod config;
mod database;
mod error;
mod events;
mod health;
mod http;
mod images;
mod media;
mod router;
mod server;
mod state;

pub use cleanup::run_cleanup;
pub use config::{Config, Limits};
pub use media::files::MediaFiles;
pub use router::build_openapi;
pub use server::Server;
