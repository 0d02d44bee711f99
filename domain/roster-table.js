import { MAX_IMPORT_BYTE_COUNT } from './import-input.js';
import { parseAthleteRow } from './table/athlete-row.js';
import { buildColumns, parseHeader } from './table/columns.js';
import { splitRows } from './table/split-rows.js';

/** Above the roster limit, because a results table can have several rows per athlete. */
const MAX_ROW_COUNT = 1000;

function buildFailure(error) {
  return { athletes: [], athleteLines: [], errors: [{ line: 1, code: 'invalid_table', ...error }] };
}

function buildMissingHeaderFailure(rows) {
  const { line, cells } =
    rows.find((row) => row.cells.length > 1 && /\d:\d\d/.test(row.cells.join())) ?? rows.at(-1);
  return cells.length > 1
    ? buildFailure({
        line,
        code: 'no_header',
        message: 'No header names a name column and a time column.',
        sampleCells: cells,
      })
    : buildFailure({
        message:
          'There is only one column. Dewsplit needs a column of names and a column of times.',
      });
}

/**
 * Reads athletes from CSV, TSV or pasted cells. `athleteLines` holds each athlete's line number.
 * Each error is `{ line, code, message }`. The codes "no_header" and "no_distance" are questions,
 * which `answers.columnRoles` and `answers.defaultDistance` settle.
 */
export function parseRosterTable(text, answers = {}) {
  if (text.length > MAX_IMPORT_BYTE_COUNT)
    return buildFailure({ message: 'The table is over 1 MB.' });

  const { rows, quoteErrorLine } = splitRows(text);
  if (quoteErrorLine)
    return buildFailure({
      line: quoteErrorLine,
      message: `Line ${quoteErrorLine} has a stray or unclosed quotation mark.`,
    });
  if (rows.length === 0) return buildFailure({ message: 'There are no rows in it.' });
  if (rows.length > MAX_ROW_COUNT)
    return buildFailure({
      message: `The table has ${rows.length} rows, and Dewsplit reads up to ${MAX_ROW_COUNT}.`,
    });

  const result = { athletes: [], athleteLines: [], errors: [] };
  let columns = answers.columnRoles && buildColumns(answers.columnRoles);
  for (const { line, cells } of rows) {
    // Rows above the first header are titles. A later header starts another table.
    const header = parseHeader(cells);
    columns = header ?? columns;
    if (header || !columns) continue;

    const { athlete, error } = parseAthleteRow(cells, columns, answers.defaultDistance);
    if (error) {
      result.errors.push({ line, ...error });
    } else {
      result.athletes.push(athlete);
      result.athleteLines.push(line);
    }
  }

  if (!columns) return buildMissingHeaderFailure(rows);
  const hasDataRows = result.athletes.length + result.errors.length > 0;
  return hasDataRows ? result : buildFailure({ message: 'There are no rows under the header.' });
}
