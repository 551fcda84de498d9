//! Search over the licensed picture catalog. No route here needs a session.

pub mod catalog;
mod index;
mod text;

use axum::Json;
use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use self::catalog::Variant;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::Binary;
use crate::http::extract::{Path, Query};
use crate::media::files::ignore_not_found;
use crate::state::SharedState;

const MAX_QUERY_LENGTH: usize = 100;
const MAX_RESULT_COUNT: usize = 60;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchQuery {
    /// English words, or the start of one.
    #[param(min_length = 1, max_length = 100)]
    q: String,
}

/// A picture. Its URLs are paths to append to the address at which the client reaches the server,
/// so they depend on no request header.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImageResult {
    id: String,
    name: String,
    #[schema(example = "/images/thumb/apple.webp")]
    thumb_url: String,
    #[schema(example = "/images/full/apple.webp")]
    full_url: String,
    /// The credit to show wherever the picture is used.
    attribution: String,
}

/// Search the catalog.
#[utoipa::path(
    get,
    path = "/images/search",
    tag = "images",
    params(SearchQuery),
    responses(
        (status = 200, description = "At most 60 pictures, most relevant first.", body = [ImageResult]),
        (status = 400, description = "`q` is missing, blank or too long.", body = ErrorBody),
        (status = 503, description = "The server has no catalog.", body = ErrorBody),
    )
)]
pub async fn search_images(
    State(state): State<SharedState>,
    Query(query): Query<SearchQuery>,
) -> ApiResult<Json<Vec<ImageResult>>> {
    let text = query.q.trim();
    if !(1..=MAX_QUERY_LENGTH).contains(&text.chars().count()) {
        return Err(ApiError::InvalidRequest(format!(
            "q must have 1 to {MAX_QUERY_LENGTH} characters"
        )));
    }
    let catalog = state.catalog.as_ref().ok_or(ApiError::CatalogUnavailable)?;
    let results = catalog
        .search(text)
        .take(MAX_RESULT_COUNT)
        .map(|picture| ImageResult {
            id: picture.id.clone(),
            name: picture.name.clone(),
            thumb_url: format!("/images/thumb/{}.webp", picture.id),
            full_url: format!("/images/full/{}.webp", picture.id),
            attribution: picture.attribution.clone(),
        });
    Ok(Json(results.collect()))
}

/// Download a picture of the catalog.
#[utoipa::path(
    get,
    path = "/images/{variant}/{fileName}",
    tag = "images",
    params(("variant" = inline(Variant), Path), ("fileName" = String, Path, example = "apple.webp")),
    responses(
        (status = 200, description = "The picture.", body = inline(Binary), content_type = "image/webp"),
        (status = 400, description = "`variant` is invalid.", body = ErrorBody),
        (status = 404, description = "The catalog has no such picture.", body = ErrorBody),
    )
)]
pub async fn get_image(
    State(state): State<SharedState>,
    Path((variant, file_name)): Path<(Variant, String)>,
) -> ApiResult<impl IntoResponse> {
    let path = state
        .catalog
        .as_ref()
        .and_then(|catalog| catalog.find_file(variant, &file_name))
        .ok_or(ApiError::NotFound("picture"))?;
    let bytes =
        ignore_not_found(tokio::fs::read(path).await)?.ok_or(ApiError::NotFound("picture"))?;
    let headers = [
        (header::CONTENT_TYPE, "image/webp"),
        (header::CACHE_CONTROL, "public, max-age=604800"),
    ];
    Ok((headers, bytes))
}
