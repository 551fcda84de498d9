use std::error::Error;
use std::net::{IpAddr, SocketAddr};
use std::num::NonZeroU32;
use std::path::PathBuf;
use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, ensure};
use axum::http::HeaderValue;
use ipnet::IpNet;
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;
use url::Url;

const MIN_JWT_SECRET_BYTES: usize = 32;

/// Validated settings. It holds secrets, so it does not implement `Debug`.
#[derive(Clone)]
pub struct Config {
    pub database: PgConnectOptions,
    pub database_pool_size: NonZeroU32,
    pub bind_address: SocketAddr,
    pub jwt_secret: String,
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub media_directory: PathBuf,
    pub catalog_directory: PathBuf,
    pub trusted_proxies: Vec<IpNet>,
    pub cors_origins: Vec<HeaderValue>,
    pub limits: Limits,
}

/// The protocol's size and time limits.
#[derive(Clone, Copy)]
pub struct Limits {
    pub max_manifest_bytes: usize,
    pub max_file_bytes: u64,
    pub max_account_bytes: i64,
    /// The longest that a transfer may make no progress.
    pub idle_timeout: Duration,
}

impl Default for Limits {
    fn default() -> Self {
        Self {
            max_manifest_bytes: 16 << 20,
            max_file_bytes: 1 << 30,
            max_account_bytes: 10 << 30,
            idle_timeout: Duration::from_secs(60),
        }
    }
}

impl Config {
    pub fn from_environment() -> anyhow::Result<Self> {
        Self::from_variables(|name| std::env::var(name).ok())
    }

    /// An empty variable counts as unset. An error names the variable and never quotes a secret.
    pub fn from_variables(get_variable: impl Fn(&str) -> Option<String>) -> anyhow::Result<Self> {
        let variables = Variables(get_variable);

        let jwt_secret: String = variables.parse("JWT_SECRET", None)?;
        ensure!(
            jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET has {} bytes; at least {MIN_JWT_SECRET_BYTES} are required",
            jwt_secret.len()
        );
        let smtp_url: Url = variables.parse("SMTP_URL", None)?;
        ensure!(
            matches!(smtp_url.scheme(), "smtp" | "smtps") && smtp_url.has_host(),
            "SMTP_URL must start with smtp://HOST or smtps://HOST"
        );

        Ok(Self {
            database: variables.parse("DATABASE_URL", None)?,
            database_pool_size: variables.parse("DATABASE_POOL_SIZE", Some("16"))?,
            bind_address: variables.parse("BIND_ADDRESS", Some("127.0.0.1:8080"))?,
            jwt_secret,
            smtp_url,
            mail_from: variables.parse("MAIL_FROM", None)?,
            media_directory: variables.parse("MEDIA_DIRECTORY", None)?,
            catalog_directory: variables.parse("CATALOG_DIRECTORY", Some("catalog"))?,
            trusted_proxies: variables.parse_list("TRUSTED_PROXIES", parse_network)?,
            cors_origins: variables.parse_list("CORS_ORIGINS", parse_origin)?,
            limits: Limits::default(),
        })
    }
}

struct Variables<F>(F);

impl<F: Fn(&str) -> Option<String>> Variables<F> {
    fn parse<T>(&self, name: &str, default: Option<&str>) -> anyhow::Result<T>
    where
        T: FromStr<Err: Error + Send + Sync + 'static>,
    {
        let value = self.0(name).filter(|value| !value.is_empty());
        value
            .as_deref()
            .or(default)
            .with_context(|| format!("{name} is not set"))?
            .parse()
            .with_context(|| format!("{name} is invalid"))
    }

    fn parse_list<T>(
        &self,
        name: &str,
        parse_item: fn(&str) -> anyhow::Result<T>,
    ) -> anyhow::Result<Vec<T>> {
        self.0(name)
            .unwrap_or_default()
            .split(',')
            .map(str::trim)
            .filter(|item| !item.is_empty())
            .map(|item| {
                parse_item(item).with_context(|| format!("{name} has the invalid item {item:?}"))
            })
            .collect()
    }
}

fn parse_network(text: &str) -> anyhow::Result<IpNet> {
    match text.parse::<IpAddr>() {
        Ok(address) => Ok(address.into()),
        Err(_) => Ok(text.parse()?),
    }
}

fn parse_origin(text: &str) -> anyhow::Result<HeaderValue> {
    let origin = Url::parse(text)?.origin();
    ensure!(
        origin.is_tuple(),
        "expected an origin such as https://example.org"
    );
    Ok(origin.ascii_serialization().parse()?)
}
