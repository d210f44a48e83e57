import type { GestureResponderEvent } from 'react-native';

import { TapGuard } from '@/lib/TapGuard';

/** The app has one touch screen, so dialogs, sheets and screens share one guard. */
export const tapGuard = new TapGuard();

/** Records a press of the control `controlId`, and returns whether that control should act. */
export function acceptPress(
  event: GestureResponderEvent,
  controlId: string,
  isRepeatable = false,
): boolean {
  const { pageX: x, pageY: y } = event.nativeEvent;
  // A press by screen reader or keyboard has no coordinates, and is never a double tap.
  const isTouch = x > 0 || y > 0;
  // The time of the touch, not of this call, which a slow first action can delay.
  const tap = { x, y, timestamp: event.timeStamp, controlId, isRepeatable };
  return !isTouch || tapGuard.acceptTap(tap);
}

/**
 * Whether a tap gesture is the second tap on a control, such as a menu item, that has unmounted.
 */
export function isRepeatedTapGesture(touch: { absoluteX: number; absoluteY: number }): boolean {
  // A gesture event carries no time of its own.
  const timestamp = performance.now();
  return tapGuard.isRepeatedTap({ x: touch.absoluteX, y: touch.absoluteY, timestamp });
}

/** Records a tap gesture that acted as the control `controlId`, so that its repeat is recognized. */
export function recordTapGesture(
  touch: { absoluteX: number; absoluteY: number },
  controlId: string,
): void {
  const tap = { x: touch.absoluteX, y: touch.absoluteY, timestamp: performance.now() };
  tapGuard.acceptTap({ ...tap, controlId, isRepeatable: false });
}
