use std::io::Cursor;
use std::path::Path;

use serde_json::Value;

use crate::support::TestServer;

/// CPU architectures can round an anti-aliased pixel differently, by one coverage step.
const MAX_CHANNEL_DIFFERENCE: u8 = 32;
const MAX_DIFFERING_CHANNEL_COUNT: usize = 1000;

pub struct CardImage {
    pub width: u32,
    pub height: u32,
    pub rgb_bytes: Vec<u8>,
    png_bytes: Vec<u8>,
}

impl CardImage {
    fn decode(png_bytes: Vec<u8>) -> Self {
        let mut decoder = png::Decoder::new(Cursor::new(&png_bytes));
        decoder.set_transformations(png::Transformations::EXPAND);
        let mut reader = decoder.read_info().unwrap();
        let mut rgb_bytes = vec![0; reader.output_buffer_size().unwrap()];
        let frame = reader.next_frame(&mut rgb_bytes).unwrap();
        Self {
            width: frame.width,
            height: frame.height,
            rgb_bytes,
            png_bytes,
        }
    }

    fn is_similar_to(&self, other: &Self) -> bool {
        if (self.width, self.height) != (other.width, other.height) {
            return false;
        }
        if self.rgb_bytes == other.rgb_bytes {
            return true;
        }
        let differences = std::iter::zip(&self.rgb_bytes, &other.rgb_bytes)
            .map(|(left, right)| left.abs_diff(*right))
            .filter(|difference| *difference > 0);
        differences.clone().count() <= MAX_DIFFERING_CHANNEL_COUNT
            && differences.max() <= Some(MAX_CHANNEL_DIFFERENCE)
    }
}

pub async fn request_card(server: &TestServer, request: &Value) -> CardImage {
    let response = server.post_json("/cards", request).await;
    assert_eq!(response.status(), 200);
    CardImage::decode(response.bytes().await.unwrap().into())
}

/// Compares the card for `request` with `snapshots/<name>.png`, which UPDATE_CARDS=1 rewrites.
pub async fn assert_card_snapshot(name: &str, request: Value) {
    let actual = request_card(&TestServer::start().await, &request).await;
    let file_name = format!("{name}.png");
    let snapshot_path = Path::new(env!("CARGO_MANIFEST_DIR"))
        .join("tests/api/cards/snapshots")
        .join(&file_name);
    if std::env::var_os("UPDATE_CARDS").is_some() {
        std::fs::write(&snapshot_path, &actual.png_bytes).unwrap();
    }

    let expected = CardImage::decode(std::fs::read(&snapshot_path).unwrap());
    if !actual.is_similar_to(&expected) {
        let actual_path = Path::new(env!("CARGO_TARGET_TMPDIR")).join(file_name);
        std::fs::write(&actual_path, &actual.png_bytes).unwrap();
        panic!("{actual_path:?} differs from {snapshot_path:?}; UPDATE_CARDS=1 accepts it");
    }
}
