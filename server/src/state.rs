use std::sync::Arc;

use ipnet::IpNet;
use sqlx::PgPool;
use tokio::sync::Notify;
use tokio_util::task::TaskTracker;

use crate::auth::keys::Keys;
use crate::auth::mailer::Mailer;
use crate::config::Limits;
use crate::events::EventHub;
use crate::images::catalog::Catalog;
use crate::media::files::MediaFiles;
use crate::media::flush_limiter::FlushLimiter;
use crate::media::spare_ids::SpareIds;

pub type SharedState = Arc<AppState>;

pub struct AppState {
    pub pool: PgPool,
    pub keys: Keys,
    pub mailer: Mailer,
    pub media_files: MediaFiles,
    pub flush_limiter: FlushLimiter,
    pub spare_media_ids: SpareIds,
    /// `None` when `CATALOG_DIRECTORY` holds no catalog.
    pub catalog: Option<Catalog>,
    pub events: EventHub,
    pub limits: Limits,
    pub trusted_proxies: Vec<IpNet>,
    /// Starts the cleanup job before its next scheduled run.
    pub cleanup_trigger: Notify,
    /// Work that outlives its request and that shutdown waits for.
    pub tasks: TaskTracker,
}
