//! Two servers that share one database and one media directory.

use sqlx::PgPool;

use crate::support::client::{PHOTO, create_manifest};
use crate::support::{EMAIL, TestServer, count_status};

async fn start_two_instances(pool: PgPool) -> (TestServer, TestServer) {
    let first = TestServer::start(pool).await;
    let second = first.start_second_instance().await;
    (first, second)
}

#[sqlx::test]
async fn code_from_one_instance_signs_in_on_the_other(pool: PgPool) {
    let (first, second) = start_two_instances(pool).await;

    let code = first.receive_code(EMAIL).await;

    assert_eq!(second.verify_code(EMAIL, &code).await.status(), 200);
}

#[sqlx::test]
async fn rate_limits_are_shared(pool: PgPool) {
    let (first, second) = start_two_instances(pool).await;

    first.request_code(EMAIL).await;

    assert_eq!(second.request_code(EMAIL).await.status(), 429);
}

#[sqlx::test]
async fn backup_on_one_instance_restores_from_the_other(pool: PgPool) {
    let (first, second) = start_two_instances(pool).await;
    let client = first.sign_in(EMAIL).await;

    let manifest = client.commit_backup(&[PHOTO]).await;

    let client = client.connect_to(&second);
    assert_eq!(client.get_manifest().await, manifest);
    client.assert_media_is_stored(PHOTO).await;
}

#[sqlx::test]
async fn exactly_one_of_two_concurrent_backups_wins(pool: PgPool) {
    let (first, second) = start_two_instances(pool).await;
    let phone = first.sign_in(EMAIL).await;
    let tablet = second.sign_in(EMAIL).await;
    let manifests = [create_manifest(&[]), create_manifest(&[])];

    let responses: [_; 2] = tokio::join!(
        phone.put_manifest(&manifests[0], None),
        tablet.put_manifest(&manifests[1], None)
    )
    .into();

    assert_eq!(count_status(&responses, 200), 1);
    assert_eq!(count_status(&responses, 412), 1);
}

#[sqlx::test]
async fn commit_is_announced_on_the_other_instance(pool: PgPool) {
    let (first, second) = start_two_instances(pool).await;
    let client = first.sign_in(EMAIL).await;
    let mut socket = client.connect_to(&second).subscribe_to_events().await;

    let manifest = client.commit_backup(&[]).await;

    assert_eq!(
        socket.receive_event().await["revision"],
        manifest["revision"]
    );
}

#[sqlx::test]
async fn sign_out_takes_effect_on_the_other_instance(pool: PgPool) {
    let (first, second) = start_two_instances(pool).await;
    let client = first.sign_in(EMAIL).await;
    let second_client = client.connect_to(&second);
    let mut socket = second_client.subscribe_to_events().await;

    client.delete("/auth/session").await;

    assert_eq!(second_client.get("/backup/revisions").await.status(), 401);
    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn starting_an_instance_keeps_an_upload_in_progress(pool: PgPool) {
    let first = TestServer::start(pool).await;
    let client = first.sign_in(EMAIL).await;
    let upload = client.start_upload(PHOTO).await;

    first.start_second_instance().await.run_cleanup().await;

    assert_eq!(upload.finish_body().await, 204);
    client.assert_media_is_stored(PHOTO).await;
}
