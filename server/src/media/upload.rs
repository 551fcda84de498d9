use std::sync::Arc;

use axum::body::Body;
use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use axum_extra::headers::{ContentLength, HeaderMapExt};
use futures_util::TryStreamExt;
use sha2::{Digest, Sha256};
use tracing::Instrument;
use uuid::Uuid;

use super::remote_key::RemoteKey;
use super::removal::remove_incomplete_upload;
use super::reservation::reserve_media;
use super::syncer::FileSyncer;
use super::writer::BlockWriter;
use crate::account::lock_account;
use crate::auth::keys::Claims;
use crate::auth::session::SessionErrors;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::Binary;
use crate::http::extract::Path;
use crate::http::request_body::classify_body_error;
use crate::state::{AppState, SharedState};

struct Upload {
    media_id: Uuid,
    account_id: Uuid,
    remote_key: RemoteKey,
    size_bytes: u64,
}

enum CommitOutcome {
    Added,
    /// The account already had the key, and the upload replaced that row's file.
    Replaced,
}

/// Store a media file. Sending a stored file again replaces it, which repairs a damaged copy.
#[utoipa::path(
    put,
    path = "/backup/media/{remoteKey}",
    tag = "backup",
    security(("session" = [])),
    params(("remoteKey" = RemoteKey, Path)),
    request_body(content = inline(Binary), content_type = "application/octet-stream"),
    responses(
        (status = 204, description = "The file is durably stored."),
        (status = 400, description = "The key is malformed, the body is short, or the checksum differs.", body = ErrorBody),
        (status = 408, description = "No data arrived for 60 s.", body = ErrorBody),
        (status = 411, description = "Content-Length is missing.", body = ErrorBody),
        (status = 413, description = "The file exceeds 1 GiB.", body = ErrorBody),
        (status = 507, description = "The account would exceed 10 GiB, or the disk is full.", body = ErrorBody),
        SessionErrors,
    )
)]
pub async fn put_media(
    State(state): State<SharedState>,
    claims: Claims,
    Path(remote_key): Path<RemoteKey>,
    headers: HeaderMap,
    body: Body,
) -> ApiResult<StatusCode> {
    let ContentLength(size_bytes) = headers.typed_get().ok_or(ApiError::LengthRequired)?;
    if size_bytes > state.limits.max_file_bytes {
        return Err(ApiError::PayloadTooLarge);
    }

    // A handler is dropped when its client disconnects. A separate task always reaches its cleanup.
    let tasks = state.tasks.clone();
    let task = async move {
        let upload = Upload {
            media_id: reserve_media(&state, &claims, &remote_key, size_bytes).await?,
            account_id: claims.account_id,
            remote_key,
            size_bytes,
        };
        store_upload(&state, &upload, body).await
    };
    tasks.spawn(task.in_current_span()).await??;
    Ok(StatusCode::NO_CONTENT)
}

async fn store_upload(state: &AppState, upload: &Upload, body: Body) -> ApiResult<()> {
    let result = async {
        let syncer = receive_file(state, upload, body).await?;
        // Acquired after the body has ended, so that a slow client never holds a permit.
        let _permit = state.flush_limiter.acquire_permit().await;
        tokio::try_join!(syncer.sync_file(), state.media_files.sync_directory())?;
        commit_upload(state, upload).await
    }
    .await;

    if !matches!(result, Ok(CommitOutcome::Added)) {
        // If this fails too, the cleanup job removes the upload.
        remove_incomplete_upload(
            &state.pool,
            &state.media_files,
            upload.account_id,
            upload.media_id,
        )
        .await
        .unwrap_or_else(|error| error.log_source());
    }
    result.map(drop)
}

/// Streams `body` to the upload's file and verifies it. The file is not durable yet.
async fn receive_file(state: &AppState, upload: &Upload, body: Body) -> ApiResult<FileSyncer> {
    let file = Arc::new(state.media_files.create_file(upload.media_id).await?);
    let mut writer = BlockWriter::new(file.clone());
    let mut syncer = FileSyncer::new(file);
    let mut chunks = body
        .into_data_stream()
        .map_err(|error| classify_body_error(&error));
    let mut hasher = Sha256::new();
    while let Some(chunk) = chunks.try_next().await? {
        writer.write_chunk(&chunk).await?;
        // An early sync would delay the uploads that are already waiting for the disk.
        if state.flush_limiter.is_idle() {
            syncer.start_early_sync(writer.written_bytes()).await?;
        }
        hasher.update(&chunk);
    }
    if writer.finish_file().await? != upload.size_bytes {
        return Err(ApiError::IncompleteBody);
    }
    if hex::encode(hasher.finalize()) != upload.remote_key.as_str() {
        return Err(ApiError::ChecksumMismatch);
    }
    Ok(syncer)
}

/// Commits the usual case, a key that is new to the account, and returns whether it applied.
///
/// It takes the account's lock in shared mode. That excludes every holder of `lock_account` but not
/// other uploads, whose commits can then share one WAL flush.
async fn commit_new_key(state: &AppState, upload: &Upload) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE media SET remote_key = $3, last_used_at = now()
         WHERE id = $1
           AND account_id = (SELECT id FROM accounts WHERE id = $2 FOR KEY SHARE)
           AND NOT EXISTS (SELECT FROM media WHERE account_id = $2 AND remote_key = $3)",
        upload.media_id,
        upload.account_id,
        upload.remote_key.as_str(),
    )
    .execute(&state.pool)
    .await;
    match result {
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => Ok(false),
        result => Ok(result?.rows_affected() == 1),
    }
}

async fn commit_upload(state: &AppState, upload: &Upload) -> ApiResult<CommitOutcome> {
    if commit_new_key(state, upload).await? {
        return Ok(CommitOutcome::Added);
    }
    let mut transaction = state.pool.begin().await?;
    if !lock_account(&mut transaction, upload.account_id).await? {
        return Err(ApiError::Unauthorized);
    }
    // Sets the key on the row that already has it, or else on the upload's own row.
    let stored_id = sqlx::query_scalar!(
        "UPDATE media SET remote_key = $3, last_used_at = now()
         WHERE account_id = $2
           AND id = coalesce((SELECT id FROM media WHERE account_id = $2 AND remote_key = $3), $1)
         RETURNING id",
        upload.media_id,
        upload.account_id,
        upload.remote_key.as_str(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    // The cleanup job has removed the row as an abandoned upload, or a PostgreSQL crash lost it.
    .ok_or(ApiError::RequestTimeout)?;

    let outcome = if stored_id == upload.media_id {
        CommitOutcome::Added
    } else {
        state
            .media_files
            .replace_file(upload.media_id, stored_id)
            .await?;
        CommitOutcome::Replaced
    };
    transaction.commit().await?;
    Ok(outcome)
}
