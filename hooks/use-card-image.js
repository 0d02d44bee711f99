import { useQuery } from '@tanstack/react-query';
import { useApi, useDevice } from '../providers/services-provider.jsx';
import { fetchCardImage } from '../services/cards.js';
import { useIsOffline } from './use-is-offline.js';

/** Has the server draw `card`. `image` is `{ file, aspectRatio }` once it has arrived. */
export function useCardImage(card) {
  const api = useApi();
  const { files } = useDevice();
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey: ['card', card],
    enabled: !isOffline,
    staleTime: Infinity,
    gcTime: 0,
    async queryFn() {
      const { bytes, aspectRatio } = await fetchCardImage(api, card);
      const name = `dewsplit-${card.type}.png`;
      return {
        aspectRatio,
        file: await files.writeTemporaryFile({ name, mimeType: 'image/png', content: bytes }),
      };
    },
  });

  const hasFailed = !query.data && (isOffline || query.isError);
  return { image: query.data, hasFailed, isOffline, retryFetch: () => query.refetch() };
}
