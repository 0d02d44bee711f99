import { useMemo, useState } from 'react';
import { filterByGroup, filterByName, findGroup, sortByName } from '../../domain/roster.js';
import { formatCount } from '../../domain/text.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { SearchField } from '../forms/search-field.jsx';
import { Button } from '../shared/button.jsx';
import { CardList } from '../shared/card-list.jsx';
import { GroupFilter } from './group-filter.jsx';

/** Lists `athletes` by name under a search field and a group filter. `renderAction` takes those shown. */
export function FilteredAthleteList({ athletes, renderRow, renderAction }) {
  const [query, setQuery] = useState('');
  const [selectedGroup, setSelectedGroup] = useState(null);
  const group = findGroup(athletes, selectedGroup);
  const sortedAthletes = useMemo(() => sortByName(athletes), [athletes]);
  const shownAthletes = useMemo(
    () => filterByName(filterByGroup(sortedAthletes, group), query),
    [sortedAthletes, group, query],
  );

  function clearFilters() {
    setQuery('');
    setSelectedGroup(null);
  }

  return (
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
          {renderAction?.(shownAthletes)}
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
  );
}
