import { create } from 'zustand';

/** Storage problems that the user must see. */
export const useStorageStatusStore = create((set, get) => ({
  /** Why a record is read-only: "newer" for a later format version, "unavailable" for a failed read. */
  readOnlyReason: null,
  /** Whether a damaged record was quarantined since launch. */
  hasDamage: false,
  /** Maps each storage key whose last write failed to a function that repeats the write. */
  failedWrites: {},

  reportReadOnly: (readOnlyReason) => set({ readOnlyReason }),
  setHasDamage: (hasDamage) => set({ hasDamage }),

  reportWriteFailure(key, retryWrite) {
    set({ failedWrites: { ...get().failedWrites, [key]: retryWrite } });
  },

  clearWriteFailure(key) {
    const { [key]: retryWrite, ...failedWrites } = get().failedWrites;
    if (retryWrite) set({ failedWrites });
  },

  retryFailedWrites() {
    Object.values(get().failedWrites).forEach((retryWrite) => retryWrite());
  },
}));
