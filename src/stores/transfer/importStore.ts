import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { cloneRepository } from '@/api/git/cloneRepository';
import type { System } from '@/api/System';
import { findProjectNotices } from '@/api/transfer/projectNotices';
import { stageImport } from '@/api/transfer/stageImport';
import { runInStagingDirectory } from '@/api/workspace/staging';
import type { StagedProject } from '@/api/workspace/Workspace';
import { UserError } from '@/lib/errors';
import type { CloneSource } from '@/lib/git/cloneUrl';
import type { Project } from '@/lib/model/project';
import type { StorageDocument } from '@/services/DocumentService';

import { confirmFreeStorage } from '../device/confirmFreeStorage';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { ProjectsStore } from '../projects/ProjectsState';
import type { TransferStore } from './transferStore';

const MISSING_SUBMODULES_NOTICE =
  'Some submodules could not be cloned. Peacrab can fetch only public ones, over HTTPS.';

/** Both actions open the new project. They resolve to null when the user cancels. */
interface ImportState {
  /** Warnings about a project that has just arrived, until the user dismisses them. */
  noticesByProjectId: Readonly<Record<string, readonly string[]>>;
  cloneProject: (source: CloneSource, name: string) => Promise<Project | null>;
  importProject: (source: StorageDocument, name: string) => Promise<Project | null>;
  dismissNotices: (projectId: string) => void;
}

export type ImportStore = StoreApi<ImportState>;

export function createImportStore({
  system,
  feedback,
  projects,
  transfer,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  transfer: TransferStore;
}): ImportStore {
  const { runTransfer } = transfer.getState();

  return createStore<ImportState>()((set, get) => {
    async function addProject(
      stagedProject: StagedProject,
      abortSignal: AbortSignal,
      transferNotices: string[] = [],
    ): Promise<Project | null> {
      const notices = [
        ...(await findProjectNotices(system, stagedProject.directory)),
        ...transferNotices,
      ];
      if (abortSignal.aborted) return null;
      const copiedAt = new Date().toISOString();
      const project = await projects.getState().addProject({ ...stagedProject, copiedAt });
      set({ noticesByProjectId: { ...get().noticesByProjectId, [project.id]: notices } });
      return project;
    }

    return {
      noticesByProjectId: {},

      async cloneProject(source, name) {
        if (!(await system.device.isOnline())) {
          throw new UserError('You are offline. Connect to the internet to clone a repository.');
        }
        if (!(await confirmFreeStorage(system.device, feedback))) return null;
        return runTransfer(`Cloning ${name}`, (context) =>
          runInStagingDirectory(system, async (stagingDirectory) => {
            const directory = `${stagingDirectory}/project`;
            const result = await cloneRepository(system, source, directory, context);
            return addProject(
              { directory, name, source: 'clone', remoteUrl: source.repositoryUrl },
              context.abortSignal,
              result.hasMissingSubmodules ? [MISSING_SUBMODULES_NOTICE] : [],
            );
          }),
        );
      },

      importProject: (source, name) =>
        runTransfer(`Importing ${name}`, (context) =>
          runInStagingDirectory(system, async (stagingDirectory) => {
            const directory = await stageImport(system, source, stagingDirectory, context);
            return addProject({ directory, name, source: 'import' }, context.abortSignal);
          }),
        ),

      dismissNotices: (projectId) =>
        set({ noticesByProjectId: omit(get().noticesByProjectId, [projectId]) }),
    };
  });
}
