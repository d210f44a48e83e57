export interface Size {
  width: number;
  height: number;
}

/**
 * `narrow` has one column. In `medium`, the panel or a second pane lies beside the code. `wide` also
 * docks the file tree, and shows sheets as popovers.
 */
export type WindowLayout = 'narrow' | 'medium' | 'wide';

/** Material Design's window size classes, in dp. */
const MIN_MEDIUM_WIDTH = 600;
const MIN_WIDE_WIDTH = 840;
export const MIN_REGULAR_HEIGHT = 480;

/**
 * A short window has no space for a panel under the code. Half of a portrait screen is narrower
 * than this.
 */
const MIN_SHORT_MEDIUM_WIDTH = 520;

export function getWindowLayout({ width, height }: Size): WindowLayout {
  if (height < MIN_REGULAR_HEIGHT) return width < MIN_SHORT_MEDIUM_WIDTH ? 'narrow' : 'medium';
  if (width < MIN_MEDIUM_WIDTH) return 'narrow';
  return width < MIN_WIDE_WIDTH ? 'medium' : 'wide';
}
