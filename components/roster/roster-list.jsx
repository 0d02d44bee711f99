import { useCallback, useState } from 'react';
import { useSettingsStore } from '../../store/settings-store.js';
import { Button } from '../shared/button.jsx';
import { AthleteMenuSheet } from './athlete-menu-sheet.jsx';
import { AthleteRow, SelectableAthleteRow } from './athlete-row.jsx';
import { FilteredAthleteList } from './filtered-athlete-list.jsx';
import { openAthleteEdit, openAthletePaces } from './roster-actions.js';

/** The editable list of `athletes`. `selection` comes from `useSelection`. */
export function RosterList({ athletes, selection }) {
  const { selectedIds, selectItems, toggleItem } = selection;
  const defaultAthleteId = useSettingsStore((state) => state.defaultAthleteId);
  const [menuAthlete, setMenuAthlete] = useState(null);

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

  return (
    <>
      <FilteredAthleteList
        athletes={athletes}
        renderRow={renderRow}
        renderAction={(shownAthletes) =>
          selectedIds && (
            <Button
              label={`Select all ${shownAthletes.length}`}
              size="small"
              variant="accent"
              onPress={() => selectItems(shownAthletes)}
            />
          )
        }
      />
      {menuAthlete && (
        <AthleteMenuSheet athlete={menuAthlete} onClose={() => setMenuAthlete(null)} />
      )}
    </>
  );
}
