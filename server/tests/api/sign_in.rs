use futures_util::future::join_all;
use reqwest::{Method, Response};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{EMAIL, OTHER_EMAIL, TestServer, assert_error, count_status};

const WRONG_CODE: &str = "wrong";

async fn guess_concurrently(server: &TestServer, code: &str, guess_count: usize) -> Vec<Response> {
    join_all((0..guess_count).map(|_| server.verify_code(EMAIL, code))).await
}

/// Requests 61 codes for distinct addresses, each with a different `X-Forwarded-For`.
async fn request_codes_as_distinct_clients(server: &TestServer) -> Vec<Response> {
    let mut responses = Vec::new();
    for index in 0..61 {
        let request = server
            .build_request(Method::POST, "/auth/code")
            .header("X-Forwarded-For", format!("192.0.2.{index}"))
            .json(&json!({ "email": format!("parent{index}@example.test") }));
        responses.push(request.send().await.unwrap());
    }
    responses
}

fn get_retry_after_seconds(response: &Response) -> u32 {
    response.headers()["Retry-After"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap()
}

#[sqlx::test]
async fn email_goes_to_the_normalized_address(pool: PgPool) {
    let server = TestServer::start(pool).await;

    server.request_code("  Parent@Example.TEST ").await;

    assert!(
        server
            .smtp
            .get_last_message()
            .contains("To: parent@example.test")
    );
}

#[sqlx::test]
async fn invalid_addresses_are_rejected(pool: PgPool) {
    let server = TestServer::start(pool).await;

    for email in [
        "",
        "parent",
        "a@[127.0.0.1]",
        "a@b.test\r\nBcc: c@d.test",
        "a\0@b.test",
        "\"a\"@b.test",
        "a@b.test, c@d.test",
    ] {
        assert_error(server.request_code(email).await, 400, "invalid_email").await;
    }
}

#[sqlx::test]
async fn requesting_a_code_creates_no_account(pool: PgPool) {
    let server = TestServer::start(pool).await;

    server.request_code(EMAIL).await;

    assert_eq!(
        server.query_number("SELECT count(*) FROM accounts").await,
        0
    );
}

#[sqlx::test]
async fn code_is_valid_after_nine_minutes(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let code = server.receive_code(EMAIL).await;

    server.advance_time("9 minutes").await;

    assert_eq!(server.verify_code(EMAIL, &code).await.status(), 200);
}

#[sqlx::test]
async fn code_expires_after_ten_minutes(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let code = server.receive_code(EMAIL).await;

    server.advance_time("10 minutes").await;

    assert_error(server.verify_code(EMAIL, &code).await, 401, "invalid_code").await;
}

#[sqlx::test]
async fn only_the_newest_code_is_valid(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let earlier_code = server.receive_code(EMAIL).await;
    let newest_code = server.receive_code(EMAIL).await;

    assert_eq!(server.verify_code(EMAIL, &earlier_code).await.status(), 401);
    assert_eq!(server.verify_code(EMAIL, &newest_code).await.status(), 200);
}

#[sqlx::test]
async fn code_is_invalid_for_another_address(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let code = server.receive_code(EMAIL).await;

    assert_eq!(server.verify_code(OTHER_EMAIL, &code).await.status(), 401);
}

#[sqlx::test]
async fn concurrent_uses_of_a_code_create_one_session(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let code = server.receive_code(EMAIL).await;

    let responses = guess_concurrently(&server, &code, 8).await;

    assert_eq!(count_status(&responses, 200), 1);
}

#[sqlx::test]
async fn five_concurrent_guesses_invalidate_the_code(pool: PgPool) {
    let server = TestServer::start(pool).await;
    let code = server.receive_code(EMAIL).await;

    guess_concurrently(&server, WRONG_CODE, 5).await;

    assert_eq!(server.verify_code(EMAIL, &code).await.status(), 401);
}

#[sqlx::test]
async fn concurrent_guesses_cannot_exceed_the_daily_limit(pool: PgPool) {
    let server = TestServer::start(pool).await;
    server.receive_code(EMAIL).await;

    let responses = guess_concurrently(&server, WRONG_CODE, 30).await;

    assert_eq!(count_status(&responses, 401), 10);
    assert_eq!(count_status(&responses, 429), 20);
}

#[sqlx::test]
async fn new_code_does_not_reset_the_daily_failures(pool: PgPool) {
    let server = TestServer::start(pool).await;
    for _ in 0..2 {
        server.receive_code(EMAIL).await;
        guess_concurrently(&server, WRONG_CODE, 5).await;
    }

    let code = server.receive_code(EMAIL).await;

    assert_error(server.verify_code(EMAIL, &code).await, 429, "rate_limited").await;
}

#[sqlx::test]
async fn failures_expire_after_a_day(pool: PgPool) {
    let server = TestServer::start(pool).await;
    guess_concurrently(&server, WRONG_CODE, 10).await;

    server.advance_time("1 day").await;

    let code = server.receive_code(EMAIL).await;
    assert_eq!(server.verify_code(EMAIL, &code).await.status(), 200);
}

#[sqlx::test]
async fn concurrent_requests_send_one_code(pool: PgPool) {
    let server = TestServer::start(pool).await;

    let responses = join_all((0..8).map(|_| server.request_code(EMAIL))).await;

    assert_eq!(count_status(&responses, 204), 1);
}

#[sqlx::test]
async fn eleventh_code_of_a_day_must_wait_for_the_first_to_expire(pool: PgPool) {
    let server = TestServer::start(pool).await;
    for _ in 0..10 {
        server.receive_code(EMAIL).await;
    }

    let response = server.request_code(EMAIL).await;

    assert_eq!(response.status(), 429);
    assert_eq!(get_retry_after_seconds(&response) / 3600, 23);
}

#[sqlx::test]
async fn client_is_limited_to_sixty_codes_whatever_it_forwards(pool: PgPool) {
    let server = TestServer::start(pool).await;

    let responses = request_codes_as_distinct_clients(&server).await;

    assert_eq!(count_status(&responses, 204), 60);
    assert_eq!(count_status(&responses, 429), 1);
}

#[sqlx::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits(pool: PgPool) {
    let server = TestServer::start_with(pool, |config| {
        config.trusted_proxies = vec!["127.0.0.1/32".parse().unwrap()];
    })
    .await;

    let responses = request_codes_as_distinct_clients(&server).await;

    assert_eq!(count_status(&responses, 204), 61);
}
