import { TEAM } from '../../support/fixtures.mjs';
import {
  createAccount,
  reopenSignedIn,
  requestCode,
  submitWrongCode,
} from '../support/account.mjs';
import {
  failRequests,
  fillField,
  pressButton,
  selectOption,
  stallRequests,
} from '../support/actions.mjs';
import { API_URL } from '../support/stack.mjs';

const storedState = { roster: { athletes: TEAM } };

async function openSignedIn(page, url) {
  const account = await createAccount(page);
  await account.publishRoster(TEAM);
  await reopenSignedIn(page, account.token, url);
}

async function openWebVersion(page) {
  const account = await createAccount(page);
  const { slug, url } = await account.publishRoster(TEAM);
  await page.goto(url);
  return () => account.revokeRoster(slug);
}

const openUnknownLink = (page) => page.goto(`${API_URL}/r/aaaaaaaaaa`);

export const SCENARIOS = [
  { name: 'sign-in', url: '/sign-in', expectedText: 'six-digit code' },
  {
    name: 'sign-in-unreachable',
    url: '/sign-in',
    async afterOpen(page) {
      await failRequests(page, '**/auth/request');
      await fillField(page, 'Email', 'coach@example.test');
      await pressButton(page, 'Email me a code');
    },
    expectedText: 'Can’t reach sign-in',
  },
  {
    name: 'sign-in-wrong-code',
    url: '/sign-in',
    afterOpen: async (page) => submitWrongCode(page, await requestCode(page)),
    expectedText: '4 tries left',
  },
  {
    name: 'profile',
    afterOpen: (page) => openSignedIn(page, '/profile'),
    expectedText: '8 athletes',
  },
  {
    name: 'profile-link-menu',
    storedState,
    async afterOpen(page) {
      await openSignedIn(page, '/profile');
      await pressButton(page, /^8 athletes/);
    },
    expectedText: 'Revoke',
  },
  {
    name: 'profile-unreachable',
    beforeOpen: (page) => failRequests(page, '**/me'),
    afterOpen: (page) => openSignedIn(page, '/profile'),
    expectedText: 'Can’t reach your profile',
  },
  {
    name: 'publish-consent',
    storedState,
    async afterOpen(page) {
      await openSignedIn(page, '/import-export');
      await pressButton(page, 'Copy link');
    },
    expectedText: 'Anyone with the link',
  },
  { name: 'web-roster', afterOpen: openWebVersion, expectedText: 'Eli Navarro' },
  {
    name: 'web-paces',
    async afterOpen(page) {
      await openWebVersion(page);
      await pressButton(page, /^Maya Okafor/);
    },
    expectedText: 'Sub-T',
  },
  {
    name: 'web-board',
    async afterOpen(page) {
      await openWebVersion(page);
      await selectOption(page, 'Board');
    },
    expectedText: 'Packs',
  },
  {
    name: 'web-loading',
    beforeOpen: (page) => stallRequests(page, '**/rosters/*'),
    afterOpen: openUnknownLink,
    expectedText: 'dewsplit',
  },
  { name: 'web-unknown', afterOpen: openUnknownLink, expectedText: 'Link not found' },
  {
    name: 'web-revoked',
    async afterOpen(page) {
      const revokeRoster = await openWebVersion(page);
      await revokeRoster();
    },
    expectedText: 'This link was revoked',
  },
  {
    name: 'web-unreachable',
    beforeOpen: (page) => failRequests(page, '**/rosters/*'),
    afterOpen: openUnknownLink,
    expectedText: 'Can’t reach Dewsplit',
  },
];
