import { View } from 'react-native';
import Svg, { Circle, G, Line, Text } from 'react-native-svg';
import {
  calculatePenaltyPct,
  listHeatSegments,
  MAX_PENALTY_PCT,
  PENALTY_CAP_SCORE,
  PENALTY_START_SCORE,
} from '../../domain/heat.js';
import { useTheme } from '../../providers/theme-provider.jsx';
import { FONT_FAMILIES } from '../../theme/tokens.js';

const WIDTH = 320;
const HEIGHT = 160;
const PLOT = { left: 34, right: WIDTH - 4, top: 10, bottom: HEIGHT - 24 };
const MIN_SCORE = 80;
const MAX_SCORE = 200;
const SEGMENTS = listHeatSegments(MIN_SCORE, MAX_SCORE);
const GRID_PENALTIES = [0, MAX_PENALTY_PCT / 2, MAX_PENALTY_PCT];

function getX(score) {
  return PLOT.left + ((score - MIN_SCORE) / (MAX_SCORE - MIN_SCORE)) * (PLOT.right - PLOT.left);
}

function getY(penaltyPct) {
  return PLOT.bottom - (penaltyPct / MAX_PENALTY_PCT) * (PLOT.bottom - PLOT.top);
}

/** Plots the penalty against the heat score, and marks `exampleScore`. */
export function PenaltyCurve({ exampleScore }) {
  const { colors } = useTheme();
  const labelProps = { fontFamily: FONT_FAMILIES.body, fontSize: 12, fill: colors.muted };
  const examplePenalty = calculatePenaltyPct(exampleScore);

  return (
    <View
      accessible
      role="img"
      aria-label={`The slowdown rises from 0% at a score of ${PENALTY_START_SCORE} to ${MAX_PENALTY_PCT}% at ${PENALTY_CAP_SCORE}`}
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {GRID_PENALTIES.map((penaltyPct) => (
          <G key={penaltyPct}>
            <Line
              x1={PLOT.left}
              x2={PLOT.right}
              y1={getY(penaltyPct)}
              y2={getY(penaltyPct)}
              stroke={colors.border}
            />
            <Text {...labelProps} x={PLOT.left - 8} y={getY(penaltyPct) + 4} textAnchor="end">
              {`${penaltyPct}%`}
            </Text>
          </G>
        ))}
        {SEGMENTS.map(({ level, startScore, endScore }) => (
          <G key={level}>
            <Line
              x1={getX(startScore)}
              y1={getY(calculatePenaltyPct(startScore))}
              x2={getX(endScore)}
              y2={getY(calculatePenaltyPct(endScore))}
              stroke={colors[`${level}Fill`]}
              strokeWidth={5}
              strokeLinecap="round"
            />
            <Text {...labelProps} x={getX(startScore)} y={HEIGHT - 4} textAnchor="middle">
              {startScore}
            </Text>
          </G>
        ))}
        <Circle
          cx={getX(exampleScore)}
          cy={getY(examplePenalty)}
          r={7}
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={3}
        />
        <Text
          x={getX(exampleScore) - 12}
          y={getY(examplePenalty) - 8}
          textAnchor="end"
          fontFamily={FONT_FAMILIES.strong}
          fontSize={13}
          fill={colors.text}
        >
          {`${exampleScore}: ${examplePenalty}% slower`}
        </Text>
      </Svg>
    </View>
  );
}
