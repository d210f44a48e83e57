import { type ReactNode, useLayoutEffect, useState } from 'react';

import type { KeyboardTarget } from '@/api/keyboard/applyKeyboardEvent';
import { createKeyboardSession } from '@/api/keyboard/KeyboardSession';
import { useEditorContext } from '@/hooks/editor/editorContext';
import { useCodeFocus } from '@/hooks/editor/useCodeFocus';
import { useApp, useAppStore } from '@/hooks/useApp';
import { selectHasModalLayer } from '@/stores/commands/keyLayersStore';

/** The invisible view that receives the soft and hardware keyboards' input. */
export function CodeInput(): ReactNode {
  const { KeyboardInput, stores } = useApp();
  const { editor, actions, keyboardRef } = useEditorContext();
  const allowsComposition = useAppStore('settings', (settings) => settings.keyboardComposition);
  const [session] = useState(() =>
    createKeyboardSession((context) => keyboardRef.current?.setContext(context)),
  );

  useLayoutEffect(() => {
    session.startDocument(editor.getState());
    return editor.onTransaction(session.handleTransaction);
  }, [session, editor]);
  useCodeFocus();

  // Keys still arrive here under a menu, and until a sheet or a dialog has taken the focus.
  const target: KeyboardTarget = {
    ...editor,
    pressKey(shortcut) {
      if (!stores.keyLayers.getState().dispatchShortcut(shortcut)) actions.pressKey(shortcut);
    },
    typeText(text) {
      if (!selectHasModalLayer(stores.keyLayers.getState())) actions.typeText(text);
    },
  };

  return (
    <KeyboardInput
      ref={keyboardRef}
      accessibilityLabel="Code input"
      allowsComposition={allowsComposition}
      onInput={(event) => session.handleInput(target, event)}
    />
  );
}
