import { View } from 'react-native';
import {
  calculateHeat,
  MAX_PENALTY_PCT,
  PENALTY_CAP_SCORE,
  PENALTY_START_SCORE,
} from '../../domain/heat.js';
import { formatPace, formatPaceRange } from '../../domain/pace-format.js';
import { calculateP60, calculateZonePaces, RIEGEL_EXPONENT } from '../../domain/paces.js';
import { formatPr } from '../../domain/pr.js';
import { formatDecimal } from '../../domain/text.js';
import { VERDICT_TOLERANCE_SEC_PER_MILE } from '../../domain/verdicts.js';
import { REP_BANDS, ZONES } from '../../domain/zones.js';
import { useSettingsStore } from '../../store/settings-store.js';
import { AppText } from '../shared/app-text.jsx';
import { Card } from '../shared/card.jsx';
import { Intro } from '../shared/intro.jsx';
import { PenaltyCurve } from './penalty-curve.jsx';

const EXAMPLE_PR = { prDistance: '5000m', prSeconds: 1200 };
const EXAMPLE_READING = { tempF: 84, dewF: 68 };
const EXAMPLE_HEAT = calculateHeat(EXAMPLE_READING);
const DOUBLING_SLOWDOWN_PCT = formatDecimal((2 ** (RIEGEL_EXPONENT - 1) - 1) * 100);
const ZONE_POSITION_LABELS = { 0: 'Fast end', 0.5: 'Middle', 1: 'Slow end' };

const formatPercent = (ratio) => Math.round(ratio * 100);

const REP_BAND_ROWS = Object.values(REP_BANDS).map(({ label, penaltyScale, zonePosition }) => [
  label,
  `${formatPercent(penaltyScale)}%`,
  ZONE_POSITION_LABELS[zonePosition],
]);

function listZoneRows(unit) {
  return calculateZonePaces(EXAMPLE_PR, null, 'continuous').map((pace) => {
    const { label, fast, slow } = ZONES[pace.zone];
    return [label, `${formatPercent(fast)}–${formatPercent(slow)}%`, formatPaceRange(pace, unit)];
  });
}

function Paragraph({ children }) {
  return (
    <AppText variant="paragraph" tone="muted">
      {children}
    </AppText>
  );
}

function Table({ headings, rows }) {
  return (
    <View className="overflow-hidden rounded-[12px] border border-border">
      {[headings, ...rows].map((cells, rowIndex) => (
        <View
          key={cells[0]}
          accessible
          className={`flex-row flex-wrap gap-x-2 px-3 py-2 ${rowIndex === 0 ? 'bg-raised' : 'border-t border-border'}`}
        >
          {cells.map((cell, columnIndex) => (
            <AppText
              key={headings[columnIndex]}
              variant={rowIndex === 0 ? 'captionStrong' : 'label'}
              tone={rowIndex === 0 ? 'muted' : 'text'}
              className={`grow basis-[4rem] ${columnIndex === 0 ? '' : 'text-right'}`}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

export function MethodExplainer() {
  const unit = useSettingsStore((state) => state.unit);
  return (
    <>
      <Intro
        title={'Same effort,\nslower pace'}
        message="On a muggy day, blood that would feed your legs goes to your skin to cool you. Hold your usual pace and a threshold run turns into a race."
      />
      <Card icon="flag-checkered" title="One race sets your base pace">
        <Paragraph>
          Runners slow by about {DOUBLING_SLOWDOWN_PCT}% each time the distance doubles. Dewsplit
          uses that rule, Riegel’s formula, to find the pace you could race for one hour, which is
          close to your lactate threshold. For {formatPr(EXAMPLE_PR)} it is{' '}
          {formatPace(calculateP60(EXAMPLE_PR), unit)} /{unit}.
        </Paragraph>
        <Paragraph>Each zone is a fixed percentage of that pace.</Paragraph>
        <Table headings={['Zone', 'Of base', `Example /${unit}`]} rows={listZoneRows(unit)} />
      </Card>
      <Card icon="sun-thermometer" title="Temperature plus dew point">
        <Paragraph>
          Sweat cools you only when it evaporates, and the higher the dew point, the less it does.
          The heat score adds the two in °F, so {EXAMPLE_READING.tempF}° with a dew point of{' '}
          {EXAMPLE_READING.dewF}° scores {EXAMPLE_HEAT.score}.
        </Paragraph>
        <PenaltyCurve exampleScore={EXAMPLE_HEAT.score} />
        <Paragraph>
          Up to {PENALTY_START_SCORE}, nothing changes. From there paces slow steadily, to{' '}
          {MAX_PENALTY_PCT}% at {PENALTY_CAP_SCORE}. Above that, running is not recommended and
          paces are for reference only.
        </Paragraph>
      </Card>
      <Card icon="timer-outline" title="Short reps feel less heat">
        <Paragraph>
          Heat builds while you run and drains while you rest. In LT2, Sub-T and LT1, shorter reps
          take only part of the slowdown and aim at the faster end of the zone. The other zones take
          all of it.
        </Paragraph>
        <Table headings={['Rep length', 'Slowdown', 'Aim']} rows={REP_BAND_ROWS} />
      </Card>
      <Card icon="bullseye-arrow" title="Hit, hot or cold">
        <Paragraph>
          A rep within {VERDICT_TOLERANCE_SEC_PER_MILE} second per mile of today’s range is a hit.
          Faster is hot and slower is cold. Hot is not better: it costs recovery and changes what
          the workout trains.
        </Paragraph>
      </Card>
      <Card icon="alert-outline" title="What the score can’t see">
        <Paragraph>
          Direct sun, wind, altitude, illness and how used to heat you are all matter, and none is
          in the score. It is a coaching rule of thumb, not a WBGT reading or medical advice. If a
          pace feels too hard, it is: slow down or stop.
        </Paragraph>
      </Card>
    </>
  );
}
