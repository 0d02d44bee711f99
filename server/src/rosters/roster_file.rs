//! The structure of a roster file.
//!
//! IDs and timestamps stay strings, so that a roster reads back exactly as it was published.
//! Unknown fields are dropped, not stored.

use std::collections::HashSet;

use chrono::DateTime;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::fmt::Hyphenated;

use crate::validation::{reject_nul, require_condition};

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterFile {
    #[garde(range(equal = 1))]
    #[schema(minimum = 1, maximum = 1)]
    version: u32,
    #[garde(custom(validate_timestamp))]
    #[schema(format = DateTime)]
    exported_at: String,
    #[garde(length(max = 200), custom(validate_unique_ids), dive)]
    #[schema(max_items = 200)]
    athletes: Vec<Athlete>,
}

#[derive(Deserialize, Serialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Athlete {
    #[garde(custom(validate_uuid))]
    #[schema(format = Uuid)]
    id: String,
    #[garde(length(chars, max = 60), custom(reject_blank), custom(reject_nul))]
    #[schema(min_length = 1, max_length = 60)]
    name: String,
    #[garde(inner(length(chars, max = 40), custom(reject_nul)))]
    #[schema(max_length = 40)]
    group: Option<String>,
    #[garde(skip)]
    pr_distance: PrDistance,
    #[garde(range(min = 1, max = 86400))]
    #[schema(minimum = 1, maximum = 86400)]
    pr_seconds: u32,
    #[garde(custom(validate_timestamp))]
    #[schema(format = DateTime)]
    created_at: String,
    #[garde(custom(validate_timestamp))]
    #[schema(format = DateTime)]
    updated_at: String,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum PrDistance {
    #[serde(rename = "5000m")]
    Meters5000,
    #[serde(rename = "3200m")]
    Meters3200,
    #[serde(rename = "3000m")]
    Meters3000,
    #[serde(rename = "1600m")]
    Meters1600,
    Mile,
    #[serde(rename = "1500m")]
    Meters1500,
    #[serde(rename = "5mi")]
    Miles5,
    #[serde(rename = "10k")]
    Kilometers10,
    Half,
    Marathon,
}

fn validate_unique_ids(athletes: &[Athlete], _context: &()) -> garde::Result {
    let ids: HashSet<_> = athletes
        .iter()
        .map(|athlete| athlete.id.to_ascii_lowercase())
        .collect();
    require_condition(ids.len() == athletes.len(), "contains a duplicate id")
}

fn validate_uuid(text: &str, _context: &()) -> garde::Result {
    require_condition(text.parse::<Hyphenated>().is_ok(), "expected a UUID")
}

fn validate_timestamp(text: &str, _context: &()) -> garde::Result {
    const MAX_LENGTH: usize = "2000-01-01T00:00:00.000000000+00:00".len();

    require_condition(
        text.len() <= MAX_LENGTH && DateTime::parse_from_rfc3339(text).is_ok(),
        "expected an RFC 3339 timestamp",
    )
}

fn reject_blank(text: &str, _context: &()) -> garde::Result {
    require_condition(!text.trim().is_empty(), "is blank")
}
