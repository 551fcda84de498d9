use uuid::Uuid;

use super::remote_key::RemoteKey;
use crate::auth::keys::Claims;
use crate::auth::session::check_session;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Checks the session, adds `size_bytes` to the account's usage, inserts a `media` row without a
/// key, and returns the row's id. A file that the upload will replace does not count as used.
///
/// The commit is asynchronous: waiting for its WAL flush would hold the account's lock, and so
/// serialize the account's uploads. The commit that later sets the key flushes this one too.
/// `spare_ids` covers a crash between the two.
pub async fn reserve_media(
    state: &AppState,
    claims: &Claims,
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
                     AND EXISTS (SELECT FROM sessions
                                 WHERE id = $6 AND account_id = $2 AND expires_at > now())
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
            claims.account_id,
            size_bytes.cast_signed(),
            remote_key.as_str(),
            state.limits.max_account_bytes,
            claims.session_id,
        )
        .fetch_one(&state.pool)
        .await?;

        if outcome.is_reserved {
            return Ok(media_id);
        }
        if outcome.was_spare {
            // The query does not say whether the session or the quota refused the upload.
            check_session(&state.pool, claims).await?;
            return Err(ApiError::QuotaExceeded);
        }
        // The cleanup job has discarded the whole batch.
        state.spare_media_ids.clear();
    }
}
