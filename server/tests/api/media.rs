use std::time::Duration;

use futures_util::future::join_all;
use reqwest::Method;
use sqlx::PgPool;
use tokio::io::{AsyncReadExt, AsyncWriteExt};

use crate::support::client::{
    PHOTO, RECORDING, create_content, get_media_path, read_status, send_request_head,
};
use crate::support::{EMAIL, TestServer, WAIT_TIMEOUT, assert_error, count_status, wait_until};

const IDLE_TIMEOUT: Duration = Duration::from_secs(1);
/// More than the socket buffers of both ends hold.
const LARGE_SIZE_BYTES: usize = 48 << 20;
const USED_BYTES_SQL: &str = "SELECT used_bytes FROM accounts";

async fn start_with_idle_timeout(pool: PgPool) -> TestServer {
    TestServer::start_with(pool, |config| config.limits.idle_timeout = IDLE_TIMEOUT).await
}

async fn start_with_quota(pool: PgPool, quota_bytes: usize) -> TestServer {
    TestServer::start_with(pool, |config| {
        config.limits.max_account_bytes = quota_bytes as i64
    })
    .await
}

#[sqlx::test]
async fn files_around_the_chunk_size_round_trip(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;

    for size_bytes in [
        0,
        1,
        (256 << 10) - 1,
        256 << 10,
        (256 << 10) + 1,
        20_000_003,
    ] {
        let content = create_content(size_bytes);
        assert_eq!(client.put_media(&content).await.status(), 204);
        client.assert_media_is_stored(&content).await;
    }
}

#[sqlx::test]
async fn range_spans_several_chunks(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let content = create_content(2_000_000);
    client.put_media(&content).await;

    let request = client.build_request(Method::GET, &get_media_path(&content));
    let response = request
        .header("Range", "bytes=1000-1499999")
        .send()
        .await
        .unwrap();

    assert!(response.bytes().await.unwrap() == content[1000..1_500_000]);
}

#[sqlx::test]
async fn file_is_not_served_before_its_upload_ends(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;

    let _upload = client.start_upload(PHOTO).await;

    assert_eq!(client.get_media(PHOTO).await.status(), 404);
}

#[sqlx::test]
async fn disconnected_upload_leaves_no_file_and_uses_no_quota(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;

    drop(client.start_upload(PHOTO).await);

    wait_until(async || server.query_number("SELECT count(*) FROM media").await == 0).await;
    assert!(server.list_media_files().is_empty());
    assert_eq!(server.query_number(USED_BYTES_SQL).await, 0);
}

#[sqlx::test]
async fn short_body_is_rejected(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let mut upload = server.sign_in(EMAIL).await.start_upload(PHOTO).await;

    upload.close_write_half().await;

    assert_eq!(upload.read_status().await, 400);
}

#[sqlx::test]
async fn upload_with_a_wrong_checksum_keeps_the_stored_file(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.put_media(PHOTO).await;

    let request = client.build_request(Method::PUT, &get_media_path(PHOTO));
    let response = request.body(RECORDING).send().await.unwrap();

    assert_error(response, 400, "checksum_mismatch").await;
    client.assert_media_is_stored(PHOTO).await;
}

#[sqlx::test]
async fn concurrent_uploads_of_one_file_store_it_once(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;

    let responses = join_all((0..8).map(|_| client.put_media(PHOTO))).await;

    assert_eq!(count_status(&responses, 204), 8);
    assert_eq!(server.list_media_files().len(), 1);
    assert_eq!(
        server.query_number(USED_BYTES_SQL).await,
        PHOTO.len() as i64
    );
}

#[sqlx::test]
async fn stalled_uploads_do_not_block_another_upload(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let mut stalled_uploads = Vec::new();
    for _ in 0..20 {
        stalled_uploads.push(client.start_upload(PHOTO).await);
    }

    assert_eq!(client.put_media(RECORDING).await.status(), 204);
}

#[sqlx::test]
async fn truncated_file_is_not_served(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.put_media(PHOTO).await;

    std::fs::write(&server.list_media_files()[0], &PHOTO[..4]).unwrap();

    assert_error(client.get_media(PHOTO).await, 404, "not_found").await;
}

