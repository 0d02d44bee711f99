import { create } from 'zustand';

/**
 * Holds the input of the import preview: `{ text }`, `{ fileUri }` or a roster link's `{ slug }`.
 * A route parameter would corrupt a `content://` URI.
 */
export const useImportStore = create((set, get) => ({
  source: null,
  /** Distinguishes two imports of the same source. */
  sequenceNumber: 0,

  setSource: (source) => set({ source, sequenceNumber: get().sequenceNumber + 1 }),
}));
