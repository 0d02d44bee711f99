import { array, number, object, string } from 'yup';
import { hasHourPassed, MS_PER_HOUR } from './forecast.js';
import { timestampSchema } from './schemas.js';

const REFRESH_AGE_MS = MS_PER_HOUR / 2;
const OUTDATED_AGE_MS = 3 * MS_PER_HOUR;

const readingSchema = object({ tempF: number().required(), dewF: number().required() });

export const conditionsSnapshotSchema = readingSchema.shape({ attribution: string().nullable() });

/** The conditions that paces are adjusted for. */
export const conditionsSchema = conditionsSnapshotSchema.shape({
  source: string().oneOf(['now', 'forecast', 'search', 'manual']).required(),
  placeName: string().nullable(),
  lat: number().nullable(),
  lon: number().nullable(),
  forecastHour: timestampSchema.nullable(),
  fetchedAt: timestampSchema.required(),
});

/** One fetch of a location's current weather and hourly forecast. */
export const weatherReportSchema = object({
  placeName: string().nullable(),
  lat: number().required(),
  lon: number().required(),
  current: readingSchema.required(),
  hours: array(readingSchema.shape({ time: timestampSchema.required() })).required(),
  attribution: string().nullable(),
  fetchedAt: timestampSchema.required(),
});

/** Rounds to two decimals, about 1 km, so that an exact position never leaves the phone. */
export function roundCoordinates({ lat, lon }) {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function isReportForPlace(report, place) {
  const { lat, lon } = roundCoordinates(place);
  return report.placeName === place.name && report.lat === lat && report.lon === lon;
}

/** Rounds to whole degrees, so that the displayed temperature and dew point sum to the score. */
export function roundReading({ tempF, dewF }) {
  return { tempF: Math.round(tempF), dewF: Math.round(dewF) };
}

export function buildManualConditions({ tempF, dewF }, nowMs) {
  return { source: 'manual', tempF, dewF, fetchedAt: new Date(nowMs).toISOString() };
}

/** Builds conditions from the forecast `hour` of `report`, or from its current weather if absent. */
export function buildFetchedConditions(source, report, hour) {
  const { placeName, lat, lon, attribution, fetchedAt } = report;
  const { tempF, dewF } = hour ?? report.current;
  const forecastHour = hour?.time ?? null;
  return { source, placeName, lat, lon, forecastHour, tempF, dewF, attribution, fetchedAt };
}

function isForPassedHour({ forecastHour }, nowMs) {
  return Boolean(forecastHour) && hasHourPassed(forecastHour, nowMs);
}

export function isOutdated(conditions, nowMs) {
  const ageMs = nowMs - Date.parse(conditions.fetchedAt);
  return ageMs > OUTDATED_AGE_MS || isForPassedHour(conditions, nowMs);
}

export function needsRefresh(conditions, nowMs) {
  if (!conditions || conditions.source === 'manual' || isForPassedHour(conditions, nowMs)) {
    return false;
  }
  return nowMs - Date.parse(conditions.fetchedAt) > REFRESH_AGE_MS;
}

/** Updates `conditions` from a newer `report`. They are unchanged if it lacks their hour. */
export function refreshConditions(conditions, report) {
  if (!conditions.forecastHour) return buildFetchedConditions(conditions.source, report);
  const hour = report.hours.find(({ time }) => time === conditions.forecastHour);
  return hour ? buildFetchedConditions(conditions.source, report, hour) : conditions;
}

/** The part of `conditions` that a session keeps, or null without conditions. */
export function getConditionsSnapshot(conditions) {
  if (!conditions) return null;
  const { tempF, dewF, attribution = null } = conditions;
  return { tempF, dewF, attribution };
}
