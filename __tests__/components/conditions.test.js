import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../test/fakes/device.js';
import { replyWithError } from '../../test/fakes/network.js';
import { buildAustinConditions } from '../../test/support/fixtures.mjs';
import {
  advanceTime,
  fillField,
  launchApp,
  pressButton,
  selectOption,
  settleUpdates,
} from '../../test/support/render-app.jsx';

const setClock = (localTime) => jest.useFakeTimers({ now: new Date(`2026-07-14T${localTime}`) });
const openSheet = () => pressButton(/^(Add today’s weather|Conditions:)/);

async function launchSheet({
  permission = 'granted',
  device = createFakeDevice({ permission }),
  ...options
} = {}) {
  const app = await launchApp({ device, ...options });
  await openSheet();
  return app;
}

async function searchTown(query) {
  await selectOption('Search');
  await fillField('City or ZIP code', query);
}

async function enterReading(temperature, dewPoint) {
  await fillField('Temperature', temperature);
  await fillField('Dew point', dewPoint);
}

beforeEach(() => {
  setClock('15:41');
});

describe('location', () => {
  test('opening the sheet does not request the permission', async () => {
    const { device } = await launchSheet({ permission: 'undetermined' });
    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  test('the current weather is adopted in whole degrees', async () => {
    await launchSheet({ permission: 'undetermined' });
    await pressButton('Use my location');
    await pressButton('Use these conditions');
    expect(screen.getByText('84°F / 68°F dew · score 152 · −6.5%')).toBeVisible();
  });

  test('coordinates leave the phone rounded to two decimals', async () => {
    const { network } = await launchSheet();
    const expectedParams = { lat: 30.27, lon: -97.74 };
    expect(network.requests.map(({ params }) => params)).toEqual([expectedParams, expectedParams]);
  });

  test('denying the permission disables Now and Practice time', async () => {
    const { device } = await launchSheet({ permission: 'undetermined' });
    device.location.requestPermission.mockResolvedValue('denied');
    await pressButton('Use my location');

    expect(screen.getByRole('radio', { name: 'Now' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Practice time' })).toBeDisabled();
  });

  test('a permanently denied permission links to the system settings', async () => {
    const { device } = await launchSheet({ permission: 'blocked' });
    await pressButton('Open settings');
    expect(device.location.openSettings).toHaveBeenCalled();
  });

  test('a position request that never settles times out to manual entry', async () => {
    const device = createFakeDevice({ permission: 'granted' });
    device.location.getPosition.mockReturnValue(new Promise(() => {}));
    await launchSheet({ device });
    await advanceTime(10_000);
    await settleUpdates();

    expect(screen.getByText('Couldn’t find your location')).toBeVisible();
    expect(screen.getByLabelText('Temperature')).toBeVisible();
  });
});

describe('search', () => {
  test('a town’s weather needs no location permission', async () => {
    await launchSheet({ permission: 'denied' });
    await searchTown('Aus');
    await pressButton('Austin, TX');
    await pressButton('Use these conditions');
    expect(screen.getByText('Austin, TX · just now')).toBeVisible();
  });

  test('a town’s forecast hour can be adopted', async () => {
    await launchSheet({ permission: 'denied' });
    await searchTown('Aus');
    await pressButton('Austin, TX');
    await pressButton('Next hour');
    await pressButton('Use these conditions');
    expect(screen.getByText('Austin, TX · today 4 PM · just now')).toBeVisible();
  });

  test('an unknown town has its own state', async () => {
    await launchSheet();
    await searchTown('Zzqx');
    expect(screen.getByText('No town found')).toBeVisible();
  });
});

describe('practice time', () => {
  beforeEach(async () => {
    await launchSheet();
    await selectOption('Practice time');
  });

  test('the coolest hour is no earlier than 5 AM', async () => {
    await pressButton(/^Coolest/);
    await pressButton('Use these conditions');
    expect(screen.getByText('Austin, TX · tomorrow 5 AM · just now')).toBeVisible();
  });

  test('a picked time snaps to the nearest forecast hour', async () => {
    await pressButton(/choose a time/);
    act(() =>
      screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date('2026-07-14T17:50')),
    );
    expect(screen.getByText('Today 6 PM')).toBeVisible();
  });
});

describe('offline', () => {
  async function relaunchOfflineAfterFetch() {
    await launchSheet();
    await pressButton('Use these conditions');
    setClock('18:50');
    await launchApp({ device: createFakeDevice({ permission: 'granted' }), isOffline: true });
  }

  test('the sheet shows the cached values with their age', async () => {
    await relaunchOfflineAfterFetch();
    await openSheet();

    expect(screen.getByText('Showing the weather from 3 h ago.')).toBeVisible();
    expect(screen.getByLabelText('Heat score: 152')).toBeVisible();
  });

  test('the chip marks conditions older than 3 hours as out of date', async () => {
    await relaunchOfflineAfterFetch();
    expect(screen.getByText('Out of date · Austin, TX · from 3 h ago')).toBeVisible();
  });

  test('the cached forecast offers no past hour', async () => {
    await relaunchOfflineAfterFetch();
    await openSheet();
    await selectOption('Practice time');

    expect(screen.getByText('Today 6 PM')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Previous hour' })).toBeDisabled();
  });

  test('previewing another town keeps the adopted town’s forecast', async () => {
    const { network } = await launchSheet({ permission: 'denied' });
    await searchTown('Aus');
    await pressButton('Austin, TX');
    await pressButton('Use these conditions');
    network.routes['GET /places'] = () => [{ name: 'Dallas, TX', lat: 32.78, lon: -96.81 }];
    await openSheet();
    await pressButton('Change town');
    await searchTown('Dal');
    await pressButton('Dallas, TX');

    await launchSheet({ permission: 'denied', isOffline: true });
    expect(screen.getByText('Next 48 hours')).toBeVisible();
  });

  test('the sheet opens on manual entry when nothing is cached', async () => {
    await launchSheet({ isOffline: true });
    expect(screen.getByRole('radio', { name: 'Manual' })).toBeChecked();
  });
});

test.each([
  ['a 503', replyWithError(503, { code: 'weather_not_configured' })],
  ['a null dew point', () => ({ tempF: 84, dewF: null })],
  ['an HTML page', () => '<html>Sign in to Wi-Fi</html>'],
])('%s from /weather falls back to manual entry', async (_description, handleRequest) => {
  await launchSheet({ routes: { 'GET /weather': handleRequest } });

  expect(screen.getByText('Couldn’t get the weather')).toBeVisible();
  expect(screen.getByLabelText('Temperature')).toBeVisible();
});

test.each([
  ['15:05', '84°F / 68°F dew'],
  ['15:15', '70°F / 68°F dew'],
])('at 15:41, a launch with conditions fetched at %s shows %s', async (fetchTime, expectedText) => {
  const fetchedAt = new Date(`2026-07-14T${fetchTime}`).toISOString();
  await launchApp({
    storedState: { conditions: { conditions: buildAustinConditions({ tempF: 70, fetchedAt }) } },
  });
  expect(screen.getByText(expectedText, { exact: false })).toBeVisible();
});

test('a withdrawn location permission stops the refresh', async () => {
  const conditions = buildAustinConditions({
    source: 'now',
    fetchedAt: '2026-07-14T12:00:00.000Z',
  });
  const { network } = await launchApp({
    device: createFakeDevice({ permission: 'blocked' }),
    storedState: { conditions: { conditions } },
  });
  expect(network.requests).toEqual([]);
});

describe('manual entry', () => {
  beforeEach(() => launchSheet({ isOffline: true }));

  test.each([
    ['°F', '131', '60', 'Enter −20 to 130 °F.'],
    ['°C', '10', '-29', 'Enter −28.8 to 54.4 °C.'],
    ['°F', '70', '71', 'Dew point can’t be above the temperature.'],
  ])(
    'in %s, %s with dew point %s is refused',
    async (unitLabel, temperature, dewPoint, expectedMessage) => {
      await selectOption(unitLabel);
      await enterReading(temperature, dewPoint);

      expect(screen.getByText(expectedMessage)).toBeVisible();
      expect(screen.getByRole('button', { name: 'Use these conditions' })).toBeDisabled();
    },
  );

  test('the sign button makes a value negative', async () => {
    await selectOption('°C');
    await enterReading('2', '5');
    await pressButton('Switch the sign of the dew point');
    await pressButton('Use these conditions');
    expect(screen.getByText('2°C / −5°C dew · score 58.6 · 0%')).toBeVisible();
  });

  test('switching from °C to °F converts the typed values', async () => {
    await selectOption('°C');
    await enterReading('26', '20');
    await selectOption('°F');
    expect(screen.getByLabelText('Temp °F: 79°')).toBeVisible();
  });
});
