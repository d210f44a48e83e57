import { createSimulatedHardwareKeyboard } from '@dev/simulatedHardwareKeyboard';
import type { HardwareKeyboardModule } from '@modules/keyboard-input/src/HardwareKeyboardModule';

/** The stand-in for HardwareKeyboardModule.kt. */
export function createHardwareKeyboard(isConnected: boolean) {
  const keyboard = createSimulatedHardwareKeyboard(isConnected);
  const expoModule: HardwareKeyboardModule = {
    isConnected: keyboard.isConnected,
    setCapturedShortcuts(shortcuts) {
      keyboard.setCapturedShortcuts(shortcuts);
      return Promise.resolve();
    },
    addListener: (_eventName, listener) => ({
      remove: keyboard.onShortcut((shortcut) => listener({ shortcut })),
    }),
  };
  return { expoModule, pressShortcut: keyboard.pressShortcut };
}
