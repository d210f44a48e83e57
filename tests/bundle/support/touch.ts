import { SYSTEM_BAR_INSETS, WINDOW_RECT } from '../fabric/display';
import { getCenter, getVisibleRect, getWindowRect } from '../fabric/geometry';
import { findTouchTarget } from '../fabric/hitTest';
import {
  isTextInput,
  listAncestors,
  type NativeView,
  type Point,
  type Rect,
} from '../fabric/NativeView';
import { scrollIntoView } from '../fabric/scrolling';
import type { GestureName } from '../native/GestureHandlers';
import type { AppProcess } from './AppProcess';
import { describeView, isControl } from './queries';

/** More than the 500 ms after which a `Pressable` reports a long press. */
const LONG_PRESS_DURATION_MS = 600;

/** Long enough that the app takes no two touches for a double tap. */
const TOUCH_INTERVAL_MS = 1_000;

export interface Touch {
  target: NativeView;
  point: Point;
}

/** Returns the part of the window that the system bars and the keyboard leave free. */
export function getViewport({ softKeyboard }: AppProcess): Rect {
  const { top, bottom } = SYSTEM_BAR_INSETS;
  return {
    ...WINDOW_RECT,
    y: top,
    height: WINDOW_RECT.height - top - Math.max(bottom, softKeyboard.getHeight()),
  };
}

/** Scrolls to `view` and hit-tests the center of its visible part. Throws if the touch misses it. */
export function locateTouch(appProcess: AppProcess, view: NativeView): Touch {
  const { surface } = appProcess;
  scrollIntoView(surface, view);
  const visibleRect = getVisibleRect(view, getViewport(appProcess));
  if (visibleRect.width === 0 || visibleRect.height === 0) {
    throw new Error(
      `${describeView(view)} is off screen: rect=${JSON.stringify(getWindowRect(view))}`,
    );
  }

  const point = getCenter(visibleRect);
  const target = findTouchTarget(surface.getTopWindow(), point)!;
  const targetPath = [target, ...listAncestors(target)];
  if (!targetPath.includes(view)) {
    throw new Error(
      `${describeView(view)} is covered by ${describeView(targetPath.find(isControl) ?? target)}`,
    );
  }
  return { target, point };
}

function dispatchTouchEvent(
  { engine, surface }: AppProcess,
  eventName: string,
  { target, point }: Touch,
) {
  const origin = getWindowRect(target);
  const touch = {
    identifier: 0,
    target: target.tag,
    timestamp: engine.getTimeMs(),
    pageX: point.x,
    pageY: point.y,
    locationX: point.x - origin.x,
    locationY: point.y - origin.y,
  };
  const touches = eventName === 'topTouchStart' ? [touch] : [];
  surface.dispatchEvent(target, eventName, { ...touch, touches, changedTouches: [touch] });
}

/** Waits on the app's own clock, so that its timers fire first even on a loaded machine. */
function holdTouch({ engine }: AppProcess, durationMs: number) {
  return new Promise((resolve) =>
    engine.postTask(() => engine.timerGlobals.setTimeout(resolve, durationMs)),
  );
}

export async function performTouch(
  appProcess: AppProcess,
  touch: Touch,
  gestureName: GestureName,
): Promise<void> {
  const { engine, gestureHandlers, softKeyboard } = appProcess;
  engine.advanceClock(TOUCH_INTERVAL_MS);
  dispatchTouchEvent(appProcess, 'topTouchStart', touch);
  await holdTouch(
    appProcess,
    gestureName === 'LongPressGestureHandler' ? LONG_PRESS_DURATION_MS : 0,
  );
  // A gesture that activates takes the touch away from React Native.
  const isGesture = gestureHandlers.recognizeGesture(gestureName, touch.target, touch.point);
  dispatchTouchEvent(appProcess, isGesture ? 'topTouchCancel' : 'topTouchEnd', touch);
  if (isTextInput(touch.target)) softKeyboard.setFocus(touch.target);
}
