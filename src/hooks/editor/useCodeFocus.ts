import inputCursorMove from '@iconify-icons/ri/input-cursor-move';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useCommands } from '../commands/useCommands';
import { useHardwareFocus } from '../keyboard/useHardwareFocus';
import { useApp } from '../useApp';
import { useEditorContext } from './editorContext';

/** Focuses and blurs the code input in response to navigation and jumps. */
export function useCodeFocus(): void {
  const { hardwareKeyboard, stores } = useApp();
  const { editor, keyboardRef } = useEditorContext();
  const isTopLayer = useHardwareFocus(keyboardRef, editor);

  // The screen stays mounted behind others, where keys must not edit the file.
  useFocusEffect(useCallback(() => () => keyboardRef.current?.hideKeyboard(), [keyboardRef]));

  useEffect(
    () =>
      editor.onTransaction((transaction) => {
        // The find bar jumps to each match while the user types in it.
        const isJump = transaction.isUserEvent('select.jump') && !stores.find.getState().hasFocus;
        if (isJump && isTopLayer && hardwareKeyboard.isConnected()) editor.showKeyboard();
      }),
    [editor, hardwareKeyboard, stores, isTopLayer],
  );

  useCommands([
    {
      id: 'focusCode',
      label: 'Focus the code',
      icon: inputCursorMove,
      scope: 'editor',
      isEnabled: isTopLayer,
      runCommand: editor.showKeyboard,
    },
  ]);
}
