import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Rectangle } from '@/lib/grid/geometry';

/** Returns true to consume the key. */
export type KeyInterceptor = (shortcut: string) => boolean;

/**
 * The controls that a touch has made visible. With `handles`, a selection has its clipboard bar
 * too.
 */
type TouchControls = 'none' | 'handles' | 'draggedHandle' | 'cursorBar' | 'menu' | 'oldText';

export const NO_TOUCH_CONTROLS = { touchControls: 'none', isSelecting: false } as const;

/** The state of the code view that is not part of any document. */
export interface EditorViewState {
  /** The visible part of the content. */
  viewport: Rectangle;
  /** Room below a short file, so that it can scroll when a hint wraps above the line being typed. */
  extraPadding: number;
  /** Set by a drag or a fling, and cleared by the scroll handle when it times out. */
  hasUserScrolled: boolean;
  keyInterceptors: readonly KeyInterceptor[];
  touchControls: TouchControls;
  areLineToolsVisible: boolean;
  /** While this is set, the arrow keys and the toolbar drag extend the selection. */
  isSelecting: boolean;
}

export type EditorViewStore = StoreApi<EditorViewState>;

export function selectHasHandles({ touchControls }: EditorViewState): boolean {
  return ['handles', 'draggedHandle', 'cursorBar'].includes(touchControls);
}

/** `width` and `height` estimate the viewport until it has been laid out. */
export function createEditorViewStore(width: number, height: number): EditorViewStore {
  return createStore<EditorViewState>(() => ({
    viewport: { left: 0, top: 0, width, height },
    extraPadding: 0,
    hasUserScrolled: false,
    keyInterceptors: [],
    areLineToolsVisible: false,
    ...NO_TOUCH_CONTROLS,
  }));
}
