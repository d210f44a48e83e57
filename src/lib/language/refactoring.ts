import type { Text } from '@codemirror/state';
import { sortBy } from 'es-toolkit';

import type { EditOperation, FileOperation, TextEdit } from '@/lib/documents/FileOperation';
import { getOffsetRange, type OffsetRange } from '@/lib/documents/positions';

import { sortTabStops, type TabStop } from './snippet';

/** The titles of the server's actions that generate a new name. */
const NAMING_ACTION_PATTERN =
  /^(Extract into \w+|Extract type as type alias|Extract Module|Convert closure to fn|Generate trait from impl|Replace impl trait with type parameter|Add Label)$/;

/** The generated names that the server does not mark with a tab stop. */
const UNMARKED_NAME_PATTERN = /\b(modname|fun_name)\b/;

interface SnippetEdit extends TextEdit {
  /** Offsets into `newText`. */
  tabStops?: TabStop[];
}

/** A `FileOperation` whose edits can mark what the user should fill in next. */
export type RefactoringOperation =
  | Exclude<FileOperation, EditOperation>
  | (Omit<EditOperation, 'edits'> & { edits: readonly SnippetEdit[] });

/** A file, and its text before the operations. */
interface EditedFile {
  path: string;
  content: Text;
}

/** Returns the file's edits in text order, each with the offset that its `newText` gets. */
function locateEdits(
  operations: readonly RefactoringOperation[],
  { path, content }: EditedFile,
): { edit: SnippetEdit; start: number }[] {
  const operation = operations.find((candidate) => candidate.path === path);
  if (operation?.type !== 'edit') return [];

  const edits = operation.edits.map((edit) => ({ edit, ...getOffsetRange(content, edit.range) }));
  let lengthChange = 0;
  return sortBy(edits, ['from', 'to']).map(({ edit, from, to }) => {
    const start = from + lengthChange;
    lengthChange += edit.newText.length - (to - from);
    return { edit, start };
  });
}

/** Returns where the tab stops of `file` are after `operations`. */
export function locateTabStops(
  operations: readonly RefactoringOperation[],
  file: EditedFile,
): OffsetRange[] {
  const tabStops = locateEdits(operations, file).flatMap(({ edit, start }) =>
    (edit.tabStops ?? []).map((stop) => ({
      ...stop,
      from: start + stop.from,
      to: start + stop.to,
    })),
  );
  return sortTabStops(tabStops);
}

/**
 * Returns the start offset of the name that an action generates, or undefined when there is none.
 */
export function locateNewName(
  actionTitle: string,
  operations: readonly RefactoringOperation[],
  file: EditedFile,
): number | undefined {
  if (!NAMING_ACTION_PATTERN.test(actionTitle)) return undefined;
  const unmarkedOffsets = locateEdits(operations, file).flatMap(({ edit, start }) => {
    const index = edit.newText.search(UNMARKED_NAME_PATTERN);
    return index === -1 ? [] : start + index;
  });
  return locateTabStops(operations, file)[0]?.from ?? unmarkedOffsets[0];
}
