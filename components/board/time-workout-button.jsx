import { router } from 'expo-router';
import { useState } from 'react';
import { REP_DISTANCES_M } from '../../domain/distances.js';
import { hasStarted } from '../../domain/stopwatch.js';
import { getCurrentBoard, useBoardStore } from '../../store/board-store.js';
import { useConditionsStore } from '../../store/conditions-store.js';
import { useStopwatchStore } from '../../store/stopwatch-store.js';
import { OptionSheet } from '../forms/option-sheet.jsx';
import { buildDistanceOption } from '../forms/rep-distance-field.jsx';
import { Button } from '../shared/button.jsx';

const DISTANCE_OPTIONS = REP_DISTANCES_M.map(buildDistanceOption);

const openStopwatch = () => router.push('/stopwatch');

/** Opens the stopwatch for the board, asking for a rep distance if the board has none. */
export function TimeWorkoutButton({ disabled }) {
  const isInProgress = useStopwatchStore(
    ({ workout, events }) => workout !== null && hasStarted(events),
  );
  const prepareWorkout = useStopwatchStore((state) => state.prepareWorkout);
  const updateBoard = useBoardStore((state) => state.updateBoard);
  const boardDistanceM = useBoardStore((state) => state.repDistanceM);
  const conditions = useConditionsStore((state) => state.conditions);
  const [isAskingDistance, setIsAskingDistance] = useState(false);

  if (isInProgress) {
    return (
      <Button
        label="Resume timing"
        icon="timer-play-outline"
        variant="accent"
        onPress={openStopwatch}
      />
    );
  }

  function timeWorkout(repDistanceM) {
    updateBoard({ repDistanceM });
    const { board, rows } = getCurrentBoard();
    prepareWorkout({ boardRows: rows, workout: board, conditions });
    openStopwatch();
  }

  return (
    <>
      <Button
        label="Time workout"
        icon="timer-play-outline"
        variant="secondary"
        disabled={disabled}
        onPress={() => (boardDistanceM ? timeWorkout(boardDistanceM) : setIsAskingDistance(true))}
      />
      {isAskingDistance && (
        <OptionSheet
          title="How long is each rep?"
          options={DISTANCE_OPTIONS}
          onChange={timeWorkout}
          onClose={() => setIsAskingDistance(false)}
        />
      )}
    </>
  );
}
