import { View } from 'react-native';
import { formatRepDistance } from '../../domain/distances.js';
import { calculateHeatScore, isReferenceOnly } from '../../domain/heat.js';
import { formatPaceRange, formatRepTarget, formatSplitRange } from '../../domain/pace-format.js';
import { formatRunnerName } from '../../domain/session-format.js';
import { formatDecimal, joinDetails } from '../../domain/text.js';
import { formatWorkout } from '../../domain/zones.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { HeatWarning } from '../conditions/heat-warning.jsx';
import { Avatar } from '../shared/avatar.jsx';
import { Card } from '../shared/card.jsx';
import { ListRow } from '../shared/list-row.jsx';
import { Statistic } from '../shared/statistic.jsx';

/** The runner, workout and target of `session`. */
export function SessionTargetCard({ session, action }) {
  const unit = useSettingsStore((state) => state.unit);
  const { athleteName, band, conditions, repDistanceM } = session;
  const isMuted = isReferenceOnly(conditions);
  const heatLabel = conditions
    ? `score ${formatDecimal(calculateHeatScore(conditions))}`
    : 'no weather';

  return (
    <>
      <HeatWarning conditions={conditions} />
      <Card>
        <View className="-mx-3 -my-2">
          <ListRow
            title={formatRunnerName(session)}
            subtitle={joinDetails(
              formatWorkout(session),
              formatRepDistance(repDistanceM),
              heatLabel,
            )}
            leading={<Avatar name={athleteName} />}
            trailing={action && <View className="-mx-3">{action}</View>}
          />
        </View>
        <View className="flex-row flex-wrap items-end justify-between gap-2">
          <Statistic
            variant="hero"
            tone={isMuted ? 'muted' : 'text'}
            value={formatRepTarget(band, repDistanceM)}
            label={isMuted ? 'Target per rep, reference only' : 'Target per rep'}
          />
          <Statistic
            variant="title"
            tone="muted"
            value={`${formatPaceRange(band, unit)} /${unit}`}
            label={formatSplitRange(band)}
          />
        </View>
      </Card>
    </>
  );
}
