use std::collections::BTreeSet;

use axum::Json;
use axum::body::Bytes;
use axum::extract::State;
use axum::extract::rejection::BytesRejection;
use axum::http::HeaderMap;
use axum::response::IntoResponse;
use sqlx::PgConnection;
use uuid::Uuid;

use super::manifest::{Manifest, ParsedManifest, Precondition, create_etag_header, parse_manifest};
use super::revisions::{Revision, delete_expired_revisions};
use crate::account::lock_account;
use crate::auth::session::{Session, SessionErrors};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::events::{Event, publish_event};
use crate::media::files::MediaFiles;
use crate::media::remote_key::RemoteKey;
use crate::state::SharedState;

/// Commit a manifest as the current revision.
#[utoipa::path(
    put,
    path = "/backup/manifest",
    tag = "backup",
    security(("session" = [])),
    params(
        ("If-Match" = Option<String>, Header, nullable = false, description = "The current revision, in double quotes."),
        ("If-None-Match" = Option<String>, Header, nullable = false, description = "`*` for the account's first backup."),
    ),
    request_body = Manifest,
    responses(
        (status = 200, description = "The manifest is committed, by this request or an earlier one with the same bytes.",
            body = Revision, headers(("ETag" = String, description = "The revision, in double quotes."))),
        (status = 400, description = "The manifest or the precondition is malformed, or the revision is reused.", body = ErrorBody),
        (status = 408, description = "No data arrived for 60 s.", body = ErrorBody),
        (status = 409, description = "The files in `missingKeys` are not stored.", body = ErrorBody),
        (status = 412, description = "The precondition does not match the current revision.", body = ErrorBody),
        (status = 413, description = "The manifest exceeds 16 MiB.", body = ErrorBody),
        (status = 428, description = "The request has no precondition.", body = ErrorBody),
        SessionErrors,
    )
)]
pub async fn put_manifest(
    State(state): State<SharedState>,
    Session { account_id, .. }: Session,
    headers: HeaderMap,
    body: Result<Bytes, BytesRejection>,
) -> ApiResult<impl IntoResponse> {
    let body = body?;
    let precondition = Precondition::from_headers(&headers)?;
    let manifest = tokio::task::spawn_blocking(move || parse_manifest(body)).await??;

    let mut transaction = state.pool.begin().await?;
    if !lock_account(&mut transaction, account_id).await? {
        return Err(ApiError::Unauthorized);
    }
    let replayed_revision =
        find_identical_revision(&mut transaction, account_id, &manifest).await?;
    if replayed_revision.is_none() {
        check_precondition(&mut transaction, account_id, &precondition).await?;
    }
    check_media(
        &mut transaction,
        &state.media_files,
        account_id,
        &manifest.media_keys,
    )
    .await?;
    let revision = match replayed_revision {
        Some(revision) => revision,
        None => add_revision(&mut transaction, account_id, &manifest).await?,
    };
    transaction.commit().await?;

    Ok((create_etag_header(revision.revision), Json(revision)))
}

/// Finds the result of an earlier request whose response the client did not receive.
async fn find_identical_revision(
    transaction: &mut PgConnection,
    account_id: Uuid,
    manifest: &ParsedManifest,
) -> sqlx::Result<Option<Revision>> {
    sqlx::query_as!(
        Revision,
        r#"SELECT revision, created_at, octet_length(body) AS "size_bytes!"
           FROM manifests WHERE account_id = $1 AND revision = $2 AND body_sha256 = $3"#,
        account_id,
        manifest.revision,
        &manifest.body_sha256,
    )
    .fetch_optional(transaction)
    .await
}

async fn check_precondition(
    transaction: &mut PgConnection,
    account_id: Uuid,
    precondition: &Precondition,
) -> ApiResult<()> {
    let current_revision = sqlx::query_scalar!(
        "SELECT revision FROM manifests WHERE account_id = $1 AND superseded_at IS NULL",
        account_id,
    )
    .fetch_optional(transaction)
    .await?;
    if precondition.is_satisfied_by(current_revision) {
        Ok(())
    } else {
        Err(ApiError::StaleRevision)
    }
}

/// Fails with the keys that have no row, or whose file is missing or has the wrong size.
async fn check_media(
    transaction: &mut PgConnection,
    files: &MediaFiles,
    account_id: Uuid,
    media_keys: &[RemoteKey],
) -> ApiResult<()> {
    let rows = sqlx::query!(
        r#"SELECT id, remote_key AS "remote_key!: RemoteKey", size_bytes
           FROM media WHERE account_id = $1 AND remote_key = ANY($2)"#,
        account_id,
        media_keys as &[RemoteKey],
    )
    .fetch_all(transaction)
    .await?;

    let files = files.clone();
    let mut missing_keys: BTreeSet<RemoteKey> = media_keys.iter().cloned().collect();
    tokio::task::spawn_blocking(move || {
        for row in rows {
            if files
                .open_intact_file(row.id, row.size_bytes.cast_unsigned())?
                .is_some()
            {
                missing_keys.remove(&row.remote_key);
            }
        }
        if missing_keys.is_empty() {
            Ok(())
        } else {
            Err(ApiError::MissingMedia(missing_keys.into_iter().collect()))
        }
    })
    .await?
}

async fn add_revision(
    transaction: &mut PgConnection,
    account_id: Uuid,
    manifest: &ParsedManifest,
) -> ApiResult<Revision> {
    sqlx::query!(
        "UPDATE manifests SET superseded_at = now() WHERE account_id = $1 AND superseded_at IS NULL",
        account_id,
    )
    .execute(&mut *transaction)
    .await?;
    let row = sqlx::query!(
        r#"INSERT INTO manifests (account_id, revision, body, body_sha256, created_at)
           VALUES ($1, $2, $3, $4, clock_timestamp())
           ON CONFLICT (account_id, revision) DO NOTHING
           RETURNING id, created_at, octet_length(body) AS "size_bytes!""#,
        account_id,
        manifest.revision,
        &manifest.body[..],
        &manifest.body_sha256,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        ApiError::InvalidManifest(format!(
            "revision {} exists with different bytes",
            manifest.revision
        ))
    })?;
    sqlx::query!(
        "INSERT INTO manifest_media (manifest_id, account_id, remote_key) SELECT $1, $2, unnest($3::text[])",
        row.id,
        account_id,
        &manifest.media_keys as &[RemoteKey],
    )
    .execute(&mut *transaction)
    .await?;

    let revision = manifest.revision;
    delete_expired_revisions(transaction, account_id).await?;
    publish_event(transaction, account_id, Event::BackupUpdated { revision }).await?;
    Ok(Revision {
        revision,
        created_at: row.created_at,
        size_bytes: row.size_bytes,
    })
}
