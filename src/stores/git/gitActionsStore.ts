import { omit } from 'es-toolkit';
import { basename } from 'pathe';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSharedFilePath } from '@/api/documents/createSharedFilePath';
import { createBranch, switchBranch } from '@/api/git/branches';
import { commitFiles } from '@/api/git/commitFiles';
import type { DiffTarget } from '@/api/git/diff';
import { discardChange } from '@/api/git/discardChange';
import { UNPUSHED_REVISIONS, writePatch } from '@/api/git/history';
import { hasIdentity, saveIdentity } from '@/api/git/identity';
import { initializeRepository } from '@/api/git/initializeRepository';
import { openRepository, type Repository } from '@/api/git/Repository';
import {
  type BranchSwitch,
  cloneMissingSubmodules,
  planBranchSwitch,
  switchWithSubmodules,
} from '@/api/git/submodules';
import type { System } from '@/api/System';
import { UserError } from '@/lib/errors';
import type { Commit } from '@/lib/git/log';
import { type FileChange, isNewFile } from '@/lib/git/status';
import { createSerialQueue } from '@/lib/serialQueue';
import type { GitIdentity } from '@/lib/validation/git';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { type ProjectsStore, selectActiveProject } from '../projects/ProjectsState';
import type { TransferStore } from '../transfer/transferStore';
import type { GitStore } from './GitState';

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
  createBranch: (name: string) => Promise<void>;

  // These report their own failure, and resolve to whether they succeeded.
  initializeRepository: () => Promise<boolean>;
  switchBranch: (name: string) => Promise<boolean>;
  discardChange: (change: FileChange) => Promise<boolean>;
  /** Shares one commit, or by default all unpushed commits of the branch. */
  sharePatch: (commit?: Commit) => Promise<boolean>;
  /** Resolves when the git commands of the actions so far have ended. */
  waitForOperations: () => Promise<void>;
}

export type GitActionsStore = StoreApi<GitActionsState>;

export function selectDraft(state: GitActionsState, projectId: string): CommitDraft {
  return state.draftsByProjectId[projectId] ?? EMPTY_COMMIT_DRAFT;
}

type Operation<Result> = (repository: Repository, projectId: string) => Promise<Result>;

export function createGitActionsStore({
  system,
  feedback,
  projects,
  openFiles,
  git,
  transfer,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  git: GitStore;
  transfer: TransferStore;
}): GitActionsStore {
  const { runTransfer } = transfer.getState();
  const enqueueOperation = createSerialQueue();

  async function runOperation<Result>(operation: Operation<Result>): Promise<Result> {
    const project = selectActiveProject(projects.getState());
    if (project === undefined) throw new UserError('No project is open.');
    return enqueueOperation(() => operation(openRepository(system, project), project.id));
  }

  /** git sees the text in the editor, and afterwards the editor sees what git or a hook wrote. */
  function runOnWorkingTree<Result>(operation: Operation<Result>): Promise<Result> {
    return runOperation(async (repository, projectId) => {
      await openFiles.getState().saveProjectFiles(projectId);
      try {
        return await operation(repository, projectId);
      } finally {
        await openFiles.getState().checkDiskChanges();
        await git.getState().refreshStatus();
      }
    });
  }

  /** An `operation` that the user cancels resolves to null. */
  async function reportFailure(summary: string, operation: Promise<unknown>): Promise<boolean> {
    try {
      return (await operation) !== null;
    } catch (error) {
      feedback.getState().reportError(summary, error);
      return false;
    }
  }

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

  async function sharePatch(commit: Commit | undefined): Promise<void> {
    const patchPath = await runOperation(async (repository) => {
      const fileName = `${basename(repository.directory)}-${commit?.shortHash ?? 'commits'}.patch`;
      const path = await createSharedFilePath(system, fileName);
      await writePatch(repository, commit ? [`${commit.hash}^!`] : UNPUSHED_REVISIONS, path);
      return path;
    });
    await system.documents.shareFile(patchPath, 'text/x-diff');
  }

  return createStore<GitActionsState>()((set, get) => ({
    draftsByProjectId: {},
    waitForOperations: () => enqueueOperation(() => Promise.resolve()),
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

    createBranch: (name) => runOnWorkingTree((repository) => createBranch(repository, name)),

    initializeRepository: () =>
      reportFailure(
        'Cannot create the repository',
        runOnWorkingTree((repository) => initializeRepository(system.fileSystem, repository)),
      ),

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

    sharePatch: (commit) => reportFailure('Cannot share the patch', sharePatch(commit)),
  }));
}
