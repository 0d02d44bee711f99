import { listPrDistances, METERS_PER_MILE, PR_DISTANCES } from './distances.js';
import { calculateHeat } from './heat.js';
import { REP_BANDS, ZONES } from './zones.js';

export const RIEGEL_EXPONENT = 1.06;
const RACE_RANGE_RATIO = 0.01;
const SECONDS_PER_HOUR = 3600;

/** Riegel's prediction of the time for `targetMeters` from `seconds` over `meters`. */
export function predictSeconds(seconds, meters, targetMeters) {
  return seconds * (targetMeters / meters) ** RIEGEL_EXPONENT;
}

/** P60: the pace, in seconds per mile, of the equivalent race that lasts one hour. */
export function calculateP60({ prDistance, prSeconds }) {
  const oneHourMeters =
    PR_DISTANCES[prDistance].meters * (SECONDS_PER_HOUR / prSeconds) ** (1 / RIEGEL_EXPONENT);
  return (SECONDS_PER_HOUR / oneHourMeters) * METERS_PER_MILE;
}

function calculateHeatFactor(conditions, penaltyScale) {
  return conditions ? 1 + (calculateHeat(conditions).penaltyPct / 100) * penaltyScale : 1;
}

/**
 * The heat-adjusted range of `zone`. Null `conditions` give the unadjusted range.
 * `pointSecPerMile` is null outside the threshold zones.
 */
export function calculateZonePace(pr, conditions, repBand, zone) {
  const { fast, slow, isThreshold } = ZONES[zone];
  const { penaltyScale, zonePosition } = REP_BANDS[repBand];
  const heatFactor = calculateHeatFactor(conditions, isThreshold ? penaltyScale : 1);
  const adjustedP60 = calculateP60(pr) * heatFactor;
  return {
    zone,
    fastSecPerMile: adjustedP60 * fast,
    slowSecPerMile: adjustedP60 * slow,
    pointSecPerMile: isThreshold ? adjustedP60 * (fast + (slow - fast) * zonePosition) : null,
  };
}

export function calculateZonePaces(pr, conditions, repBand) {
  return Object.keys(ZONES).map((zone) => calculateZonePace(pr, conditions, repBand, zone));
}

/** Predictions for the four road distances at the full penalty; empty for a track PR. */
export function calculateRacePaces({ prDistance, prSeconds }, conditions) {
  const { meters, surface } = PR_DISTANCES[prDistance];
  if (surface !== 'road') return [];

  return listPrDistances('road').map((distance) => {
    const raceMeters = PR_DISTANCES[distance].meters;
    const finishSeconds =
      predictSeconds(prSeconds, meters, raceMeters) * calculateHeatFactor(conditions, 1);
    const pointSecPerMile = (finishSeconds / raceMeters) * METERS_PER_MILE;
    return {
      distance,
      finishSeconds,
      pointSecPerMile,
      fastSecPerMile: pointSecPerMile * (1 - RACE_RANGE_RATIO),
      slowSecPerMile: pointSecPerMile * (1 + RACE_RANGE_RATIO),
    };
  });
}
