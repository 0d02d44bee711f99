//! Coordinates. These types have no `Debug` or `Display`, so they cannot be logged.

use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;

const GRID_POINTS_PER_DEGREE: f64 = 100.0;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct Position {
    /// Latitude in degrees.
    #[garde(custom(require_magnitude_at_most(90.0)))]
    #[param(minimum = -90, maximum = 90, example = 30.27)]
    lat: f64,
    /// Longitude in degrees.
    #[garde(custom(require_magnitude_at_most(180.0)))]
    #[param(minimum = -180, maximum = 180, example = -97.74)]
    lon: f64,
}

/// Rejects NaN, which garde's `range` rule accepts.
fn require_magnitude_at_most(limit: f64) -> impl FnOnce(&f64, &()) -> garde::Result {
    move |degrees, _context| {
        if (-limit..=limit).contains(degrees) {
            return Ok(());
        }
        let message = format!("must be a number from -{limit} to {limit}");
        Err(garde::Error::new(message))
    }
}

/// A position rounded to 0.01°, about 1 km. Nothing more precise reaches the weather service.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct GridPoint {
    lat_index: i16,
    lon_index: i16,
}

impl GridPoint {
    pub fn new(lat: f64, lon: f64) -> Self {
        let round_to_index = |degrees: f64| (degrees * GRID_POINTS_PER_DEGREE).round() as i16;
        Self {
            lat_index: round_to_index(lat),
            lon_index: round_to_index(lon),
        }
    }

    pub fn lat(self) -> f64 {
        f64::from(self.lat_index) / GRID_POINTS_PER_DEGREE
    }

    pub fn lon(self) -> f64 {
        f64::from(self.lon_index) / GRID_POINTS_PER_DEGREE
    }
}

impl From<Position> for GridPoint {
    fn from(position: Position) -> Self {
        Self::new(position.lat, position.lon)
    }
}
