//! Finds places by a name key or by its prefix.

use super::MAX_RESULT_COUNT;
use super::assets::Place;
use super::folding::{build_name_key, fold_words};
use super::prefix::find_by_prefix;

const SUBSET_MIN_WEIGHTS: [f64; 4] = [1_000_000.0, 250_000.0, 50_000.0, 10_000.0];

#[derive(Clone)]
pub struct NameEntry {
    pub key: Box<str>,
    pub place: &'static Place,
    pub weight: f64,
}

impl NameEntry {
    pub fn new(name: &str, place: &'static Place, weight: f64) -> Self {
        let key = build_name_key(&fold_words(name)).into();
        Self { key, place, weight }
    }
}

pub struct NameIndex {
    /// Sorted by key.
    entries: Vec<NameEntry>,
    /// The entries that reach each of `SUBSET_MIN_WEIGHTS`. A short prefix has enough matches in a
    /// small subset, so its lookup ranks tens of entries, not thousands.
    subsets: [Vec<NameEntry>; SUBSET_MIN_WEIGHTS.len()],
}

impl NameIndex {
    pub fn new(mut entries: Vec<NameEntry>) -> Self {
        entries.sort_by(|a, b| a.key.cmp(&b.key));
        let subsets = SUBSET_MIN_WEIGHTS.map(|min_weight| {
            let subset = entries.iter().filter(|entry| entry.weight >= min_weight);
            subset.cloned().collect()
        });
        Self { entries, subsets }
    }

    pub fn find_exact(&self, key: &str) -> impl Iterator<Item = &NameEntry> {
        self.find_prefixed(key)
            .take_while(|entry| entry.key.len() == key.len())
    }

    pub fn find_prefixed(&self, prefix: &str) -> impl Iterator<Item = &NameEntry> {
        find_entries(&self.entries, prefix)
    }

    /// Yields a subset of `find_prefixed` that includes its `MAX_RESULT_COUNT` highest weights.
    pub fn find_top_prefixed(&self, prefix: &str) -> impl Iterator<Item = &NameEntry> {
        let sufficient_subset = self
            .subsets
            .iter()
            .find(|subset| find_entries(subset, prefix).count() >= MAX_RESULT_COUNT);
        find_entries(sufficient_subset.unwrap_or(&self.entries), prefix)
    }
}

fn find_entries<'a>(entries: &'a [NameEntry], prefix: &str) -> impl Iterator<Item = &'a NameEntry> {
    find_by_prefix(entries, prefix, |entry| &entry.key)
}
