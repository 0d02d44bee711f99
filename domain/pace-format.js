import { convertRepDistanceToMiles, METERS_PER_MILE } from './distances.js';
import { formatDuration } from './duration.js';

export const PACE_UNITS = {
  mi: { name: 'mile', meters: METERS_PER_MILE },
  km: { name: 'kilometer', meters: 1000 },
};

/** Up to this rep distance, a target rounded to whole seconds would lose much of its range. */
const MAX_TENTHS_TARGET_DISTANCE_M = 400;

export function formatPace(secPerMile, unit) {
  return formatDuration((secPerMile * PACE_UNITS[unit].meters) / METERS_PER_MILE);
}

/** Formats "6:24–6:36", without the unit. */
export function formatPaceRange({ fastSecPerMile, slowSecPerMile }, unit) {
  return `${formatPace(fastSecPerMile, unit)}–${formatPace(slowSecPerMile, unit)}`;
}

/** Formats the seconds per 400 m to one decimal. */
export function formatSplit(secPerMile) {
  return ((secPerMile * 400) / METERS_PER_MILE).toFixed(1);
}

/** Formats "95.5–98.3 s /400 m". */
export function formatSplitRange({ fastSecPerMile, slowSecPerMile }) {
  return `${formatSplit(fastSecPerMile)}–${formatSplit(slowSecPerMile)} s /400 m`;
}

/** The fastest and slowest time for one rep of `repDistanceM` within `band`. */
export function calculateRepTarget(band, repDistanceM) {
  const miles = convertRepDistanceToMiles(repDistanceM);
  return { fastSeconds: band.fastSecPerMile * miles, slowSeconds: band.slowSecPerMile * miles };
}

/** Formats "4:58–5:06", or "47.7–49.1 s" for a short rep. */
export function formatRepTarget(band, repDistanceM) {
  const { fastSeconds, slowSeconds } = calculateRepTarget(band, repDistanceM);
  return repDistanceM <= MAX_TENTHS_TARGET_DISTANCE_M
    ? `${fastSeconds.toFixed(1)}–${slowSeconds.toFixed(1)} s`
    : `${formatDuration(fastSeconds)}–${formatDuration(slowSeconds)}`;
}

/** Words `band` for a screen reader: "6:24 to 6:36 per mile, 95.5 to 98.3 seconds per 400 meters". */
export function describePaceRange({ fastSecPerMile, slowSecPerMile }, unit) {
  const pace = `${formatPace(fastSecPerMile, unit)} to ${formatPace(slowSecPerMile, unit)}`;
  const split = `${formatSplit(fastSecPerMile)} to ${formatSplit(slowSecPerMile)}`;
  return `${pace} per ${PACE_UNITS[unit].name}, ${split} seconds per 400 meters`;
}
