import { convertRepDistanceToMiles } from './distances.js';

export const VERDICT_TOLERANCE_SEC_PER_MILE = 1;

/** Returns "hot" for a rep faster than the band, "cold" for a slower one, and otherwise "hit". */
export function getRepVerdict(seconds, repDistanceM, { fastSecPerMile, slowSecPerMile }) {
  const secPerMile = seconds / convertRepDistanceToMiles(repDistanceM);
  if (secPerMile < fastSecPerMile - VERDICT_TOLERANCE_SEC_PER_MILE) return 'hot';
  if (secPerMile > slowSecPerMile + VERDICT_TOLERANCE_SEC_PER_MILE) return 'cold';
  return 'hit';
}
