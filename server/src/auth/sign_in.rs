use std::net::SocketAddr;

use axum::Json;
use axum::extract::{ConnectInfo, State};
use axum::http::{HeaderMap, StatusCode};
use lettre::Address;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use time::OffsetDateTime;
use tracing::Instrument;
use utoipa::ToSchema;
use uuid::Uuid;

use super::keys::HmacTag;
use super::rate_limit::{
    CLIENT_SENDS_PER_HOUR, EMAIL_FAILURES_PER_DAY, EMAIL_SENDS_PER_DAY, EMAIL_SENDS_PER_MINUTE,
    delete_events, enforce_limits,
};
use super::session::create_session;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::client_address::find_client_network;
use crate::http::extract::JsonBody;
use crate::state::SharedState;

const CODE_LIFETIME_MINUTES: i32 = 10;
const MAX_GUESSES_PER_CODE: i32 = 5;
/// The longest address that fits an SMTP path (RFC 5321).
const MAX_EMAIL_BYTES: usize = 254;

#[derive(Deserialize, ToSchema)]
pub struct CodeRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct VerifyRequest {
    email: String,
    /// The six digits from the email.
    code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInResponse {
    /// The bearer token of the new session.
    token: String,
    account_id: Uuid,
    #[serde(with = "time::serde::rfc3339")]
    expires_at: OffsetDateTime,
}

/// Email a sign-in code, which replaces any earlier code.
#[utoipa::path(
    post,
    path = "/auth/code",
    tag = "account",
    request_body = CodeRequest,
    responses(
        (status = 204, description = "The code was sent, whether or not the account exists."),
        (status = 400, description = "The body or the address is invalid.", body = ErrorBody),
        (status = 413, description = "The body exceeds 4 KiB.", body = ErrorBody),
        (status = 429, description = "Too many codes were requested.", body = ErrorBody,
            headers(("Retry-After" = u32, description = "Seconds to wait."))),
        (status = 503, description = "The SMTP server or the database is unavailable.", body = ErrorBody),
    )
)]
pub async fn request_code(
    State(state): State<SharedState>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    headers: HeaderMap,
    JsonBody(request): JsonBody<CodeRequest>,
) -> ApiResult<StatusCode> {
    let email = parse_email(&request.email)?;
    let client_network = find_client_network(peer, &headers, &state.trusted_proxies);
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let client_hmac = state.keys.compute_hmac(&[&client_network.to_string()]);
    let email_hmac = state.keys.compute_hmac(&[email.as_ref()]);
    let code_hmac = state.keys.compute_hmac(&[email.as_ref(), &code]);

    let mut transaction = state.pool.begin().await?;
    let limits = [
        (&CLIENT_SENDS_PER_HOUR, &client_hmac),
        (&EMAIL_SENDS_PER_MINUTE, &email_hmac),
        (&EMAIL_SENDS_PER_DAY, &email_hmac),
    ];
    enforce_limits(&mut transaction, &limits).await?;
    CLIENT_SENDS_PER_HOUR
        .record_event(&mut transaction, &client_hmac)
        .await?;
    let email_event_ids = [
        EMAIL_SENDS_PER_MINUTE
            .record_event(&mut transaction, &email_hmac)
            .await?,
        EMAIL_SENDS_PER_DAY
            .record_event(&mut transaction, &email_hmac)
            .await?,
    ];
    transaction.commit().await?;

    // A separate task stores a code that was sent even if the client disconnects meanwhile.
    let tasks = state.tasks.clone();
    let task = async move {
        if let Err(error) = state
            .mailer
            .send_code(email, &code, CODE_LIFETIME_MINUTES)
            .await
        {
            // Retries during a mail outage must not lock the address out for the rest of the day.
            delete_events(&state.pool, &email_event_ids).await?;
            return Err(error);
        }
        // Storing after sending keeps the earlier code valid when sending fails.
        Ok(store_code(&state.pool, &email_hmac, &code_hmac).await?)
    };
    tasks.spawn(task.in_current_span()).await??;
    Ok(StatusCode::NO_CONTENT)
}

