use anyhow::Context;
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use time::OffsetDateTime;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// The contents of a token whose signature and expiry are valid. Its session may have ended.
#[derive(Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub account_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "exp", with = "time::serde::timestamp")]
    pub expires_at: OffsetDateTime,
}

pub type HmacTag = [u8; 32];

/// Everything that is keyed with `JWT_SECRET`.
pub struct Keys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    hmac: Hmac<Sha256>,
}

impl Keys {
    pub fn new(secret: &[u8]) -> anyhow::Result<Self> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation: Validation::new(Algorithm::HS256),
            hmac: Hmac::new_from_slice(secret)?,
        })
    }

    pub fn encode_token(&self, claims: &Claims) -> anyhow::Result<String> {
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), claims, &self.encoding_key)
            .context("cannot encode the session token")
    }

    pub fn decode_token(&self, token: &str) -> ApiResult<Claims> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|data| data.claims)
            .map_err(|_| ApiError::Unauthorized)
    }

    /// Each part ends with a NUL byte, which no JWT contains, so a tag is never a valid signature.
    pub fn compute_hmac(&self, parts: &[&str]) -> HmacTag {
        let mut hmac = self.hmac.clone();
        for part in parts {
            hmac.update(part.as_bytes());
            hmac.update(&[0]);
        }
        hmac.finalize().into_bytes().into()
    }
}
