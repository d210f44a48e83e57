import { requireHardwareKeyboardModule } from '@modules/keyboard-input/src/HardwareKeyboardModule';

import type { HardwareKeyboardService } from '../HardwareKeyboardService';

export function createAndroidHardwareKeyboardService(): HardwareKeyboardService {
  const keyboardModule = requireHardwareKeyboardModule();
  return {
    isConnected: () => keyboardModule.isConnected(),
    setCapturedShortcuts: (shortcuts) => void keyboardModule.setCapturedShortcuts(shortcuts),
    onShortcut(listener) {
      const subscription = keyboardModule.addListener('onShortcut', ({ shortcut }) =>
        listener(shortcut),
      );
      return () => subscription.remove();
    },
  };
}
