import {
  ChangeSet,
  type ChangeSpec,
  EditorSelection,
  type EditorState,
  Text,
  type Transaction,
} from '@codemirror/state';
import { DIFF_DELETE, DIFF_INSERT, makeDiff } from '@sanity/diff-match-patch';
import { clamp } from 'es-toolkit';

import { getOffsetAtPosition, getPositionAtOffset } from './positions';

/** The diff blocks the JavaScript thread. Past this time it is still correct, but coarser. */
const DIFF_TIMEOUT_SEC = 0.3;

function diffDocuments(oldContent: Text, newContent: Text): ChangeSet {
  const diffs = makeDiff(oldContent.toString(), newContent.toString(), {
    timeout: DIFF_TIMEOUT_SEC,
  });
  const changes: ChangeSpec[] = [];
  let offset = 0;
  for (const [diffType, text] of diffs) {
    if (diffType === DIFF_INSERT) {
      changes.push({ from: offset, insert: Text.of(text.split('\n')) });
    } else {
      if (diffType === DIFF_DELETE) changes.push({ from: offset, to: offset + text.length });
      offset += text.length;
    }
  }
  return ChangeSet.of(changes, oldContent.length);
}

/** An offset stays with the token that it touches. In replaced text it keeps its line and column. */
function mapOffset(offset: number, changes: ChangeSet, oldContent: Text, newContent: Text): number {
  const followsToken = oldContent.sliceString(offset - 1, offset).trim() !== '';
  let newOffset = changes.mapPos(offset, followsToken ? -1 : 1);
  changes.iterChangedRanges((oldFrom, oldTo, newFrom, newTo) => {
    if (offset <= oldFrom || offset >= oldTo) return;
    const { line, column } = getPositionAtOffset(oldContent, offset);
    const lineShift = newContent.lineAt(newFrom).number - oldContent.lineAt(oldFrom).number;
    const shiftedOffset = getOffsetAtPosition(newContent, { line: line + lineShift, column });
    newOffset = clamp(shiftedOffset, newFrom, newTo);
  });
  return newOffset;
}

/** Returns a transaction that yields `newContent` by small changes, and keeps the selection. */
export function replaceContent(
  state: EditorState,
  newContent: Text,
  userEvent: 'format' | 'reload',
): Transaction {
  const changes = diffDocuments(state.doc, newContent);
  const { anchor, head } = state.selection.main;
  const selection = EditorSelection.single(
    mapOffset(anchor, changes, state.doc, newContent),
    mapOffset(head, changes, state.doc, newContent),
  );
  return state.update({ changes, selection, userEvent, filter: false });
}
