import { array, number, object, string } from 'yup';
import { prSchema } from '../domain/athlete.js';
import { conditionsSnapshotSchema } from '../domain/conditions.js';
import { idSchema, timestampSchema, workoutSchema } from '../domain/schemas.js';
import { createPersistedStore } from './persistence/create-persisted-store.js';

const draftSchema = object({
  id: idSchema.required(),
  date: timestampSchema.required(),
  runner: prSchema
    .shape({ athleteId: idSchema.nullable(), athleteName: string().nullable() })
    .required(),
  conditions: conditionsSnapshotSchema.nullable(),
  repSeconds: array(number().positive().required()).min(1).required(),
});

const RECORD = {
  name: 'session-draft',
  version: 1,
  fields: { workout: workoutSchema, draft: draftSchema.nullable() },
};

export const useSessionDraftStore = createPersistedStore(RECORD, (set, get) => ({
  workout: { zone: 'SubT', repBand: 'r4_6', repDistanceM: 1000 },
  /** Null until the first rep, which fixes the runner's PR and the conditions. */
  draft: null,

  updateWorkout: (changes) => set({ workout: { ...get().workout, ...changes } }),
  setDraft: (draft) => set({ draft }),
}));
