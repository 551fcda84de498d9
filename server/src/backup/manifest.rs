use std::collections::HashMap;

use axum::body::Bytes;
use axum::http::{HeaderMap, HeaderName, header};
use serde::Deserialize;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::media::remote_key::RemoteKey;

/// One revision of a backup. The server reads `revision` and `mediaKeys`, and stores the bytes
/// unchanged.
#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
#[expect(dead_code, reason = "only describes the body")]
pub struct Manifest {
    /// Chosen by the client, and new for each distinct manifest.
    revision: Uuid,
    /// Up to 100 earlier revisions.
    ancestors: Vec<Uuid>,
    schema_version: u32,
    media_keys: Vec<RemoteKey>,
    records: HashMap<String, serde_json::Value>,
}

/// serde skips the other fields without decoding them, so they may hold lone surrogates.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ServerFields {
    revision: Uuid,
    media_keys: Vec<RemoteKey>,
}

pub struct ParsedManifest {
    pub revision: Uuid,
    /// Sorted and distinct.
    pub media_keys: Vec<RemoteKey>,
    pub body: Bytes,
    pub body_sha256: [u8; 32],
}

pub fn parse_manifest(body: Bytes) -> ApiResult<ParsedManifest> {
    let text =
        str::from_utf8(&body).map_err(|error| ApiError::InvalidManifest(error.to_string()))?;
    // serde would also accept an array of the fields' values.
    if !text.trim_start().starts_with('{') {
        return Err(ApiError::InvalidManifest("expected a JSON object".into()));
    }
    let ServerFields {
        revision,
        mut media_keys,
    } = serde_json::from_str(text).map_err(|error| ApiError::InvalidManifest(error.to_string()))?;
    media_keys.sort_unstable();
    media_keys.dedup();
    Ok(ParsedManifest {
        revision,
        media_keys,
        body_sha256: Sha256::digest(&body).into(),
        body,
    })
}

/// The state of the backup that a client expects to replace.
pub enum Precondition {
    NoBackup,
    CurrentRevision(String),
}

impl Precondition {
    pub fn from_headers(headers: &HeaderMap) -> ApiResult<Self> {
        let get_text = |name| {
            headers
                .get(name)
                .map(|value| value.to_str().unwrap_or_default())
        };
        let precondition = match (get_text(header::IF_MATCH), get_text(header::IF_NONE_MATCH)) {
            (None, None) => return Err(ApiError::PreconditionRequired),
            (None, Some("*")) => Some(Self::NoBackup),
            // `If-Match: *` is refused: it would replace a revision that the client has not seen.
            (Some(etag), None) => etag
                .strip_prefix('"')
                .and_then(|rest| rest.strip_suffix('"'))
                .map(|revision| Self::CurrentRevision(revision.to_owned())),
            _ => None,
        };
        precondition.ok_or_else(|| {
            ApiError::InvalidRequest(
                "expected exactly one of If-Match: \"<revision>\" and If-None-Match: *".into(),
            )
        })
    }

    pub fn is_satisfied_by(&self, current_revision: Option<Uuid>) -> bool {
        match self {
            Self::NoBackup => current_revision.is_none(),
            Self::CurrentRevision(expected) => {
                current_revision.is_some_and(|revision| expected.parse() == Ok(revision))
            }
        }
    }
}

pub fn create_etag_header(revision: Uuid) -> [(HeaderName, String); 1] {
    [(header::ETAG, format!("\"{revision}\""))]
}
