import { createContext, type RefObject, use } from 'react';
import { useStore } from 'zustand';

import type { EditorGeometry } from '@/lib/editor/layout/editorGeometry';
import type { KeyboardInputHandle } from '@/services/KeyboardInput';
import type { EditorActions } from '@/stores/editor/EditorActions';
import type { EditorDocument } from '@/stores/editor/EditorDocument';
import type { EditorViewState, EditorViewStore } from '@/stores/editor/editorViewStore';

export type Editor = EditorDocument & Pick<KeyboardInputHandle, 'showKeyboard' | 'hideKeyboard'>;

/** Changes with the file and the geometry, and not with a keystroke or a scroll. */
export interface EditorContextValue {
  editor: Editor;
  actions: EditorActions;
  geometry: EditorGeometry;
  viewStore: EditorViewStore;
  keyboardRef: RefObject<KeyboardInputHandle | null>;
}

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditorContext(): EditorContextValue {
  const context = use(EditorContext);
  if (context === null) throw new Error('useEditorContext was called outside EditorProvider');
  return context;
}

export function useEditorView<Selection>(
  selector: (state: EditorViewState) => Selection,
): Selection {
  return useStore(useEditorContext().viewStore, selector);
}
