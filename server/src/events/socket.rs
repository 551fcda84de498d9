use std::time::Duration;

use axum::body::Bytes;
use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use serde::Serialize;
use tokio::sync::broadcast::Receiver;
use tokio::time::{Instant, MissedTickBehavior};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Event;
use crate::auth::keys::Claims;
use crate::auth::session::check_session;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::state::{AppState, SharedState};

const MAX_MESSAGE_BYTES: usize = 4096;
const TOKEN_TIMEOUT: Duration = Duration::from_secs(10);
const PING_INTERVAL: Duration = Duration::from_secs(30);
const PONG_TIMEOUT: Duration = Duration::from_secs(75);

/// A JSON text message on `/backup/events`.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type")]
#[schema(as = BackupEvent)]
pub enum ServerMessage {
    #[serde(rename = "backup.updated")]
    BackupUpdated { revision: Uuid },
}

enum CloseReason {
    /// The client must sign in again.
    Unauthorized,
    /// The client should reconnect and fetch the current revision.
    Interrupted,
}

impl CloseReason {
    fn into_frame(self) -> CloseFrame {
        let (code, reason) = match self {
            Self::Unauthorized => (4401, "unauthorized"),
            Self::Interrupted => (close_code::AGAIN, "unavailable"),
        };
        CloseFrame {
            code,
            reason: reason.into(),
        }
    }
}

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        error.log_source();
        match error {
            ApiError::Unauthorized => Self::Unauthorized,
            _ => Self::Interrupted,
        }
    }
}

impl From<axum::Error> for CloseReason {
    fn from(_: axum::Error) -> Self {
        Self::Interrupted
    }
}

/// Open a WebSocket that announces each committed manifest.
///
/// The client sends its session token as the first text message, within 10 s. The server pings
/// once it has subscribed and every 30 s, and sends a `BackupEvent` after each commit. It closes
/// with 4401 when the token is invalid or the session ends, and with 1013 when the client should
/// reconnect.
#[utoipa::path(
    get,
    path = "/backup/events",
    tag = "backup",
    responses(
        (status = 101, description = "The WebSocket is open."),
        (status = 400, description = "The request is not a WebSocket upgrade.", body = ErrorBody),
    )
)]
pub async fn open_event_socket(
    State(state): State<SharedState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    Ok(upgrade?
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(async move |mut socket| {
            if let Err(reason) = serve_socket(&state, &mut socket).await {
                // Sending fails when the client has already gone.
                socket
                    .send(Message::Close(Some(reason.into_frame())))
                    .await
                    .ok();
            }
        }))
}

/// Returns `Ok` when the client closes the socket.
async fn serve_socket(state: &AppState, socket: &mut WebSocket) -> Result<(), CloseReason> {
    let claims = match tokio::time::timeout(TOKEN_TIMEOUT, socket.recv()).await {
        Ok(Some(Ok(Message::Text(token)))) => state.keys.decode_token(&token)?,
        Ok(_) => return Err(CloseReason::Unauthorized),
        Err(_) => return Err(CloseReason::Interrupted),
    };
    // Subscribing before the session check leaves no interval in which a sign-out is missed.
    let mut events = state.events.subscribe(claims.account_id);
    let result = relay_events(state, socket, &claims, &mut events).await;
    state.events.unsubscribe(claims.account_id, events);
    result
}

async fn relay_events(
    state: &AppState,
    socket: &mut WebSocket,
    claims: &Claims,
    events: &mut Receiver<Event>,
) -> Result<(), CloseReason> {
    let mut ping_timer = tokio::time::interval(PING_INTERVAL);
    ping_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut last_received_at = Instant::now();
    loop {
        let outgoing = tokio::select! {
            _ = ping_timer.tick() => Some(Message::Ping(Bytes::new())),
            event = events.recv() => match event.map_err(|_| CloseReason::Interrupted)? {
                Event::BackupUpdated { revision } => {
                    let message = serde_json::json!(ServerMessage::BackupUpdated { revision });
                    Some(Message::text(message.to_string()))
                }
                Event::SessionEnded => None,
            },
            incoming = socket.recv() => {
                if incoming.transpose()?.is_none() {
                    return Ok(());
                }
                last_received_at = Instant::now();
                continue;
            }
            () = tokio::time::sleep_until(last_received_at + PONG_TIMEOUT) => {
                return Err(CloseReason::Interrupted);
            }
        };
        check_session(&state.pool, claims).await?;
        if let Some(message) = outgoing {
            socket.send(message).await?;
        }
    }
}
