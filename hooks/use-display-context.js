import { useConditionsStore } from '../store/conditions-store.js';
import { useSettingsStore } from '../store/settings-store.js';

/** The conditions and units in which paces are currently displayed. */
export function useDisplayContext() {
  return {
    conditions: useConditionsStore((state) => state.conditions),
    unit: useSettingsStore((state) => state.unit),
    tempUnit: useSettingsStore((state) => state.tempUnit),
  };
}
