import { buildAthletes, MAX_LENGTH_NAME, MAYA, TEAM } from '../../support/fixtures.mjs';
import { fillField, pressButton } from '../support/actions.mjs';

const storedState = { roster: { athletes: TEAM }, settings: { defaultAthleteId: MAYA.id } };
const roster = { url: '/roster', storedState };
const fullRoster = buildAthletes(200).with(0, {
  ...MAYA,
  name: MAX_LENGTH_NAME.replace('Maximiliana', 'Abigail-Mae'),
  group: 'Middle-distance development squad, girls',
});

async function selectAthletes(page) {
  await pressButton(page, 'Select athletes');
  await page.getByRole('checkbox', { name: /^Eli/ }).click();
  await page.getByRole('checkbox', { name: /^Nora/ }).click();
}

export const SCENARIOS = [
  { name: 'roster-empty', url: '/roster', expectedText: 'No athletes yet' },
  { name: 'roster', ...roster, expectedText: 'Zoë Castillo' },
  {
    name: 'roster-200-long-name',
    url: '/roster',
    storedState: { roster: { athletes: fullRoster } },
    expectedText: 'View paces',
  },
  {
    name: 'roster-no-match',
    ...roster,
    afterOpen: (page) => fillField(page, 'Search 8 athletes', 'xyz'),
    expectedText: 'No match',
  },
  {
    name: 'roster-menu',
    ...roster,
    afterOpen: (page) => pressButton(page, 'More for Eli Navarro'),
    expectedText: 'Set as default',
  },
  { name: 'roster-selection', ...roster, afterOpen: selectAthletes, expectedText: '2 selected' },
  {
    name: 'roster-move',
    ...roster,
    async afterOpen(page) {
      await selectAthletes(page);
      await pressButton(page, 'Move to group');
    },
    expectedText: 'Move 2 athletes',
  },
  {
    name: 'roster-delete',
    ...roster,
    async afterOpen(page) {
      await selectAthletes(page);
      await pressButton(page, 'Delete');
    },
    expectedText: 'Delete 2 athletes?',
  },
  { name: 'athlete-edit', url: `/athlete?id=${MAYA.id}`, storedState, expectedText: 'New PR' },
  {
    name: 'athlete-invalid',
    url: '/athlete',
    afterOpen: (page) => pressButton(page, 'Save athlete'),
    expectedText: 'Enter a name',
  },
  {
    name: 'athlete-roster-full',
    url: '/athlete',
    storedState: { roster: { athletes: fullRoster } },
    expectedText: 'Your roster is full',
  },
];
