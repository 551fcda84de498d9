//! Integration tests on real PostgreSQL and real sockets, in one binary so that they link once.
//!
//! The protocol's sequential cases are in the contract suite (`test/contract/` in the repository's
//! root), which also runs against the in-memory server.

mod accounts;
mod cleanup;
mod config;
mod events;
mod http;
mod images;
mod instances;
mod manifests;
mod media;
mod migrations;
mod outages;
mod process;
mod reservations;
mod sessions;
mod sign_in;
mod support;
