//! Account events, carried between instances by PostgreSQL's LISTEN and NOTIFY.

pub mod socket;

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::postgres::{PgConnectOptions, PgListener, PgPoolOptions};
use tokio::sync::broadcast;
use uuid::Uuid;

const CHANNEL_NAME: &str = "account_events";
const SUBSCRIBER_QUEUE_LENGTH: usize = 16;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Clone, Copy, Serialize, Deserialize)]
pub enum Event {
    BackupUpdated {
        revision: Uuid,
    },
    /// At least one of the account's sessions has ended.
    SessionEnded,
}

#[derive(Serialize, Deserialize)]
struct Notification {
    account_id: Uuid,
    event: Event,
}

/// Sends `event` to every instance when, and only if, the transaction commits.
pub async fn publish_event(
    transaction: &mut PgConnection,
    account_id: Uuid,
    event: Event,
) -> sqlx::Result<()> {
    let payload = serde_json::json!(Notification { account_id, event }).to_string();
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL_NAME, payload)
        .execute(transaction)
        .await?;
    Ok(())
}

/// Connects the process's one listener, outside the pool that serves requests.
pub async fn connect_listener(options: &PgConnectOptions) -> sqlx::Result<PgListener> {
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .max_lifetime(None)
        .idle_timeout(None)
        .connect_lazy_with(options.clone());
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL_NAME).await?;
    Ok(listener)
}

async fn reconnect_listener(options: &PgConnectOptions) -> PgListener {
    tracing::warn!("the connection for PostgreSQL notifications was lost");
    loop {
        tokio::time::sleep(RECONNECT_DELAY).await;
        match connect_listener(options).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "cannot listen for PostgreSQL notifications"),
        }
    }
}

/// Distributes notifications to this instance's WebSockets.
#[derive(Default)]
pub struct EventHub {
    senders: Mutex<HashMap<Uuid, broadcast::Sender<Event>>>,
}

impl EventHub {
    pub fn subscribe(&self, account_id: Uuid) -> broadcast::Receiver<Event> {
        self.lock_senders()
            .entry(account_id)
            .or_insert_with(|| broadcast::Sender::new(SUBSCRIBER_QUEUE_LENGTH))
            .subscribe()
    }

    pub fn unsubscribe(&self, account_id: Uuid, receiver: broadcast::Receiver<Event>) {
        drop(receiver);
        let mut senders = self.lock_senders();
        if senders
            .get(&account_id)
            .is_some_and(|sender| sender.receiver_count() == 0)
        {
            senders.remove(&account_id);
        }
    }

    /// Ends every subscription, which closes its WebSocket.
    pub fn disconnect_subscribers(&self) {
        self.lock_senders().clear();
    }

    /// Never returns. When `listener` loses its connection, a new one is made from `options`.
    pub async fn forward_notifications(
        &self,
        mut listener: PgListener,
        options: &PgConnectOptions,
    ) {
        loop {
            while let Ok(Some(notification)) = listener.try_recv().await {
                self.dispatch_payload(notification.payload());
            }
            // Notifications are lost until the listener is back, so every client that is connected
            // now, or connects meanwhile, must reconnect and fetch the state again.
            self.disconnect_subscribers();
            listener = reconnect_listener(options).await;
            self.disconnect_subscribers();
        }
    }

    fn dispatch_payload(&self, payload: &str) {
        match serde_json::from_str(payload) {
            Ok(Notification { account_id, event }) => {
                if let Some(sender) = self.lock_senders().get(&account_id) {
                    // Sending fails only when the last subscriber has just left.
                    sender.send(event).ok();
                }
            }
            Err(error) => tracing::warn!(%error, "the notification payload is invalid"),
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, broadcast::Sender<Event>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
