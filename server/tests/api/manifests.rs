use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::client::{PHOTO, RECORDING, compute_remote_key, create_manifest};
use crate::support::{EMAIL, TestServer, assert_error, count_status, read_json};

#[sqlx::test]
async fn exactly_one_concurrent_first_backup_wins(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let manifests: Vec<_> = (0..8).map(|_| create_manifest(&[])).collect();

    let responses = join_all(
        manifests
            .iter()
            .map(|manifest| client.put_manifest(manifest, None)),
    )
    .await;

    assert_eq!(count_status(&responses, 200), 1);
    assert_eq!(count_status(&responses, 412), 7);
}

#[sqlx::test]
async fn exactly_one_concurrent_update_wins_and_becomes_current(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let base = client.commit_backup(&[PHOTO]).await;
    let manifests: Vec<_> = (0..8).map(|_| create_manifest(&[PHOTO])).collect();

    let responses = join_all(
        manifests
            .iter()
            .map(|manifest| client.put_manifest(manifest, Some(&base))),
    )
    .await;

    assert_eq!(count_status(&responses, 412), 7);
    let winner_index = responses
        .iter()
        .position(|response| response.status() == 200)
        .unwrap();
    assert_eq!(client.get_manifest().await, manifests[winner_index]);
}

#[sqlx::test]
async fn concurrent_replays_commit_one_revision(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let manifest = create_manifest(&[]);

    let responses = join_all((0..8).map(|_| client.put_manifest(&manifest, None))).await;

    assert_eq!(count_status(&responses, 200), 8);
    assert_eq!(client.list_revisions().await.len(), 1);
}

#[sqlx::test]
async fn rejected_manifests_keep_the_current_revision(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let current = client.commit_backup(&[PHOTO]).await;
    let reused_revision = json!({ "revision": current["revision"], "mediaKeys": [] });

    client
        .put_manifest(&create_manifest(&[RECORDING]), Some(&current))
        .await;
    client.put_manifest(&reused_revision, Some(&current)).await;

    assert_eq!(client.get_manifest().await, current);
}

#[sqlx::test]
async fn file_in_mid_upload_counts_as_missing(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let _upload = client.start_upload(PHOTO).await;

    let response = client.put_manifest(&create_manifest(&[PHOTO]), None).await;

    assert_error(response, 409, "missing_media").await;
}

#[sqlx::test]
async fn upload_in_progress_does_not_block_a_commit(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let _upload = client.start_upload(PHOTO).await;

    let response = client.put_manifest(&create_manifest(&[]), None).await;

    assert_eq!(response.status(), 200);
}

#[sqlx::test]
async fn file_of_the_wrong_size_is_reported_as_missing(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let current = client.commit_backup(&[PHOTO]).await;
    std::fs::write(&server.list_media_files()[0], &PHOTO[..4]).unwrap();

    let response = client
        .put_manifest(&create_manifest(&[PHOTO]), Some(&current))
        .await;

    assert_eq!(
        read_json(response).await["missingKeys"],
        json!([compute_remote_key(PHOTO)])
    );
}

#[sqlx::test]
async fn manifest_of_sixteen_mebibytes_is_accepted(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let mut manifest = create_manifest(&[]);
    manifest["records"]["text"] = json!("");
    manifest["records"]["text"] = json!("a".repeat((16 << 20) - manifest.to_string().len()));

    let response = client.put_manifest(&manifest, None).await;

    assert_eq!(read_json(response).await["sizeBytes"], 16 << 20);
}

#[sqlx::test]
async fn history_keeps_one_hundred_earlier_revisions(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let mut manifests = Vec::new();

    for _ in 0..102 {
        manifests.push(client.commit_backup(&[]).await);
    }

    let revisions = client.list_revisions().await;
    assert_eq!(revisions.len(), 101);
    assert_eq!(revisions[100]["revision"], manifests[1]["revision"]);
}
