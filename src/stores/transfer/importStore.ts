import { createStore, type StoreApi } from 'zustand/vanilla';

import { cloneRepository } from '@/api/git/cloneRepository';
import type { System } from '@/api/System';
import { stageImport } from '@/api/transfer/stageImport';
import { runInStagingDirectory } from '@/api/workspace/staging';
import type { StagedProject } from '@/api/workspace/Workspace';
import {
  CONFIRMED_IMPORT_LIMITS,
  DEFAULT_IMPORT_LIMITS,
  type ImportLimits,
  LargeImportError,
} from '@/lib/archive/importRules';
import { UserError } from '@/lib/errors';
import { formatCount } from '@/lib/formatCount';
import type { CloneSource } from '@/lib/git/cloneUrl';
import type { Project } from '@/lib/model/project';
import type { StorageDocument } from '@/services/DocumentService';

import { confirmFreeStorage } from '../device/confirmFreeStorage';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { ProjectsStore } from '../projects/ProjectsState';
import type { CancellableTaskStore } from './cancellableTaskStore';

/** Both actions open the new project. They resolve to null when the user cancels. */
interface ImportState {
  cloneProject: (source: CloneSource, name: string) => Promise<Project | null>;
  importProject: (source: StorageDocument, name: string) => Promise<Project | null>;
}

export type ImportStore = StoreApi<ImportState>;

export function createImportStore({
  system,
  feedback,
  projects,
  cancellableTask,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  cancellableTask: CancellableTaskStore;
}): ImportStore {
  const { runCancellableTask } = cancellableTask.getState();

  async function addProject(
    stagedProject: StagedProject,
    abortSignal: AbortSignal,
  ): Promise<Project | null> {
    if (abortSignal.aborted) return null;
    return projects.getState().addProject({ ...stagedProject, copiedAt: new Date().toISOString() });
  }

  function importWithinLimits(
    source: StorageDocument,
    name: string,
    limits: ImportLimits,
  ): Promise<Project | null> {
    return runCancellableTask(`Importing ${name}`, (context) =>
      runInStagingDirectory(system, async (stagingDirectory) => {
        const { directory, skippedFileCount } = await stageImport(
          system,
          source,
          stagingDirectory,
          { ...context, limits },
        );
        const project = await addProject(
          { directory, name, source: 'import', mayLackFileModes: true },
          context.abortSignal,
        );
        if (project !== null && skippedFileCount > 0) {
          const files = formatCount(skippedFileCount, 'file');
          feedback
            .getState()
            .showToast(`Imported the project’s folder, without the ${files} beside it.`);
        }
        return project;
      }),
    );
  }

  return createStore<ImportState>()(() => ({
    async cloneProject(source, name) {
      if (!(await system.device.isOnline())) {
        throw new UserError('You are offline. Connect to the internet to clone a repository.');
      }
      if (!(await confirmFreeStorage(system.device, feedback))) return null;
      return runCancellableTask(`Cloning ${name}`, (context) =>
        runInStagingDirectory(system, async (stagingDirectory) => {
          const directory = `${stagingDirectory}/project`;
          await cloneRepository(system, source, directory, context);
          return addProject(
            { directory, name, source: 'clone', remoteUrl: source.repositoryUrl },
            context.abortSignal,
          );
        }),
      );
    },

    async importProject(source, name) {
      try {
        return await importWithinLimits(source, name, DEFAULT_IMPORT_LIMITS);
      } catch (error) {
        if (!(error instanceof LargeImportError)) throw error;
        const isConfirmed = await feedback.getState().requestConfirmation({
          title: 'Import a very large project?',
          message: `${error.message} It can take a long time and fill most of your storage.`,
          confirmLabel: 'Import anyway',
        });
        return isConfirmed ? importWithinLimits(source, name, CONFIRMED_IMPORT_LIMITS) : null;
      }
    },
  }));
}
