import type { CommittedFile } from '@/lib/git/hunks';
import { encodeLossless } from '@/lib/losslessText';

import { type Repository, toPathspec } from './Repository';

export function readBlob({ runGit }: Repository, hash: string): Promise<string> {
  return runGit(['cat-file', 'blob', hash]);
}

/** Resolves to the hash. With `workingPath`, git first converts `text` as it would that file's. */
export async function writeBlob(
  { runGit }: Repository,
  text: string,
  workingPath?: string,
): Promise<string> {
  const filterArg = workingPath === undefined ? '--no-filters' : `--path=${workingPath}`;
  const stdin = encodeLossless(text);
  return (await runGit(['hash-object', '-w', filterArg, '--stdin'], { stdin })).trim();
}

/** Resolves to null unless `path` is a regular file in `revision`. */
export async function readCommittedFile(
  repository: Repository,
  revision: string,
  path: string,
): Promise<CommittedFile | null> {
  const treeEntry = await repository.runGit(['ls-tree', revision, '--', toPathspec(path)]);
  const [, mode, hash] = /^(100\d{3}) blob (\w+)/.exec(treeEntry) ?? [];
  if (mode === undefined || hash === undefined) return null;
  return { mode, hash, text: await readBlob(repository, hash) };
}
