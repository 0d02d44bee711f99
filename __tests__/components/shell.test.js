import { screen } from '@testing-library/react-native';
import * as roster from '../../domain/roster.js';
import { createFakeDevice } from '../../test/fakes/device.js';
import { MAYA } from '../../test/support/fixtures.mjs';
import { launchApp, pressButton, selectOption } from '../../test/support/render-app.jsx';

const COURSE = {
  id: 'heat',
  kind: 'course',
  audience: 'runners',
  title: 'Heat basics',
  summary: 'Why heat slows you.',
};

test.each([
  ['signed out', undefined, 0],
  ['signed in', 'stored-token', 1],
])(
  '%s, the drawer’s Profile entry follows the token',
  async (_description, token, expectedCount) => {
    await launchApp({ device: createFakeDevice({ token }) });
    await pressButton('Open menu');
    expect(screen.queryAllByRole('link', { name: 'Profile' })).toHaveLength(expectedCount);
  },
);

test('an unknown route leads back to Paces', async () => {
  await launchApp({ url: '/missing' });
  await pressButton('Go to Paces');
  expect(screen.getByLabelText('Your PR')).toBeVisible();
});

test('a render error can be retried', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const sortByName = jest.spyOn(roster, 'sortByName').mockImplementation(() => {
    throw new Error('render failure');
  });
  await launchApp({ url: '/roster', storedState: { roster: { athletes: [MAYA] } } });
  expect(screen.getByText('Something went wrong')).toBeVisible();

  sortByName.mockRestore();
  logError.mockRestore();
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Open menu' })).toBeVisible();
});

describe('courses', () => {
  async function openCourses(handleRequest) {
    await launchApp({ url: '/resources', routes: { 'GET /courses.json': handleRequest } });
    await selectOption('Courses');
  }

  test('an invalid reply leaves the cached list on screen', async () => {
    await openCourses(() => [COURSE]);
    await openCourses(() => ({ unexpected: true }));
    expect(screen.getByText(COURSE.title)).toBeVisible();
  });

  test('a failure with no cache shows the empty message', async () => {
    await openCourses(undefined);
    expect(screen.getByText('No courses to show')).toBeVisible();
  });
});
