import { useSelection } from '../../hooks/use-selection.js';
import { useRosterStore } from '../../store/roster-store.js';
import { Button } from '../shared/button.jsx';
import { ButtonRow } from '../shared/button-row.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { Screen } from '../shell/screen.jsx';
import { MenuButton } from '../shell/screen-header.jsx';
import { EmptyRoster } from './empty-roster.jsx';
import { openImportExport, openNewAthlete } from './roster-actions.js';
import { RosterList } from './roster-list.jsx';
import { SelectionActions } from './selection-actions.jsx';

export function RosterScreen() {
  const athletes = useRosterStore((state) => state.athletes);
  const selection = useSelection();
  const { selectedIds, selectItems, endSelection } = selection;

  if (athletes.length === 0) {
    return (
      <Screen title="Roster" leading={<MenuButton />}>
        <EmptyRoster
          icon="account-group"
          message="Add your runners one by one, or paste the whole team from a spreadsheet."
        />
      </Screen>
    );
  }

  if (selectedIds) {
    const selectedAthletes = athletes.filter(({ id }) => selectedIds.includes(id));
    return (
      <Screen
        title={`${selectedAthletes.length} selected`}
        leading={<IconButton label="Cancel selection" icon="close" onPress={endSelection} />}
        footer={<SelectionActions selectedAthletes={selectedAthletes} onDone={endSelection} />}
      >
        <RosterList athletes={athletes} selection={selection} />
      </Screen>
    );
  }

  return (
    <Screen
      title="Roster"
      leading={<MenuButton />}
      actions={
        <>
          <IconButton
            label="Select athletes"
            icon="checkbox-multiple-marked-outline"
            onPress={() => selectItems([])}
          />
          <IconButton label="Import and export" icon="swap-vertical" onPress={openImportExport} />
        </>
      }
      footer={
        <ButtonRow>
          <Button
            label="Import"
            icon="tray-arrow-down"
            variant="secondary"
            onPress={openImportExport}
          />
          <Button label="Add athlete" icon="plus" onPress={openNewAthlete} />
        </ButtonRow>
      }
    >
      <RosterList athletes={athletes} selection={selection} />
    </Screen>
  );
}
