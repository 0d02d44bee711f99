import { PortalProvider } from '@gorhom/portal';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from './theme-provider.jsx';

/** A request fails once and promptly; the screen then offers a retry. */
const REQUEST_OPTIONS = { retry: false, networkMode: 'always' };

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { ...REQUEST_OPTIONS, refetchOnWindowFocus: false },
      mutations: REQUEST_OPTIONS,
    },
  });
}

export function AppProviders({ children }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <PortalProvider>{children}</PortalProvider>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
