import { encodeSession } from '../../domain/session-tuple.js';

const PAGE_SESSION_COUNT = 100;

const DEFAULT_STATES = {
  board: {
    zone: 'SubT',
    repBand: 'r4_6',
    repDistanceM: null,
    groupFilter: null,
    hasPacks: false,
    note: '',
  },
  conditions: { conditions: null, adoptedReport: null, locationReport: null, searchReport: null },
  paces: { selfPr: null, repBand: 'r4_6' },
  settings: {
    unit: 'mi',
    tempUnit: 'F',
    theme: 'system',
    defaultAthleteId: null,
    hasPublishConsent: false,
  },
};

/**
 * Builds AsyncStorage `[key, text]` pairs in format version 1. `storedState` maps a record's name
 * to the fields that differ from the defaults, or to its exact text.
 */
export function buildStorageEntries(storedState) {
  return Object.entries(storedState).map(([name, state]) => [
    `dewsplit/${name}`,
    typeof state === 'string'
      ? state
      : JSON.stringify({ version: 1, state: { ...DEFAULT_STATES[name], ...state } }),
  ]);
}

/** The part of a stored state that holds `sessions`, oldest first. */
export function buildSessionPages(sessions) {
  const pages = {};
  sessions.forEach((session, index) => {
    const name = `sessions/${Math.floor(index / PAGE_SESSION_COUNT)}`;
    pages[name] ??= { sessions: [] };
    pages[name].sessions.push(encodeSession(session));
  });
  return pages;
}
