import { useSyncExternalStore } from 'react';

import { useApp } from './useApp';

export function useIsKeyboardOpen(): boolean {
  const { softKeyboard } = useApp();
  return useSyncExternalStore(softKeyboard.onChange, softKeyboard.isOpen);
}
