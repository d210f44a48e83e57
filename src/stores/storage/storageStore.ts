import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteAtomically } from '@/api/storage/deleteAtomically';
import { evictCachesIfStorageIsLow, listEvictableCaches } from '@/api/storage/evictCaches';
import { findBuildingProject } from '@/api/storage/findBuildingProject';
import {
  getDependencyCachePaths,
  listBuildOutputPaths,
  measureStorageUsage,
  type StorageUsage,
} from '@/api/storage/storageUsage';
import type { System } from '@/api/System';
import { UserError } from '@/lib/errors';
import { isRunActive } from '@/lib/model/buildRun';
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
  function assertNoActiveRun(affectedProjects: readonly Project[]): void {
    const project = affectedProjects.find(({ id }) =>
      listProjectRuns(builds.getState(), id).some(isRunActive),
    );
    if (project)
      throw new UserError(`Stop the running build or program of “${project.name}” first.`);
  }

  /** Preempts the downloads, checks and background builds that could be using `paths`. */
  function deleteCargoFiles(paths: string[], affectedProjects: readonly Project[]): Promise<void> {
    return system.cargoScheduler.runTask(
      { projectId: null, priority: 'user', cause: 'Storage to delete files' },
      async () => {
        const project = await findBuildingProject(system, affectedProjects);
        if (project) {
          throw new UserError(
            `“${project.name}” is building in a terminal. Wait, or stop it there.`,
          );
        }
        await deleteAtomically(system, paths);
      },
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
      assertNoActiveRun(allProjects);

      await dependencies.getState().stopOperations();
      await deleteCargoFiles(getDependencyCachePaths(system.directories), allProjects);
      for (const { id } of allProjects) {
        dependencies.getState().recordStatus(id, 'missing');
      }
    },

    async clearAnalysisCaches() {
      const paths = await listEvictableCaches(system, projects.getState().activeProjectId);
      await deleteAtomically(system, paths);
    },

    async deleteBuildOutput(project) {
      assertNoActiveRun([project]);
      await deleteCargoFiles(await listBuildOutputPaths(system, project), [project]);
    },
  }));
}
