import { getStringAsync, setStringAsync } from 'expo-clipboard';
import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Dimensions } from 'react-native';

import { type Editor, EditorContext, type EditorContextValue } from '@/hooks/editor/editorContext';
import { useEditorGeometry } from '@/hooks/editor/useEditorGeometry';
import { useApp, useAppStore } from '@/hooks/useApp';
import type { Clipboard } from '@/lib/editor/commands/EditorCommand';
import { getActiveTab } from '@/lib/tabs/TabLayout';
import type { KeyboardInputHandle } from '@/services/KeyboardInput';
import { createEditorActions } from '@/stores/editor/EditorActions';
import { createEditorDocument } from '@/stores/editor/EditorDocument';
import { createEditorViewStore, NO_TOUCH_CONTROLS } from '@/stores/editor/editorViewStore';
import { trackTouchControls } from '@/stores/editor/trackTouchControls';
import { selectTabLayout } from '@/stores/openFiles/selectors';

const clipboard: Clipboard = { readText: getStringAsync, writeText: setStringAsync };

const PaneEditorsContext = createContext<readonly EditorContextValue[]>([]);

/** A pane that is missing or shows a page gets an empty editor, which ignores transactions. */
function usePaneEditor(
  paneIndex: number,
  keyboardRef: RefObject<KeyboardInputHandle | null>,
): EditorContextValue {
  const { openFiles, commands } = useApp().stores;
  const layout = useAppStore('openFiles', selectTabLayout);
  const isFocused = layout.focusedPaneIndex === paneIndex;
  const tab = getActiveTab(layout, paneIndex);
  const { id: viewId, fileId } = tab?.kind === 'code' ? tab : { id: '', fileId: '' };
  const [viewStore] = useState(() => {
    const { width, height } = Dimensions.get('window');
    return createEditorViewStore(width, height);
  });
  const editor = useMemo<Editor>(
    () => ({
      ...createEditorDocument(openFiles, fileId, viewId),
      showKeyboard: () => keyboardRef.current?.showKeyboard(),
      hideKeyboard: () => keyboardRef.current?.hideKeyboard(),
    }),
    [openFiles, fileId, viewId, keyboardRef],
  );
  useEffect(() => trackTouchControls(editor, viewStore), [editor, viewStore]);
  useEffect(() => {
    if (!isFocused) viewStore.setState(NO_TOUCH_CONTROLS);
  }, [isFocused, viewStore]);
  const geometry = useEditorGeometry(editor, viewStore);
  return useMemo(() => {
    const actions = createEditorActions({
      target: editor,
      viewStore,
      geometry,
      clipboard,
      commands,
    });
    return { editor, actions, geometry, viewStore, keyboardRef };
  }, [editor, viewStore, geometry, commands, keyboardRef]);
}

/**
 * Creates an editor for each pane, which lasts across files, and gives `children` the focused one.
 * The panes share one keyboard input, so that the keyboard stays open when the focus moves.
 */
export function EditorProvider({ children }: { children: ReactNode }): ReactNode {
  const keyboardRef = useRef<KeyboardInputHandle>(null);
  const { focusedPaneIndex } = useAppStore('openFiles', selectTabLayout);
  const leftEditor = usePaneEditor(0, keyboardRef);
  const rightEditor = usePaneEditor(1, keyboardRef);
  const editors = useMemo(() => [leftEditor, rightEditor], [leftEditor, rightEditor]);
  return (
    <PaneEditorsContext value={editors}>
      <PaneEditorProvider paneIndex={focusedPaneIndex}>{children}</PaneEditorProvider>
    </PaneEditorsContext>
  );
}

/** Gives `children` the editor of one pane. */
export function PaneEditorProvider({
  paneIndex,
  children,
}: {
  paneIndex: number;
  children: ReactNode;
}): ReactNode {
  return (
    <EditorContext value={use(PaneEditorsContext)[paneIndex] ?? null}>{children}</EditorContext>
  );
}
