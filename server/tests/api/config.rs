use std::collections::HashMap;

use steplight_server::Config;

use crate::support::JWT_SECRET;

const REQUIRED_VARIABLES: [(&str, &str); 5] = [
    ("DATABASE_URL", "postgres://localhost/steplight"),
    ("JWT_SECRET", JWT_SECRET),
    ("MAIL_FROM", "no-reply@example.test"),
    ("MEDIA_DIRECTORY", "media"),
    ("SMTP_URL", "smtp://localhost"),
];

fn parse_config(overrides: &[(&str, &str)]) -> anyhow::Result<Config> {
    let variables: HashMap<_, _> = REQUIRED_VARIABLES
        .iter()
        .chain(overrides)
        .copied()
        .collect();
    Config::from_variables(|name| variables.get(name).map(ToString::to_string))
}

fn get_error_message(name: &str, value: &str) -> String {
    format!("{:#}", parse_config(&[(name, value)]).err().unwrap())
}

#[test]
fn defaults_are_private() {
    let config = parse_config(&[]).unwrap();

    assert_eq!(config.bind_address.to_string(), "127.0.0.1:8080");
    assert!(config.trusted_proxies.is_empty() && config.cors_origins.is_empty());
}

#[test]
fn missing_variable_is_named() {
    for (name, _) in REQUIRED_VARIABLES {
        assert_eq!(get_error_message(name, ""), format!("{name} is not set"));
    }
}

#[test]
fn invalid_variable_is_named() {
    for (name, value) in [
        ("BIND_ADDRESS", "8080"),
        ("CORS_ORIGINS", "*"),
        ("DATABASE_POOL_SIZE", "0"),
        ("MAIL_FROM", "nobody"),
        ("SMTP_URL", "https://localhost"),
        ("TRUSTED_PROXIES", "10.0.0.1, proxy"),
    ] {
        assert!(get_error_message(name, value).starts_with(name), "{name}");
    }
}

#[test]
fn secret_under_32_bytes_is_rejected_without_being_quoted() {
    let message = get_error_message("JWT_SECRET", &"s".repeat(31));

    assert_eq!(message, "JWT_SECRET has 31 bytes; at least 32 are required");
}

#[test]
fn trusted_proxies_are_addresses_or_networks() {
    let config = parse_config(&[("TRUSTED_PROXIES", "::1, 10.0.0.0/8")]).unwrap();

    assert_eq!(
        format!("{:?}", config.trusted_proxies),
        "[::1/128, 10.0.0.0/8]"
    );
}
