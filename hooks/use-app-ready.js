import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { hydrateStores } from '../store/hydrate-stores.js';
import { FONT_ASSETS } from '../theme/fonts.js';
import { IconSet } from '../theme/icon-set.js';

/** Loads the fonts and the stored state. A font error does not block the app. */
export function useAppReady() {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...IconSet.font });
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    hydrateStores().then(() => setIsHydrated(true));
  }, []);

  return isHydrated && (areFontsLoaded || Boolean(fontError));
}
