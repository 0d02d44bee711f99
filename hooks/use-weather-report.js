import { useQuery } from '@tanstack/react-query';
import { isReportForPlace, roundCoordinates } from '../domain/conditions.js';
import { useApi, useDevice } from '../providers/services-provider.jsx';
import { fetchWeatherReport } from '../services/weather.js';
import { useConditionsStore } from '../store/conditions-store.js';
import { useIsOffline } from './use-is-offline.js';

const POSITION_TIMEOUT_MS = 10_000;
const REPORT_STALE_TIME_MS = 5 * 60_000;

class PositionError extends Error {}

function getPositionWithTimeout(location) {
  return new Promise((resolve, reject) => {
    const rejectRequest = (cause) =>
      reject(new PositionError('position request failed', { cause }));
    const timeout = setTimeout(rejectRequest, POSITION_TIMEOUT_MS, 'timeout');
    location
      .getPosition()
      .then(resolve, rejectRequest)
      .finally(() => clearTimeout(timeout));
  });
}

/** @returns {'offline' | 'position' | 'weather' | null} */
function getFailure(query, isOffline) {
  if (isOffline) return 'offline';
  if (!query.isError || query.isFetching) return null;
  return query.error instanceof PositionError ? 'position' : 'weather';
}

/** Returns the last report that was fetched, in this launch or an earlier one, and any failure. */
function useWeatherReport({ queryKey, getLocation, cachedReport, cacheReport }) {
  const api = useApi();
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey,
    enabled: !isOffline,
    staleTime: REPORT_STALE_TIME_MS,
    async queryFn() {
      const report = await fetchWeatherReport(api, await getLocation());
      cacheReport(report);
      return report;
    },
  });

  return {
    report: cachedReport ?? query.data,
    failure: getFailure(query, isOffline),
    isFetching: query.isFetching,
    retryFetch: () => query.refetch(),
  };
}

export function useLocationReport() {
  const { location } = useDevice();
  return useWeatherReport({
    queryKey: ['weather', 'location'],
    getLocation: () => getPositionWithTimeout(location),
    cachedReport: useConditionsStore((state) => state.locationReport),
    cacheReport: useConditionsStore((state) => state.setLocationReport),
  });
}

export function usePlaceReport(place) {
  const searchReport = useConditionsStore((state) => state.searchReport);
  const adoptedReport = useConditionsStore((state) => state.adoptedReport);
  return useWeatherReport({
    queryKey: ['weather', place.name, roundCoordinates(place)],
    getLocation: () => place,
    cachedReport: [searchReport, adoptedReport].find(
      (report) => report && isReportForPlace(report, place),
    ),
    cacheReport: useConditionsStore((state) => state.setSearchReport),
  });
}
