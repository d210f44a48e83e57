import { differenceBy, filterAsync, intersectionBy } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { parseConflicts } from '@/lib/git/conflictMarkers';
import type { ResumableCommand } from '@/lib/git/PendingOperation';
import { parseTreeChanges } from '@/lib/git/treeChanges';
import {
  isAbsentOnBothSides,
  parseUnmergedPaths,
  type UnmergedPath,
} from '@/lib/git/unmergedFiles';

import { createCommandFailure } from '../process/commandFailure';
import { readStatus } from './changes';
import { markUnmerged, readMergedText, stagePaths } from './conflicts';
import { hasCommit } from './history';
import { readUnmergedPaths } from './pendingOperation';
import type { Repository } from './Repository';
import { restoreEntries, writeIndexEntries } from './restoreEntries';
import { readEmptyTreeHash, readIndexChanges, readTreeChanges } from './treeChanges';

/** The commit that a command is applying, for those that refuse to go on when it changes nothing. */
const APPLIED_COMMIT_REFS: Partial<Record<ResumableCommand, string>> = {
  'cherry-pick': 'CHERRY_PICK_HEAD',
  revert: 'REVERT_HEAD',
};

async function readResolvedPaths({ runGit }: Repository): Promise<UnmergedPath[]> {
  return parseUnmergedPaths(await runGit(['ls-files', '--resolve-undo', '-z']));
}

/** Lists the files that count as resolved, although they have conflict markers. */
export async function listMarkedPaths(repository: Repository): Promise<string[]> {
  const markedPaths = await filterAsync(
    await readResolvedPaths(repository),
    async (path) => parseConflicts((await readMergedText(repository, path)) ?? '').length > 0,
  );
  return markedPaths.map(({ path }) => path);
}

/**
 * Stages what the user has edited in the files of the operation. `--continue` would leave those
 * edits out, and `--abort` would fail on them. Resolves to a function that restores the index.
 */
async function stageEdits(
  repository: Repository,
  command: ResumableCommand,
): Promise<() => Promise<void>> {
  const getPath = ({ path }: { path: string }): string => path;
  const unmergedPaths = await readUnmergedPaths(repository);
  const output = await repository.runGit(['diff-files', '-z', '--ignore-submodules=all']);
  const allEdits = differenceBy(parseTreeChanges(output), unmergedPaths, getPath);
  const ownFiles = [
    ...(await readIndexChanges(repository, 'HEAD')),
    ...(await readResolvedPaths(repository)),
  ];
  // A rebase starts without uncommitted changes, and does not go on while there are any.
  const edits = command === 'rebase' ? allEdits : intersectionBy(allEdits, ownFiles, getPath);
  const absentPaths = unmergedPaths.filter(isAbsentOnBothSides);
  await stagePaths(repository, [...edits, ...absentPaths].map(getPath));
  return async () => {
    await writeIndexEntries(
      repository,
      edits.map(({ path, oldEntry }) => ({ path, entry: oldEntry })),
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
  abortSignal: AbortSignal,
): Promise<void> {
  if (!(await readUnmergedPaths(repository)).every(isAbsentOnBothSides)) {
    throw new UserError('Some files still have conflicts. Resolve them first.');
  }
  const { headHash } = await readStatus(repository);
  const restoreIndex = await stageEdits(repository, command);
  const args = [command, (await isEmptyStep(repository, command)) ? '--skip' : '--continue'];
  // The editor `:` accepts the message that git has prepared.
  const result = await repository.attemptGit(args, { abortSignal, env: { GIT_EDITOR: ':' } });
  if (result.exitCode === 0 || (await readUnmergedPaths(repository)).length > 0) return;
  const isCommitted = (await readStatus(repository)).headHash !== headHash;
  if (isCommitted && abortSignal.aborted) return;
  if (!isCommitted) await restoreIndex();
  throw createCommandFailure('Git reported a problem:', result.stdout + result.stderr);
}

export async function abortOperation(
  repository: Repository,
  command: ResumableCommand,
): Promise<void> {
  const restoreIndex = await stageEdits(repository, command);
  try {
    await repository.runGit([command, '--abort']);
  } catch (error) {
    await restoreIndex();
    throw error;
  }
}

/** Lists the untracked files that a stash has brought back, and that nobody has edited since. */
async function listRestoredNewPaths(repository: Repository, stashHash: string): Promise<string[]> {
  const untrackedCommit = `${stashHash}^3`;
  if (!(await hasCommit(repository, untrackedCommit))) return [];
  const emptyTreeHash = await readEmptyTreeHash(repository);
  const paths = [];
  for (const { path, newEntry } of await readTreeChanges(
    repository,
    emptyTreeHash,
    untrackedCommit,
  )) {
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
  const changes = intersectionBy(indexChanges, stashedFiles, ({ path }) => path);
  await restoreEntries(repository, [
    ...changes.map(({ path, oldEntry }) => ({ path, entry: oldEntry })),
    ...(await listRestoredNewPaths(repository, stashHash)).map((path) => ({ path, entry: null })),
  ]);
}
