import { parseDistanceCell } from './distance-cell.js';
import { startsWithTime } from './time-cell.js';

/**
 * Column indexes by role; a role without a column is undefined.
 *
 * @typedef {object} Columns
 * @property {number} [name]
 * @property {number} [firstName]
 * @property {number} [lastName]
 * @property {number} [group]
 * @property {number} [distance]
 * @property {number} [columnCount] The width of the header.
 * @property {{ index: number, event?: string, isInSeconds?: boolean }[]} times `event` is the
 *   heading, if it names the distance.
 */

export function hasRequiredColumns({ name, firstName, lastName, times }) {
  return (name ?? firstName ?? lastName) !== undefined && times.length > 0;
}

/**
 * Builds columns from the role that the user chose for each: a key of Columns, "time" or "ignore".
 *
 * @returns {Columns}
 */
export function buildColumns(roles) {
  const columns = { times: [] };
  roles.forEach((role, index) => {
    if (role === 'time') columns.times.push({ index });
    else if (role !== 'ignore') columns[role] = index;
  });
  return columns;
}

/** Proposes a role for each of the `cells` of a data row, for the user to confirm. */
export function suggestRoles(cells) {
  const roles = cells.map((cell) => {
    if (startsWithTime(cell)) return 'time';
    if (parseDistanceCell(cell)) return 'distance';
    return /^[\d.]*$/.test(cell) ? 'ignore' : 'name';
  });
  return roles.map((role, index) => (roles.indexOf(role) === index ? role : 'ignore'));
}
