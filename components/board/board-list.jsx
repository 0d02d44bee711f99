import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { buildBoardRows } from '../../domain/board.js';
import { isReferenceOnly } from '../../domain/heat.js';
import { useDisplayContext } from '../../hooks/use-display-context.js';
import { useBoardOptions, useBoardStore } from '../../store/board-store.js';
import { ConditionsChip } from '../conditions/conditions-chip.jsx';
import { Footnote } from '../conditions/footnote.jsx';
import { HeatWarning } from '../conditions/heat-warning.jsx';
import { EmptyState } from '../feedback/empty-state.jsx';
import { Chip } from '../forms/chip.jsx';
import { WorkoutFields } from '../forms/workout-fields.jsx';
import { GroupFilter } from '../roster/group-filter.jsx';
import { Button } from '../shared/button.jsx';
import { CardList } from '../shared/card-list.jsx';
import { SectionHeading } from '../shared/section-heading.jsx';
import { TextColumn } from '../shared/text-column.jsx';
import { BoardRow } from './board-row.jsx';

// Rows hold no state, so index keys let a new group or order update them instead of remounting.
const getRowKey = (_row, index) => String(index);

/** The board's controls above the rows of `athletes`. `note` is an optional element. */
export function BoardList({ athletes, note }) {
  const options = useBoardOptions();
  const updateBoard = useBoardStore((state) => state.updateBoard);
  const { conditions, unit } = useDisplayContext();
  const { zone, repBand, repDistanceM, groupFilter, hasPacks } = options;
  const rows = useMemo(
    () => buildBoardRows(athletes, { zone, repBand, groupFilter }, conditions),
    [athletes, zone, repBand, groupFilter, conditions],
  );
  const isMuted = isReferenceOnly(conditions);

  const renderRow = useCallback(
    (row) => (
      <BoardRow
        row={row}
        hasPacks={hasPacks}
        repDistanceM={repDistanceM}
        unit={unit}
        isMuted={isMuted}
      />
    ),
    [hasPacks, repDistanceM, unit, isMuted],
  );

  return (
    <CardList
      items={rows}
      getKey={getRowKey}
      renderRow={renderRow}
      header={
        <>
          <HeatWarning conditions={conditions} />
          <ConditionsChip />
          <WorkoutFields workout={options} isDistanceOptional onChange={updateBoard} />
          <GroupFilter
            athletes={athletes}
            value={groupFilter}
            onChange={(group) => updateBoard({ groupFilter: group })}
          />
          <View className="flex-row flex-wrap items-center gap-2">
            {note && <TextColumn>{note}</TextColumn>}
            <Chip
              label="Packs"
              role="checkbox"
              className={note ? '' : 'grow'}
              icon={hasPacks ? 'checkbox-marked' : 'checkbox-blank-outline'}
              isSelected={hasPacks}
              onPress={() => updateBoard({ hasPacks: !hasPacks })}
            />
          </View>
          {isMuted && <SectionHeading>Reference only</SectionHeading>}
        </>
      }
      empty={
        <EmptyState
          icon="account-off-outline"
          tone="muted"
          title="This group is empty"
          message={`No one on the roster is in ${groupFilter} now.`}
        >
          <Button
            label="Show everyone"
            variant="secondary"
            onPress={() => updateBoard({ groupFilter: null })}
          />
        </EmptyState>
      }
      footer={rows.length > 0 && <Footnote conditions={conditions} />}
    />
  );
}
