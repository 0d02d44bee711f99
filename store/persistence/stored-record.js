import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeRecord, encodeRecord } from '../../domain/record-format.js';
import { useStorageStatusStore } from '../storage-status-store.js';
import { quarantineText } from './quarantine.js';

export const RECORD_KEY_PREFIX = 'dewsplit/';

/** @typedef {import('../../domain/record-format.js').RecordFormat & { name: string }} StoredRecord */

/** @param {StoredRecord} record */
export async function writeRecord(record, state) {
  await AsyncStorage.setItem(RECORD_KEY_PREFIX + record.name, encodeRecord(state, record));
}

/**
 * Resolves to `{ state, isWritable }` and never rejects. `state` is `defaultState` overlaid with
 * every valid stored field. `isWritable` is false if a write could destroy stored data.
 *
 * @param {StoredRecord} record
 */
export async function readRecord(record, defaultState) {
  const { reportReadOnly, setHasCorruptRecord } = useStorageStatusStore.getState();
  let state = defaultState;
  try {
    const text = await AsyncStorage.getItem(RECORD_KEY_PREFIX + record.name);
    if (text === null) return { state, isWritable: true };

    const { status, state: validState } = decodeRecord(text, record);
    state = { ...defaultState, ...validState };
    if (status === 'newer') reportReadOnly('newer');
    if (status === 'corrupt') {
      await quarantineText(record.name, text);
      setHasCorruptRecord(true);
      await writeRecord(record, state);
    }
    return { state, isWritable: status !== 'newer' };
  } catch {
    reportReadOnly('unavailable');
    return { state, isWritable: false };
  }
}
