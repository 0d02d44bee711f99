import { DISCLAIMER, formatConditions, REFERENCE_ONLY_WARNING } from './conditions-format.js';
import { isReferenceOnly } from './heat.js';
import { joinDetails } from './text.js';

/** Splits card `rows` into runs of `{ section, rows }` that share a section heading. */
export function groupRowsBySection(rows) {
  const groups = [];
  for (const row of rows) {
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.section === row.section) lastGroup.rows.push(row);
    else groups.push({ section: row.section, rows: [row] });
  }
  return groups;
}

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

function formatRow({ label, value, verdict, detail }) {
  const details = joinDetails(verdict, detail);
  return joinLines(`${label}: ${value}`, details && `    ${details}`);
}

/** Formats the content of a card as plain text for a message. */
export function formatCardText({ title, subtitle, note, rows, conditions, tempUnit, attribution }) {
  const paragraphs = [
    joinLines(title, subtitle, conditions && formatConditions(conditions, tempUnit)),
    isReferenceOnly(conditions) && REFERENCE_ONLY_WARNING,
    note,
    ...groupRowsBySection(rows).map((group) =>
      joinLines(group.section, ...group.rows.map(formatRow)),
    ),
    joinLines(attribution, joinDetails('Dewsplit', DISCLAIMER)),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
