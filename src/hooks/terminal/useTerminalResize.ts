import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { CellMetrics } from '@/lib/grid/geometry';

import { useAppStore } from '../useApp';

/** Reflowing a full scrollback takes several frames, so it waits until the layout has settled. */
const RESIZE_DELAY_MS = 80;

/** Returns the `onLayout` handler that fits every session to the view. */
export function useTerminalResize(metrics: CellMetrics): (event: LayoutChangeEvent) => void {
  const resizeSessions = useAppStore('terminal', (state) => state.resizeSessions);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const columnCount = Math.floor(width / metrics.cellWidth);
  const rowCount = Math.floor(height / metrics.rowHeight);

  useEffect(() => {
    if (columnCount === 0 || rowCount === 0) return undefined;
    const timer = setTimeout(() => resizeSessions({ columnCount, rowCount }), RESIZE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [columnCount, rowCount, resizeSessions]);

  return ({ nativeEvent }) => setLayout(nativeEvent.layout);
}
