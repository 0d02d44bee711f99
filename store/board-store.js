import { boolean, string } from 'yup';
import { useShallow } from 'zustand/react/shallow';
import { buildBoardRows } from '../domain/board.js';
import { repBandSchema, repDistanceSchema, zoneSchema } from '../domain/schemas.js';
import { useConditionsStore } from './conditions-store.js';
import { createPersistedStore } from './persistence/create-persisted-store.js';
import { useRosterStore } from './roster-store.js';

const RECORD = {
  name: 'board',
  version: 1,
  fields: {
    zone: zoneSchema,
    repBand: repBandSchema,
    repDistanceM: repDistanceSchema.nullable(),
    groupFilter: string().nullable(),
    hasPacks: boolean(),
    note: string(),
  },
};

export const useBoardStore = createPersistedStore(RECORD, (set) => ({
  zone: 'SubT',
  repBand: 'r4_6',
  repDistanceM: null,
  groupFilter: null,
  hasPacks: false,
  note: '',

  updateBoard: (changes) => set(changes),
}));

/** The board without its note, so that typing in the note does not re-render the caller. */
export function useBoardOptions() {
  return useBoardStore(
    useShallow(({ zone, repBand, repDistanceM, groupFilter, hasPacks }) => ({
      zone,
      repBand,
      repDistanceM,
      groupFilter,
      hasPacks,
    })),
  );
}

/** The board and its rows at this moment, for an action that need not re-render on each change. */
export function getCurrentBoard() {
  const board = useBoardStore.getState();
  const { athletes } = useRosterStore.getState();
  return { board, rows: buildBoardRows(athletes, board, useConditionsStore.getState().conditions) };
}
