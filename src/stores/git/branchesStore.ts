import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBranch, switchBranch } from '@/api/git/branches';
import {
  type BranchSwitch,
  cloneMissingSubmodules,
  planBranchSwitch,
  switchWithSubmodules,
} from '@/api/git/submodules';

import type { GitContext } from './GitContext';

interface BranchesState {
  /** Rejects, because a form shows the failure. */
  createBranch: (name: string) => Promise<void>;
  /** Reports its own failure, and resolves to whether it succeeded. */
  switchBranch: (name: string) => Promise<boolean>;
}

export type BranchesStore = StoreApi<BranchesState>;

export function createBranchesStore({
  system,
  feedback,
  transfer,
  gitOperations,
}: GitContext): BranchesStore {
  const { runTransfer } = transfer.getState();
  const { runOnWorkingTree, reportFailure } = gitOperations.getState();

  function runSubmoduleSwitch(plan: BranchSwitch): Promise<unknown> {
    return runTransfer(`Switching to ${plan.branchName}`, async (context) => {
      await switchWithSubmodules(system, plan, context);
      // As in a clone, a submodule that cannot be cloned does not make the branch unusable.
      await cloneMissingSubmodules(system, plan, context).catch((error: unknown) => {
        const summary = `Switched to ${plan.branchName}, but a submodule may be missing`;
        if (context.abortSignal.aborted) feedback.getState().showToast(summary);
        else feedback.getState().reportError(summary, error);
      });
    });
  }

  return createStore<BranchesState>()(() => ({
    createBranch: (name) => runOnWorkingTree((repository) => createBranch(repository, name)),

    switchBranch: (name) =>
      reportFailure(
        'Cannot switch branch',
        runOnWorkingTree(async (repository) => {
          const plan = await planBranchSwitch(repository, name);
          return plan.submoduleChanges.length > 0
            ? runSubmoduleSwitch(plan)
            : switchBranch(repository, name);
        }),
      ),
  }));
}
