import AsyncStorage from '@react-native-async-storage/async-storage';
import { listSessions, saveSessions } from '../../store/session-log.js';
import { buildSavedSession, MAX_LENGTH_NAME } from '../../test/support/fixtures.mjs';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;
const ANDROID_DATABASE_LIMIT_BYTES = 6 * 1024 * 1024;

const countSessions = async () => (await listSessions()).sessions.length;

test('10,000 sessions fit within two thirds of Android’s limits', async () => {
  const conditions = { tempF: 84, dewF: 68, attribution: 'Weather data by Open-Meteo (CC BY 4.0)' };
  const fields = { conditions, athleteName: MAX_LENGTH_NAME, repSeconds: Array(12).fill(300.2) };
  for (let workoutIndex = 0; workoutIndex < 200; workoutIndex += 1) {
    await saveSessions(
      Array.from({ length: 50 }, (_, index) =>
        buildSavedSession(workoutIndex * 50 + index, fields),
      ),
    );
  }

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const byteCounts = entries.map(([, text]) => Buffer.byteLength(text));
  expect(await countSessions()).toBe(10_000);
  expect(Math.max(...byteCounts)).toBeLessThan((ANDROID_VALUE_LIMIT_BYTES * 2) / 3);
  expect(byteCounts.reduce((total, count) => total + count)).toBeLessThan(
    (ANDROID_DATABASE_LIMIT_BYTES * 2) / 3,
  );
});

test('a session reads back as it was saved', async () => {
  const session = buildSavedSession(0);
  await saveSessions([session]);
  expect((await listSessions()).sessions).toEqual([{ ...session, pageIndex: 0 }]);
});

test('repeating a save that filled its page adds no duplicate', async () => {
  const sessions = Array.from({ length: 120 }, (_, index) => buildSavedSession(index));
  await saveSessions(sessions);
  await saveSessions(sessions);
  expect(await countSessions()).toBe(120);
});

test('concurrent saves lose no session', async () => {
  await Promise.all([0, 1, 2].map((index) => saveSessions([buildSavedSession(index)])));
  expect(await countSessions()).toBe(3);
});

test('an invalid session does not take the rest of its page with it', async () => {
  await saveSessions([buildSavedSession(0, { zone: 'Sprint' }), buildSavedSession(1)]);
  expect(await countSessions()).toBe(1);
});

test('a save to a page from a newer version fails', async () => {
  await AsyncStorage.setItem('dewsplit/sessions/0', '{"version":2}');
  await expect(saveSessions([buildSavedSession(0)])).rejects.toThrow(
    'session page 0 is unreadable',
  );
});
