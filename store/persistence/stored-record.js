import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeRecord, encodeRecord } from '../../domain/record-format.js';
import { useStorageStatusStore } from '../storage-status-store.js';
import { quarantineText } from './quarantine.js';

export const RECORD_KEY_PREFIX = 'dewsplit/';

/**
 * One versioned AsyncStorage value. It is writable only after a read has shown that a write
 * would destroy nothing. Neither function rejects: problems go to the storage status store.
 *
 * @param {string} name
 * @param {import('../../domain/record-format.js').RecordFormat} format
 */
export function createStoredRecord(name, format) {
  const key = RECORD_KEY_PREFIX + name;
  const { reportReadOnly, setHasDamage, reportWriteFailure, clearWriteFailure } =
    useStorageStatusStore.getState();
  let isWritable = false;

  async function recoverState(text) {
    const { status, state } = decodeRecord(text, format);
    if (status === 'damaged') {
      await quarantineText(name, text);
      setHasDamage(true);
    }
    return { status, state };
  }

  /** Resolves to `defaultState` overlaid with every stored field that is valid. */
  async function readState(defaultState) {
    isWritable = false;
    try {
      const text = await AsyncStorage.getItem(key);
      const { status, state } = text === null ? {} : await recoverState(text);
      const completeState = { ...defaultState, ...state };
      isWritable = status !== 'newer';
      if (status === 'newer') reportReadOnly('newer');
      if (status === 'damaged') await writeState(completeState);
      return completeState;
    } catch {
      reportReadOnly('unavailable');
      return defaultState;
    }
  }

  /** Resolves to whether `state` was stored. */
  async function writeState(state) {
    if (!isWritable) return false;
    try {
      await AsyncStorage.setItem(key, encodeRecord(state, format));
      clearWriteFailure(key);
      return true;
    } catch {
      reportWriteFailure(key, () => writeState(state));
      return false;
    }
  }

  return { readState, writeState };
}
