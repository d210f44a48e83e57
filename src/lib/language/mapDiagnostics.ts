import type { ChangeDesc, Text, Transaction } from '@codemirror/state';

import { getOffsetRange, getTextRange, type OffsetRange } from '@/lib/documents/positions';
import type { Diagnostic } from '@/lib/model/diagnostic';

/** All the edits that turned `oldContent` into `newContent`. */
export interface EditHistory {
  oldContent: Text;
  newContent: Text;
  changes: ChangeDesc;
}

export function extendHistory(
  history: EditHistory | undefined,
  { startState, newDoc, changes }: Transaction,
): EditHistory {
  return {
    oldContent: history?.oldContent ?? startState.doc,
    newContent: newDoc,
    changes: history?.changes.composeDesc(changes.desc) ?? changes.desc,
  };
}

/** Text typed at either end stays outside the range. Returns null when its own text changed. */
function mapRange({ from, to }: OffsetRange, history: EditHistory): OffsetRange | null {
  const { oldContent, newContent, changes } = history;
  const newFrom = changes.mapPos(from, 1);
  const newRange = { from: newFrom, to: newFrom + to - from };
  if (changes.touchesRange(from, to) === false) return newRange;

  // An empty range marks something missing, which an edit at that position may have supplied.
  const newText = newContent.sliceString(newFrom, Math.max(newFrom, changes.mapPos(to, -1)));
  return from < to && newText === oldContent.sliceString(from, to) ? newRange : null;
}

/** Maps diagnostics through the edits, and drops those whose text was edited. */
export function mapDiagnostics(
  diagnostics: readonly Diagnostic[],
  history: EditHistory,
): Diagnostic[] {
  return diagnostics.flatMap((diagnostic) => {
    const offsets = mapRange(getOffsetRange(history.oldContent, diagnostic.range), history);
    return offsets ? [{ ...diagnostic, range: getTextRange(history.newContent, offsets) }] : [];
  });
}
