import { useQuery } from '@tanstack/react-query';
import {
  assertImportSize,
  assertTextSize,
  decodeImportBytes,
  stripCodeFence,
} from '../domain/import-input.js';
import { isJsonText, parseRosterFile } from '../domain/roster-file.js';
import { useApi, useDevice } from '../providers/services-provider.jsx';
import { fetchPublishedAthletes } from '../services/rosters.js';

async function readFileText(files, fileUri) {
  assertImportSize(await files.getFileSize(fileUri));
  return decodeImportBytes(await files.readFileBytes(fileUri));
}

/** Loads an import `source` as a roster file's `{ athletes }` or a spreadsheet's `{ tableText }`. */
export function useImportContent(source, sequenceNumber) {
  const api = useApi();
  const { files } = useDevice();
  return useQuery({
    queryKey: ['import', sequenceNumber],
    staleTime: Infinity,
    gcTime: 0,
    async queryFn() {
      if (source.slug) return { athletes: await fetchPublishedAthletes(api, source.slug) };
      const text = stripCodeFence(source.text ?? (await readFileText(files, source.fileUri)));
      assertTextSize(text);
      return isJsonText(text) ? { athletes: parseRosterFile(text) } : { tableText: text };
    },
  });
}
