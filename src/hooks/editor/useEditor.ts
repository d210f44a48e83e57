import { type Editor, useEditorContext } from './editorContext';

/** The result changes only when another file becomes active. */
export function useEditor(): Editor {
  return useEditorContext().editor;
}
