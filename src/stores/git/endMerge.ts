import { assertFreeStorage } from '@/api/device/lowStorage';
import { readStatus } from '@/api/git/changes';
import {
  abortOperation,
  abortStashRestore,
  continueOperation,
  listMarkedPaths,
} from '@/api/git/endOperation';
import { readPendingOperation } from '@/api/git/pendingOperation';
import type { Repository } from '@/api/git/Repository';
import { readIndexChanges } from '@/api/git/treeChanges';
import { UserError } from '@/lib/errors';
import { formatCount } from '@/lib/formatCount';
import { formatPathList } from '@/lib/formatPathList';
import { isResumable, OPERATION_NAMES, type PendingOperation } from '@/lib/git/PendingOperation';
import { listSubmoduleChanges } from '@/lib/git/submoduleChanges';

import { followSubmodules } from './applyCheckout';
import type { MergeContext } from './MergeContext';

const ALREADY_ENDED_MESSAGE = 'It is no longer in progress.';

async function readOperation(repository: Repository): Promise<PendingOperation | null> {
  return readPendingOperation(repository, await readStatus(repository));
}

async function confirmMarkedPaths({ feedback, repository }: MergeContext): Promise<boolean> {
  const paths = await listMarkedPaths(repository);
  if (paths.length === 0) return true;
  return feedback.getState().requestConfirmation({
    title: 'Commit conflict markers?',
    message: `The lines <<<<<<< and >>>>>>> are still in:\n\n${formatPathList(paths)}`,
    confirmLabel: 'Commit them',
    isDestructive: true,
  });
}

async function describeOutcome(repository: Repository, name: string): Promise<string> {
  const status = await readStatus(repository);
  if ((await readPendingOperation(repository, status)) !== null) {
    return `The ${name} has stopped at its next commit.`;
  }
  if (status.changes.length === 0) return `The ${name} is finished.`;
  return `The ${name} is finished. Your changes to ${formatCount(status.changes.length, 'other file')} are not part of it.`;
}

/** Resolves to null when the user cancels. */
export async function finishMerge(context: MergeContext): Promise<unknown> {
  const { system, feedback, cancellableTask, repository } = context;
  const kind = (await readOperation(repository))?.kind;
  if (kind === undefined || !isResumable(kind)) throw new UserError(ALREADY_ENDED_MESSAGE);
  await assertFreeStorage(system.device);
  if (!(await context.checkIdentity()) || !(await confirmMarkedPaths(context))) return null;

  const name = OPERATION_NAMES[kind];
  const submoduleChanges = listSubmoduleChanges(await readIndexChanges(repository, 'HEAD'));
  return cancellableTask
    .getState()
    .runCancellableTask(`Finishing the ${name}`, async (taskContext) => {
      taskContext.onProgress({ label: 'Waiting for Git and its hooks', fraction: null });
      await continueOperation(repository, kind, context.selections, taskContext.abortSignal);
      feedback.getState().showToast(await describeOutcome(repository, name));
      await followSubmodules(context, { repository, submoduleChanges }, taskContext);
    });
}

function describeAbort({ kind }: PendingOperation): string {
  if (kind === 'stash') {
    return 'The files of the stash go back to the last commit, and lose any edits since. The stash is kept.';
  }
  if (kind === 'rebase') {
    return 'The branch goes back to where it was. You lose every choice and edit since the rebase began.';
  }
  return `The files of the ${OPERATION_NAMES[kind]} go back to how they were before it, and lose your choices and edits. Changes to other files stay.`;
}

/** Resolves to null when the user cancels. */
export async function abortMerge(context: MergeContext): Promise<unknown> {
  const { system, feedback, cancellableTask, repository } = context;
  const operation = await readOperation(repository);
  if (operation === null || operation.kind === 'unknown')
    throw new UserError(ALREADY_ENDED_MESSAGE);
  await assertFreeStorage(system.device);
  const isConfirmed = await feedback.getState().requestConfirmation({
    title: `Abort the ${OPERATION_NAMES[operation.kind]}?`,
    message: describeAbort(operation),
    confirmLabel: 'Abort',
    isDestructive: true,
  });
  if (!isConfirmed) return null;
  if (operation.kind === 'stash') return abortStashRestore(repository, operation.stashHash);

  const reversedChanges = (await readIndexChanges(repository, 'HEAD')).map(
    ({ path, oldEntry, newEntry }) => ({ path, oldEntry: newEntry, newEntry: oldEntry }),
  );
  const submoduleChanges = listSubmoduleChanges(reversedChanges);
  await abortOperation(repository, operation.kind);
  if (submoduleChanges.length === 0) return undefined;
  const { runCancellableTask } = cancellableTask.getState();
  return runCancellableTask('Restoring submodules', (taskContext) =>
    followSubmodules(context, { repository, submoduleChanges }, taskContext),
  );
}
