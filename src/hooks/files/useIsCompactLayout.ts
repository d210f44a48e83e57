import { useWindowDimensions } from 'react-native';

import { useKeyboardHeight } from '../useKeyboardHeight';

/**
 * Below this height in dp, the tabs, a banner and the two key rows leave at most six lines of code.
 */
const MIN_FULL_LAYOUT_HEIGHT = 360;

/** True while the keyboard leaves little height: in landscape, or on a small phone. */
export function useIsCompactLayout(minFullHeight = MIN_FULL_LAYOUT_HEIGHT): boolean {
  const keyboardHeight = useKeyboardHeight();
  const windowHeight = useWindowDimensions().height;
  return keyboardHeight > 0 && windowHeight - keyboardHeight < minFullHeight;
}
