fn main() {
    // `sqlx::migrate!` embeds this directory, which Cargo does not otherwise watch.
    println!("cargo::rerun-if-changed=migrations");

    // Queries are checked against `.sqlx/` unless SQLX_OFFLINE=false, because on the first run
    // DATABASE_URL names a database that does not exist yet.
    println!("cargo::rerun-if-env-changed=SQLX_OFFLINE");
    if std::env::var_os("SQLX_OFFLINE").is_none() {
        println!("cargo::rustc-env=SQLX_OFFLINE=true");
    }
}
