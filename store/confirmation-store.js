import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ request: null }));

/**
 * Opens the app's confirmation dialog. Resolves to whether the user confirmed.
 *
 * @param {{ title: string, message: string, confirmLabel: string, cancelLabel?: string,
 *   isDestructive?: boolean }} options
 */
export function requestConfirmation(options) {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...options, resolve } });
  });
}

export function resolveConfirmation(isConfirmed) {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}
