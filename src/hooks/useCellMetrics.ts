import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { create } from 'zustand';

import type { CellMetrics } from '@/lib/grid/geometry';

/** The nominal advance of IBM Plex Mono. It is used until `CellProbe` has measured the real one. */
const CELL_WIDTH_EM = 0.6;
const ROW_HEIGHT_EM = 22 / 14;

const useCellWidthsByFontSize = create<Record<number, number>>(() => ({}));

export function recordCellWidth(fontSize: number, cellWidth: number): void {
  useCellWidthsByFontSize.setState({ [fontSize]: cellWidth });
}

export function useCellMetrics(fontSize: number): CellMetrics {
  const cellWidth = useCellWidthsByFontSize(
    (widths) => widths[fontSize] ?? fontSize * CELL_WIDTH_EM,
  );
  // A whole number of pixels, so that rounding does not add up over thousands of rows.
  const rowHeight = PixelRatio.roundToNearestPixel(Math.round(fontSize * ROW_HEIGHT_EM));
  return useMemo(() => ({ fontSize, cellWidth, rowHeight }), [fontSize, cellWidth, rowHeight]);
}
