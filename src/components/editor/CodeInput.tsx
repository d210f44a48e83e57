import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useLayoutEffect, useState } from 'react';

import { createKeyboardSession } from '@/api/keyboard/KeyboardSession';
import { useEditorContext } from '@/hooks/editor/editorContext';
import { useApp, useAppStore } from '@/hooks/useApp';

/** The invisible view that receives the soft and hardware keyboards' input. */
export function CodeInput(): ReactNode {
  const { KeyboardInput } = useApp();
  const { editor, actions, keyboardRef } = useEditorContext();
  const allowsComposition = useAppStore('settings', (settings) => settings.keyboardComposition);
  const [session] = useState(() =>
    createKeyboardSession((context) => keyboardRef.current?.setContext(context)),
  );

  useLayoutEffect(() => {
    session.startDocument(editor.getState());
    return editor.onTransaction(session.handleTransaction);
  }, [session, editor]);
  // The screen stays mounted behind others, where keys must not edit the file.
  useFocusEffect(useCallback(() => () => keyboardRef.current?.hideKeyboard(), [keyboardRef]));

  return (
    <KeyboardInput
      ref={keyboardRef}
      accessibilityLabel="Code input"
      allowsComposition={allowsComposition}
      onInput={(event) => session.handleInput({ ...editor, ...actions }, event)}
    />
  );
}
