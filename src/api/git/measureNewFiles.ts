import { compact, sumBy } from 'es-toolkit';

import type { TreeChange } from '@/lib/git/treeChanges';
import { encodeUtf8 } from '@/lib/utf8';

import type { Repository } from './Repository';

/** The most that the file system adds to a file's size by allocating whole blocks. */
const BLOCK_SIZE_BYTES = 4096;

/** Resolves to the storage in bytes that the new entries of `changes` need in the working tree. */
export async function measureNewFiles(
  { runGit }: Repository,
  changes: readonly TreeChange[],
): Promise<number> {
  const stdin = encodeUtf8(compact(changes.map(({ newEntry }) => newEntry?.hash)).join('\n'));
  const output = await runGit(['cat-file', '--batch-check'], { stdin });
  return sumBy([...output.matchAll(/ blob (\d+)/g)], ([, size]) => Number(size) + BLOCK_SIZE_BYTES);
}
