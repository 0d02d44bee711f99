import { nativeDevice } from '../../services/device/index.js';
import { BrowserTimePicker } from '../../components/web/browser-time-picker.jsx';

const fetchBlob = async (uri) => (await fetch(uri)).blob();

const files = {
  pickFile: nativeDevice.files.pickFile,
  getFileSize: async (uri) => (await fetchBlob(uri)).size,
  readFileBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  async writeTemporaryFile({ name, mimeType, content }) {
    return { name, mimeType, uri: URL.createObjectURL(new Blob([content], { type: mimeType })) };
  },
};

/** A download stands in for the share sheet. */
const sharing = {
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  async shareText(content) {
    const file = { name: 'dewsplit.txt', mimeType: 'text/plain', content };
    await sharing.shareFile(await files.writeTemporaryFile(file));
  },
};

const printing = {
  async printHtml(html) {
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
    frame.onload = () => frame.contentWindow.print();
    document.body.append(frame);
  },
  /** A page cannot produce a PDF, so the file holds the HTML. */
  writePdfFile: ({ name, html }) =>
    files.writeTemporaryFile({ name: `${name}.html`, mimeType: 'text/html', content: html }),
};

const secureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

const wakeLock = { acquireLock: async () => {}, releaseLock: async () => {} };

/** Replacements for the device services that a browser lacks. */
export const browserStandIns = {
  files,
  sharing,
  printing,
  secureStore,
  wakeLock,
  TimePicker: BrowserTimePicker,
};
