import { type EditorState, Transaction } from '@codemirror/state';
import { debounce } from 'es-toolkit';

import type { TextTarget } from '@/lib/editor/commands/EditorCommand';
import { foldsField } from '@/lib/editor/folding/folds';
import { getTypedLine, inlayHintsField } from '@/lib/editor/inlayHints';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import {
  clampScrollPosition,
  type EditorGeometry,
  getContentHeight,
  getCursorRectangle,
  getRevealPosition,
  isRowVisible,
} from '@/lib/editor/layout/editorGeometry';
import type { ScrollSnapshot } from '@/lib/editor/scrollSnapshot';
import { valueHintsField } from '@/lib/editor/valueHints';
import {
  getLinesAround,
  updateViewportLines,
  viewportLinesField,
} from '@/lib/editor/viewportLines';
import type { Point, Rectangle } from '@/lib/grid/geometry';

import type { EditorViewStore } from './editorViewStore';

/** Decides where the code view scrolls, and records the lines that it shows in its state. */
export interface ViewportController {
  handleTransaction: (transaction: Transaction) => void;
  handleResize: (width: number, height: number) => void;
  handleScroll: (position: { left: number } | { top: number }) => void;
  dragTo: (top: number) => void;
  /** Ends a scroll by the user now, instead of after its timeout. */
  finishScrolling: () => void;
  takeSnapshot: () => ScrollSnapshot;
  /** Centers the cursor when there is no snapshot, or when the selection has changed since. */
  restoreSnapshot: (snapshot: ScrollSnapshot | undefined) => void;
}

/** The fraction of the remaining distance that each step of a handle drag scrolls. */
const DRAG_SCROLL_RATIO = 0.3;
/** A drag or a fling has ended when no scroll event has come for this long. */
const SCROLL_END_TIMEOUT_MS = 150;

function hasNewValues({ startState, state, docChanged }: Transaction): boolean {
  return !docChanged && state.field(valueHintsField) !== startState.field(valueHintsField);
}

