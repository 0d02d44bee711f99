import { formatRosterCsv } from '../../domain/csv-export.js';
import { parseRosterTable } from '../../domain/roster-table.js';
import { parseDistanceCell } from '../../domain/table/distance-cell.js';
import { parseNameCell } from '../../domain/table/name-cell.js';
import { parseTimeCell } from '../../domain/table/time-cell.js';

const TABLE = 'Name,Group,Distance,PR\nIvy Calder,Varsity,5K,19:05\nRené Dubois,JV,1600m,5:12\n';
const IVY = { name: 'Ivy Calder', group: 'Varsity', prDistance: '5000m', prSeconds: 1145 };
const RENE = { name: 'René Dubois', group: 'JV', prDistance: '1600m', prSeconds: 312 };

test.each([
  ['commas', TABLE],
  ['tabs', TABLE.replaceAll(',', '\t')],
  ['semicolons and a byte-order mark', `\ufeff${TABLE.replaceAll(',', ';')}`],
  ['CRLF line ends', TABLE.replaceAll('\n', '\r\n')],
  ['CR line ends', TABLE.replaceAll('\n', '\r')],
  ['upper case', TABLE.toUpperCase()],
  ['lower case', TABLE.toLowerCase()],
  ['decomposed accents', TABLE.normalize('NFD')],
  ['title rows', `Harriers, fall\nUpdated 10:30\n\n${TABLE.replaceAll(',', ';')}`],
  ['quotes after spaces', TABLE.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', ')],
])('a table with %s gives the same roster', (_description, text) => {
  expect(parseRosterTable(text)).toMatchObject({ athletes: [IVY, RENE], errors: [] });
});

test.each([
  'Surname,Given name,Grade,5K PR\nCalder,Ivy,11,19:05',
  'athlete_name,Personal Best (5K)\nIvy Calder,19:05',
  'Runner,Goal 5K,5K pace,2026 5K\nIvy Calder,18:00,6:08,19:05',
  'Name,Race,Event,Gun time,Chip time\nIvy Calder,City meet,5 km,19:11,19:05',
  'Name,800m,Mile,5K\nIvy Calder,2:30,6:10,19:05',
  'Name (Last),Name (First),5K PR,5K (target)\nCalder,Ivy,19:05,18:00',
  'Athlete,Name (Parent),5K,Last\nIvy Calder,Jo Calder,19:05,19:30',
  'Name,Event,1 Mile,Finish\nIvy Calder,5K,5:20,19:05',
  'Name\t5K\tNotes\nIvy Calder\t19:05 (2026)\t"Captain" this year',
  'name,prDistance,prSeconds\nIvy Calder,5000m,1145',
])('the columns of %j are recognised', (text) => {
  expect(parseRosterTable(text).athletes).toEqual([{ ...IVY, group: null }]);
});

test('a second header changes the columns for the rows below it', () => {
  const { athletes } = parseRosterTable(
    'Name,3000m\nIvy Calder,11:00\n\nName,3200m\nRené Dubois,11:00',
  );
  expect(athletes.map(({ prDistance }) => prDistance)).toEqual(['3000m', '3200m']);
});

test.each([
  ['Ivy Calder,5K,DNF', '“DNF” isn’t a time'],
  ['Ivy Calder,5K,19.05', '“19.05” isn’t a time'],
  ['Ivy Calder,5K,', 'no time'],
  [',5K,19:05', 'no name'],
  ['Ivy Calder,2 Mile,11:50', '“2 Mile” isn’t one of'],
  ['Ivy Calder,5K,15:10 (4K)', '“4K” isn’t one of'],
  ['Ivy Calder,,19:05', 'which distance'],
  ['Ivy Calder,5K,29:00', 'from 9:59 to 26:36'],
  ['Calder, Ivy,5K,19:05', 'more cells than the header'],
  ['Ren\ufffd Dubois,5K,19:05', 'CSV UTF-8'],
])('the row %j is reported with its reason', (row, expectedReason) => {
  expect(parseRosterTable(`Name,Event,Time\n${row}`).errors).toMatchObject([
    { message: expect.stringContaining(expectedReason) },
  ]);
});

