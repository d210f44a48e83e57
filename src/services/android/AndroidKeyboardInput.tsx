import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import type { ViewStyle } from 'react-native';

import {
  KeyboardInputView,
  type KeyboardInputViewHandle,
} from '@modules/keyboard-input/src/KeyboardInputModule';

import type { KeyboardInputProps } from '../KeyboardInput';
import { createKeyboardInputController } from './KeyboardInputController';

/** Android gives no focus to a view without a size. */
const VIEW_STYLE: ViewStyle = { position: 'absolute', top: 0, left: 0, width: 1, height: 1 };

export function AndroidKeyboardInput({
  ref,
  accessibilityLabel,
  allowsComposition,
  onInput,
}: KeyboardInputProps): ReactNode {
  const viewRef = useRef<KeyboardInputViewHandle>(null);
  const [controller] = useState(() => createKeyboardInputController(() => viewRef.current));
  useImperativeHandle(ref, () => controller.handle, [controller]);

  return (
    <KeyboardInputView
      ref={viewRef}
      style={VIEW_STYLE}
      label={accessibilityLabel}
      allowsComposition={allowsComposition}
      onKeyboardInput={({ nativeEvent }) => onInput(controller.renumberEvent(nativeEvent))}
      onAttach={({ nativeEvent }) => controller.handleAttach(nativeEvent.sequenceNumber)}
    />
  );
}
