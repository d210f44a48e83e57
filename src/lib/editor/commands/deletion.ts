import type { EditorState, TransactionSpec } from '@codemirror/state';

import { type Direction, findGraphemeBoundary, findWordBoundary } from '../boundaries';
import { getAutoClosedPair } from './autoClosedPairs';
import { replaceRange } from './editSpec';

/** Deletes the selection if there is one, and otherwise from the cursor to `offset`. */
function deleteToOffset(state: EditorState, offset: number): TransactionSpec {
  const range = state.selection.main;
  if (!range.empty) return replaceRange('delete.backward', range);
  return offset < range.head
    ? replaceRange('delete.backward', { from: offset, to: range.head })
    : replaceRange('delete.forward', { from: range.head, to: offset });
}

/** Deletes the whole graphemes that cover `length` code units, or both halves of an empty pair. */
export function deleteBackward(state: EditorState, length = 1): TransactionSpec {
  const { head, empty } = state.selection.main;
  let from = head;
  while (from > Math.max(0, head - length)) from = findGraphemeBoundary(state, from, -1);
  const pair = getAutoClosedPair(state);
  if (empty && length === 1 && pair?.openerOffset === from && pair.closerOffset === head) {
    return replaceRange('delete.backward', { from, to: head + 1 });
  }
  return deleteToOffset(state, from);
}

export function deleteForward(state: EditorState): TransactionSpec {
  return deleteToOffset(state, findGraphemeBoundary(state, state.selection.main.head, 1));
}

export function deleteWord(state: EditorState, direction: Direction): TransactionSpec {
  return deleteToOffset(state, findWordBoundary(state, state.selection.main.head, direction));
}
