import { boolean, string } from 'yup';
import { PACE_UNITS } from '../domain/pace-format.js';
import { idSchema } from '../domain/schemas.js';
import { TEMP_UNITS } from '../domain/temperature.js';
import { createPersistedStore } from './persistence/create-persisted-store.js';

const RECORD = {
  name: 'settings',
  version: 1,
  fields: {
    unit: string().oneOf(Object.keys(PACE_UNITS)),
    tempUnit: string().oneOf(TEMP_UNITS),
    theme: string().oneOf(['system', 'light', 'dark']),
    defaultAthleteId: idSchema.nullable(),
    hasPublishConsent: boolean(),
  },
};

export const useSettingsStore = createPersistedStore(RECORD, (set) => ({
  unit: 'mi',
  tempUnit: 'F',
  theme: 'system',
  defaultAthleteId: null,
  hasPublishConsent: false,

  updateSettings: (changes) => set(changes),
}));
