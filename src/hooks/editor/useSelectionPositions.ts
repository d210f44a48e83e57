import { isEqual } from 'es-toolkit';

import { getGridPosition } from '@/lib/editor/layout/visualRows';
import type { GridPosition } from '@/lib/grid/geometry';

import { useEditorContext } from './editorContext';
import { useEditorState } from './useEditorState';

/** Returns the ends of the selection, or null while it is only a cursor. */
export function useSelectionPositions(): { start: GridPosition; end: GridPosition } | null {
  const { wrapOptions } = useEditorContext().geometry;
  return useEditorState(({ doc, selection }) => {
    const { from, to, empty } = selection.main;
    if (empty) return null;
    return {
      start: getGridPosition(doc, from, wrapOptions),
      end: getGridPosition(doc, to, wrapOptions, -1),
    };
  }, isEqual);
}

export function useCursorPosition(): GridPosition {
  const { wrapOptions } = useEditorContext().geometry;
  return useEditorState(
    ({ doc, selection: { main } }) => getGridPosition(doc, main.head, wrapOptions, main.assoc),
    isEqual,
  );
}
