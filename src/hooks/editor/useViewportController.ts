import { useEffect, useLayoutEffect, useMemo } from 'react';

import { getScrollSnapshot, setScrollSnapshot } from '@/lib/editor/scrollSnapshot';
import type { Point } from '@/lib/grid/geometry';
import {
  createViewportController,
  type ViewportController,
} from '@/stores/editor/ViewportController';

import { useEditorContext } from './editorContext';

/** Keeps the cursor in view, and the scroll position across tab switches, zooming and rotation. */
export function useViewportController(scrollViewTo: (position: Point) => void): ViewportController {
  const { editor, viewStore, geometry } = useEditorContext();
  const controller = useMemo(
    () => createViewportController(editor, viewStore, geometry, scrollViewTo),
    [editor, viewStore, geometry, scrollViewTo],
  );

  useLayoutEffect(() => {
    controller.restoreSnapshot(getScrollSnapshot(editor.getState()));
    return () => {
      controller.finishScrolling();
      editor.dispatchTransaction(setScrollSnapshot(controller.takeSnapshot()));
    };
  }, [controller, editor]);
  useEffect(() => editor.onTransaction(controller.handleTransaction), [editor, controller]);
  return controller;
}
