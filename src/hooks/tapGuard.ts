import { TapGuard } from '@/lib/TapGuard';

/** The app has one touch screen, so dialogs, sheets and screens share one guard. */
export const tapGuard = new TapGuard();

/** Whether a tap gesture is the second tap on a control, such as a menu item, that has gone. */
export function isRepeatedTapGesture(touch: { absoluteX: number; absoluteY: number }): boolean {
  // A gesture event carries no time of its own.
  const timestamp = performance.now();
  return tapGuard.isRepeatedTap({ x: touch.absoluteX, y: touch.absoluteY, timestamp });
}
