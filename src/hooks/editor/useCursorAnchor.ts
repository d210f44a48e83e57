import { EditorSelection } from '@codemirror/state';
import { shallow } from 'zustand/shallow';

import { getCursorRectangle, isRowVisible } from '@/lib/editor/layout/editorGeometry';

import { useEditorContext, useEditorView } from './editorContext';
import { useEditorState } from './useEditorState';

/** A cell in the coordinates of the `CodeEditor`, and the size of that editor. */
export interface CursorAnchor {
  left: number;
  top: number;
  bottom: number;
  viewportWidth: number;
  viewportHeight: number;
}

/** Locates `offset`, or the cursor by default. Returns null while it is scrolled out of view. */
export function useCursorAnchor(offset?: number): CursorAnchor | null {
  const { geometry } = useEditorContext();
  const cell = useEditorState(({ doc, selection }) => {
    const cursor =
      offset === undefined ? selection.main : EditorSelection.cursor(Math.min(offset, doc.length));
    return getCursorRectangle(doc, cursor, geometry);
  }, shallow);
  const viewport = useEditorView((state) =>
    isRowVisible(cell, state.viewport) ? state.viewport : null,
  );
  if (viewport === null) return null;
  return {
    left: cell.left - viewport.left,
    top: cell.top - viewport.top,
    bottom: cell.top + cell.height - viewport.top,
    viewportWidth: viewport.width,
    viewportHeight: viewport.height,
  };
}
