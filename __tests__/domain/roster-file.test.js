import {
  assert,
  constantFrom,
  integer,
  option,
  property,
  record,
  string,
  uniqueArray,
} from 'fast-check';
import { PR_DISTANCES } from '../../domain/distances.js';
import { getPrRange } from '../../domain/pr.js';
import { buildRosterFile, parseRosterFile } from '../../domain/roster-file.js';
import { planFileImport } from '../../domain/roster-merge.js';
import { normalizeLine } from '../../domain/text.js';
import { buildAthletes, buildId, ELI, MAYA } from '../../test/support/fixtures.mjs';

const SEED = { seed: 20260714 };

const textArbitrary = string({ unit: 'binary', maxLength: 12 }).map(normalizeLine).filter(Boolean);
const timestampArbitrary = integer({ min: 0, max: 5 }).map((day) =>
  new Date(Date.UTC(2026, 7, day)).toISOString(),
);
const prArbitrary = constantFrom(...Object.keys(PR_DISTANCES)).chain((prDistance) => {
  const { minSeconds, maxSeconds } = getPrRange(prDistance);
  return integer({ min: minSeconds, max: maxSeconds }).map((prSeconds) => ({
    prDistance,
    prSeconds,
  }));
});
/** Ids come from a small range, so that two rosters overlap. */
const athleteArbitrary = record({
  id: integer({ min: 0, max: 15 }).map(buildId),
  name: textArbitrary,
  group: option(textArbitrary),
  pr: prArbitrary,
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
}).map(({ pr, ...fields }) => ({ ...fields, ...pr }));
const rosterArbitrary = uniqueArray(athleteArbitrary, { selector: ({ id }) => id });

const exportRoster = (athletes) => JSON.stringify(buildRosterFile(athletes, new Date()));
const mergeRosters = (local, incoming) => planFileImport(local, incoming, 'merge').athletes;

describe('parsing', () => {
  test('importing an export returns the same athletes', () => {
    assert(
      property(rosterArbitrary, (athletes) => {
        expect(parseRosterFile(exportRoster(athletes))).toEqual(athletes);
      }),
      SEED,
    );
  });

  test('a byte-order mark is ignored', () => {
    expect(parseRosterFile(`\ufeff${exportRoster([MAYA])}`)).toEqual([MAYA]);
  });

  test('unknown fields are dropped', () => {
    expect(parseRosterFile(exportRoster([{ ...MAYA, isDefault: true }]))).toEqual([MAYA]);
  });

  test.each([
    ['truncated JSON', exportRoster([MAYA]).slice(0, 80), 'cut short'],
    ['no version', '{"athletes":[]}', 'has no version'],
    ['no athlete list', '{"version":1}', 'no list of athletes'],
    ['a null entry', exportRoster([null]), 'Athlete 1: the entry has no fields'],
    ['a blank name', exportRoster([MAYA, { ...ELI, name: ' ' }]), /^Athlete 2.*the name must have/],
    [
      'an unknown distance',
      exportRoster([{ ...ELI, prDistance: '800m' }]),
      '“Eli Navarro”: the PR distance',
    ],
    [
      'an invalid date',
      exportRoster([{ ...ELI, updatedAt: '2026-13-45T00:00:00Z' }]),
      '“updatedAt” isn’t a date',
    ],
    [
      'a duplicate id',
      exportRoster([MAYA, { ...ELI, id: MAYA.id }]),
      '“Maya Okafor” and “Eli Navarro” have the same id',
    ],
    ['201 athletes', exportRoster(buildAthletes(201)), 'has 201 athletes'],
  ])('a file with %s is refused', (_description, text, expectedMessage) => {
    expect(() => parseRosterFile(text)).toThrow(expectedMessage);
  });
});

describe('merging', () => {
  function assertForRosterPairs(checkPair) {
    assert(property(rosterArbitrary, rosterArbitrary, checkPair), SEED);
  }

  test('the result has each id of either side once', () => {
    assertForRosterPairs((local, incoming) => {
      const expectedIds = [...new Set([...local, ...incoming].map(({ id }) => id))];
      expect(mergeRosters(local, incoming).map(({ id }) => id)).toEqual(expectedIds);
    });
  });

  test('the newer updatedAt wins, and the local athlete wins a tie', () => {
    assertForRosterPairs((local, incoming) => {
      const newestFirst = [...local, ...incoming].sort((first, second) =>
        second.updatedAt.localeCompare(first.updatedAt),
      );
      for (const athlete of mergeRosters(local, incoming)) {
        expect(athlete).toBe(newestFirst.find(({ id }) => id === athlete.id));
      }
    });
  });

  test('merging a file twice equals merging it once', () => {
    assertForRosterPairs((local, incoming) => {
      const merged = mergeRosters(local, incoming);
      expect(mergeRosters(merged, incoming)).toEqual(merged);
    });
  });
});
