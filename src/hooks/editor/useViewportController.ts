import { useEffect, useLayoutEffect, useMemo, useState } from 'react';

import type { Point } from '@/lib/grid/geometry';
import {
  createViewportController,
  type ScrollSnapshot,
  type ViewportController,
} from '@/stores/editor/ViewportController';

import { useEditorContext } from './editorContext';

/** Keeps the cursor in view, and the scroll position across tab switches, zooming and rotation. */
export function useViewportController(scrollViewTo: (position: Point) => void): ViewportController {
  const { editor, viewStore, geometry } = useEditorContext();
  const [snapshotsByFileId] = useState(() => new Map<string, ScrollSnapshot>());
  const controller = useMemo(
    () => createViewportController(editor, viewStore, geometry, scrollViewTo),
    [editor, viewStore, geometry, scrollViewTo],
  );

  useLayoutEffect(() => {
    controller.restoreSnapshot(snapshotsByFileId.get(editor.fileId));
    return () => {
      snapshotsByFileId.set(editor.fileId, controller.takeSnapshot());
    };
  }, [controller, editor.fileId, snapshotsByFileId]);
  useEffect(() => editor.onTransaction(controller.handleTransaction), [editor, controller]);
  return controller;
}
