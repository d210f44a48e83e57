import { clamp } from 'es-toolkit';

import { getWindowRect } from './geometry';
import {
  getScrollAxis,
  listAncestors,
  listDrawnViews,
  type NativeView,
  type Point,
} from './NativeView';
import type { Surface } from './Surface';

const DIMENSIONS_BY_AXIS = { x: 'width', y: 'height' } as const;

/** Scrolls to `offset` at once, or as far as the content allows. */
function scrollTo(surface: Surface, view: NativeView, offset: Point) {
  const axis = getScrollAxis(view);
  const contentFrame = view.children[0]?.frame;
  if (axis === null || contentFrame === undefined) return;
  const dimension = DIMENSIONS_BY_AXIS[axis];
  const maxOffset = Math.max(0, contentFrame[dimension] - view.frame[dimension]);
  const clampedOffset = clamp(offset[axis], 0, maxOffset);
  if (clampedOffset === view.scrollOffset[axis]) return;

  view.scrollOffset = { ...view.scrollOffset, [axis]: clampedOffset };
  surface.dispatchEvent(view, 'topScroll', getScrollEvent(view));
}

function getScrollEvent({ scrollOffset, children, frame }: NativeView) {
  return { contentOffset: scrollOffset, contentSize: children[0]!.frame, layoutMeasurement: frame };
}

/** Makes scroll views obey their commands, and keep their offset inside content that shrinks. */
export function connectScrollViews(surface: Surface): void {
  surface.onCommand(({ view, commandName, args }) => {
    const [x, y] = args as [number, number];
    if (commandName === 'scrollTo') scrollTo(surface, view, { x, y });
    if (commandName === 'scrollToEnd') scrollTo(surface, view, { x: Infinity, y: Infinity });
  });
  surface.onCommit(() => {
    for (const view of listDrawnViews(surface.root)) scrollTo(surface, view, view.scrollOffset);
  });
}

/** Drags each scroll view around `view` by the least distance that reveals it. */
export function scrollIntoView(surface: Surface, view: NativeView): void {
  for (const scrollView of listAncestors(view)) {
    const axis = getScrollAxis(scrollView);
    if (axis === null || scrollView.props.scrollEnabled === false) continue;
    const dimension = DIMENSIONS_BY_AXIS[axis];
    const startDistance = getWindowRect(view)[axis] - getWindowRect(scrollView)[axis];
    const endDistance = startDistance + view.frame[dimension] - scrollView.frame[dimension];
    const distance = Math.min(startDistance, Math.max(0, endDistance));
    if (distance === 0) continue;

    const { scrollOffset } = scrollView;
    surface.dispatchEvent(scrollView, 'topScrollBeginDrag', getScrollEvent(scrollView));
    scrollTo(surface, scrollView, { ...scrollOffset, [axis]: scrollOffset[axis] + distance });
    surface.dispatchEvent(scrollView, 'topScrollEndDrag', getScrollEvent(scrollView));
  }
}
