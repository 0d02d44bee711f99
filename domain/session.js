import { parseDuration } from './duration.js';
import { calculateRepTarget } from './pace-format.js';
import { calculateZonePace } from './paces.js';
import { getRepVerdict } from './verdicts.js';

/**
 * A session holds its own band, conditions and athlete name, so later edits do not change it.
 *
 * @typedef {object} Session
 * @property {string} id
 * @property {string} date
 * @property {string | null} athleteId Null for the phone's owner.
 * @property {string | null} athleteName
 * @property {string} zone
 * @property {string} repBand
 * @property {number} repDistanceM
 * @property {{ fastSecPerMile: number, slowSecPerMile: number }} band
 * @property {{ tempF: number, dewF: number, attribution: string | null } | null} conditions
 * @property {number[]} repSeconds
 */

export const MAX_REP_COUNT = 100;
export const MIN_REP_SECONDS = 1;
const MAX_REP_SECONDS = 36_000;

export const roundToTenths = (seconds) => Math.round(seconds * 10) / 10;

/** @returns {Session} */
export function buildSession({ id, date, runner, conditions, repSeconds }, workout) {
  const { athleteId, athleteName } = runner;
  const band = calculateZonePace(runner, conditions, workout.repBand, workout.zone);
  return { id, date, athleteId, athleteName, ...workout, band, conditions, repSeconds };
}

/**
 * Reads a typed rep time as seconds, or returns null. Digits without a colon are either seconds or
 * m:ss ("105" is 1:45 or 1:05), so the reading nearer the target of `session` applies.
 */
export function parseRepTime(text, { band, repDistanceM }) {
  const numberText = text.trim().replace(',', '.');
  const plainSeconds = /^\d+\.?\d*$/.test(numberText) ? Number(numberText) : null;
  const { fastSeconds } = calculateRepTarget(band, repDistanceM);
  const [seconds] = [plainSeconds, parseDuration(text)]
    .filter((candidate) => candidate >= MIN_REP_SECONDS && candidate <= MAX_REP_SECONDS)
    .sort((first, second) => Math.abs(first - fastSeconds) - Math.abs(second - fastSeconds));
  return seconds === undefined ? null : roundToTenths(seconds);
}

/** The verdict of one rep of `session`, and for a miss its `deviation`, such as "3.1 s fast". */
export function evaluateRep(seconds, { band, repDistanceM }) {
  const verdict = getRepVerdict(seconds, repDistanceM, band);
  if (verdict === 'hit') return { verdict };

  const { fastSeconds, slowSeconds } = calculateRepTarget(band, repDistanceM);
  const missSeconds = Math.max(0.1, fastSeconds - seconds, seconds - slowSeconds);
  return {
    verdict,
    deviation: `${missSeconds.toFixed(1)} s ${verdict === 'hot' ? 'fast' : 'slow'}`,
  };
}

/** Totals over every rep of `sessions`. */
export function summarizeReps(sessions) {
  const reps = sessions.flatMap((session) =>
    session.repSeconds.map((seconds) => ({ seconds, ...evaluateRep(seconds, session) })),
  );
  const countVerdict = (expected) => reps.filter(({ verdict }) => verdict === expected).length;
  return {
    repCount: reps.length,
    hitCount: countVerdict('hit'),
    hotCount: countVerdict('hot'),
    coldCount: countVerdict('cold'),
    averageSeconds: reps.reduce((total, { seconds }) => total + seconds, 0) / reps.length,
  };
}
