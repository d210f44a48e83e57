import { createEmitter } from '@/lib/emitter';
import type { HardwareKeyboardService } from '@/services/HardwareKeyboardService';

export interface SimulatedHardwareKeyboard extends HardwareKeyboardService {
  /** Returns whether the app has captured `shortcut`. */
  pressShortcut: (shortcut: string) => boolean;
}

/** The stand-in for ShortcutCapture.kt. */
export function createSimulatedHardwareKeyboard(isConnected: boolean): SimulatedHardwareKeyboard {
  const shortcutPressed = createEmitter<string>();
  let capturedShortcuts: readonly string[] = [];
  return {
    isConnected: () => isConnected,
    setCapturedShortcuts(shortcuts) {
      capturedShortcuts = shortcuts;
    },
    onShortcut: shortcutPressed.subscribe,
    pressShortcut(shortcut) {
      const isCaptured = capturedShortcuts.includes(shortcut);
      if (isCaptured) shortcutPressed.emitEvent(shortcut);
      return isCaptured;
    },
  };
}
