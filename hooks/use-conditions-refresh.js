import { useMutation } from '@tanstack/react-query';
import { needsRefresh } from '../domain/conditions.js';
import { useApi, useDevice } from '../providers/services-provider.jsx';
import { fetchWeatherReport } from '../services/weather.js';
import { useConditionsStore } from '../store/conditions-store.js';
import { useForegroundEffect } from './use-foreground-effect.js';

/**
 * Refreshes old fetched conditions for the town that they name, without requesting a position.
 * After a failure the chip keeps showing them with their age.
 */
export function useConditionsRefresh() {
  const api = useApi();
  const { location } = useDevice();
  const applyRefresh = useConditionsStore((state) => state.applyRefresh);
  const refreshMutation = useMutation({
    async mutationFn(conditions) {
      const { source, lat, lon, placeName } = conditions;
      // Coordinates from the phone's position are not sent once its permission is withdrawn.
      if (source !== 'search' && (await location.getPermission()) !== 'granted') return;
      applyRefresh(conditions, await fetchWeatherReport(api, { lat, lon, name: placeName }));
    },
  });

  useForegroundEffect(() => {
    const { conditions } = useConditionsStore.getState();
    if (needsRefresh(conditions, Date.now())) refreshMutation.mutate(conditions);
  });
}
