import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStash, deleteStash, restoreStash } from '@/api/git/stashes';
import { formatCount } from '@/lib/formatCount';
import type { Commit } from '@/lib/git/log';
import type { FileChange } from '@/lib/git/status';

import type { GitContext } from './GitContext';

/** The actions report their own failure, and resolve to whether they succeeded. */
interface StashesState {
  stashChanges: (changes: readonly FileChange[]) => Promise<boolean>;
  restoreStash: (stash: Commit) => Promise<boolean>;
  deleteStash: (stash: Commit) => Promise<boolean>;
}

export type StashesStore = StoreApi<StashesState>;

export function createStashesStore({ system, feedback, gitOperations }: GitContext): StashesStore {
  const { runOnWorkingTree, reportFailure } = gitOperations.getState();
  const { requestChoice, requestConfirmation, showToast } = feedback.getState();

  async function requestScope(changes: readonly FileChange[]): Promise<'all' | 'tracked' | null> {
    const newFileCount = changes.filter(({ kind }) => kind === 'untracked').length;
    if (newFileCount === 0) return 'tracked';
    if (newFileCount === changes.length) return 'all';
    return requestChoice({
      title: `Stash ${formatCount(newFileCount, 'new file')} too?`,
      message: 'A stashed file leaves the project until you restore it.',
      choices: [
        { value: 'all', label: 'Stash everything' },
        { value: 'tracked', label: 'Leave new files' },
      ],
    });
  }

  return createStore<StashesState>()(() => ({
    async stashChanges(changes) {
      const scope = await requestScope(changes);
      if (scope === null) return false;
      return reportFailure(
        'Cannot stash',
        runOnWorkingTree((repository) => createStash(system, repository, scope)),
      );
    },

    restoreStash: ({ hash }) =>
      reportFailure(
        'Cannot restore the stash',
        runOnWorkingTree(async (repository) => {
          if ((await restoreStash(system, repository, hash)) === 'conflicted') {
            showToast('Restored with conflicts. The stash is kept until you delete it.');
          }
        }),
      ),

    async deleteStash({ hash, subject }) {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this stash?',
        message: `The changes in “${subject}” will be lost. This cannot be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return reportFailure(
        'Cannot delete the stash',
        runOnWorkingTree((repository) => deleteStash(repository, hash)),
      );
    },
  }));
}
