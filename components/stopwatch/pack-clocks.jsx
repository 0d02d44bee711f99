// The only components that subscribe to the time, so a tick re-renders nothing else.
import { View } from 'react-native';
import { formatRepDistance } from '../../domain/distances.js';
import { formatDuration, formatDurationTenths } from '../../domain/duration.js';
import { joinDetails } from '../../domain/text.js';
import { useNow } from '../../hooks/use-now.js';
import { Chip, ChipRow } from '../forms/chip.jsx';
import { AppText } from '../shared/app-text.jsx';
import { CARD_CLASS } from '../shared/card.jsx';

const CLOCK_INTERVAL_MS = 100;
const TAB_INTERVAL_MS = 500;

const PHASE_HINTS = {
  ready: 'Start the rep as the pack sets off',
  running: 'Tap each runner as they finish',
  resting: 'Rest since the last runner finished',
};

function getElapsedSeconds({ clockStartMs }, nowMs) {
  return clockStartMs === null ? 0 : Math.max(0, nowMs - clockStartMs) / 1000;
}

function formatTabLabel(pack, nowMs) {
  const clock = formatDuration(Math.floor(getElapsedSeconds(pack, nowMs)));
  const status = { running: clock, resting: `rest ${clock}` }[pack.phase];
  return joinDetails(`Pack ${pack.packNumber}`, status);
}

export function PackTabs({ packs, selectedPack, onSelect }) {
  const nowMs = useNow(TAB_INTERVAL_MS);
  return (
    <ChipRow label="Packs">
      {packs.map((pack) => (
        <Chip
          key={pack.packNumber}
          label={formatTabLabel(pack, nowMs)}
          isSelected={pack === selectedPack}
          onPress={() => onSelect(pack.packNumber)}
        />
      ))}
    </ChipRow>
  );
}

export function PackClock({ pack, repDistanceM }) {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const { packNumber, phase, startCount } = pack;
  const stage = phase === 'running' ? `rep ${startCount}` : phase;
  return (
    <View className={`items-center p-4 ${CARD_CLASS}`}>
      <AppText variant="overline" tone="muted" headingLevel={2} className="text-center">
        {joinDetails(`Pack ${packNumber}`, stage, formatRepDistance(repDistanceM))}
      </AppText>
      <AppText
        role="timer"
        variant="clock"
        tone={phase === 'running' ? 'text' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatDurationTenths(getElapsedSeconds(pack, nowMs))}
      </AppText>
      <AppText variant="caption" tone="muted" className="text-center">
        {PHASE_HINTS[phase]}
      </AppText>
    </View>
  );
}
