use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgPool};

use crate::config::Config;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(4);
/// A connection that was used this recently is reused without a ping, which saves a round trip.
const MAX_UNCHECKED_IDLE_TIME: Duration = Duration::from_millis(500);

/// Opens the connection pool and applies pending migrations.
pub async fn connect_and_migrate(config: &Config) -> anyhow::Result<PgPool> {
    let pool = PgPoolOptions::new()
        .max_connections(config.database_pool_size.get())
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNCHECKED_IDLE_TIME {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_with(config.database.clone())
        .await
        .with_context(|| {
            let address = format_address(&config.database);
            format!("cannot connect to PostgreSQL at {address} (DATABASE_URL)")
        })?;
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("cannot migrate the database")?;
    Ok(pool)
}

/// Formats the address without the password.
fn format_address(options: &PgConnectOptions) -> String {
    format!(
        "{}@{}:{}/{}",
        options.get_username(),
        options.get_host(),
        options.get_port(),
        options.get_database().unwrap_or_default()
    )
}
