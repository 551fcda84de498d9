use std::time::Duration;

use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::http::{HeaderValue, Method, header};
use axum::middleware::{from_fn, map_request};
use axum::response::IntoResponse;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::CorsLayer;
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::timeout::RequestBodyTimeoutLayer;
use utoipa::OpenApi;
use utoipa::openapi::security::{HttpAuthScheme, HttpBuilder, SecurityScheme};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::config::Limits;
use crate::error::ApiError;
use crate::http::middleware::{create_trace_layer, limit_request_time};
use crate::http::request_body::drain_unread_body;
use crate::state::SharedState;
use crate::{account, auth, backup, events, health, images, media};

const MAX_JSON_BODY_BYTES: usize = 4096;
const CORS_MAX_AGE: Duration = Duration::from_secs(3600);

#[derive(OpenApi)]
#[openapi(
    info(title = "Steplight API"),
    components(schemas(events::socket::ServerMessage))
)]
struct ApiDescription;

/// Registers each handler together with its OpenAPI operation.
fn register_routes(limits: Limits) -> OpenApiRouter<SharedState> {
    let short_requests = OpenApiRouter::new()
        .routes(routes!(auth::sign_in::request_code))
        .routes(routes!(auth::sign_in::verify_code))
        .routes(routes!(auth::session::delete_session))
        .routes(routes!(account::delete_account))
        .routes(routes!(backup::revisions::list_revisions))
        .routes(routes!(events::socket::open_event_socket))
        .routes(routes!(images::search_images))
        .routes(routes!(images::get_image))
        .routes(routes!(health::check_health))
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(from_fn(limit_request_time));

    // Transfers have an idle timeout and no total timeout.
    let transfers = OpenApiRouter::new()
        .routes(routes!(
            backup::commit::put_manifest,
            backup::revisions::get_manifest
        ))
        .routes(routes!(
            media::upload::put_media,
            media::download::get_media
        ))
        .layer(DefaultBodyLimit::max(limits.max_manifest_bytes))
        .layer(map_request(drain_unread_body))
        .layer(RequestBodyTimeoutLayer::new(limits.idle_timeout));

    OpenApiRouter::with_openapi(ApiDescription::openapi())
        .merge(short_requests)
        .merge(transfers)
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = register_routes(Limits::default()).into_openapi();
    // utoipa derives an empty license from the package metadata.
    document.info.license = None;
    let bearer = HttpBuilder::new()
        .scheme(HttpAuthScheme::Bearer)
        .bearer_format("JWT")
        .build();
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("session", SecurityScheme::Http(bearer));
    document
}

pub fn build_router(state: SharedState, cors_origins: Vec<HeaderValue>) -> Router {
    let mut router = Router::from(register_routes(state.limits))
        .fallback(async || ApiError::NotFound("route"))
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer((
            create_trace_layer(),
            SetResponseHeaderLayer::overriding(
                header::X_CONTENT_TYPE_OPTIONS,
                HeaderValue::from_static("nosniff"),
            ),
            SetResponseHeaderLayer::if_not_present(
                header::CACHE_CONTROL,
                HeaderValue::from_static("no-store"),
            ),
            CatchPanicLayer::custom(|_| {
                ApiError::Internal(anyhow::anyhow!("the handler panicked")).into_response()
            }),
        ));
    if !cors_origins.is_empty() {
        router = router.layer(create_cors_layer(cors_origins));
    }
    router.with_state(state)
}

fn create_cors_layer(origins: Vec<HeaderValue>) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(origins)
        .allow_methods([Method::GET, Method::POST, Method::PUT, Method::DELETE])
        .allow_headers([
            header::AUTHORIZATION,
            header::CONTENT_TYPE,
            header::IF_MATCH,
            header::IF_NONE_MATCH,
            header::RANGE,
        ])
        .expose_headers([header::CONTENT_RANGE, header::ETAG, header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE)
}
