import { MAYA, TEAM } from '../../support/fixtures.mjs';
import { failRequests, pressButton, selectOption, stallRequests } from '../support/actions.mjs';

const storedState = { roster: { athletes: TEAM }, settings: { defaultAthleteId: MAYA.id } };
const openCourses = (page) => selectOption(page, 'Courses');

export const SCENARIOS = [
  {
    name: 'drawer',
    storedState,
    async afterOpen(page) {
      await pressButton(page, 'Open menu');
      await page.getByRole('link', { name: 'Paces' }).hover();
    },
    expectedText: 'No tracking',
  },
  { name: 'not-found', url: '/missing', expectedText: 'Page not found' },
  {
    name: 'render-error',
    url: '/roster',
    storedState,
    beforeOpen: (page) => page.addInitScript(() => delete Intl.Collator.prototype.compare),
    expectedText: 'Something went wrong',
  },
  { name: 'settings', url: '/settings', storedState, expectedText: 'Units' },
  {
    name: 'storage-corrupt',
    url: '/settings',
    storedState: { roster: '{"vers' },
    expectedText: 'Export the copy',
  },
  {
    name: 'storage-newer',
    url: '/roster',
    storedState: { roster: '{"version":99}' },
    expectedText: 'newer Dewsplit',
  },
  { name: 'resources-method', url: '/resources', expectedText: 'Same effort' },
  {
    name: 'resources-method-curve',
    url: '/resources',
    afterOpen: (page) => page.getByText('Short reps feel less heat').scrollIntoViewIfNeeded(),
    expectedText: 'Same effort',
  },
  {
    name: 'resources-courses',
    url: '/resources',
    afterOpen: openCourses,
    expectedText: 'for coaches',
  },
  {
    name: 'resources-courses-loading',
    url: '/resources',
    beforeOpen: (page) => stallRequests(page, '**/courses.json'),
    afterOpen: openCourses,
    expectedText: 'Courses and plans',
  },
  {
    name: 'resources-courses-error',
    url: '/resources',
    beforeOpen: (page) => failRequests(page, '**/courses.json'),
    afterOpen: openCourses,
    expectedText: 'No courses to show',
  },
  {
    name: 'resources-paid-tier',
    url: '/resources',
    afterOpen: (page) => selectOption(page, 'Pro preview'),
    expectedText: 'A preview only',
  },
];
