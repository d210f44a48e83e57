import { clamp } from 'es-toolkit';

import type { Point, Rectangle } from '@/lib/grid/geometry';

import type { Size } from './windowLayout';

const EDGE_MARGIN = 8;

/** Keeps the popover off a 44 dp control that was tapped near its center. */
const ANCHOR_GAP = 28;

/**
 * The height of a title and four rows. With less space on either side, a popover covers its anchor.
 */
const MIN_HEIGHT = 280;

/** Leaves the top bar and the tabs visible. */
const UNANCHORED_TOP = 104;

/** Places a popover below or above `anchor`, or with none at the top center of `frame`. */
export function getPopoverBounds(anchor: Point | null, maxSize: Size, frame: Size): Rectangle {
  const { x, y } = anchor ?? { x: frame.width / 2, y: UNANCHORED_TOP - ANCHOR_GAP };
  const heightAbove = y - ANCHOR_GAP - EDGE_MARGIN;
  const heightBelow = frame.height - y - ANCHOR_GAP - EDGE_MARGIN;
  const width = Math.min(maxSize.width, frame.width - 2 * EDGE_MARGIN);
  const height = Math.min(
    maxSize.height,
    Math.max(heightAbove, heightBelow, MIN_HEIGHT),
    frame.height - 2 * EDGE_MARGIN,
  );
  const isBelow = heightBelow >= Math.min(height, heightAbove);
  const top = isBelow ? y + ANCHOR_GAP : y - ANCHOR_GAP - height;
  return {
    left: clamp(x - width / 2, EDGE_MARGIN, frame.width - width - EDGE_MARGIN),
    top: clamp(top, EDGE_MARGIN, frame.height - height - EDGE_MARGIN),
    width,
    height,
  };
}
