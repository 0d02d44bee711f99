import { View } from 'react-native';
import { useStorageStatusStore } from '../../store/storage-status-store.js';
import { Button } from '../shared/button.jsx';
import { Notice } from './notice.jsx';

const READ_ONLY_MESSAGES = {
  newer:
    'Some data on this phone is from a newer Dewsplit. It is untouched. Update the app to open it.',
  unavailable:
    'Some saved data couldn’t be opened. It is untouched. Close Dewsplit and open it again.',
};

function getNotice({
  readOnlyReason,
  hasCorruptRecord,
  failedWrites,
  retryFailedWrites,
  setHasCorruptRecord,
}) {
  if (Object.keys(failedWrites).length > 0) {
    return {
      title: 'Your last changes aren’t saved',
      message: 'Free up some space on this phone before you close Dewsplit.',
      action: { label: 'Save again', onPress: retryFailedWrites },
    };
  }
  if (readOnlyReason) {
    return { title: 'Some changes won’t be saved', message: READ_ONLY_MESSAGES[readOnlyReason] };
  }
  if (hasCorruptRecord) {
    return {
      title: 'Some saved data couldn’t be read',
      message: 'Everything else is here. You can export the unreadable part from Settings.',
      action: { label: 'Got it', onPress: () => setHasCorruptRecord(false) },
    };
  }
  return null;
}

/** The most urgent storage problem, if any. */
export function StorageNotice() {
  const notice = getNotice(useStorageStatusStore());
  if (!notice) return null;

  return (
    <View className="w-full max-w-content self-center px-4 pt-3">
      <Notice variant="warning" title={notice.title} message={notice.message}>
        {notice.action && <Button size="small" variant="secondary" {...notice.action} />}
      </Notice>
    </View>
  );
}
