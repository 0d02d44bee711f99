// The browser tests cover accounts against the real server. These cover its timeouts and expiry.
import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../test/fakes/device.js';
import { replyWithError, stallUntilTimeout } from '../../test/fakes/network.js';
import { TEAM } from '../../test/support/fixtures.mjs';
import {
  advanceTime,
  fillField,
  launchApp,
  pressButton,
  readStoredState,
  settleUpdates,
} from '../../test/support/render-app.jsx';

const storedState = { roster: { athletes: TEAM } };
const replyWithNoContent = () => '';

async function requestCode(routes) {
  const app = await launchApp({
    url: '/sign-in',
    routes: { 'POST /auth/request': replyWithNoContent, ...routes },
  });
  await fillField('Email', 'coach@example.test');
  await pressButton('Email me a code');
  return app;
}

function launchSignedIn(url, routes) {
  return launchApp({
    url,
    routes,
    storedState,
    device: createFakeDevice({ token: 'stored-token' }),
  });
}

describe('sign-in', () => {
  test('a pasted code is verified and the token goes to the secure store', async () => {
    const { device } = await requestCode({
      'POST /auth/verify': ({ data }) => ({ token: `for-${JSON.parse(data).code}` }),
    });
    await fillField('Code', '123 456 is your code');
    expect(await device.secureStore.getItem('dewsplit.token')).toBe('for-123456');
  });

  test('an unreachable server is reported', async () => {
    await requestCode({ 'POST /auth/request': undefined });
    expect(screen.getByText('Can’t reach sign-in, try again')).toBeVisible();
  });

  test('an expired code is reported', async () => {
    await requestCode({ 'POST /auth/verify': replyWithError(400, { code: 'code_expired' }) });
    await fillField('Code', '123456');
    expect(screen.getByText('That code has expired. Send a new one.')).toBeVisible();
  });

  test('a resend is available after 60 s', async () => {
    await requestCode();
    expect(screen.getByText(/^Resend in/)).toBeVisible();

    await advanceTime(61_000);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});

test('a 401 signs the user out and keeps the roster', async () => {
  const { device } = await launchSignedIn('/settings', {
    'GET /me': replyWithError(401, { code: 'unauthorized' }),
  });

  expect(await device.secureStore.getItem('dewsplit.token')).toBeNull();
  expect(await readStoredState('roster')).toEqual({ athletes: TEAM });
});

describe('publishing', () => {
  test('declining the first confirmation sends nothing', async () => {
    const { network } = await launchSignedIn('/import-export');
    await pressButton('Copy link');
    await pressButton('Cancel');
    expect(network.requests).toEqual([]);
  });

  test('a timeout copies nothing and offers a retry', async () => {
    const { device } = await launchSignedIn('/import-export', {
      'POST /rosters': stallUntilTimeout,
    });
    await pressButton('Copy link');
    await pressButton('Publish');
    await advanceTime(10_000);
    await settleUpdates();

    expect(device.clipboard.copyText).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });
});
