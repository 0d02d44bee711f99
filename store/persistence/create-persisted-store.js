import { create } from 'zustand';
import { useStorageStatusStore } from '../storage-status-store.js';
import { readRecord, writeRecord } from './stored-record.js';

/**
 * Creates a zustand store that saves the fields of `record` on each change. Nothing is read or
 * written before `hydrateStore` is called, so list the store in `hydrate-stores.js`.
 *
 * @param {import('./stored-record.js').StoredRecord} record
 */
export function createPersistedStore(record, createState) {
  const { reportWriteFailure, clearWriteFailure } = useStorageStatusStore.getState();
  const useStore = create(createState);
  let unsubscribe;

  async function saveState() {
    try {
      await writeRecord(record, useStore.getState());
      clearWriteFailure(record.name);
    } catch {
      reportWriteFailure(record.name, saveState);
    }
  }

  function saveIfChanged(state, previousState) {
    if (Object.keys(record.fields).some((field) => state[field] !== previousState[field])) {
      saveState();
    }
  }

  useStore.hydrateStore = async () => {
    unsubscribe?.();
    const { state, isWritable } = await readRecord(record, useStore.getInitialState());
    useStore.setState(state);
    if (isWritable) unsubscribe = useStore.subscribe(saveIfChanged);
  };

  return useStore;
}
