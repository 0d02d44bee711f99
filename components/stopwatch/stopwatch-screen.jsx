import { router } from 'expo-router';
import { useState } from 'react';
import { formatDay } from '../../domain/conditions-format.js';
import { isExpired, replayEvents } from '../../domain/stopwatch.js';
import { useForegroundEffect } from '../../hooks/use-foreground-effect.js';
import { useStopwatchStore } from '../../store/stopwatch-store.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { Button } from '../shared/button.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';
import { EndWorkoutButton } from './end-workout-button.jsx';
import { Stopwatch } from './stopwatch.jsx';

function ExpiredWorkout({ workout, events }) {
  return (
    <EmptyState
      icon="timer-alert-outline"
      tone="warm"
      title="A workout is still open"
      message={`End the one from ${formatDay(workout.date)} before you time another.`}
    >
      <EndWorkoutButton workout={workout} runners={replayEvents(workout, events)} />
    </EmptyState>
  );
}

export function StopwatchScreen() {
  const { workout, events } = useStopwatchStore();
  const [hasExpired, setHasExpired] = useState(false);
  useForegroundEffect(() => setHasExpired(isExpired(events, Date.now())));
  if (workout && !hasExpired) return <Stopwatch workout={workout} />;

  return (
    <Screen title="Time workout" leading={<BackButton />}>
      <ScreenBody>
        {workout ? (
          <ExpiredWorkout workout={workout} events={events} />
        ) : (
          <EmptyState
            icon="timer-play-outline"
            title="No workout to time"
            message="Set up today’s workout on the board first."
          >
            <Button label="Open the board" onPress={() => router.dismissTo('/board')} />
          </EmptyState>
        )}
      </ScreenBody>
    </Screen>
  );
}
