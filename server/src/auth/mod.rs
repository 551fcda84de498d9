//! Sign-in by emailed code, and sessions.

pub mod keys;
pub mod mailer;
pub mod rate_limit;
pub mod session;
pub mod sign_in;
