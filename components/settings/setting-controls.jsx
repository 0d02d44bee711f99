import { useSettingsStore } from '../../store/settings-store.js';
import { SegmentedControl } from '../forms/segmented-control.jsx';
import { PACE_UNIT_OPTIONS, TEMP_UNIT_OPTIONS } from '../forms/unit-options.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function SettingControl({ name, label, options }) {
  const value = useSettingsStore((state) => state[name]);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <SegmentedControl
      label={label}
      options={options}
      value={value}
      onChange={(nextValue) => updateSettings({ [name]: nextValue })}
    />
  );
}

export function UnitControls() {
  return (
    <>
      <SettingControl name="unit" label="Pace unit" options={PACE_UNIT_OPTIONS} />
      <SettingControl name="tempUnit" label="Temperature unit" options={TEMP_UNIT_OPTIONS} />
    </>
  );
}

export function ThemeControl() {
  return <SettingControl name="theme" label="Theme" options={THEME_OPTIONS} />;
}
