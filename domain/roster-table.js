import { assertTextSize, ImportError } from './import-input.js';
import { parseAthleteRow } from './table/athlete-row.js';
import { buildColumns } from './table/columns.js';
import { parseHeader } from './table/header.js';
import { splitRows } from './table/split-rows.js';
import { startsWithTime } from './table/time-cell.js';
import { quoteText } from './text.js';

function buildFailure(error) {
  return { athletes: [], athleteLines: [], errors: [{ line: 1, ...error }] };
}

/** Distinguishes a data row from a title row where no header applies. */
function isDataRow({ cells }) {
  return cells.filter(Boolean).length > 1 && cells.some(startsWithTime);
}

/** Gives each row that is no header the `columns` of the last header above it, if any. */
function assignColumns(rows, initialColumns) {
  let columns = initialColumns;
  return rows.flatMap((row) => {
    const header = isDataRow(row) ? null : parseHeader(row.cells);
    if (header?.repeatedHeading) {
      throw new ImportError(
        `Line ${row.line} has two columns called ${quoteText(header.repeatedHeading)}. Rename one, or copy one table at a time.`,
      );
    }
    columns = header ?? columns;
    return header ? [] : [{ ...row, columns }];
  });
}

function buildHeaderQuestion(rows) {
  const { line, cells } = rows.find(isDataRow) ?? rows.at(-1);
  if (cells.length === 1) {
    throw new ImportError(
      'There is only one column. Dewsplit needs a column of names and a column of times.',
    );
  }
  return buildFailure({
    line,
    code: 'no_header',
    message: 'No header names a name column and a time column.',
    sampleCells: cells,
  });
}

function parseRow({ cells, columns }, defaultDistance) {
  if (columns) return parseAthleteRow(cells, columns, defaultDistance);
  const fields = { name: cells.find(Boolean), prTime: cells.find(startsWithTime) };
  return { error: { code: 'invalid_row', message: 'The row is above the header.', fields } };
}

function readTable(text, { columnRoles, defaultDistance }) {
  const allRows = splitRows(text);
  const rows = assignColumns(allRows, columnRoles && buildColumns(columnRoles));
  const hasHeader = rows.length < allRows.length;
  if (!hasHeader && !columnRoles) return buildHeaderQuestion(rows);

  const results = rows
    .filter((row) => row.columns || isDataRow(row))
    .map((row) => ({ line: row.line, ...parseRow(row, defaultDistance) }));
  if (results.length === 0) throw new ImportError('There are no rows under the header.');

  const validResults = results.filter(({ athlete }) => athlete);
  return {
    athletes: validResults.map(({ athlete }) => athlete),
    athleteLines: validResults.map(({ line }) => line),
    errors: results.filter(({ error }) => error).map(({ line, error }) => ({ line, ...error })),
  };
}

/**
 * Reads athletes from CSV, TSV or pasted cells. `athleteLines` holds each athlete's line number.
 * Each error is `{ line, code, message }`. The codes "no_header" and "no_distance" are questions,
 * which `answers.columnRoles` and `answers.defaultDistance` resolve; "invalid_table" is fatal.
 */
export function parseRosterTable(text, answers = {}) {
  try {
    assertTextSize(text);
    return readTable(text, answers);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return buildFailure({ code: 'invalid_table', message: error.message });
  }
}
