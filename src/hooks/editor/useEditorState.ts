import type { EditorState } from '@codemirror/state';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';

import { useEditor } from './useEditor';

/** Subscribes to a value derived from the active file. `selector` runs on every keystroke. */
export function useEditorState<Selection>(
  selector: (state: EditorState) => Selection,
  isEqual: (first: Selection, second: Selection) => boolean = Object.is,
): Selection {
  const { subscribe, getState } = useEditor();
  return useSyncExternalStoreWithSelector(subscribe, getState, null, selector, isEqual);
}
