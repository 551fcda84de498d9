use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::auth::keys::Claims;
use crate::auth::session::{SessionErrors, check_session};
use crate::error::ApiResult;
use crate::events::{Event, publish_event};
use crate::state::SharedState;

/// Locks the account's row until the transaction ends, and returns whether the account exists.
///
/// Every change to an account's manifests or media locks this row before any other row. The lock
/// is never held while a body streams.
pub async fn lock_account(transaction: &mut PgConnection, account_id: Uuid) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM accounts WHERE id = $1 FOR UPDATE",
        account_id
    )
    .fetch_optional(transaction)
    .await?;
    Ok(row.is_some())
}

/// Delete the account with its sessions and its backup.
#[utoipa::path(
    delete,
    path = "/account",
    tag = "account",
    security(("session" = [])),
    responses(
        (status = 204, description = "The account is deleted, by this request or an earlier one."),
        SessionErrors,
    )
)]
pub async fn delete_account(
    State(state): State<SharedState>,
    claims: Claims,
) -> ApiResult<StatusCode> {
    let account_id = claims.account_id;
    let mut transaction = state.pool.begin().await?;
    if !lock_account(&mut transaction, account_id).await? {
        return Ok(StatusCode::NO_CONTENT);
    }
    check_session(&mut *transaction, &claims).await?;

    sqlx::query!("DELETE FROM manifests WHERE account_id = $1", account_id)
        .execute(&mut *transaction)
        .await?;
    // The foreign keys delete the sessions and mark the media as discarded.
    sqlx::query!("DELETE FROM accounts WHERE id = $1", account_id)
        .execute(&mut *transaction)
        .await?;
    publish_event(&mut transaction, account_id, Event::SessionEnded).await?;
    transaction.commit().await?;

    tracing::info!(%account_id, "account deleted");
    state.cleanup_trigger.notify_one();
    Ok(StatusCode::NO_CONTENT)
}
