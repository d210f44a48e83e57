import { uniqBy } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { getParentDirectory } from '@/lib/paths';

import { createCommandFailure } from '../process/commandFailure';
import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';
import { readStatus } from './changes';
import type { CheckoutPlan } from './planCheckout';
import { restoreEntries } from './restoreEntries';
import { readIndexChanges } from './treeChanges';

/** `git switch` prints these for a file that it could not write, and still moves HEAD. */
const WRITE_ERROR_PATTERN =
  /^error: unable to (write file|create (file|symlink)|unlink old|read sha1 file)/m;

interface CheckoutOptions {
  failureSummary?: string;
  abortSignal?: AbortSignal;
}

async function hasHeadMoved({ repository, status }: CheckoutPlan): Promise<boolean> {
  const { branchName, headHash } = await readStatus(repository);
  return branchName !== status.branchName || headHash !== status.headHash;
}

async function restoreHead({ repository: { runGit }, status }: CheckoutPlan): Promise<void> {
  const { branchName, headHash } = status;
  const ref = branchName === null ? 'HEAD' : `refs/heads/${branchName}`;
  await runGit([
    'update-ref',
    '--no-deref',
    ...(headHash === null ? ['-d', ref] : [ref, headHash]),
  ]);
  if (branchName !== null) await runGit(['symbolic-ref', 'HEAD', ref]);
}

/**
 * Undoes the command of `plan` at any stage of completion. Previous uncommitted changes are kept.
 */
export async function rollBackCheckout(plan: CheckoutPlan): Promise<void> {
  const { repository, status, headRevision, changes } = plan;
  const editedPaths = new Set(status.changes.map(({ path }) => path));
  const dirtyPaths = new Set((await readStatus(repository)).changes.map(({ path }) => path));
  // git reports neither an ignored new file, which must be deleted, nor a `skip-worktree` file,
  // which must be kept.
  const writtenChanges = changes.filter(({ path, oldEntry }) => !oldEntry || dirtyPaths.has(path));
  const indexChanges = await readIndexChanges(repository, headRevision);
  const entries = uniqBy([...indexChanges, ...writtenChanges], ({ path }) => path)
    .filter(({ path }) => !editedPaths.has(path))
    .map(({ path, oldEntry }) => ({ path, entry: oldEntry }));
  await restoreEntries(repository, entries);
  await repository.runGit(['merge', '--quit']);
  if (await hasHeadMoved(plan)) await restoreHead(plan);
}

async function runOrRollBack(plan: CheckoutPlan, options: CheckoutOptions): Promise<void> {
  const { exitCode, stdout, stderr } = await plan.repository.attemptGit(plan.args, options);
  const hasConflicts = stdout.includes('Automatic merge failed');
  // A post-checkout or post-merge hook can fail, or be cancelled, after the work is done.
  const isComplete = exitCode === 0 || hasConflicts || (await hasHeadMoved(plan));
  if (isComplete && !WRITE_ERROR_PATTERN.test(stderr)) return;
  await rollBackCheckout(plan);
  const summary = options.failureSummary ?? 'Nothing was changed. Git reported a problem:';
  throw createCommandFailure(summary, { program: 'git', exitCode, output: stderr });
}

/** Runs `plan`, or rejects and leaves HEAD, the index and the files as they were. */
export function runCheckout(
  system: Pick<System, 'directories' | 'fileSystem'>,
  plan: CheckoutPlan,
  options: CheckoutOptions = {},
): Promise<void> {
  const { fileSystem } = system;
  return runInStagingDirectory(system, async (backupDirectory) => {
    const backups = [];
    try {
      for (const [index, relativePath] of plan.replacedPaths.entries()) {
        const path = `${plan.repository.directory}/${relativePath}`;
        const backupPath = `${backupDirectory}/${index}`;
        await fileSystem.movePath(path, backupPath);
        backups.push({ path, backupPath });
      }
      // The repository may have changed since `plan` was computed, during a dialog or a download.
      const status = await readStatus(plan.repository);
      if (status.headHash !== plan.status.headHash) {
        throw new UserError('The branch changed in the meantime. Try again.');
      }
      await runOrRollBack({ ...plan, status }, options);
    } catch (error) {
      for (const { path, backupPath } of backups) {
        // cargo may have written a new Cargo.lock meanwhile.
        await fileSystem.deletePath(path);
        await fileSystem.createDirectory(getParentDirectory(path));
        await fileSystem.movePath(backupPath, path);
      }
      throw error;
    }
  });
}
