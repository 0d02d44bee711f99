export const PENALTY_START_SCORE = 100;
export const PENALTY_CAP_SCORE = 180;
export const MAX_PENALTY_PCT = 10;
export const HEAT_POLICY_SCORE = 160;

/** Each level covers the scores above the previous `maxScore`, up to and including its own. */
const HEAT_LEVELS = [
  { level: 'cold', maxScore: PENALTY_START_SCORE },
  { level: 'mild', maxScore: 130 },
  { level: 'warm', maxScore: HEAT_POLICY_SCORE },
  { level: 'hot', maxScore: PENALTY_CAP_SCORE },
  { level: 'danger', maxScore: Infinity },
];

export function calculateHeatScore({ tempF, dewF }) {
  // Removes floating-point error, which could lift a converted °C sum of exactly 180 over the cap.
  return Number((tempF + dewF).toFixed(6));
}

export function calculatePenaltyPct(score) {
  const ratio = (score - PENALTY_START_SCORE) / (PENALTY_CAP_SCORE - PENALTY_START_SCORE);
  return Math.min(1, Math.max(0, ratio)) * MAX_PENALTY_PCT;
}

/** True above the cap, where running is not recommended. `conditions` may be null. */
export function isReferenceOnly(conditions) {
  return Boolean(conditions) && calculateHeatScore(conditions) > PENALTY_CAP_SCORE;
}

export function calculateHeat(conditions) {
  const score = calculateHeatScore(conditions);
  const { level } = HEAT_LEVELS.find(({ maxScore }) => score <= maxScore);
  return { score, penaltyPct: calculatePenaltyPct(score), level };
}

/** The score range of each heat level on an axis from `axisStart` to `axisEnd`. */
export function listHeatSegments(axisStart, axisEnd) {
  return HEAT_LEVELS.map(({ level, maxScore }, index) => ({
    level,
    startScore: HEAT_LEVELS[index - 1]?.maxScore ?? axisStart,
    endScore: Math.min(maxScore, axisEnd),
  }));
}
