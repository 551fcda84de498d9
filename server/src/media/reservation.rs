use uuid::Uuid;

use super::remote_key::RemoteKey;
use crate::account::lock_account;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Adds `size_bytes` to the account's usage, inserts a `media` row without a key, and returns the
/// row's id. A file that the upload will replace does not count as used.
///
/// The commit is asynchronous: waiting for its WAL flush would hold the account's lock, and so
/// serialize the account's uploads. The commit that later sets the key flushes this one too.
/// `spare_ids` covers a crash between the two.
pub async fn reserve_media(
    state: &AppState,
    account_id: Uuid,
    remote_key: &RemoteKey,
    size_bytes: u64,
) -> ApiResult<Uuid> {
    loop {
        let media_id = state.spare_media_ids.take_id(&state.pool).await?;
        let outcome = sqlx::query!(
            r#"WITH spare AS (
                   DELETE FROM spare_media_ids WHERE id = $1 RETURNING id
               ), account AS (
                   UPDATE accounts SET used_bytes = used_bytes + $3
                   WHERE id = $2
                     AND EXISTS (SELECT FROM spare)
                     AND used_bytes + $3 <= $5::bigint + coalesce(
                         (SELECT size_bytes FROM media WHERE account_id = $2 AND remote_key = $4), 0)
                   RETURNING id
               ), upload AS (
                   INSERT INTO media (id, account_id, size_bytes) SELECT $1, id, $3 FROM account
               )
               SELECT EXISTS (SELECT FROM spare) AS "was_spare!",
                      EXISTS (SELECT FROM account) AS "is_reserved!"
               FROM set_config('synchronous_commit', 'off', true)"#,
            media_id,
            account_id,
            size_bytes.cast_signed(),
            remote_key.as_str(),
            state.limits.max_account_bytes,
        )
        .fetch_one(&state.pool)
        .await?;

        if outcome.is_reserved {
            return Ok(media_id);
        }
        if outcome.was_spare {
            return Err(classify_refusal(state, account_id).await?);
        }
        // The cleanup job has discarded the whole batch.
        state.spare_media_ids.clear();
    }
}

async fn classify_refusal(state: &AppState, account_id: Uuid) -> sqlx::Result<ApiError> {
    if lock_account(&mut *state.pool.acquire().await?, account_id).await? {
        Ok(ApiError::QuotaExceeded)
    } else {
        Ok(ApiError::Unauthorized)
    }
}
