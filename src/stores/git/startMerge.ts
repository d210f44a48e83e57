import { getRefLabel } from '@/api/git/branches';
import { readStatus } from '@/api/git/changes';
import { readIdleStatus } from '@/api/git/pendingOperation';
import { planMerge } from '@/api/git/planMerge';
import { fetchRemote, readRemote } from '@/api/git/remote';
import { UserError } from '@/lib/errors';
import { formatCount } from '@/lib/formatCount';

import { applyCheckout, confirmReplacedPaths } from './applyCheckout';
import type { MergeContext } from './MergeContext';

/** Resolves to null when the user cancels. A merge that stops at conflicts has succeeded. */
export async function mergeRef(context: MergeContext, ref: string): Promise<unknown> {
  const { system, feedback, cancellableTask, repository } = context;
  const { showToast } = feedback.getState();
  const label = getRefLabel(ref);
  const plan = await planMerge(system, repository, ref);
  if (plan === null) {
    showToast(`This branch already has every commit of ${label}.`);
    return;
  }
  if (plan.aheadCount > 0 && !(await context.checkIdentity())) return null;
  if (!(await confirmReplacedPaths(context, plan, label))) return null;

  return cancellableTask.getState().runCancellableTask(`Merging ${label}`, (taskContext) =>
    applyCheckout(context, plan, taskContext, async () => {
      const isFinished = (await readStatus(repository)).headHash !== plan.status.headHash;
      if (isFinished) showToast(`Merged ${formatCount(plan.behindCount, 'commit')} from ${label}.`);
    }),
  );
}

/** Fetches, then merges the branch's upstream. Resolves to null when the user cancels. */
export async function updateBranch(context: MergeContext): Promise<unknown> {
  const { system, feedback, cancellableTask, repository } = context;
  const status = await readIdleStatus(repository);
  const remote = await readRemote(repository, status.branchName);
  if (remote === null) throw new UserError('This repository has no remote.');

  const { runCancellableTask } = cancellableTask.getState();
  const result = await runCancellableTask(`Updating from ${remote.name}`, (taskContext) =>
    fetchRemote(system, repository, remote, taskContext),
  );
  if (result === null) return null;

  const upstream = (await readRemote(repository, status.branchName))?.upstream;
  if (upstream) return mergeRef(context, upstream.ref);
  const message = `Downloaded the branches of ${remote.name}. This one is not there, so nothing was merged.`;
  feedback.getState().showToast(message);
  return undefined;
}