/// Exchange a code for a session, creating the account on its first sign-in.
#[utoipa::path(
    post,
    path = "/auth/verify",
    tag = "account",
    request_body = VerifyRequest,
    responses(
        (status = 200, description = "The new session.", body = SignInResponse),
        (status = 400, description = "The body or the address is invalid.", body = ErrorBody),
        (status = 401, description = "The code is wrong, expired, used or out of guesses.", body = ErrorBody),
        (status = 413, description = "The body exceeds 4 KiB.", body = ErrorBody),
        (status = 429, description = "The address has too many failures.", body = ErrorBody,
            headers(("Retry-After" = u32, description = "Seconds to wait."))),
        (status = 503, description = "The database is unavailable.", body = ErrorBody),
    )
)]
pub async fn verify_code(
    State(state): State<SharedState>,
    JsonBody(request): JsonBody<VerifyRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let email = parse_email(&request.email)?;
    let email_hmac = state.keys.compute_hmac(&[email.as_ref()]);
    let code_hmac = state.keys.compute_hmac(&[email.as_ref(), &request.code]);

    let mut transaction = state.pool.begin().await?;
    enforce_limits(&mut transaction, &[(&EMAIL_FAILURES_PER_DAY, &email_hmac)]).await?;
    if !consume_code(&mut transaction, &email_hmac, &code_hmac).await? {
        record_failure(&mut transaction, &email_hmac).await?;
        // Returning the error without this commit would roll the counts back.
        transaction.commit().await?;
        return Err(ApiError::InvalidCode);
    }

    // Unlike DO NOTHING, DO UPDATE returns the existing row.
    let account_id = sqlx::query_scalar!(
        "INSERT INTO accounts (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email
         RETURNING id",
        email.to_string(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    let claims = create_session(&mut transaction, account_id).await?;
    let token = state.keys.encode_token(&claims)?;
    transaction.commit().await?;

    tracing::info!(%account_id, "signed in");
    Ok(Json(SignInResponse {
        token,
        account_id,
        expires_at: claims.expires_at,
    }))
}

fn parse_email(text: &str) -> ApiResult<Address> {
    let email = text.trim().to_lowercase();
    // A quoted local part would give one mailbox many spellings, each with its own rate limits,
    // and an address literal would let the client choose the host that the mail is relayed to.
    if email.len() > MAX_EMAIL_BYTES || email.contains(['"', '[']) {
        return Err(ApiError::InvalidEmail);
    }
    email.parse().map_err(|_| ApiError::InvalidEmail)
}

async fn store_code(pool: &PgPool, email_hmac: &HmacTag, code_hmac: &HmacTag) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sign_in_codes (email_hmac, code_hmac, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))
         ON CONFLICT (email_hmac) DO UPDATE
         SET code_hmac = excluded.code_hmac, expires_at = excluded.expires_at, guess_count = 0",
        email_hmac,
        code_hmac,
        CODE_LIFETIME_MINUTES,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Deletes the code if it is valid, and returns whether it was.
async fn consume_code(
    transaction: &mut PgConnection,
    email_hmac: &HmacTag,
    code_hmac: &HmacTag,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM sign_in_codes
         WHERE email_hmac = $1 AND code_hmac = $2 AND guess_count < $3 AND expires_at > now()",
        email_hmac,
        code_hmac,
        MAX_GUESSES_PER_CODE,
    )
    .execute(transaction)
    .await?;
    Ok(result.rows_affected() == 1)
}

async fn record_failure(transaction: &mut PgConnection, email_hmac: &HmacTag) -> sqlx::Result<()> {
    EMAIL_FAILURES_PER_DAY
        .record_event(transaction, email_hmac)
        .await?;
    sqlx::query!(
        "UPDATE sign_in_codes SET guess_count = guess_count + 1 WHERE email_hmac = $1",
        email_hmac
    )
    .execute(transaction)
    .await?;
    Ok(())
}
