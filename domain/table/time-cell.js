import { parseDuration } from '../duration.js';
import { describePrRange, isPrInRange } from '../pr.js';
import { quoteText } from '../text.js';

const MAX_TIME_LENGTH = 32;
/** What results sites append to a time: timing method, record flags and wind or date in brackets. */
const ANNOTATION_PATTERN = /(\s*(\([^()]*\)|pr|pb|sb|sr|mins?|[ahcq*#]))+$/;

/** Undoes a spreadsheet's display of a duration as a time of day: "10:11:00 pm" is "22:11:00". */
function convertTimeOfDay(text) {
  const [, hours, remainder, period] = /^(\d{1,2})(:[\d:.,]+) ?([ap])m$/.exec(text) ?? [];
  return period ? `${(Number(hours) % 12) + (period === 'p' ? 12 : 0)}${remainder}` : text;
}

/** Rewrites 18'20", 18m 20s, 1h25:30 and 18.20.4 with colons. */
function normalizeSeparators(text) {
  return text
    .replace(/(\d) ?(?:h|min|m|['’′]) ?(?=\d)/g, '$1:')
    .replace(/(\d) ?(?:s|sec|"|”|''|′′)$/, '$1')
    .replace(/^(\d+)\.(\d\d)\.(\d\d)$/, '$1:$2:$3')
    .replace(/^(\d+)\.(\d\d[.,]\d+)$/, '$1:$2');
}

/** The durations in seconds that `cell` can mean, the literal one first. */
function listReadings(cell, isInSeconds) {
  const text = normalizeSeparators(
    convertTimeOfDay(cell.normalize('NFKC').toLowerCase()).replace(ANNOTATION_PATTERN, ''),
  );
  if (!text.includes(':')) {
    return isInSeconds && /^\d+([.,]\d{1,2})?$/.test(text) ? [Number(text.replace(',', '.'))] : [];
  }
  // A spreadsheet displays a typed m:ss as m:ss:00, and some watches show m:ss:hundredths.
  const minutesText = text.replace(/^(\d+:\d\d):(\d\d)([.,]0+)?$/, '$1.$2');
  const hoursText = text.replace(/^[1-9]:\d\d$/, '$&:00');
  return [text, minutesText, hoursText].map(parseDuration).filter((seconds) => seconds !== null);
}

/** Reads `cell` as a time for `prDistance`. Returns `{ pr }`, or `{ message }` for the user. */
export function parseTimeCell(cell, prDistance, isInSeconds) {
  const readings = cell.length > MAX_TIME_LENGTH ? [] : listReadings(cell, isInSeconds);
  if (readings.length === 0) return { message: `${quoteText(cell)} isn’t a time like 18:20.` };

  const pr = readings
    .map((seconds) => ({ prDistance, prSeconds: Math.round(seconds) }))
    .find(isPrInRange);
  return pr ? { pr } : { message: `The time is ${cell}. ${describePrRange(prDistance)}` };
}

export function startsWithTime(cell) {
  return /^\d{1,2}:\d\d/.test(cell);
}
