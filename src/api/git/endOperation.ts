import { differenceBy, filterAsync, intersectionBy } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { parseConflicts } from '@/lib/git/conflictMarkers';
import type { FileSelections } from '@/lib/git/fileSelection';
import type { ResumableCommand } from '@/lib/git/PendingOperation';
import { getPath, type TreeChange } from '@/lib/git/treeChanges';
import { isAbsentOnBothSides } from '@/lib/git/unmergedFiles';

import { createCommandFailure } from '../process/commandFailure';
import { readStatus } from './changes';
import { markUnmerged, readMergedText, stagePaths } from './conflicts';
import { hasCommit } from './history';
import { listOldEntries, writeIndexEntries } from './indexEntries';
import {
  listStagedFiles,
  listUnrelatedChanges,
  listUnselectedChanges,
  readResolvedPaths,
  readUnstagedChanges,
} from './operationFiles';
import { readUnmergedPaths } from './pendingOperation';
import type { Repository } from './Repository';
import { restoreEntries } from './restoreEntries';
import { readUntrackedChanges } from './stashes';
import { readIndexChanges, readTreeChanges } from './treeChanges';

/**
 * The ref of the commit being applied, for the commands whose `--continue` fails on an empty
 * commit.
 */
const APPLIED_COMMIT_REFS: Partial<Record<ResumableCommand, string>> = {
  'cherry-pick': 'CHERRY_PICK_HEAD',
  revert: 'REVERT_HEAD',
};

/** Lists the files that count as resolved, although they have conflict markers. */
export async function listMarkedPaths(repository: Repository): Promise<string[]> {
  const markedPaths = await filterAsync(
    await readResolvedPaths(repository),
    async (path) => parseConflicts((await readMergedText(repository, path)) ?? '').length > 0,
  );
  return markedPaths.map(getPath);
}

/**
 * `--continue` commits the index and `--abort` discards it. This unstages `excludedChanges`, and
 * stages the user's edits to the files of the operation. Resolves to a function that undoes both.
 */
async function prepareIndex(
  repository: Repository,
  command: ResumableCommand,
  excludedChanges: readonly TreeChange[],
): Promise<() => Promise<void>> {
  await writeIndexEntries(repository, listOldEntries(excludedChanges));
  const unmergedPaths = await readUnmergedPaths(repository);
  const allEdits = differenceBy(await readUnstagedChanges(repository), unmergedPaths, getPath);
  const ownFiles = await listStagedFiles(repository);
  // A rebase starts with a clean working tree, and `--continue` fails unless it is still clean.
  const edits = command === 'rebase' ? allEdits : intersectionBy(allEdits, ownFiles, getPath);
  const absentPaths = unmergedPaths.filter(isAbsentOnBothSides);
  await stagePaths(repository, [...edits, ...absentPaths].map(getPath));
  return async () => {
    await writeIndexEntries(repository, listOldEntries(edits));
    await writeIndexEntries(
      repository,
      excludedChanges.map(({ path, newEntry }) => ({ path, entry: newEntry })),
    );
    await markUnmerged(repository, absentPaths);
  };
}

async function isEmptyStep(repository: Repository, command: ResumableCommand): Promise<boolean> {
  const ref = APPLIED_COMMIT_REFS[command];
  if (ref === undefined || !(await hasCommit(repository, ref))) return false;
  return (await readIndexChanges(repository, 'HEAD')).length === 0;
}

/** Commits the resolved step. A series of commits can then stop at its next conflict. */
export async function continueOperation(
  repository: Repository,
  command: ResumableCommand,
  selections: FileSelections,
  abortSignal: AbortSignal,
): Promise<void> {
  if (!(await readUnmergedPaths(repository)).every(isAbsentOnBothSides)) {
    throw new UserError('Some files still have conflicts. Resolve them first.');
  }
  const { headHash } = await readStatus(repository);
  const unselectedChanges = await listUnselectedChanges(repository, command, selections);
  const restoreIndex = await prepareIndex(repository, command, unselectedChanges);
  const args = [command, (await isEmptyStep(repository, command)) ? '--skip' : '--continue'];
  // The editor `:` accepts the message that git has prepared.
  const result = await repository.attemptGit(args, { abortSignal, env: { GIT_EDITOR: ':' } });
  if (result.exitCode === 0 || (await readUnmergedPaths(repository)).length > 0) return;
  const isCommitted = (await readStatus(repository)).headHash !== headHash;
  if (isCommitted && abortSignal.aborted) return;
  if (!isCommitted) await restoreIndex();
  throw createCommandFailure('Git reported a problem:', {
    program: 'git',
    exitCode: result.exitCode,
    output: result.stdout + result.stderr,
  });
}

export async function abortOperation(
  repository: Repository,
  command: ResumableCommand,
): Promise<void> {
  const restoreIndex = await prepareIndex(
    repository,
    command,
    await listUnrelatedChanges(repository, command),
  );
  try {
    await repository.runGit([command, '--abort']);
  } catch (error) {
    await restoreIndex();
    throw error;
  }
}

/** Lists the untracked files that were restored from a stash and have not been modified since. */
async function listRestoredNewPaths(repository: Repository, stashHash: string): Promise<string[]> {
  const paths = [];
  for (const { path, newEntry } of await readUntrackedChanges(repository, stashHash)) {
    const { stdout } = await repository.attemptGit(['hash-object', '--', path]);
    if (stdout.trim() === newEntry?.hash) paths.push(path);
  }
  return paths;
}

/** git has no command for this. `git reset --merge` would also drop every other staged change. */
export async function abortStashRestore(repository: Repository, stashHash: string): Promise<void> {
  const stashedFiles = [
    ...(await readTreeChanges(repository, `${stashHash}^`, stashHash)),
    ...(await readUnmergedPaths(repository)),
  ];
  const indexChanges = await readIndexChanges(repository, 'HEAD');
  const changes = intersectionBy(indexChanges, stashedFiles, getPath);
  await restoreEntries(repository, [
    ...listOldEntries(changes),
    ...(await listRestoredNewPaths(repository, stashHash)).map((path) => ({ path, entry: null })),
  ]);
}
