use sqlx::PgPool;
use uuid::Uuid;

use crate::support::client::{PHOTO, compute_remote_key, create_manifest};
use crate::support::{EMAIL, TestServer};

#[sqlx::test(migrations = false)]
async fn backup_stored_in_schema_1_restores_after_migration(pool: PgPool) {
    sqlx::migrate!().run_to(1, &pool).await.unwrap();
    let media_id = Uuid::new_v4();
    let manifest = create_manifest(&[PHOTO]);
    sqlx::query(
        "WITH account AS (
             INSERT INTO accounts (email, used_bytes) VALUES ($1, $4) RETURNING id
         ), file AS (
             INSERT INTO media (id, account_id, remote_key, size_bytes)
             SELECT $2, id, $3, $4 FROM account
         ), manifest AS (
             INSERT INTO manifests (account_id, revision, body, body_sha256, created_at)
             SELECT id, $5::uuid, $6, sha256($6), now() FROM account RETURNING id, account_id
         )
         INSERT INTO manifest_media SELECT id, account_id, $3 FROM manifest",
    )
    .bind(EMAIL)
    .bind(media_id)
    .bind(compute_remote_key(PHOTO))
    .bind(PHOTO.len() as i64)
    .bind(manifest["revision"].as_str())
    .bind(manifest.to_string().into_bytes())
    .execute(&pool)
    .await
    .unwrap();

    let server = TestServer::start(pool).await;
    std::fs::write(server.get_media_file_path(media_id), PHOTO).unwrap();
    server.run_cleanup().await;

    let client = server.sign_in(EMAIL).await;
    assert_eq!(client.get_manifest().await, manifest);
    client.assert_media_is_stored(PHOTO).await;
}
