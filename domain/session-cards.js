import { buildCardWeather } from './cards.js';
import { formatDurationTenths } from './duration.js';
import { formatRepTarget } from './pace-format.js';
import { evaluateRep } from './session.js';
import {
  formatRepSummary,
  formatSessionDetails,
  formatSessionResult,
  formatTeamDetails,
} from './session-format.js';

export function buildSessionCard(session, tempUnit) {
  const { hits, average } = formatRepSummary([session]);
  const repRows = session.repSeconds.map((seconds, index) => {
    const { verdict, deviation } = evaluateRep(seconds, session);
    return {
      label: `Rep ${index + 1}`,
      value: formatDurationTenths(seconds),
      detail: deviation,
      verdict,
    };
  });
  return {
    type: 'session',
    title: session.athleteName ?? 'My session',
    subtitle: formatSessionDetails(session),
    rows: [
      { label: 'Target', value: formatRepTarget(session.band, session.repDistanceM) },
      { label: 'On target', value: hits },
      { label: 'Average', value: average },
      ...repRows,
    ],
    ...buildCardWeather({ conditions: session.conditions, tempUnit }),
  };
}

export function buildTeamCard(sessions, tempUnit) {
  const athleteRows = sessions.map((session) => ({
    label: session.athleteName,
    value: `${formatRepSummary([session]).hits} hit`,
    detail: formatSessionResult(session),
    section: 'Results',
  }));
  return {
    type: 'session',
    title: 'Team workout',
    subtitle: formatTeamDetails(sessions),
    rows: [
      { label: 'Athletes', value: String(sessions.length) },
      { label: 'Reps on target', value: formatRepSummary(sessions).hits },
      ...athleteRows,
    ],
    ...buildCardWeather({ conditions: sessions[0].conditions, tempUnit }),
  };
}
