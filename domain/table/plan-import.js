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

/** The table's rows in line order, with corrections applied. An unusable row has a `message`. */
function listRows({ athletes, athleteLines, errors }, decisions) {
  const athleteRows = athletes.map((fields, index) => ({ line: athleteLines[index], fields }));
  return [...athleteRows, ...errors]
    .sort((first, second) => first.line - second.line)
    .map(({ line, ...row }) => {
      const decision = decisions[line] ?? {};
      const { fields, message } = decision.correction ? { fields: decision.correction } : row;
      return { line, decision, fields, message, nameKey: getNameKey(fields.name) };
    });
}

/** True if the rows of one name can be one athlete's results: one group, and no distance twice. */
function canBeOneAthlete(rowFields) {
  const distanceCount = new Set(rowFields.map(({ prDistance }) => prDistance)).size;
  return (
    distanceCount === rowFields.length &&
    rowFields.every(({ group }) => isSameGroup(group, rowFields[0].group))
  );
}

/** Returns the athlete that `fields` describe, NEW_ATHLETE, or undefined if the coach must choose. */
function findMatch(fields, nameMatches, { matchId }, isUnambiguous) {
  if (nameMatches.length === 0 || matchId === NEW_ATHLETE) return NEW_ATHLETE;
  if (isUnambiguous) return nameMatches[0];
  const isIdentical = (athlete) =>
    isSamePr(athlete, fields) && (!fields.group || isSameGroup(athlete.group, fields.group));
  return nameMatches.find(({ id }) => id === matchId) ?? nameMatches.find(isIdentical);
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
 * import's, a change can have the type "error", "skipped", "excluded", "choice" or "slower".
 *
 * @param {object} options
 * @param {'merge' | 'replace'} options.mode
 * @param {Record<number, Decision>} options.decisions By line.
 * @param {boolean} options.addsAthletes If false, rows that match no athlete are excluded.
 * @param {boolean} options.updatesGroups If false, an athlete who has a group keeps it.
 * @param {string} options.timestamp
 * @param {Map<number, string>} options.newIdsByLine
 * @returns {import('../roster-merge.js').ImportPlan}
 */
export function planTableImport(roster, table, options) {
  const { mode, decisions, addsAthletes, timestamp, newIdsByLine } = options;
  const rows = listRows(table, decisions);
  const usableRows = rows.filter(({ message, decision }) => !message && !decision.isSkipped);
  const rosterIds = new Set(roster.map(({ id }) => id));
  const athletesById = new Map(roster.map((athlete) => [athlete.id, athlete]));
  const nameKeysById = new Map(roster.map(({ id, name }) => [id, getNameKey(name)]));
  // The athletes that a replacement keeps: those whom a row names, even an unusable one.
  const namedIds = new Set();

  function planRow({ line, decision, fields: rowFields, message, nameKey }, athletes, nameMatches) {
    if (decision.isSkipped) return { type: 'skipped', athlete: rowFields };
    if (!addsAthletes && nameMatches.length === 0) return { type: 'excluded', athlete: rowFields };
    if (message) return { type: 'error', athlete: rowFields, message };

    const fields = { ...rowFields, group: resolveGroup(athletes, rowFields.group) };
    const isUnambiguous =
      nameMatches.length === 1 &&
      rosterIds.has(nameMatches[0].id) &&
      canBeOneAthlete(usableRows.filter((row) => row.nameKey === nameKey).map((row) => row.fields));
    const match = findMatch(fields, nameMatches, decision, isUnambiguous);
    if (!match) return { type: 'choice', athlete: fields, nameMatches };
    if (match !== NEW_ATHLETE) return planUpdate(match, fields, decision, options);
    return {
      type: 'added',
      athlete: {
        id: newIdsByLine.get(line),
        ...fields,
        createdAt: timestamp,
        updatedAt: timestamp,
      },
    };
  }

  const changes = [];
  for (const row of rows) {
    const athletes = [...athletesById.values()];
    const nameMatches = athletes.filter(({ id }) => nameKeysById.get(id) === row.nameKey);
    const change = planRow(row, athletes, nameMatches);
    changes.push({ key: `line ${row.line}`, line: row.line, ...change });

    const { athlete } = change;
    if (athlete.id) {
      athletesById.set(athlete.id, athlete);
      nameKeysById.set(athlete.id, row.nameKey);
    }
    for (const { id } of athlete.id ? [athlete] : nameMatches) namedIds.add(id);
  }

  const keptAthletes = [...athletesById.values()].filter(
    ({ id }) => mode === 'merge' || namedIds.has(id),
  );
  return { athletes: keptAthletes, changes: [...changes, ...listRemovals(roster, keptAthletes)] };
}
