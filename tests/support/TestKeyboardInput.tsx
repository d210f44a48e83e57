import { act } from '@testing-library/react-native';
import { pull } from 'es-toolkit';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { KeyboardInputProps } from '@/services/KeyboardInput';

import {
  createSimulatedKeyboard,
  type KeyModifiers,
  type SimulatedKeyboard,
} from './SimulatedKeyboard';

/** The last one has focus. */
const mountedKeyboards: SimulatedKeyboard[] = [];

function focusKeyboard(keyboard: SimulatedKeyboard) {
  pull(mountedKeyboards, [keyboard]).push(keyboard);
}

export function TestKeyboardInput({ ref, accessibilityLabel, onInput }: KeyboardInputProps) {
  const onInputRef = useRef(onInput);
  const [keyboard] = useState(() => createSimulatedKeyboard((event) => onInputRef.current(event)));

  useLayoutEffect(() => {
    onInputRef.current = onInput;
  }, [onInput]);

  useLayoutEffect(() => {
    focusKeyboard(keyboard);
    return () => {
      pull(mountedKeyboards, [keyboard]);
    };
  }, [keyboard]);

  useImperativeHandle(
    ref,
    () => ({
      showKeyboard: () => focusKeyboard(keyboard),
      hideKeyboard: keyboard.finishComposingText,
      setContext: keyboard.setContext,
    }),
    [keyboard],
  );

  return <View accessibilityLabel={accessibilityLabel} />;
}

/** Returns the keyboard of the input that was mounted or focused last. */
export function getKeyboard(): SimulatedKeyboard {
  const keyboard = mountedKeyboards.at(-1);
  if (keyboard === undefined) throw new Error('No TestKeyboardInput is mounted');
  return keyboard;
}

/** Commits one code point at a time, as a soft keyboard does. */
export function typeText(text: string) {
  for (const character of text) act(() => getKeyboard().commitText(character));
}

export function pressKey(key: string, modifiers?: KeyModifiers) {
  act(() => getKeyboard().pressKey(key, modifiers));
}
