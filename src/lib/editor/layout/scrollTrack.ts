import type { EditorState } from '@codemirror/state';
import { clamp } from 'es-toolkit';

import { findProblemMarkers } from '../decorations';
import { getDisplayMap } from './DisplayMap';
import { type EditorGeometry, getContentHeight } from './editorGeometry';

export interface ProblemMark {
  /** From the top of the viewport to the middle of the mark. */
  top: number;
  severity: 'error' | 'warning';
}

export const SCROLL_HANDLE_HEIGHT = 48;
/** Problems closer than this share a mark, which bounds the number of views. */
const MARK_SPACING = 5;

/** Returns the distance that the handle moves for each dp that the content scrolls. */
export function getTrackScale(contentHeight: number, viewportHeight: number): number {
  return (
    Math.max(1, viewportHeight - SCROLL_HANDLE_HEIGHT) / Math.max(1, contentHeight - viewportHeight)
  );
}

/**
 * Each mark is at the handle's center for the scroll position that centers its problem on screen.
 */
export function findProblemMarks(
  state: EditorState,
  geometry: EditorGeometry,
  viewportHeight: number,
): ProblemMark[] {
  const displayMap = getDisplayMap(state, geometry.wrapOptions);
  const scale = getTrackScale(getContentHeight(state, geometry), viewportHeight);
  const severitiesByTop = new Map<number, ProblemMark['severity']>();
  for (const { offset, kind } of findProblemMarkers(state, { from: 0, to: state.doc.length })) {
    if (kind !== 'error' && kind !== 'warning') continue;
    const rowTop = displayMap.getCursorPosition(offset).row * geometry.metrics.rowHeight;
    const handleTop = clamp(
      (rowTop - viewportHeight / 2) * scale,
      0,
      viewportHeight - SCROLL_HANDLE_HEIGHT,
    );
    const top = Math.round((handleTop + SCROLL_HANDLE_HEIGHT / 2) / MARK_SPACING) * MARK_SPACING;
    if (severitiesByTop.get(top) !== 'error') severitiesByTop.set(top, kind);
  }
  return Array.from(severitiesByTop, ([top, severity]) => ({ top, severity }));
}
