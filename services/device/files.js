import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

let hasClearedExports = false;

/**
 * Opens the document picker. Resolves to the file's URI, or null if the user cancels. It has no type
 * filter, because file providers report CSV and JSON under many MIME types.
 */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync();
  return canceled ? null : assets[0].uri;
}

export async function getFileSize(uri) {
  return new File(uri).size;
}

export async function readFileBytes(uri) {
  return new File(uri).bytes();
}

/** Exports hold athletes' names, so each launch that writes one first deletes the earlier ones. */
function prepareExportDirectory() {
  const directory = new Directory(Paths.cache, 'exports');
  if (!hasClearedExports && directory.exists) directory.delete();
  hasClearedExports = true;
  return directory;
}

/** Writes `content`, a string or a Uint8Array, under a unique URI in the cache directory. */
export async function writeTemporaryFile({ name, mimeType, content }) {
  const directory = new Directory(prepareExportDirectory(), randomUUID());
  directory.create({ intermediates: true });
  const file = new File(directory, name);
  file.write(content);
  return { name, mimeType, uri: file.uri };
}
