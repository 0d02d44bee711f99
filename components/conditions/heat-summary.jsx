import { View } from 'react-native';
import { calculateHeat } from '../../domain/heat.js';
import { formatDegrees } from '../../domain/temperature.js';
import { formatDecimal } from '../../domain/text.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { Spinner } from '../feedback/spinner.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Card } from '../shared/card.jsx';
import { Icon } from '../shared/icon.jsx';
import { Statistic } from '../shared/statistic.jsx';
import { HeatGauge } from './heat-gauge.jsx';

/** The figures and gauge of `reading`. Without one, it holds their layout. */
export function HeatSummary({ reading, icon, caption, isLoading = false, action }) {
  const tempUnit = useSettingsStore((state) => state.tempUnit);
  const heat = reading && calculateHeat(reading);
  const statistics = [
    { label: `Temp °${tempUnit}`, value: reading && formatDegrees(reading.tempF, tempUnit) },
    { label: 'Dew point', value: reading && formatDegrees(reading.dewF, tempUnit) },
    { label: 'Heat score', value: heat && formatDecimal(heat.score), tone: heat?.level },
    { label: 'Slower', value: heat && `${formatDecimal(heat.penaltyPct)}%`, tone: heat?.level },
  ];

  return (
    <Card>
      <View className="-mb-1 flex-row items-center gap-1.5">
        {isLoading ? <Spinner /> : <Icon name={icon} size={18} tone="accent" />}
        <AppText variant="caption" tone="muted" className="flex-1">
          {caption}
        </AppText>
        {action && <View className="-my-3.5 -mr-3 max-w-[50%]">{action}</View>}
      </View>
      <View className="flex-row flex-wrap justify-between gap-2">
        {statistics.map(({ label, value, tone }) => (
          <Statistic
            key={label}
            variant="statistic"
            label={label}
            value={value ?? '––'}
            tone={value ? tone : 'muted'}
          />
        ))}
      </View>
      <HeatGauge score={heat?.score} />
    </Card>
  );
}
