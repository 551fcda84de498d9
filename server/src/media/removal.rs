//! Media is removed in two steps, so that a crash leaves neither a row without its file nor a file
//! without its row: discard the row under the account's lock, then remove the file and the row.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::files::MediaFiles;
use crate::account::lock_account;
use crate::error::ApiResult;

/// Detaches media from the account and releases its quota. The caller holds the account's lock.
pub async fn discard_media(
    transaction: &mut PgConnection,
    account_id: Uuid,
    media_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH discarded AS (
             UPDATE media SET account_id = NULL WHERE account_id = $1 AND id = ANY($2)
             RETURNING size_bytes
         )
         UPDATE accounts
         SET used_bytes = used_bytes - (SELECT coalesce(sum(size_bytes), 0) FROM discarded)
         WHERE id = $1",
        account_id,
        media_ids,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn remove_discarded_media(
    pool: &PgPool,
    files: &MediaFiles,
    media_id: Uuid,
) -> ApiResult<()> {
    files.remove_file(media_id).await?;
    sqlx::query!("DELETE FROM media WHERE id = $1", media_id)
        .execute(pool)
        .await?;
    Ok(())
}

/// Removes an upload unless it has committed, as it may have even if the commit reported an error.
pub async fn remove_incomplete_upload(
    pool: &PgPool,
    files: &MediaFiles,
    account_id: Uuid,
    media_id: Uuid,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    lock_account(&mut transaction, account_id).await?;
    let stored_row = sqlx::query!(
        "SELECT id FROM media WHERE id = $1 AND remote_key IS NOT NULL",
        media_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if stored_row.is_some() {
        return Ok(());
    }
    discard_media(&mut transaction, account_id, &[media_id]).await?;
    transaction.commit().await?;
    remove_discarded_media(pool, files, media_id).await
}
