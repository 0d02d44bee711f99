import { showSuccessToast } from '../../services/toast.js';
import { useStopwatchStore } from '../../store/stopwatch-store.js';
import { IconButton } from '../shared/icon-button.jsx';

const UNDO_MESSAGES = {
  start: 'Start undone',
  finish: 'Finish undone',
  assign: 'Change undone',
};

/** Removes the last event and shows the pack that it affected. */
export function UndoButton({ runners, onShowPack }) {
  const lastEvent = useStopwatchStore((state) => state.events.at(-1));
  const undoEvent = useStopwatchStore((state) => state.undoEvent);

  function undoLastEvent() {
    const finishedRunner = runners.find(({ athleteId }) =>
      lastEvent.athleteIds?.includes(athleteId),
    );
    onShowPack((finishedRunner ?? lastEvent).packNumber);
    undoEvent();
    showSuccessToast(UNDO_MESSAGES[lastEvent.type]);
  }

  return <IconButton label="Undo" icon="undo" disabled={!lastEvent} onPress={undoLastEvent} />;
}
