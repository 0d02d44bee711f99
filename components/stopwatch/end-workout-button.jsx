import { router } from 'expo-router';
import { useState } from 'react';
import { buildTeamSessions, isRunning } from '../../domain/stopwatch.js';
import { formatCount } from '../../domain/text.js';
import { useSaveSessions } from '../../hooks/use-sessions.js';
import { navigateBack } from '../../services/navigation.js';
import { requestConfirmation } from '../../store/confirmation-store.js';
import { useStopwatchStore } from '../../store/stopwatch-store.js';
import { ActionSheet } from '../shared/action-sheet.jsx';
import { Button } from '../shared/button.jsx';

export function EndWorkoutButton({ workout, runners }) {
  const clearWorkout = useStopwatchStore((state) => state.clearWorkout);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sessions = buildTeamSessions(workout, runners);
  const runningCount = runners.filter(isRunning).length;
  const saveMutation = useSaveSessions((pageIndex) => {
    router.replace({ pathname: '/team-summary', params: { date: workout.date, pageIndex } });
    clearWorkout();
  });

  async function discardWorkout() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this workout?',
      message: 'Its clocks stop and no rep is saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    clearWorkout();
  }

  if (sessions.length === 0) {
    return <Button label="End workout" variant="secondary" onPress={discardWorkout} />;
  }

  const actions = [
    {
      label: `Save ${formatCount(sessions.length, 'session')}`,
      description:
        runningCount > 0
          ? `Leaves out ${formatCount(runningCount, 'unfinished rep')}`
          : 'One for each athlete who ran',
      icon: 'check',
      onPress: () => saveMutation.mutate(sessions),
    },
    {
      label: 'Discard workout',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: discardWorkout,
    },
  ];

  return (
    <>
      <Button
        label="End and save"
        variant="secondary"
        isLoading={saveMutation.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title="End the workout?"
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
