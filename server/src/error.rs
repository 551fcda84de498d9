use std::io;

use axum::Json;
use axum::http::{HeaderName, StatusCode, header};
use axum::response::{AppendHeaders, IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::media::remote_key::RemoteKey;

pub type ApiResult<T> = Result<T, ApiError>;

/// Every failure of a request. The `Display` text is sent to the client; a source is only logged.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("email is not a valid address")]
    InvalidEmail,
    #[error("the manifest is invalid: {0}")]
    InvalidManifest(String),
    #[error("the body ended before Content-Length bytes arrived")]
    IncompleteBody,
    #[error("the SHA-256 of the body differs from remoteKey")]
    ChecksumMismatch,
    #[error("the session token is missing, invalid or expired")]
    Unauthorized,
    #[error("the code is wrong or expired")]
    InvalidCode,
    #[error("no such {0}")]
    NotFound(&'static str),
    #[error("the route does not support this method")]
    MethodNotAllowed,
    #[error("the body exceeded the idle timeout")]
    RequestTimeout,
    #[error("{} of mediaKeys are not stored", .0.len())]
    MissingMedia(Vec<RemoteKey>),
    #[error("the Content-Length header is required")]
    LengthRequired,
    #[error("the precondition does not match the current revision")]
    StaleRevision,
    #[error("the body exceeds the route's size limit")]
    PayloadTooLarge,
    #[error("Range is outside the file's {size_bytes} bytes")]
    RangeNotSatisfiable { size_bytes: u64 },
    #[error("If-Match: \"<revision>\" or If-None-Match: * is required")]
    PreconditionRequired,
    #[error("the rate limit is exceeded; retry after {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: i64 },
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
    #[error("the database is unavailable")]
    Database(#[from] sqlx::Error),
    #[error("the SMTP server did not accept the message")]
    MailUnavailable,
    #[error("the server has no image catalog")]
    CatalogUnavailable,
    #[error("the server did not finish the request in time")]
    ServerTimeout,
    #[error("the file would exceed the account's quota")]
    QuotaExceeded,
    #[error("the server's storage is full")]
    StorageFull(#[source] io::Error),
}

/// The machine-readable reason of a failure.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidEmail,
    InvalidManifest,
    IncompleteBody,
    ChecksumMismatch,
    Unauthorized,
    InvalidCode,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    MissingMedia,
    LengthRequired,
    StaleRevision,
    PayloadTooLarge,
    RangeNotSatisfiable,
    PreconditionRequired,
    RateLimited,
    Internal,
    Unavailable,
    QuotaExceeded,
    StorageFull,
}

/// The body of every error response.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    code: ErrorCode,
    /// A description for developers, not for the app's users.
    message: String,
    /// With `missing_media`, the keys to upload before sending the manifest again.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    missing_keys: Option<Vec<RemoteKey>>,
}

impl ApiError {
    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::InvalidEmail => (Status::BAD_REQUEST, Code::InvalidEmail),
            Self::InvalidManifest(_) => (Status::BAD_REQUEST, Code::InvalidManifest),
            Self::IncompleteBody => (Status::BAD_REQUEST, Code::IncompleteBody),
            Self::ChecksumMismatch => (Status::BAD_REQUEST, Code::ChecksumMismatch),
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::InvalidCode => (Status::UNAUTHORIZED, Code::InvalidCode),
            Self::NotFound(_) => (Status::NOT_FOUND, Code::NotFound),
            Self::MethodNotAllowed => (Status::METHOD_NOT_ALLOWED, Code::MethodNotAllowed),
            Self::RequestTimeout => (Status::REQUEST_TIMEOUT, Code::RequestTimeout),
            Self::MissingMedia(_) => (Status::CONFLICT, Code::MissingMedia),
            Self::LengthRequired => (Status::LENGTH_REQUIRED, Code::LengthRequired),
            Self::StaleRevision => (Status::PRECONDITION_FAILED, Code::StaleRevision),
            Self::PayloadTooLarge => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::RangeNotSatisfiable { .. } => {
                (Status::RANGE_NOT_SATISFIABLE, Code::RangeNotSatisfiable)
            }
            Self::PreconditionRequired => {
                (Status::PRECONDITION_REQUIRED, Code::PreconditionRequired)
            }
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::Internal),
            Self::Database(_)
            | Self::MailUnavailable
            | Self::CatalogUnavailable
            | Self::ServerTimeout => (Status::SERVICE_UNAVAILABLE, Code::Unavailable),
            Self::QuotaExceeded => (Status::INSUFFICIENT_STORAGE, Code::QuotaExceeded),
            Self::StorageFull(_) => (Status::INSUFFICIENT_STORAGE, Code::StorageFull),
        }
    }

    fn get_header(&self) -> Option<(HeaderName, String)> {
        match self {
            Self::Unauthorized => Some((header::WWW_AUTHENTICATE, "Bearer".to_owned())),
            Self::RangeNotSatisfiable { size_bytes } => {
                Some((header::CONTENT_RANGE, format!("bytes */{size_bytes}")))
            }
            Self::RateLimited {
                retry_after_seconds,
            } => Some((header::RETRY_AFTER, retry_after_seconds.to_string())),
            _ => None,
        }
    }

    pub fn log_source(&self) {
        // `Display` omits PostgreSQL's DETAIL field, which can quote an email address.
        match self {
            Self::Internal(source) => tracing::error!("{self}: {source:#}"),
            Self::Database(source) => tracing::error!("{self}: {source}"),
            Self::StorageFull(source) => tracing::error!("{self}: {source}"),
            _ => {}
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        self.log_source();
        let (status, code) = self.get_status_and_code();
        let headers = AppendHeaders(self.get_header());
        let message = self.to_string();
        let missing_keys = match self {
            Self::MissingMedia(keys) => Some(keys),
            _ => None,
        };
        (
            status,
            headers,
            Json(ErrorBody {
                code,
                message,
                missing_keys,
            }),
        )
            .into_response()
    }
}

impl From<io::Error> for ApiError {
    fn from(error: io::Error) -> Self {
        match error.kind() {
            io::ErrorKind::StorageFull | io::ErrorKind::QuotaExceeded => Self::StorageFull(error),
            _ => Self::Internal(error.into()),
        }
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::Internal(error.into())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn full_disk_is_507() {
        let error = ApiError::from(io::Error::from(io::ErrorKind::StorageFull));

        assert_eq!(error.into_response().status(), 507);
    }

    #[test]
    fn internal_error_message_omits_its_source() {
        let error = ApiError::from(io::Error::other("/srv/media is read-only"));

        assert_eq!(error.to_string(), "internal server error");
    }
}
