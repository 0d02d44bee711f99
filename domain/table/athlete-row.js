import { groupSchema, MAX_GROUP_LENGTH, MAX_NAME_LENGTH, nameSchema } from '../athlete.js';
import { calculateP60 } from '../paces.js';
import { quoteText } from '../text.js';
import { findEventText, parseDistanceCell } from './distance-cell.js';
import { parseGroupCell, parseNameCell } from './name-cell.js';
import { parseTimeCell } from './time-cell.js';

const REPLACEMENT_CHARACTER = '\ufffd';
const SPREADSHEET_ERROR_PATTERN = /^#(n\/a|[a-z/0]+[!?])$/i;

function readName(cells, { name, firstName, lastName }) {
  if (lastName === undefined && firstName === undefined) return parseNameCell(cells[name] ?? '');
  // Beside only one part of the name, a "Name" column holds the other part or the whole name.
  const [first = '', last = ''] = [cells[firstName ?? name], cells[lastName ?? name]];
  const [fullName = '', namePart] = [cells[name], cells[firstName ?? lastName]];
  const isComplete = fullName !== namePart && fullName.split(/[ ,]+/).includes(namePart);
  return parseNameCell(isComplete ? fullName : `${first} ${last}`);
}

/** Returns `{ pr }` or `{ message, code? }`, with the distance and time text that were read. */
function readResult(cells, timeColumn, columns, defaultDistance) {
  const prTime = cells[timeColumn.index];
  const [, annotation = ''] = prTime.split(/[()]/);
  const event = findEventText(annotation) ?? timeColumn.event ?? cells[columns.distance];
  const prDistance = event ? parseDistanceCell(event) : defaultDistance;
  if (prDistance) {
    return { prDistance, prTime, ...parseTimeCell(prTime, prDistance, timeColumn.isInSeconds) };
  }
  return event
    ? { message: `${quoteText(event)} isn’t one of Dewsplit’s ten race distances.` }
    : {
        prTime,
        code: 'no_distance',
        message: 'The row doesn’t say which distance the time is for.',
      };
}

/** The result with the fastest P60, or else the first failure. */
function readBestResult(cells, columns, defaultDistance) {
  const results = columns.times
    .filter(({ index }) => cells[index])
    .map((timeColumn) => readResult(cells, timeColumn, columns, defaultDistance));
  const [bestResult] = results
    .filter(({ pr }) => pr)
    .sort((first, second) => calculateP60(first.pr) - calculateP60(second.pr));
  const unknownDistanceResult = results.find(({ code }) => code === 'no_distance');
  const emptyResult = {
    prDistance: parseDistanceCell(cells[columns.distance] ?? ''),
    message: 'The row has no time.',
  };
  return unknownDistanceResult ?? bestResult ?? results[0] ?? emptyResult;
}

function getTextProblem(name, group) {
  if (name === '') return 'The row has no name.';
  if (`${name}${group}`.includes(REPLACEMENT_CHARACTER)) {
    return 'Some letters are garbled. Save the file as “CSV UTF-8”.';
  }
  if ([name, group].some((text) => SPREADSHEET_ERROR_PATTERN.test(text))) {
    return 'A cell holds a spreadsheet error.';
  }
  if (!nameSchema.isValidSync(name)) return `The name is over ${MAX_NAME_LENGTH} characters.`;
  if (!groupSchema.isValidSync(group)) return `The group is over ${MAX_GROUP_LENGTH} characters.`;
  return null;
}

function getWidthProblem(cells, { columnCount = cells.length }) {
  return cells.slice(columnCount).some(Boolean)
    ? 'The row has more cells than the header. Check it for an extra comma.'
    : null;
}

/** Reads one data row as `{ athlete }`, or as `{ error }` with the `fields` that a correction starts from. */
export function parseAthleteRow(cells, columns, defaultDistance) {
  const name = readName(cells, columns);
  const group = parseGroupCell(cells[columns.group] ?? '');
  const {
    pr,
    prDistance,
    prTime,
    code = 'invalid_row',
    message,
  } = readBestResult(cells, columns, defaultDistance);
  const rowProblem = getWidthProblem(cells, columns) ?? getTextProblem(name, group);
  if (pr && !rowProblem) return { athlete: { name, group, ...pr } };
  return {
    error: { code, message: rowProblem ?? message, fields: { name, group, prDistance, prTime } },
  };
}
