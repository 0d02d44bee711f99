import { router } from 'expo-router';
import { EmptyState } from '../feedback/empty-state.jsx';
import { SkeletonRows } from '../feedback/skeleton-rows.jsx';
import { Button } from '../shared/button.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';

/** Stands in for a screen whose sessions are loading or no longer exist. */
export function MissingSessionScreen({ title, isLoading }) {
  return (
    <Screen title={title} leading={<BackButton />}>
      <ScreenBody>
        {isLoading ? (
          <SkeletonRows label="Loading" rowCount={4} />
        ) : (
          <EmptyState
            icon="history"
            tone="muted"
            title="Session not found"
            message="It may have been deleted."
          >
            <Button label="Open history" onPress={() => router.replace('/history')} />
          </EmptyState>
        )}
      </ScreenBody>
    </Screen>
  );
}
