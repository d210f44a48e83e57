import { getErrorMessage } from '@/lib/errors';

import { getTouchRect, getVisibleRect, getWindowRect, intersectRects } from '../fabric/geometry';
import {
  getScrollAxis,
  isParagraph,
  listAncestors,
  listDrawnViews,
  type NativeView,
  type Size,
} from '../fabric/NativeView';
import type { AppProcess } from './AppProcess';
import { describeView, getAccessibleName, isControl } from './queries';
import { getViewport, locateTouch } from './touch';
import { waitFor } from './waitFor';

const MIN_TOUCH_SIZE = 44;

/** Layout rounds each edge to a pixel, and a spring stops near its target. */
const CLIPPING_TOLERANCE = 1;

/** A backdrop is meant to cover what is drawn before it. */
const BACKDROP_LABELS = ['Close menu', 'Close sheet', 'Close file tree', 'Close palette'];

/** Longer than any animation, and than the display time of a toast. */
const SETTLING_TIMEOUT_MS = 20_000;

const formatSize = ({ width, height }: Size) => `${Math.round(width)}x${Math.round(height)}`;

function isSmaller(size: Size, expectedSize: Size): boolean {
  return (
    Math.max(expectedSize.width - size.width, expectedSize.height - size.height) >
    CLIPPING_TOLERANCE
  );
}

/** Returns how much of `control` can show at once: all of it, unless it exceeds a scroll view. */
function getExpectedVisibleSize(control: NativeView): Size {
  let { width, height } = control.frame;
  for (const ancestor of listAncestors(control)) {
    if (getScrollAxis(ancestor) === 'x') width = Math.min(width, ancestor.frame.width);
    if (getScrollAxis(ancestor) === 'y') height = Math.min(height, ancestor.frame.height);
  }
  return { width, height };
}

function hasOverflowingText(control: NativeView): boolean {
  const controlRect = getWindowRect(control);
  return listDrawnViews(control)
    .filter(isParagraph)
    .some((paragraph) =>
      isSmaller(intersectRects(getWindowRect(paragraph), controlRect), paragraph.frame),
    );
}

function findControlFault(appProcess: AppProcess, control: NativeView): string | null {
  const description = describeView(control);
  if (getAccessibleName(control) === '') return `${description} has no label`;

  const touchRect = getTouchRect(control);
  if (Math.min(touchRect.width, touchRect.height) < MIN_TOUCH_SIZE) {
    return `${description} is too small: size=${formatSize(touchRect)}`;
  }
  if (hasOverflowingText(control)) return `${description} is smaller than its text`;

  try {
    locateTouch(appProcess, control);
  } catch (error) {
    return getErrorMessage(error);
  }

  const visibleSize = getVisibleRect(control, getViewport(appProcess));
  if (isSmaller(visibleSize, getExpectedVisibleSize(control))) {
    return `${description} is clipped: size=${formatSize(control.frame)} visibleSize=${formatSize(visibleSize)}`;
  }
  return null;
}

function findTextFault({ textMeasurer }: AppProcess, paragraph: NativeView): string | null {
  const word = textMeasurer.findSplitWord(paragraph);
  if (word === undefined) return null;
  return `"${word}" is split across lines: size=${formatSize(paragraph.frame)}`;
}

/**
 * Describes each control in front that is unlabeled, too small, off screen, covered or clipped, and
 * each text that is narrower than one of its words.
 */
export function listControlFaults(appProcess: AppProcess): string[] {
  const views = listDrawnViews(appProcess.surface.getTopWindow());
  const backdropIndex = views.findLastIndex(({ props }) =>
    BACKDROP_LABELS.includes(props.accessibilityLabel ?? ''),
  );
  const frontViews = views.slice(backdropIndex + 1);
  const controls = frontViews.filter(isControl);
  if (controls.length === 0) return ['The screen has no control'];
  return [
    ...controls.map((control) => findControlFault(appProcess, control)),
    ...frontViews.filter(isParagraph).map((paragraph) => findTextFault(appProcess, paragraph)),
  ].filter((fault) => fault !== null);
}

export async function expectUsableControls(appProcess: AppProcess): Promise<void> {
  await waitFor(
    appProcess,
    () => expect(listControlFaults(appProcess)).toEqual([]),
    SETTLING_TIMEOUT_MS,
  );
}
