import { useState } from 'react';
import { useDefaultAthlete } from '../../hooks/use-default-athlete.js';
import { useAthlete } from '../../store/roster-store.js';
import { AthletePickerSheet } from '../roster/athlete-picker-sheet.jsx';
import { Icon } from '../shared/icon.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { ListRow } from '../shared/list-row.jsx';

const NONE_OPTION = { value: null, label: 'None', description: 'Dewsplit opens with your own PR' };

export function DefaultAthleteRow() {
  const { defaultAthleteId, setDefaultAthlete } = useDefaultAthlete();
  const athlete = useAthlete(defaultAthleteId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Default athlete"
        subtitle={athlete?.name ?? NONE_OPTION.label}
        leading={<IconTile icon="star-outline" />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => setIsPickerOpen(true)}
      />

      {isPickerOpen && (
        <AthletePickerSheet
          title="Default athlete"
          leadingOptions={[NONE_OPTION]}
          value={athlete?.id ?? null}
          onChange={setDefaultAthlete}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
