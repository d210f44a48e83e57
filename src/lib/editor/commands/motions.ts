import {
  EditorSelection,
  type EditorState,
  type SelectionRange,
  type TransactionSpec,
} from '@codemirror/state';

import { type Direction, findGraphemeBoundary, findWordBoundary } from '../boundaries';
import { getIndentation } from '../indentation';
import { getDisplayMap } from '../layout/DisplayMap';
import type { WrapOptions } from '../layout/wrapLine';

export interface MotionOptions {
  wrapOptions: WrapOptions;
  pageRowCount: number;
}

/** Returns the new position of the selection's head. */
export type Motion = (
  state: EditorState,
  options: MotionOptions,
  isExtending: boolean,
) => SelectionRange;

function defineGraphemeMotion(direction: Direction): Motion {
  return (state, _options, isExtending) => {
    const { from, to, head, empty } = state.selection.main;
    if (!empty && !isExtending) return EditorSelection.cursor(direction < 0 ? from : to);
    return EditorSelection.cursor(findGraphemeBoundary(state, head, direction));
  };
}

function defineWordMotion(direction: Direction): Motion {
  return (state) =>
    EditorSelection.cursor(findWordBoundary(state, state.selection.main.head, direction));
}

/** The goal column lets the cursor return to its column after it has crossed a shorter row. */
function moveByRows(state: EditorState, rowCount: number, options: WrapOptions): SelectionRange {
  const displayMap = getDisplayMap(state, options);
  const { head, assoc, goalColumn } = state.selection.main;
  const position = displayMap.getCursorPosition(head, assoc);
  const column = goalColumn ?? position.column;
  const step = rowCount < 0 ? -1 : 1;
  // A row that shows only an inlay cannot hold the cursor, and is skipped.
  for (let row = position.row + rowCount; row >= 0; row += step) {
    const cursor = displayMap.getCursorAt({ row, column });
    const isInRow = displayMap.getCursorPosition(cursor.head, cursor.assoc).row === row;
    if (isInRow || row >= displayMap.rowCount) {
      return EditorSelection.cursor(cursor.head, cursor.assoc, undefined, column);
    }
  }
  return EditorSelection.cursor(0, 0, undefined, column);
}

/** Alternates between the end of the indentation and the start of the line. */
function moveToLineStart({ doc, selection }: EditorState): SelectionRange {
  const line = doc.lineAt(selection.main.head);
  const textStart = line.from + getIndentation(line.text).length;
  return EditorSelection.cursor(selection.main.head === textStart ? line.from : textStart);
}

export const MOTIONS_BY_SHORTCUT: Record<string, Motion> = {
  ArrowLeft: defineGraphemeMotion(-1),
  ArrowRight: defineGraphemeMotion(1),
  'Ctrl+ArrowLeft': defineWordMotion(-1),
  'Ctrl+ArrowRight': defineWordMotion(1),
  ArrowUp: (state, { wrapOptions }) => moveByRows(state, -1, wrapOptions),
  ArrowDown: (state, { wrapOptions }) => moveByRows(state, 1, wrapOptions),
  PageUp: (state, { wrapOptions, pageRowCount }) => moveByRows(state, -pageRowCount, wrapOptions),
  PageDown: (state, { wrapOptions, pageRowCount }) => moveByRows(state, pageRowCount, wrapOptions),
  Home: moveToLineStart,
  End: ({ doc, selection }) => EditorSelection.cursor(doc.lineAt(selection.main.head).to),
  'Ctrl+Home': () => EditorSelection.cursor(0),
  'Ctrl+End': ({ doc }) => EditorSelection.cursor(doc.length),
};

export function applyMotion(
  state: EditorState,
  motion: Motion,
  options: MotionOptions,
  isExtending: boolean,
): TransactionSpec {
  const cursor = motion(state, options, isExtending);
  const { anchor } = state.selection.main;
  const range = isExtending
    ? EditorSelection.range(anchor, cursor.head, cursor.goalColumn, undefined, cursor.assoc)
    : cursor;
  return {
    selection: EditorSelection.create([range]),
    scrollIntoView: true,
    userEvent: 'select.keyboard',
  };
}
