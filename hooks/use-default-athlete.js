import { usePacesStore } from '../store/paces-store.js';
import { useSettingsStore } from '../store/settings-store.js';

export function useDefaultAthlete() {
  const defaultAthleteId = useSettingsStore((state) => state.defaultAthleteId);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showAthlete = usePacesStore((state) => state.showAthlete);

  /** Also switches Paces to `athleteId`, as the next launch would. */
  function setDefaultAthlete(athleteId) {
    updateSettings({ defaultAthleteId: athleteId });
    showAthlete(athleteId);
  }

  return { defaultAthleteId, setDefaultAthlete };
}
