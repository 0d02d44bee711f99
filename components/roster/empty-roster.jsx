import { EmptyState } from '../feedback/empty-state.jsx';
import { Button } from '../shared/button.jsx';
import { ScreenBody } from '../shell/screen.jsx';
import { openImportExport, openNewAthlete } from './roster-actions.js';

export function EmptyRoster({ icon, message }) {
  return (
    <ScreenBody>
      <EmptyState icon={icon} title="No athletes yet" message={message}>
        <Button label="Add athlete" icon="plus" onPress={openNewAthlete} />
        <Button
          label="Import"
          icon="tray-arrow-down"
          variant="secondary"
          onPress={openImportExport}
        />
      </EmptyState>
    </ScreenBody>
  );
}
