import { calculateP60 } from '../paces.js';
import { isSamePr } from '../pr.js';
import { isSameGroup, resolveGroup } from '../roster.js';
import { hasSameDetails, listRemovals } from '../roster-merge.js';
import { getNameKey } from './name-cell.js';

/** The `matchId` with which the coach makes a row a separate athlete. */
export const NEW_ATHLETE = 'new';

/**
 * What the coach decided about one line.
 *
 * @typedef {object} Decision
 * @property {object} [correction] The fields that replace an unusable row.
 * @property {boolean} [isSkipped]
 * @property {string} [matchId] An athlete id or NEW_ATHLETE, for a name that is not unique.
 * @property {boolean} [acceptsSlowerPr]
 */

function listRows({ athletes, athleteLines, errors }) {
  const athleteRows = athletes.map((fields, index) => ({ line: athleteLines[index], fields }));
  return [...athleteRows, ...errors].sort((first, second) => first.line - second.line);
}

/** Returns the athlete that `fields` describe, NEW_ATHLETE, or undefined if the coach must choose. */
function findMatch(fields, namesakes, { matchId }, matchedIds) {
  if (namesakes.length === 0 || matchId === NEW_ATHLETE) return NEW_ATHLETE;
  const isIdentical = (athlete) =>
    isSamePr(athlete, fields) && (!fields.group || isSameGroup(athlete.group, fields.group));
  const isUnambiguous = namesakes.length === 1 && !matchedIds.has(namesakes[0].id);
  return isUnambiguous
    ? namesakes[0]
    : (namesakes.find(({ id }) => id === matchId) ?? namesakes.find(isIdentical));
}

function planUpdate(previous, fields, { acceptsSlowerPr = false }, { updatesGroups, timestamp }) {
  const isSlower = calculateP60(fields) > calculateP60(previous);
  const { prDistance, prSeconds } = isSlower && !acceptsSlowerPr ? previous : fields;
  const hasGroupConflict =
    Boolean(fields.group && previous.group) && !isSameGroup(fields.group, previous.group);
  const group = hasGroupConflict && updatesGroups ? fields.group : (previous.group ?? fields.group);
  const updated = { ...previous, group, prDistance, prSeconds, updatedAt: timestamp };
  const change = hasSameDetails(updated, previous)
    ? { type: 'unchanged', athlete: previous }
    : { type: 'updated', athlete: updated };
  const slowerFields = isSlower && { type: 'slower', slowerPr: fields, acceptsSlowerPr };
  return { ...change, ...slowerFields, previous, hasGroupConflict };
}

/**
 * Plans the import of a `parseRosterTable` result. Rows match athletes by name. Beyond a file
 * import's, a change can have the type "error", "skipped", "choice" or "slower".
 *
 * @param {{ mode: 'merge' | 'replace', decisions: Record<number, Decision>, updatesGroups: boolean,
 *   timestamp: string, newIdsByLine: Map<number, string> }} options
 * @returns {import('../roster-merge.js').ImportPlan}
 */
export function planTableImport(roster, table, options) {
  const { mode, decisions, timestamp, newIdsByLine } = options;
  const athletesById = new Map(roster.map((athlete) => [athlete.id, athlete]));
  const nameKeysById = new Map(roster.map(({ id, name }) => [id, getNameKey(name)]));
  const matchedIds = new Set();

  function planRow(row) {
    const decision = decisions[row.line] ?? {};
    if (decision.isSkipped) return { type: 'skipped', athlete: row.fields };
    if (row.message && !decision.correction)
      return { type: 'error', athlete: row.fields, message: row.message };

    const athletes = [...athletesById.values()];
    const rowFields = decision.correction ?? row.fields;
    const fields = { ...rowFields, group: resolveGroup(athletes, rowFields.group) };
    const nameKey = getNameKey(fields.name);
    const namesakes = athletes.filter(({ id }) => nameKeysById.get(id) === nameKey);
    const match = findMatch(fields, namesakes, decision, matchedIds);
    if (!match) return { type: 'choice', athlete: fields, namesakes };

    const change =
      match === NEW_ATHLETE
        ? {
            type: 'added',
            athlete: {
              id: newIdsByLine.get(row.line),
              ...fields,
              createdAt: timestamp,
              updatedAt: timestamp,
            },
          }
        : planUpdate(match, fields, decision, options);
    athletesById.set(change.athlete.id, change.athlete);
    nameKeysById.set(change.athlete.id, nameKey);
    matchedIds.add(change.athlete.id);
    return change;
  }

  const changes = listRows(table).map((row) => ({
    key: `line ${row.line}`,
    line: row.line,
    ...planRow(row),
  }));
  const athletes = [...athletesById.values()].filter(
    ({ id }) => mode === 'merge' || matchedIds.has(id),
  );
  return { athletes, changes: [...changes, ...listRemovals(roster, athletes)] };
}
