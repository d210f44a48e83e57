import { isEqual, union } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { downloadMissingSubmodules } from '@/api/git/missingSubmodules';
import { findProjectNotices, type ProjectNotice } from '@/api/transfer/projectNotices';
import { getProjectDirectory } from '@/lib/appDirectories';
import { createSerialQueue } from '@/lib/serialQueue';

import { selectActiveProject } from '../projects/ProjectsState';
import type { GitContext } from './GitContext';

interface NoticesState {
  /** The warnings about the active project that are true now, and that the user has not dismissed. */
  notices: readonly ProjectNotice[];
  refreshNotices: () => Promise<void>;
  /** Resolves when the reads in progress have ended. */
  clearNotices: () => Promise<void>;
  dismissNotices: () => Promise<void>;
  /** Reports its own failure, and resolves to whether every submodule is there. */
  retrySubmodules: () => Promise<boolean>;
}

export type NoticesStore = StoreApi<NoticesState>;

/** Notices are read from the project's files, so each lasts exactly as long as its cause. */
export function createNoticesStore({
  system,
  projects,
  cancellableTask,
  gitOperations,
}: GitContext): NoticesStore {
  const { runOnWorkingTree, reportFailure } = gitOperations.getState();
  const enqueueRead = createSerialQueue();

  function downloadSubmodules(directory: string): Promise<unknown> {
    return cancellableTask
      .getState()
      .runCancellableTask('Downloading submodules', async (context) => {
        const errors = await downloadMissingSubmodules(system, directory, context);
        if (errors.length > 0) throw errors[0];
      });
  }

  return createStore<NoticesState>()((set, get) => ({
    notices: [],

    refreshNotices: () =>
      enqueueRead(async () => {
        const project = selectActiveProject(projects.getState());
        if (project === undefined || project.source === 'new') return;
        const directory = getProjectDirectory(system.directories, project);
        // The file tree reports a project that cannot be read.
        const allNotices = await findProjectNotices(system, directory).catch(() => []);
        const { id, dismissedNotices = [] } = selectActiveProject(projects.getState()) ?? {};
        const notices = allNotices.filter(({ message }) => !dismissedNotices.includes(message));
        if (id === project.id && !isEqual(notices, get().notices)) set({ notices });
      }),

    clearNotices() {
      set({ notices: [] });
      return enqueueRead(() => Promise.resolve());
    },

    async dismissNotices() {
      const project = selectActiveProject(projects.getState());
      if (project === undefined) return;
      const messages = get().notices.map(({ message }) => message);
      const dismissedNotices = union(project.dismissedNotices ?? [], messages);
      set({ notices: [] });
      await projects.getState().updateProject(project.id, { dismissedNotices });
    },

    async retrySubmodules() {
      const { activeProjectId, requestTrust } = projects.getState();
      if (activeProjectId === null || !(await requestTrust(activeProjectId))) return false;
      const download = runOnWorkingTree(({ directory }) => downloadSubmodules(directory));
      return reportFailure('Cannot download', download).finally(get().refreshNotices);
    },
  }));
}
