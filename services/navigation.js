import { router } from 'expo-router';

/** Returns to the previous screen, or to Paces if the app was opened on the current one. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
