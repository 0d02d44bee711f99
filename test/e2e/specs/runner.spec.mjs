import { expect, test } from '@playwright/test';
import { MAYA } from '../../support/fixtures.mjs';
import { fillField, openApp, pressButton, selectOption } from '../support/actions.mjs';
import { API_URL, PREVIEW_URL } from '../support/stack.mjs';

async function getPacesForTown(page, query, townName) {
  await openApp(page);
  await fillField(page, 'Your PR', '1742');
  await pressButton(page, 'Show my paces');
  await pressButton(page, /^Add today’s weather/);
  await selectOption(page, 'Search');
  await fillField(page, 'City or ZIP code', query);
  await pressButton(page, townName);
  await pressButton(page, 'Use these conditions');
}

test('a new runner gets heat-adjusted paces for a searched town', async ({ page }) => {
  await getPacesForTown(page, 'Detroit, Michigan', 'Detroit, MI');

  await expect(page.getByText('84°F / 68°F dew · score 152 · −6.5%')).toBeVisible();
  await expect(page.getByRole('button', { name: 'LT2, 6:24 to 6:36 per mile' })).toBeVisible();
});

test('on a small phone, a refused PR scrolls into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 548 });
  await openApp(page);
  await pressButton(page, 'Show my paces');
  await expect(page.getByText('Enter a time.')).toBeInViewport();
});

test('the app contacts only its own server', async ({ page }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await getPacesForTown(page, '06902', /^Stamford, CT/);
  expect(origins).toEqual(new Set([PREVIEW_URL, API_URL]));
});

test('400 m reps of 83, 86 and 90 s against 5:40–5:50 are hot, hit and cold', async ({ page }) => {
  await openApp(page, '/log', {
    roster: { athletes: [{ ...MAYA, prSeconds: 981 }] },
    settings: { defaultAthleteId: MAYA.id },
  });
  await pressButton(page, /^Zone/);
  await selectOption(page, /^LT2/);
  await pressButton(page, /^Distance/);
  await selectOption(page, '400 m');
  await page.getByRole('textbox', { name: 'Rep 1' }).click();
  for (const [index, seconds] of ['83', '86', '90'].entries()) {
    await page.keyboard.type(`${seconds}\n`);
    await expect(page.getByRole('textbox', { name: `Rep ${index + 2}` })).toBeEmpty();
  }

  await expect(page.getByText('5:40–5:50 /mi')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Rep \d/ })).toHaveText([/Hot$/, /Hit$/, /Cold$/]);
});
