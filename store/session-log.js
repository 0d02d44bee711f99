// Saved sessions are kept in numbered pages, oldest first. Launch reads none and a save touches
// only the last, so neither slows as the history grows.
import AsyncStorage from '@react-native-async-storage/async-storage';
import createLimiter from 'p-limit';
import { array, mixed } from 'yup';
import { decodeSession, encodeSession } from '../domain/session-tuple.js';
import { readRecord, RECORD_KEY_PREFIX, writeRecord } from './persistence/stored-record.js';

const PAGE_NAME_PREFIX = 'sessions/';
const FULL_PAGE_SESSION_COUNT = 100;
const PAGE_FORMAT = {
  version: 1,
  fields: { sessions: array(mixed().test((tuple) => decodeSession(tuple) !== null)) },
};

/** Serialises page access, so that no read-modify-write loses a concurrent change. */
const runExclusively = createLimiter(1);

async function openPage(pageIndex) {
  const record = { name: PAGE_NAME_PREFIX + pageIndex, ...PAGE_FORMAT };
  const { state, isWritable } = await readRecord(record, { sessions: [] });
  if (!isWritable) throw new Error(`session page ${pageIndex} is unreadable`);
  return {
    pageIndex,
    sessions: state.sessions.map((tuple) => ({ ...decodeSession(tuple), pageIndex })),
    writeSessions: (sessions) => writeRecord(record, { sessions: sessions.map(encodeSession) }),
  };
}

async function getLastPageIndex() {
  const keyPrefix = RECORD_KEY_PREFIX + PAGE_NAME_PREFIX;
  const pageKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return Math.max(0, ...pageKeys.map((key) => Number(key.slice(keyPrefix.length))));
}

export function readPage(pageIndex) {
  return runExclusively(async () => (await openPage(pageIndex)).sessions);
}

/**
 * Stores `sessions` in one write and resolves to their page index. A repeated save replaces the
 * sessions with the same ids.
 */
export function saveSessions(sessions) {
  return runExclusively(async () => {
    const isReplaced = ({ id }) => sessions.some((session) => session.id === id);
    const lastPage = await openPage(await getLastPageIndex());
    const needsNewPage =
      lastPage.sessions.length >= FULL_PAGE_SESSION_COUNT && !lastPage.sessions.some(isReplaced);
    const page = needsNewPage ? await openPage(lastPage.pageIndex + 1) : lastPage;
    await page.writeSessions([
      ...page.sessions.filter((session) => !isReplaced(session)),
      ...sessions,
    ]);
    return page.pageIndex;
  });
}

export function deleteSession({ id, pageIndex }) {
  return runExclusively(async () => {
    const page = await openPage(pageIndex);
    await page.writeSessions(page.sessions.filter((session) => session.id !== id));
  });
}

/**
 * Lists the sessions that satisfy `isMatch`, newest first. It reads pages backward from
 * `startPageIndex` until it has `minCount`; `nextPageIndex` is null once all are read.
 */
export async function listSessions({
  isMatch = () => true,
  minCount = Infinity,
  startPageIndex,
} = {}) {
  const sessions = [];
  let pageIndex = startPageIndex ?? (await getLastPageIndex());
  for (; pageIndex >= 0 && sessions.length < minCount; pageIndex -= 1) {
    sessions.push(...(await readPage(pageIndex)).filter(isMatch).reverse());
  }
  return { sessions, nextPageIndex: pageIndex >= 0 ? pageIndex : null };
}
