import { createPatch } from 'diff';

import { parseFileDiff } from '@/lib/git/hunks';

/** Returns the diff of a modified file, without running git. */
export function createFileDiff(oldText: string, newText: string) {
  const patch = createPatch('a.rs', oldText, newText, undefined, undefined, { context: 0 });
  return parseFileDiff(patch, { mode: '100644', hash: 'old', text: oldText });
}
