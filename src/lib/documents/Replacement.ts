import type { Text } from '@codemirror/state';
import { uniqBy } from 'es-toolkit';

import type { EditOperation } from './FileOperation';
import { getTextRange, type OffsetRange } from './positions';

export interface Replacement extends OffsetRange {
  insert: string;
}

export interface SourceFile {
  path: string;
  content: Text;
}

/** Its offsets are in `content`. */
export type FileReplacement = SourceFile & Replacement;

/** Returns one operation per file. */
export function createEditOperations(replacements: readonly FileReplacement[]): EditOperation[] {
  return uniqBy(replacements, ({ path }) => path).map(({ path, content }) => ({
    type: 'edit',
    path,
    expectedContent: content,
    edits: replacements
      .filter((replacement) => replacement.path === path)
      .map(({ insert, ...range }) => ({ range: getTextRange(content, range), newText: insert })),
  }));
}
