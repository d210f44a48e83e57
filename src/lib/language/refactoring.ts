import type { Text } from '@codemirror/state';
import { sortBy } from 'es-toolkit';

import type { FileOperation, TextEdit } from '@/lib/documents/FileOperation';
import { getOffsetRange, type OffsetRange } from '@/lib/documents/positions';

import { sortTabStops, type TabStop } from './snippet';

interface SnippetEdit extends TextEdit {
  /** Offsets into `newText`. */
  tabStops?: TabStop[];
}

/** A `FileOperation` whose edits can mark what the user should fill in next. */
export type RefactoringOperation =
  | Exclude<FileOperation, { type: 'edit' }>
  | { type: 'edit'; path: string; edits: readonly SnippetEdit[]; expectedVersion?: number };

/** Returns where the tab stops of `path` are after `operations`. `content` is its text before. */
export function locateTabStops(
  operations: readonly RefactoringOperation[],
  { path, content }: { path: string; content: Text },
): OffsetRange[] {
  const operation = operations.find((candidate) => candidate.path === path);
  if (operation?.type !== 'edit') return [];

  const edits = operation.edits.map((edit) => ({
    ...edit,
    ...getOffsetRange(content, edit.range),
  }));
  const tabStops: TabStop[] = [];
  let lengthChange = 0;
  for (const edit of sortBy(edits, ['from'])) {
    const start = edit.from + lengthChange;
    for (const stop of edit.tabStops ?? []) {
      tabStops.push({ ...stop, from: start + stop.from, to: start + stop.to });
    }
    lengthChange += edit.newText.length - (edit.to - edit.from);
  }
  return sortTabStops(tabStops);
}
