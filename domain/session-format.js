import { formatDay } from './conditions-format.js';
import { formatRepDistance } from './distances.js';
import { formatDurationTenths } from './duration.js';
import { summarizeReps } from './session.js';
import { joinDetails } from './text.js';
import { ZONES } from './zones.js';

export function formatRunnerName({ athleteName }) {
  return athleteName ?? 'You';
}

/** Formats "Sub-T · 5 × 1200 m · Tue, Jul 14". */
export function formatSessionDetails({ zone, repSeconds, repDistanceM, date }) {
  return joinDetails(
    ZONES[zone].label,
    `${repSeconds.length} × ${formatRepDistance(repDistanceM)}`,
    formatDay(date),
  );
}

/** Formats "Sub-T · 1200 m · Tue, Jul 14" for the sessions of one team workout. */
export function formatTeamDetails([{ zone, repDistanceM, date }]) {
  return joinDetails(ZONES[zone].label, formatRepDistance(repDistanceM), formatDay(date));
}

/** `hits` is "3 of 5", `average` is "5:02.7" and `misses` is "1 hot · 1 cold". */
export function formatRepSummary(sessions) {
  const { repCount, hitCount, hotCount, coldCount, averageSeconds } = summarizeReps(sessions);
  return {
    hits: `${hitCount} of ${repCount}`,
    average: formatDurationTenths(averageSeconds),
    misses: joinDetails(hotCount > 0 && `${hotCount} hot`, coldCount > 0 && `${coldCount} cold`),
  };
}

/** Formats "Average 5:02.7 · 1 hot · 1 cold". */
export function formatSessionResult(session) {
  const { average, misses } = formatRepSummary([session]);
  return joinDetails(`Average ${average}`, misses);
}
