import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { requestConfirmation } from '../store/confirmation-store.js';

export function confirmDiscard() {
  return requestConfirmation({
    title: 'Discard changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Asks for confirmation before a stack screen with unsaved edits is removed, by any back action.
 * Returns a function that disables the guard, to call after saving and before navigating.
 */
export function useDiscardGuard(hasUnsavedEdits) {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
