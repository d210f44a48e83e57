import { type ReactNode, useId } from 'react';
import {
  type GestureResponderEvent,
  // eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule names.
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { tapGuard } from '@/hooks/tapGuard';

export interface PressableProps extends NativePressableProps {
  /** Acts on every tap of a quick series, as a key does. */
  isRepeatable?: boolean;
}

/** The base of every control: React Native's `Pressable`, on which a double tap acts once. */
export function Pressable({ isRepeatable = false, onPress, ...props }: PressableProps): ReactNode {
  const controlId = useId();

  function handlePress(event: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event.nativeEvent;
    // A press by screen reader or keyboard has no coordinates, and is never a double tap.
    const isTouch = x > 0 || y > 0;
    // The time of the touch, not of this call, which a slow first action can delay.
    const tap = { x, y, timestamp: event.timeStamp, controlId, isRepeatable };
    if (!isTouch || tapGuard.acceptTap(tap)) onPress?.(event);
  }

  return <NativePressable {...props} onPress={handlePress} />;
}
