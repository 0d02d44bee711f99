import { expect, test } from '@playwright/test';
import { parseRosterFile } from '../../../domain/roster-file.js';
import { ELI, MAYA, TEAM } from '../../support/fixtures.mjs';
import {
  completeSignIn,
  createAccount,
  readSignInCode,
  reopenSignedIn,
  requestCode,
  submitWrongCode,
} from '../support/account.mjs';
import {
  captureDownload,
  fillField,
  openApp,
  openDrawerEntry,
  pressButton,
  selectOption,
} from '../support/actions.mjs';
import { API_URL } from '../support/stack.mjs';

test('an assistant’s page follows a coach’s link from publishing to revocation', async ({
  page,
  browser,
}) => {
  await openApp(page, '/roster', { roster: { athletes: TEAM } });
  await pressButton(page, 'Import and export');
  await pressButton(page, 'Copy link');
  await completeSignIn(page);
  await pressButton(page, 'Copy link');
  await pressButton(page, 'Publish');
  await expect(page.getByText('Link copied')).toBeVisible();

  const assistantPage = await (await browser.newContext()).newPage();
  await assistantPage.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(assistantPage.getByText('5000 m 17:42')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /^Maya Okafor/);
  await fillField(page, 'PR', '1723');
  await pressButton(page, 'Save athlete');
  await openDrawerEntry(page, 'Profile');
  await pressButton(page, /^8 athletes/);
  await pressButton(page, /^Update with current roster/);
  await expect(assistantPage.getByText('5000 m 17:23')).toBeVisible();

  await pressButton(page, /^8 athletes/);
  await pressButton(page, 'Revoke');
  await pressButton(page.getByRole('alertdialog'), 'Revoke');
  await expect(assistantPage.getByText('This link was revoked')).toBeVisible();
  await expect(assistantPage.getByText(MAYA.name)).toHaveCount(0);
});

test('after five wrong codes the right one is refused', async ({ page }) => {
  await openApp(page, '/sign-in');
  const email = await requestCode(page);
  for (let tryCount = 0; tryCount < 5; tryCount += 1) await submitWrongCode(page, email);
  await Promise.all([
    page.waitForResponse('**/auth/verify'),
    fillField(page, 'Code', await readSignInCode(email)),
  ]);
  await expect(page.getByText('No tries left for that code')).toBeVisible();
});

test.describe('profile', () => {
  let account;

  test.beforeEach(async ({ page }) => {
    account = await createAccount(page);
    await openApp(page);
    await reopenSignedIn(page, account.token, '/profile');
  });

  test('a saved team name heads the drawer', async ({ page }) => {
    await fillField(page, 'Team name', 'Northside Cross Country');
    await pressButton(page, 'Save profile');
    await pressButton(page, 'Open menu');
    await expect(page.getByRole('navigation')).toContainText('Northside Cross Country');
  });

  test('signing out revokes the token', async ({ page }) => {
    const headers = { authorization: `Bearer ${account.token}` };
    await pressButton(page, /^Sign out/);
    await expect
      .poll(async () => (await page.request.get(`${API_URL}/me`, { headers })).status())
      .toBe(401);
  });

  test('deleting the account removes its links', async ({ page }) => {
    const { slug } = await account.publishRoster(TEAM);
    await pressButton(page, 'Delete account');
    await pressButton(page, 'Delete');
    await expect(page.getByText('Account deleted')).toBeVisible();
    await expect(await page.request.get(`${API_URL}/rosters/${slug}`)).not.toBeOK();
  });
});

test.describe('web version', () => {
  let account;
  let link;

  test.beforeEach(async ({ page }) => {
    account = await createAccount(page);
    link = await account.publishRoster([MAYA]);
  });

  test('an assistant gets paces for the conditions that they enter', async ({ page }) => {
    await page.goto(link.url);
    await pressButton(page, /^Maya Okafor/);
    await pressButton(page, /^Add today’s weather/);
    await selectOption(page, 'Manual');
    await fillField(page, 'Temperature', '84');
    await fillField(page, 'Dew point', '68');
    await pressButton(page, 'Use these conditions');
    await expect(page.getByText('6:24–6:36')).toBeVisible();
  });

  test('the roster file downloads', async ({ page }) => {
    await page.goto(link.url);
    const { buffer } = await captureDownload(page, page.getByRole('link', { name: 'Roster file' }));
    expect(parseRosterFile(buffer.toString())).toEqual([MAYA]);
  });

  test('"Open in Dewsplit" links to the app', async ({ page }) => {
    await page.goto(link.url);
    await expect(page.getByRole('link', { name: 'Open in Dewsplit' })).toHaveAttribute(
      'href',
      `dewsplit://r/${link.slug}`,
    );
  });

  test('an update missed during a disconnection arrives after the reconnect', async ({ page }) => {
    let isConnectionRefused = true;
    await page.routeWebSocket('**/events', (socket) =>
      isConnectionRefused ? socket.close() : socket.connectToServer(),
    );
    await page.goto(link.url);
    await expect(page.getByText('Reconnecting')).toBeVisible();

    await account.updateRoster(link.slug, [ELI]);
    isConnectionRefused = false;
    await expect(page.getByText(ELI.name)).toBeVisible();
  });
});
