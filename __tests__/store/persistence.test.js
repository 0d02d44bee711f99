import AsyncStorage from '@react-native-async-storage/async-storage';
import { hydrateStores } from '../../store/hydrate-stores.js';
import { useRosterStore } from '../../store/roster-store.js';
import { listSessions } from '../../store/session-log.js';
import { useStorageStatusStore } from '../../store/storage-status-store.js';
import { ELI, MAYA } from '../../test/support/fixtures.mjs';
import VERSION_1_RECORDS from './version-1-records.json';

const ROSTER_KEY = 'dewsplit/roster';
const ROSTER_TEXT = JSON.stringify({ version: 1, state: { athletes: [MAYA] } });

test('a change during hydration is not written', async () => {
  await AsyncStorage.setItem(ROSTER_KEY, ROSTER_TEXT);
  const hydration = useRosterStore.hydrateStore();
  useRosterStore.getState().setAthletes([ELI]);
  await hydration;
  expect(await AsyncStorage.getItem(ROSTER_KEY)).toBe(ROSTER_TEXT);
});

test('a record whose read failed is not overwritten', async () => {
  await AsyncStorage.setItem(ROSTER_KEY, ROSTER_TEXT);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database locked'));
  await useRosterStore.hydrateStore();
  useRosterStore.getState().setAthletes([ELI]);
  expect(await AsyncStorage.getItem(ROSTER_KEY)).toBe(ROSTER_TEXT);
});

test('a corrupt record whose quarantine failed is not overwritten', async () => {
  await AsyncStorage.setItem(ROSTER_KEY, '{"trunc');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await useRosterStore.hydrateStore();
  useRosterStore.getState().setAthletes([ELI]);
  expect(await AsyncStorage.getItem(ROSTER_KEY)).toBe('{"trunc');
});

test('every record of format version 1 opens intact', async () => {
  for (const [key, record] of Object.entries(VERSION_1_RECORDS)) {
    await AsyncStorage.setItem(key, JSON.stringify(record));
  }
  await hydrateStores();

  expect((await listSessions()).sessions).toHaveLength(1);
  expect(useStorageStatusStore.getState()).toMatchObject({
    hasCorruptRecord: false,
    readOnlyReason: null,
  });
});
