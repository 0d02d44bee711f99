import { useState } from 'react';
import { View } from 'react-native';
import { formatForecastHour } from '../../domain/conditions-format.js';
import { findCoolestHour, snapToForecastHour } from '../../domain/forecast.js';
import { calculateHeat } from '../../domain/heat.js';
import { capitalizeFirst, formatCount, formatDecimal } from '../../domain/text.js';
import { useDevice } from '../../providers/services-provider.jsx';
import { useTheme } from '../../providers/theme-provider.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { Card, RowGroup } from '../shared/card.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { IconTile } from '../shared/icon-tile.jsx';
import { ListRow } from '../shared/list-row.jsx';
import { ForecastChart } from './forecast-chart.jsx';

function CoolestHourRow({ hour, isSelected, nowMs, onSelect }) {
  const { score, penaltyPct, level } = calculateHeat(hour);
  return (
    <RowGroup>
      <ListRow
        title={`Coolest: ${formatForecastHour(hour.time, nowMs)}`}
        subtitle={`Score ${formatDecimal(score)} · ${formatDecimal(penaltyPct)}% slower`}
        leading={<IconTile icon="weather-sunset-up" tone={level} />}
        trailing={
          <AppText variant="label" tone={isSelected ? 'muted' : 'accent'}>
            {isSelected ? 'Chosen' : 'Choose'}
          </AppText>
        }
        onPress={() => onSelect(hour)}
      />
    </RowGroup>
  );
}

/**
 * Selects one of `hours`. If `allowsNow`, an undefined hour means the current weather. `children`
 * go below the chart, so that they cannot move it during a drag.
 */
export function ForecastPicker({ hours, selectedHour, allowsNow, nowMs, onSelect, children }) {
  const { TimePicker } = useDevice();
  const { scheme } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedIndex = hours.indexOf(selectedHour);
  const coolestHour = findCoolestHour(hours);
  const hourLabel = selectedHour
    ? capitalizeFirst(formatForecastHour(selectedHour.time, nowMs))
    : 'Right now';

  return (
    <>
      <Card
        icon="chart-bar"
        title={`Next ${formatCount(hours.length, 'hour')}`}
        action={
          allowsNow &&
          selectedHour && (
            <Button
              label="Back to now"
              size="small"
              variant="text"
              onPress={() => onSelect(undefined)}
            />
          )
        }
      >
        <ForecastChart hours={hours} selectedHour={selectedHour} onSelect={onSelect} />
        <View className="flex-row items-center gap-2">
          <IconButton
            label="Previous hour"
            icon="chevron-left"
            tone="text"
            variant="outlined"
            disabled={selectedIndex === (allowsNow ? -1 : 0)}
            onPress={() => onSelect(hours[selectedIndex - 1])}
          />
          <Button
            label={hourLabel}
            accessibilityLabel={`${hourLabel}, choose a time`}
            icon="clock-outline"
            variant="secondary"
            className="flex-1"
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
          <IconButton
            label="Next hour"
            icon="chevron-right"
            tone="text"
            variant="outlined"
            disabled={selectedIndex === hours.length - 1}
            onPress={() => onSelect(hours[selectedIndex + 1])}
          />
        </View>
        {isPickerOpen && (
          <TimePicker
            value={new Date((selectedHour ?? hours[0]).time)}
            colorScheme={scheme}
            onChange={(date) => onSelect(snapToForecastHour(hours, date))}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </Card>
      {children}
      {coolestHour && (
        <CoolestHourRow
          hour={coolestHour}
          isSelected={coolestHour === selectedHour}
          nowMs={nowMs}
          onSelect={onSelect}
        />
      )}
    </>
  );
}
