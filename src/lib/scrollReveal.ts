const BOTTOM_MARGIN = 8;

/** In window coordinates. */
export interface VerticalRange {
  top: number;
  height: number;
}

/** Returns how far `viewport` has to scroll down to show the bottom of `view`. */
export function getHiddenHeight(view: VerticalRange, viewport: VerticalRange): number {
  return Math.max(0, view.top + view.height + BOTTOM_MARGIN - (viewport.top + viewport.height));
}

/**
 * Returns how far `viewport` can scroll down to show more of `view` without hiding its top. It is 0
 * once the user has scrolled that top out of the viewport.
 */
export function getRevealDistance(view: VerticalRange, viewport: VerticalRange): number {
  const topOffset = view.top - viewport.top;
  if (topOffset < 0 || topOffset > viewport.height) return 0;
  return Math.min(topOffset, getHiddenHeight(view, viewport));
}
