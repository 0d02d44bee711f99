import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildRosterFile } from '../../../domain/roster-file.js';
import { fillField, pressButton } from './actions.mjs';
import { API_URL, MAIL_DIRECTORY } from './stack.mjs';

const createEmail = () => `coach.${randomUUID().slice(0, 8)}@example.test`;

export async function readSignInCode(email) {
  const subject = await readFile(path.join(MAIL_DIRECTORY, email), 'utf8');
  return /\d{6}/.exec(subject)[0];
}

/** On the sign-in screen, requests a code for a new address and resolves to the address. */
export async function requestCode(page) {
  const email = createEmail();
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  await page.getByText('Check your email').waitFor();
  return email;
}

export async function completeSignIn(page) {
  await fillField(page, 'Code', await readSignInCode(await requestCode(page)));
  await page.getByText('Check your email').waitFor({ state: 'detached' });
}

/** Submits a code that differs from the one sent to `email`, and waits for the reply. */
export async function submitWrongCode(page, email) {
  const wrongCode = (await readSignInCode(email)) === '000000' ? '111111' : '000000';
  await fillField(page, 'Code', '');
  await Promise.all([page.waitForResponse('**/auth/verify'), fillField(page, 'Code', wrongCode)]);
}

/** Creates an account through the API. */
export async function createAccount({ request }) {
  const email = createEmail();
  await request.post(`${API_URL}/auth/request`, { data: { email } });
  const verifyResponse = await request.post(`${API_URL}/auth/verify`, {
    data: { email, code: await readSignInCode(email) },
  });
  const { token } = await verifyResponse.json();
  const headers = { authorization: `Bearer ${token}` };
  const buildOptions = (athletes) => ({
    headers,
    data: { payload: buildRosterFile(athletes, new Date()) },
  });

  return {
    token,
    publishRoster: async (athletes) =>
      (await request.post(`${API_URL}/rosters`, buildOptions(athletes))).json(),
    updateRoster: (slug, athletes) =>
      request.put(`${API_URL}/rosters/${slug}`, buildOptions(athletes)),
    revokeRoster: (slug) => request.delete(`${API_URL}/rosters/${slug}`, { headers }),
  };
}

/** Reloads the open app with `token` in the secure store's stand-in. */
export async function reopenSignedIn(page, token, url) {
  await page.evaluate((value) => localStorage.setItem('dewsplit.token', value), token);
  await page.goto(url);
}
