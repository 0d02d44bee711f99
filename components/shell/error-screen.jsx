import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppProviders } from '../../providers/app-providers.jsx';
import { EmptyState } from '../feedback/empty-state.jsx';
import { Button } from '../shared/button.jsx';
import { Screen, ScreenBody } from './screen.jsx';

/** Replaces the root layout after a render error, so it mounts its own providers. */
export function ErrorScreen({ retry }) {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <AppProviders>
      <Screen>
        <ScreenBody>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="Something went wrong"
            message="What you saved is still on this phone."
          >
            <Button label="Try again" onPress={retry} />
          </EmptyState>
        </ScreenBody>
      </Screen>
    </AppProviders>
  );
}
