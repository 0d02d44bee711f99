import { calculateHeatScore } from './heat.js';

export const MS_PER_HOUR = 3_600_000;
const FIRST_PRACTICE_HOUR = 5;
const LAST_PRACTICE_HOUR = 21;

/** True once the hour that starts at the timestamp `time` has ended. */
export function hasHourPassed(time, nowMs) {
  return Date.parse(time) + MS_PER_HOUR <= nowMs;
}

export function listUpcomingHours(hours, nowMs) {
  return hours.filter(({ time }) => !hasHourPassed(time, nowMs));
}

/** Returns the first of `items` with the lowest `getValue(item)`, or undefined if there is none. */
function findMinimum(items, getValue) {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

/** The earliest of the lowest-scoring hours from 5 AM to 9 PM in the phone's time zone. */
export function findCoolestHour(hours) {
  const practiceHours = hours.filter(({ time }) => {
    const date = new Date(time);
    const hourOfDay = date.getHours() + date.getMinutes() / 60;
    return hourOfDay >= FIRST_PRACTICE_HOUR && hourOfDay <= LAST_PRACTICE_HOUR;
  });
  return findMinimum(practiceHours, calculateHeatScore);
}

/**
 * Snaps `pickedDate` to the nearest of `hours`. A time picker has no day, so a time outside the
 * forecast moves one calendar day toward it.
 */
export function snapToForecastHour(hours, pickedDate) {
  const date = new Date(pickedDate);
  if (date < Date.parse(hours[0].time)) date.setDate(date.getDate() + 1);
  else if (hasHourPassed(hours.at(-1).time, date.getTime())) date.setDate(date.getDate() - 1);
  return findMinimum(hours, ({ time }) => Math.abs(Date.parse(time) - date));
}
