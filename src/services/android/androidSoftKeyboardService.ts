import { Keyboard } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import type { SoftKeyboardService } from '../SoftKeyboardService';
import { createKeyboardHeightTracker } from './KeyboardHeightTracker';

export function createAndroidSoftKeyboardService(): SoftKeyboardService {
  const { service, recordShow, recordHide } = createKeyboardHeightTracker();

  // A Will event starts the layout early. The Did event corrects it after a cancelled animation.
  for (const eventName of ['keyboardWillShow', 'keyboardDidShow'] as const) {
    KeyboardEvents.addListener(eventName, ({ height }) =>
      recordShow({ height, includesNavigationBar: true }),
    );
  }
  KeyboardEvents.addListener('keyboardWillHide', recordHide);
  KeyboardEvents.addListener('keyboardDidHide', recordHide);

  // keyboard-controller misses a change that has no animation, as after a switch of apps.
  Keyboard.addListener('keyboardDidShow', ({ endCoordinates: { height } }) =>
    recordShow({ height, includesNavigationBar: false }),
  );
  Keyboard.addListener('keyboardDidHide', recordHide);

  return service;
}
