import { useSyncExternalStore } from 'react';

import { useApp } from './useApp';

/** Returns 0 while the soft keyboard is closed. Screens already end above the keyboard. */
export function useKeyboardHeight(): number {
  const { softKeyboard } = useApp();
  return useSyncExternalStore(softKeyboard.onHeightChange, softKeyboard.getHeight);
}
