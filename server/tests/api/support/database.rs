use sqlx::migrate::MigrateDatabase;
use sqlx::{AssertSqlSafe, Connection, Executor, PgConnection, Postgres};
use url::Url;

use super::wait_until;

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

    pub async fn connect(&self) -> PgConnection {
        PgConnection::connect(self.url.as_str()).await.unwrap()
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        self.connect().await.execute(sql).await.unwrap();
    }

    pub async fn query_count(&self, sql: &'static str) -> i64 {
        let mut connection = self.connect().await;
        sqlx::query_scalar(sql)
            .fetch_one(&mut connection)
            .await
            .unwrap()
    }

    /// Returns the contents of all tables as text, with binary values in upper-case hexadecimal.
    pub async fn dump_tables(&self) -> String {
        let mut connection = self.connect().await;
        connection.execute("SET xmlbinary = hex").await.unwrap();
        sqlx::query_scalar("SELECT schema_to_xml('public', false, false, '')::text")
            .fetch_one(&mut connection)
            .await
            .unwrap()
    }

    /// Blocks all queries of `table_name` until the returned connection is dropped.
    pub async fn lock_table(&self, table_name: &'static str) -> PgConnection {
        let mut connection = self.connect().await;
        connection
            .execute(AssertSqlSafe(format!("BEGIN; LOCK TABLE {table_name}")))
            .await
            .unwrap();
        connection
    }

    pub async fn wait_for_blocked_query(&self) {
        let sql = "SELECT count(*) FROM pg_stat_activity
                   WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until(async || self.query_count(sql).await > 0).await;
    }

    /// Simulates the passage of `interval`, such as "10 minutes", for codes and sessions.
    pub async fn advance_time(&self, interval: &str) {
        sqlx::query(
            "WITH codes AS (UPDATE sign_in_codes SET created_at = created_at - $1::interval)
             UPDATE sessions SET expires_at = expires_at - $1::interval",
        )
        .bind(interval)
        .execute(&mut self.connect().await)
        .await
        .unwrap();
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
