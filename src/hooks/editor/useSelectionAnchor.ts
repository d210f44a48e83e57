import { shallow } from 'zustand/shallow';

import type { VerticalSpan } from '@/lib/editor/layout/cardLayout';
import { getCursorRectangle } from '@/lib/editor/layout/editorGeometry';

import { useEditorContext, useEditorView } from './editorContext';
import { useEditorState } from './useEditorState';

/** The rows of the selection or the cursor, in the coordinates of the `CodeEditor`. */
interface SelectionAnchor extends VerticalSpan {
  /** The x coordinate of `offset`, which defaults to the start of the selection. */
  left: number;
}

export function useSelectionAnchor(offset?: number): SelectionAnchor {
  const { geometry } = useEditorContext();
  const viewport = useEditorView((state) => state.viewport);
  const { left, top, bottom } = useEditorState((state) => {
    const { main } = state.selection;
    const start = main.empty ? main : { head: main.from, assoc: 1 as const };
    const end = main.empty ? main : { head: main.to, assoc: -1 as const };
    const leftCursor =
      offset === undefined
        ? start
        : { head: Math.min(offset, state.doc.length), assoc: 1 as const };
    return {
      left: getCursorRectangle(state, leftCursor, geometry).left,
      top: getCursorRectangle(state, start, geometry).top,
      bottom: getCursorRectangle(state, end, geometry).top + geometry.metrics.rowHeight,
    };
  }, shallow);
  return { left: left - viewport.left, top: top - viewport.top, bottom: bottom - viewport.top };
}
