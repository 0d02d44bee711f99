import {
  buildAustinConditions,
  buildConditions,
  MAX_LENGTH_NAME,
  MAYA,
  TEAM,
} from '../../support/fixtures.mjs';
import { failRequests, fillField, pressButton } from '../support/actions.mjs';

const storedState = {
  roster: { athletes: TEAM },
  settings: { defaultAthleteId: MAYA.id },
  conditions: { conditions: buildAustinConditions() },
};

export const SCENARIOS = [
  { name: 'paces-first-run', expectedText: 'The right pace' },
  {
    name: 'paces-invalid-pr',
    async afterOpen(page) {
      await fillField(page, 'Your PR', '3100');
      await pressButton(page, 'Show my paces');
    },
    expectedText: 'from 9:59 to 26:36',
  },
  { name: 'paces', storedState, expectedText: '6:24–6:36' },
  {
    name: 'paces-above-cap',
    storedState: { ...storedState, conditions: { conditions: buildConditions(100, 85) } },
    expectedText: 'Running not recommended',
  },
  {
    name: 'paces-long-name-outdated',
    storedState: {
      ...storedState,
      roster: {
        athletes: [{ ...MAYA, name: MAX_LENGTH_NAME, prDistance: 'marathon', prSeconds: 15000 }],
      },
      conditions: {
        conditions: buildAustinConditions({
          fetchedAt: new Date(Date.now() - 5 * 3_600_000).toISOString(),
        }),
      },
    },
    beforeOpen: (page) => failRequests(page, '**/weather?*'),
    expectedText: 'Out of date',
  },
  {
    name: 'paces-race-rows',
    storedState: { paces: { selfPr: { prDistance: '10k', prSeconds: 2400 } } },
    afterOpen: (page) => page.getByText('not medical advice').scrollIntoViewIfNeeded(),
    expectedText: 'Race paces',
  },
  {
    name: 'paces-zone',
    storedState,
    afterOpen: (page) => pressButton(page, /^Sub-T/),
    expectedText: 'Cool weather',
  },
  {
    name: 'paces-switcher',
    storedState,
    afterOpen: (page) => pressButton(page, /switch athlete/),
    expectedText: 'Show paces for',
  },
  {
    name: 'paces-edit-pr',
    storedState,
    afterOpen: (page) => pressButton(page, /^Edit PR/),
    expectedText: 'Try another time',
  },
  {
    name: 'paces-trial-pr',
    storedState,
    async afterOpen(page) {
      await pressButton(page, /^Edit PR/);
      await fillField(page, 'Time', '1715');
      await pressButton(page, 'Update paces');
    },
    expectedText: 'What-if paces',
  },
];
