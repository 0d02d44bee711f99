import { isSamePr } from './pr.js';
import { isSameGroup } from './roster.js';

/**
 * The result of an import, before it is applied.
 *
 * @typedef {object} ImportPlan
 * @property {object[]} athletes The roster after the import.
 * @property {{ key: string, type: string, athlete: object, previous?: object }[]} changes
 */

export function hasSameDetails(first, second) {
  return (
    first.name === second.name && isSameGroup(first.group, second.group) && isSamePr(first, second)
  );
}

export function listRemovals(roster, keptAthletes) {
  const keptIds = new Set(keptAthletes.map(({ id }) => id));
  return roster
    .filter(({ id }) => !keptIds.has(id))
    .map((athlete) => ({ key: athlete.id, type: 'removed', athlete }));
}

function planChange(previous, incoming, mode) {
  const key = incoming.id;
  if (!previous) return { key, type: 'added', athlete: incoming };

  const isNewer = Date.parse(incoming.updatedAt) > Date.parse(previous.updatedAt);
  const athlete = mode === 'replace' || isNewer ? incoming : previous;
  return {
    key,
    type: hasSameDetails(athlete, previous) ? 'unchanged' : 'updated',
    athlete,
    previous,
  };
}

/**
 * Plans the import of a roster file. A merge matches by id and the newer `updatedAt` wins.
 *
 * @param {'merge' | 'replace'} mode
 * @returns {ImportPlan}
 */
export function planFileImport(roster, incomingAthletes, mode) {
  const athletesById = new Map(roster.map((athlete) => [athlete.id, athlete]));
  const changes = incomingAthletes.map((incoming) =>
    planChange(athletesById.get(incoming.id), incoming, mode),
  );
  if (mode === 'replace') {
    return {
      athletes: incomingAthletes,
      changes: [...changes, ...listRemovals(roster, incomingAthletes)],
    };
  }

  for (const { athlete } of changes) athletesById.set(athlete.id, athlete);
  return { athletes: [...athletesById.values()], changes };
}
