import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { buildHeatCard } from '../../domain/cards.js';
import { useConditionsStore } from '../../store/conditions-store.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { openSharePreview } from '../../store/share-store.js';
import { Button } from '../shared/button.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { SheetFooter } from '../shared/sheet.jsx';

export const SheetActionsContext = createContext(null);

/** Adopts or shares the previewed `conditions`. Both actions are disabled while they are null. */
export function ConditionsFooter({ conditions }) {
  const { canShare, closeSheet } = useContext(SheetActionsContext);
  const setConditions = useConditionsStore((state) => state.setConditions);
  const tempUnit = useSettingsStore((state) => state.tempUnit);

  function adoptConditions() {
    setConditions(conditions);
    closeSheet();
  }

  return (
    <SheetFooter>
      <View className="flex-row items-center gap-2.5">
        {canShare && (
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
