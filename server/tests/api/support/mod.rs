pub mod client;
pub mod proxy;
pub mod smtp;

use std::collections::HashMap;
use std::net::SocketAddr;
use std::path::PathBuf;
use std::sync::Arc;
use std::time::Duration;

use reqwest::{Method, RequestBuilder, Response};
use serde_json::{Value, json};
use sqlx::{ConnectOptions, PgPool};
use steplight_server::{Config, MediaFiles, Server, run_cleanup};
use tempfile::TempDir;
use tokio::runtime::Runtime;
use tokio_util::sync::{CancellationToken, DropGuard};
use uuid::Uuid;

use self::client::Client;
use self::smtp::SmtpSink;

pub const EMAIL: &str = "parent@example.test";
pub const OTHER_EMAIL: &str = "teacher@example.test";
pub const JWT_SECRET: &str = "a-test-secret-of-at-least-32-bytes";
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(20);

/// A server on a loopback port. Dropping it aborts all of its tasks.
///
/// SQLx drops the test's database next. A task that outlived the test would keep connections open
/// while its new ones waited for that `DROP DATABASE`, which gives up after 5 s.
pub struct TestServer {
    pub address: SocketAddr,
    pub pool: PgPool,
    pub smtp: Arc<SmtpSink>,
    config: Config,
    directory: Arc<TempDir>,
    http: reqwest::Client,
    _abort_guard: DropGuard,
}

impl TestServer {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with(pool, |_| {}).await
    }

    pub async fn start_with(pool: PgPool, change_config: impl FnOnce(&mut Config)) -> Self {
        let directory = TempDir::new().unwrap();
        let smtp = SmtpSink::start().await;
        let variables = create_variables(&pool, &smtp, &directory);
        let mut config = Config::from_variables(|name| variables.get(name).cloned()).unwrap();
        change_config(&mut config);
        Self::spawn_server(config, pool, Arc::new(smtp), Arc::new(directory)).await
    }

    /// Starts a server that shares this one's database, media directory and secret.
    pub async fn start_second_instance(&self) -> Self {
        Self::spawn_server(
            self.config.clone(),
            self.pool.clone(),
            self.smtp.clone(),
            self.directory.clone(),
        )
        .await
    }

    async fn spawn_server(
        config: Config,
        pool: PgPool,
        smtp: Arc<SmtpSink>,
        directory: Arc<TempDir>,
    ) -> Self {
        let runtime = Runtime::new().unwrap();
        let bind_task = runtime.spawn(Server::bind(config.clone()));
        let server = bind_task.await.unwrap().unwrap();
        let address = server.local_address().unwrap();
        insert_discarded_media(&pool).await;

        let abort = CancellationToken::new();
        let abort_guard = abort.clone().drop_guard();
        runtime.spawn(server.run(CancellationToken::new()));
        // The thread drops the runtime when it ends, and with it every task of the server.
        std::thread::spawn(move || runtime.block_on(abort.cancelled()));

        let test_server = Self {
            address,
            pool,
            smtp,
            config,
            directory,
            http: create_http_client(),
            _abort_guard: abort_guard,
        };
        // The cleanup at start would race with a test that advances time.
        // Its last step removes the discarded row that was inserted above.
        let sql = "SELECT count(*) FROM media WHERE account_id IS NULL";
        wait_until(async || test_server.query_number(sql).await == 0).await;
        test_server
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http
            .request(method, format!("http://{}{path}", self.address))
    }

    pub async fn get(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn request_code(&self, email: &str) -> Response {
        let request = self.build_request(Method::POST, "/auth/code");
        request
            .json(&json!({ "email": email }))
            .send()
            .await
            .unwrap()
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> Response {
        let request = self.build_request(Method::POST, "/auth/verify");
        request
            .json(&json!({ "email": email, "code": code }))
            .send()
            .await
            .unwrap()
    }

    /// Lets the one-minute limit pass, requests a code, and returns it from the email.
    pub async fn receive_code(&self, email: &str) -> String {
        self.advance_time("1 minute").await;
        assert_eq!(self.request_code(email).await.status(), 204);
        self.smtp.get_last_code()
    }

    pub async fn sign_in(&self, email: &str) -> Client<'_> {
        let code = self.receive_code(email).await;
        let body = read_json(self.verify_code(email, &code).await).await;
        Client {
            server: self,
            token: body["token"].as_str().unwrap().to_owned(),
        }
    }

    /// Moves every stored time back by `interval`, in PostgreSQL's syntax.
    pub async fn advance_time(&self, interval: &str) {
        for statement in [
            "UPDATE sign_in_codes SET expires_at = expires_at - $1::interval",
            "UPDATE rate_limit_events SET expires_at = expires_at - $1::interval",
            "UPDATE sessions SET expires_at = expires_at - $1::interval",
            "UPDATE manifests SET superseded_at = superseded_at - $1::interval",
            "UPDATE media SET last_used_at = last_used_at - $1::interval",
        ] {
            sqlx::query(statement)
                .bind(interval)
                .execute(&self.pool)
                .await
                .unwrap();
        }
    }

    pub async fn run_cleanup(&self) {
        run_cleanup(
            &self.pool,
            &MediaFiles::open(&self.config.media_directory).unwrap(),
        )
        .await;
    }

    pub async fn query_number(&self, sql: &'static str) -> i64 {
        sqlx::query_scalar(sql).fetch_one(&self.pool).await.unwrap()
    }

    pub fn get_media_file_path(&self, media_id: Uuid) -> PathBuf {
        self.config.media_directory.join(media_id.to_string())
    }

    pub fn list_media_files(&self) -> Vec<PathBuf> {
        let entries = std::fs::read_dir(&self.config.media_directory).unwrap();
        entries.map(|entry| entry.unwrap().path()).collect()
    }

    pub async fn wait_for_media_file_count(&self, expected_count: usize) {
        wait_until(async || self.list_media_files().len() == expected_count).await;
    }
}

