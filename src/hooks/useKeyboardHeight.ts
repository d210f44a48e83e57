import { useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from './useApp';

/**
 * The height that the soft keyboard takes from the window. Screens already end above it. A floating
 * keyboard takes none, so `useIsKeyboardOpen` tells whether the user is typing.
 */
export function useKeyboardHeight(): number {
  const { softKeyboard } = useApp();
  const insets = useSafeAreaInsets();
  return useSyncExternalStore(softKeyboard.onChange, () => softKeyboard.getHeight(insets.bottom));
}
