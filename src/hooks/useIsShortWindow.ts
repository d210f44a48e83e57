import { useWindowDimensions } from 'react-native';

/** Material Design's limit for the compact height class. */
const MIN_REGULAR_HEIGHT = 480;

/** True on a phone in landscape or in split screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
