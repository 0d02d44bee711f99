import { router } from 'expo-router';
import { EmptyState } from '../feedback/empty-state.jsx';
import { Button } from '../shared/button.jsx';
import { Screen, ScreenBody } from './screen.jsx';

export function NotFoundScreen() {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon="map-marker-question-outline"
          title="Page not found"
          message="That link doesn’t lead anywhere in Dewsplit."
        >
          <Button label="Go to Paces" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
