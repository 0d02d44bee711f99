import { formatPaceRange, formatRepTarget, formatSplitRange } from './pace-format.js';
import { calculateZonePace } from './paces.js';
import { filterByGroup } from './roster.js';
import { compareNames, joinDetails } from './text.js';

export const MAX_NOTE_LENGTH = 500;
const PACK_SPREAD_SEC_PER_MILE = 10;

/**
 * Lists `{ athlete, band, packNumber, isPackLeader }` for the athletes in `groupFilter`, fastest
 * first and ties by name. A pack holds everyone within PACK_SPREAD_SEC_PER_MILE of its leader.
 */
export function buildBoardRows(athletes, { zone, repBand, groupFilter }, conditions) {
  const rows = filterByGroup(athletes, groupFilter)
    .map((athlete) => ({ athlete, band: calculateZonePace(athlete, conditions, repBand, zone) }))
    .sort(
      (first, second) =>
        first.band.fastSecPerMile - second.band.fastSecPerMile ||
        compareNames(first.athlete.name, second.athlete.name),
    );

  let packNumber = 0;
  let packLimitSecPerMile = -Infinity;
  return rows.map((row) => {
    const isPackLeader = row.band.fastSecPerMile > packLimitSecPerMile;
    if (isPackLeader) {
      packNumber += 1;
      packLimitSecPerMile = row.band.fastSecPerMile + PACK_SPREAD_SEC_PER_MILE;
    }
    return { ...row, packNumber, isPackLeader };
  });
}

/** The large `value` of a board row, which is the rep target if there is a rep distance, and its `detail`. */
export function formatBoardCells(band, repDistanceM, unit) {
  const pace = `${formatPaceRange(band, unit)} /${unit}`;
  const split = formatSplitRange(band);
  return repDistanceM
    ? { value: formatRepTarget(band, repDistanceM), detail: joinDetails(pace, split) }
    : { value: pace, detail: split };
}
