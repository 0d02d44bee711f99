//! The wording and colours of weather conditions.

use crate::cards::graphics::Color;
use crate::cards::request::{CardRequest, TemperatureUnit};

/// Above this heat score, running is not recommended.
pub const SCORE_CAP: f64 = 180.0;

/// The highest score of each band, and its colour.
pub const SCORE_BANDS: [(f64, Color); 5] = [
    (100.0, Color::BLUE),
    (130.0, Color::GREEN),
    (160.0, Color::YELLOW),
    (SCORE_CAP, Color::ORANGE),
    (f64::INFINITY, Color::RED),
];

pub fn is_above_cap(request: &CardRequest) -> bool {
    request
        .conditions
        .is_some_and(|conditions| conditions.score > SCORE_CAP)
}

pub fn get_score_color(score: f64) -> Color {
    SCORE_BANDS[SCORE_BANDS.partition_point(|(max_score, _)| score > *max_score)].1
}

/// Formats `number` with at most one decimal and a typographic minus sign.
pub fn format_number(number: f64) -> String {
    let rounded = (number * 10.0).round() / 10.0;
    let sign = if rounded < 0.0 { "−" } else { "" };
    format!("{sign}{}", rounded.abs())
}

/// Formats whole degrees of `unit`. Halves round towards positive infinity, as in the app.
pub fn format_temperature(degrees_f: f64, unit: TemperatureUnit) -> String {
    let (degrees, symbol) = match unit {
        TemperatureUnit::Fahrenheit => (degrees_f, "°F"),
        TemperatureUnit::Celsius => ((degrees_f - 32.0) * 5.0 / 9.0, "°C"),
    };
    format_number((degrees + 0.5).floor()) + symbol
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn number_has_at_most_one_decimal() {
        assert_eq!(
            [152.0, 6.5, 3.75, 9.96].map(format_number),
            ["152", "6.5", "3.8", "10"]
        );
    }

    #[test]
    fn temperature_just_below_freezing_is_not_negative_zero() {
        assert_eq!(format_temperature(31.5, TemperatureUnit::Celsius), "0°C");
    }

    #[test]
    fn score_on_a_boundary_belongs_to_the_cooler_band() {
        assert_eq!(
            [100.0, 180.0, 180.1].map(get_score_color),
            [Color::BLUE, Color::ORANGE, Color::RED]
        );
    }
}
