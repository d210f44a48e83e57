import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import {
  type EditorGeometry,
  getGutterWidth,
  getWrapColumnCount,
  isNarrowView,
} from '@/lib/editor/layout/editorGeometry';
import type { EditorDocument } from '@/stores/editor/EditorDocument';
import type { EditorViewStore } from '@/stores/editor/editorViewStore';

import { useAppStore } from '../useApp';
import { useCellMetrics } from '../useCellMetrics';

export function useEditorGeometry(
  editor: EditorDocument,
  viewStore: EditorViewStore,
): EditorGeometry {
  const metrics = useCellMetrics(useAppStore('settings', (settings) => settings.fontSize));
  const tabWidth = useAppStore('settings', (settings) => settings.tabWidth);
  const isWrapped = useAppStore('settings', (settings) => settings.softWrap);
  const gutterWidth = useSyncExternalStore(editor.subscribe, () =>
    getGutterWidth(editor.getState().doc.lines, metrics),
  );
  const columnCount = useStore(viewStore, ({ viewport }) =>
    getWrapColumnCount(viewport.width - gutterWidth, metrics, isWrapped),
  );
  const allowsNarrowing = useAppStore('settings', (settings) => settings.narrowIndentation);
  const hasNarrowIndentation = useStore(
    viewStore,
    ({ viewport }) => allowsNarrowing && isNarrowView(viewport.width - gutterWidth, metrics),
  );
  return useMemo(
    () => ({
      metrics,
      gutterWidth,
      isWrapped,
      wrapOptions: { columnCount, tabWidth, hasNarrowIndentation },
    }),
    [metrics, gutterWidth, isWrapped, columnCount, tabWidth, hasNarrowIndentation],
  );
}
