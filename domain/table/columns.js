import { foldText } from '../text.js';
import { parseDistanceCell, parseEventMeters } from './distance-cell.js';

/**
 * Column indexes by role; a role without a column is undefined.
 *
 * @typedef {object} Columns
 * @property {number} [name]
 * @property {number} [firstName]
 * @property {number} [lastName]
 * @property {number} [group]
 * @property {number} [distance]
 * @property {number} [columnCount] The width of the header.
 * @property {{ index: number, event?: string, isInSeconds?: boolean }[]} times `event` is the
 *   heading, if it names the distance.
 */

/** The headings of each role, most specific first. */
const ROLE_PATTERNS = {
  name: [
    /^((full|athletes?|runners?|students?|participant)( s)? ?)?names?( last first| first last)?$/,
    /^(athlete|runner|student|participant|competitor)s?$|^last first$/,
  ],
  firstName: [/^((athlete|runner|student) )?(first|given) ?(name)?$|^forename$|^fname$/],
  lastName: [/^((athlete|runner|student) )?(last|family) ?(name)?$|^surname$|^lname$/],
  group: [
    /^((training|pace|workout) )?(group|squad)( name)?$/,
    /^(team )?level$/,
    /^team( name)?$/,
  ],
  distance: [/^((pr|pb|race|event) ?)?dist(ance)?$/, /^((pr|pb|best) )?event( name)?$/, /^race$/],
};

/** A time column's heading has only these words, which excludes "5K pace", "goal time" and "PR date". */
const TIME_WORD_PATTERN =
  /^(prs?|pb|sb|best|record|times?|mark|results?|finish|finals?|seconds|prseconds)$/;
const QUALIFIER_WORD_PATTERN =
  /^(personal|season|s|chip|gun|net|official|race|current|recent|in|secs?|mm|ss|xc|cc|track|road|indoor|outdoor|run)$/;
const EVENT_WORD_PATTERN = /^(\d*(k|km|m|mi|miles?|met(er|re)s?)?|half|marathon|full|one|five)$/;
const YEAR_PATTERN = /\b20[1-9]\d\b/g;
const MAX_HEADING_LENGTH = 40;

/** Puts spaces between the words of a camelCase or snake_case heading. */
function separateWords(text) {
  return text.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' ');
}

function getWords(text) {
  return foldText(separateWords(text))
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** Separates a heading such as "PR (5K)" into its words and the words in brackets. */
function splitHeading(heading) {
  const [, mainText, bracketedText] = /^([^([]*)(.*)$/.exec(heading.normalize('NFKC'));
  return { words: getWords(mainText), bracketedWords: getWords(bracketedText) };
}

function isTimeHeadingWord(word) {
  return [TIME_WORD_PATTERN, QUALIFIER_WORD_PATTERN, EVENT_WORD_PATTERN].some((pattern) =>
    pattern.test(word),
  );
}

function getTimeColumn(heading, index) {
  const { words, bracketedWords } = splitHeading(heading);
  const wordList = words.split(' ');
  if (!wordList.every(isTimeHeadingWord) || /pace|goal|split|date/.test(bracketedWords))
    return null;

  const eventText = separateWords(heading).replace(YEAR_PATTERN, '');
  const event = parseEventMeters(eventText) === null ? undefined : eventText;
  if (!event && !wordList.some((word) => TIME_WORD_PATTERN.test(word))) return null;
  return {
    index,
    event,
    isInSeconds: /sec/.test(words) || /^(s|secs?|seconds)$/.test(bracketedWords),
  };
}

export function hasRequiredColumns({ name, firstName, lastName, times }) {
  return (name ?? firstName ?? lastName) !== undefined && times.length > 0;
}

/** @returns {Columns | null} Null unless `cells` is a header with a name and a time column. */
export function parseHeader(cells) {
  const headings = cells.map((cell) => (cell.length > MAX_HEADING_LENGTH ? '' : cell));
  const headingWords = headings.map((heading) => splitHeading(heading).words);
  const roleIndexes = {};
  for (const [role, patterns] of Object.entries(ROLE_PATTERNS)) {
    roleIndexes[role] = patterns
      .map((pattern) => headingWords.findIndex((words) => pattern.test(words)))
      .find((index) => index >= 0);
  }

  const usedIndexes = Object.values(roleIndexes);
  const times = headings
    .map(getTimeColumn)
    .filter((column) => column && !usedIndexes.includes(column.index));
  const columns = { ...roleIndexes, times, columnCount: cells.length };
  return hasRequiredColumns(columns) ? columns : null;
}

/**
 * Builds columns from the role that the user chose for each: a key of Columns, "time" or "ignore".
 *
 * @returns {Columns}
 */
export function buildColumns(roles) {
  const columns = { times: [] };
  roles.forEach((role, index) => {
    if (role === 'time') columns.times.push({ index });
    else if (role !== 'ignore') columns[role] = index;
  });
  return columns;
}

/** Proposes a role for each of the `cells` of a data row, for the user to confirm. */
export function suggestRoles(cells) {
  const roles = cells.map((cell) => {
    if (/\d:\d\d/.test(cell)) return 'time';
    if (parseDistanceCell(cell)) return 'distance';
    return /^[\d.]*$/.test(cell) ? 'ignore' : 'name';
  });
  return roles.map((role, index) => (roles.indexOf(role) === index ? role : 'ignore'));
}
