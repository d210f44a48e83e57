import { sumBy } from 'es-toolkit';

import {
  getScrollAxis,
  type Insets,
  listAncestors,
  type NativeView,
  type Point,
  type Rect,
} from './NativeView';

export function containsPoint({ x, y, width, height }: Rect, point: Point): boolean {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function intersectRects(first: Rect, second: Rect): Rect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return { x, y, width: Math.max(0, right - x), height: Math.max(0, bottom - y) };
}

export function addHitSlop({ x, y, width, height }: Rect, hitSlop: number | Insets = 0): Rect {
  const getSlop = (edge: keyof Insets) =>
    typeof hitSlop === 'number' ? hitSlop : (hitSlop[edge] ?? 0);
  return {
    x: x - getSlop('left'),
    y: y - getSlop('top'),
    width: width + getSlop('left') + getSlop('right'),
    height: height + getSlop('top') + getSlop('bottom'),
  };
}

/** Returns the bounds of `view` in its window. Of the transforms, only translation counts. */
export function getWindowRect(view: NativeView): Rect {
  const ancestors = listAncestors(view);
  const rect = { ...view.frame, x: 0, y: 0 };
  for (const { frame, props } of [view, ...ancestors]) {
    rect.x += frame.x + sumBy(props.transform ?? [], ({ translateX = 0 }) => translateX);
    rect.y += frame.y + sumBy(props.transform ?? [], ({ translateY = 0 }) => translateY);
  }
  for (const { scrollOffset } of ancestors) {
    rect.x -= scrollOffset.x;
    rect.y -= scrollOffset.y;
  }
  return rect;
}

export function getTouchRect(view: NativeView): Rect {
  return addHitSlop(getWindowRect(view), view.props.hitSlop);
}

export function clipsChildren(view: NativeView): boolean {
  return view.props.overflow === 'hidden' || getScrollAxis(view) !== null;
}

/** Returns the part of `view` that is inside `viewport` and that no ancestor clips. */
export function getVisibleRect(view: NativeView, viewport: Rect): Rect {
  const clipRects = listAncestors(view).filter(clipsChildren).map(getWindowRect);
  return [viewport, ...clipRects].reduce(intersectRects, getWindowRect(view));
}
