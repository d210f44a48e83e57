import { type EditorState, Transaction } from '@codemirror/state';

import type { TextTarget } from '@/lib/editor/commands/EditorCommand';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import {
  clampScrollPosition,
  type EditorGeometry,
  getCursorRectangle,
  getRevealPosition,
  isRowVisible,
} from '@/lib/editor/layout/editorGeometry';
import type { ScrollSnapshot } from '@/lib/editor/scrollSnapshot';
import type { Point, Rectangle } from '@/lib/grid/geometry';

import type { EditorViewStore } from './editorViewStore';

/** Decides where the code view scrolls. */
export interface ViewportController {
  handleTransaction: (transaction: Transaction) => void;
  handleResize: (width: number, height: number) => void;
  handleScroll: (position: { left: number } | { top: number }) => void;
  takeSnapshot: () => ScrollSnapshot;
  /** Centers the cursor when there is no snapshot, or when the selection has changed since. */
  restoreSnapshot: (snapshot: ScrollSnapshot | undefined) => void;
}

/** The share of the remaining distance that each step of a handle drag scrolls. */
const DRAG_SCROLL_RATIO = 0.3;

export function createViewportController(
  { getState }: TextTarget,
  viewStore: EditorViewStore,
  geometry: EditorGeometry,
  scrollViewTo: (position: Point) => void,
): ViewportController {
  const getViewport = (): Rectangle => viewStore.getState().viewport;
  const getCursorCell = (): Rectangle =>
    getCursorRectangle(getState(), getState().selection.main, geometry);
  const isCursorVisible = (): boolean => isRowVisible(getCursorCell(), getViewport());

  function updateViewport(fields: Partial<Rectangle>): void {
    viewStore.setState({ viewport: { ...getViewport(), ...fields } });
  }

  function scrollTo(requestedPosition: Point): void {
    const position = clampScrollPosition(requestedPosition, getState(), geometry, getViewport());
    updateViewport({ left: position.x, top: position.y });
    scrollViewTo(position);
  }

  function revealCursor(distanceRatio = 1): void {
    const { left, top } = getViewport();
    const { x, y } = getRevealPosition(getCursorCell(), geometry, getViewport());
    const target = clampScrollPosition({ x, y }, getState(), geometry, getViewport());
    if (Math.abs(target.x - left) < 1 && Math.abs(target.y - top) < 1) return;
    scrollTo({
      x: left + (target.x - left) * distanceRatio,
      y: top + (target.y - top) * distanceRatio,
    });
  }

  function centerCursor(): void {
    const { top, height } = getCursorCell();
    scrollTo({ x: 0, y: top - Math.floor(getViewport().height / height / 2) * height });
    revealCursor();
  }

  function getTopOffset(state: EditorState): number {
    const row = Math.round(getViewport().top / geometry.metrics.rowHeight);
    return getDisplayMap(state, geometry.wrapOptions).getRow(row).from;
  }

  function getRowTop(state: EditorState, offset: number): number {
    return getCursorRectangle(state, { head: offset, assoc: 1 }, geometry).top;
  }

  /** Keeps the visible text in place when another view adds or removes rows above it. */
  function followRemoteChange({ startState, changes, state }: Transaction): void {
    const { left, top } = getViewport();
    const offset = getTopOffset(startState);
    const distance = getRowTop(state, changes.mapPos(offset)) - getRowTop(startState, offset);
    if (distance !== 0) scrollTo({ x: left, y: top + distance });
  }

  return {
    handleScroll: updateViewport,
    handleTransaction(transaction) {
      if (transaction.annotation(Transaction.remote)) followRemoteChange(transaction);
      if (!transaction.scrollIntoView) return;
      if (transaction.isUserEvent('select.pointer')) revealCursor(DRAG_SCROLL_RATIO);
      else if (transaction.isUserEvent('select.jump') && !isCursorVisible()) centerCursor();
      else revealCursor();
    },
    handleResize(width, height) {
      const wasCursorVisible = isCursorVisible();
      updateViewport({ width, height });
      if (wasCursorVisible) revealCursor();
    },
    takeSnapshot() {
      const { selection } = getState();
      return { topOffset: getTopOffset(getState()), selection, isCursorVisible: isCursorVisible() };
    },
    restoreSnapshot(snapshot) {
      const { selection } = getState();
      if (!snapshot?.selection.eq(selection)) {
        centerCursor();
        return;
      }
      scrollTo({ x: 0, y: getRowTop(getState(), snapshot.topOffset) });
      if (snapshot.isCursorVisible) revealCursor();
    },
  };
}
