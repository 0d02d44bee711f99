import { METERS_PER_MILE, PR_DISTANCES } from './distances.js';
import { formatDuration, parseDuration } from './duration.js';
import { predictSeconds } from './paces.js';

/** Inclusive bounds on the mile time that a PR is equivalent to. */
const MIN_EQUIVALENT_MILE_SECONDS = 180;
const MAX_EQUIVALENT_MILE_SECONDS = 480;

/** The inclusive range of whole-second times accepted for `prDistance`. */
export function getPrRange(prDistance) {
  const { meters } = PR_DISTANCES[prDistance];
  return {
    minSeconds: Math.ceil(predictSeconds(MIN_EQUIVALENT_MILE_SECONDS, METERS_PER_MILE, meters)),
    maxSeconds: Math.floor(predictSeconds(MAX_EQUIVALENT_MILE_SECONDS, METERS_PER_MILE, meters)),
  };
}

export function isPrInRange({ prDistance, prSeconds }) {
  const { minSeconds, maxSeconds } = getPrRange(prDistance);
  return prSeconds >= minSeconds && prSeconds <= maxSeconds;
}

export function describePrRange(prDistance) {
  const { minSeconds, maxSeconds } = getPrRange(prDistance);
  const range = `${formatDuration(minSeconds)} to ${formatDuration(maxSeconds)}`;
  return `Dewsplit covers ${PR_DISTANCES[prDistance].label} times from ${range}.`;
}

/** Reads a typed PR. Returns `{ pr }`, or `{ error }` with a message for the user. */
export function parsePr(prDistance, timeText) {
  if (timeText.trim() === '') return { error: 'Enter a time.' };

  const seconds = parseDuration(timeText);
  if (seconds === null) return { error: 'Enter a time like 17:42 or 1:25:30.' };

  const pr = { prDistance, prSeconds: Math.round(seconds) };
  return isPrInRange(pr) ? { pr } : { error: describePrRange(prDistance) };
}

export function isSamePr(first, second) {
  return first.prDistance === second.prDistance && first.prSeconds === second.prSeconds;
}

export function formatPr({ prDistance, prSeconds }) {
  return `${PR_DISTANCES[prDistance].label} ${formatDuration(prSeconds)}`;
}
