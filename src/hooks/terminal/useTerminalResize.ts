import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { CellMetrics } from '@/lib/grid/geometry';
import type { PtySize } from '@/services/ProcessService';

/** Reflowing a full scrollback takes several frames, so it waits until the layout has settled. */
const RESIZE_DELAY_MS = 80;

export const TERMINAL_MARGINS = { marginHorizontal: 8, marginTop: 4 };

/** Returns an `onLayout` handler that reports how many cells fit in the view plus `extraHeight`. */
export function useTerminalResize(
  metrics: CellMetrics,
  onResize: (size: PtySize) => void,
  extraHeight = 0,
): (event: LayoutChangeEvent) => void {
  const { marginHorizontal, marginTop } = TERMINAL_MARGINS;
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const columnCount = Math.floor((width - 2 * marginHorizontal) / metrics.cellWidth);
  const rowCount = Math.floor((height + extraHeight - marginTop) / metrics.rowHeight);

  useEffect(() => {
    if (columnCount <= 0 || rowCount <= 0) return undefined;
    const timer = setTimeout(() => onResize({ columnCount, rowCount }), RESIZE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [columnCount, rowCount, onResize]);

  return ({ nativeEvent }) => setLayout(nativeEvent.layout);
}
