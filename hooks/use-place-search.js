import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { normalizeLine } from '../domain/text.js';
import { useApi } from '../providers/services-provider.jsx';
import { searchPlaces } from '../services/places.js';

const DEBOUNCE_MS = 200;

/** Searches for `text` as it is typed. `places` is undefined until the first result. */
export function usePlaceSearch(text) {
  const api = useApi();
  const [query] = useDebounce(normalizeLine(text), DEBOUNCE_MS);
  const { data, isError, refetch } = useQuery({
    queryKey: ['places', query],
    queryFn: () => searchPlaces(api, query),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return { places: data, isError, retrySearch: () => refetch() };
}