test('a data row above the first header is reported', () => {
  expect(parseRosterTable('Leo Calder,18:00\nName,5K\nIvy Calder,19:05').errors).toMatchObject([
    { line: 1 },
  ]);
});

test('a line number counts empty lines and line breaks within cells', () => {
  expect(parseRosterTable('Name,5K\n\n"Ivy\nCalder",19:05\nRené Dubois,NT').errors[0].line).toBe(5);
});

test.each([
  ['no header', 'Ivy Calder,19:05', 'No header'],
  ['an unclosed quote', 'Name,5K\n"Ivy Calder,19:05\nRené Dubois,20:00', 'Line 2 has a stray'],
  ['two tables side by side', 'Name,5K,Name,5K\nIvy,19:05,Leo,16:00', 'two columns called “Name”'],
  ['201 columns', 'x,'.repeat(201), 'over 200 columns'],
  ['only a header', 'Name,5K', 'no rows under the header'],
  ['1,001 rows', 'Ivy Calder,19:05\n'.repeat(1001), 'reads up to 1000'],
])('a table with %s gives no athletes', (_description, text, expectedReason) => {
  expect(parseRosterTable(text)).toMatchObject({
    athletes: [],
    errors: [{ message: expect.stringContaining(expectedReason) }],
  });
});

test.each([
  ['5,000 Meters', '5000m'],
  ['3.1 mi', '5000m'],
  ['Girls 3200', '3200m'],
  ['1 Mile Run', 'mile'],
  ['5 miles', '5mi'],
  ['10,000m', '10k'],
  ['1/2 Marathon', 'half'],
  ['21,1 km', 'half'],
  ['3000m Steeplechase', null],
  ['4x1600m', null],
  ['Half Moon Bay 10K', '10k'],
  ['8K', null],
])('the event "%s" is the distance %s', (cell, expected) => {
  expect(parseDistanceCell(cell)).toBe(expected);
});

test.each([
  ['19:05.40a', '5000m', 1145],
  ['00:19:04,6', '5000m', 1145],
  ['19:05 PR', '5000m', 1145],
  [`19'05"`, '5000m', 1145],
  ['19:05:00', '5000m', 1145],
  ['7:05:00 PM', '5000m', 1145],
  ['19:05:40', '5000m', 1145],
  ['4.35,20', '1500m', 275],
  ['1.25.30', 'half', 5130],
  ['3h05', 'marathon', 11100],
  ['3:05:00', 'marathon', 11100],
])('the time "%s" for %s is %d s', (cell, prDistance, expected) => {
  expect(parseTimeCell(cell, prDistance).pr.prSeconds).toBe(expected);
});

test.each([
  ['Calder, Ivy', 'Ivy Calder'],
  ['Leo Calder, Jr.', 'Leo Calder Jr.'],
  ["O'NEIL-RAY, TJ", "TJ O'Neil-Ray"],
  ['Ivy van der McCall', 'Ivy van der McCall'],
])('the name "%s" is "%s"', (cell, expected) => {
  expect(parseNameCell(cell)).toBe(expected);
});

describe('CSV export', () => {
  const athlete = { ...IVY, name: '=Sum("A1")', group: '@Home' };

  test('text that starts like a formula is escaped, and times include the hour', () => {
    expect(formatRosterCsv([athlete]).split('\r\n')[1]).toBe(
      `"'=Sum(""A1"")","'@Home","5000 m","0:19:05"`,
    );
  });

  test('an export imports as the same athletes', () => {
    expect(parseRosterTable(formatRosterCsv([athlete, RENE])).athletes).toEqual([athlete, RENE]);
  });
});
