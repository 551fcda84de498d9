use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use tempfile::TempDir;

use crate::support::{TestServer, assert_error, read_json};

/// Starts a server whose catalog has a picture for each id. The directory must outlive the server.
async fn start_with_catalog(pool: PgPool, ids: &[String]) -> (TestServer, TempDir) {
    let directory = TempDir::new().unwrap();
    let pictures: Value = ids
        .iter()
        .map(|id| json!({ "id": id, "name": "Apple", "tags": [], "keywords": [], "attribution": "Photo by A." }))
        .collect();
    std::fs::write(directory.path().join("index.json"), pictures.to_string()).unwrap();
    let server = TestServer::start_with(pool, |config| {
        config.catalog_directory = directory.path().to_owned()
    })
    .await;
    (server, directory)
}

#[sqlx::test]
async fn search_without_a_catalog_is_503(pool: PgPool) {
    let server = TestServer::start(pool).await;

    assert_error(
        server.get("/images/search?q=apple").await,
        503,
        "unavailable",
    )
    .await;
}

#[sqlx::test]
async fn search_returns_at_most_sixty_pictures(pool: PgPool) {
    let ids: Vec<_> = (0..61).map(|index| format!("apple-{index}")).collect();
    let (server, _directory) = start_with_catalog(pool, &ids).await;

    let results = read_json(server.get("/images/search?q=apple").await).await;

    assert_eq!(results.as_array().unwrap().len(), 60);
}

#[sqlx::test]
async fn result_urls_ignore_host_headers(pool: PgPool) {
    let (server, _directory) = start_with_catalog(pool, &["apple".into()]).await;

    let request = server
        .build_request(Method::GET, "/images/search?q=apple")
        .header("Host", "other.example.test")
        .header("X-Forwarded-Host", "other.example.test");
    let results = read_json(request.send().await.unwrap()).await;

    assert_eq!(results[0]["fullUrl"], "/images/full/apple.webp");
}

#[sqlx::test]
async fn only_pictures_in_the_index_are_served(pool: PgPool) {
    let (server, directory) = start_with_catalog(pool, &["apple".into()]).await;
    std::fs::create_dir(directory.path().join("full")).unwrap();
    std::fs::write(directory.path().join("full/excluded.webp"), "picture").unwrap();

    for path in ["/images/full/excluded.webp", "/images/full/..%2Findex.json"] {
        assert_error(server.get(path).await, 404, "not_found").await;
    }
}
