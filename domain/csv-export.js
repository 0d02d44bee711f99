import { format } from 'date-fns/format';
import Papa from 'papaparse';
import { PR_DISTANCES } from './distances.js';
import { formatDuration } from './duration.js';
import { calculateRepTarget } from './pace-format.js';
import { sortByName } from './roster.js';
import { evaluateRep, roundToTenths } from './session.js';
import { formatRunnerName } from './session-format.js';
import { REP_BANDS, ZONES } from './zones.js';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

const SESSION_HEADINGS = [
  'Date',
  'Athlete',
  'Zone',
  'Rep length',
  'Distance (m)',
  'Temperature (°F)',
  'Dew point (°F)',
  'Target fast (s)',
  'Target slow (s)',
  'Rep',
  'Time (s)',
  'Verdict',
];

function formatCsv(fields, data) {
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { quotes: true, escapeFormulae: true });
}

/** Always includes the hours, because a spreadsheet reads 18:20 as 18 hours and 20 minutes. */
function formatSpreadsheetDuration(seconds) {
  return formatDuration(seconds).padStart('0:00:00'.length, '0:00:00');
}

export function formatRosterCsv(athletes) {
  const rows = sortByName(athletes).map(({ name, group, prDistance, prSeconds }) => [
    name,
    group,
    PR_DISTANCES[prDistance].label,
    formatSpreadsheetDuration(prSeconds),
  ]);
  return formatCsv(['Name', 'Group', 'Distance', 'PR'], rows);
}

function listRepRows(session) {
  const { conditions, repDistanceM } = session;
  const { fastSeconds, slowSeconds } = calculateRepTarget(session.band, repDistanceM);
  const sessionCells = [
    format(session.date, 'yyyy-MM-dd HH:mm'),
    formatRunnerName(session),
    ZONES[session.zone].label,
    REP_BANDS[session.repBand].label,
    repDistanceM,
    conditions && roundToTenths(conditions.tempF),
    conditions && roundToTenths(conditions.dewF),
    roundToTenths(fastSeconds),
    roundToTenths(slowSeconds),
  ];
  return session.repSeconds.map((seconds, index) => [
    ...sessionCells,
    index + 1,
    seconds,
    evaluateRep(seconds, session).verdict,
  ]);
}

/** One row per rep. */
export function formatSessionsCsv(sessions) {
  return formatCsv(SESSION_HEADINGS, sessions.flatMap(listRepRows));
}
