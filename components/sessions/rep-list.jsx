import { View } from 'react-native';
import { formatDurationTenths } from '../../domain/duration.js';
import { calculateRepTarget } from '../../domain/pace-format.js';
import { evaluateRep } from '../../domain/session.js';
import { formatRepSummary } from '../../domain/session-format.js';
import { useTheme } from '../../providers/theme-provider.jsx';
import { AppText } from '../shared/app-text.jsx';
import { RowGroup } from '../shared/card.jsx';
import { Touchable } from '../shared/touchable.jsx';
import { RepTime } from './rep-time.jsx';
import { VERDICT_STYLES, VerdictBadge } from './verdict-badge.jsx';

const ROW_CLASS =
  'min-h-[58px] flex-row flex-wrap content-center items-center gap-x-3 px-3.5 py-1.5';
const BAND_START_PCT = 30;
const BAND_WIDTH_PCT = 40;

/** Plots `seconds` against the session's target, which spans the middle of the track. */
function BandPlot({ seconds, session, verdict }) {
  const { colors } = useTheme();
  const { fastSeconds, slowSeconds } = calculateRepTarget(session.band, session.repDistanceM);
  const bandPosition = (seconds - fastSeconds) / (slowSeconds - fastSeconds);
  const positionPct = Math.min(95, Math.max(5, BAND_START_PCT + bandPosition * BAND_WIDTH_PCT));
  return (
    <View className="h-2 min-w-10 flex-1 rounded-full bg-raised">
      <View
        className="absolute h-2 rounded-full bg-primary opacity-50"
        style={{ left: `${BAND_START_PCT}%`, width: `${BAND_WIDTH_PCT}%` }}
      />
      <View
        className="absolute -top-[3px] -ml-[7px] h-3.5 w-3.5 rounded-full"
        style={{ left: `${positionPct}%`, backgroundColor: colors[VERDICT_STYLES[verdict].tone] }}
      />
    </View>
  );
}

function RepRow({ repNumber, seconds, session, onPress }) {
  const { verdict, deviation } = evaluateRep(seconds, session);
  const time = formatDurationTenths(seconds);
  const label = [`Rep ${repNumber}`, time, verdict, deviation].filter(Boolean).join(', ');
  const content = (
    <>
      <AppText variant="caption" tone="muted" className="min-w-3.5">
        {repNumber}
      </AppText>
      <View className="min-w-[72px]">
        <RepTime time={time} deviation={deviation} />
      </View>
      <BandPlot seconds={seconds} session={session} verdict={verdict} />
      <VerdictBadge verdict={verdict} />
    </>
  );

  return onPress ? (
    <Touchable
      label={label}
      accessibilityHint="Edits or removes this rep"
      className={ROW_CLASS}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} className={ROW_CLASS}>
      {content}
    </View>
  );
}

/** The reps of `session` and their totals. `onPressRep`, if given, takes a rep's index. */
export function RepList({ session, onPressRep }) {
  const { hits, average } = formatRepSummary([session]);
  return (
    <>
      <RowGroup>
        {session.repSeconds.map((seconds, index) => (
          <RepRow
            key={index}
            repNumber={index + 1}
            seconds={seconds}
            session={session}
            onPress={onPressRep && (() => onPressRep(index))}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" tone="muted" className="text-center">
        {hits} on target · average {average}
      </AppText>
    </>
  );
}
