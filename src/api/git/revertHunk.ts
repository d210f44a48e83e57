import { UserError } from '@/lib/errors';
import { removeHunk } from '@/lib/git/hunks';
import type { FileChange } from '@/lib/git/status';
import { decodeLossless, encodeLossless, hasEscapedBytes } from '@/lib/losslessText';

import { readDiff } from './diff';
import { assertNoPendingOperation } from './pendingOperation';
import type { Repository } from './Repository';

/** Returns the lines of one hunk to their state in HEAD. No other byte of the file changes. */
export async function revertHunk(
  repository: Repository,
  change: FileChange,
  hunkId: string,
): Promise<void> {
  await assertNoPendingOperation(repository);
  if (hasEscapedBytes(change.path)) {
    throw new UserError('This file’s name is not UTF-8. Use “git restore -p” in the terminal.');
  }
  const diff = await readDiff(repository, { change, commitHash: null });
  const hunk = diff.hunks.find(({ id }) => id === hunkId);
  if (hunk === undefined) {
    throw new UserError(`${change.path} has changed since you opened it. Check it again.`);
  }

  const { fileSystem, directory } = repository;
  const path = `${directory}/${change.path}`;
  const text = removeHunk(decodeLossless(await fileSystem.readFile(path)), diff, hunk);
  if (text === null) {
    throw new UserError(
      'Git stores this file in another form. Use “git restore -p” in the terminal.',
    );
  }
  await fileSystem.writeFileAtomically(path, encodeLossless(text));
}
