//! Splits a query into a name and qualifiers, and ranks the places that match.

use super::assets::{Place, Region};
use super::folding::{build_name_key, fold_words};
use super::name_index::{NameEntry, NameIndex};
use super::regions::{RegionIndex, RegionMatch};
use super::{PlaceMatch, take_distinct};

const US_FACTOR: f64 = 3.0;
const ALIAS_FACTOR: f64 = 0.1;
const PREFIX_FACTOR: f64 = 0.02;

/// Shorter prefixes match some alias of nearly every large city.
const MIN_ALIAS_PREFIX_LENGTH: usize = 5;

/// Candidates rank by tier, best first, then by score.
#[derive(PartialEq, Eq, PartialOrd, Ord)]
enum Tier {
    /// "Franklin OH" for Franklin.
    NameInRegion,
    /// "Franklin Pa" for Franklin Park.
    Unqualified,
    /// "Franklin OH" for Columbus, by an alias, or for Franklin Furnace, by a prefix.
    VariantInRegion,
    /// "Franklin Ohi" for Franklin.
    NameInRegionPrefix,
    /// "Franklin Ohi" for Columbus.
    VariantInRegionPrefix,
}

struct Candidate {
    tier: Tier,
    score: f64,
    place: &'static Place,
}

impl Candidate {
    fn new(tier: Tier, entry: &NameEntry, key: &str) -> Self {
        let factor = if *entry.key == *key {
            1.0
        } else {
            PREFIX_FACTOR
        };
        Self {
            tier,
            score: entry.weight * factor,
            place: entry.place,
        }
    }
}

pub struct NameSearch {
    names: NameIndex,
    aliases: NameIndex,
    regions: RegionIndex,
}

impl NameSearch {
    pub fn new(places: &'static [Place], regions: &[Region]) -> Self {
        let mut names = Vec::with_capacity(places.len());
        let mut aliases = Vec::new();
        for place in places {
            let mut weight = f64::from(place.population);
            if regions[place.region_index].country_code == "US" {
                weight *= US_FACTOR;
            }
            names.push(NameEntry::new(place.name, place, weight));
            for alias in place.aliases.iter() {
                aliases.push(NameEntry::new(alias, place, weight * ALIAS_FACTOR));
            }
        }
        Self {
            names: NameIndex::new(names),
            aliases: NameIndex::new(aliases),
            regions: RegionIndex::new(regions),
        }
    }

    pub fn search(&self, query: &str) -> Vec<PlaceMatch> {
        let mut candidates = self.find_candidates(query);
        candidates.sort_by(|a, b| a.tier.cmp(&b.tier).then(b.score.total_cmp(&a.score)));
        take_distinct(candidates.iter().map(|Candidate { place, .. }| PlaceMatch {
            name: place.format_label(),
            lat: place.lat,
            lon: place.lon,
        }))
    }

    fn find_candidates(&self, query: &str) -> Vec<Candidate> {
        let segments: Vec<Vec<String>> = query
            .split(',')
            .map(fold_words)
            .filter(|words| !words.is_empty())
            .collect();
        let Some((words, qualifiers)) = segments.split_first() else {
            return Vec::new();
        };

        if let Some(regions) = self.regions.match_qualifiers(qualifiers) {
            let key = build_name_key(words);
            return self.find_in_regions(self.names.find_prefixed(&key), &key, &regions);
        }

        // Without a comma, a qualifier can start at any word.
        let mut candidates = self.find_unqualified(words);
        for name_length in 1..words.len() {
            let (name, qualifier) = words.split_at(name_length);
            if let Some(regions) = self.regions.match_qualifier(qualifier) {
                let key = build_name_key(name);
                let names = self.names.find_exact(&key);
                candidates.extend(self.find_in_regions(names, &key, &regions));
            }
        }
        candidates
    }

    fn find_unqualified(&self, words: &[String]) -> Vec<Candidate> {
        // A final "st" is either an abbreviation of "saint" or the start of "Stockholm".
        let (leading_words, last_word) = words.split_at(words.len() - 1);
        let mut keys = vec![
            build_name_key(words),
            build_name_key(leading_words) + &last_word[0],
        ];
        keys.dedup();

        let mut candidates = Vec::new();
        for key in &keys {
            let build_candidate = |entry| Candidate::new(Tier::Unqualified, entry, key);
            candidates.extend(self.names.find_exact(key).map(build_candidate));
            candidates.extend(self.names.find_top_prefixed(key).map(build_candidate));
            candidates.extend(self.aliases.find_exact(key).map(build_candidate));
            if key.len() >= MIN_ALIAS_PREFIX_LENGTH {
                candidates.extend(self.aliases.find_top_prefixed(key).map(build_candidate));
            }
        }
        candidates
    }

    /// Returns those of `names`, and of the aliases that equal `key`, that lie in `regions`.
    fn find_in_regions<'a>(
        &self,
        names: impl Iterator<Item = &'a NameEntry>,
        key: &str,
        regions: &[RegionMatch],
    ) -> Vec<Candidate> {
        let names = names.map(|entry| (entry, *entry.key == *key));
        let aliases = self.aliases.find_exact(key).map(|entry| (entry, false));
        names
            .chain(aliases)
            .filter_map(|(entry, is_exact_name)| {
                let tier = match (regions[entry.place.region_index], is_exact_name) {
                    (RegionMatch::Exact, true) => Tier::NameInRegion,
                    (RegionMatch::Exact, false) => Tier::VariantInRegion,
                    (RegionMatch::Prefix, true) => Tier::NameInRegionPrefix,
                    (RegionMatch::Prefix, false) => Tier::VariantInRegionPrefix,
                    (RegionMatch::None, _) => return None,
                };
                Some(Candidate::new(tier, entry, key))
            })
            .collect()
    }
}