export function createViewportController(
  { getState, dispatchTransaction }: TextTarget,
  viewStore: EditorViewStore,
  geometry: EditorGeometry,
  scrollViewTo: (position: Point) => void,
): ViewportController {
  const getViewport = (): Rectangle => viewStore.getState().viewport;
  const getCursorCell = (): Rectangle =>
    getCursorRectangle(getState(), getState().selection.main, geometry);
  const isCursorVisible = (): boolean => isRowVisible(getCursorCell(), getViewport());

  const scheduleScrollEnd = debounce(
    () => dispatchTransaction(updateViewportLines({ isScrolling: false })),
    SCROLL_END_TIMEOUT_MS,
  );

  function getOffsetAtTop(state: EditorState, top: number): number {
    const row = Math.round(top / geometry.metrics.rowHeight);
    return getDisplayMap(state, geometry.wrapOptions).getRow(row).from;
  }

  function recordViewportLines(): void {
    const state = getState();
    const { top, height } = getViewport();
    const getLine = (y: number): number => state.doc.lineAt(getOffsetAtTop(state, y)).number - 1;
    const lines = getLinesAround(getLine(top), getLine(top + height));
    const { startLine, endLine } = state.field(viewportLinesField);
    if (lines.startLine === startLine && lines.endLine === endLine) return;
    dispatchTransaction(updateViewportLines(lines));
  }

  function recordUserScroll(): void {
    if (!viewStore.getState().hasUserScrolled) viewStore.setState({ hasUserScrolled: true });
    if (!getState().field(viewportLinesField).isScrolling) {
      dispatchTransaction(updateViewportLines({ isScrolling: true }));
    }
    scheduleScrollEnd();
  }

  function updateViewport(fields: Partial<Rectangle>): void {
    viewStore.setState({ viewport: { ...getViewport(), ...fields } });
    recordViewportLines();
  }

  function clampPosition(position: Point): Point {
    const { viewport, extraPadding } = viewStore.getState();
    return clampScrollPosition(position, getState(), geometry, viewport, extraPadding);
  }

  function scrollTo(requestedPosition: Point): void {
    const position = clampPosition(requestedPosition);
    updateViewport({ left: position.x, top: position.y });
    scrollViewTo(position);
  }

  function revealCursor(distanceRatio = 1): void {
    const { left, top } = getViewport();
    const target = clampPosition(getRevealPosition(getCursorCell(), geometry, getViewport()));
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

  function getRowTop(state: EditorState, offset: number): number {
    return getCursorRectangle(state, { head: offset, assoc: 1 }, geometry).top;
  }

  /** Reveals the cursor's line down to its last row, where a paused program's values are. */
  function revealCursorLine(): void {
    const state = getState();
    const { to } = state.doc.lineAt(state.selection.main.head);
    const cell = getCursorCell();
    const nextLineTop =
      to < state.doc.length
        ? getRowTop(state, to + 1)
        : getDisplayMap(state, geometry.wrapOptions).rowCount * cell.height;
    scrollTo(
      getRevealPosition({ ...cell, top: nextLineTop - cell.height }, geometry, getViewport()),
    );
    revealCursor();
  }

  /** Scrolls so that the text at `offset` stays where it was before `transaction`. */
  function anchorOffset({ startState, changes, state }: Transaction, offset: number): void {
    const { left, top } = getViewport();
    const distance = getRowTop(state, changes.mapPos(offset)) - getRowTop(startState, offset);
    const position = clampPosition({ x: left, y: top + distance });
    if (position.y !== top) scrollTo(position);
  }

  function anchorTopRow(transaction: Transaction): void {
    anchorOffset(transaction, getOffsetAtTop(transaction.startState, getViewport().top));
  }

  function wasCursorRowVisible({ startState }: Transaction): boolean {
    const cursorCell = getCursorRectangle(startState, startState.selection.main, geometry);
    return isRowVisible(cursorCell, getViewport());
  }

  /** An edit that a tool computed, or a reload, must not move the text that the user looks at. */
  function followComputedEdit(transaction: Transaction): void {
    const isAnchoredAtCursor =
      !transaction.annotation(Transaction.remote) && wasCursorRowVisible(transaction);
    if (isAnchoredAtCursor) anchorOffset(transaction, transaction.startState.selection.main.head);
    else anchorTopRow(transaction);
  }

  /** Hints that wrap add rows, which must not move the cursor's line while it is on screen. */
  function followHintChange(transaction: Transaction): void {
    const { startState } = transaction;
    const { main } = startState.selection;
    const viewport = getViewport();
    if (!wasCursorRowVisible(transaction)) {
      anchorTopRow(transaction);
      return;
    }
    const { from } = startState.doc.lineAt(main.head);
    if (getTypedLine(startState) !== null) {
      const distance = getRowTop(transaction.state, from) - getRowTop(startState, from);
      const top = viewport.top + distance;
      const missingHeight = top + viewport.height - getContentHeight(transaction.state, geometry);
      viewStore.setState({ extraPadding: top > 0 ? Math.max(0, missingHeight) : 0 });
    }
    anchorOffset(transaction, from);
  }

  /** Follows the changes of the layout that are not the user's own edits. */
  function followLayoutChange(transaction: Transaction): void {
    const { startState, state, docChanged } = transaction;
    if (state.field(foldsField).revision !== startState.field(foldsField).revision) {
      viewStore.setState({ extraPadding: 0 });
      anchorTopRow(transaction);
    } else if (docChanged) {
      if (!transaction.scrollIntoView) followComputedEdit(transaction);
    } else if (
      state.field(inlayHintsField).revision !== startState.field(inlayHintsField).revision
    ) {
      followHintChange(transaction);
    }
  }

  return {
    handleScroll(position) {
      // The controller's own scrolling has updated the viewport before its event arrives.
      if ('top' in position && Math.abs(position.top - getViewport().top) >= 1) recordUserScroll();
      updateViewport(position);
    },
    dragTo(top) {
      recordUserScroll();
      scrollTo({ x: getViewport().left, y: top });
    },
    finishScrolling: scheduleScrollEnd.flush,
    handleTransaction(transaction) {
      followLayoutChange(transaction);
      recordViewportLines();
      if (!transaction.scrollIntoView) return;
      if (transaction.isUserEvent('select.pointer')) revealCursor(DRAG_SCROLL_RATIO);
      else if (transaction.isUserEvent('select.jump') && !isCursorVisible()) centerCursor();
      else if (hasNewValues(transaction)) revealCursorLine();
      else revealCursor();
    },
    handleResize(width, height) {
      // A maximized panel hides the view.
      if (height === 0) return;
      const wasCursorVisible = isCursorVisible();
      if (height !== getViewport().height) viewStore.setState({ extraPadding: 0 });
      updateViewport({ width, height });
      if (wasCursorVisible) revealCursor();
    },
    takeSnapshot() {
      const { selection } = getState();
      const topOffset = getOffsetAtTop(getState(), getViewport().top);
      return { topOffset, selection, isCursorVisible: isCursorVisible() };
    },
    restoreSnapshot(snapshot) {
      viewStore.setState({ extraPadding: 0, hasUserScrolled: false });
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
