import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatAthleteDetails } from '../../domain/athlete.js';
import { sortByName } from '../../domain/roster.js';
import { BoardList } from '../board/board-list.jsx';
import { Notice } from '../feedback/notice.jsx';
import { SegmentedControl } from '../forms/segmented-control.jsx';
import { PaceTables } from '../paces/pace-tables.jsx';
import { FilteredAthleteList } from '../roster/filtered-athlete-list.jsx';
import { Avatar } from '../shared/avatar.jsx';
import { AppText } from '../shared/app-text.jsx';
import { RowGroup } from '../shared/card.jsx';
import { ListRow } from '../shared/list-row.jsx';
import { ScreenBody } from '../shell/screen.jsx';

const MIN_TWO_PANE_WIDTH = 840;
const VIEW_OPTIONS = [
  { value: 'roster', label: 'Roster' },
  { value: 'paces', label: 'Paces' },
  { value: 'board', label: 'Board' },
];

function AthleteSummary({ athlete, ...rowProps }) {
  return (
    <ListRow
      title={athlete.name}
      subtitle={formatAthleteDetails(athlete)}
      leading={<Avatar name={athlete.name} />}
      {...rowProps}
    />
  );
}

function RosterPane({ athletes, onViewPaces }) {
  const actionLabel = (
    <AppText variant="control" tone="accent">
      View paces
    </AppText>
  );
  return (
    <FilteredAthleteList
      athletes={athletes}
      renderRow={(athlete) => (
        <AthleteSummary
          athlete={athlete}
          trailing={actionLabel}
          onPress={() => onViewPaces(athlete.id)}
        />
      )}
    />
  );
}

function PacesPane({ athlete }) {
  return (
    <ScreenBody>
      <RowGroup>
        <AthleteSummary athlete={athlete} />
      </RowGroup>
      <PaceTables pr={athlete} />
    </ScreenBody>
  );
}

/** A read-only roster with its paces and board: one pane on a phone, two on a laptop. */
export function RosterViewer({ athletes, isLive }) {
  const hasTwoPanes = useWindowDimensions().width >= MIN_TWO_PANE_WIDTH;
  const [selectedView, setSelectedView] = useState('roster');
  const [athleteId, setAthleteId] = useState(null);
  const view = hasTwoPanes && selectedView === 'roster' ? 'board' : selectedView;
  const athlete = athletes.find(({ id }) => id === athleteId) ?? sortByName(athletes)[0];

  function viewPaces(id) {
    setAthleteId(id);
    setSelectedView('paces');
  }

  const rosterPane = <RosterPane athletes={athletes} onViewPaces={viewPaces} />;
  return (
    <View className="w-full max-w-[1060px] flex-1 flex-row self-center">
      {hasTwoPanes && <View className="w-[420px]">{rosterPane}</View>}
      <View className="flex-1">
        <View className="w-full max-w-content gap-3 self-center px-4 pt-3">
          {!isLive && (
            <Notice
              icon="cloud-sync-outline"
              message="Reconnecting. This roster may be out of date."
            />
          )}
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS.slice(hasTwoPanes ? 1 : 0)}
            value={view}
            onChange={setSelectedView}
          />
        </View>
        {view === 'roster' && rosterPane}
        {view === 'paces' && <PacesPane athlete={athlete} />}
        {view === 'board' && <BoardList athletes={athletes} />}
      </View>
    </View>
  );
}
