import type { Unsubscribe } from '@/lib/emitter';

/** The keys of the main window while no `KeyboardInput` has the focus. */
export interface HardwareKeyboardService {
  isConnected: () => boolean;
  /** Captured shortcuts are delivered to `onShortcut` instead of the focused view. */
  setCapturedShortcuts: (shortcuts: readonly string[]) => void;
  onShortcut: (listener: (shortcut: string) => void) => Unsubscribe;
}
