use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use url::Url;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432";

/// A unique database name. The server creates the database; dropping this value deletes it.
pub struct TestDatabase {
    pub url: Url,
}

impl TestDatabase {
    pub fn new() -> Self {
        let base_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
        let mut url = Url::parse(&base_url).unwrap();
        url.set_path(&format!("dewsplit_test_{:016x}", rand::random::<u64>()));
        Self { url }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and the test's runtime cannot be blocked on from its own thread.
        std::thread::scope(|scope| {
            scope.spawn(|| delete_database(&self.url));
        });
    }
}

#[tokio::main(flavor = "current_thread")]
async fn delete_database(url: &Url) {
    if let Err(error) = Postgres::force_drop_database(url.as_str()).await {
        eprintln!("cannot drop test database {}: {error}", url.path());
    }
}
