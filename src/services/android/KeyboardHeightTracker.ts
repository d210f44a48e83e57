import { createEmitter } from '@/lib/emitter';

import type { SoftKeyboardService } from '../SoftKeyboardService';

/** Keeps the keyboard's height from events, since no library lets JavaScript query it. */
interface KeyboardHeightTracker {
  service: SoftKeyboardService;
  /** Without `height`, the keyboard has the height that it had when it was last open. */
  recordShow: (height?: number) => void;
  recordHide: () => void;
}

export function createKeyboardHeightTracker(): KeyboardHeightTracker {
  const heightChanged = createEmitter();
  let currentHeight = 0;
  let lastOpenHeight = 0;
  let listenerCount = 0;

  function setHeight(height: number): void {
    if (height === currentHeight) return;
    currentHeight = height;
    heightChanged.emitEvent();
  }

  return {
    service: {
      getHeight: () => currentHeight,
      onHeightChange(listener) {
        const unsubscribe = heightChanged.subscribe(listener);
        listenerCount++;
        return () => {
          unsubscribe();
          listenerCount--;
          // A destroyed activity unmounts every listener, and closes the keyboard with no event.
          if (listenerCount === 0) setHeight(0);
        };
      },
    },
    recordShow(height = lastOpenHeight) {
      lastOpenHeight = height;
      setHeight(height);
    },
    recordHide: () => setHeight(0),
  };
}
