import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { MS_PER_HOUR } from './forecast.js';
import { calculateHeat } from './heat.js';
import { formatDegrees } from './temperature.js';
import { formatCount, formatDecimal, joinDetails } from './text.js';

export const DISCLAIMER = 'Training guidance, not medical advice.';
export const REFERENCE_ONLY_WARNING = 'Running not recommended. Paces are for reference only.';

/** Formats "84°F / 68°F dew · score 152". */
export function formatReading(reading, tempUnit) {
  const temperature = formatDegrees(reading.tempF, tempUnit) + tempUnit;
  const dewPoint = formatDegrees(reading.dewF, tempUnit) + tempUnit;
  return `${temperature} / ${dewPoint} dew · score ${formatDecimal(calculateHeat(reading).score)}`;
}

/** Formats "−6.5%" or "0%". */
export function formatPenalty(reading) {
  const percent = formatDecimal(calculateHeat(reading).penaltyPct);
  return percent === '0' ? '0%' : `−${percent}%`;
}

/** Formats "84°F / 68°F dew · score 152 · −6.5%". */
export function formatConditions(reading, tempUnit) {
  return joinDetails(formatReading(reading, tempUnit), formatPenalty(reading));
}

/** Formats "just now", "4 min ago", "3 h ago" or "2 days ago". */
export function formatAge(timestamp, nowMs) {
  const minutes = differenceInMinutes(nowMs, timestamp);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  return hours < 24 ? `${hours} h ago` : `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}

/** Formats "6 PM", or "6:30 PM" in a time zone with a fractional offset. */
export function formatClockHour(time) {
  return format(time, new Date(time).getMinutes() === 0 ? 'h a' : 'h:mm a');
}

/** Formats "today 6 PM", "tomorrow 6 AM" or "Thu 4 AM". */
export function formatForecastHour(time, nowMs) {
  const day = ['today', 'tomorrow'][differenceInCalendarDays(time, nowMs)] ?? format(time, 'EEE');
  const clockHour = formatClockHour(time);
  const isRepeatedHour = clockHour === formatClockHour(Date.parse(time) - MS_PER_HOUR);
  return `${day} ${clockHour}${isRepeatedHour ? ' (after clock change)' : ''}`;
}

/** Formats "Tue, Jul 14", or "Jul 14, 2026" in another year. */
export function formatDay(timestamp) {
  return format(timestamp, isThisYear(timestamp) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

export function formatConditionsOrigin({ source, placeName }) {
  return source === 'manual' ? 'Entered by hand' : (placeName ?? 'Your location');
}

/** Formats the source and age of `conditions`: "Austin, TX · today 6 PM · from 4 min ago". */
export function formatConditionsSource(conditions, nowMs) {
  const age = formatAge(conditions.fetchedAt, nowMs);
  return joinDetails(
    formatConditionsOrigin(conditions),
    conditions.forecastHour && formatForecastHour(conditions.forecastHour, nowMs),
    age === 'just now' ? age : `from ${age}`,
  );
}
