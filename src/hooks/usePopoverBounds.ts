import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Rectangle } from '@/lib/grid/geometry';
import { getPopoverBounds } from '@/lib/layout/popoverBounds';
import type { Size } from '@/lib/layout/windowLayout';

import { tapGuard } from './tapGuard';
import { useKeyboardHeight } from './useKeyboardHeight';

/** A popover can open late, after a server response. An older tap is assumed to be unrelated. */
const MAX_ANCHOR_AGE_MS = 3_000;

/** Returns bounds inside `AppFrame`, next to the control whose tap mounted the caller. */
export function usePopoverBounds(maxSize: Size): Rectangle {
  const [tap] = useState(() => tapGuard.getLastTapSince(performance.now() - MAX_ANCHOR_AGE_MS));
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, useKeyboardHeight());
  return getPopoverBounds(tap && { x: tap.x - insets.left, y: tap.y - insets.top }, maxSize, {
    width: width - insets.left - insets.right,
    height: height - insets.top - bottomInset,
  });
}
