import { useState } from 'react';
import { formatAthleteDetails } from '../../domain/athlete.js';
import { filterByName, sortByName } from '../../domain/roster.js';
import { useRosterStore } from '../../store/roster-store.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { OptionList } from '../forms/option-sheet.jsx';
import { SearchField } from '../forms/search-field.jsx';
import { Avatar } from '../shared/avatar.jsx';
import { Sheet } from '../shared/sheet.jsx';

const MIN_SEARCHABLE_ATHLETE_COUNT = 9;

export function buildAthleteOption(athlete) {
  return {
    value: athlete.id,
    label: athlete.name,
    description: formatAthleteDetails(athlete),
    leading: <Avatar name={athlete.name} />,
  };
}

function AthleteOptions({ athletes, isSearchable, leadingOptions, value, onSelect }) {
  const [query, setQuery] = useState('');
  const options = [
    ...(query === '' ? leadingOptions.map((option) => ({ leading: <Avatar />, ...option })) : []),
    ...sortByName(filterByName(athletes, query)).map(buildAthleteOption),
  ];

  return (
    <OptionList
      options={options}
      value={value}
      onSelect={onSelect}
      header={
        isSearchable && (
          <SearchField label="Search athletes" value={query} onChangeText={setQuery} />
        )
      }
      empty={
        <EmptyState
          icon="account-search-outline"
          title="No match"
          message="Try fewer letters of the name."
        />
      }
    />
  );
}

/** Picks an athlete id, or the value of one of `leadingOptions`, which are listed first. */
export function AthletePickerSheet({ title, leadingOptions, value, onChange, onClose }) {
  const athletes = useRosterStore((state) => state.athletes);
  const isSearchable = athletes.length >= MIN_SEARCHABLE_ATHLETE_COUNT;

  function handleSelect(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} isTall={isSearchable} onClose={onClose}>
      <AthleteOptions
        athletes={athletes}
        isSearchable={isSearchable}
        leadingOptions={leadingOptions}
        value={value}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
