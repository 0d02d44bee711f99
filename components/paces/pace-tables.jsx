import { useState } from 'react';
import { View } from 'react-native';
import { PR_DISTANCES } from '../../domain/distances.js';
import { formatDuration } from '../../domain/duration.js';
import { isReferenceOnly } from '../../domain/heat.js';
import { describePaceRange, formatPace, formatSplit } from '../../domain/pace-format.js';
import { calculateRacePaces, calculateZonePaces } from '../../domain/paces.js';
import { ZONES } from '../../domain/zones.js';
import { useDisplayContext } from '../../hooks/use-display-context.js';
import { usePacesStore } from '../../store/paces-store.js';
import { ConditionsChip } from '../conditions/conditions-chip.jsx';
import { Footnote } from '../conditions/footnote.jsx';
import { HeatWarning } from '../conditions/heat-warning.jsx';
import { SegmentedControl } from '../forms/segmented-control.jsx';
import { REP_BAND_OPTIONS } from '../forms/workout-options.js';
import { RowGroup } from '../shared/card.jsx';
import { SectionHeading } from '../shared/section-heading.jsx';
import { Touchable } from '../shared/touchable.jsx';
import { PaceRow } from './pace-row.jsx';
import { ZONE_CONTENT } from './zone-content.js';
import { ZoneSheet } from './zone-sheet.jsx';

const BAR_OPACITY_STEP = 0.14;

function ZoneRow({ pace, index, unit, isMuted, onPress }) {
  const { zone, pointSecPerMile } = pace;
  const { label, isThreshold } = ZONES[zone];
  const aim = isThreshold && formatPace(pointSecPerMile, unit);
  return (
    <Touchable
      label={`${label}, ${describePaceRange(pace, unit)}${aim ? `, aim for ${aim}` : ''}`}
      accessibilityHint="Explains this zone"
      onPress={onPress}
    >
      <PaceRow
        title={label}
        detail={
          aim ? `Aim ${aim} · ${formatSplit(pointSecPerMile)}\u00a0s` : ZONE_CONTENT[zone].effort
        }
        isDetailEmphasized={isThreshold}
        band={pace}
        unit={unit}
        barOpacity={1 - index * BAR_OPACITY_STEP}
        isMuted={isMuted}
      />
    </Touchable>
  );
}

function RaceRow({ pace, unit, isMuted }) {
  const { label } = PR_DISTANCES[pace.distance];
  const finishTime = formatDuration(pace.finishSeconds);
  const aim = formatPace(pace.pointSecPerMile, unit);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} race, ${describePaceRange(pace, unit)}, aim for ${aim} to finish in ${finishTime}`}
    >
      <PaceRow
        title={label}
        detail={`${finishTime} at ${aim}`}
        isDetailEmphasized
        band={pace}
        unit={unit}
        isMuted={isMuted}
      />
    </View>
  );
}

/** The zone and race paces of `pr`, below the conditions and rep length that they depend on. */
export function PaceTables({ pr }) {
  const repBand = usePacesStore((state) => state.repBand);
  const setRepBand = usePacesStore((state) => state.setRepBand);
  const { conditions, unit } = useDisplayContext();
  const [explainedZone, setExplainedZone] = useState(null);
  const isMuted = isReferenceOnly(conditions);
  const racePaces = calculateRacePaces(pr, conditions);

  return (
    <>
      <HeatWarning conditions={conditions} />
      <ConditionsChip />
      <SegmentedControl
        label="Rep length"
        options={REP_BAND_OPTIONS}
        value={repBand}
        onChange={setRepBand}
      />
      {isMuted && <SectionHeading>Reference only</SectionHeading>}
      <RowGroup>
        {calculateZonePaces(pr, conditions, repBand).map((pace, index) => (
          <ZoneRow
            key={pace.zone}
            pace={pace}
            index={index}
            unit={unit}
            isMuted={isMuted}
            onPress={() => setExplainedZone(pace.zone)}
          />
        ))}
      </RowGroup>
      {racePaces.length > 0 && (
        <>
          <SectionHeading>{isMuted ? 'Race paces, reference only' : 'Race paces'}</SectionHeading>
          <RowGroup>
            {racePaces.map((pace) => (
              <RaceRow key={pace.distance} pace={pace} unit={unit} isMuted={isMuted} />
            ))}
          </RowGroup>
        </>
      )}
      <Footnote conditions={conditions} />
      {explainedZone && (
        <ZoneSheet
          zone={explainedZone}
          pr={pr}
          repBand={repBand}
          onClose={() => setExplainedZone(null)}
        />
      )}
    </>
  );
}