async fn insert_discarded_media(pool: &PgPool) {
    let sql = "INSERT INTO media (id, size_bytes) VALUES (gen_random_uuid(), 0)";
    sqlx::query(sql).execute(pool).await.unwrap();
}

pub fn create_variables(
    pool: &PgPool,
    smtp: &SmtpSink,
    directory: &TempDir,
) -> HashMap<&'static str, String> {
    let get_path = |name| directory.path().join(name).display().to_string();
    HashMap::from([
        ("BIND_ADDRESS", "127.0.0.1:0".to_owned()),
        ("CATALOG_DIRECTORY", get_path("catalog")),
        ("DATABASE_POOL_SIZE", "4".to_owned()),
        (
            "DATABASE_URL",
            pool.connect_options().to_url_lossy().to_string(),
        ),
        ("JWT_SECRET", JWT_SECRET.to_owned()),
        ("MAIL_FROM", "Steplight <no-reply@example.test>".to_owned()),
        ("MEDIA_DIRECTORY", get_path("media")),
        ("SMTP_URL", format!("smtp://{}", smtp.address)),
    ])
}

pub fn create_http_client() -> reqwest::Client {
    reqwest::Client::builder()
        .no_proxy()
        .timeout(WAIT_TIMEOUT)
        .build()
        .unwrap()
}

pub async fn read_json(response: Response) -> Value {
    response.json().await.unwrap()
}

pub async fn assert_error(response: Response, expected_status: u16, expected_code: &str) {
    assert_eq!(response.status(), expected_status);
    let body = read_json(response).await;
    assert_eq!(body["code"], expected_code);
    assert!(body["message"].is_string());
}

pub fn count_status(responses: &[Response], status: u16) -> usize {
    responses
        .iter()
        .filter(|response| response.status() == status)
        .count()
}

pub async fn wait_until(is_satisfied: impl AsyncFn() -> bool) {
    let poll_condition = async {
        while !is_satisfied().await {
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, poll_condition)
        .await
        .expect("the condition stayed false for WAIT_TIMEOUT");
}
