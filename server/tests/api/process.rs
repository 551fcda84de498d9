//! The binary itself: start-up, logs and signals.

use std::collections::HashMap;
use std::net::SocketAddr;
use std::process::Stdio;

use serde_json::json;
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::net::TcpStream;
use tokio::process::{Child, ChildStdout, Command};

use crate::support::client::{PHOTO, PartialUpload};
use crate::support::proxy::OutageProxy;
use crate::support::smtp::SmtpSink;
use crate::support::{
    EMAIL, OTHER_EMAIL, create_http_client, create_variables, read_json, wait_until,
};

struct ServerProcess {
    child: Child,
    stdout: BufReader<ChildStdout>,
    log: String,
    address: SocketAddr,
    smtp: SmtpSink,
    directory: TempDir,
}

fn create_command(variables: HashMap<&str, String>) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_steplight-server"));
    command
        .envs(variables)
        .env("RUST_LOG", "debug")
        .kill_on_drop(true);
    command
}

impl ServerProcess {
    async fn start(pool: &PgPool) -> Self {
        let smtp = SmtpSink::start().await;
        let directory = TempDir::new().unwrap();
        let mut command = create_command(create_variables(pool, &smtp, &directory));
        let mut child = command.stdout(Stdio::piped()).spawn().unwrap();
        let mut stdout = BufReader::new(child.stdout.take().unwrap());
        let mut log = String::new();
        let address = loop {
            assert_ne!(
                stdout.read_line(&mut log).await.unwrap(),
                0,
                "the server exited: {log}"
            );
            if let Some((_, address)) = log.split_once("listening address=") {
                break address.trim().parse().unwrap();
            }
        };
        Self {
            child,
            stdout,
            log,
            address,
            smtp,
            directory,
        }
    }

    async fn post_json(&self, path: &str, body: serde_json::Value) -> reqwest::Response {
        let request = create_http_client().post(format!("http://{}{path}", self.address));
        request.json(&body).send().await.unwrap()
    }

    /// Returns the token.
    async fn sign_in(&self) -> String {
        self.post_json("/auth/code", json!({ "email": EMAIL }))
            .await;
        let body = json!({ "email": EMAIL, "code": self.smtp.get_last_code() });
        let session = read_json(self.post_json("/auth/verify", body).await).await;
        session["token"].as_str().unwrap().to_owned()
    }

    async fn send_sigterm(&self) {
        let command = format!("kill -TERM {}", self.child.id().unwrap());
        assert!(
            Command::new("sh")
                .args(["-c", &command])
                .status()
                .await
                .unwrap()
                .success()
        );
    }

    /// Returns the whole log.
    async fn wait_for_successful_exit(mut self) -> String {
        self.stdout.read_to_string(&mut self.log).await.unwrap();
        assert!(self.child.wait().await.unwrap().success());
        self.log
    }
}

#[sqlx::test(migrations = false)]
async fn migrates_an_empty_database(pool: PgPool) {
    let server = ServerProcess::start(&pool).await;

    assert_eq!(
        server
            .post_json("/auth/code", json!({ "email": EMAIL }))
            .await
            .status(),
        204
    );
}

#[sqlx::test]
async fn warns_when_the_catalog_is_missing(pool: PgPool) {
    let server = ServerProcess::start(&pool).await;

    assert!(
        server
            .log
            .contains("index.json does not exist (CATALOG_DIRECTORY)")
    );
}

#[sqlx::test]
async fn log_holds_no_code_token_or_email_address(pool: PgPool) {
    let server = ServerProcess::start(&pool).await;
    let token = server.sign_in().await;
    let code = server.smtp.get_last_code();
    server.smtp.set_rejects_recipients(true);
    server
        .post_json("/auth/code", json!({ "email": OTHER_EMAIL }))
        .await;

    server.send_sigterm().await;
    let log = server.wait_for_successful_exit().await;

    assert!(log.contains("the SMTP server rejected the message"));
    for secret in [&token, EMAIL, OTHER_EMAIL] {
        assert!(!log.contains(secret), "the log holds {secret}");
    }
    assert!(
        !log.split(|character: char| !character.is_alphanumeric())
            .any(|word| word == code)
    );
}

#[sqlx::test]
async fn sigterm_lets_an_upload_finish(pool: PgPool) {
    let server = ServerProcess::start(&pool).await;
    let upload = PartialUpload::start(server.address, &server.sign_in().await, PHOTO).await;
    let media_directory = server.directory.path().join("media");
    wait_until(async || media_directory.read_dir().unwrap().count() == 1).await;

    server.send_sigterm().await;
    wait_until(async || TcpStream::connect(server.address).await.is_err()).await;

    assert_eq!(upload.finish_body().await, 204);
    server.wait_for_successful_exit().await;
}

#[sqlx::test]
async fn unreachable_database_is_named_without_its_password(pool: PgPool) {
    let options = pool.connect_options();
    let proxy = OutageProxy::start(options.get_host(), options.get_port()).await;
    proxy.start_outage();
    let directory = TempDir::new().unwrap();
    let mut variables = create_variables(&pool, &SmtpSink::start().await, &directory);
    let address = format!("127.0.0.1:{}/steplight", proxy.port);
    variables.insert(
        "DATABASE_URL",
        format!("postgres://app:test-password@{address}"),
    );

    let output = create_command(variables).output().await.unwrap();

    let message = String::from_utf8(output.stderr).unwrap();
    assert!(!output.status.success());
    assert!(
        message.contains(&address) && !message.contains("test-password"),
        "{message}"
    );
}
