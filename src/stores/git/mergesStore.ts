import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasIdentity } from '@/api/git/identity';

import { type CommitDraftsStore, selectSelections } from './commitDraftsStore';
import { abortMerge, finishMerge } from './endMerge';
import type { GitContext } from './GitContext';
import type { MergeContext } from './MergeContext';
import { mergeRef, updateBranch } from './startMerge';

/** The actions report their own failure, and resolve to whether they succeeded. */
interface MergesState {
  /** Set when an action has stopped because git has no name and email for its commit. */
  identityRequest: { projectId: string; retryAction: () => Promise<boolean> } | null;
  clearIdentityRequest: () => void;
  updateBranch: () => Promise<boolean>;
  mergeRef: (ref: string) => Promise<boolean>;
  /** These two also end a rebase, a cherry-pick or any other pending operation. */
  finishMerge: () => Promise<boolean>;
  abortMerge: () => Promise<boolean>;
}

export type MergesStore = StoreApi<MergesState>;

export function createMergesStore(
  context: GitContext,
  commitDrafts: CommitDraftsStore,
): MergesStore {
  const { runOnWorkingTree, reportFailure } = context.gitOperations.getState();

  return createStore<MergesState>()((set) => {
    function runAction(
      failureSummary: string,
      action: (mergeContext: MergeContext) => Promise<unknown>,
    ): Promise<boolean> {
      const retryAction = (): Promise<boolean> => runAction(failureSummary, action);
      const operation = runOnWorkingTree((repository, projectId) => {
        async function checkIdentity(): Promise<boolean> {
          if (await hasIdentity(repository)) return true;
          set({ identityRequest: { projectId, retryAction } });
          return false;
        }
        const selections = selectSelections(commitDrafts.getState(), projectId);
        return action({ ...context, repository, selections, checkIdentity });
      });
      return reportFailure(failureSummary, operation);
    }

    return {
      identityRequest: null,
      clearIdentityRequest: () => set({ identityRequest: null }),
      updateBranch: () => runAction('Cannot update', updateBranch),
      mergeRef: (ref) => runAction('Cannot merge', (mergeContext) => mergeRef(mergeContext, ref)),
      finishMerge: () => runAction('Cannot finish', finishMerge),
      abortMerge: () => runAction('Cannot abort', abortMerge),
    };
  });
}
