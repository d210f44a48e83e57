import type { ChangeDesc, Text, Transaction } from '@codemirror/state';

import type { TextRange } from '@/lib/model/position';

import type { EditOp } from './Document';
import { getOffsetAtPosition, getTextRange, type OffsetRange } from './positions';

type Replacement = Pick<EditOp, 'range' | 'oldText' | 'newText'>;

/** Returns the smallest range of the old document that holds all of `changes`. */
function getChangedSpan(changes: ChangeDesc): OffsetRange {
  const span = { from: changes.length, to: 0 };
  changes.iterChangedRanges((from, to) => {
    span.from = Math.min(span.from, from);
    span.to = to;
  });
  return span;
}

/** Returns the text of `span` after `transaction`. `span` must contain all of its changes. */
function getNewText({ changes, newDoc }: Transaction, span: OffsetRange): string {
  return newDoc.sliceString(span.from, span.to + changes.newLength - changes.length);
}

function extendRange(range: TextRange, appendedText: string): TextRange {
  const lines = appendedText.split('\n');
  const lastLineStart = lines.length === 1 ? range.endCol : 0;
  return {
    ...range,
    endLine: range.endLine + lines.length - 1,
    endCol: lastLineStart + (lines.at(-1)?.length ?? 0),
  };
}

export function getStartOffset(content: Text, { range }: Replacement): number {
  return getOffsetAtPosition(content, { line: range.startLine, column: range.startCol });
}

export function createReplacement(transaction: Transaction): Replacement {
  const oldContent = transaction.startState.doc;
  const span = getChangedSpan(transaction.changes);
  return {
    range: getTextRange(oldContent, span),
    oldText: oldContent.sliceString(span.from, span.to),
    newText: getNewText(transaction, span),
  };
}

/**
 * Returns one replacement with the effect of `previous` followed by `transaction`, or null when
 * the two do not touch.
 */
export function mergeReplacement(
  previous: Replacement,
  transaction: Transaction,
): Replacement | null {
  const content = transaction.startState.doc;
  const previousFrom = getStartOffset(content, previous);
  const previousTo = previousFrom + previous.newText.length;
  const span = getChangedSpan(transaction.changes);
  if (span.to < previousFrom || span.from > previousTo) return null;

  const mergedSpan = { from: Math.min(previousFrom, span.from), to: Math.max(previousTo, span.to) };
  const textBefore = content.sliceString(mergedSpan.from, previousFrom);
  const textAfter = content.sliceString(previousTo, mergedSpan.to);
  const { startLine, startCol } = getTextRange(content, mergedSpan);
  return {
    range: extendRange({ ...previous.range, startLine, startCol }, textAfter),
    oldText: textBefore + previous.oldText + textAfter,
    newText: getNewText(transaction, mergedSpan),
  };
}
