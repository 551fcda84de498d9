use sqlx::PgPool;

use crate::support::client::{PHOTO, create_manifest};
use crate::support::{EMAIL, OTHER_EMAIL, TestServer};

#[sqlx::test]
async fn commit_of_another_account_is_not_announced(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let mut socket = client.subscribe_to_events().await;

    server.sign_in(OTHER_EMAIL).await.commit_backup(&[]).await;
    let own_manifest = client.commit_backup(&[]).await;

    assert_eq!(
        socket.receive_event().await["revision"],
        own_manifest["revision"]
    );
}

#[sqlx::test]
async fn rejected_manifest_is_not_announced(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let mut socket = client.subscribe_to_events().await;

    client.put_manifest(&create_manifest(&[PHOTO]), None).await;
    let accepted_manifest = client.commit_backup(&[]).await;

    assert_eq!(
        socket.receive_event().await["revision"],
        accepted_manifest["revision"]
    );
}

#[sqlx::test]
async fn socket_stays_open_when_another_device_signs_out(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let phone = server.sign_in(EMAIL).await;
    let tablet = server.sign_in(EMAIL).await;
    let mut socket = phone.subscribe_to_events().await;

    tablet.delete("/auth/session").await;
    let manifest = phone.commit_backup(&[]).await;

    assert_eq!(
        socket.receive_event().await["revision"],
        manifest["revision"]
    );
}

#[sqlx::test]
async fn expired_session_receives_no_event(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let mut socket = server.sign_in(EMAIL).await.subscribe_to_events().await;

    server.advance_time("90 days").await;
    server.sign_in(EMAIL).await.commit_backup(&[]).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn sockets_may_outnumber_the_database_connections(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let mut sockets = Vec::new();
    for _ in 0..20 {
        sockets.push(client.subscribe_to_events().await);
    }

    let manifest = client.commit_backup(&[]).await;

    for mut socket in sockets {
        assert_eq!(
            socket.receive_event().await["revision"],
            manifest["revision"]
        );
    }
}
