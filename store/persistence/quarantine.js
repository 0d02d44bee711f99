import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'dewsplit-quarantine/';

/** Keeps the exact `text` of the corrupt record `name` under a key that is never rewritten. */
export async function quarantineText(name, text) {
  await AsyncStorage.setItem(`${KEY_PREFIX}${name}/${new Date().toISOString()}`, text);
}

/** Resolves to a `[key, text]` pair for each quarantined record. */
export async function listQuarantinedEntries() {
  const keys = await AsyncStorage.getAllKeys();
  const quarantinedKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
  return Promise.all(quarantinedKeys.map(async (key) => [key, await AsyncStorage.getItem(key)]));
}
