use sqlx::PgPool;

use crate::support::client::{PHOTO, RECORDING, create_manifest};
use crate::support::{EMAIL, OTHER_EMAIL, TestServer, assert_error, wait_until};

#[sqlx::test]
async fn another_account_cannot_read_a_backup(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let manifest = server.sign_in(EMAIL).await.commit_backup(&[PHOTO]).await;
    let revision_path = format!(
        "/backup/manifest?revision={}",
        manifest["revision"].as_str().unwrap()
    );

    let other = server.sign_in(OTHER_EMAIL).await;

    assert_eq!(other.get("/backup/manifest").await.status(), 404);
    assert_eq!(other.get(&revision_path).await.status(), 404);
    assert_eq!(other.get_media(PHOTO).await.status(), 404);
    assert!(other.list_revisions().await.is_empty());
}

#[sqlx::test]
async fn manifest_cannot_list_the_media_of_another_account(pool: PgPool) {
    let server = TestServer::start(pool).await;
    server.sign_in(EMAIL).await.commit_backup(&[PHOTO]).await;

    let other = server.sign_in(OTHER_EMAIL).await;
    let response = other.put_manifest(&create_manifest(&[PHOTO]), None).await;

    assert_error(response, 409, "missing_media").await;
}

#[sqlx::test]
async fn deletion_invalidates_the_token_of_every_device(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let phone = server.sign_in(EMAIL).await;
    let tablet = server.sign_in(EMAIL).await;
    phone.commit_backup(&[PHOTO]).await;

    phone.delete("/account").await;

    for client in [phone, tablet] {
        assert_eq!(client.get("/backup/manifest").await.status(), 401);
        assert_eq!(client.get_media(PHOTO).await.status(), 401);
        assert_eq!(client.put_media(RECORDING).await.status(), 401);
    }
}

#[sqlx::test]
async fn deletion_removes_the_files_and_rows_at_once(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.commit_backup(&[PHOTO, RECORDING]).await;

    client.delete("/account").await;

    let row_count_sql = "SELECT (SELECT count(*) FROM accounts) + (SELECT count(*) FROM sessions)
                              + (SELECT count(*) FROM manifests) + (SELECT count(*) FROM media)";
    wait_until(async || server.query_number(row_count_sql).await == 0).await;
    assert!(server.list_media_files().is_empty());
}

#[sqlx::test]
async fn deletion_keeps_the_same_file_of_another_account(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let other = server.sign_in(OTHER_EMAIL).await;
    client.commit_backup(&[PHOTO]).await;
    other.commit_backup(&[PHOTO]).await;

    client.delete("/account").await;
    server.run_cleanup().await;

    other.assert_media_is_stored(PHOTO).await;
}

#[sqlx::test]
async fn token_of_a_deleted_account_cannot_delete_its_successor(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let deleted = server.sign_in(EMAIL).await;
    deleted.delete("/account").await;
    let successor = server.sign_in(EMAIL).await;
    let manifest = successor.commit_backup(&[]).await;

    deleted.delete("/account").await;

    assert_eq!(successor.get_manifest().await, manifest);
}

#[sqlx::test]
async fn upload_in_progress_during_deletion_leaves_no_file(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let upload = client.start_upload(PHOTO).await;

    assert_eq!(client.delete("/account").await.status(), 204);

    assert_eq!(upload.finish_body().await, 401);
    assert!(server.list_media_files().is_empty());
}
