import { useWindowDimensions } from 'react-native';

import { getWindowLayout, type WindowLayout } from '@/lib/layout/windowLayout';

/** Follows the window and not the device, so it changes on folding, rotating and resizing. */
export function useWindowLayout(): WindowLayout {
  return getWindowLayout(useWindowDimensions());
}
