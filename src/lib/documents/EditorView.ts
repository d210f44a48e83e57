import type { EditorState } from '@codemirror/state';

import { getPositionAtOffset } from './positions';

/** The per-tab state of a code tab. The text and its history belong to the `Document`. */
export interface EditorView {
  /** The id of the view's tab. */
  viewId: string;
  /** The selection, and state fields such as the scroll position. `doc` has the document's text. */
  editorState: EditorState;
  cursorLine: number;
  cursorCol: number;
}

export function createEditorView(viewId: string, editorState: EditorState): EditorView {
  const { line, column } = getPositionAtOffset(editorState.doc, editorState.selection.main.head);
  return { viewId, editorState, cursorLine: line, cursorCol: column };
}
