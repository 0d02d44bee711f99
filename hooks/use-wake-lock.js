import { useEffect } from 'react';
import { useDevice } from '../providers/services-provider.jsx';

/** Keeps the screen awake while the caller is mounted. */
export function useWakeLock() {
  const { wakeLock } = useDevice();

  useEffect(() => {
    wakeLock.acquireLock();
    return () => {
      wakeLock.releaseLock();
    };
  }, [wakeLock]);
}
