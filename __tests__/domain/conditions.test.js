import { isOutdated } from '../../domain/conditions.js';
import { formatForecastHour } from '../../domain/conditions-format.js';
import { MS_PER_HOUR, snapToForecastHour } from '../../domain/forecast.js';

function listHours(startTime) {
  return Array.from({ length: 48 }, (_, index) => ({
    time: new Date(Date.parse(startTime) + index * MS_PER_HOUR).toISOString(),
  }));
}

function listHourLabels(startTime) {
  return listHours(startTime).map(({ time }) => formatForecastHour(time, Date.parse(startTime)));
}

test('a forecast across the end of daylight saving has 48 distinct labels', () => {
  expect(new Set(listHourLabels('2026-10-31T12:00')).size).toBe(48);
});

test('a forecast across the start of daylight saving skips 2 AM', () => {
  expect(listHourLabels('2026-03-08T00:00').slice(0, 3)).toEqual([
    'today 12 AM',
    'today 1 AM',
    'today 3 AM',
  ]);
});

test('a picked time that has passed today snaps to tomorrow', () => {
  const hour = snapToForecastHour(listHours('2026-07-14T16:00'), new Date('2026-07-14T06:10'));
  expect(new Date(hour.time)).toEqual(new Date('2026-07-15T06:00'));
});

test.each([
  ['17:59', false],
  ['18:00', true],
])('at %s, isOutdated for the 5 PM forecast is %s', (time, expected) => {
  const conditions = { fetchedAt: '2026-07-14T16:30', forecastHour: '2026-07-14T17:00' };
  expect(isOutdated(conditions, Date.parse(`2026-07-14T${time}`))).toBe(expected);
});
