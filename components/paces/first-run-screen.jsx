import { router } from 'expo-router';
import { useState } from 'react';
import { usePrForm } from '../../hooks/use-pr-form.js';
import { usePacesStore } from '../../store/paces-store.js';
import { useRosterStore } from '../../store/roster-store.js';
import { ConditionsChip } from '../conditions/conditions-chip.jsx';
import { PrFields } from '../forms/pr-fields.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { Card } from '../shared/card.jsx';
import { Intro } from '../shared/intro.jsx';
import { Touchable } from '../shared/touchable.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { MenuButton } from '../shell/screen-header.jsx';
import { RunnerSwitcherSheet } from './runner-switcher-sheet.jsx';

function CoachLink() {
  const hasAthletes = useRosterStore((state) => state.athletes.length > 0);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const { label, onPress } = hasAthletes
    ? { label: 'Choose an athlete', onPress: () => setIsSwitcherOpen(true) }
    : { label: 'Set up your roster', onPress: () => router.navigate('/roster') };

  return (
    <>
      <Touchable label={label} className="justify-center" onPress={onPress}>
        <AppText variant="paragraph" tone="muted" className="text-center">
          Coaching a team?{' '}
          <AppText variant="label" tone="accent">
            {label}
          </AppText>
        </AppText>
      </Touchable>
      {isSwitcherOpen && (
        <RunnerSwitcherSheet athleteId={null} onClose={() => setIsSwitcherOpen(false)} />
      )}
    </>
  );
}

/** Paces before the user has entered a PR. */
export function FirstRunScreen() {
  const formik = usePrForm(
    null,
    usePacesStore((state) => state.setSelfPr),
  );
  return (
    <Screen
      leading={<MenuButton />}
      footer={<Button label="Show my paces" onPress={formik.submitForm} />}
    >
      <ScreenBody>
        <Intro
          title={'The right pace\nfor today’s heat'}
          message="Enter one recent race to get six training zones, slowed for the weather you will run in."
        />
        <Card>
          <PrFields formik={formik} timeLabel="Your PR" onSubmitEditing={formik.submitForm} />
        </Card>
        <ConditionsChip />
        <CoachLink />
      </ScreenBody>
    </Screen>
  );
}
