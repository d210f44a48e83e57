import type { EditorState } from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';
import type { KeyboardContext } from '@/services/KeyboardInput';

/** Enough text on each side of the selection for swipe-delete and recomposition to find words. */
const CONTEXT_LENGTH = 256;
const MIN_CONTEXT_LENGTH = CONTEXT_LENGTH / 2;
const MAX_CONTEXT_LENGTH = CONTEXT_LENGTH * 2;
/** The native text field lays out all of its text, so it gets only the start of a long selection. */
const MAX_SELECTED_LENGTH = 4_096;

function alignToCodePoint({ doc }: EditorState, offset: number): number {
  return /[\uDC00-\uDFFF]/.test(doc.sliceString(offset, offset + 1)) ? offset - 1 : offset;
}

export function getCenteredContextRange(state: EditorState): OffsetRange {
  const { from, to } = state.selection.main;
  return {
    from: alignToCodePoint(state, Math.max(0, from - CONTEXT_LENGTH)),
    to: alignToCodePoint(state, Math.min(state.doc.length, to + CONTEXT_LENGTH)),
  };
}

function isUsableLength(length: number, availableLength: number): boolean {
  return length >= Math.min(MIN_CONTEXT_LENGTH, availableLength) && length <= MAX_CONTEXT_LENGTH;
}

export function isUsableContextRange({ doc, selection }: EditorState, range: OffsetRange): boolean {
  const { from, to } = selection.main;
  return isUsableLength(from - range.from, from) && isUsableLength(range.to - to, doc.length - to);
}

export function readKeyboardContext(
  state: EditorState,
  range: OffsetRange,
  sequenceNumber: number,
): KeyboardContext {
  const { from, to } = state.selection.main;
  const selectionEnd = alignToCodePoint(state, Math.min(to, from + MAX_SELECTED_LENGTH));
  return {
    textBefore: state.sliceDoc(range.from, from),
    selectedText: state.sliceDoc(from, selectionEnd),
    textAfter: state.sliceDoc(to, range.to),
    sequenceNumber,
  };
}
