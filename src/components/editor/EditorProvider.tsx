import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { Dimensions } from 'react-native';

import { type Editor, EditorContext } from '@/hooks/editor/editorContext';
import { useEditorGeometry } from '@/hooks/editor/useEditorGeometry';
import { useApp } from '@/hooks/useApp';
import type { Clipboard } from '@/lib/editor/commands/EditorCommand';
import type { KeyboardInputHandle } from '@/services/KeyboardInput';
import { createEditorActions } from '@/stores/editor/EditorActions';
import { createEditorDocument } from '@/stores/editor/EditorDocument';
import { createEditorViewStore } from '@/stores/editor/editorViewStore';
import { trackTouchControls } from '@/stores/editor/trackTouchControls';

interface EditorProviderProps {
  fileId: string;
  children: ReactNode;
}

const clipboard: Clipboard = { readText: getStringAsync, writeText: setStringAsync };

/** Connects the code view, the toolbar and their extensions. It stays mounted across files. */
export function EditorProvider({ fileId, children }: EditorProviderProps): ReactNode {
  const { openFiles, commands } = useApp().stores;
  const keyboardRef = useRef<KeyboardInputHandle>(null);
  const [viewStore] = useState(() => {
    const { width, height } = Dimensions.get('window');
    return createEditorViewStore(width, height);
  });
  const editor = useMemo<Editor>(
    () => ({
      ...createEditorDocument(openFiles, fileId),
      showKeyboard: () => keyboardRef.current?.showKeyboard(),
      hideKeyboard: () => keyboardRef.current?.hideKeyboard(),
    }),
    [openFiles, fileId],
  );
  useEffect(() => trackTouchControls(editor, viewStore), [editor, viewStore]);
  const geometry = useEditorGeometry(editor, viewStore);
  const context = useMemo(() => {
    const actions = createEditorActions({
      target: editor,
      viewStore,
      geometry,
      clipboard,
      commands,
    });
    return { editor, actions, geometry, viewStore, keyboardRef };
  }, [editor, viewStore, geometry, commands]);

  return <EditorContext value={context}>{children}</EditorContext>;
}
