import { configure, useNetInfo } from '@react-native-community/netinfo';

// The reachability check polls a third-party address. The app contacts only its own server.
configure({ reachabilityShouldRun: () => false });

export function useIsOffline() {
  return useNetInfo().isConnected === false;
}
