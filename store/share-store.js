import { router } from 'expo-router';
import { create } from 'zustand';

/** Holds the card that Share Preview shows, which is too large and too private for a URL. */
export const useShareStore = create(() => ({ card: null }));

/** @param {import('../services/api-types').components['schemas']['CardRequest']} card */
export function openSharePreview(card) {
  useShareStore.setState({ card });
  router.navigate('/share');
}
