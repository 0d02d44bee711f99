import { View } from 'react-native';
import { useStopwatchStore } from '../../store/stopwatch-store.js';
import { CheckIcon } from '../forms/check-icon.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { RowGroup } from '../shared/card.jsx';
import { CardList } from '../shared/card-list.jsx';
import { Icon } from '../shared/icon.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { ListRow } from '../shared/list-row.jsx';
import { Sheet } from '../shared/sheet.jsx';
import { SheetFooter } from '../shared/sheet-content.jsx';
import { TextColumn } from '../shared/text-column.jsx';

function RunnerAssignment({ runner }) {
  const assignRunner = useStopwatchStore((state) => state.assignRunner);
  const { athleteName, packNumber, isPresent } = runner;
  const moveRunner = (step) => assignRunner({ ...runner, packNumber: packNumber + step });

  return (
    <View className="flex-row flex-wrap items-center justify-end pr-1">
      <TextColumn>
        <ListRow
          role="checkbox"
          aria-checked={isPresent}
          title={athleteName}
          tone={isPresent ? 'text' : 'muted'}
          leading={<CheckIcon isChecked={isPresent} />}
          onPress={() => assignRunner({ ...runner, isPresent: !isPresent })}
        />
      </TextColumn>
      {isPresent ? (
        <View className="flex-row items-center">
          <IconButton
            label={`Move ${athleteName} to a faster pack`}
            icon="minus"
            disabled={packNumber === 1}
            onPress={() => moveRunner(-1)}
          />
          <AppText variant="label" className="min-w-[52px] text-center">
            Pack {packNumber}
          </AppText>
          <IconButton
            label={`Move ${athleteName} to a slower pack`}
            icon="plus"
            onPress={() => moveRunner(1)}
          />
        </View>
      ) : (
        <AppText variant="label" tone="muted" className="min-w-[140px] text-center">
          Absent
        </AppText>
      )}
    </View>
  );
}

const getRunnerKey = ({ athleteId }) => athleteId;
const renderRow = (runner) => <RunnerAssignment runner={runner} />;

export function AttendanceSheet({ runners, onClose }) {
  return (
    <Sheet title="Attendance and packs" isTall onClose={onClose}>
      <CardList
        items={runners}
        getKey={getRunnerKey}
        renderRow={renderRow}
        header={
          <AppText variant="paragraph" tone="muted">
            Uncheck anyone who is absent. A runner who is unchecked or moved during a rep skips that
            rep and keeps the earlier ones.
          </AppText>
        }
      />
      <SheetFooter>
        <Button label="Done" onPress={onClose} />
      </SheetFooter>
    </Sheet>
  );
}

export function AttendanceRow({ runners, onPress }) {
  const presentCount = runners.filter(({ isPresent }) => isPresent).length;
  return (
    <RowGroup>
      <ListRow
        title="Attendance and packs"
        subtitle={`${presentCount} of ${runners.length} running`}
        leading={<IconTile icon="account-check-outline" />}
        trailing={<Icon name="chevron-right" />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
