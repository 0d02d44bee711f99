import { create } from 'zustand';

/** Storage problems that the user must see. */
export const useStorageStatusStore = create((set, get) => ({
  /** Why a record is read-only: "newer" for a later format version, "unavailable" for a failed read. */
  readOnlyReason: null,
  /** Whether a corrupt record was quarantined since launch. */
  hasCorruptRecord: false,
  /** Maps each record name whose last write failed to a function that repeats the write. */
  failedWrites: {},

  reportReadOnly: (readOnlyReason) => set({ readOnlyReason }),
  setHasCorruptRecord: (hasCorruptRecord) => set({ hasCorruptRecord }),

  reportWriteFailure(name, retryWrite) {
    set({ failedWrites: { ...get().failedWrites, [name]: retryWrite } });
  },

  clearWriteFailure(name) {
    const { [name]: retryWrite, ...failedWrites } = get().failedWrites;
    if (retryWrite) set({ failedWrites });
  },

  retryFailedWrites() {
    Object.values(get().failedWrites).forEach((retryWrite) => retryWrite());
  },
}));
