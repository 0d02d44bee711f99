//! Resolves a qualifier, the state or country that follows a name in a query, to regions.

use std::ops::Range;

use super::assets::Region;
use super::folding::fold_words;
use super::prefix::find_by_prefix;

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum RegionMatch {
    None,
    Prefix,
    Exact,
}

struct QualifierEntry {
    key: String,
    region_indexes: Range<usize>,
}

impl QualifierEntry {
    fn new(qualifier: &str, region_indexes: Range<usize>) -> Self {
        Self {
            key: fold_words(qualifier).concat(),
            region_indexes,
        }
    }
}

pub struct RegionIndex {
    /// Every country, every region, and every region followed by its country, sorted by key.
    entries: Vec<QualifierEntry>,
    region_count: usize,
}

impl RegionIndex {
    /// `regions` must be ordered by country.
    pub fn new(regions: &[Region]) -> Self {
        let mut entries = Vec::new();
        let mut start = 0;
        for country in regions.chunk_by(|a, b| a.country_code == b.country_code) {
            for country_name in country[0].country_names.iter() {
                entries.push(QualifierEntry::new(
                    country_name,
                    start..start + country.len(),
                ));
            }
            start += country.len();
        }
        for (index, region) in regions.iter().enumerate() {
            for name in region.names.iter() {
                for country_name in region.country_names.iter().chain([""]) {
                    let qualifier = format!("{name} {country_name}");
                    entries.push(QualifierEntry::new(&qualifier, index..index + 1));
                }
            }
        }
        entries.sort_by(|a, b| a.key.cmp(&b.key));
        Self {
            entries,
            region_count: regions.len(),
        }
    }

    /// Returns how each region, by index, matches `words`, or `None` if no region does.
    pub fn match_qualifier(&self, words: &[String]) -> Option<Vec<RegionMatch>> {
        let key = words.concat();
        let entries: Vec<_> = find_by_prefix(&self.entries, &key, |entry| &entry.key).collect();
        if entries.is_empty() {
            return None;
        }
        let mut matches = vec![RegionMatch::None; self.region_count];
        for entry in &entries {
            matches[entry.region_indexes.clone()].fill(RegionMatch::Prefix);
        }
        for entry in entries.iter().take_while(|entry| entry.key == key) {
            matches[entry.region_indexes.clone()].fill(RegionMatch::Exact);
        }
        Some(matches)
    }

    /// Returns each region's weakest match to `qualifiers`, or `None` if none matches a region.
    /// Reduces from the right and skips a qualifier that would leave no region, such as a county.
    pub fn match_qualifiers(&self, qualifiers: &[Vec<String>]) -> Option<Vec<RegionMatch>> {
        qualifiers
            .iter()
            .rev()
            .filter_map(|words| self.match_qualifier(words))
            .reduce(|right, left| intersect_matches(&left, &right).unwrap_or(right))
    }
}

/// Returns each region's weaker match, or `None` if no region matches in both `left` and `right`.
fn intersect_matches(left: &[RegionMatch], right: &[RegionMatch]) -> Option<Vec<RegionMatch>> {
    let matches: Vec<_> = left.iter().zip(right).map(|(a, b)| *a.min(b)).collect();
    let has_match = matches.iter().any(|entry| *entry != RegionMatch::None);
    has_match.then_some(matches)
}
