import { useState } from 'react';
import { useDevice } from '../providers/services-provider.jsx';
import { useForegroundEffect } from './use-foreground-effect.js';

/** `permission` is null until read. It is read again after a visit to the system settings. */
export function useLocationPermission() {
  const { location } = useDevice();
  const [permission, setPermission] = useState(null);
  const adoptResult = (promise) => promise.then(setPermission, () => setPermission('denied'));

  useForegroundEffect(() => adoptResult(location.getPermission()));

  return { permission, requestPermission: () => adoptResult(location.requestPermission()) };
}
