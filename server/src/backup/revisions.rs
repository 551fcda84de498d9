use axum::Json;
use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use time::OffsetDateTime;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::manifest::{Manifest, create_etag_header};
use crate::auth::session::{Session, SessionErrors};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::extract::Query;
use crate::state::SharedState;

/// Counted from when a revision is superseded, so that an old backup survives a bad new one.
pub const REVISION_RETENTION_DAYS: i32 = 30;
const MAX_EARLIER_REVISION_COUNT: i64 = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Revision {
    pub revision: Uuid,
    /// When the manifest was committed, by the server's clock.
    #[serde(with = "time::serde::rfc3339")]
    pub created_at: OffsetDateTime,
    /// The size of the manifest, without its media.
    pub size_bytes: i32,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ManifestQuery {
    /// Defaults to the current revision.
    revision: Option<Uuid>,
}

/// Download a manifest, byte for byte as it was committed.
#[utoipa::path(
    get,
    path = "/backup/manifest",
    tag = "backup",
    security(("session" = [])),
    params(ManifestQuery),
    responses(
        (status = 200, description = "The manifest.", body = Manifest,
            headers(("ETag" = String, description = "The revision, in double quotes."))),
        (status = 400, description = "`revision` is not a UUID.", body = ErrorBody),
        (status = 404, description = "The account has no backup, or no such revision.", body = ErrorBody),
        SessionErrors,
    )
)]
pub async fn get_manifest(
    State(state): State<SharedState>,
    session: Session,
    Query(query): Query<ManifestQuery>,
) -> ApiResult<impl IntoResponse> {
    let row = sqlx::query!(
        "SELECT revision, body FROM manifests
         WHERE account_id = $1 AND (revision = $2 OR ($2 IS NULL AND superseded_at IS NULL))",
        session.account_id,
        query.revision,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound("manifest"))?;
    Ok((
        create_etag_header(row.revision),
        [(header::CONTENT_TYPE, "application/json")],
        row.body,
    ))
}

/// List the account's revisions, newest first. The first is the current one.
#[utoipa::path(
    get,
    path = "/backup/revisions",
    tag = "backup",
    security(("session" = [])),
    responses((status = 200, description = "The revisions.", body = [Revision]), SessionErrors)
)]
pub async fn list_revisions(
    State(state): State<SharedState>,
    session: Session,
) -> ApiResult<Json<Vec<Revision>>> {
    let revisions = sqlx::query_as!(
        Revision,
        r#"SELECT revision, created_at, octet_length(body) AS "size_bytes!"
           FROM manifests WHERE account_id = $1 ORDER BY id DESC"#,
        session.account_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(revisions))
}

/// Deletes earlier revisions that are too old or too many, and restarts the retention period of
/// their media. The caller holds the account's lock.
pub async fn delete_expired_revisions(
    transaction: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH earlier AS (
             SELECT id, superseded_at, row_number() OVER (ORDER BY id DESC) AS position
             FROM manifests WHERE account_id = $1 AND superseded_at IS NOT NULL
         ), expired AS (
             DELETE FROM manifests WHERE id IN (
                 SELECT id FROM earlier
                 WHERE superseded_at < now() - make_interval(days => $2) OR position > $3)
             RETURNING id
         )
         UPDATE media SET last_used_at = now()
         WHERE account_id = $1 AND remote_key IN (
             SELECT remote_key FROM manifest_media JOIN expired ON expired.id = manifest_id)",
        account_id,
        REVISION_RETENTION_DAYS,
        MAX_EARLIER_REVISION_COUNT,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
