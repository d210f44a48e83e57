import { type ReactNode, useId } from 'react';
import {
  type GestureResponderEvent,
  // eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule names.
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { acceptPress } from '@/hooks/tapGuard';

export interface PressableProps extends NativePressableProps {
  /** Acts on every tap of a quick series, as a key does. */
  isRepeatable?: boolean;
}

/** The base of every control: React Native's `Pressable`, on which a double tap acts once. */
export function Pressable({ isRepeatable = false, onPress, ...props }: PressableProps): ReactNode {
  const controlId = useId();

  function handlePress(event: GestureResponderEvent): void {
    if (acceptPress(event, controlId, isRepeatable)) onPress?.(event);
  }

  return <NativePressable {...props} onPress={handlePress} />;
}
