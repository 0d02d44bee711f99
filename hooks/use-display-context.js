import { useDeferredValue } from 'react';
import { useConditionsStore } from '../store/conditions-store.js';
import { useSettingsStore } from '../store/settings-store.js';

/** The conditions and units in which paces are currently displayed. */
export function useDisplayContext() {
  return {
    conditions: useConditionsStore((state) => state.conditions),
    // Deferred, so that Settings responds before the pace screens behind it re-render.
    unit: useDeferredValue(useSettingsStore((state) => state.unit)),
    tempUnit: useSettingsStore((state) => state.tempUnit),
  };
}
