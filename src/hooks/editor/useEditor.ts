import { selectFocusedTab } from '@/stores/openFiles/selectors';

import { useAppStore } from '../useApp';
import { type Editor, useEditorContext } from './editorContext';

/** The result changes only when another tab becomes active. */
export function useEditor(): Editor {
  return useEditorContext().editor;
}

/** False in the pane that keys and commands do not go to. */
export function useIsEditorFocused(): boolean {
  const { viewId } = useEditor();
  return useAppStore('openFiles', (state) => selectFocusedTab(state)?.id === viewId);
}
