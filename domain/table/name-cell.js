import { foldText } from '../text.js';

const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv)\.?$/i;

/** Capitalises `word`, or upper-cases it if it is an abbreviation such as JV or a numeral such as III. */
function recaseWord(word) {
  const isAbbreviation = /^(?!jr$|sr$|st$|ng$)([b-df-hj-np-tv-xz]{2,3}|ii|iii|iv)$/i.test(word);
  const [initial, ...remainder] = word;
  return isAbbreviation
    ? word.toUpperCase()
    : initial.toUpperCase() + remainder.join('').toLowerCase();
}

/** Recases text typed wholly in one case. Mixed case is deliberate and is kept. */
function normalizeCase(text) {
  const hasOneCase = text === text.toUpperCase() || text === text.toLowerCase();
  return hasOneCase ? text.replace(/[^ .'’/(-]+/g, recaseWord) : text;
}

/** Reads "Ada Moss", "MOSS, ADA" or "Moss, Jr., Ada" as the name with its first name first. */
export function parseNameCell(cell) {
  const parts = cell
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  const suffixes = parts.filter((part) => SUFFIX_PATTERN.test(part));
  const [lastName, ...firstNames] = parts.filter((part) => !SUFFIX_PATTERN.test(part));
  return normalizeCase([...firstNames, lastName, ...suffixes].join(' ').trim());
}

/** Reads "VARSITY" or "Varsity." as "Varsity", and an empty cell as null. */
export function parseGroupCell(cell) {
  return normalizeCase(cell.normalize('NFKC').replace(/^([^.]+)\.$/, '$1')) || null;
}

/** Names match regardless of case, accents, punctuation and "Last, First" order. */
export function getNameKey(name) {
  return foldText(parseNameCell(name)).replace(/[ .'’‘`\-–]/g, '');
}
