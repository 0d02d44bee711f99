/** Training zones, fastest first. `fast` and `slow` are multipliers of the one-hour race pace. */
export const ZONES = {
  LT2: { label: 'LT2', fast: 1.0, slow: 1.03, isThreshold: true },
  SubT: { label: 'Sub-T', fast: 1.04, slow: 1.07, isThreshold: true },
  LT1: { label: 'LT1', fast: 1.08, slow: 1.12, isThreshold: true },
  Steady: { label: 'Steady', fast: 1.13, slow: 1.2, isThreshold: false },
  LongRun: { label: 'Long Run', fast: 1.22, slow: 1.35, isThreshold: false },
  Easy: { label: 'Easy', fast: 1.3, slow: 1.45, isThreshold: false },
};

/**
 * Rep lengths. In a threshold zone, `penaltyScale` multiplies the heat penalty, and
 * `zonePosition` locates the point between the fast end (0) and the slow end (1).
 */
export const REP_BANDS = {
  r1_3: { label: '1–3 min', penaltyScale: 0.5, zonePosition: 0 },
  r4_6: { label: '4–6 min', penaltyScale: 0.75, zonePosition: 0.5 },
  r7_10: { label: '7–10 min', penaltyScale: 1, zonePosition: 1 },
  continuous: { label: 'Continuous', penaltyScale: 1, zonePosition: 1 },
};

export function formatRepBand(repBand) {
  return repBand === 'continuous' ? 'continuous' : `${REP_BANDS[repBand].label} reps`;
}

/** Formats "Sub-T · 4–6 min reps", or "Easy" for a zone that `repBand` does not affect. */
export function formatWorkout({ zone, repBand }) {
  const { label, isThreshold } = ZONES[zone];
  return isThreshold ? `${label} · ${formatRepBand(repBand)}` : label;
}
