import escapeHtml from 'escape-html';
import { groupRowsBySection } from './card-text.js';
import { DISCLAIMER, formatConditions, REFERENCE_ONLY_WARNING } from './conditions-format.js';
import { isReferenceOnly } from './heat.js';
import { joinDetails } from './text.js';

const REP_BOX_COUNT = 8;

// Packs are blocks, not table sections, because WebKit ignores `break-inside` within a table.
const STYLE_SHEET = `
  @page { margin: 0.5in; }
  * { box-sizing: border-box; margin: 0; overflow-wrap: anywhere; }
  body { color: black; background: white; font: 10pt/1.25 Helvetica, Arial, sans-serif; }
  h1 { font-size: 20pt; }
  header p { margin-top: 3pt; font-size: 11pt; }
  header .warning { padding: 5pt; border: 2pt solid; font-weight: bold; }
  header .note { margin-top: 6pt; padding-left: 7pt; border-left: 3pt solid; white-space: pre-wrap; }
  section { padding-top: 10pt; }
  .pack, tr { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  thead th { padding: 0 4pt 2pt; font-size: 8pt; }
  thead .name { width: 22%; font-size: 11pt; text-align: left; }
  thead .target { width: 29%; text-align: left; }
  td { height: 29pt; padding: 2pt 4pt; border: 0.5pt solid; }
  b { font-size: 12pt; }
  small { display: block; font-size: 8pt; }
  footer { margin-top: 8pt; font-size: 8pt; }
`;

function renderParagraph(className, text) {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
}

function renderRow({ label, value, detail }) {
  const target = `<b>${escapeHtml(value)}</b><small>${escapeHtml(detail)}</small>`;
  return `<tr><td>${escapeHtml(label)}</td><td>${target}</td>${'<td></td>'.repeat(REP_BOX_COUNT)}</tr>`;
}

function renderSection({ section, rows }) {
  const repHeadings = Array.from(
    { length: REP_BOX_COUNT },
    (_, index) => `<th>Rep ${index + 1}</th>`,
  );
  return `<section class="${section ? 'pack' : ''}"><table>
    <thead><tr>
      <th class="name">${escapeHtml(section ?? 'Athlete')}</th><th class="target">Target</th>
      ${repHeadings.join('')}
    </tr></thead>
    <tbody>${rows.map(renderRow).join('')}</tbody>
  </table></section>`;
}

/** Builds the printable document of a board card. */
export function buildBoardHtml({ title, subtitle, note, rows, conditions, tempUnit, attribution }) {
  const weather = conditions ? formatConditions(conditions, tempUnit) : 'Not adjusted for heat';
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(title)}</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header>
      <h1>${escapeHtml(title)}</h1>
      ${renderParagraph('details', joinDetails(subtitle, weather))}
      ${renderParagraph('warning', isReferenceOnly(conditions) && REFERENCE_ONLY_WARNING)}
      ${renderParagraph('note', note)}
    </header>
    ${groupRowsBySection(rows).map(renderSection).join('')}
    <footer>${escapeHtml(joinDetails('Dewsplit', attribution, DISCLAIMER))}</footer>
  </body>
</html>`;
}
