import { useCallback, useMemo, useState } from 'react';
import { filterByGroup, filterByName, findGroup, sortByName } from '../../domain/roster.js';
import { formatCount } from '../../domain/text.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { SearchField } from '../forms/search-field.jsx';
import { Button } from '../shared/button.jsx';
import { CardList } from '../shared/card-list.jsx';
import { AthleteMenuSheet } from './athlete-menu-sheet.jsx';
import { AthleteRow, SelectableAthleteRow } from './athlete-row.jsx';
import { GroupFilter } from './group-filter.jsx';
import { openAthleteEdit, openAthletePaces } from './roster-actions.js';

/** The searchable, filterable list of `athletes`. `selection` comes from `useSelection`. */
export function RosterList({ athletes, selection }) {
  const { selectedIds, selectItems, toggleItem } = selection;
  const defaultAthleteId = useSettingsStore((state) => state.defaultAthleteId);
  const [query, setQuery] = useState('');
  const [selectedGroup, setSelectedGroup] = useState(null);
  const [menuAthlete, setMenuAthlete] = useState(null);

  const group = findGroup(athletes, selectedGroup);
  const sortedAthletes = useMemo(() => sortByName(athletes), [athletes]);
  const shownAthletes = useMemo(
    () => filterByName(filterByGroup(sortedAthletes, group), query),
    [sortedAthletes, group, query],
  );

  const renderRow = useCallback(
    (athlete) =>
      selectedIds ? (
        <SelectableAthleteRow
          athlete={athlete}
          isSelected={selectedIds.includes(athlete.id)}
          onToggle={toggleItem}
        />
      ) : (
        <AthleteRow
          athlete={athlete}
          isDefault={athlete.id === defaultAthleteId}
          onEdit={openAthleteEdit}
          onSelect={toggleItem}
          onViewPaces={openAthletePaces}
          onOpenMenu={setMenuAthlete}
        />
      ),
    [selectedIds, toggleItem, defaultAthleteId],
  );

  function clearFilters() {
    setQuery('');
    setSelectedGroup(null);
  }

  return (
    <>
      <CardList
        items={shownAthletes}
        renderRow={renderRow}
        header={
          <>
            <SearchField
              label={`Search ${formatCount(athletes.length, 'athlete')}`}
              value={query}
              onChangeText={setQuery}
            />
            <GroupFilter athletes={athletes} value={group} onChange={setSelectedGroup} />
            {selectedIds && (
              <Button
                label={`Select all ${shownAthletes.length}`}
                size="small"
                variant="accent"
                onPress={() => selectItems(shownAthletes)}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="account-search-outline"
            tone="muted"
            title="No match"
            message="No athlete here has that name."
          >
            <Button label="Show everyone" variant="secondary" onPress={clearFilters} />
          </EmptyState>
        }
      />
      {menuAthlete && (
        <AthleteMenuSheet athlete={menuAthlete} onClose={() => setMenuAthlete(null)} />
      )}
    </>
  );
}
