import { randomUUID } from 'expo-crypto';
import { array } from 'yup';
import { athleteSchema } from '../domain/athlete.js';
import { resolveGroup } from '../domain/roster.js';
import { createPersistedStore } from './persistence/create-persisted-store.js';
import { useSettingsStore } from './settings-store.js';

const RECORD = { name: 'roster', version: 1, fields: { athletes: array(athleteSchema) } };

/** Gives the `group` of `fields`, if present, the spelling that `otherAthletes` use. */
function normalizeGroupField(fields, otherAthletes) {
  return 'group' in fields
    ? { ...fields, group: resolveGroup(otherAthletes, fields.group) }
    : fields;
}

export const useRosterStore = createPersistedStore(RECORD, (set, get) => ({
  athletes: [],

  /** Replaces the roster, and clears the default athlete if `athletes` omits them. */
  setAthletes(athletes) {
    set({ athletes });
    const { defaultAthleteId, updateSettings } = useSettingsStore.getState();
    if (!athletes.some(({ id }) => id === defaultAthleteId)) {
      updateSettings({ defaultAthleteId: null });
    }
  },

  addAthlete(fields) {
    const { athletes } = get();
    const timestamp = new Date().toISOString();
    const athlete = {
      id: randomUUID(),
      ...normalizeGroupField(fields, athletes),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    set({ athletes: [...athletes, athlete] });
  },

  updateAthletes(ids, fields) {
    const { athletes } = get();
    const otherAthletes = athletes.filter(({ id }) => !ids.includes(id));
    const changes = {
      ...normalizeGroupField(fields, otherAthletes),
      updatedAt: new Date().toISOString(),
    };
    set({
      athletes: athletes.map((athlete) =>
        ids.includes(athlete.id) ? { ...athlete, ...changes } : athlete,
      ),
    });
  },

  deleteAthletes(ids) {
    get().setAthletes(get().athletes.filter(({ id }) => !ids.includes(id)));
  },
}));

/** Returns the athlete with `athleteId`, or undefined if the roster has none. */
export function useAthlete(athleteId) {
  return useRosterStore((state) => state.athletes.find(({ id }) => id === athleteId));
}
