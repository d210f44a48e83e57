import type { TransactionSpec } from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';

/**
 * Undo merges consecutive edits of the first three kinds. Each of the others is a separate step.
 */
type EditEvent =
  | 'input.type'
  | 'delete.backward'
  | 'delete.forward'
  | 'input.paste'
  | 'input.command'
  | 'delete.cut';

/** Replaces `range` with both texts and puts the cursor between them. */
export function replaceRange(
  userEvent: EditEvent,
  { from, to }: OffsetRange,
  textBeforeCursor = '',
  textAfterCursor = '',
): TransactionSpec {
  return {
    changes: { from, to, insert: textBeforeCursor + textAfterCursor },
    selection: { anchor: from + textBeforeCursor.length },
    scrollIntoView: true,
    userEvent,
  };
}

export function pasteText(range: OffsetRange, text: string): TransactionSpec {
  return replaceRange('input.paste', range, text.replace(/\r\n?/g, '\n'));
}
