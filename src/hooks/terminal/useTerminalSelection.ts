import { clamp } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import type { GridPosition } from '@/lib/grid/geometry';
import {
  comparePositions,
  findWordRange,
  getBufferRange,
  type GridRange,
  readRangeText,
} from '@/lib/terminal/bufferText';
import type { Emulator } from '@/lib/terminal/Emulator';

import { useAppStore } from '../useApp';
import { useFrame } from './useFrame';

export interface TerminalSelection {
  range: GridRange | null;
  selectWord: (position: GridPosition) => void;
  selectAll: () => void;
  moveEdge: (edge: keyof GridRange, position: GridPosition) => void;
  copySelection: () => void;
  clearSelection: () => void;
}

function shiftRange({ start, end }: GridRange, rowOffset: number): GridRange {
  return {
    start: { row: Math.max(0, start.row + rowOffset), column: start.column },
    end: { row: end.row + rowOffset, column: end.column },
  };
}

/** A selection that stays on its text while old rows leave the scrollback. */
export function useTerminalSelection(emulator: Emulator): TerminalSelection {
  const reportError = useAppStore('feedback', (state) => state.reportError);
  const [stableRange, setStableRange] = useState<GridRange | null>(null);
  const trimmedRowCount = useFrame(emulator, (frame) => (stableRange ? frame.trimmedRowCount : 0));
  const isInBuffer = stableRange !== null && stableRange.end.row >= trimmedRowCount;
  const range = isInBuffer ? shiftRange(stableRange, -trimmedRowCount) : null;

  function setRange(newRange: GridRange): void {
    setStableRange(shiftRange(newRange, emulator.getFrame().trimmedRowCount));
  }

  return {
    range,
    selectWord({ row, column }) {
      const rowRange = {
        start: { row, column: 0 },
        end: { row, column: emulator.getFrame().columnCount },
      };
      setRange(findWordRange(emulator.getBuffer(), { row, column }) ?? rowRange);
    },
    selectAll: () => setRange(getBufferRange(emulator.getBuffer())),
    moveEdge(edge, { row, column }) {
      if (range === null) return;
      const { rowCount, columnCount } = emulator.getFrame();
      const position = {
        row: clamp(row, 0, rowCount - 1),
        column: clamp(Math.round(column), 0, columnCount),
      };
      const movedRange = { ...range, [edge]: position };
      if (comparePositions(movedRange.start, movedRange.end) < 0) setRange(movedRange);
    },
    copySelection() {
      if (range === null) return;
      const text = readRangeText(emulator.getBuffer(), range);
      setStringAsync(text).catch((error: unknown) => reportError('Cannot copy', error));
      setStableRange(null);
    },
    clearSelection: () => setStableRange(null),
  };
}
