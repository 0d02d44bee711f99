//! Finds US ZIP codes.

use super::assets::{Place, ZipCode};
use super::prefix::find_by_prefix;
use super::{PlaceMatch, take_distinct};

const ZIP_LENGTH: usize = 5;
const ZIP_PLUS_4_LENGTH: usize = 9;

pub struct ZipCodeIndex {
    places: &'static [Place],
    zip_codes: Vec<ZipCode>,
}

impl ZipCodeIndex {
    /// `zip_codes` must be in ascending order.
    pub fn new(places: &'static [Place], zip_codes: Vec<ZipCode>) -> Self {
        Self { places, zip_codes }
    }

    pub fn search(&self, query: &str) -> Vec<PlaceMatch> {
        let Some(prefix) = parse_zip_prefix(query) else {
            return Vec::new();
        };
        let zip_codes = find_by_prefix(&self.zip_codes, prefix, |zip_code| zip_code.code);
        take_distinct(zip_codes.map(|zip_code| PlaceMatch {
            name: self.places[zip_code.place_index].format_label(),
            lat: zip_code.lat,
            lon: zip_code.lon,
        }))
    }
}

/// Returns the ZIP code that follows the last letter of `query`, without its +4 part. A query
/// without letters may hold an incomplete code.
fn parse_zip_prefix(query: &str) -> Option<&str> {
    let tail = query.rsplit(char::is_alphabetic).next()?;
    let digits = tail
        .split(|character: char| !character.is_ascii_digit())
        .find(|digits| !digits.is_empty())?;
    match digits.len() {
        ZIP_LENGTH | ZIP_PLUS_4_LENGTH => Some(&digits[..ZIP_LENGTH]),
        ..ZIP_LENGTH if tail == query => Some(digits),
        _ => None,
    }
}
