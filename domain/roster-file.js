import { athleteSchema, MAX_GROUP_LENGTH, MAX_NAME_LENGTH } from './athlete.js';
import { ImportError } from './import-input.js';
import { describePrRange, formatPr, isPrInRange } from './pr.js';
import { MAX_ATHLETE_COUNT } from './roster.js';
import { normalizeLine, quoteText } from './text.js';

const ROSTER_FILE_VERSION = 1;

const FIELD_PROBLEMS = {
  id: 'the id is missing or isn’t a UUID',
  name: `the name must have 1 to ${MAX_NAME_LENGTH} characters`,
  group: `the group must be text of at most ${MAX_GROUP_LENGTH} characters`,
  prDistance: 'the PR distance isn’t one that Dewsplit knows',
  prSeconds: 'the PR isn’t a whole number of seconds',
  createdAt: '“createdAt” isn’t a date and time with a time zone',
  updatedAt: '“updatedAt” isn’t a date and time with a time zone',
};

/** @returns {import('../services/api-types').components['schemas']['RosterFile']} */
export function buildRosterFile(athletes, date) {
  return { version: ROSTER_FILE_VERSION, exportedAt: date.toISOString(), athletes };
}

function readAthlete(entry, index) {
  const label = `Athlete ${index + 1}${typeof entry?.name === 'string' ? `, ${quoteText(entry.name)}` : ''}`;
  try {
    athleteSchema.validateSync(entry, { strict: true });
  } catch ({ path }) {
    throw new ImportError(`${label}: ${FIELD_PROBLEMS[path] ?? 'the entry has no fields'}.`);
  }
  if (!isPrInRange(entry)) {
    throw new ImportError(
      `${label}: the PR is ${formatPr(entry)}. ${describePrRange(entry.prDistance)}`,
    );
  }
  return {
    id: entry.id.toLowerCase(),
    name: normalizeLine(entry.name),
    group: normalizeLine(entry.group ?? '') || null,
    prDistance: entry.prDistance,
    prSeconds: entry.prSeconds,
    createdAt: new Date(entry.createdAt).toISOString(),
    updatedAt: new Date(entry.updatedAt).toISOString(),
  };
}

function assertUniqueIds(athletes) {
  for (const athlete of athletes) {
    const firstMatch = athletes.find(({ id }) => id === athlete.id);
    if (firstMatch !== athlete) {
      throw new ImportError(
        `${quoteText(firstMatch.name)} and ${quoteText(athlete.name)} have the same id.`,
      );
    }
  }
}

/** Returns the athletes of the parsed JSON `file`, or throws an ImportError. */
export function readRosterFile(file) {
  if (typeof file?.version !== 'number') {
    throw new ImportError('This isn’t a Dewsplit roster file: it has no version number.');
  }
  if (file.version !== ROSTER_FILE_VERSION) {
    throw new ImportError(
      `The file’s version is ${file.version}, and this Dewsplit reads version ${ROSTER_FILE_VERSION}. Check for an app update.`,
    );
  }
  if (!Array.isArray(file.athletes)) throw new ImportError('The file has no list of athletes.');
  if (file.athletes.length > MAX_ATHLETE_COUNT) {
    throw new ImportError(
      `The file has ${file.athletes.length} athletes, and a roster holds up to ${MAX_ATHLETE_COUNT}.`,
    );
  }

  const athletes = file.athletes.map(readAthlete);
  assertUniqueIds(athletes);
  return athletes;
}

/** RFC 3339 allows a space between the date and the time. */
function normalizeTimestamp(key, value) {
  return key.endsWith('At') && typeof value === 'string' ? value.replace(' ', 'T') : value;
}

export function isJsonText(text) {
  return /^\s*(\{|\[\s*\{)/.test(text);
}

/** Returns the athletes in the roster file `text`, or throws an ImportError. */
export function parseRosterFile(text) {
  let file;
  try {
    // `trim` also removes a byte-order mark.
    file = JSON.parse(text.trim(), normalizeTimestamp);
  } catch {
    throw new ImportError('The roster file is cut short or isn’t valid JSON. Export it again.');
  }
  return readRosterFile(file);
}
