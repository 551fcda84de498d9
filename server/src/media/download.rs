use std::ops::Range;

use axum::body::Body;
use axum::extract::State;
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::Response;
use futures_util::TryStreamExt;

use super::reader::stream_range;
use super::remote_key::RemoteKey;
use crate::auth::keys::Claims;
use crate::auth::session::SessionErrors;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::Binary;
use crate::http::extract::Path;
use crate::state::SharedState;

/// Download a media file, or one byte range of it.
#[utoipa::path(
    get,
    path = "/backup/media/{remoteKey}",
    tag = "backup",
    security(("session" = [])),
    params(
        ("remoteKey" = RemoteKey, Path),
        ("Range" = Option<String>, Header, nullable = false, example = "bytes=1024-"),
    ),
    responses(
        (status = 200, description = "The file.", body = inline(Binary), content_type = "application/octet-stream"),
        (status = 206, description = "The range.", body = inline(Binary), content_type = "application/octet-stream",
            headers(("Content-Range" = String))),
        (status = 400, description = "The key is malformed.", body = ErrorBody),
        (status = 404, description = "The account has no intact file with this key.", body = ErrorBody),
        (status = 416, description = "The range is outside the file.", body = ErrorBody),
        SessionErrors,
    )
)]
pub async fn get_media(
    State(state): State<SharedState>,
    claims: Claims,
    Path(remote_key): Path<RemoteKey>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    // One query checks the session and finds the file: round trips dominate small downloads.
    let row = sqlx::query!(
        r#"SELECT media.id AS "media_id?", media.size_bytes AS "size_bytes?"
           FROM sessions
           LEFT JOIN media ON media.account_id = $2 AND media.remote_key = $3
           WHERE sessions.id = $1 AND sessions.account_id = $2 AND sessions.expires_at > now()"#,
        claims.session_id,
        claims.account_id,
        remote_key.as_str(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    let (media_id, size_bytes) = row
        .media_id
        .zip(row.size_bytes.map(i64::cast_unsigned))
        .ok_or(ApiError::NotFound("media file"))?;

    let requested_range = parse_range(&headers, size_bytes);
    if requested_range.as_ref().is_some_and(Range::is_empty) {
        return Err(ApiError::RangeNotSatisfiable { size_bytes });
    }
    let range = requested_range.clone().unwrap_or(0..size_bytes);
    let file = tokio::task::spawn_blocking(move || {
        state.media_files.open_intact_file(media_id, size_bytes)
    })
    .await??
    .ok_or(ApiError::NotFound("media file"))?;

    let mut response = Response::builder()
        .header(header::CONTENT_TYPE, "application/octet-stream")
        .header(header::CONTENT_LENGTH, range.end - range.start)
        .header(header::ACCEPT_RANGES, "bytes");
    if requested_range.is_some() {
        let content_range = format!("bytes {}-{}/{size_bytes}", range.start, range.end - 1);
        response = response
            .status(StatusCode::PARTIAL_CONTENT)
            .header(header::CONTENT_RANGE, content_range);
    }
    let chunks = stream_range(file, range)
        .inspect_err(move |error| tracing::error!(%media_id, %error, "cannot read the media file"));
    let body = Body::from_stream(chunks);
    Ok(response.body(body).map_err(anyhow::Error::from)?)
}

/// Returns `None` for the whole file: RFC 9110 lets a server ignore malformed and multiple ranges.
fn parse_range(headers: &HeaderMap, size_bytes: u64) -> Option<Range<u64>> {
    let value = headers.get(header::RANGE)?.to_str().ok()?;
    Some(match value.strip_prefix("bytes=")?.split_once('-')? {
        ("", suffix_length) => size_bytes.saturating_sub(suffix_length.parse().ok()?)..size_bytes,
        (first, "") => first.parse().ok()?..size_bytes,
        (first, last) => {
            let end = last.parse::<u64>().ok()?.saturating_add(1);
            first.parse().ok()?..end.min(size_bytes)
        }
    })
}
