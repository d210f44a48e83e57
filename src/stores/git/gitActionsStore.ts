import { omit } from 'es-toolkit';
import { basename } from 'pathe';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { commitFiles } from '@/api/git/commitFiles';
import type { DiffTarget } from '@/api/git/diff';
import { discardChange } from '@/api/git/discardChange';
import { hasIdentity, saveIdentity } from '@/api/git/identity';
import { initializeRepository } from '@/api/git/initializeRepository';
import { type FileChange, isNewFile } from '@/lib/git/status';
import type { GitIdentity } from '@/lib/validation/git';

import type { GitContext } from './GitContext';

interface CommitDraft {
  message: string;
  /** Every other changed file is chosen, including one that changes later. */
  excludedPaths: ReadonlySet<string>;
}

const EMPTY_COMMIT_DRAFT: CommitDraft = { message: '', excludedPaths: new Set() };

/** What the user does in the active project's repository. */
interface GitActionsState {
  draftsByProjectId: Readonly<Record<string, CommitDraft>>;
  /** What the diff screen shows. A route parameter would let a link pass arguments to git. */
  diffTarget: DiffTarget | null;
  updateDraft: (projectId: string, changes: Partial<CommitDraft>) => void;
  selectDiff: (diffTarget: DiffTarget) => void;

  // A form shows the failure of these, so they reject.
  commitFiles: (
    paths: readonly string[],
    message: string,
  ) => Promise<'committed' | 'cancelled' | 'needsIdentity'>;
  saveIdentity: (identity: GitIdentity) => Promise<void>;

  // These report their own failure, and resolve to whether they succeeded.
  initializeRepository: () => Promise<boolean>;
  discardChange: (change: FileChange) => Promise<boolean>;
}

export type GitActionsStore = StoreApi<GitActionsState>;

export function selectDraft(state: GitActionsState, projectId: string): CommitDraft {
  return state.draftsByProjectId[projectId] ?? EMPTY_COMMIT_DRAFT;
}

export function createGitActionsStore({
  system,
  feedback,
  transfer,
  gitOperations,
}: GitContext): GitActionsStore {
  const { runTransfer } = transfer.getState();
  const { runOperation, runOnWorkingTree, reportFailure } = gitOperations.getState();

  return createStore<GitActionsState>()((set, get) => ({
    draftsByProjectId: {},
    diffTarget: null,

    updateDraft(projectId, changes) {
      const draft = { ...selectDraft(get(), projectId), ...changes };
      set({ draftsByProjectId: { ...get().draftsByProjectId, [projectId]: draft } });
    },

    selectDiff: (diffTarget) => set({ diffTarget }),

    commitFiles: (paths, message) =>
      runOnWorkingTree(async (repository, projectId) => {
        if (!(await hasIdentity(repository))) return 'needsIdentity';
        const result = await runTransfer('Committing', ({ abortSignal, onProgress }) => {
          onProgress({ label: 'Waiting for Git and its hooks', fraction: null });
          return commitFiles(repository, new Set(paths), message, abortSignal);
        });
        if (result === null) return 'cancelled';
        set({ draftsByProjectId: omit(get().draftsByProjectId, [projectId]) });
        return 'committed';
      }),

    saveIdentity: (identity) => runOperation((repository) => saveIdentity(repository, identity)),

    initializeRepository: () =>
      reportFailure(
        'Cannot create the repository',
        runOnWorkingTree((repository) => initializeRepository(system.fileSystem, repository)),
      ),

    async discardChange(change) {
      const isConfirmed = await feedback.getState().requestConfirmation({
        title: `Discard changes to ${basename(change.path)}?`,
        message: isNewFile(change)
          ? `${change.path} is in no commit, so it will be deleted. This cannot be undone.`
          : `${change.path} goes back to its last commit, and loses any unsaved edits too. This cannot be undone.`,
        confirmLabel: 'Discard',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return reportFailure(
        'Cannot discard changes',
        runOnWorkingTree((repository) => discardChange(repository, change)),
      );
    },
  }));
}
