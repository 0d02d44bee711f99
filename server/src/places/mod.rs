//! The gazetteer, and `GET /places`.

mod assets;
mod folding;
mod name_index;
mod prefix;
mod regions;
mod search;
mod towns;
mod zip_codes;

use std::sync::LazyLock;

use axum::Json;
use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::assets::{PLACES, Place};
use self::search::NameSearch;
use self::towns::TownIndex;
use self::zip_codes::ZipCodeIndex;
use crate::extract::ValidQuery;

const MAX_RESULT_COUNT: usize = 8;

pub fn build_router(gazetteer: &'static Gazetteer) -> OpenApiRouter {
    OpenApiRouter::new()
        .routes(routes!(search_places))
        .with_state(gazetteer)
}

pub struct Gazetteer {
    names: NameSearch,
    zip_codes: ZipCodeIndex,
    towns: TownIndex,
}

impl Gazetteer {
    /// Returns the process's gazetteer. The first call builds it.
    pub fn load() -> &'static Self {
        static GAZETTEER: LazyLock<Gazetteer> = LazyLock::new(|| {
            let regions = assets::read_regions();
            Gazetteer {
                names: NameSearch::new(&PLACES, &regions),
                zip_codes: ZipCodeIndex::new(&PLACES, &regions, assets::read_zip_codes()),
                towns: TownIndex::new(&PLACES),
            }
        });
        &GAZETTEER
    }

    /// Returns the label of the town that contains the position, or else of the nearest one.
    pub fn find_town_label(&self, lat: f64, lon: f64) -> Option<String> {
        self.towns.find_town(lat, lon).map(Place::format_label)
    }

    fn search(&self, query: &str) -> Vec<PlaceMatch> {
        let zip_code_matches = self.zip_codes.search(query);
        if zip_code_matches.is_empty() {
            self.names.search(query)
        } else {
            zip_code_matches
        }
    }
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct PlacesQuery {
    /// A town with an optional state or country, or a US ZIP code. It may be incomplete.
    #[garde(length(chars, max = 100), custom(require_text))]
    #[param(min_length = 1, max_length = 100, example = "Eugene, OR")]
    q: String,
}

fn require_text(value: &str, _context: &()) -> garde::Result {
    if value.trim().is_empty() {
        return Err(garde::Error::new("must not be blank"));
    }
    Ok(())
}

#[derive(Serialize, ToSchema)]
#[schema(as = Place)]
struct PlaceMatch {
    /// The town with its US state or its country.
    #[schema(example = "Eugene, OR")]
    name: String,
    lat: f64,
    lon: f64,
}

/// Returns the first `MAX_RESULT_COUNT` candidates with distinct names.
fn take_distinct(candidates: impl Iterator<Item = PlaceMatch>) -> Vec<PlaceMatch> {
    let mut matches: Vec<PlaceMatch> = Vec::with_capacity(MAX_RESULT_COUNT);
    for candidate in candidates {
        if matches.iter().all(|other| other.name != candidate.name) {
            matches.push(candidate);
        }
        if matches.len() == MAX_RESULT_COUNT {
            break;
        }
    }
    matches
}

/// Search for a town or a US ZIP code.
#[utoipa::path(get, path = "/places", tag = "weather", params(PlacesQuery), responses(
    (status = OK, description = "Up to 8 matches, best first", body = Vec<PlaceMatch>),
))]
async fn search_places(
    State(gazetteer): State<&'static Gazetteer>,
    ValidQuery(query): ValidQuery<PlacesQuery>,
) -> Json<Vec<PlaceMatch>> {
    Json(gazetteer.search(&query.q))
}
