import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteAtomically } from '@/api/storage/deleteAtomically';
import { evictCachesIfStorageIsLow, listEvictableCaches } from '@/api/storage/evictCaches';
import {
  getDependencyCachePaths,
  listBuildOutputPaths,
  measureStorageUsage,
  type StorageUsage,
} from '@/api/storage/storageUsage';
import type { System } from '@/api/System';
import { getBuildToolsDirectory } from '@/api/toolchain/buildTools';
import { getProjectDirectory } from '@/lib/appDirectories';
import { UserError } from '@/lib/errors';
import { isRunActive } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';
import { isSameOrInside } from '@/lib/paths';

import { type BuildsStore, listProjectRuns } from '../builds/BuildsState';
import type { DependenciesStore } from '../cargo/dependenciesStore';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { LanguageServerStore } from '../language/LanguageServerState';
import type { ProjectsStore } from '../projects/ProjectsState';
import type { TerminalStore } from '../terminal/terminalStore';

/** An action rejects with a `UserError` while a run or a terminal could be using the files. */
interface StorageState {
  measureUsage: () => Promise<StorageUsage>;
  /** Asks first, because the crates cannot be restored offline. */
  clearDependencyCache: () => Promise<void>;
  clearCrateCache: () => Promise<void>;
  clearAnalysisCaches: () => Promise<void>;
  deleteBuildOutput: (project: Project) => Promise<void>;
  /** Asks first, because a run's output cannot be restored. An active run keeps its log. */
  deleteRunLogs: () => Promise<void>;
  removeBuildTools: () => Promise<void>;
}

export type StorageStore = StoreApi<StorageState>;

export function createStorageStore({
  system,
  feedback,
  projects,
  dependencies,
  builds,
  terminal,
  languageServer,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  dependencies: DependenciesStore;
  builds: BuildsStore;
  terminal: TerminalStore;
  languageServer: LanguageServerStore;
}): StorageStore {
  function assertIdle(project: Project): void {
    if (listProjectRuns(builds.getState(), project.id).some(isRunActive)) {
      throw new UserError(`Stop the running build or program of “${project.name}” first.`);
    }
    const directory = getProjectDirectory(system.directories, project);
    const busySessions = terminal.getState().sessions.filter(({ isBusy }) => isBusy);
    if (
      busySessions.some(
        ({ projectId, cwd }) => projectId === project.id || isSameOrInside(cwd, directory),
      )
    ) {
      throw new UserError(`A terminal is running a command in “${project.name}”. Stop it first.`);
    }
  }

  function assertAllIdle(): void {
    projects.getState().projects.forEach(assertIdle);
    if (terminal.getState().sessions.some(({ isBusy }) => isBusy)) {
      throw new UserError('A terminal is running a command. Stop it first.');
    }
  }

  /** Preempts the downloads, checks and background builds that could be using `paths`. */
  function deleteCargoFiles(paths: string[]): Promise<void> {
    return system.cargoScheduler.runTask(
      { projectId: null, priority: 'user', cause: 'Storage to delete files' },
      () => deleteAtomically(system, paths),
    );
  }

  evictCachesIfStorageIsLow(system, projects.getState().activeProjectId).catch((error: unknown) => {
    feedback.getState().reportError('Cannot free storage', error);
  });

  return createStore<StorageState>()(() => ({
    measureUsage() {
      const state = projects.getState();
      return measureStorageUsage(system, state.projects, state.activeProjectId);
    },

    async clearDependencyCache() {
      const isConfirmed = await feedback.getState().requestConfirmation({
        title: 'Clear the dependency cache?',
        message: 'Projects that use crates will need a connection for their next build.',
        confirmLabel: 'Clear cache',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const allProjects = projects.getState().projects;
      allProjects.forEach(assertIdle);

      await dependencies.getState().stopOperations();
      await deleteCargoFiles(getDependencyCachePaths(system.directories));
      for (const { id } of allProjects) {
        dependencies.getState().recordStatus(id, 'missing');
      }
    },

    async clearCrateCache() {
      assertAllIdle();
      await deleteCargoFiles([system.directories.crateCache]);
      // The server's procedural macros were in the cache.
      const { client, restartServer } = languageServer.getState();
      if (client !== null) restartServer();
    },

    async clearAnalysisCaches() {
      const paths = await listEvictableCaches(system, projects.getState().activeProjectId);
      await deleteAtomically(system, paths);
    },

    async deleteBuildOutput(project) {
      assertIdle(project);
      await deleteCargoFiles(await listBuildOutputPaths(system, project));
    },

    async removeBuildTools() {
      const bundle = await system.toolchain.getBundle();
      assertAllIdle();
      if (bundle !== null) await deleteCargoFiles([getBuildToolsDirectory(bundle)]);
    },

    async deleteRunLogs() {
      const isConfirmed = await feedback.getState().requestConfirmation({
        title: 'Delete the run logs?',
        message: 'The earlier runs of every project, and their output, will be deleted.',
        confirmLabel: 'Delete logs',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      for (const { id } of projects.getState().projects) {
        await builds.getState().deleteEndedRuns(id);
      }
    },
  }));
}
