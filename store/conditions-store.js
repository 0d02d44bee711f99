import { conditionsSchema, refreshConditions, weatherReportSchema } from '../domain/conditions.js';
import { createPersistedStore } from './persistence/create-persisted-store.js';

const RECORD = {
  name: 'conditions',
  version: 1,
  fields: {
    conditions: conditionsSchema.nullable(),
    adoptedReport: weatherReportSchema.nullable(),
    locationReport: weatherReportSchema.nullable(),
    searchReport: weatherReportSchema.nullable(),
  },
};

export const useConditionsStore = createPersistedStore(RECORD, (set, get) => ({
  /** The conditions that all paces are adjusted for. */
  conditions: null,
  /** The weather report that `conditions` came from, which previewing another town leaves intact. */
  adoptedReport: null,
  /** The last weather report for the phone's position, kept for offline use. */
  locationReport: null,
  /** The last weather report for a searched town, kept for offline use. */
  searchReport: null,

  setConditions: (conditions, adoptedReport = null) => set({ conditions, adoptedReport }),
  setLocationReport: (locationReport) => set({ locationReport }),
  setSearchReport: (searchReport) => set({ searchReport }),

  /** Applies `report` to `staleConditions`, unless the user replaced them during the request. */
  applyRefresh(staleConditions, report) {
    if (get().conditions !== staleConditions) return;
    const reportField = staleConditions.source === 'search' ? 'searchReport' : 'locationReport';
    set({
      conditions: refreshConditions(staleConditions, report),
      adoptedReport: report,
      [reportField]: report,
    });
  },
}));
