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

import { followToken } from './followToken';
import { getOffsetAtPosition, getPositionAtOffset } from './positions';

/** The diff blocks the JavaScript thread. Past this time it is still correct, but coarser. */
const DIFF_TIMEOUT_SEC = 0.3;

const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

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

/** An offset is mapped with its adjacent token. In replaced text it keeps its line and column. */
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
  const splitsCharacter = LOW_SURROGATE_PATTERN.test(
    newContent.sliceString(newOffset, newOffset + 1),
  );
  return splitsCharacter ? newOffset - 1 : newOffset;
}

/** Returns a transaction that yields `newContent` by small changes, and keeps the selection. */
export function replaceContent(
  state: EditorState,
  newContent: Text,
  userEvent: 'format' | 'reload',
): Transaction {
  const changes = diffDocuments(state.doc, newContent);
  const isFormat = userEvent === 'format';
  const getNewOffset = (offset: number): number =>
    (isFormat ? followToken(state.doc.toString(), newContent.toString(), offset) : undefined) ??
    mapOffset(offset, changes, state.doc, newContent);

  const { anchor, head, empty } = state.selection.main;
  const newHead = getNewOffset(head);
  const selection = EditorSelection.single(empty ? newHead : getNewOffset(anchor), newHead);
  return state.update({ changes, selection, userEvent, scrollIntoView: isFormat, filter: false });
}
