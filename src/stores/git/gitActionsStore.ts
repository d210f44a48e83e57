import { uniq } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { commitFiles, type CommitOptions } from '@/api/git/commitFiles';
import { discardChange } from '@/api/git/discardChange';
import { hasIdentity, saveIdentity } from '@/api/git/identity';
import { ignorePath } from '@/api/git/ignorePath';
import { initializeRepository } from '@/api/git/initializeRepository';
import { readCommitMessage, undoCommit } from '@/api/git/lastCommit';
import { revertHunk } from '@/api/git/revertHunk';
import { getSelection } from '@/lib/git/fileSelection';
import type { Commit } from '@/lib/git/log';
import { type FileChange, isNewFile } from '@/lib/git/status';
import { getBaseName } from '@/lib/paths';
import type { GitIdentity } from '@/lib/validation/git';

import { type CommitDraftsStore, selectMessages, selectSelections } from './commitDraftsStore';
import type { GitContext } from './GitContext';

/** The actions on the active project's uncommitted changes and last commit. */
interface GitActionsState {
  // A form shows the failure of these, so they reject.
  commitFiles: (
    paths: readonly string[],
    message: string,
    options?: CommitOptions,
  ) => Promise<'committed' | 'cancelled' | 'needsIdentity'>;
  saveIdentity: (identity: GitIdentity) => Promise<void>;

  // These report their own failure, and resolve to whether they succeeded.
  initializeRepository: () => Promise<boolean>;
  /** Makes the draft amend `commit`, starting from its message. */
  startAmendment: (commit: Commit) => Promise<boolean>;
  undoCommit: (commit: Commit) => Promise<boolean>;
  discardChange: (change: FileChange) => Promise<boolean>;
  revertHunk: (change: FileChange, hunkId: string) => Promise<boolean>;
  ignoreFile: (path: string) => Promise<boolean>;
}

export type GitActionsStore = StoreApi<GitActionsState>;

export function createGitActionsStore(
  { system, feedback, cancellableTask, gitOperations }: GitContext,
  commitDrafts: CommitDraftsStore,
): GitActionsStore {
  const { runCancellableTask } = cancellableTask.getState();
  const { runOperation, runOnWorkingTree, reportFailure } = gitOperations.getState();
  const { requestChoice, requestConfirmation, showToast } = feedback.getState();
  const { updateMessages, setSelection } = commitDrafts.getState();

  /** Null unless only some hunks of the file are selected. */
  function getSelectedHunkIds(projectId: string, path: string): string[] | null {
    const selection = getSelection(selectSelections(commitDrafts.getState(), projectId), path);
    return Array.isArray(selection) ? selection : null;
  }

  /** For hunks that have been committed or discarded. The other hunks stay unselected. */
  function clearHunkSelections(projectId: string, paths: readonly string[]): void {
    const partialPaths = paths.filter((path) => getSelectedHunkIds(projectId, path) !== null);
    setSelection(projectId, partialPaths, 'none');
  }

  /** Offers the file, its directory and its outermost directory. */
  async function requestIgnoredPath(path: string): Promise<string | null> {
    const segments = path.split('/').slice(0, -1);
    if (segments.length === 0 || path.endsWith('/')) return path;
    const directories = uniq([segments.join('/'), ...segments.slice(0, 1)]);
    return requestChoice({
      title: 'Add to .gitignore',
      message: `Git can ignore ${path} alone, or every new file in a folder.`,
      choices: [
        { value: path, label: 'This file' },
        ...directories.map((name) => ({ value: `${name}/`, label: `Folder ${name}` })),
      ],
    });
  }

  return createStore<GitActionsState>()(() => ({
    commitFiles: (paths, message, options = {}) =>
      runOnWorkingTree(async (repository, projectId) => {
        if (!(await hasIdentity(repository))) return 'needsIdentity';
        const request = { ...options, paths: new Set(paths), message };
        const result = await runCancellableTask('Committing', ({ abortSignal, onProgress }) => {
          onProgress({ label: 'Waiting for Git and its hooks', fraction: null });
          return commitFiles(repository, request, abortSignal);
        });
        if (result === null) return 'cancelled';
        clearHunkSelections(projectId, paths);
        const isAmended = options.amendedHash !== undefined;
        updateMessages(
          projectId,
          isAmended ? { amendment: null } : { amendment: null, message: '' },
        );
        return 'committed';
      }),

    saveIdentity: (identity) => saveIdentity(system, identity),

    initializeRepository: () =>
      reportFailure(
        'Cannot create the repository',
        runOnWorkingTree(({ directory }) => initializeRepository(system, directory)),
      ),

    startAmendment: ({ hash }) =>
      reportFailure(
        'Cannot amend the commit',
        runOperation(async (repository, projectId) => {
          const message = await readCommitMessage(repository, hash);
          updateMessages(projectId, { amendment: { hash, message } });
        }),
      ),

    undoCommit: (commit) =>
      reportFailure(
        'Cannot undo the commit',
        runOnWorkingTree(async (repository, projectId) => {
          const oldMessage = await readCommitMessage(repository, commit.hash);
          await undoCommit(repository, commit);
          const { message } = selectMessages(commitDrafts.getState(), projectId);
          updateMessages(projectId, { message: `${oldMessage}\n\n${message}`.trim() });
          showToast('Commit undone. Its changes and its message are kept.');
        }),
      ),

    async discardChange(change) {
      const isConfirmed = await requestConfirmation({
        title: `Discard changes to ${getBaseName(change.path)}?`,
        message: isNewFile(change)
          ? `${change.path} is in no commit, so it will be deleted. This cannot be undone.`
          : `${change.path} goes back to its last commit, and loses any unsaved edits too. This cannot be undone.`,
        confirmLabel: 'Discard',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return reportFailure(
        'Cannot discard changes',
        runOnWorkingTree(async (repository, projectId) => {
          await discardChange(repository, change);
          clearHunkSelections(projectId, [change.path]);
        }),
      );
    },

    async revertHunk(change, hunkId) {
      const isConfirmed = await requestConfirmation({
        title: 'Revert this change?',
        message: `These lines of ${change.path} go back to the last commit. This cannot be undone.`,
        confirmLabel: 'Revert',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return reportFailure(
        'Cannot revert the change',
        runOnWorkingTree(async (repository, projectId) => {
          await revertHunk(repository, change, hunkId);
          const hunkIds = getSelectedHunkIds(projectId, change.path)?.filter((id) => id !== hunkId);
          if (hunkIds)
            setSelection(projectId, [change.path], hunkIds.length > 0 ? hunkIds : 'none');
        }),
      );
    },

    async ignoreFile(path) {
      const ignoredPath = await requestIgnoredPath(path);
      if (ignoredPath === null) return false;
      return reportFailure(
        'Cannot add to .gitignore',
        runOnWorkingTree(async (repository, projectId) => {
          await ignorePath(repository, ignoredPath);
          // The file is listed again when the change to `.gitignore` is stashed or discarded.
          setSelection(projectId, [path], 'none');
        }),
      );
    },
  }));
}
