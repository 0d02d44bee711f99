import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { ELI, MAYA } from '../../test/support/fixtures.mjs';
import {
  launchApp,
  pressButton,
  readSharedFile,
  readStoredState,
  selectOption,
} from '../../test/support/render-app.jsx';

const TRUNCATED_TEXT = '{"version":1,"state":{"athl';
const NEWER_TEXT = '{"version":2,"state":{"units":"furlongs"}}';

test('an invalid athlete does not take the others with it', async () => {
  await launchApp({
    url: '/roster',
    storedState: { roster: { athletes: [{ ...ELI, prSeconds: 'fast' }, MAYA] } },
  });

  expect(screen.getByText(MAYA.name)).toBeVisible();
  expect(screen.getByText('Some saved data couldn’t be read')).toBeVisible();
});

test('the exact text of a truncated record can be exported after a relaunch', async () => {
  await launchApp({ storedState: { roster: TRUNCATED_TEXT } });
  const { device } = await launchApp({ url: '/settings' });
  await pressButton('Export the copy');
  expect(Object.values(JSON.parse((await readSharedFile(device)).text))).toEqual([TRUNCATED_TEXT]);
});

test('a record from a newer version is reported and never overwritten', async () => {
  await launchApp({ url: '/settings', storedState: { settings: NEWER_TEXT } });
  await selectOption('Kilometers');

  expect(screen.getByText(/from a newer Dewsplit/)).toBeVisible();
  expect(await AsyncStorage.getItem('dewsplit/settings')).toBe(NEWER_TEXT);
});

test('a failed write is shown and can be retried', async () => {
  await launchApp({ url: '/settings' });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await selectOption('Kilometers');
  await pressButton('Save again');
  expect((await readStoredState('settings')).unit).toBe('km');
});
