export const METERS_PER_MILE = 1609.344;

export const PR_DISTANCES = {
  '5000m': { label: '5000 m', meters: 5000, surface: 'track' },
  '3200m': { label: '3200 m', meters: 3200, surface: 'track' },
  '3000m': { label: '3000 m', meters: 3000, surface: 'track' },
  '1600m': { label: '1600 m', meters: 1600, surface: 'track' },
  mile: { label: 'Mile', meters: METERS_PER_MILE, surface: 'track' },
  '1500m': { label: '1500 m', meters: 1500, surface: 'track' },
  '5mi': { label: '5 mi', meters: 5 * METERS_PER_MILE, surface: 'road' },
  '10k': { label: '10K', meters: 10000, surface: 'road' },
  half: { label: 'Half', meters: 21097.5, surface: 'road' },
  marathon: { label: 'Marathon', meters: 42195, surface: 'road' },
};

/** A rep distance is a whole number of meters, so the mile is stored as 1609. */
const MILE_REP_DISTANCE_M = 1609;

export const REP_DISTANCES_M = [200, 400, 600, 800, 1000, 1200, 1600, MILE_REP_DISTANCE_M, 2000];
export const MIN_REP_DISTANCE_M = 50;
export const MAX_REP_DISTANCE_M = 50000;

export function listPrDistances(surface) {
  return Object.keys(PR_DISTANCES).filter((key) => PR_DISTANCES[key].surface === surface);
}

export function convertRepDistanceToMiles(repDistanceM) {
  return repDistanceM === MILE_REP_DISTANCE_M ? 1 : repDistanceM / METERS_PER_MILE;
}

export function formatRepDistance(repDistanceM) {
  return repDistanceM === MILE_REP_DISTANCE_M ? '1 mile' : `${repDistanceM} m`;
}

/** Returns the meters in `text`, or null unless it is a whole number within the rep limits. */
export function parseRepDistance(text) {
  const meters = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return meters >= MIN_REP_DISTANCE_M && meters <= MAX_REP_DISTANCE_M ? meters : null;
}
