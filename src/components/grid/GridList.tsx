import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { range } from 'es-toolkit';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useScrollRequest } from '@/hooks/useScrollRequest';
import type { CellMetrics } from '@/lib/grid/geometry';

import { CellProbe } from './CellProbe';

export interface GridListHandle {
  /** May be called before the rows at `y` have been rendered. */
  scrollTo: (y: number) => void;
  getScrollOffset: () => number;
}

interface GridListProps {
  ref?: Ref<GridListHandle>;
  rowCount: number;
  metrics: CellMetrics;
  /** Keep it stable and let each row subscribe to its data: a new function renders every row. */
  renderRow: (rowIndex: number) => ReactNode;
  /** Drawn behind the rows, in their coordinates. */
  underlay?: ReactElement;
  /** Drawn over the rows, in their coordinates. */
  overlay?: ReactElement;
  paddingBottom?: number;
  /** How far rows are mounted beyond each end of the screen, in dp. */
  drawDistance?: number;
  onScroll?: (y: number) => void;
  onScrollBeginDrag?: () => void;
}

/**
 * FlashList assumes 200 dp per row until it has measured five. It gets these blank rows first, so
 * that it lays out the real ones at their exact height.
 */
const CALIBRATION_ROWS = range(-6, 0);
const DISABLED = { disabled: true };
/** FlashList's default. It must be explicit: passing undefined keeps the previous value. */
const DEFAULT_DRAW_DISTANCE = 250;
/** A row in the recycle pool stays mounted, and so re-renders whenever its data changes. */
const MAX_POOLED_ROW_COUNT = 2;

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

/** Copying a prepared array takes a small fraction of the time that filling a new one does. */
function useRowIndexes(rowCount: number): number[] {
  const capacity = 2 ** Math.ceil(Math.log2(rowCount + 1));
  const allIndexes = useMemo(() => range(capacity), [capacity]);
  return useMemo(() => allIndexes.slice(0, rowCount), [allIndexes, rowCount]);
}

/** A virtualized list of equally high rows. It returns to the top when that height changes. */
export function GridList({
  ref,
  rowCount,
  metrics: { fontSize, rowHeight },
  renderRow,
  underlay,
  overlay,
  paddingBottom,
  drawDistance = DEFAULT_DRAW_DISTANCE,
  onScroll,
  onScrollBeginDrag,
}: GridListProps): ReactNode {
  const listRef = useRef<FlashListRef<number>>(null);
  const [calibratedHeight, setCalibratedHeight] = useState<number | null>(null);
  const rowIndexes = useRowIndexes(rowCount);
  const scrollRequest = useScrollRequest(
    useCallback((offset) => listRef.current?.scrollToOffset({ offset, animated: false }), []),
  );
  useImperativeHandle(ref, () => scrollRequest, [scrollRequest]);

  const renderItem = useCallback(
    ({ item: rowIndex }: ListRenderItemInfo<number>) => (
      <View style={{ height: rowHeight }}>{rowIndex >= 0 && renderRow(rowIndex)}</View>
    ),
    [renderRow, rowHeight],
  );

  return (
    <>
      <CellProbe fontSize={fontSize} />
      <FlashList
        key={rowHeight}
        ref={listRef}
        data={calibratedHeight === rowHeight ? rowIndexes : CALIBRATION_ROWS}
        renderItem={renderItem}
        drawDistance={drawDistance}
        maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
        ListHeaderComponent={underlay}
        ListHeaderComponentStyle={styles.layer}
        ListFooterComponent={overlay}
        ListFooterComponentStyle={styles.layer}
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={DISABLED}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onLoad={() => setCalibratedHeight(rowHeight)}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrollRequest.recordScrollOffset(contentOffset.y);
          onScroll?.(contentOffset.y);
        }}
        onScrollBeginDrag={() => {
          scrollRequest.cancelScroll();
          onScrollBeginDrag?.();
        }}
      />
    </>
  );
}
