import { useMemo } from 'react';
import { buildBoardRows } from '../domain/board.js';
import { useConditionsStore } from '../store/conditions-store.js';

/** The board rows of `athletes` in the current conditions. */
export function useBoardRows(athletes, { zone, repBand, groupFilter }) {
  const conditions = useConditionsStore((state) => state.conditions);
  return useMemo(
    () => buildBoardRows(athletes, { zone, repBand, groupFilter }, conditions),
    [athletes, zone, repBand, groupFilter, conditions],
  );
}
