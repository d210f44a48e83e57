import { KeyboardEvents } from 'react-native-keyboard-controller';

import { createEmitter } from '@/lib/emitter';

import type { SoftKeyboardService } from '../SoftKeyboardService';

export function createAndroidSoftKeyboardService(): SoftKeyboardService {
  const heightChanged = createEmitter();
  let height = 0;

  function setHeight(newHeight: number): void {
    if (newHeight === height) return;
    height = newHeight;
    heightChanged.emitEvent();
  }

  // A Will event starts the layout early. The Did event corrects it after a cancelled animation.
  KeyboardEvents.addListener('keyboardWillShow', (event) => setHeight(event.height));
  KeyboardEvents.addListener('keyboardDidShow', (event) => setHeight(event.height));
  KeyboardEvents.addListener('keyboardWillHide', () => setHeight(0));
  KeyboardEvents.addListener('keyboardDidHide', () => setHeight(0));

  return { getHeight: () => height, onHeightChange: heightChanged.subscribe };
}