#[sqlx::test]
async fn second_upload_repairs_a_corrupt_file(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.commit_backup(&[PHOTO]).await;
    std::fs::write(&server.list_media_files()[0], PHOTO.to_ascii_uppercase()).unwrap();

    client.put_media(PHOTO).await;

    client.assert_media_is_stored(PHOTO).await;
}

#[sqlx::test]
async fn file_over_one_gibibyte_is_rejected_before_its_body(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    let request_line = format!("PUT {}", get_media_path(PHOTO));

    let stream =
        send_request_head(server.address, &request_line, &client.token, (1 << 30) + 1).await;

    assert_eq!(read_status(stream).await, 413);
}

#[sqlx::test]
async fn file_over_the_quota_is_rejected(pool: PgPool) {
    let server = start_with_quota(pool, PHOTO.len()).await;
    let client = server.sign_in(EMAIL).await;
    client.put_media(PHOTO).await;

    assert_error(client.put_media(b"1").await, 507, "quota_exceeded").await;
}

#[sqlx::test]
async fn concurrent_uploads_cannot_exceed_the_quota(pool: PgPool) {
    let server = start_with_quota(pool, 300).await;
    let client = server.sign_in(EMAIL).await;
    let files: Vec<_> = (0..8).map(|byte| [byte; 100]).collect();

    let responses = join_all(files.iter().map(|content| client.put_media(content))).await;

    assert_eq!(count_status(&responses, 204), 3);
    assert_eq!(count_status(&responses, 507), 5);
}

#[sqlx::test]
async fn full_account_accepts_a_file_that_it_already_has(pool: PgPool) {
    let server = start_with_quota(pool, PHOTO.len()).await;
    let client = server.sign_in(EMAIL).await;
    client.put_media(PHOTO).await;

    assert_eq!(client.put_media(PHOTO).await.status(), 204);
}

#[sqlx::test]
async fn rejection_reaches_a_client_that_sends_its_whole_body_first(pool: PgPool) {
    let server = start_with_quota(pool, 0).await;
    let client = server.sign_in(EMAIL).await;
    let request_line = format!("PUT {}", get_media_path(PHOTO));

    let mut stream = send_request_head(
        server.address,
        &request_line,
        &client.token,
        LARGE_SIZE_BYTES,
    )
    .await;
    stream.write_all(&vec![0; LARGE_SIZE_BYTES]).await.unwrap();

    assert_eq!(read_status(stream).await, 507);
}

#[sqlx::test]
async fn idle_upload_times_out(pool: PgPool) {
    let server = start_with_idle_timeout(pool).await;

    let upload = server.sign_in(EMAIL).await.start_upload(PHOTO).await;

    assert_eq!(upload.read_status().await, 408);
}

#[sqlx::test]
async fn slow_upload_may_outlast_the_idle_timeout(pool: PgPool) {
    let server = start_with_idle_timeout(pool).await;
    let mut upload = server.sign_in(EMAIL).await.start_upload(RECORDING).await;

    for _ in 0..11 {
        tokio::time::sleep(IDLE_TIMEOUT / 8).await;
        upload.send_next_byte().await;
    }

    assert_eq!(upload.finish_body().await, 204);
}

#[sqlx::test]
async fn idle_download_is_disconnected(pool: PgPool) {
    let server = start_with_idle_timeout(pool).await;
    let client = server.sign_in(EMAIL).await;
    let content = create_content(LARGE_SIZE_BYTES);
    client.put_media(&content).await;
    let request_line = format!("GET {}", get_media_path(&content));
    let mut stream = send_request_head(server.address, &request_line, &client.token, 0).await;

    tokio::time::sleep(IDLE_TIMEOUT * 3).await;

    let mut received = Vec::new();
    tokio::time::timeout(WAIT_TIMEOUT, stream.read_to_end(&mut received))
        .await
        .unwrap()
        .unwrap();
    assert!(received.starts_with(b"HTTP/1.1 200") && received.len() < content.len());
}
