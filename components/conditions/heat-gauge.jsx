import { View } from 'react-native';
import { listHeatSegments } from '../../domain/heat.js';
import { useTheme } from '../../providers/theme-provider.jsx';
import { AppText } from '../shared/app-text.jsx';

const MIN_SCORE = 90;
const MAX_SCORE = 190;
const SEGMENTS = listHeatSegments(MIN_SCORE, MAX_SCORE);
const BOUNDARY_SCORES = SEGMENTS.slice(1).map(({ startScore }) => startScore);

/** The position of `score` along the gauge, from 0 to 100. */
function getPositionPct(score) {
  const ratio = (score - MIN_SCORE) / (MAX_SCORE - MIN_SCORE);
  return Math.min(1, Math.max(0, ratio)) * 100;
}

export function HeatGauge({ score }) {
  const { colors } = useTheme();
  const hasScore = score !== undefined;
  return (
    <View aria-hidden className="-mb-1 h-8">
      <View className={`flex-row ${hasScore ? '' : 'opacity-30'}`}>
        {SEGMENTS.map(({ level, startScore, endScore }) => (
          <View key={level} className="px-px" style={{ flex: endScore - startScore }}>
            <View
              className="h-2 rounded-full"
              style={{ backgroundColor: colors[`${level}Fill`] }}
            />
          </View>
        ))}
      </View>
      {hasScore && (
        <View
          className="absolute -top-[5px] -ml-[9px] h-[18px] w-[18px] rounded-full border-[3px] border-card bg-text"
          style={{ left: `${getPositionPct(score)}%` }}
        />
      )}
      {BOUNDARY_SCORES.map((boundaryScore) => (
        <AppText
          key={boundaryScore}
          variant="axis"
          tone="muted"
          className="absolute bottom-0 -ml-5 w-10 text-center"
          style={{ left: `${getPositionPct(boundaryScore)}%` }}
        >
          {boundaryScore}
        </AppText>
      ))}
    </View>
  );
}
