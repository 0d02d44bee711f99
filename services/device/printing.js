import { printAsync, printToFileAsync } from 'expo-print';
import { readFileBytes, writeTemporaryFile } from './files.js';

/** In points. iOS ignores the margins of a CSS `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export async function printHtml(html) {
  try {
    await printAsync({ html, margins: PAGE_MARGINS });
  } catch (error) {
    // iOS rejects with this code when the user closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function writePdfFile({ name, html }) {
  const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
  return writeTemporaryFile({
    name,
    mimeType: 'application/pdf',
    content: await readFileBytes(uri),
  });
}
