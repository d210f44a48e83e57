import type { EditorState, TransactionSpec } from '@codemirror/state';

import { type Direction, findGraphemeBoundary, findWordBoundary } from '../boundaries';
import { getIndentation, getIndentUnit, removeIndentLevel } from '../indentation';
import { getAutoClosedPair } from './autoClosedPairs';
import { replaceRange } from './editSpec';

const EMPTY_DOC_COMMENT_PATTERN = /^\s*\/\/[/!] $/;

/** Deletes the selection if there is one, and otherwise from the cursor to `offset`. */
function deleteToOffset(state: EditorState, offset: number): TransactionSpec {
  const range = state.selection.main;
  if (!range.empty) return replaceRange('delete.backward', range);
  return offset < range.head
    ? replaceRange('delete.backward', { from: offset, to: range.head })
    : replaceRange('delete.forward', { from: range.head, to: offset });
}

/** Deletes the whole graphemes that cover `length` code units before the cursor. */
export function deleteGraphemes(state: EditorState, length: number): TransactionSpec {
  const { head } = state.selection.main;
  let from = head;
  while (from > Math.max(0, head - length)) from = findGraphemeBoundary(state, from, -1);
  return deleteToOffset(state, from);
}

/** Deletes a grapheme, or what one key added: a pair, an indent level or a doc comment's prefix. */
export function deleteBackward(state: EditorState, tabWidth: number): TransactionSpec {
  const { head, empty } = state.selection.main;
  const pair = getAutoClosedPair(state);
  if (empty && pair?.openerOffset === head - 1 && pair.closerOffset === head) {
    return replaceRange('delete.backward', { from: head - 1, to: head + 1 });
  }
  const line = state.doc.lineAt(head);
  const indentation = getIndentation(line.text).slice(0, head - line.from);
  const indentationEnd = line.from + indentation.length;
  if (indentation !== '' && head === indentationEnd) {
    const indentUnit = getIndentUnit(state.doc, line, tabWidth);
    return deleteToOffset(state, line.from + removeIndentLevel(indentation, indentUnit).length);
  }
  if (head === line.to && EMPTY_DOC_COMMENT_PATTERN.test(line.text)) {
    return deleteToOffset(state, indentationEnd);
  }
  return deleteGraphemes(state, 1);
}

export function deleteForward(state: EditorState): TransactionSpec {
  return deleteToOffset(state, findGraphemeBoundary(state, state.selection.main.head, 1));
}

export function deleteWord(state: EditorState, direction: Direction): TransactionSpec {
  return deleteToOffset(state, findWordBoundary(state, state.selection.main.head, direction));
}
