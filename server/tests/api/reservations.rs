use std::num::NonZeroU32;

use futures_util::future::join_all;
use sqlx::PgPool;

use crate::support::client::{PHOTO, RECORDING};
use crate::support::{EMAIL, TestServer, count_status};

/// Leaves the rows that PostgreSQL recovers when a crash loses the asynchronous commits.
async fn roll_back_reservations(server: &TestServer) {
    sqlx::raw_sql(
        "INSERT INTO spare_media_ids SELECT id FROM media;
         DELETE FROM media;
         UPDATE accounts SET used_bytes = 0",
    )
    .execute(&server.pool)
    .await
    .unwrap();
}

#[sqlx::test]
async fn cleanup_removes_the_file_of_a_lost_reservation(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let _upload = server.sign_in(EMAIL).await.start_upload(PHOTO).await;
    roll_back_reservations(&server).await;

    server.run_cleanup().await;

    assert!(server.list_media_files().is_empty());
}

#[sqlx::test]
async fn upload_with_a_lost_reservation_is_not_reported_as_stored(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let upload = server.sign_in(EMAIL).await.start_upload(PHOTO).await;

    roll_back_reservations(&server).await;

    assert_eq!(upload.finish_body().await, 408);
}

#[sqlx::test]
async fn key_is_committed_synchronously_on_the_reservations_connection(pool: PgPool) {
    let server =
        TestServer::start_with(pool, |config| config.database_pool_size = NonZeroU32::MIN).await;
    sqlx::query(
        "ALTER TABLE media ADD CHECK (
             remote_key IS NULL OR current_setting('synchronous_commit') <> 'off')",
    )
    .execute(&server.pool)
    .await
    .unwrap();

    let response = server.sign_in(EMAIL).await.put_media(PHOTO).await;

    assert_eq!(response.status(), 204);
}

#[sqlx::test]
async fn upload_succeeds_after_cleanup_discards_the_spare_ids(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.put_media(PHOTO).await;
    server.run_cleanup().await;

    client.put_media(RECORDING).await;

    client.assert_media_is_stored(RECORDING).await;
}

#[sqlx::test]
async fn uploads_that_race_with_cleanup_keep_their_files(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let files: Vec<_> = (0..150).map(|byte| [byte; 100]).collect();
    let upload_files = async {
        let mut responses = Vec::new();
        for batch in files.chunks(5) {
            responses.extend(join_all(batch.iter().map(|content| client.put_media(content))).await);
        }
        responses
    };
    let repeat_cleanup = async {
        for _ in 0..5 {
            server.run_cleanup().await;
        }
    };

    let (responses, ()) = tokio::join!(upload_files, repeat_cleanup);

    assert_eq!(count_status(&responses, 204), files.len());
    assert_eq!(server.list_media_files().len(), files.len());
}
