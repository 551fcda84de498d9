fn main() {
    // `sqlx::migrate!` embeds this directory, and Cargo does not otherwise detect a new file in it.
    println!("cargo:rerun-if-changed=migrations");
}
