import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { buildHeatCard } from '../../domain/cards.js';
import { useDevice } from '../../providers/services-provider.jsx';
import { useConditionsStore } from '../../store/conditions-store.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { openSharePreview } from '../../store/share-store.js';
import { Button } from '../shared/button.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { SheetFooter } from '../shared/sheet-content.jsx';

export const CloseSheetContext = createContext(null);

/** Adopts or shares the previewed `conditions`. Both actions are disabled while they are null. */
export function ConditionsFooter({ conditions, report }) {
  const { sharing } = useDevice();
  const closeSheet = useContext(CloseSheetContext);
  const setConditions = useConditionsStore((state) => state.setConditions);
  const tempUnit = useSettingsStore((state) => state.tempUnit);

  function adoptConditions() {
    setConditions(conditions, report);
    closeSheet();
  }

  return (
    <SheetFooter>
      <View className="flex-row items-center gap-2.5">
        {sharing && (
          <IconButton
            label="Share the heat"
            icon="share-variant-outline"
            tone="text"
            variant="outlined"
            disabled={!conditions}
            onPress={() => openSharePreview(buildHeatCard({ conditions, tempUnit }))}
          />
        )}
        <Button
          label="Use these conditions"
          className="flex-1"
          disabled={!conditions}
          onPress={adoptConditions}
        />
      </View>
    </SheetFooter>
  );
}
