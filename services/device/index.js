import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import * as files from './files.js';
import * as location from './location.js';
import * as printing from './printing.js';
import * as sharing from './sharing.js';
import { TimePicker } from './time-picker.jsx';

/** The phone's services. Screens receive them from `useDevice`, so an entry can replace any. */
export const nativeDevice = {
  files,
  location,
  printing,
  sharing,
  TimePicker,
  clipboard: { copyText: Clipboard.setStringAsync, readText: Clipboard.getStringAsync },
  haptics: { playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy) },
  secureStore: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    deleteItem: SecureStore.deleteItemAsync,
  },
  wakeLock: { acquireLock: activateKeepAwakeAsync, releaseLock: deactivateKeepAwake },
};
