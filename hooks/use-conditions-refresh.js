import { useMutation } from '@tanstack/react-query';
import { needsRefresh } from '../domain/conditions.js';
import { useApi } from '../providers/services-provider.jsx';
import { fetchWeatherReport } from '../services/weather.js';
import { useConditionsStore } from '../store/conditions-store.js';
import { useForegroundEffect } from './use-foreground-effect.js';

/** Refreshes old fetched conditions. After a failure the chip keeps showing them with their age. */
export function useConditionsRefresh() {
  const api = useApi();
  const applyRefresh = useConditionsStore((state) => state.applyRefresh);
  const { mutate: refreshConditions } = useMutation({
    mutationFn: ({ lat, lon, placeName }) => fetchWeatherReport(api, { lat, lon, name: placeName }),
    onSuccess: (report, staleConditions) => applyRefresh(staleConditions, report),
  });

  useForegroundEffect(() => {
    const { conditions } = useConditionsStore.getState();
    if (needsRefresh(conditions, Date.now())) refreshConditions(conditions);
  });
}
