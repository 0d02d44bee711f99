//! Finds US ZIP codes.

use super::assets::{Place, Region, ZipCode};
use super::folding::fold_words;
use super::prefix::find_by_prefix;
use super::{PlaceMatch, take_distinct};

const ZIP_LENGTH: usize = 5;
const ZIP_PLUS_4_LENGTH: usize = 9;

pub struct ZipCodeIndex {
    places: &'static [Place],
    zip_codes: Vec<ZipCode>,
    /// The folded names of the United States.
    country_keys: Vec<String>,
}

impl ZipCodeIndex {
    /// `zip_codes` must be in ascending order.
    pub fn new(places: &'static [Place], regions: &[Region], zip_codes: Vec<ZipCode>) -> Self {
        let us_region = regions
            .iter()
            .find(|region| region.country_code == "US")
            .expect("the gazetteer has a US region");
        let country_keys = us_region
            .country_names
            .iter()
            .map(|name| fold_words(name).concat())
            .collect();
        Self {
            places,
            zip_codes,
            country_keys,
        }
    }

    pub fn search(&self, query: &str) -> Vec<PlaceMatch> {
        let Some(prefix) = parse_zip_prefix(self.strip_country(query)) else {
            return Vec::new();
        };
        let zip_codes = find_by_prefix(&self.zip_codes, prefix, |zip_code| zip_code.code);
        take_distinct(zip_codes.map(|zip_code| PlaceMatch {
            name: self.places[zip_code.place_index].format_label(),
            lat: zip_code.lat,
            lon: zip_code.lon,
        }))
    }

    /// Removes the text after the last digit of `query` if it is a prefix of a country key.
    fn strip_country<'a>(&self, query: &'a str) -> &'a str {
        let head = query.trim_end_matches(|character: char| !character.is_ascii_digit());
        let suffix = fold_words(&query[head.len()..]).concat();
        let is_country = self.country_keys.iter().any(|key| key.starts_with(&suffix));
        if is_country { head } else { query }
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
