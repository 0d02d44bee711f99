import { useDevice } from '../providers/services-provider.jsx';
import { showErrorToast, showSuccessToast } from '../services/toast.js';

export function useCopyLink() {
  const { clipboard } = useDevice();
  return (url) =>
    clipboard.copyText(url).then(
      () => showSuccessToast('Link copied'),
      () => showErrorToast('Couldn’t copy the link.'),
    );
}
