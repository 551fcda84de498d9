use axum::Json;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::{ApiResult, ErrorBody};
use crate::state::SharedState;

#[derive(Serialize, ToSchema)]
pub struct Health {
    #[schema(example = "ok")]
    status: &'static str,
}

/// Report whether the server can reach its database.
#[utoipa::path(
    get,
    path = "/health",
    tag = "health",
    responses(
        (status = 200, description = "The server is ready.", body = Health),
        (status = 503, description = "The database is unavailable.", body = ErrorBody),
    )
)]
pub async fn check_health(State(state): State<SharedState>) -> ApiResult<Json<Health>> {
    sqlx::query!("SELECT 1 AS one")
        .fetch_one(&state.pool)
        .await?;
    Ok(Json(Health { status: "ok" }))
}
