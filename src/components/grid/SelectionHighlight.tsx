import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type CellMetrics, getRangeRectangles, type GridPosition } from '@/lib/grid/geometry';

interface SelectionHighlightProps {
  start: GridPosition;
  end: GridPosition;
  /** The width of the grid, to which every row but the last is filled. */
  columnCount: number;
  metrics: CellMetrics;
}

export function SelectionHighlight({
  start,
  end,
  columnCount,
  metrics,
}: SelectionHighlightProps): ReactNode {
  return getRangeRectangles(start, end, columnCount, metrics).map((rectangle, index) => (
    <View key={index} pointerEvents="none" className="absolute bg-selection" style={rectangle} />
  ));
}
