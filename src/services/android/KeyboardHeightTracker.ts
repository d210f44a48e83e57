import { createEmitter } from '@/lib/emitter';

import type { SoftKeyboardService } from '../SoftKeyboardService';

interface HeightReport {
  height: number;
  includesNavigationBar: boolean;
}

/** Tracks the keyboard's state from events, since no library lets JavaScript query it. */
interface KeyboardHeightTracker {
  service: SoftKeyboardService;
  recordShow: (report: HeightReport) => void;
  recordHide: () => void;
}

export function createKeyboardHeightTracker(): KeyboardHeightTracker {
  const changes = createEmitter();
  /** Null while the keyboard is closed. */
  let currentReport: HeightReport | null = null;
  let listenerCount = 0;

  function setReport(report: HeightReport | null): void {
    currentReport = report;
    changes.emitEvent();
  }

  return {
    service: {
      isOpen: () => currentReport !== null,
      getHeight(navigationBarHeight) {
        if (currentReport === null) return 0;
        const { height, includesNavigationBar } = currentReport;
        if (includesNavigationBar) return height;
        return height > 0 ? height + navigationBarHeight : 0;
      },
      onChange(listener) {
        const unsubscribe = changes.subscribe(listener);
        listenerCount++;
        return () => {
          unsubscribe();
          listenerCount--;
          // A destroyed activity unmounts every listener, and closes the keyboard with no event.
          if (listenerCount === 0) setReport(null);
        };
      },
    },
    recordShow: setReport,
    recordHide: () => setReport(null),
  };
}
