import Papa from 'papaparse';
import { ImportError } from '../import-input.js';
import { normalizeLine } from '../text.js';

/** In order of preference: a comma also occurs inside names and decimal times. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 100;
/** Above the roster limit, because a results table can have several rows per athlete. */
const MAX_ROW_COUNT = 1000;
const MAX_COLUMN_COUNT = 200;

function parseRecords(text, delimiter, options) {
  // Papa Parse treats a quote as text unless it directly follows the delimiter.
  const spacedQuote = new RegExp(`([${delimiter}]) +"`, 'g');
  return Papa.parse(text.replace(spacedQuote, '$1"'), { delimiter, newline: '\n', ...options });
}

/** Papa Parse's own guess fails when title rows precede the table, so count split rows instead. */
function selectDelimiter(text) {
  const splitRowCounts = DELIMITERS.map(
    (delimiter) =>
      parseRecords(text, delimiter, { preview: SAMPLE_ROW_COUNT }).data.filter(
        (record) => record.length > 1,
      ).length,
  );
  return DELIMITERS[splitRowCounts.indexOf(Math.max(...splitRowCounts))];
}

/** Also removes the apostrophe that a CSV export puts before text that resembles a formula. */
function cleanCell(cell) {
  return normalizeLine(cell).replace(/^'(?=[=+\-@])/, '');
}

function readRecords(text) {
  const unixText = text.replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(unixText);
  const result = parseRecords(unixText, delimiter);
  // Spreadsheets copy a cell's own quotes unescaped. Fast mode reads every quote as text.
  const hasLiteralQuotes =
    delimiter === '\t' && result.errors.some(({ code }) => code === 'InvalidQuotes');
  return hasLiteralQuotes ? parseRecords(unixText, delimiter, { fastMode: true }) : result;
}

function assertTableSize(rows) {
  if (rows.length === 0) throw new ImportError('There are no rows in it.');
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportError(
      `The table has ${rows.length} rows, and Dewsplit reads up to ${MAX_ROW_COUNT}.`,
    );
  }
  if (rows.some(({ record }) => record.slice(MAX_COLUMN_COUNT).some(Boolean))) {
    throw new ImportError(
      `The table has over ${MAX_COLUMN_COUNT} columns. Copy only the names, groups and times.`,
    );
  }
}

/** Splits delimited `text` into its non-empty rows of `{ line, cells }`, or throws an ImportError. */
export function splitRows(text) {
  const { data: records, errors } = readRecords(text);
  const rows = [];
  let line = 1;
  for (const [index, record] of records.entries()) {
    if (index === errors[0]?.row) {
      throw new ImportError(`Line ${line} has a stray or unclosed quotation mark.`);
    }
    const content = record.join('');
    if (content.trim() !== '') rows.push({ line, record });
    line += content.split('\n').length;
  }

  assertTableSize(rows);
  return rows.map((row) => ({
    line: row.line,
    cells: row.record.slice(0, MAX_COLUMN_COUNT).map(cleanCell),
  }));
}
