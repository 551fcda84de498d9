//! HTTP concerns that the resources share.

pub mod client_address;
pub mod extract;
pub mod listener;
pub mod middleware;
pub mod request_body;

use utoipa::openapi::{KnownFormat, ObjectBuilder, RefOr, Schema, SchemaFormat, Type};
use utoipa::{PartialSchema, ToSchema};

/// Describes a raw body in OpenAPI, where `Vec<u8>` would become an array of numbers.
pub struct Binary;

impl ToSchema for Binary {}

impl PartialSchema for Binary {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::String)
            .format(Some(SchemaFormat::KnownFormat(KnownFormat::Binary)))
            .into()
    }
}
