import type { KeyboardContext, KeyboardEventPayload } from '@/services/KeyboardInput';

/** The content of the text field behind a `KeyboardInput` stand-in. */
export interface KeyboardBuffer {
  text: string;
  selectionStart: number;
  selectionEnd: number;
  composingRange: { start: number; end: number } | null;
}

export const EMPTY_KEYBOARD_BUFFER: KeyboardBuffer = {
  text: '',
  selectionStart: 0,
  selectionEnd: 0,
  composingRange: null,
};

/** Returns `buffer` itself, with its composition, when `context` equals its content. */
export function applyKeyboardContext(
  buffer: KeyboardBuffer,
  { textBefore, selectedText, textAfter }: KeyboardContext,
): KeyboardBuffer {
  const text = textBefore + selectedText + textAfter;
  const selectionStart = textBefore.length;
  const selectionEnd = selectionStart + selectedText.length;
  const isEqual =
    text === buffer.text &&
    selectionStart === buffer.selectionStart &&
    selectionEnd === buffer.selectionEnd;
  return isEqual ? buffer : { text, selectionStart, selectionEnd, composingRange: null };
}

/** Compares code points, so that no edit splits a surrogate pair. Returns a UTF-16 length. */
function getCommonLength(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex((codePoint, index) => codePoint !== second[index]);
  return first.slice(0, mismatchIndex === -1 ? undefined : mismatchIndex).join('').length;
}

/** The replaced range always contains the old selection: repeated characters are ambiguous. */
function findReplacement(
  previous: KeyboardBuffer,
  next: KeyboardBuffer,
): { start: number; previousEnd: number; nextEnd: number } {
  const suffixLength = getCommonLength(
    Array.from(previous.text.slice(previous.selectionEnd)).reverse(),
    Array.from(next.text.slice(next.selectionEnd)).reverse(),
  );
  const nextEnd = next.text.length - suffixLength;
  const start = getCommonLength(
    Array.from(previous.text.slice(0, previous.selectionStart)),
    Array.from(next.text.slice(0, nextEnd)),
  );
  return { start, previousEnd: previous.text.length - suffixLength, nextEnd };
}

function diffSelection(start: number, end: number, next: KeyboardBuffer): KeyboardEventPayload[] {
  if (next.selectionStart === start && next.selectionEnd === end) return [];
  const anchorOffset = next.selectionStart - start;
  return [{ type: 'selection', anchorOffset, headOffset: next.selectionEnd - start }];
}

/** Returns the events that the `KeyboardInput` contract prescribes for one batch of changes. */
export function diffKeyboardBuffers(
  previous: KeyboardBuffer,
  next: KeyboardBuffer,
): KeyboardEventPayload[] {
  if (previous.text === next.text) {
    return diffSelection(previous.selectionStart, previous.selectionEnd, next);
  }
  const { start, previousEnd, nextEnd } = findReplacement(previous, next);
  const { composingRange } = next;
  return [
    {
      type: 'edit',
      deletedBeforeLength: previous.selectionStart - start,
      deletedAfterLength: previousEnd - previous.selectionEnd,
      insertedText: next.text.slice(start, nextEnd),
      composingRange: composingRange && {
        start: composingRange.start - nextEnd,
        end: composingRange.end - nextEnd,
      },
    },
    ...diffSelection(nextEnd, nextEnd, next),
  ];
}
