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
import { UserError } from '@/lib/errors';
import { type BuildRun, isRunActive } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';

import { type BuildsStore, listProjectRuns } from '../builds/BuildsState';
import type { DependenciesStore } from '../cargo/dependenciesStore';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { ProjectsStore } from '../projects/ProjectsState';

/** Each action that deletes rejects with a `UserError` while a run could be using the files. */
interface StorageState {
  measureUsage: () => Promise<StorageUsage>;
  /** Asks first, because the crates cannot be restored offline. */
  clearDependencyCache: () => Promise<void>;
  clearAnalysisCaches: () => Promise<void>;
  deleteBuildOutput: (project: Project) => Promise<void>;
}

export type StorageStore = StoreApi<StorageState>;

function assertNoActiveRun(runs: BuildRun[]): void {
  if (runs.some(isRunActive)) throw new UserError('Stop the running build or program first.');
}

export function createStorageStore({
  system,
  feedback,
  projects,
  dependencies,
  builds,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  dependencies: DependenciesStore;
  builds: BuildsStore;
}): StorageStore {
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
      assertNoActiveRun(Object.values(builds.getState().runs));

      await dependencies.getState().stopOperations();
      await deleteCargoFiles(getDependencyCachePaths(system.directories));
      for (const { id } of projects.getState().projects) {
        dependencies.getState().recordStatus(id, 'missing');
      }
    },

    async clearAnalysisCaches() {
      const paths = await listEvictableCaches(system, projects.getState().activeProjectId);
      await deleteAtomically(system, paths);
    },

    async deleteBuildOutput(project) {
      assertNoActiveRun(listProjectRuns(builds.getState(), project.id));
      await deleteCargoFiles(await listBuildOutputPaths(system, project));
    },
  }));
}
