import { View } from 'react-native';
import { isReferenceOnly, PENALTY_START_SCORE } from '../../domain/heat.js';
import { describePaceRange } from '../../domain/pace-format.js';
import { calculateZonePace } from '../../domain/paces.js';
import { formatDecimal } from '../../domain/text.js';
import { formatWorkout } from '../../domain/zones.js';
import { useDisplayContext } from '../../hooks/use-display-context.js';
import { HeatWarning } from '../conditions/heat-warning.jsx';
import { AppText } from '../shared/app-text.jsx';
import { Card, RowGroup } from '../shared/card.jsx';
import { Sheet } from '../shared/sheet.jsx';
import { SheetBody } from '../shared/sheet-content.jsx';
import { PaceRow } from './pace-row.jsx';
import { ZONE_CONTENT } from './zone-content.js';

function ComparisonRow({ title, detail, band, unit, ...rowProps }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}, ${describePaceRange(band, unit)}, ${detail}`}
    >
      <PaceRow title={title} detail={detail} band={band} unit={unit} {...rowProps} />
    </View>
  );
}

/** Explains `zone` and compares its cool-weather pace with today's. */
export function ZoneSheet({ zone, pr, repBand, onClose }) {
  const { conditions, unit } = useDisplayContext();
  const { description, example } = ZONE_CONTENT[zone];
  const todayBand = calculateZonePace(pr, conditions, repBand, zone);
  const coolBand = calculateZonePace(pr, null, repBand, zone);
  const slowdownPct = (todayBand.fastSecPerMile / coolBand.fastSecPerMile - 1) * 100;

  return (
    <Sheet title={formatWorkout({ zone, repBand })} onClose={onClose}>
      <SheetBody>
        <AppText>{description}</AppText>
        <HeatWarning conditions={conditions} />
        <RowGroup>
          <ComparisonRow
            title="Today"
            detail={conditions ? `${formatDecimal(slowdownPct)}% slower` : 'No weather added'}
            isDetailEmphasized
            band={todayBand}
            unit={unit}
            isMuted={isReferenceOnly(conditions)}
          />
          <ComparisonRow
            title="Cool weather"
            detail={`Score ${PENALTY_START_SCORE} or less`}
            band={coolBand}
            unit={unit}
            isMuted
          />
        </RowGroup>
        <Card icon="lightbulb-on-outline" title="Try it">
          <AppText variant="paragraph">{example}</AppText>
        </Card>
      </SheetBody>
    </Sheet>
  );
}
