//! Parses a response of the Open-Meteo forecast API.

use anyhow::{Context, anyhow, ensure};
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const FORECAST_HOUR_COUNT: i64 = 48;

pub struct Report {
    pub current: Reading,
    hours: Vec<ForecastHour>,
}

#[derive(Clone, Copy)]
pub struct Reading {
    pub temp_f: f64,
    pub dew_f: f64,
}

impl Reading {
    /// Returns `None` if a value is missing. Clamps the dew point to the temperature.
    fn from_values(temp_f: Option<f64>, dew_f: Option<f64>) -> Option<Self> {
        let temp_f = temp_f?;
        let dew_f = dew_f?.min(temp_f);
        Some(Self { temp_f, dew_f })
    }
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ForecastHour {
    /// The start of the hour, in UTC.
    time: DateTime<Utc>,
    temp_f: f64,
    /// The dew point, never above `tempF`.
    dew_f: f64,
}

impl Report {
    /// Errors quote nothing from `body`, which holds coordinates.
    pub fn parse(body: &[u8], now: DateTime<Utc>) -> anyhow::Result<Self> {
        let response: ResponseBody = serde_json::from_slice(body).map_err(|error| {
            let (category, line, column) = (error.classify(), error.line(), error.column());
            anyhow!("invalid response body: {category:?} error at line {line}, column {column}")
        })?;
        ensure!(
            response.current_units.are_fahrenheit() && response.hourly_units.are_fahrenheit(),
            "the response's unit is not °F"
        );

        let current = response.current;
        let report = Self {
            current: Reading::from_values(current.temperature_2m, current.dew_point_2m)
                .context("the current temperature_2m or dew_point_2m is null")?,
            hours: response.hourly.into_hours()?,
        };
        ensure!(
            !report.list_upcoming_hours(now).is_empty(),
            "the response has no values for the next {FORECAST_HOUR_COUNT} hours"
        );
        Ok(report)
    }

    pub fn list_upcoming_hours(&self, now: DateTime<Utc>) -> Vec<ForecastHour> {
        let period = now..now + TimeDelta::hours(FORECAST_HOUR_COUNT);
        let hours = self.hours.iter().filter(|hour| period.contains(&hour.time));
        hours.cloned().collect()
    }
}

#[derive(Deserialize)]
struct ResponseBody {
    current: CurrentValues,
    current_units: Units,
    hourly: HourlyValues,
    hourly_units: Units,
}

#[derive(Deserialize)]
struct CurrentValues {
    temperature_2m: Option<f64>,
    dew_point_2m: Option<f64>,
}

#[derive(Deserialize)]
struct HourlyValues {
    time: Vec<i64>,
    temperature_2m: Vec<Option<f64>>,
    dew_point_2m: Vec<Option<f64>>,
}

impl HourlyValues {
    /// Drops hours that lack a value.
    fn into_hours(self) -> anyhow::Result<Vec<ForecastHour>> {
        let row_count = self.time.len();
        ensure!(
            self.temperature_2m.len() == row_count && self.dew_point_2m.len() == row_count,
            "the hourly arrays differ in length"
        );
        let hours = (0..row_count).filter_map(|index| {
            let reading =
                Reading::from_values(self.temperature_2m[index], self.dew_point_2m[index])?;
            Some(ForecastHour {
                time: DateTime::from_timestamp(self.time[index], 0)?,
                temp_f: reading.temp_f,
                dew_f: reading.dew_f,
            })
        });
        Ok(hours.collect())
    }
}

#[derive(Deserialize)]
struct Units {
    temperature_2m: String,
    dew_point_2m: String,
}

impl Units {
    fn are_fahrenheit(&self) -> bool {
        self.temperature_2m == "°F" && self.dew_point_2m == "°F"
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::weather::service::CACHE_TIME_TO_LIVE;
    use crate::weather::upstream::REQUESTED_HOUR_COUNT;

    /// Returns a report with the hours that the upstream request asks for.
    fn build_report(first_hour: DateTime<Utc>) -> Report {
        let (temp_f, dew_f) = (80.0, 60.0);
        let hours = (0..REQUESTED_HOUR_COUNT).map(|index| ForecastHour {
            time: first_hour + TimeDelta::hours(index),
            temp_f,
            dew_f,
        });
        Report {
            current: Reading { temp_f, dew_f },
            hours: hours.collect(),
        }
    }

    fn parse_time(text: &str) -> DateTime<Utc> {
        text.parse().unwrap()
    }

    #[test]
    fn report_cached_across_an_hour_boundary_has_48_future_hours() {
        let report = build_report(parse_time("2026-07-01T14:00:00Z"));
        let expires_at = parse_time("2026-07-01T14:59:59Z") + CACHE_TIME_TO_LIVE;

        let hours = report.list_upcoming_hours(expires_at);

        assert_eq!(hours.len(), 48);
        assert_eq!(hours[0].time, parse_time("2026-07-01T16:00:00Z"));
    }

    #[test]
    fn hour_that_starts_now_is_the_first_of_48() {
        let now = parse_time("2026-07-01T14:00:00Z");

        let hours = build_report(now).list_upcoming_hours(now);

        assert_eq!(hours.len(), 48);
        assert_eq!(hours[0].time, now);
    }
}
