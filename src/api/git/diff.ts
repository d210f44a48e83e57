import { type FileDiff, parseFileDiff } from '@/lib/git/hunks';
import { type FileChange, isNewFile } from '@/lib/git/status';
import { encodeUtf8 } from '@/lib/utf8';

import { readCommittedFile, writeBlob } from './blobs';
import { type Repository, toPathspec } from './Repository';

/** git reports a larger file as binary. This is the editor's limit too. */
const SIZE_LIMIT_ARGS = ['-c', 'core.bigFileThreshold=5m'];

/** Makes each run of changed lines a hunk, and overrides the settings that change a patch. */
const PATCH_ARGS = [
  '--unified=0',
  '--inter-hunk-context=0',
  '--diff-algorithm=histogram',
  '--indent-heuristic',
  '--no-color',
  '--no-ext-diff',
  '--no-textconv',
  '--no-prefix',
  '--no-renames',
  '--submodule=short',
];

export interface DiffTarget {
  change: FileChange;
  /** Null for an uncommitted change. */
  commitHash: string | null;
}

function readPatch(
  { runGit }: Repository,
  [command = '', ...args]: readonly string[],
  stdin?: Uint8Array,
): Promise<string> {
  const options = { stdin, allowsExitCodeOne: true };
  return runGit([...SIZE_LIMIT_ARGS, command, ...PATCH_ARGS, ...args], options);
}

function getDiffArgs({ change, commitHash }: DiffTarget): string[] {
  const pathspec = toPathspec(change.path);
  if (commitHash !== null) {
    return ['show', '--format=', '--first-parent', commitHash, '--', pathspec];
  }
  if (isNewFile(change)) return ['diff', '--no-index', '--', '/dev/null', `./${change.path}`];
  return ['diff-index', 'HEAD', '--', pathspec];
}

export async function readDiff(repository: Repository, target: DiffTarget): Promise<FileDiff> {
  const { change, commitHash } = target;
  const patch = await readPatch(repository, getDiffArgs(target));
  // The patch of a binary or oversized file has no hunk.
  if (isNewFile(change) || !patch.includes('\n@@ ')) return parseFileDiff(patch, null);
  const oldRevision = commitHash === null ? 'HEAD' : `${commitHash}^`;
  return parseFileDiff(patch, await readCommittedFile(repository, oldRevision, change.path));
}

/** Returns the diff that the file of `change` will have once `text` is saved to it. */
export async function readUnsavedDiff(
  repository: Repository,
  change: FileChange,
  text: string,
): Promise<FileDiff> {
  const oldFile = isNewFile(change)
    ? null
    : await readCommittedFile(repository, 'HEAD', change.path);
  if (oldFile === null) {
    const args = ['diff', '--no-index', '--', '/dev/null', '-'];
    return parseFileDiff(await readPatch(repository, args, encodeUtf8(text)), null);
  }
  const newHash = await writeBlob(repository, text, change.path);
  return parseFileDiff(await readPatch(repository, ['diff', oldFile.hash, newHash]), oldFile);
}
