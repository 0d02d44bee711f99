import Papa from 'papaparse';
import { normalizeLine } from '../text.js';

/** In order of preference: a comma also occurs inside names and decimal times. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 100;

function parseRecords(text, delimiter, preview) {
  // Papa Parse treats a quote as text unless it directly follows the delimiter.
  const spacedQuote = new RegExp(`([${delimiter}]) +"`, 'g');
  return Papa.parse(text.replace(spacedQuote, '$1"'), { delimiter, newline: '\n', preview });
}

/** Papa Parse's own guess fails when title rows precede the table, so count split rows instead. */
function selectDelimiter(text) {
  const splitRowCounts = DELIMITERS.map(
    (delimiter) =>
      parseRecords(text, delimiter, SAMPLE_ROW_COUNT).data.filter((record) => record.length > 1)
        .length,
  );
  return DELIMITERS[splitRowCounts.indexOf(Math.max(...splitRowCounts))];
}

/** Also removes the apostrophe that a CSV export puts before text that resembles a formula. */
function cleanCell(cell) {
  return normalizeLine(cell).replace(/^'(?=[=+\-@])/, '');
}

/**
 * Splits delimited `text` into its non-empty rows of `{ line, cells }`. `quoteErrorLine` is the
 * line of the first unbalanced quote, after which the rows are unreliable.
 */
export function splitRows(text) {
  const unixText = text.replace(/\r\n?/g, '\n');
  const { data: records, errors } = parseRecords(unixText, selectDelimiter(unixText));

  let nextLine = 1;
  const rows = records.map((record) => {
    const line = nextLine;
    nextLine += record.join('').split('\n').length;
    return { line, cells: record.map(cleanCell) };
  });

  return {
    rows: rows.filter(({ cells }) => cells.some(Boolean)),
    quoteErrorLine: rows[errors[0]?.row]?.line,
  };
}
