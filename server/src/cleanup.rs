//! Removes expired and deleted data. Every step is idempotent and safe to run on several instances.

use std::time::Duration;

use sqlx::PgPool;
use tokio::time::MissedTickBehavior;
use uuid::Uuid;

use crate::account::lock_account;
use crate::backup::revisions::{REVISION_RETENTION_DAYS, delete_expired_revisions};
use crate::error::ApiResult;
use crate::media::files::MediaFiles;
use crate::media::removal::{discard_media, remove_discarded_media, remove_incomplete_upload};
use crate::media::spare_ids::discard_spare_ids;
use crate::state::AppState;

const CLEANUP_INTERVAL: Duration = Duration::from_secs(3600);
const UNREFERENCED_MEDIA_RETENTION_DAYS: i32 = 7;
/// An upload whose file has not grown for this long belonged to a process that has exited, or
/// receives less than one block of `BlockWriter` in that time.
const ABANDONED_UPLOAD_AGE: Duration = Duration::from_secs(3600);

/// Runs the job at start, every hour, and when it is triggered. Never returns.
pub async fn schedule_cleanup(state: &AppState) {
    let mut timer = tokio::time::interval(CLEANUP_INTERVAL);
    timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    loop {
        tokio::select! {
            _ = timer.tick() => {}
            () = state.cleanup_trigger.notified() => {}
        }
        run_cleanup(&state.pool, &state.media_files).await;
    }
}

/// Runs the job once. A failure is logged and does not stop the other steps.
pub async fn run_cleanup(pool: &PgPool, files: &MediaFiles) {
    log_failure(delete_expired_credentials(pool).await);
    log_failure(remove_abandoned_uploads(pool, files).await);
    log_failure(expire_backups(pool).await);
    log_failure(discard_spare_ids(pool).await);
    log_failure(remove_discarded_files(pool, files).await);
}

fn log_failure(result: ApiResult<()>) {
    if let Err(error) = result {
        tracing::error_span!("cleanup").in_scope(|| error.log_source());
    }
}

async fn delete_expired_credentials(pool: &PgPool) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    sqlx::query!("DELETE FROM rate_limit_events WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    Ok(())
}

async fn remove_abandoned_uploads(pool: &PgPool, files: &MediaFiles) -> ApiResult<()> {
    let uploads = sqlx::query!(
        r#"SELECT id, account_id AS "account_id!" FROM media
           WHERE account_id IS NOT NULL AND remote_key IS NULL
             AND last_used_at < now() - make_interval(secs => $1)"#,
        ABANDONED_UPLOAD_AGE.as_secs_f64(),
    )
    .fetch_all(pool)
    .await?;
    for upload in uploads {
        if !files
            .was_modified_within(upload.id, ABANDONED_UPLOAD_AGE)
            .await?
        {
            log_failure(remove_incomplete_upload(pool, files, upload.account_id, upload.id).await);
        }
    }
    Ok(())
}

async fn expire_backups(pool: &PgPool) -> ApiResult<()> {
    let account_ids = sqlx::query_scalar!(
        r#"SELECT account_id AS "account_id!" FROM manifests
           WHERE superseded_at < now() - make_interval(days => $1)
           UNION
           SELECT account_id FROM unreferenced_media
           WHERE last_used_at < now() - make_interval(days => $2)"#,
        REVISION_RETENTION_DAYS,
        UNREFERENCED_MEDIA_RETENTION_DAYS,
    )
    .fetch_all(pool)
    .await?;
    for account_id in account_ids {
        log_failure(expire_account_backup(pool, account_id).await);
    }
    Ok(())
}

async fn expire_account_backup(pool: &PgPool, account_id: Uuid) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    lock_account(&mut transaction, account_id).await?;
    delete_expired_revisions(&mut transaction, account_id).await?;
    // Selected again under the lock: a manifest may have committed since the account was chosen.
    let media_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM unreferenced_media
           WHERE account_id = $1 AND last_used_at < now() - make_interval(days => $2)"#,
        account_id,
        UNREFERENCED_MEDIA_RETENTION_DAYS,
    )
    .fetch_all(&mut *transaction)
    .await?;
    discard_media(&mut transaction, account_id, &media_ids).await?;
    transaction.commit().await?;
    Ok(())
}

async fn remove_discarded_files(pool: &PgPool, files: &MediaFiles) -> ApiResult<()> {
    let media_ids = sqlx::query_scalar!("SELECT id FROM media WHERE account_id IS NULL")
        .fetch_all(pool)
        .await?;
    for media_id in media_ids {
        log_failure(remove_discarded_media(pool, files, media_id).await);
    }
    Ok(())
}
