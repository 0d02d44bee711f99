import {
  buildAthletes,
  buildAustinConditions,
  buildConditions,
  buildSavedSession,
  MAX_LENGTH_NAME,
  MAYA,
  TEAM,
} from '../../support/fixtures.mjs';
import { buildSessionPages } from '../../support/stored-state.mjs';
import { fillField, pressButton, pressPackButton } from '../support/actions.mjs';

const savedSession = buildSavedSession(0);
const workout = { zone: 'SubT', repBand: 'r4_6', repDistanceM: 1200 };
const draft = { ...savedSession, runner: { ...MAYA, athleteId: MAYA.id, athleteName: MAYA.name } };
const storedState = {
  roster: { athletes: TEAM },
  settings: { defaultAthleteId: MAYA.id },
  conditions: { conditions: buildAustinConditions() },
  board: workout,
};
const aboveCapState = { ...storedState, conditions: { conditions: buildConditions(100, 85) } };
const logWithReps = {
  url: '/log',
  storedState: { ...storedState, 'session-draft': { workout, draft } },
};
const historyState = buildSessionPages(
  [...TEAM, { ...MAYA, name: MAX_LENGTH_NAME }].map(({ id, name }, index) =>
    buildSavedSession(index, {
      athleteId: id,
      athleteName: name,
      repSeconds: index % 3 === 1 ? [300, 301, 303, 302] : savedSession.repSeconds,
    }),
  ),
);

/** Leaves pack 1 resting, pack 2 partly finished and pack 3 running. */
async function timeReps(page) {
  const startMs = Date.now();
  await pressButton(page, 'Time workout');
  await pressPackButton(page, startMs, 1, 'Start rep 1');
  await pressPackButton(page, startMs, 2, 'Start rep 1');
  await pressPackButton(page, startMs + 30_000, 3, 'Start rep 1');
  await pressPackButton(page, startMs + 276_000, 1, 'Finish pack');
  await pressPackButton(page, startMs + 297_100, 2, 'Finish Sam Whitaker');
  await pressPackButton(page, startMs + 299_800, 2, 'Finish Maya Okafor');
  await page.clock.setFixedTime(startMs + 304_600);
}

export const SCENARIOS = [
  { name: 'log-no-pr', url: '/log', expectedText: 'Start with a PR' },
  {
    name: 'log-setup',
    url: '/log',
    storedState,
    afterOpen: (page) => fillField(page, 'Rep 1', '405.2'),
    expectedText: 'Reads as 4:05.2',
  },
  { name: 'log', ...logWithReps, expectedText: '3 of 5 on target' },
  {
    name: 'log-edit-rep',
    ...logWithReps,
    afterOpen: (page) => pressButton(page, /^Rep 2/),
    expectedText: 'Remove rep',
  },
  {
    name: 'log-above-cap',
    url: '/log',
    storedState: aboveCapState,
    expectedText: 'Running not recommended',
  },
  { name: 'history-empty', url: '/history', expectedText: 'No sessions yet' },
  { name: 'history', url: '/history', storedState: historyState, expectedText: 'Nora Beck' },
  {
    name: 'session',
    url: `/session?pageIndex=0&id=${savedSession.id}`,
    storedState: historyState,
    expectedText: '3 of 5',
  },
  { name: 'session-missing', url: '/session?pageIndex=0', expectedText: 'Session not found' },
  { name: 'stopwatch-empty', url: '/stopwatch', expectedText: 'No workout to time' },
  {
    name: 'stopwatch-200-above-cap',
    url: '/board',
    storedState: {
      ...aboveCapState,
      roster: {
        athletes: buildAthletes(200).with(0, { ...MAYA, name: MAX_LENGTH_NAME, prSeconds: 940 }),
      },
    },
    afterOpen: (page) => pressButton(page, 'Time workout'),
    expectedText: '200 of 200 running',
  },
  {
    name: 'stopwatch-attendance',
    url: '/board',
    storedState,
    async afterOpen(page) {
      await pressButton(page, 'Time workout');
      await pressButton(page, 'Edit attendance and packs');
      await page.getByRole('checkbox', { name: 'Jonah Reyes' }).click();
    },
    expectedText: /^Absent$/,
  },
  { name: 'stopwatch', url: '/board', storedState, afterOpen: timeReps, expectedText: '5:04.6' },
  {
    name: 'stopwatch-expired',
    url: '/board',
    storedState,
    async afterOpen(page) {
      await timeReps(page);
      await page.clock.setFixedTime(Date.now() + 86_400_000);
      await page.reload();
    },
    expectedText: 'A workout is still open',
  },
  {
    name: 'stopwatch-summary',
    url: '/board',
    storedState,
    async afterOpen(page) {
      await timeReps(page);
      await pressButton(page, 'End and save');
      await pressButton(page, /^Save 5 sessions/);
    },
    expectedText: 'Reps hit',
  },
];
