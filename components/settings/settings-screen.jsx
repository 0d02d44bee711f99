import Constants from 'expo-constants';
import { useSettingsStore } from '../../store/settings-store.js';
import { SegmentedControl } from '../forms/segmented-control.jsx';
import { PACE_UNIT_OPTIONS, TEMP_UNIT_OPTIONS } from '../forms/unit-options.js';
import { AppText } from '../shared/app-text.jsx';
import { Card } from '../shared/card.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { MenuButton } from '../shell/screen-header.jsx';
import { DefaultAthleteRow } from './default-athlete-row.jsx';
import { QuarantineCard } from './quarantine-card.jsx';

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

export function SettingsScreen() {
  return (
    <Screen title="Settings" leading={<MenuButton />}>
      <ScreenBody>
        <Card icon="ruler" title="Units">
          <SettingControl name="unit" label="Pace unit" options={PACE_UNIT_OPTIONS} />
          <SettingControl name="tempUnit" label="Temperature unit" options={TEMP_UNIT_OPTIONS} />
        </Card>
        <Card icon="theme-light-dark" title="Theme">
          <SettingControl name="theme" label="Theme" options={THEME_OPTIONS} />
        </Card>
        <DefaultAthleteRow />
        <QuarantineCard />
        <Card icon="heart-pulse" title="Training guidance, not medical advice">
          <AppText variant="paragraph" tone="muted">
            Paces are estimates from one race and two weather readings. A slower pace does not
            remove the risk of heat illness. Stop, cool down and get help if you feel dizzy,
            confused or sick, and follow your school’s or race’s heat policy.
          </AppText>
        </Card>
        <Card icon="shield-lock-outline" title="Your data">
          <AppText variant="paragraph" tone="muted">
            Athletes and sessions stay on this phone unless you export or share them. Location is
            used only to get the weather and the town name.
          </AppText>
        </Card>
        <AppText variant="caption" tone="muted" className="text-center">
          Dewsplit {Constants.expoConfig?.version} · Town names from GeoNames, CC BY 4.0
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
