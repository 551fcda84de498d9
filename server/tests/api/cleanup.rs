use std::fs::File;
use std::time::{Duration, SystemTime};

use sqlx::{PgPool, PgTransaction};

use crate::support::client::{PHOTO, RECORDING, create_manifest};
use crate::support::{EMAIL, OTHER_EMAIL, TestServer, assert_error, wait_until};

/// Holds every account's lock, so that a test can choose the order of those who wait for it.
async fn lock_accounts(server: &TestServer) -> PgTransaction<'static> {
    let mut transaction = server.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM accounts FOR UPDATE")
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

async fn wait_for_blocked_queries(server: &TestServer, expected_count: i64) {
    let sql = "SELECT count(*) FROM pg_stat_activity
               WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until(async || server.query_number(sql).await >= expected_count).await;
}

/// Runs two operations so that both have started before `first` takes the account's lock.
async fn race_for_account_lock<A, B>(
    server: &TestServer,
    first: impl Future<Output = A>,
    second: impl Future<Output = B>,
) -> (A, B) {
    let lock = lock_accounts(server).await;
    let queue_second = async {
        wait_for_blocked_queries(server, 1).await;
        second.await
    };
    let release_lock = async {
        wait_for_blocked_queries(server, 2).await;
        lock.commit().await.unwrap();
    };
    let (first_output, second_output, ()) = tokio::join!(first, queue_second, release_lock);
    (first_output, second_output)
}

#[sqlx::test]
async fn removes_expired_codes_sessions_and_rate_limit_events(pool: PgPool) {
    let server = TestServer::start(pool).await;
    server.sign_in(EMAIL).await;
    server.request_code(OTHER_EMAIL).await;

    server.advance_time("90 days").await;
    server.run_cleanup().await;

    let sql = "SELECT (SELECT count(*) FROM sign_in_codes) + (SELECT count(*) FROM sessions)
                    + (SELECT count(*) FROM rate_limit_events)";
    assert_eq!(server.query_number(sql).await, 0);
}

#[sqlx::test]
async fn keeps_the_current_backup_at_any_age(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let manifest = server.sign_in(EMAIL).await.commit_backup(&[PHOTO]).await;

    server.advance_time("5 years").await;
    server.run_cleanup().await;

    let client = server.sign_in(EMAIL).await;
    assert_eq!(client.get_manifest().await, manifest);
    client.assert_media_is_stored(PHOTO).await;
}

#[sqlx::test]
async fn keeps_an_earlier_revision_and_its_media_for_thirty_days(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.commit_backup(&[PHOTO]).await;
    server.advance_time("40 days").await;
    client.commit_backup(&[]).await;

    server.advance_time("29 days").await;
    server.run_cleanup().await;

    assert_eq!(client.list_revisions().await.len(), 2);
    client.assert_media_is_stored(PHOTO).await;
}

#[sqlx::test]
async fn removes_an_earlier_revision_after_thirty_days(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.commit_backup(&[]).await;
    client.commit_backup(&[]).await;

    server.advance_time("31 days").await;
    server.run_cleanup().await;

    assert_eq!(client.list_revisions().await.len(), 1);
}

#[sqlx::test]
async fn media_retention_starts_when_its_last_revision_expires(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.commit_backup(&[PHOTO]).await;
    client.commit_backup(&[]).await;
    server.advance_time("31 days").await;
    server.run_cleanup().await;

    server.advance_time("6 days").await;
    server.run_cleanup().await;

    client.assert_media_is_stored(PHOTO).await;
}

#[sqlx::test]
async fn removes_media_unreferenced_for_seven_days_and_releases_its_quota(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.commit_backup(&[PHOTO]).await;
    client.put_media(RECORDING).await;

    server.advance_time("8 days").await;
    server.run_cleanup().await;

    assert_eq!(server.list_media_files().len(), 1);
    assert_eq!(
        server.query_number("SELECT used_bytes FROM accounts").await,
        PHOTO.len() as i64
    );
}

#[sqlx::test]
async fn second_upload_restarts_media_retention(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.put_media(PHOTO).await;
    server.advance_time("8 days").await;

    client.put_media(PHOTO).await;
    server.run_cleanup().await;

    client.assert_media_is_stored(PHOTO).await;
}

#[sqlx::test]
async fn removes_an_upload_whose_file_stopped_growing(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let upload = server.sign_in(EMAIL).await.start_upload(b"x").await;
    let file = File::open(&server.list_media_files()[0]).unwrap();
    file.set_modified(SystemTime::now() - Duration::from_secs(7200))
        .unwrap();

    server.advance_time("2 hours").await;
    server.run_cleanup().await;

    assert!(server.list_media_files().is_empty());
    assert_eq!(upload.finish_body().await, 408);
}

#[sqlx::test]
async fn keeps_a_long_upload_whose_file_still_grows(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let upload = server.sign_in(EMAIL).await.start_upload(PHOTO).await;

    server.advance_time("2 hours").await;
    server.run_cleanup().await;

    assert_eq!(upload.finish_body().await, 204);
}

#[sqlx::test]
async fn backup_that_wins_the_race_with_cleanup_keeps_its_media(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.put_media(PHOTO).await;
    server.advance_time("8 days").await;
    let manifest = create_manifest(&[PHOTO]);

    let (response, ()) = race_for_account_lock(
        &server,
        client.put_manifest(&manifest, None),
        server.run_cleanup(),
    )
    .await;

    assert_eq!(response.status(), 200);
    client.assert_media_is_stored(PHOTO).await;
}

#[sqlx::test]
async fn backup_that_loses_the_race_with_cleanup_is_asked_for_its_media(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.put_media(PHOTO).await;
    server.advance_time("8 days").await;
    let manifest = create_manifest(&[PHOTO]);

    let ((), response) = race_for_account_lock(
        &server,
        server.run_cleanup(),
        client.put_manifest(&manifest, None),
    )
    .await;

    assert_error(response, 409, "missing_media").await;
}

#[sqlx::test]
async fn schema_forbids_discarding_listed_media(pool: PgPool) {
    let server = TestServer::start(pool).await;
    server.sign_in(EMAIL).await.commit_backup(&[PHOTO]).await;

    let result = sqlx::query("UPDATE media SET account_id = NULL")
        .execute(&server.pool)
        .await;

    assert!(
        result
            .unwrap_err()
            .as_database_error()
            .unwrap()
            .is_foreign_key_violation()
    );
}
