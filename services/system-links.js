import { useImportStore } from '../store/import-store.js';

function getImportSource(url) {
  if (/^(file|content):/.test(url)) return { fileUri: url };
  const [, slug] = /\/r\/([\w-]+)\/?(?:[?#]|$)/.exec(url) ?? [];
  return slug ? { slug } : null;
}

/** Routes an opened file or a roster link to the import preview. Only a phone calls this. */
export function redirectSystemPath({ path }) {
  const source = getImportSource(path);
  if (!source) return path;
  useImportStore.getState().setSource(source);
  return '/import-preview';
}
