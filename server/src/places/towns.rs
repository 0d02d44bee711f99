//! Finds the town for a position.

use super::assets::Place;

const EARTH_RADIUS_KM: f64 = 6371.0;
const MAX_DISTANCE_KM: f64 = 50.0;

// A town's radius is estimated from the square root of its population.
const RADIUS_KM_PER_SQRT_POPULATION: f64 = 0.04;
const MIN_RADIUS_KM: f64 = 2.0;
const MIN_POPULATION: u32 = 500;

pub struct TownIndex {
    /// Sorted by latitude.
    towns: Vec<&'static Place>,
}

impl TownIndex {
    pub fn new(places: &'static [Place]) -> Self {
        let mut towns: Vec<_> = places.iter().filter(|place| place.is_town).collect();
        towns.sort_by(|a, b| a.lat.total_cmp(&b.lat));
        Self { towns }
    }

    /// Of the towns whose radius covers the position, returns the one that is nearest relative to
    /// its size: in a city, the nearest centre is often a suburb's. If no town covers the position,
    /// returns the nearest within `MAX_DISTANCE_KM`.
    pub fn find_town(&self, lat: f64, lon: f64) -> Option<&'static Place> {
        let nearby_towns = self.find_nearby_towns(lat, lon);
        let covering_town = nearby_towns
            .iter()
            .filter(|town| town.covers_position())
            .min_by(|a, b| {
                a.get_relative_distance()
                    .total_cmp(&b.get_relative_distance())
            });
        let nearest_town = nearby_towns
            .iter()
            .min_by(|a, b| a.distance_km.total_cmp(&b.distance_km));
        covering_town.or(nearest_town).map(|town| town.place)
    }

    fn find_nearby_towns(&self, lat: f64, lon: f64) -> Vec<NearbyTown> {
        let max_lat_offset = (MAX_DISTANCE_KM / EARTH_RADIUS_KM).to_degrees();
        let start = self
            .towns
            .partition_point(|place| place.lat < lat - max_lat_offset);
        self.towns[start..]
            .iter()
            .take_while(|place| place.lat <= lat + max_lat_offset)
            .map(|place| NearbyTown {
                place,
                distance_km: calculate_distance_km(place, lat, lon),
            })
            .filter(|town| town.distance_km <= MAX_DISTANCE_KM)
            .collect()
    }
}

struct NearbyTown {
    place: &'static Place,
    distance_km: f64,
}

impl NearbyTown {
    fn covers_position(&self) -> bool {
        self.distance_km <= self.estimate_radius_km().max(MIN_RADIUS_KM)
    }

    fn get_relative_distance(&self) -> f64 {
        self.distance_km / self.estimate_radius_km()
    }

    fn estimate_radius_km(&self) -> f64 {
        let population = self.place.population.max(MIN_POPULATION);
        RADIUS_KM_PER_SQRT_POPULATION * f64::from(population).sqrt()
    }
}

/// The haversine formula.
fn calculate_distance_km(place: &Place, lat: f64, lon: f64) -> f64 {
    let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
    let lon_scale = lat.to_radians().cos() * place.lat.to_radians().cos();
    let angle_haversine = haversine(place.lat - lat) + lon_scale * haversine(place.lon - lon);
    2.0 * EARTH_RADIUS_KM * angle_haversine.sqrt().asin()
}
