import type { IMarker, Terminal } from '@xterm/headless';

/** Parameters of Erase in Display. */
const ERASE_BELOW = 0;
const ERASE_SCREEN = 2;

/** The rows that were printed in a previous working directory of the shell. */
interface DirectorySpan {
  directory: string;
  /** Follows its row through scrolling and reflow, and is disposed with that row. */
  lastRowMarker: IMarker;
}

/** Tracks the working directory in which each row was printed. */
interface RowDirectories {
  /** Assigns `directory` to the cursor's row and the rows after it. */
  setDirectory: (directory: string) => void;
  /** Undefined before the first `setDirectory`. */
  getRowDirectory: (row: number) => string | undefined;
}

export function trackRowDirectories(terminal: Terminal): RowDirectories {
  /** Oldest first. */
  let spans: DirectorySpan[] = [];
  let currentDirectory: string | undefined;

  function getCursorRow(): number {
    return terminal.buffer.active.baseY + terminal.buffer.active.cursorY;
  }

  function markRow(row: number): IMarker | undefined {
    return terminal.registerMarker(row - getCursorRow());
  }

  /** Erasing a row disposes its marker, although the span's rows in the scrollback remain. */
  function endSpansAbove(firstErasedRow: number): void {
    for (const span of spans) {
      if (span.lastRowMarker.line < firstErasedRow) continue;
      span.lastRowMarker = markRow(firstErasedRow - 1) ?? span.lastRowMarker;
    }
  }

  terminal.parser.registerCsiHandler({ final: 'J' }, ([mode]) => {
    if (mode === ERASE_BELOW) endSpansAbove(getCursorRow());
    if (mode === ERASE_SCREEN) endSpansAbove(terminal.buffer.active.baseY);
    return false;
  });
  // A full reset replaces the buffer without disposing its markers.
  terminal.parser.registerEscHandler({ final: 'c' }, () => {
    spans = [];
    return false;
  });

  return {
    setDirectory(directory) {
      if (currentDirectory !== undefined && currentDirectory !== directory) {
        const lastRowMarker = markRow(getCursorRow() - 1);
        spans = spans.filter((span) => !span.lastRowMarker.isDisposed);
        if (lastRowMarker !== undefined) spans.push({ directory: currentDirectory, lastRowMarker });
      }
      currentDirectory = directory;
    },
    getRowDirectory(row) {
      // A full-screen program has a buffer of its own, in which no row can be marked.
      if (terminal.buffer.active.type === 'alternate') return currentDirectory;
      return spans.find((span) => row <= span.lastRowMarker.line)?.directory ?? currentDirectory;
    },
  };
}
