import type { GridPosition } from '@/lib/grid/geometry';
import { createEmulator, type Emulator } from '@/lib/terminal/Emulator';
import { encodeKey, encodePaste, type KeyPress } from '@/lib/terminal/keyEncoding';
import { encodeMouseAction, type MouseAction } from '@/lib/terminal/mouseEncoding';
import type { ShellReport } from '@/lib/terminal/shellIntegration';
import { encodeUtf8 } from '@/lib/utf8';
import type { PtySize } from '@/services/ProcessService';

import type { RunningProcess } from '../process/RunningProcess';

/** The size for a phone in portrait, used until the view reports its layout. */
export const INITIAL_PTY_SIZE: PtySize = { columnCount: 46, rowCount: 24 };

/** An emulator, and the input of the process that it shows. */
export interface PtyScreen {
  emulator: Emulator;
  sendKeys: (keys: readonly KeyPress[]) => void;
  pasteText: (text: string) => void;
  /** Returns false when the program takes no mouse events, or `position` is in the scrollback. */
  sendMouseAction: (action: MouseAction, position: GridPosition) => boolean;
  resizeScreen: (size: PtySize) => void;
}

export function createPtyScreen(
  getProcess: () => RunningProcess,
  size: PtySize,
  onShellReport?: (report: ShellReport) => void,
): PtyScreen {
  const sendText = (text: string): void => getProcess().write(encodeUtf8(text));
  const emulator = createEmulator({
    size,
    onShellReport,
    onResponse: sendText,
    onBackpressureChange: (shouldPause) =>
      shouldPause ? getProcess().pauseOutput() : getProcess().resumeOutput(),
  });

  return {
    emulator,
    sendKeys(keys) {
      const { applicationCursorKeysMode } = emulator.getModes();
      sendText(keys.map((key) => encodeKey(key, applicationCursorKeysMode)).join(''));
    },
    pasteText: (text) => sendText(encodePaste(text, emulator.getModes().bracketedPasteMode)),
    sendMouseAction(action, position) {
      const protocol = emulator.getMouseProtocol();
      const { scrollbackRowCount, columnCount } = emulator.getFrame();
      const row = position.row - scrollbackRowCount;
      if (protocol === null || row < 0) return false;
      const column = Math.max(0, Math.min(position.column, columnCount - 1));
      getProcess().write(encodeMouseAction(action, { row, column }, protocol));
      return true;
    },
    resizeScreen(newSize) {
      emulator.resizeScreen(newSize);
      getProcess().resizePty(newSize);
    },
  };
}
