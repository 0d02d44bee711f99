import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { prSchema } from '../../domain/athlete.js';
import { MAX_ATHLETE_COUNT } from '../../domain/roster.js';
import { navigateBack } from '../../services/navigation.js';
import { useRosterStore } from '../../store/roster-store.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { Button } from '../shared/button.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';
import { AthleteForm } from './athlete-form.jsx';

const MISSING_STATE = {
  icon: 'account-question-outline',
  title: 'Athlete not found',
  message: 'This athlete is no longer on your roster.',
};

const FULL_STATE = {
  icon: 'account-group',
  title: 'Your roster is full',
  message: `A roster holds up to ${MAX_ATHLETE_COUNT} athletes. Delete one to add another.`,
};

/** Edits the athlete `id`, or adds one, optionally with the `prDistance` and `prSeconds` params. */
export function AthleteEditScreen() {
  const { id, prDistance, prSeconds } = useLocalSearchParams();
  // A snapshot keeps the form on screen during the transition that follows a save or a deletion.
  const [athletes] = useState(useRosterStore((state) => state.athletes));
  const athlete = athletes.find((candidate) => candidate.id === id);

  if (athlete) return <AthleteForm athlete={athlete} initialPr={athlete} />;
  if (!id && athletes.length < MAX_ATHLETE_COUNT) {
    const pr = { prDistance, prSeconds: Number(prSeconds) };
    return <AthleteForm initialPr={prSchema.isValidSync(pr) ? pr : null} />;
  }

  return (
    <Screen title={id ? 'Edit athlete' : 'Add athlete'} leading={<BackButton />}>
      <ScreenBody>
        <EmptyState tone="muted" {...(id ? MISSING_STATE : FULL_STATE)}>
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
