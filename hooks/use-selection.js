import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { useBackHandler } from './use-back-handler.js';

/** A list's selection mode. `selectedIds` is null outside it, and Android's back action ends it. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const isFocused = useIsFocused();
  const endSelection = () => setSelectedIds(null);
  useBackHandler(isFocused && selectedIds !== null, endSelection);

  const toggleItem = useCallback(({ id }) => {
    setSelectedIds((ids) =>
      ids?.includes(id) ? ids.filter((otherId) => otherId !== id) : [...(ids ?? []), id],
    );
  }, []);

  const selectItems = (items) => setSelectedIds(items.map(({ id }) => id));

  return { selectedIds, selectItems, toggleItem, endSelection };
}
