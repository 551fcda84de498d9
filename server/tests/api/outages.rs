use sqlx::PgPool;

use crate::support::client::{PHOTO, create_manifest};
use crate::support::proxy::OutageProxy;
use crate::support::smtp::SmtpSink;
use crate::support::{EMAIL, TestServer, assert_error, wait_until};

async fn start_with_database_proxy(pool: PgPool) -> (TestServer, OutageProxy) {
    let options = pool.connect_options();
    let proxy = OutageProxy::start(options.get_host(), options.get_port()).await;
    let server = TestServer::start_with(pool, |config| {
        config.database = config.database.clone().host("127.0.0.1").port(proxy.port);
    })
    .await;
    (server, proxy)
}

#[sqlx::test]
async fn health_follows_the_database(pool: PgPool) {
    let (server, database) = start_with_database_proxy(pool).await;

    database.start_outage();
    assert_error(server.get("/health").await, 503, "unavailable").await;

    database.end_outage();
    wait_until(async || server.get("/health").await.status() == 200).await;
}

#[sqlx::test]
async fn database_outage_is_503_and_never_401(pool: PgPool) {
    let (server, database) = start_with_database_proxy(pool).await;
    let client = server.sign_in(EMAIL).await;
    let manifest = create_manifest(&[]);

    database.start_outage();

    let responses: [_; 8] = tokio::join!(
        server.request_code(EMAIL),
        server.verify_code(EMAIL, "123456"),
        client.get("/backup/manifest"),
        client.put_manifest(&manifest, None),
        client.get_media(PHOTO),
        client.put_media(PHOTO),
        client.delete("/auth/session"),
        client.delete("/account"),
    )
    .into();
    for response in responses {
        assert_error(response, 503, "unavailable").await;
    }
}

#[sqlx::test]
async fn upload_that_cannot_commit_is_not_reported_as_stored(pool: PgPool) {
    let (server, database) = start_with_database_proxy(pool).await;
    let upload = server.sign_in(EMAIL).await.start_upload(PHOTO).await;

    database.start_outage();

    assert_eq!(upload.finish_body().await, 503);
}

#[sqlx::test]
async fn database_outage_asks_sockets_to_reconnect(pool: PgPool) {
    let (server, database) = start_with_database_proxy(pool).await;
    let mut socket = server.sign_in(EMAIL).await.subscribe_to_events().await;

    database.start_outage();

    assert_eq!(socket.receive_close_code().await, 1013);
}

#[sqlx::test]
async fn events_resume_after_a_database_outage(pool: PgPool) {
    let (server, database) = start_with_database_proxy(pool).await;
    let client = server.sign_in(EMAIL).await;
    let mut interrupted_socket = client.subscribe_to_events().await;
    database.start_outage();
    interrupted_socket.receive_close_code().await;

    database.end_outage();
    wait_until(async || server.get("/health").await.status() == 200).await;

    // A socket that opens before the server listens again is closed, and the client reconnects.
    wait_until(async || {
        let mut socket = client.subscribe_to_events().await;
        client.commit_backup(&[]).await;
        socket.receive_message().await.is_text()
    })
    .await;
}

#[sqlx::test]
async fn smtp_outage_is_503(pool: PgPool) {
    let smtp = SmtpSink::start().await;
    let proxy = OutageProxy::start("127.0.0.1", smtp.address.port()).await;
    let server = TestServer::start_with(pool, |config| {
        config.smtp_url.set_port(Some(proxy.port)).unwrap()
    })
    .await;

    proxy.start_outage();

    assert_error(server.request_code(EMAIL).await, 503, "unavailable").await;
}

#[sqlx::test]
async fn failed_sends_do_not_count_against_the_address(pool: PgPool) {
    let server = TestServer::start(pool).await;
    server.smtp.set_rejects_recipients(true);
    for _ in 0..10 {
        assert_eq!(server.request_code(EMAIL).await.status(), 503);
    }

    server.smtp.set_rejects_recipients(false);

    assert_eq!(server.request_code(EMAIL).await.status(), 204);
}

#[sqlx::test]
async fn failed_resend_keeps_the_earlier_code_valid(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let code = server.receive_code(EMAIL).await;
    server.advance_time("1 minute").await;
    server.smtp.set_rejects_recipients(true);

    assert_eq!(server.request_code(EMAIL).await.status(), 503);

    assert_eq!(server.verify_code(EMAIL, &code).await.status(), 200);
}
