import { expect, test } from '@playwright/test';
import { formatDuration } from '../../../domain/duration.js';
import { buildAthletes, ELI, MAYA, NORA, TEAM } from '../../support/fixtures.mjs';
import {
  captureSharedFile,
  chooseFile,
  openApp,
  openDrawerEntry,
  pasteCells,
  pressButton,
  pressPackButton,
  selectOption,
} from '../support/actions.mjs';

test('a group filter shows only that group on the board, fastest first', async ({ page }) => {
  await openApp(page, '/board', { roster: { athletes: [MAYA, NORA, ELI] } });
  await selectOption(page, 'Varsity, 2');
  await expect(page.getByRole('group', { name: 'per 400 meters' })).toHaveText([/^Eli/, /^Maya/]);
});

test('a roster of 200 scrolls to its last athlete', async ({ page }) => {
  await openApp(page, '/roster', { roster: { athletes: buildAthletes(200) } });
  await page.getByText('Ada Berg').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Quinn Walsh')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('exporting, deleting everyone and importing restores the roster', async ({ page }) => {
  await openApp(page, '/roster', { roster: { athletes: TEAM } });
  const athleteRows = page.getByRole('button', { name: /, (Varsity|JV) · / });
  await expect(athleteRows).toHaveCount(TEAM.length);
  const expectedRowTexts = await athleteRows.allTextContents();

  await pressButton(page, 'Import and export');
  const file = await captureSharedFile(page, /^Roster file/);
  for (const name of ['Back', 'Select athletes', 'Select all 8', 'Delete']) {
    await pressButton(page, name);
  }
  await pressButton(page.getByRole('alertdialog'), 'Delete');
  await expect(page.getByText('No athletes yet')).toBeVisible();

  await pressButton(page, 'Import');
  await chooseFile(page, file);
  await pressButton(page, 'Import');
  await expect(athleteRows).toHaveText(expectedRowTexts);
});

test('a pasted team of 60 is timed in overlapping packs across a reload', async ({ page }) => {
  const rows = buildAthletes(60).map(({ name, group, prSeconds }) =>
    [name, group, formatDuration(prSeconds)].join('\t'),
  );
  await openApp(page, '/roster');
  await pressButton(page, 'Import');
  await pasteCells(page, ['Name\tGroup\t5K', ...rows].join('\n'));
  await expect(page.getByRole('group', { name: 'Added: 60' })).toBeVisible();
  await pressButton(page, 'Import');
  await openDrawerEntry(page, 'Board');
  await pressButton(page, 'Time workout');
  await selectOption(page, '400 m');

  for (const repNumber of [1, 2, 3]) {
    const startMs = Date.now() + repNumber * 180_000;
    await pressPackButton(page, startMs, 1, `Start rep ${repNumber}`);
    await pressPackButton(page, startMs + 10_000, 2, `Start rep ${repNumber}`);
    if (repNumber === 2) await page.reload();
    await pressPackButton(page, startMs + 90_000 + repNumber * 100, 1, 'Finish Ada Moss');
    await pressPackButton(page, startMs + 92_000, 1, 'Finish pack');
    await pressPackButton(page, startMs + 105_000, 2, 'Finish pack');
  }
  await pressButton(page, 'End and save');
  await pressButton(page, /^Save 8 sessions/);
  await pressButton(page, 'History');

  await expect(page.getByRole('button', { name: '3 × 400 m' })).toHaveCount(8);
  await pressButton(page, /^Ada Moss/);
  await expect(page.getByRole('group', { name: /^Rep/ })).toHaveText([
    /1:30\.1/,
    /1:30\.2/,
    /1:30\.3/,
  ]);
});
