use reqwest::{Method, Response};
use sqlx::PgPool;

use crate::support::{EMAIL, TestServer, assert_error};

const PREVIEW_ORIGIN: &str = "http://localhost:8082";

async fn start_with_cors(pool: PgPool) -> TestServer {
    TestServer::start_with(pool, |config| {
        config.cors_origins = vec![PREVIEW_ORIGIN.parse().unwrap()]
    })
    .await
}

async fn get_health_from_origin(server: &TestServer, origin: &str) -> Response {
    let request = server.build_request(Method::GET, "/health");
    request.header("Origin", origin).send().await.unwrap()
}

async fn post_code_request(server: &TestServer, content_type: &str, body: String) -> Response {
    let request = server.build_request(Method::POST, "/auth/code");
    request
        .header("Content-Type", content_type)
        .body(body)
        .send()
        .await
        .unwrap()
}

#[test]
fn committed_openapi_document_is_current() {
    let generated = steplight_server::build_openapi().to_pretty_json().unwrap();

    assert!(
        generated == include_str!("../../openapi.json").trim_end(),
        "openapi.json is out of date; run `npm run generate:api`"
    );
}

#[sqlx::test]
async fn extractor_rejections_use_the_error_format(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;

    for response in [
        post_code_request(&server, "application/json", "{".into()).await,
        post_code_request(&server, "text/plain", "{}".into()).await,
        client.get("/backup/manifest?revision=1").await,
        client.get("/backup/media/..%2F..%2FCargo.toml").await,
        server.get("/backup/events").await,
        server.get("/images/search").await,
    ] {
        assert_error(response, 400, "invalid_request").await;
    }
}

#[sqlx::test]
async fn oversized_json_body_is_rejected(pool: PgPool) {
    let server = TestServer::start(pool).await;

    let response = post_code_request(&server, "application/json", " ".repeat(4097)).await;

    assert_error(response, 413, "payload_too_large").await;
}

#[sqlx::test]
async fn backup_responses_forbid_caching(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;
    client.commit_backup(&[]).await;

    assert_eq!(
        client.get("/backup/manifest").await.headers()["Cache-Control"],
        "no-store"
    );
}

#[sqlx::test]
async fn cors_is_off_by_default(pool: PgPool) {
    let server = TestServer::start(pool).await;

    let response = get_health_from_origin(&server, PREVIEW_ORIGIN).await;

    assert!(
        !response
            .headers()
            .contains_key("Access-Control-Allow-Origin")
    );
}

#[sqlx::test]
async fn cors_exposes_the_protocol_headers_to_a_configured_origin(pool: PgPool) {
    let server = start_with_cors(pool).await;

    let response = get_health_from_origin(&server, PREVIEW_ORIGIN).await;

    assert_eq!(
        response.headers()["Access-Control-Allow-Origin"],
        PREVIEW_ORIGIN
    );
    assert_eq!(
        response.headers()["Access-Control-Expose-Headers"],
        "content-range,etag,retry-after"
    );
}

#[sqlx::test]
async fn cors_preflight_allows_a_conditional_put(pool: PgPool) {
    let server = start_with_cors(pool).await;

    let request = server
        .build_request(Method::OPTIONS, "/backup/manifest")
        .header("Origin", PREVIEW_ORIGIN);
    let response = request
        .header("Access-Control-Request-Method", "PUT")
        .send()
        .await
        .unwrap();

    assert_eq!(response.status(), 200);
    assert!(
        response.headers()["Access-Control-Allow-Headers"]
            .to_str()
            .unwrap()
            .contains("if-match")
    );
}

#[sqlx::test]
async fn cors_refuses_another_origin(pool: PgPool) {
    let server = start_with_cors(pool).await;

    let response = get_health_from_origin(&server, "https://other.example.test").await;

    assert!(
        !response
            .headers()
            .contains_key("Access-Control-Allow-Origin")
    );
}
