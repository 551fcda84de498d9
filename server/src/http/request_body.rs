use std::error::Error;
use std::iter::successors;
use std::pin::Pin;
use std::task::{Context, Poll, ready};
use std::time::Duration;

use axum::body::{Body, BodyDataStream, Bytes};
use axum::extract::Request;
use axum::http::Method;
use futures_util::{Stream, StreamExt};
use tower_http::timeout::TimeoutError;

use crate::error::ApiError;

const MAX_DRAIN_TIME: Duration = Duration::from_secs(30);

/// Distinguishes the idle timeout from a connection that ended.
pub fn classify_body_error(error: &(dyn Error + 'static)) -> ApiError {
    let mut causes = successors(Some(error), |&cause| cause.source());
    if causes.any(|cause| cause.is::<TimeoutError>()) {
        ApiError::RequestTimeout
    } else {
        ApiError::IncompleteBody
    }
}

/// Keeps reading a PUT body after its handler has rejected it.
///
/// Closing a socket with unread data resets the connection. A client that is still sending would
/// then see a network error, which it retries, instead of a 401, 413 or 507.
pub async fn drain_unread_body(request: Request) -> Request {
    if request.method() != Method::PUT {
        return request;
    }
    request.map(|body| Body::from_stream(DrainOnDrop(Some(body.into_data_stream()))))
}

/// Holds `None` once the stream has ended or failed.
struct DrainOnDrop(Option<BodyDataStream>);

impl Stream for DrainOnDrop {
    type Item = Result<Bytes, axum::Error>;

    fn poll_next(mut self: Pin<&mut Self>, context: &mut Context<'_>) -> Poll<Option<Self::Item>> {
        let Some(stream) = &mut self.0 else {
            return Poll::Ready(None);
        };
        let item = ready!(stream.poll_next_unpin(context));
        if !matches!(item, Some(Ok(_))) {
            self.0 = None;
        }
        Poll::Ready(item)
    }
}

impl Drop for DrainOnDrop {
    fn drop(&mut self) {
        if let Some(mut stream) = self.0.take() {
            tokio::spawn(tokio::time::timeout(MAX_DRAIN_TIME, async move {
                while let Some(Ok(_)) = stream.next().await {}
            }));
        }
    }
}
