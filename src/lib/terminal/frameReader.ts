import type { IMarker, Terminal } from '@xterm/headless';

import type { GridPosition } from '../grid/geometry';

/** DECTCEM, which xterm's public API does not expose. */
const CURSOR_VISIBILITY_MODE = 25;

/** A snapshot of the buffer's state for rendering. Rows count from the oldest line. */
export interface TerminalFrame {
  rowCount: number;
  columnCount: number;
  /** Rows from this index on are the screen. */
  scrollbackRowCount: number;
  /** Rows dropped from the top so far. Adding it to a row index gives a stable line number. */
  trimmedRowCount: number;
  /** Null while the program hides the cursor. */
  cursor: GridPosition | null;
  isAlternateScreen: boolean;
  /** Differs in every frame. */
  revision: number;
  /** Changes only when the text at a scrollback row's index may have changed. */
  scrollbackRevision: number;
}

function trackCursorVisibility(terminal: Terminal): () => boolean {
  let isVisible = true;
  for (const final of ['h', 'l']) {
    terminal.parser.registerCsiHandler({ prefix: '?', final }, (modes) => {
      if (modes.includes(CURSOR_VISIBILITY_MODE)) isVisible = final === 'h';
      return false;
    });
  }
  terminal.parser.registerEscHandler({ final: 'c' }, () => {
    isVisible = true;
    return false;
  });
  return () => isVisible;
}

/** Returns a function that counts the rows dropped from the scrollback since its last call. */
function trackTrimmedRows(terminal: Terminal): () => number {
  let marker: IMarker | undefined;
  let markedRowIndex = -1;
  // A full reset replaces the buffer without disposing its markers.
  terminal.parser.registerEscHandler({ final: 'c' }, () => {
    marker?.dispose();
    return false;
  });
  return () => {
    // A marker follows its row, and moves to -1 when that row is dropped.
    const trimmedRowCount = markedRowIndex - (marker?.line ?? -1);
    const { baseY, cursorY } = terminal.buffer.active;
    marker?.dispose();
    marker = baseY > 0 ? terminal.registerMarker(-cursorY - 1) : undefined;
    markedRowIndex = marker?.line ?? -1;
    return trimmedRowCount;
  };
}

/** Returns a function that describes the buffer, and how it changed since the last call. */
export function createFrameReader(terminal: Terminal): () => TerminalFrame {
  const isCursorVisible = trackCursorVisibility(terminal);
  const countTrimmedRows = trackTrimmedRows(terminal);
  let revision = 0;
  let scrollbackRevision = 0;
  let trimmedRowCount = 0;
  let wasResized = false;
  terminal.onResize(() => (wasResized = true));

  return () => {
    const { length, baseY, cursorX, cursorY, type } = terminal.buffer.active;
    const newlyTrimmedRowCount = countTrimmedRows();
    revision++;
    trimmedRowCount += newlyTrimmedRowCount;
    if (wasResized || newlyTrimmedRowCount !== 0) scrollbackRevision = revision;
    wasResized = false;

    const cursor = { row: baseY + cursorY, column: Math.min(cursorX, terminal.cols - 1) };
    return {
      rowCount: length,
      columnCount: terminal.cols,
      scrollbackRowCount: baseY,
      trimmedRowCount,
      cursor: isCursorVisible() ? cursor : null,
      isAlternateScreen: type === 'alternate',
      revision,
      scrollbackRevision,
    };
  };
}
