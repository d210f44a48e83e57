import { type CheckoutPlan, describePaths } from '@/api/git/planCheckout';
import { runCheckout } from '@/api/git/runCheckout';
import { moveSubmodules, type SubmoduleUpdate, updateSubmodules } from '@/api/git/submodules';
import { readIndexChanges } from '@/api/git/treeChanges';
import { formatPathList } from '@/lib/formatPathList';
import { listSubmoduleChanges } from '@/lib/git/submoduleChanges';
import type { TaskContext } from '@/lib/model/cancellableTask';

import type { GitContext } from './GitContext';

/** Resolves to whether `plan` may run. It asks only when files would be replaced. */
export async function confirmReplacedPaths(
  { feedback }: GitContext,
  { replacedPaths }: CheckoutPlan,
  sourceName: string,
): Promise<boolean> {
  if (replacedPaths.length === 0) return true;
  return feedback.getState().requestConfirmation({
    title: `Replace ${describePaths(replacedPaths)}?`,
    message: `${sourceName} has its own version of:\n\n${formatPathList(replacedPaths)}\n\nYours is new or ignored, so Git cannot bring it back.`,
    confirmLabel: 'Replace',
    isDestructive: true,
  });
}

/** As in a clone, a submodule that cannot be downloaded is a warning and not a failure. */
export async function followSubmodules(
  { system, feedback }: GitContext,
  update: SubmoduleUpdate,
  taskContext: TaskContext,
): Promise<void> {
  try {
    await updateSubmodules(system, update, taskContext);
  } catch (error) {
    const summary = 'Done, but a submodule is not up to date';
    if (taskContext.abortSignal.aborted) feedback.getState().showToast(summary);
    else feedback.getState().reportError(summary, error);
  }
}

/** Runs a switch or a merge together with its submodules. `onApplied` precedes any warning. */
export async function applyCheckout(
  context: GitContext,
  plan: CheckoutPlan,
  taskContext: TaskContext,
  onApplied?: () => Promise<void>,
): Promise<void> {
  const { system } = context;
  const { repository, headRevision } = plan;
  const { abortSignal, onProgress } = taskContext;
  await moveSubmodules(system, plan, taskContext, () => {
    onProgress({ label: 'Writing files', fraction: null });
    return runCheckout(system, plan, { abortSignal });
  });
  await onApplied?.();
  const submoduleChanges = listSubmoduleChanges(await readIndexChanges(repository, headRevision));
  await followSubmodules(context, { repository, submoduleChanges }, taskContext);
}
