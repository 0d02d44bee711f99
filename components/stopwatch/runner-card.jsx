import { View } from 'react-native';
import { formatDurationTenths } from '../../domain/duration.js';
import { formatRepTarget } from '../../domain/pace-format.js';
import { evaluateRep } from '../../domain/session.js';
import { isRunning } from '../../domain/stopwatch.js';
import { RepTime } from '../sessions/rep-time.jsx';
import { VerdictBadge } from '../sessions/verdict-badge.jsx';
import { AppText } from '../shared/app-text.jsx';
import { CARD_CLASS } from '../shared/card.jsx';
import { Icon } from '../shared/icon.jsx';
import { TextColumn } from '../shared/text-column.jsx';
import { Touchable } from '../shared/touchable.jsx';

// Both states have one height, so that finishing a runner does not move the next one's card.
const LAYOUT_CLASS = 'min-h-[76px] flex-row flex-wrap content-center items-center gap-x-2.5 py-2';

function RunnerTarget({ name, target }) {
  return (
    <TextColumn basis="narrow">
      <AppText variant="title" numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="caption" tone="muted">
        Target {target}
      </AppText>
    </TextColumn>
  );
}

/** A finish button while `runner` is on a rep, and otherwise their last rep. */
export function RunnerCard({ runner, repDistanceM, onFinish }) {
  const { athleteName, band, repSeconds } = runner;
  const target = formatRepTarget(band, repDistanceM);

  if (isRunning(runner)) {
    return (
      <Touchable
        label={`Finish ${athleteName}`}
        className={`rounded-[16px] border-2 border-primary bg-card px-[15px] ${LAYOUT_CLASS}`}
        onPress={onFinish}
      >
        <RunnerTarget name={athleteName} target={target} />
        <Icon name="flag-checkered" size={24} tone="accent" />
        <AppText variant="bodyStrong" tone="accent">
          Finish
        </AppText>
      </Touchable>
    );
  }

  const seconds = repSeconds.at(-1);
  const { verdict, deviation } = seconds ? evaluateRep(seconds, { band, repDistanceM }) : {};
  const time = seconds && formatDurationTenths(seconds);
  return (
    <View
      accessible
      role="group"
      aria-label={[athleteName, `target ${target}`, time, verdict, deviation]
        .filter(Boolean)
        .join(', ')}
      className={`px-4 ${CARD_CLASS} ${LAYOUT_CLASS}`}
    >
      <RunnerTarget name={athleteName} target={target} />
      {verdict && (
        <View className="flex-row items-center gap-2.5">
          <View className="items-end">
            <RepTime time={time} deviation={deviation} />
          </View>
          <VerdictBadge verdict={verdict} />
        </View>
      )}
    </View>
  );
}
