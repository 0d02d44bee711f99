import { useBoardStore } from './board-store.js';
import { useConditionsStore } from './conditions-store.js';
import { useCoursesStore } from './courses-store.js';
import { usePacesStore } from './paces-store.js';
import { useRosterStore } from './roster-store.js';
import { useSessionDraftStore } from './session-draft-store.js';
import { useSettingsStore } from './settings-store.js';
import { useStopwatchStore } from './stopwatch-store.js';
import { useStorageStatusStore } from './storage-status-store.js';

const PERSISTED_STORES = [
  useBoardStore,
  useConditionsStore,
  useCoursesStore,
  usePacesStore,
  useRosterStore,
  useSessionDraftStore,
  useSettingsStore,
  useStopwatchStore,
];

export async function hydrateStores() {
  useStorageStatusStore.setState(useStorageStatusStore.getInitialState());
  await Promise.all(PERSISTED_STORES.map((store) => store.hydrateStore()));
  usePacesStore.getState().showAthlete(useSettingsStore.getState().defaultAthleteId);
}
