import { parseRepTime } from '../../domain/session.js';
import { getRepVerdict } from '../../domain/verdicts.js';

const band = { fastSecPerMile: 340, slowSecPerMile: 350 };

test.each([
  [338.9, 'hot'],
  [339, 'hit'],
  [351, 'hit'],
  [351.1, 'cold'],
])('a mile rep in %d s against 340–350 is %s', (seconds, expected) => {
  expect(getRepVerdict(seconds, 1609, band)).toBe(expected);
});

test.each([
  ['83', 400, 83],
  ['83,4', 400, 83.4],
  ['1:23.4', 400, 83.4],
  ['123', 400, 83],
  ['101.5', 400, 101.5],
  ['128', 600, 128],
  ['208', 600, 128],
  ['0', 400, null],
  ['8.3.4', 400, null],
])('"%s" for a %d m rep reads as %s s', (text, repDistanceM, expected) => {
  expect(parseRepTime(text, { band, repDistanceM })).toBe(expected);
});
