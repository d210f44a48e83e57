import { Keyboard } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import type { SoftKeyboardService } from '../SoftKeyboardService';
import { createKeyboardHeightTracker } from './KeyboardHeightTracker';

export function createAndroidSoftKeyboardService(): SoftKeyboardService {
  const { service, recordShow, recordHide } = createKeyboardHeightTracker();

  // A Will event starts the layout early. The Did event corrects it after a cancelled animation.
  KeyboardEvents.addListener('keyboardWillShow', (event) => recordShow(event.height));
  KeyboardEvents.addListener('keyboardDidShow', (event) => recordShow(event.height));
  KeyboardEvents.addListener('keyboardWillHide', recordHide);
  KeyboardEvents.addListener('keyboardDidHide', recordHide);

  // keyboard-controller misses a change that has no animation, as after a switch of apps.
  // React Native reports those, but its height excludes the navigation bar.
  Keyboard.addListener('keyboardDidShow', () => recordShow());
  Keyboard.addListener('keyboardDidHide', recordHide);

  return service;
}
