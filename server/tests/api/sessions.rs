use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::Value;
use sqlx::PgPool;

use crate::support::client::{Client, PHOTO};
use crate::support::{EMAIL, JWT_SECRET, OTHER_EMAIL, TestServer, assert_error};

fn read_claims(client: &Client) -> Value {
    jsonwebtoken::dangerous::insecure_decode(&client.token)
        .unwrap()
        .claims
}

fn sign_claims(claims: &Value, algorithm: Algorithm, secret: &str) -> String {
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::new(algorithm), claims, &key).unwrap()
}

/// Downloads and uploads check the session in their own queries, so each is tried as well.
async fn assert_unauthorized(client: &Client<'_>) {
    assert_error(client.get("/backup/revisions").await, 401, "unauthorized").await;
    assert_error(client.get_media(PHOTO).await, 401, "unauthorized").await;
    assert_error(client.put_media(PHOTO).await, 401, "unauthorized").await;
}

#[sqlx::test]
async fn request_without_a_token_is_unauthorized(pool: PgPool) {
    let server = TestServer::start(pool).await;

    assert_error(server.get("/backup/manifest").await, 401, "unauthorized").await;
}

#[sqlx::test]
async fn session_expires_after_ninety_days(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;

    server.advance_time("90 days").await;

    assert_unauthorized(&client).await;
}

#[sqlx::test]
async fn token_is_unauthorized_after_sign_out(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let client = server.sign_in(EMAIL).await;

    client.delete("/auth/session").await;

    assert_unauthorized(&client).await;
}

#[sqlx::test]
async fn token_signed_with_another_secret_is_unauthorized(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let mut client = server.sign_in(EMAIL).await;

    client.token = sign_claims(
        &read_claims(&client),
        Algorithm::HS256,
        &JWT_SECRET.to_uppercase(),
    );

    assert_unauthorized(&client).await;
}

#[sqlx::test]
async fn token_signed_with_another_algorithm_is_unauthorized(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let mut client = server.sign_in(EMAIL).await;

    client.token = sign_claims(&read_claims(&client), Algorithm::HS384, JWT_SECRET);

    assert_unauthorized(&client).await;
}

#[sqlx::test]
async fn unsigned_token_is_unauthorized(pool: PgPool) {
    /// `{"alg":"none"}` in base64url.
    const UNSIGNED_HEADER: &str = "eyJhbGciOiJub25lIn0";
    let server = TestServer::start(pool).await;
    let mut client = server.sign_in(EMAIL).await;

    client.token = format!(
        "{UNSIGNED_HEADER}.{}.",
        client.token.split('.').nth(1).unwrap()
    );

    assert_unauthorized(&client).await;
}

#[sqlx::test]
async fn session_is_unauthorized_for_another_account_id(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let owner = server.sign_in(EMAIL).await;
    let mut client = server.sign_in(OTHER_EMAIL).await;
    let mut claims = read_claims(&client);

    claims["sub"] = read_claims(&owner)["sub"].clone();
    client.token = sign_claims(&claims, Algorithm::HS256, JWT_SECRET);

    assert_unauthorized(&client).await;
}
