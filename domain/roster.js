import { compareNames, foldText, normalizeLine } from './text.js';

export const MAX_ATHLETE_COUNT = 200;

/** Groups are equal when their trimmed names are equal without regard to case. */
function getGroupKey(group) {
  return (group ?? '').trim().toLowerCase();
}

export function isSameGroup(first, second) {
  return getGroupKey(first) === getGroupKey(second);
}

/** Lists `{ name, athleteCount }` for each group of `athletes`, sorted by name. */
export function listGroups(athletes) {
  const groupsByKey = new Map();
  for (const { group } of athletes) {
    const key = getGroupKey(group);
    if (key === '') continue;
    const { name, athleteCount } = groupsByKey.get(key) ?? { name: group, athleteCount: 0 };
    groupsByKey.set(key, { name, athleteCount: athleteCount + 1 });
  }
  return [...groupsByKey.values()].sort((first, second) => compareNames(first.name, second.name));
}

/** Returns the spelling of `group` in `athletes`, or null if no athlete is in it. */
export function findGroup(athletes, group) {
  return athletes.find((athlete) => isSameGroup(athlete.group, group))?.group || null;
}

/** Converts typed `text` to a stored group: the existing spelling if any, and null if blank. */
export function resolveGroup(athletes, text) {
  const group = normalizeLine(text ?? '');
  return findGroup(athletes, group) ?? (group || null);
}

/** A null `group` selects every athlete. */
export function filterByGroup(athletes, group) {
  return group ? athletes.filter((athlete) => isSameGroup(athlete.group, group)) : athletes;
}

/** Keeps the athletes whose name contains every word of `query`, ignoring case and accents. */
export function filterByName(athletes, query) {
  if (query === '') return athletes;
  const words = foldText(query).split(' ');
  return athletes.filter(({ name }) => words.every((word) => foldText(name).includes(word)));
}

export function sortByName(athletes) {
  return [...athletes].sort((first, second) => compareNames(first.name, second.name));
}
