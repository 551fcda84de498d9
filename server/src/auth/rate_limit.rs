//! Sliding-window rate limits, kept in PostgreSQL so that all instances share them.

use sqlx::{PgConnection, PgPool};

use super::keys::HmacTag;
use crate::error::{ApiError, ApiResult};

pub struct RateLimit {
    name: &'static str,
    max_event_count: i64,
    window_minutes: i32,
}

pub const EMAIL_SENDS_PER_MINUTE: RateLimit = RateLimit::new("email_sends_per_minute", 1, 1);
pub const EMAIL_SENDS_PER_DAY: RateLimit = RateLimit::new("email_sends_per_day", 10, 24 * 60);
pub const EMAIL_FAILURES_PER_DAY: RateLimit = RateLimit::new("email_failures_per_day", 10, 24 * 60);
/// High enough for a school whose devices share one address.
pub const CLIENT_SENDS_PER_HOUR: RateLimit = RateLimit::new("client_sends_per_hour", 60, 60);

impl RateLimit {
    const fn new(name: &'static str, max_event_count: i64, window_minutes: i32) -> Self {
        Self {
            name,
            max_event_count,
            window_minutes,
        }
    }

    /// Records one event and returns its id.
    pub async fn record_event(
        &self,
        transaction: &mut PgConnection,
        subject: &HmacTag,
    ) -> sqlx::Result<i64> {
        sqlx::query_scalar!(
            "INSERT INTO rate_limit_events (limit_name, subject_hmac, expires_at)
             VALUES ($1, $2, now() + make_interval(mins => $3))
             RETURNING id",
            self.name,
            subject,
            self.window_minutes,
        )
        .fetch_one(transaction)
        .await
    }

    /// Returns the seconds until another event is allowed, or `None` if one is allowed now.
    async fn get_wait_seconds(
        &self,
        transaction: &mut PgConnection,
        subject: &HmacTag,
    ) -> sqlx::Result<Option<i64>> {
        sqlx::query_scalar!(
            r#"SELECT ceil(extract(epoch FROM expires_at - statement_timestamp()))::bigint AS "seconds!"
               FROM rate_limit_events
               WHERE limit_name = $1 AND subject_hmac = $2 AND expires_at > statement_timestamp()
               ORDER BY expires_at DESC
               OFFSET $3 LIMIT 1"#,
            self.name,
            subject,
            self.max_event_count - 1,
        )
        .fetch_optional(transaction)
        .await
    }
}

/// Locks each subject until the transaction ends, then fails with the longest wait of any limit
/// that is reached. To avoid deadlocks, callers list a client before an email address.
pub async fn enforce_limits(
    transaction: &mut PgConnection,
    limits: &[(&RateLimit, &HmacTag)],
) -> ApiResult<()> {
    let mut longest_wait_seconds = None;
    for (limit, subject) in limits {
        sqlx::query!(
            "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))",
            hex::encode(subject)
        )
        .execute(&mut *transaction)
        .await?;
        longest_wait_seconds =
            longest_wait_seconds.max(limit.get_wait_seconds(transaction, subject).await?);
    }
    match longest_wait_seconds {
        Some(retry_after_seconds) => Err(ApiError::RateLimited {
            retry_after_seconds,
        }),
        None => Ok(()),
    }
}

pub async fn delete_events(pool: &PgPool, event_ids: &[i64]) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM rate_limit_events WHERE id = ANY($1)",
        event_ids
    )
    .execute(pool)
    .await?;
    Ok(())
}
