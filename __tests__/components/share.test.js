import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { stallUntilTimeout } from '../../test/fakes/network.js';
import { buildAustinConditions, ELI, MAYA } from '../../test/support/fixtures.mjs';
import {
  advanceTime,
  fillField,
  launchApp,
  pressButton,
  readSharedFile,
  settleUpdates,
  turnOnSwitch,
} from '../../test/support/render-app.jsx';

const replyWithPng = () => new Uint8Array(readFileSync('assets/images/favicon.png')).buffer;
const routes = { 'POST /cards': replyWithPng };
const storedState = {
  roster: { athletes: [MAYA, ELI] },
  conditions: { conditions: buildAustinConditions() },
  board: { note: 'Bring water' },
};

async function shareBoard(options) {
  const app = await launchApp({ url: '/board', storedState, ...options });
  await pressButton('Share board');
  return app;
}

test('the card image goes to the share sheet', async () => {
  const { device } = await shareBoard({ routes });
  await pressButton('Share image');
  expect(await readSharedFile(device)).toMatchObject({
    name: 'dewsplit-board.png',
    mimeType: 'image/png',
  });
});

test('an unreachable server offers the rows as plain text', async () => {
  const { device } = await shareBoard();
  expect(screen.getByText('Couldn’t draw the card')).toBeVisible();

  await pressButton('Share as text');
  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Maya Okafor: 6:40–6:51 /mi\n    99.3–102.2 s /400 m'),
  );
});

test('a stalled server offers the text after 10 s', async () => {
  await shareBoard({ routes: { 'POST /cards': stallUntilTimeout } });
  await advanceTime(9000);
  expect(screen.getByText('Drawing your card…')).toBeVisible();

  await advanceTime(1000);
  await settleUpdates();
  expect(screen.getByText('Couldn’t draw the card')).toBeVisible();
});

test('a retry shows the image once the server recovers', async () => {
  const { network } = await shareBoard();
  Object.assign(network.routes, routes);
  await pressButton('Try again');
  expect(screen.getByLabelText(/^Share card/)).toBeVisible();
});

test('offline, the text is offered without a request', async () => {
  const { network } = await shareBoard({ isOffline: true });

  expect(screen.getByText(/Eli Navarro: 6:02–6:13/)).toBeVisible();
  expect(network.requests).toEqual([]);
});

test('"New PR" requests a card with the improvement and no weather', async () => {
  const { network } = await launchApp({ url: '/roster', storedState, routes });
  await pressButton(/^Maya Okafor, /);
  await fillField('PR', '1723');
  await turnOnSwitch('New PR');
  await pressButton('Save athlete');

  expect(network.requests.at(-1).body).toEqual({
    type: 'pr',
    title: MAYA.name,
    rows: [
      { label: '5000 m', value: '17:23' },
      { label: 'Faster by', value: '0:19' },
    ],
  });
});

test('the heat card carries the temperature unit and the attribution', async () => {
  const { network } = await launchApp({
    url: '/board',
    storedState: { ...storedState, settings: { tempUnit: 'C' } },
    routes,
  });
  await pressButton(/^Conditions:/);
  await pressButton('Share the heat');

  expect(network.requests.at(-1).body).toMatchObject({
    type: 'heat',
    tempUnit: 'C',
    attribution: 'Sample weather',
    conditions: { score: 152, penaltyPct: 6.5 },
  });
});
