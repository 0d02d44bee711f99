import { assert, integer, property } from 'fast-check';
import {
  formatDuration,
  formatDurationInput,
  formatDurationTenths,
  parseDuration,
} from '../../domain/duration.js';

const SEED = { seed: 20260714 };
const secondsArbitrary = integer({ min: 0, max: 86_400 });

test.each([
  [299.6, '5:00'],
  [3599.6, '1:00:00'],
  [59.4, '0:59'],
  [402.49999999999994, '6:43'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test('formatDurationTenths carries into the minute', () => {
  expect(formatDurationTenths(59.96)).toBe('1:00.0');
});

test.each([
  ['1642', 1002],
  ['31500', 11700],
  [' 17:42.3 ', 1062.3],
  ['1:25:30', 5130],
  ['85:30', 5130],
  ['83,4', 83.4],
])('parseDuration("%s") is %d', (text, expected) => {
  expect(parseDuration(text)).toBe(expected);
});

test.each(['', ':', '17:60', '1799', '17:4', '-5:00', '1e3', '1:2:3:4', 'NT'])(
  'parseDuration("%s") is null',
  (text) => {
    expect(parseDuration(text)).toBeNull();
  },
);

test.each([
  ['174', '1:74'],
  ['1:742', '17:42'],
  ['17:42.3', '17:42.3'],
  ['abc', 'abc'],
])('formatDurationInput("%s") is "%s"', (text, expected) => {
  expect(formatDurationInput(text)).toBe(expected);
});

test('parsing inverts formatting', () => {
  assert(
    property(secondsArbitrary, (seconds) => parseDuration(formatDuration(seconds)) === seconds),
    SEED,
  );
});

test('parsing inverts formatting to tenths', () => {
  assert(
    property(
      secondsArbitrary,
      (tenths) => parseDuration(formatDurationTenths(tenths / 10)) === tenths / 10,
    ),
    SEED,
  );
});

test('typing the digits of a duration one by one reproduces it', () => {
  const typeDigits = (text) =>
    [...text.replaceAll(':', '')].reduce((field, digit) => formatDurationInput(field + digit), '');
  assert(
    property(secondsArbitrary.map(formatDuration), (text) => typeDigits(text) === text),
    SEED,
  );
});
