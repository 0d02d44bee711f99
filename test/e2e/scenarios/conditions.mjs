import { AUSTIN } from '../../support/fixtures.mjs';
import {
  failRequests,
  fillField,
  pressButton,
  selectOption,
  setOffline,
  stallRequests,
} from '../support/actions.mjs';

async function grantLocation(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: AUSTIN.lat, longitude: AUSTIN.lon });
}

async function openMode(page, mode) {
  await pressButton(page, /^Add today’s weather/);
  if (mode) await selectOption(page, mode);
}

async function searchTown(page, query) {
  await openMode(page, 'Search');
  await fillField(page, 'City or ZIP code', query);
}

async function enterReading(page, temperature, dewPoint) {
  await openMode(page, 'Manual');
  await fillField(page, 'Temperature', temperature);
  await fillField(page, 'Dew point', dewPoint);
}

export const SCENARIOS = [
  {
    name: 'conditions-permission-not-asked',
    beforeOpen: (page) => page.context().clearPermissions(),
    afterOpen: (page) => openMode(page),
    expectedText: 'Use my location',
  },
  {
    name: 'conditions-permission-denied',
    afterOpen: (page) => openMode(page),
    expectedText: 'Location isn’t allowed',
  },
  {
    name: 'conditions-now',
    beforeOpen: grantLocation,
    afterOpen: (page) => openMode(page),
    expectedText: 'Austin, TX',
  },
  {
    name: 'conditions-forecast',
    beforeOpen: grantLocation,
    afterOpen: (page) => openMode(page, 'Practice time'),
    expectedText: 'Next 48 hours',
  },
  {
    name: 'conditions-loading',
    beforeOpen: grantLocation,
    async afterOpen(page) {
      await stallRequests(page, '**/weather?*');
      await openMode(page);
    },
    expectedText: 'Getting the weather',
  },
  {
    name: 'conditions-weather-error',
    beforeOpen: grantLocation,
    async afterOpen(page) {
      await failRequests(page, '**/weather?*');
      await openMode(page);
    },
    expectedText: 'Couldn’t get the weather',
  },
  {
    name: 'conditions-position-error',
    beforeOpen: grantLocation,
    async afterOpen(page) {
      await page.context().setGeolocation(null);
      await openMode(page);
    },
    expectedText: 'Couldn’t find your location',
  },
  {
    name: 'conditions-offline-cached',
    beforeOpen: grantLocation,
    async afterOpen(page) {
      await openMode(page, 'Practice time');
      await page.getByText('Next 48 hours').waitFor();
      await setOffline(page);
    },
    expectedText: 'Showing the weather from',
  },
  {
    name: 'conditions-offline-empty',
    async afterOpen(page) {
      await setOffline(page);
      await openMode(page);
    },
    expectedText: 'You’re offline',
  },
  {
    name: 'conditions-search',
    afterOpen: (page) => searchTown(page, 'port'),
    expectedText: 'Portland, OR',
  },
  {
    name: 'conditions-search-empty',
    afterOpen: (page) => searchTown(page, 'zzqx'),
    expectedText: 'No town found',
  },
  {
    name: 'conditions-search-town',
    async afterOpen(page) {
      await searchTown(page, 'Eugene');
      await pressButton(page, 'Eugene, OR');
    },
    expectedText: 'Right now',
  },
  {
    name: 'conditions-manual-above-cap',
    afterOpen: (page) => enterReading(page, '100', '85'),
    expectedText: 'WBGT',
  },
  {
    name: 'conditions-manual-invalid',
    afterOpen: (page) => enterReading(page, '70', '75'),
    expectedText: 'can’t be above',
  },
];
