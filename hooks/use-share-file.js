import { useDevice } from '../providers/services-provider.jsx';
import { showErrorToast } from '../services/toast.js';

/** Returns a function that hands `{ name, mimeType, content }` to the system share sheet. */
export function useShareFile() {
  const { files, sharing } = useDevice();

  return async function shareFile(file) {
    try {
      await sharing.shareFile(await files.writeTemporaryFile(file));
    } catch {
      showErrorToast('Couldn’t share the file. Try again.');
    }
  };
}
