import { View } from 'react-native';
import { calculateHeat } from '../../domain/heat.js';
import { formatDecimal } from '../../domain/text.js';
import { REP_BANDS } from '../../domain/zones.js';
import { Card } from '../shared/card.jsx';
import { Statistic } from '../shared/statistic.jsx';

/** The penalty of `reading` for each rep length. */
export function SlowdownCard({ reading }) {
  const { penaltyPct } = calculateHeat(reading);
  return (
    <Card icon="speedometer-slow" title="How much slower, by rep length">
      <View className="flex-row flex-wrap justify-between gap-2">
        {Object.values(REP_BANDS).map(({ label, penaltyScale }) => (
          <Statistic
            key={label}
            variant="title"
            label={label}
            value={`${formatDecimal(penaltyPct * penaltyScale)}%`}
          />
        ))}
      </View>
    </Card>
  );
}
