import { isEqual } from 'es-toolkit';
import { useCallback } from 'react';

import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import type { GridPosition } from '@/lib/grid/geometry';

import { useEditorContext } from './editorContext';
import { useEditorState } from './useEditorState';

/** Returns the ends of the selection, or null while it is only a cursor. */
export function useSelectionPositions(): { start: GridPosition; end: GridPosition } | null {
  const { wrapOptions } = useEditorContext().geometry;
  return useEditorState((state) => {
    const { main } = state.selection;
    return main.empty ? null : getDisplayMap(state, wrapOptions).getRangePositions(main);
  }, isEqual);
}

function arePositionsEqual(first: GridPosition, second: GridPosition): boolean {
  return first.row === second.row && first.column === second.column;
}

export function useCursorPosition(): GridPosition {
  const { wrapOptions } = useEditorContext().geometry;
  return useEditorState<GridPosition>(
    useCallback(
      (state) => {
        const { head, assoc } = state.selection.main;
        return getDisplayMap(state, wrapOptions).getCursorPosition(head, assoc);
      },
      [wrapOptions],
    ),
    arePositionsEqual,
  );
}
