import { useEffect } from 'react';
import { create } from 'zustand';

/** Counts open sheets and dialogs, so that the screen behind them can be hidden from screen readers. */
export const useOverlayStore = create(() => ({ overlayCount: 0 }));

function changeOverlayCount(difference) {
  useOverlayStore.setState(({ overlayCount }) => ({ overlayCount: overlayCount + difference }));
}

export function useOverlayRegistration(isOpen) {
  useEffect(() => {
    if (!isOpen) return undefined;
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, [isOpen]);
}
