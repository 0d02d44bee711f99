import { buildBoardCard } from '../../domain/cards.js';
import { filterByGroup } from '../../domain/roster.js';
import { useDisplayContext } from '../../hooks/use-display-context.js';
import { getCurrentBoard, useBoardStore } from '../../store/board-store.js';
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
  const isEmpty = useBoardStore(
    ({ groupFilter }) => filterByGroup(athletes, groupFilter).length === 0,
  );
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

  const buildCard = () => buildBoardCard({ ...getCurrentBoard(), date: new Date() }, display);

  return (
    <Screen
      title="Board"
      leading={<MenuButton />}
      actions={<PrintButton disabled={isEmpty} buildCard={buildCard} />}
      footer={
        <ButtonRow>
          <TimeWorkoutButton disabled={isEmpty} />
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

        note={<BoardNote />}
      />
    </Screen>
  );
}
