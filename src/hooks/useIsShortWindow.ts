import { useWindowDimensions } from 'react-native';

import { MIN_REGULAR_HEIGHT } from '@/lib/layout/windowLayout';

/** True on a phone in landscape or in split screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
