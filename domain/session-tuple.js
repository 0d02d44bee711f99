// A session is stored as a tuple. Field names would more than double its size, and Android limits
// the whole AsyncStorage database to 6 MB.
import { REP_BANDS, ZONES } from './zones.js';

const isString = (value) => typeof value === 'string';
const isOptionalString = (value) => value === null || isString(value);
const isPositive = (value) => Number.isFinite(value) && value > 0;
const startsWithTwoNumbers = (value) =>
  Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);

/** @param {import('./session.js').Session} session */
export function encodeSession(session) {
  const { band, conditions } = session;
  return [
    session.id,
    session.date,
    session.athleteId,
    session.athleteName,
    session.zone,
    session.repBand,
    session.repDistanceM,
    [band.fastSecPerMile, band.slowSecPerMile],
    conditions && [conditions.tempF, conditions.dewF, conditions.attribution],
    session.repSeconds,
  ];
}

/** Returns the session that `tuple` encodes, or null if it is invalid. */
export function decodeSession(tuple) {
  if (!Array.isArray(tuple)) return null;
  const [id, date, athleteId, athleteName, zone, repBand, repDistanceM, band, reading, repSeconds] =
    tuple;
  const isValid =
    isString(id) &&
    isString(date) &&
    Number.isFinite(Date.parse(date)) &&
    isOptionalString(athleteId) &&
    isOptionalString(athleteName) &&
    Object.hasOwn(ZONES, zone) &&
    Object.hasOwn(REP_BANDS, repBand) &&
    isPositive(repDistanceM) &&
    startsWithTwoNumbers(band) &&
    (reading === null || (startsWithTwoNumbers(reading) && isOptionalString(reading[2]))) &&
    Array.isArray(repSeconds) &&
    repSeconds.length > 0 &&
    repSeconds.every(isPositive);
  if (!isValid) return null;

  return {
    id,
    date,
    athleteId,
    athleteName,
    zone,
    repBand,
    repDistanceM,
    band: { fastSecPerMile: band[0], slowSecPerMile: band[1] },
    conditions: reading && { tempF: reading[0], dewF: reading[1], attribution: reading[2] },
    repSeconds,
  };
}
