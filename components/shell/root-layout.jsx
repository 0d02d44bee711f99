import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useAppReady } from '../../hooks/use-app-ready.js';
import { useConditionsRefresh } from '../../hooks/use-conditions-refresh.js';
import { AppProviders } from '../../providers/app-providers.jsx';
import { useOverlayStore } from '../../store/overlay-store.js';
import { ConfirmationDialog } from '../feedback/confirmation-dialog.jsx';
import { ToastHost } from '../feedback/toast-host.jsx';

function RootStack() {
  const hasOverlay = useOverlayStore((state) => state.overlayCount > 0);
  useConditionsRefresh();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <View
      className="flex-1"
      collapsable={false}
      accessibilityElementsHidden={hasOverlay}
      importantForAccessibility={hasOverlay ? 'no-hide-descendants' : 'auto'}
    >
      <Stack screenOptions={{ headerShown: false }} />
    </View>
  );
}

export function RootLayout() {
  const isReady = useAppReady();
  if (!isReady) return null;

  return (
    <AppProviders>
      <RootStack />
      <ConfirmationDialog />
      <ToastHost />
    </AppProviders>
  );
}
