import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { tv } from 'tailwind-variants';

import { useInterval } from '@/hooks/useInterval';
import {
  type CellMetrics,
  getCellRectangle,
  getPositionAtPoint,
  type GridPosition,
  type Point,
} from '@/lib/grid/geometry';

interface SelectionHandleProps {
  side: 'start' | 'end' | 'cursor';
  position: GridPosition;
  metrics: CellMetrics;
  accessibilityLabel: string;
  getScrollPosition: () => Point;
  onDragStart?: () => void;
  /** Repeats while the handle is held, so scrolling `position` into view gives auto-scroll. */
  onDrag: (position: GridPosition) => void;
  onDragEnd?: () => void;
  /** Without this, a tap goes to the text under the handle. */
  onTap?: () => void;
}

export const HANDLE_TARGET_SIZE = 44;
const DRAG_INTERVAL_MS = 40;
/** Less than a scroll view's touch slop of 8 dp, so that the handle takes the drag first. */
const MIN_DRAG_DISTANCE = 3;
/** Shorter than a long press on the text, so that holding the handle never opens the menu. */
const LONG_PRESS_DURATION_MS = 250;
const MAX_TAP_DISTANCE = 8;
/** The second tap of a double tap on the text may land this far inside the handle's top edge. */
const DOUBLE_TAP_MARGIN = 6;

/** A teardrop shape whose square corner is at the middle of the touch target's top edge. */
const dropStyles = tv({
  base: 'absolute size-5 rounded-[10px] bg-accent',
  variants: {
    side: {
      start: 'left-0.5 rounded-tr-none',
      end: 'right-0.5 rounded-tl-none',
      cursor: 'top-1 left-3 rotate-45 rounded-tl-none',
    },
  },
});

export function SelectionHandle({
  side,
  position,
  metrics,
  accessibilityLabel,
  getScrollPosition,
  onDragStart,
  onDrag,
  onDragEnd,
  onTap,
}: SelectionHandleProps): ReactNode {
  const [isDragging, setIsDragging] = useState(false);
  const touchRef = useRef<Point>({ x: 0, y: 0 });
  /** From the touch to the middle of the handle's row, which stays visible above the finger. */
  const touchOffsetRef = useRef<Point>({ x: 0, y: 0 });
  const { left, top, height } = getCellRectangle(position, metrics);

  function getScrolledTouch(): Point {
    const scrollPosition = getScrollPosition();
    return { x: touchRef.current.x + scrollPosition.x, y: touchRef.current.y + scrollPosition.y };
  }

  function reportDrag(): void {
    const { x, y } = getScrolledTouch();
    const touchOffset = touchOffsetRef.current;
    onDrag(getPositionAtPoint({ x: x + touchOffset.x, y: y + touchOffset.y }, metrics));
  }

  useInterval(isDragging, DRAG_INTERVAL_MS, reportDrag);

  const pan = Gesture.Pan()
    .withTestId(`${side}-handle-drag`)
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ absoluteX, absoluteY }) => {
      touchRef.current = { x: absoluteX, y: absoluteY };
      const { x, y } = getScrolledTouch();
      touchOffsetRef.current = { x: left - x, y: top + height / 2 - y };
    })
    .onStart(() => {
      setIsDragging(true);
      onDragStart?.();
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      touchRef.current = { x: absoluteX, y: absoluteY };
    })
    .onEnd(() => {
      setIsDragging(false);
      reportDrag();
      onDragEnd?.();
    });
  const longPress = Gesture.LongPress().runOnJS(true).minDuration(LONG_PRESS_DURATION_MS);
  const tap = Gesture.Tap()
    .withTestId(`${side}-handle-tap`)
    .runOnJS(true)
    .enabled(onTap !== undefined)
    .hitSlop({ top: -DOUBLE_TAP_MARGIN })
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => onTap?.());

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, longPress, tap)}>
      <View
        collapsable={false}
        aria-label={accessibilityLabel}
        className="absolute size-11"
        style={{ left: left - HANDLE_TARGET_SIZE / 2, top: top + height }}
      >
        <View className={dropStyles({ side })} />
      </View>
    </GestureDetector>
  );
}
