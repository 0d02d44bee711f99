//! The records of `assets/gazetteer/`, which is compiled into the binary.

use std::io::read_to_string;
use std::str::{FromStr, Split};
use std::sync::LazyLock;

use flate2::read::GzDecoder;

/// In descending order of population.
pub static PLACES: LazyLock<Vec<Place>> = LazyLock::new(read_places);

pub struct Place {
    pub name: &'static str,
    /// The state or country that follows `name` in a label.
    suffix: &'static str,
    pub region_index: usize,
    pub lat: f64,
    pub lon: f64,
    pub population: u32,
    /// False for neighbourhoods and postal names, which never label a position.
    pub is_town: bool,
    pub aliases: NameList,
}

impl Place {
    pub fn format_label(&self) -> String {
        [self.name, self.suffix].join(", ")
    }
}

/// A state, province or other first-level division of a country.
pub struct Region {
    pub country_code: &'static str,
    pub country_names: NameList,
    pub names: NameList,
}

pub struct ZipCode {
    pub code: &'static str,
    pub place_index: usize,
    pub lat: f64,
    pub lon: f64,
}

/// Names separated by `|`.
pub struct NameList(&'static str);

impl NameList {
    pub fn iter(&self) -> impl Iterator<Item = &'static str> {
        self.0.split_terminator('|')
    }
}

fn read_places() -> Vec<Place> {
    read_rows(include_bytes!("../../assets/gazetteer/places.tsv.gz"))
        .map(|mut row| Place {
            name: row.read_field(),
            suffix: row.read_field(),
            region_index: row.parse_field(),
            lat: row.parse_field(),
            lon: row.parse_field(),
            population: row.parse_field(),
            is_town: row.parse_field(),
            aliases: NameList(row.read_field()),
        })
        .collect()
}

/// Returns the regions, ordered by country.
pub fn read_regions() -> Vec<Region> {
    read_rows(include_bytes!("../../assets/gazetteer/regions.tsv.gz"))
        .map(|mut row| Region {
            country_code: row.read_field(),
            country_names: NameList(row.read_field()),
            names: NameList(row.read_field()),
        })
        .collect()
}

/// Returns the ZIP codes in ascending order.
pub fn read_zip_codes() -> Vec<ZipCode> {
    read_rows(include_bytes!("../../assets/gazetteer/zip-codes.tsv.gz"))
        .map(|mut row| ZipCode {
            code: row.read_field(),
            place_index: row.parse_field(),
            lat: row.parse_field(),
            lon: row.parse_field(),
        })
        .collect()
}

/// Leaks the decompressed text, which the records borrow for the life of the process.
fn read_rows(gzip: &[u8]) -> impl Iterator<Item = Row> {
    let text = read_to_string(GzDecoder::new(gzip)).expect("asset should be gzipped UTF-8");
    text.leak().lines().map(|line| Row(line.split('\t')))
}

struct Row(Split<'static, char>);

impl Row {
    fn read_field(&mut self) -> &'static str {
        self.0.next().expect("asset row should have another field")
    }

    fn parse_field<T: FromStr<Err: std::fmt::Debug>>(&mut self) -> T {
        let field = self.read_field();
        field.parse().expect("asset field should match its type")
    }
}
