import { createStore, type StoreApi } from 'zustand/vanilla';

import { countUniqueCommits, createBranch, deleteBranch, planSwitch } from '@/api/git/branches';
import type { Repository } from '@/api/git/Repository';
import { runCheckout } from '@/api/git/runCheckout';
import { formatCount } from '@/lib/formatCount';

import { applyCheckout, confirmReplacedPaths } from './applyCheckout';
import type { GitContext } from './GitContext';

interface BranchesState {
  /** Rejects, because a form shows the failure. */
  createBranch: (name: string) => Promise<void>;

  // These report their own failure, and resolve to whether they succeeded.
  switchBranch: (name: string) => Promise<boolean>;
  deleteBranch: (name: string) => Promise<boolean>;
}

export type BranchesStore = StoreApi<BranchesState>;

export function createBranchesStore(context: GitContext): BranchesStore {
  const { system, feedback, cancellableTask, gitOperations } = context;
  const { runCancellableTask } = cancellableTask.getState();
  const { runOperation, runOnWorkingTree, reportFailure } = gitOperations.getState();

  async function switchBranch(repository: Repository, name: string): Promise<unknown> {
    const plan = await planSwitch(system, repository, name);
    if (!(await confirmReplacedPaths(context, plan, name))) return null;
    // With nothing to download, a progress dialog would only flash.
    if (plan.submoduleChanges.length === 0) return runCheckout(system, plan);
    return runCancellableTask(`Switching to ${name}`, (taskContext) =>
      applyCheckout(context, plan, taskContext),
    );
  }

  async function confirmAndDelete(repository: Repository, name: string): Promise<unknown> {
    const commitCount = await countUniqueCommits(repository, name);
    const isConfirmed = await feedback.getState().requestConfirmation({
      title: `Delete ${name}?`,
      message:
        commitCount > 0
          ? `You will lose ${formatCount(commitCount, 'commit')} that no other branch has, here or on the server.`
          : 'All of its commits are also on another branch or on the server.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed ? deleteBranch(repository, name) : null;
  }

  return createStore<BranchesState>()(() => ({
    createBranch: (name) => runOnWorkingTree((repository) => createBranch(repository, name)),

    switchBranch: (name) =>
      reportFailure(
        'Cannot switch branch',
        runOnWorkingTree((repository) => switchBranch(repository, name)),
      ),

    deleteBranch: (name) =>
      reportFailure(
        'Cannot delete the branch',
        runOperation((repository) => confirmAndDelete(repository, name)),
      ),
  }));
}
