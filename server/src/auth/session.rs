use axum::extract::{FromRequestParts, State};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use sqlx::{PgConnection, PgExecutor};
use utoipa::IntoResponses;
use uuid::Uuid;

use super::keys::Claims;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::events::{Event, publish_event};
use crate::state::SharedState;

const SESSION_LIFETIME_DAYS: i32 = 90;

/// Extracts a bearer token whose session row exists, so that sign-out takes effect at once.
pub struct Session {
    pub id: Uuid,
    pub account_id: Uuid,
}

/// The OpenAPI responses of every route that needs a session.
#[derive(IntoResponses)]
#[expect(dead_code, reason = "only describes responses")]
pub enum SessionErrors {
    /// The token is missing or invalid, or its session has ended.
    #[response(status = 401)]
    Unauthorized(ErrorBody),
    /// The database is unavailable.
    #[response(status = 503)]
    Unavailable(ErrorBody),
}

/// A handler that extracts `Claims` instead of `Session` must check the session row itself.
impl FromRequestParts<SharedState> for Claims {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let bearer: Authorization<Bearer> =
            parts.headers.typed_get().ok_or(ApiError::Unauthorized)?;
        state.keys.decode_token(bearer.token())
    }
}

impl FromRequestParts<SharedState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let claims = Claims::from_request_parts(parts, state).await?;
        check_session(&state.pool, &claims).await
    }
}

pub async fn check_session(executor: impl PgExecutor<'_>, claims: &Claims) -> ApiResult<Session> {
    sqlx::query_as!(
        Session,
        "SELECT id, account_id FROM sessions WHERE id = $1 AND account_id = $2 AND expires_at > now()",
        claims.session_id,
        claims.account_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::Unauthorized)
}

pub async fn create_session(
    transaction: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Claims> {
    sqlx::query_as!(
        Claims,
        "INSERT INTO sessions (account_id, expires_at)
         VALUES ($1, date_trunc('second', now()) + make_interval(days => $2))
         RETURNING account_id, id AS session_id, expires_at",
        account_id,
        SESSION_LIFETIME_DAYS,
    )
    .fetch_one(transaction)
    .await
}

/// Sign out. The account's other sessions continue.
#[utoipa::path(
    delete,
    path = "/auth/session",
    tag = "account",
    security(("session" = [])),
    responses((status = 204, description = "The session has ended."), SessionErrors)
)]
pub async fn delete_session(
    State(state): State<SharedState>,
    session: Session,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&mut *transaction)
        .await?;
    publish_event(&mut transaction, session.account_id, Event::SessionEnded).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
