import { useState } from 'react';
import { View } from 'react-native';
import { isOutdated } from '../../domain/conditions.js';
import {
  formatConditions,
  formatConditionsSource,
  formatPenalty,
  formatReading,
} from '../../domain/conditions-format.js';
import { calculateHeat } from '../../domain/heat.js';
import { joinDetails } from '../../domain/text.js';
import { useNow } from '../../hooks/use-now.js';
import { useConditionsStore } from '../../store/conditions-store.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { AppText } from '../shared/app-text.jsx';
import { RowGroup } from '../shared/card.jsx';
import { Icon } from '../shared/icon.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { ListRow } from '../shared/list-row.jsx';
import { Touchable } from '../shared/touchable.jsx';
import { ConditionsSheet } from './conditions-sheet.jsx';

const LEVEL_ICONS = {
  cold: 'thermometer-low',
  mild: 'weather-partly-cloudy',
  warm: 'sun-thermometer',
  hot: 'sun-thermometer',
  danger: 'thermometer-alert',
};

function ConditionsRow({ conditions, onPress }) {
  const tempUnit = useSettingsStore((state) => state.tempUnit);
  const nowMs = useNow();
  const { level } = calculateHeat(conditions);
  const source = formatConditionsSource(conditions, nowMs);
  const outdatedLabel = isOutdated(conditions, nowMs) && 'Out of date';

  return (
    <Touchable
      label={`Conditions: ${joinDetails(formatConditions(conditions, tempUnit), outdatedLabel, source)}`}
      className="min-h-14 flex-row items-center py-2 pl-3 pr-1.5"
      onPress={onPress}
    >
      <View className="pr-3 narrow:hidden">
        <IconTile
          icon={outdatedLabel ? 'clock-alert-outline' : LEVEL_ICONS[level]}
          tone={outdatedLabel ? 'muted' : level}
        />
      </View>
      <View className="flex-1">
        <AppText variant="heading">
          {formatReading(conditions, tempUnit)} ·{' '}
          <AppText variant="heading" tone={level}>
            {formatPenalty(conditions)}
          </AppText>
        </AppText>
        <AppText variant="caption" tone="muted">
          {outdatedLabel && (
            <AppText variant="captionStrong" tone="hot">
              {outdatedLabel} ·{' '}
            </AppText>
          )}
          {source}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** Shows the current conditions and opens the Conditions sheet. */
export function ConditionsChip() {
  const conditions = useConditionsStore((state) => state.conditions);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      <RowGroup>
        {conditions ? (
          <ConditionsRow conditions={conditions} onPress={openSheet} />
        ) : (
          <ListRow
            title="Add today’s weather"
            subtitle="Paces are not heat-adjusted yet"
            leading={<IconTile icon="weather-partly-cloudy" />}
            trailing={<Icon name="chevron-right" />}
            onPress={openSheet}
          />
        )}
      </RowGroup>
      {isSheetOpen && <ConditionsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
