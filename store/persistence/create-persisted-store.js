import { create } from 'zustand';
import { createStoredRecord } from './stored-record.js';

/**
 * Creates a zustand store whose `fields` are saved on each change. Nothing is read or written
 * before `hydrateStore` is called, so list the store in `hydrate-stores.js`.
 */
export function createPersistedStore({ name, version, fields }, createState) {
  const record = createStoredRecord(name, { version, fields });
  const useStore = create(createState);
  let unsubscribe;

  function saveChanges(state, previousState) {
    const hasChanged = Object.keys(fields).some((field) => state[field] !== previousState[field]);
    if (hasChanged) record.writeState(state);
  }

  useStore.hydrateStore = async () => {
    unsubscribe?.();
    useStore.setState(await record.readState(useStore.getInitialState()));
    unsubscribe = useStore.subscribe(saveChanges);
  };

  return useStore;
}
