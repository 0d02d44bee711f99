import { buildBoardCard } from '../../domain/cards.js';
import { useBoardRows } from '../../hooks/use-board-rows.js';
import { useDisplayContext } from '../../hooks/use-display-context.js';
import { useBoardOptions, useBoardStore } from '../../store/board-store.js';
import { useRosterStore } from '../../store/roster-store.js';
import { openSharePreview } from '../../store/share-store.js';
import { EmptyRoster } from '../roster/empty-roster.jsx';
import { Button } from '../shared/button.jsx';
import { ButtonRow } from '../shared/button-row.jsx';
import { Screen } from '../shell/screen.jsx';
import { MenuButton } from '../shell/screen-header.jsx';
import { BoardList } from './board-list.jsx';
import { BoardNote } from './board-note.jsx';
import { PrintButton } from './print-button.jsx';
import { TimeWorkoutButton } from './time-workout-button.jsx';

export function BoardScreen() {
  const athletes = useRosterStore((state) => state.athletes);
  const options = useBoardOptions();
  const rows = useBoardRows(athletes, options);
  const display = useDisplayContext();

  if (athletes.length === 0) {
    return (
      <Screen title="Board" leading={<MenuButton />}>
        <EmptyRoster
          icon="clipboard-text-outline"
          message="Add your team to see everyone’s pace for today’s workout on one board."
        />
      </Screen>
    );
  }

  const isEmpty = rows.length === 0;
  const buildCard = () =>
    buildBoardCard({ board: useBoardStore.getState(), rows, date: new Date() }, display);

  return (
    <Screen
      title="Board"
      leading={<MenuButton />}
      actions={<PrintButton disabled={isEmpty} buildCard={buildCard} />}
      footer={
        <ButtonRow>
          <TimeWorkoutButton rows={rows} options={options} />
          <Button
            label="Share board"
            icon="share-variant-outline"
            disabled={isEmpty}
            onPress={() => openSharePreview(buildCard())}
          />
        </ButtonRow>
      }
    >
      <BoardList
        athletes={athletes}
        rows={rows}
        options={options}

        note={<BoardNote />}
      />
    </Screen>
  );
}
