import { Buffer } from 'node:buffer';
import { nativeDevice } from '../../services/device/index.js';

/** In-memory device services. `permission` is the initial location permission. */
export function createFakeDevice({ permission = 'undetermined', token } = {}) {
  const contentsByUri = new Map();
  const secrets = new Map(token && [['dewsplit.token', token]]);
  const createSpy = (result) => jest.fn(async () => result);

  async function writeTemporaryFile({ name, mimeType, content }) {
    const uri = `file:///cache/${contentsByUri.size}/${name}`;
    contentsByUri.set(uri, Buffer.from(content));
    return { name, mimeType, uri };
  }

  return {
    TimePicker: nativeDevice.TimePicker,
    files: {
      pickFile: createSpy(null),
      getFileSize: async (uri) => contentsByUri.get(uri).length,
      readFileBytes: jest.fn(async (uri) => new Uint8Array(contentsByUri.get(uri))),
      writeTemporaryFile,
    },
    location: {
      getPermission: createSpy(permission),
      requestPermission: createSpy('granted'),
      getPosition: createSpy({ lat: 30.267153, lon: -97.743057 }),
      openSettings: createSpy(),
    },
    printing: {
      printHtml: createSpy(),
      writePdfFile: ({ name, html }) =>
        writeTemporaryFile({ name, mimeType: 'application/pdf', content: html }),
    },
    sharing: { shareFile: createSpy(), shareText: createSpy() },
    clipboard: { copyText: createSpy(), readText: createSpy('') },
    haptics: { playImpact: createSpy() },
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => secrets.set(key, value),
      deleteItem: async (key) => secrets.delete(key),
    },
    wakeLock: { acquireLock: createSpy(), releaseLock: createSpy() },
  };
}
