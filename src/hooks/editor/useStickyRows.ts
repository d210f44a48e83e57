import { useCallback } from 'react';
import { shallow } from 'zustand/shallow';

import { findStickyRows, getStickyRowLimit } from '@/lib/editor/layout/stickyRows';

import { useAppStore } from '../useApp';
import { useEditorContext, useEditorView } from './editorContext';
import { useEditorState } from './useEditorState';

/** Returns the indexes of the rows that are pinned to the top of the code view. */
export function useStickyRows(): number[] {
  const { metrics, wrapOptions } = useEditorContext().geometry;
  const isEnabled = useAppStore('settings', (settings) => settings.stickyScroll);
  const topRowIndex = useEditorView(({ viewport }) => Math.round(viewport.top / metrics.rowHeight));
  const rowLimit = useEditorView(({ viewport }) =>
    isEnabled ? getStickyRowLimit(viewport.height / metrics.rowHeight) : 0,
  );
  return useEditorState<number[]>(
    useCallback(
      (state) => findStickyRows(state, topRowIndex, rowLimit, wrapOptions),
      [topRowIndex, rowLimit, wrapOptions],
    ),
    shallow,
  );
}
