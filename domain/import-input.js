const MAX_IMPORT_BYTE_COUNT = 1024 * 1024;

/** Input that cannot be imported. The message is worded for the user. */
export class ImportError extends Error {}

export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportError('It is over 1 MB, the most that Dewsplit imports.');
  }
}

export function assertTextSize(text) {
  assertImportSize(new TextEncoder().encode(text).length);
}

export function decodeImportBytes(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      'This file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”, or copy the cells and paste them.',
    );
  }
}

/** Removes the Markdown fence that a chat app puts around copied text. Line numbers are kept. */
export function stripCodeFence(text) {
  return text.replace(/^```\w*$/gm, '');
}
