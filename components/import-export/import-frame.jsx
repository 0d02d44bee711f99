import { navigateBack } from '../../services/navigation.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { Button } from '../shared/button.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';

export function ImportFrame(screenProps) {
  return <Screen title="Import preview" leading={<BackButton />} {...screenProps} />;
}

export function ImportRejection({ message }) {
  return (
    <ImportFrame>
      <ScreenBody>
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title="Can’t import this"
          message={`${message} Your roster is unchanged.`}
        >
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      </ScreenBody>
    </ImportFrame>
  );
}
