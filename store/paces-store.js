import { prSchema } from '../domain/athlete.js';
import { repBandSchema } from '../domain/schemas.js';
import { createPersistedStore } from './persistence/create-persisted-store.js';

const RECORD = {
  name: 'paces',
  version: 1,
  fields: { selfPr: prSchema.nullable(), repBand: repBandSchema },
};

export const usePacesStore = createPersistedStore(RECORD, (set) => ({
  /** The PR of the phone's owner, who need not be on the roster. */
  selfPr: null,
  repBand: 'r4_6',
  /** Not stored: each launch shows the default athlete. Null shows `selfPr`. */
  shownAthleteId: null,
  /** Not stored: a PR tried for the shown athlete without changing the roster. */
  trialPr: null,

  setSelfPr: (selfPr) => set({ selfPr }),
  setRepBand: (repBand) => set({ repBand }),
  setTrialPr: (trialPr) => set({ trialPr }),
  showAthlete: (shownAthleteId) => set({ shownAthleteId, trialPr: null }),
}));
