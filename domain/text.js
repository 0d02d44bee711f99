const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });
const MAX_QUOTE_LENGTH = 60;

/** Counts Unicode code points, as the server does. */
export function countCharacters(text) {
  return [...text].length;
}

/** Trims `text` and replaces whitespace, control characters and lone surrogates with one space. */
export function normalizeLine(text) {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/** Lower-cases `text` and removes its accents, for searching and matching. */
export function foldText(text) {
  return normalizeLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function compareNames(first, second) {
  return NAME_COLLATOR.compare(first, second);
}

/** Formats "1 athlete" or "3 athletes". */
export function formatCount(count, singularNoun) {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Formats `value` with at most one decimal and a typographic minus sign. */
export function formatDecimal(value) {
  return String(Math.round(value * 10) / 10).replace('-', '−');
}

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeFirst(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Quotes user input for a message, shortened if it is long. */
export function quoteText(text) {
  const characters = [...normalizeLine(text)];
  const ellipsis = characters.length > MAX_QUOTE_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTE_LENGTH).join('')}${ellipsis}”`;
}
