import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi } from '../providers/services-provider.jsx';
import { subscribeToRoster } from '../services/roster-events.js';
import { fetchPublishedAthletes } from '../services/rosters.js';

const RETRY_INTERVAL_MS = 10_000;

const isLinkGone = (error) =>
  error?.code === 'roster_revoked' || error?.code === 'roster_not_found';

/** The athletes of a roster link, kept current. They outlast an outage, but not a revocation. */
export function usePublishedRoster(slug) {
  const api = useApi();
  const [isConnected, setIsConnected] = useState(true);
  const { data, error, refetch } = useQuery({
    queryKey: ['published-roster', slug],
    queryFn: () => fetchPublishedAthletes(api, slug),
    refetchInterval: ({ state }) =>
      state.error && !isLinkGone(state.error) ? RETRY_INTERVAL_MS : false,
  });
  const athletes = isLinkGone(error) ? undefined : data;
  const isLoaded = athletes !== undefined;

  useEffect(() => {
    if (!isLoaded) return undefined;
    return subscribeToRoster(api, slug, { onChange: refetch, onConnectionChange: setIsConnected });
  }, [api, slug, isLoaded, refetch]);

  return { athletes, error, isLive: isConnected && !error, retryFetch: () => refetch() };
}
