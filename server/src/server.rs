use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use sqlx::postgres::PgListener;
use tokio::net::TcpListener;
use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::auth::keys::Keys;
use crate::auth::mailer::Mailer;
use crate::config::Config;
use crate::events::{self, EventHub};
use crate::http::listener::configure_listener;
use crate::images::catalog::Catalog;
use crate::media::files::MediaFiles;
use crate::media::flush_limiter::FlushLimiter;
use crate::media::spare_ids::SpareIds;
use crate::router::build_router;
use crate::state::{AppState, SharedState};
use crate::{cleanup, database};

/// How long requests in progress may continue after shutdown starts.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

/// A server whose database is migrated and whose socket is bound.
pub struct Server {
    listener: TcpListener,
    event_listener: PgListener,
    router: Router,
    state: SharedState,
}

impl Server {
    pub async fn bind(config: Config) -> anyhow::Result<Self> {
        let state = Arc::new(AppState {
            keys: Keys::new(config.jwt_secret.as_bytes()).context("JWT_SECRET is invalid")?,
            mailer: Mailer::new(&config.smtp_url, config.mail_from.clone())?,
            media_files: MediaFiles::open(&config.media_directory)?,
            flush_limiter: FlushLimiter::default(),
            spare_media_ids: SpareIds::default(),
            catalog: Catalog::load(&config.catalog_directory)?,
            pool: database::connect_and_migrate(&config).await?,
            events: EventHub::default(),
            limits: config.limits,
            trusted_proxies: config.trusted_proxies,
            cleanup_trigger: Notify::new(),
            tasks: TaskTracker::new(),
        });
        let event_listener = events::connect_listener(&config.database)
            .await
            .context("cannot listen for PostgreSQL notifications")?;
        let listener = TcpListener::bind(config.bind_address)
            .await
            .with_context(|| format!("cannot bind {} (BIND_ADDRESS)", config.bind_address))?;
        let router = build_router(state.clone(), config.cors_origins);
        Ok(Self {
            listener,
            event_listener,
            router,
            state,
        })
    }

    pub fn local_address(&self) -> std::io::Result<SocketAddr> {
        self.listener.local_addr()
    }

    /// Serves until `shutdown` is cancelled, then lets requests in progress finish.
    pub async fn run(self, shutdown: CancellationToken) -> anyhow::Result<()> {
        tracing::info!(address = %self.local_address()?, "listening");
        let Self {
            listener,
            event_listener,
            router,
            state,
        } = self;

        let database_options = state.pool.connect_options();
        let run_background_jobs = async {
            let jobs = futures_util::future::join(
                state
                    .events
                    .forward_notifications(event_listener, &database_options),
                cleanup::schedule_cleanup(&state),
            );
            shutdown.run_until_cancelled(jobs).await;
            state.events.disconnect_subscribers();
        };
        let serve_requests = axum::serve(
            configure_listener(listener, state.limits.idle_timeout),
            router.into_make_service_with_connect_info::<SocketAddr>(),
        )
        .with_graceful_shutdown(shutdown.clone().cancelled_owned());

        let run_to_completion = async {
            let (result, ()) = tokio::join!(serve_requests, run_background_jobs);
            state.tasks.close();
            state.tasks.wait().await;
            state.pool.close().await;
            result
        };
        let wait_for_timeout = async {
            shutdown.cancelled().await;
            tracing::info!("shutting down");
            tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
        };
        tokio::select! {
            result = run_to_completion => result?,
            () = wait_for_timeout => tracing::warn!("requests were still in progress after {SHUTDOWN_TIMEOUT:?}"),
        }
        Ok(())
    }
}
