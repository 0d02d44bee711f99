import { expect, test } from '@playwright/test';
import {
  buildAthletes,
  buildAustinConditions,
  buildSavedSession,
  MAYA,
} from '../../support/fixtures.mjs';
import { buildSessionPages } from '../../support/stored-state.mjs';
import { captureSharedFile, openApp, pressButton } from '../support/actions.mjs';

const PNG_WIDTH_OFFSET = 16;

// Every text and list is as long as the app allows, so each card also tests the server's limits.
const name = '🏃'.repeat(60);
const group = 'é'.repeat(40);
const sessions = Array.from({ length: 200 }, (_, index) =>
  buildSavedSession(index, {
    athleteName: name,
    date: MAYA.createdAt,
    repSeconds: Array(100).fill(294.8),
  }),
);
const storedState = {
  roster: { athletes: buildAthletes(200).map((athlete) => ({ ...athlete, name, group })) },
  paces: { selfPr: { prDistance: 'marathon', prSeconds: 15_000 } },
  conditions: { conditions: buildAustinConditions() },
  board: { repDistanceM: 50_000, groupFilter: group, hasPacks: true, note: 'ж'.repeat(500) },
  ...buildSessionPages(sessions),
};

async function expectSharedCard(page, type) {
  const file = await captureSharedFile(page, 'Share image');
  expect(file.name).toBe(`dewsplit-${type}.png`);
  expect(file.buffer.readUInt32BE(PNG_WIDTH_OFFSET)).toBeGreaterThanOrEqual(1080);
}

for (const { type, url, buttonNames } of [
  { type: 'board', url: '/board', buttonNames: ['Share board'] },
  { type: 'paces', url: '/', buttonNames: ['Share paces'] },
  { type: 'heat', url: '/', buttonNames: [/^Conditions/, 'Share the heat'] },
  {
    type: 'session',
    url: `/session?pageIndex=0&id=${sessions[0].id}`,
    buttonNames: ['Share session'],
  },
  {
    type: 'session',
    url: `/team-summary?pageIndex=0&date=${MAYA.createdAt}`,
    buttonNames: ['Share summary'],
  },
]) {
  test(`"${buttonNames.at(-1)}" shares a ${type} card that the server drew`, async ({ page }) => {
    await openApp(page, url, storedState);
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
    await expectSharedCard(page, type);
  });
}

test('"New PR" shares a PR card that the server drew', async ({ page }) => {
  await openApp(page, '/roster', { roster: { athletes: [MAYA] } });
  await pressButton(page, /^Maya Okafor/);
  await page.getByRole('switch', { name: 'New PR' }).click();
  await pressButton(page, 'Save athlete');
  await expectSharedCard(page, 'pr');
});
