import { createStore, type StoreApi } from 'zustand/vanilla';

import { recoverCommitIndex } from '@/api/git/commitIndex';
import { openRepository, type Repository } from '@/api/git/Repository';
import { removeStaleLocks } from '@/api/git/staleLocks';
import type { System } from '@/api/System';
import { UserError } from '@/lib/errors';
import { createSerialQueue } from '@/lib/serialQueue';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { type ProjectsStore, selectActiveProject } from '../projects/ProjectsState';
import type { GitStore } from './GitState';

type Operation<Result> = (repository: Repository, projectId: string) => Promise<Result>;

interface GitOperationsState {
  runOperation: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Saves the open files before `operation`, and reloads those that git or a hook changed. */
  runOnWorkingTree: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Resolves to whether `operation` succeeded. One that the user cancels resolves to null. */
  reportFailure: (summary: string, operation: Promise<unknown>) => Promise<boolean>;
  /** Resolves when the operations so far have ended. */
  waitForOperations: () => Promise<void>;
}

export type GitOperationsStore = StoreApi<GitOperationsState>;

/** Runs the user's git operations on the active project's repository, one at a time. */
export function createGitOperationsStore({
  system,
  feedback,
  projects,
  openFiles,
  git,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  git: GitStore;
}): GitOperationsStore {
  const enqueueOperation = createSerialQueue();

  return createStore<GitOperationsState>()((_set, get) => ({
    async runOperation(operation) {
      const project = selectActiveProject(projects.getState());
      if (project === undefined) throw new UserError('No project is open.');
      return enqueueOperation(async () => {
        const repository = openRepository(system, project);
        await removeStaleLocks(system, repository);
        await recoverCommitIndex(repository);
        return operation(repository, project.id);
      });
    },

    runOnWorkingTree: (operation) =>
      get().runOperation(async (repository, projectId) => {
        await openFiles.getState().saveProjectFiles(projectId);
        try {
          return await operation(repository, projectId);
        } finally {
          await openFiles.getState().checkDiskChanges();
          await git.getState().refreshStatus();
        }
      }),

    async reportFailure(summary, operation) {
      try {
        return (await operation) !== null;
      } catch (error) {
        feedback.getState().reportError(summary, error);
        return false;
      }
    },

    waitForOperations: () => enqueueOperation(() => Promise.resolve()),
  }));
}
