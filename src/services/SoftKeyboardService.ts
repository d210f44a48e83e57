import type { Unsubscribe } from '@/lib/emitter';

export interface SoftKeyboardService {
  /** The height in dp from the bottom of the window, or 0 while the keyboard is closed. */
  getHeight: () => number;
  onHeightChange: (listener: () => void) => Unsubscribe;
}
