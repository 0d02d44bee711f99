import { foldText } from '../text.js';
import { hasRequiredColumns } from './columns.js';
import { findEventText } from './distance-cell.js';

const MAX_HEADING_LENGTH = 40;

/** The headings of each role, most specific first. */
const ROLE_PATTERNS = {
  name: [
    /^((full|athletes?|runners?|students?|participant)( s)? ?)?names?( last first| first last)?$/,
    /^(athlete|runner|student|participant|competitor)s?( last first)?$|^last first$/,
  ],
  firstName: [
    /^((athlete|runner|student|name) )?(first|given) ?(name)?$|^forename$|^fname$/,
    /^preferred (first )?name$/,
  ],
  lastName: [/^((athlete|runner|student|name) )?(last|family) ?(name)?$|^surname$|^lname$/],
  group: [
    /^((training|pace|workout) )?(group|squad)( name| optional)?$/,
    /^(team )?level$/,
    /^team( name)?$/,
  ],
  distance: [
    /^((pr|pb|race|event) ?)?dist(ance)?( m| meters)?$/,
    /^((pr|pb|best) )?event( name)?$/,
    /^race$/,
  ],
};

/** A time column's heading has only these words, which excludes "5K pace" and "5K (goal)". */
const RECORD_WORD_PATTERN = /\b(prs?|pb|sb|best|record|prseconds)\b/;
const RESULT_WORD_PATTERN = /\b(times?|mark|results?|finish|finals?|seconds)\b/;
const QUALIFIER_WORD_PATTERN =
  /^(personal|season|s|chip|gun|net|official|race|current|recent|in|hh?|mm|ss|min|secs?|xc|cc|track|road|indoor|outdoor|run)$/;
const EVENT_WORD_PATTERN = /^(\d*(k|km|m|mi|miles?|met(er|re)s?)?|half|marathon|full|one|five)$/;
const TIME_HEADING_PATTERNS = [
  RECORD_WORD_PATTERN,
  RESULT_WORD_PATTERN,
  QUALIFIER_WORD_PATTERN,
  EVENT_WORD_PATTERN,
];

function readHeading(cell, index) {
  const spacedText = cell
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ');
  const words = foldText(spacedText)
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  return { cell, index, spacedText, words };
}

function findRoleHeading(headings, patterns) {
  return patterns.map((pattern) => headings.find(({ words }) => pattern.test(words))).find(Boolean);
}

function listTimeHeadings(headings) {
  const timeHeadings = headings
    .filter(({ words }) =>
      words.split(' ').every((word) => TIME_HEADING_PATTERNS.some((pattern) => pattern.test(word))),
    )
    .map((heading) => ({
      ...heading,
      event: findEventText(heading.spacedText),
      isRecord: RECORD_WORD_PATTERN.test(heading.words),
      isInSeconds: /sec| s$/.test(heading.words) && !/min/.test(heading.words),
    }))
    .filter(({ event, isRecord, words }) => event || isRecord || RESULT_WORD_PATTERN.test(words));

  // Beside a finish time, a column such as "1 Mile" is a split of that race.
  const hasFinishTime = timeHeadings.some(({ event, isRecord }) => !event && !isRecord);
  return timeHeadings.filter(({ event, isRecord }) => !hasFinishTime || !event || isRecord);
}

/** Drops a first or last name column that neither the other part nor an adjacent "Name" completes. */
function getNameIndexes({ name, firstName, lastName }) {
  const namePart = firstName ?? lastName;
  const isComplete = (firstName && lastName) || Math.abs(name?.index - namePart?.index) === 1;
  return isComplete
    ? { name: name?.index, firstName: firstName?.index, lastName: lastName?.index }
    : { name: name?.index };
}

/**
 * Returns null unless `cells` is a header with a name and a time column. `repeatedHeading` is a
 * used heading that occurs twice, which makes the table ambiguous.
 *
 * @returns {(import('./columns.js').Columns & { repeatedHeading?: string }) | null}
 */
export function parseHeader(cells) {
  const headings = cells.flatMap((cell, index) =>
    cell && cell.length <= MAX_HEADING_LENGTH ? [readHeading(cell, index)] : [],
  );
  const roleHeadings = Object.fromEntries(
    Object.entries(ROLE_PATTERNS).map(([role, patterns]) => [
      role,
      findRoleHeading(headings, patterns),
    ]),
  );
  const times = listTimeHeadings(headings);
  const columns = {
    ...getNameIndexes(roleHeadings),
    group: roleHeadings.group?.index,
    distance: roleHeadings.distance?.index,
    times,
    columnCount: cells.length,
  };
  if (!hasRequiredColumns(columns)) return null;

  const isRepeated = (heading) =>
    headings.filter(({ words }) => words === heading?.words).length > 1;
  return {
    ...columns,
    repeatedHeading: [...Object.values(roleHeadings), ...times].find(isRepeated)?.cell,
  };
}
