import { parseRosterTable } from '../../domain/roster-table.js';
import { NEW_ATHLETE, planTableImport } from '../../domain/table/plan-import.js';
import { buildId, ELI, MAYA } from '../../test/support/fixtures.mjs';

function planRows(roster, rows, options) {
  return planTableImport(roster, parseRosterTable(['Name,5K,Team', ...rows].join('\n')), {
    mode: 'merge',
    decisions: {},
    addsAthletes: true,
    updatesGroups: false,
    timestamp: '2026-09-01T12:00:00.000Z',
    newIdsByLine: new Map([2, 3].map((line) => [line, buildId(100 + line)])),
    ...options,
  });
}

test('a name matches regardless of case and accents', () => {
  expect(planRows([MAYA], ['MÁYA OKAFOR,17:00']).athletes).toMatchObject([
    { id: MAYA.id, name: MAYA.name, prSeconds: 1020 },
  ]);
});

test('a slower result leaves the athlete unchanged', () => {
  expect(planRows([MAYA], ['Maya Okafor,18:00']).athletes).toEqual([MAYA]);
});

test('a longer time at another distance counts as faster if its P60 is', () => {
  const miler = { ...MAYA, prDistance: 'mile', prSeconds: 360 };
  expect(planRows([miler], ['Maya Okafor,18:00']).changes[0].type).toBe('updated');
});

test.each([
  [false, 'Varsity'],
  [true, 'Northside'],
])('with updatesGroups %s, an existing athlete’s group is %s', (updatesGroups, expected) => {
  expect(
    planRows([MAYA], ['Maya Okafor,17:00,Northside'], { updatesGroups }).athletes[0].group,
  ).toBe(expected);
});

test('a replacement removes the athletes that no row matches', () => {
  expect(planRows([MAYA, ELI], ['Maya Okafor,17:42'], { mode: 'replace' }).athletes).toEqual([
    MAYA,
  ]);
});

test('a replacement keeps an athlete whose row is unusable', () => {
  const { athletes } = planRows([MAYA, ELI], ['Maya Okafor,17:42', 'Eli Navarro,DNS'], {
    mode: 'replace',
  });
  expect(athletes).toEqual([MAYA, ELI]);
});

test('with addsAthletes false, an unknown name is left out', () => {
  expect(planRows([MAYA], ['Ivy Calder,19:05'], { addsAthletes: false }).athletes).toEqual([MAYA]);
});

test('a known athlete’s results at two distances give the better PR', () => {
  const { athletes } = planRows([MAYA], ['Maya Okafor,17:30', 'Maya Okafor,5:00 (1600m)']);
  expect(athletes).toMatchObject([{ id: MAYA.id, prDistance: '1600m' }]);
});

test('a known name in two groups needs a choice for its first row too', () => {
  const { changes } = planRows([MAYA], ['Maya Okafor,16:00,JV', 'Maya Okafor,17:42,Varsity']);
  expect(changes.map(({ type }) => type)).toEqual(['choice', 'unchanged']);
});

describe('two rows with one name', () => {
  const rows = ['Ivy Calder,19:05', 'Ivy Calder,22:30'];

  test('the second row needs a choice', () => {
    expect(planRows([], rows).changes.map(({ type }) => type)).toEqual(['added', 'choice']);
  });

  test('once imported as two athletes, the same rows change nothing', () => {
    const { athletes } = planRows([], rows, { decisions: { 3: { matchId: NEW_ATHLETE } } });
    expect(planRows(athletes, rows).changes.map(({ type }) => type)).toEqual([
      'unchanged',
      'unchanged',
    ]);
  });
});
