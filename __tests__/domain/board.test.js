import { buildBoardRows } from '../../domain/board.js';
import { buildBoardHtml } from '../../domain/board-html.js';
import { formatCardText } from '../../domain/card-text.js';
import { buildBoardCard } from '../../domain/cards.js';
import {
  buildAthlete,
  buildAustinConditions,
  buildConditions,
  ELI,
  MAYA,
} from '../../test/support/fixtures.mjs';

const BOARD = {
  zone: 'SubT',
  repBand: 'r4_6',
  repDistanceM: 1200,
  groupFilter: null,
  hasPacks: true,
  note: 'Bring water',
};

function buildCard(athletes, conditions, note = BOARD.note) {
  const rows = buildBoardRows(athletes, BOARD, conditions);
  return buildBoardCard(
    { board: { ...BOARD, note }, rows, date: new Date() },
    { conditions, unit: 'mi', tempUnit: 'F' },
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-07-14T16:00') });
});

test('equal paces are ordered by name', () => {
  const athletes = ['Zoe', 'Émile', 'adam'].map((name, index) =>
    buildAthlete(index, { name, prSeconds: 1000 }),
  );
  expect(buildBoardRows(athletes, BOARD, null).map(({ athlete }) => athlete.name)).toEqual([
    'adam',
    'Émile',
    'Zoe',
  ]);
});

test('a pack is measured from its fastest athlete, not from the previous row', () => {
  const athletes = [1000, 1020, 1040].map((prSeconds, index) => buildAthlete(index, { prSeconds }));
  expect(buildBoardRows(athletes, BOARD, null).map(({ packNumber }) => packNumber)).toEqual([
    1, 1, 2,
  ]);
});

test('the plain text holds every part of the card', () => {
  expect(formatCardText(buildCard([MAYA, ELI], buildAustinConditions())).split('\n')).toEqual([
    'Sub-T · 4–6 min reps',
    '1200 m · Tue, Jul 14',
    '84°F / 68°F dew · score 152 · −6.5%',
    '',
    'Bring water',
    '',
    'Pack 1',
    'Eli Navarro: 4:30–4:38',
    '    6:02–6:13 /mi · 90.1–92.7 s /400 m',
    '',
    'Pack 2',
    'Maya Okafor: 4:58–5:06',
    '    6:40–6:51 /mi · 99.3–102.2 s /400 m',
    '',
    'Sample weather',
    'Dewsplit · Training guidance, not medical advice.',
  ]);
});

test.each([formatCardText, buildBoardHtml])('%p warns above 180', (formatCard) => {
  expect(formatCard(buildCard([MAYA], buildConditions(100, 85)))).toContain(
    'Running not recommended. Paces are for reference only.',
  );
});

test('markup in a name or note stays text in print', () => {
  const html = buildBoardHtml(buildCard([{ ...MAYA, name: '<img src=x>' }], null, '<img src=x>'));
  expect(html.match(/&lt;img src=x&gt;|<img/g)).toEqual(['&lt;img src=x&gt;', '&lt;img src=x&gt;']);
});
