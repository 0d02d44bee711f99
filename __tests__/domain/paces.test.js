import { calculateHeat, isReferenceOnly } from '../../domain/heat.js';
import { formatPace } from '../../domain/pace-format.js';
import { calculateP60, calculateRacePaces, calculateZonePace } from '../../domain/paces.js';
import { describePrRange, parsePr } from '../../domain/pr.js';

const PR = { prDistance: '5000m', prSeconds: 1360 };
const SCORE_160 = { tempF: 90, dewF: 70 };

test.each([
  ['5000m', 1360, 462.5384],
  ['3200m', 737, 405.4684],
  ['5mi', 1840, 382.2495],
])('P60 for %s in %d s is %d', (prDistance, prSeconds, expected) => {
  expect(calculateP60({ prDistance, prSeconds })).toBeCloseTo(expected, 3);
});

test.each([
  [60, 40, 0],
  [84, 68, 6.5],
  [100, 80, 10],
  [100, 85, 10],
])('%d °F with dew point %d has a penalty of %d percent', (tempF, dewF, expected) => {
  expect(calculateHeat({ tempF, dewF }).penaltyPct).toBe(expected);
});

test.each([
  [80, false],
  [80.1, true],
])('at 100 °F with dew point %d, isReferenceOnly is %s', (dewF, expected) => {
  expect(isReferenceOnly({ tempF: 100, dewF })).toBe(expected);
});

test.each([
  ['r1_3', 1.0 * 1.0375],
  ['r4_6', 1.015 * 1.05625],
  ['r7_10', 1.03 * 1.075],
  ['continuous', 1.03 * 1.075],
])('at score 160 the LT2 point for %s is P60 times %d', (repBand, expectedRatio) => {
  const { pointSecPerMile } = calculateZonePace(PR, SCORE_160, repBand, 'LT2');
  expect(pointSecPerMile / calculateP60(PR)).toBeCloseTo(expectedRatio, 9);
});

test('a non-threshold zone takes the full penalty for short reps', () => {
  const { fastSecPerMile } = calculateZonePace(PR, SCORE_160, 'r1_3', 'Easy');
  expect(fastSecPerMile / calculateP60(PR)).toBeCloseTo(1.3 * 1.075, 9);
});

test('a track PR has no race rows', () => {
  expect(calculateRacePaces(PR, SCORE_160)).toEqual([]);
});

test('a 10K in 40:00 is 4:00 per km', () => {
  const [, tenKilometers] = calculateRacePaces({ prDistance: '10k', prSeconds: 2400 }, null);
  expect(formatPace(tenKilometers.pointSecPerMile, 'km')).toBe('4:00');
});

test.each([
  ['10k', '20:49 to 55:28'],
  ['half', '45:54 to 2:02:23'],
  ['marathon', '1:35:42 to 4:15:09'],
])('the accepted range for %s is %s', (prDistance, expected) => {
  expect(describePrRange(prDistance)).toContain(expected);
});

test.each([
  ['9:58', undefined],
  ['9:59', 599],
  ['17:42.6', 1063],
  ['26:36', 1596],
  ['26:37', undefined],
])('a 5000 m PR typed as %s has prSeconds %s', (text, expected) => {
  expect(parsePr('5000m', text).pr?.prSeconds).toBe(expected);
});
