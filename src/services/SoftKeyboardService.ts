import type { Unsubscribe } from '@/lib/emitter';

export interface SoftKeyboardService {
  isOpen: () => boolean;
  /**
   * The height in dp from the bottom of the window, or 0 for a closed or floating keyboard.
   * `navigationBarHeight` is added to a height that the platform reported without that bar.
   */
  getHeight: (navigationBarHeight: number) => number;
  onChange: (listener: () => void) => Unsubscribe;
}
