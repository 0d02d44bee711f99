const DEFAULT_STATES = {
  board: {
    zone: 'SubT',
    repBand: 'r4_6',
    repDistanceM: null,
    groupFilter: null,
    hasPacks: false,
    note: '',
  },
  conditions: { conditions: null, locationReport: null, searchReport: null },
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
