import { useEffect } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { resolveConfirmation, useConfirmationStore } from '../../store/confirmation-store.js';
import { useOverlayRegistration } from '../../store/overlay-store.js';
import { AppText } from '../shared/app-text.jsx';
import { Button } from '../shared/button.jsx';
import { ButtonRow } from '../shared/button-row.jsx';
import { Overlay } from '../shared/overlay.jsx';

const MAX_WIDTH = 400;

function OpenDialog({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) {
  const { width, height } = useWindowDimensions();
  // In pixels, because on iOS Paper resolves percentages against a view of its own.
  const containerStyle = {
    alignSelf: 'center',
    width: Math.min(MAX_WIDTH, width * 0.88),
    maxHeight: height * 0.8,
    borderRadius: 24,
  };
  useOverlayRegistration(true);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay>
      <Modal
        visible
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={containerStyle}
        onDismiss={() => resolveConfirmation(false)}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          className="grow-0 rounded-[24px] border border-border bg-card"
          contentContainerClassName="gap-2 p-5"
        >
          <AppText variant="title" headingLevel={1}>
            {title}
          </AppText>
          <AppText tone="muted" className="pb-3">
            {message}
          </AppText>
          <ButtonRow>
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={() => resolveConfirmation(false)}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveConfirmation(true)}
            />
          </ButtonRow>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

/** Draws `requestConfirmation`. Its portal mounts on demand, so it is above any open sheet. */
export function ConfirmationDialog() {
  const request = useConfirmationStore((state) => state.request);
  return request && <OpenDialog {...request} />;
}
