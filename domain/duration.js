const MAX_DIGIT_COUNT = 6;
/** Makes an exact half round up even where floating-point error left it slightly below. */
const ROUNDING_EPSILON = 1e-9;

const padToTwoDigits = (value) => String(value).padStart(2, '0');

/** Formats `seconds` as m:ss or h:mm:ss, rounded to the whole second. */
export function formatDuration(seconds) {
  const total = Math.round(seconds + ROUNDING_EPSILON);
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  const prefix = hours > 0 ? `${hours}:${padToTwoDigits(minutes)}` : minutes;
  return `${prefix}:${padToTwoDigits(total % 60)}`;
}

/** Formats `seconds` as m:ss.t or h:mm:ss.t, rounded to the tenth. */
export function formatDurationTenths(seconds) {
  const tenths = Math.round(seconds * 10 + ROUNDING_EPSILON);
  return `${formatDuration(Math.floor(tenths / 10))}.${tenths % 10}`;
}

/** Separates `digits` into pairs from the right: "31500" becomes "3:15:00". */
function insertColons(digits) {
  return digits.replace(/\B(?=(\d{2}){1,2}$)/g, ':');
}

/**
 * Parses m:ss or h:mm:ss with an optional fraction after a period or comma. A number pad has no
 * colon, so digits alone are read in pairs from the right: "1742" is 17:42 and "83" is 83 seconds.
 * Returns seconds, or null if `text` is not a duration.
 */
export function parseDuration(text) {
  const match = /^([\d:]+)(?:[.,](\d*))?$/.exec(text.trim());
  if (!match) return null;

  const [, wholePart, fractionDigits = ''] = match;
  const clockText = wholePart.includes(':') ? wholePart : insertColons(wholePart);
  if (!/^\d{1,3}(:[0-5]\d){0,2}$/.test(clockText)) return null;

  const wholeSeconds = clockText.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return Number(`${wholeSeconds}.${fractionDigits}`);
}

/** Rewrites the colons of a time field after an edit: "1:742" becomes "17:42". */
export function formatDurationInput(text) {
  const [, wholePart, fraction] = /^([\d:]*)([.,]\d*|)$/.exec(text.trim()) ?? [];
  const digits = wholePart?.replaceAll(':', '');
  if (digits === undefined || digits.length > MAX_DIGIT_COUNT) return text;
  return insertColons(digits) + fraction;
}
