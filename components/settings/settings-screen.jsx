import Constants from 'expo-constants';
import { SignInRow } from '../auth/sign-in-row.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Card, RowGroup } from '../shared/card.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { MenuButton } from '../shell/screen-header.jsx';
import { DefaultAthleteRow } from './default-athlete-row.jsx';
import { QuarantineCard } from './quarantine-card.jsx';
import { ThemeControl, UnitControls } from './setting-controls.jsx';

export function SettingsScreen() {
  return (
    <Screen title="Settings" leading={<MenuButton />}>
      <ScreenBody>
        <Card icon="ruler" title="Units">
          <UnitControls />
        </Card>
        <Card icon="theme-light-dark" title="Theme">
          <ThemeControl />
        </Card>
        <RowGroup>
          <DefaultAthleteRow />
          <SignInRow />
        </RowGroup>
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
