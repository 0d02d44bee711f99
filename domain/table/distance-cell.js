import { METERS_PER_MILE, PR_DISTANCES } from '../distances.js';

/** Rounded road distances, in meters, as results list them: 3.1, 6.2, 13.1 and 26.2 miles; 21 and 42 km. */
const ROUNDED_DISTANCES = {
  4989: '5000m',
  9978: '10k',
  21000: 'half',
  21082: 'half',
  21100: 'half',
  42000: 'marathon',
  42165: 'marathon',
  42200: 'marathon',
};

const LENGTH_PATTERN =
  /\b(\d+(?:\.\d+)?)[ -]?(kilomet(?:er|re)s?|km|k|miles?|mi|met(?:er|re)s?|m)?(?![a-z\d])/g;
/** A time for one of these events is not a flat running time over its distance. */
const OTHER_EVENT_PATTERN = /steeple|\bs\/?c\b|hurdle|relay|walk|medley|ultra|\d ?x ?\d/;
const YEAR_PATTERN = /\b20[1-9]\d\b/g;
const MIN_UNITLESS_METERS = 100;

function getMetersPerUnit(unit = 'm') {
  if (unit.startsWith('k')) return 1000;
  return unit.startsWith('mi') ? METERS_PER_MILE : 1;
}

function findDistance(meters) {
  const exactDistance = Object.keys(PR_DISTANCES).find(
    (key) => Math.abs(PR_DISTANCES[key].meters - meters) < 1,
  );
  return exactDistance ?? ROUNDED_DISTANCES[Math.round(meters)] ?? null;
}

/** The length that an event name states, in meters, or null if it states none. */
function parseEventMeters(cell) {
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\b(\d{1,2})[,. '’](\d{3})(?!\d| ?k)/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2');
  if (/half.mile|\d[/⁄]\d mile/.test(text)) return null;

  const lengths = [...text.matchAll(LENGTH_PATTERN)];
  const lengthWithUnit = lengths.find(([, , unit]) => unit);
  if (lengthWithUnit) return Number(lengthWithUnit[1]) * getMetersPerUnit(lengthWithUnit[2]);
  if (/\bhalf\b|\bhm\b|1[/⁄]2 ?mar|halfmar/.test(text)) return PR_DISTANCES.half.meters;
  if (/\bmarathon\b/.test(text)) return PR_DISTANCES.marathon.meters;
  if (/\bfive.miles?\b/.test(text)) return 5 * METERS_PER_MILE;
  if (/\b(quarter|two|three|four|ten).miles?\b|\bmile \d/.test(text)) return null;
  if (/\bmile\b/.test(text)) return METERS_PER_MILE;
  return (
    lengths.map(([, digits]) => Number(digits)).find((meters) => meters >= MIN_UNITLESS_METERS) ??
    null
  );
}

/** Returns the PR distance that `cell` names, such as "5000m" for "5k Run CC", or null. */
export function parseDistanceCell(cell) {
  const meters = parseEventMeters(cell);
  return meters === null || OTHER_EVENT_PATTERN.test(cell.toLowerCase())
    ? null
    : findDistance(meters);
}

/** Returns `text` without any year if it names a distance, accepted or not; otherwise undefined. */
export function findEventText(text) {
  const eventText = text.replace(YEAR_PATTERN, '').trim();
  return parseEventMeters(eventText) === null ? undefined : eventText;
}
