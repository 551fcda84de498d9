//! Media ids are committed in batches before their use, so that every file's name is durably in
//! the database before the file exists, without one WAL flush per upload.
//!
//! If a PostgreSQL crash loses an upload's reservation, its id is spare again, and the cleanup job
//! removes its file.

use std::sync::{Mutex, MutexGuard, PoisonError};

use sqlx::PgPool;
use uuid::Uuid;

use crate::error::ApiResult;

const BATCH_SIZE: i32 = 64;

/// The rows of `spare_media_ids` that this instance inserted and has not used.
#[derive(Default)]
pub struct SpareIds {
    ids: Mutex<Vec<Uuid>>,
}

impl SpareIds {
    /// Returns an id that no other call returns. The cleanup job may have discarded its row.
    pub async fn take_id(&self, pool: &PgPool) -> sqlx::Result<Uuid> {
        loop {
            if let Some(id) = self.lock_ids().pop() {
                return Ok(id);
            }
            let batch = sqlx::query_scalar!(
                "INSERT INTO spare_media_ids SELECT FROM generate_series(1, $1) RETURNING id",
                BATCH_SIZE,
            )
            .fetch_all(pool)
            .await?;
            self.lock_ids().extend(batch);
        }
    }

    pub fn clear(&self) {
        self.lock_ids().clear();
    }

    fn lock_ids(&self) -> MutexGuard<'_, Vec<Uuid>> {
        self.ids.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Turns the spare ids of every instance into discarded media, because any of them may name a file.
pub async fn discard_spare_ids(pool: &PgPool) -> ApiResult<()> {
    sqlx::query!(
        "WITH spare AS (DELETE FROM spare_media_ids RETURNING id)
         INSERT INTO media (id, size_bytes) SELECT id, 0 FROM spare"
    )
    .execute(pool)
    .await?;
    Ok(())
}
