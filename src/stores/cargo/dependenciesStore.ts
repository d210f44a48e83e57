import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { addDependency, removeDependency } from '@/api/cargo/editDependencies';
import { type DependencyStatus, fetchMissingDependencies } from '@/api/cargo/fetch';
import type { CargoOptions } from '@/api/cargo/runCargoCommand';
import type { System } from '@/api/System';
import { getProjectDirectory } from '@/lib/appDirectories';
import type { DependencyRequest } from '@/lib/cargo/dependencyRequest';
import type { CargoDependency, CargoPackage } from '@/lib/cargo/workspace';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { findProject, type ProjectsStore } from '../projects/ProjectsState';

interface DependenciesState {
  /** Downloads whatever the project lacks for offline builds, or rejects with the reason. */
  downloadDependencies: (project: Project) => Promise<void>;
  /** The same without being asked, so a failure is left for the next build to report. */
  fetchDependencies: (project: Project) => Promise<void>;
  addDependency: (
    project: Project,
    cargoPackage: CargoPackage,
    request: DependencyRequest,
  ) => Promise<void>;
  removeDependency: (
    project: Project,
    cargoPackage: CargoPackage,
    dependency: CargoDependency,
  ) => Promise<void>;
  /** Updates `depsFetched` with what cargo reported. */
  recordStatus: (projectId: string, status: DependencyStatus) => void;
  /** Fires after a download, not after a check that found nothing missing. */
  onDependenciesFetched: (listener: (projectId: string) => void) => Unsubscribe;
  /** Stops the operations of one project, or of all, and resolves when they have ended. */
  stopOperations: (projectId?: string) => Promise<void>;
}

export type DependenciesStore = StoreApi<DependenciesState>;

interface Operation {
  projectId: string;
  abortController: AbortController;
  completion: Promise<void>;
}

export function createDependenciesStore({
  system,
  projects,
  openFiles,
}: {
  system: System;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
}): DependenciesStore {
  const dependenciesFetched = createEmitter<string>();
  const operations = new Set<Operation>();

  async function runOperation(
    project: Project,
    runCommands: (options: CargoOptions) => Promise<void>,
  ): Promise<void> {
    if (!findProject(projects.getState(), project.id)?.isTrusted) {
      throw new UserError('Trust this project first.');
    }
    const abortController = new AbortController();
    const cwd = getProjectDirectory(system.directories, project);
    const completion = runCommands({ cwd, abortSignal: abortController.signal });
    const operation = { projectId: project.id, abortController, completion };
    operations.add(operation);
    await completion.finally(() => operations.delete(operation));
  }

  async function editManifest(
    project: Project,
    runCommands: (options: CargoOptions) => Promise<void>,
  ): Promise<void> {
    await openFiles.getState().saveProjectFiles(project.id);
    try {
      await runOperation(project, runCommands);
    } finally {
      await openFiles.getState().checkDiskChanges();
    }
    await store.getState().fetchDependencies(project);
  }

  async function downloadDependencies(project: Project): Promise<void> {
    let releaseTask = noop;
    function handleStatus(status: DependencyStatus): void {
      store.getState().recordStatus(project.id, status);
    }
    function handleDownloadStart(): void {
      releaseTask = system.foregroundTasks.holdTask({
        label: `Downloading dependencies of ${project.name}`,
        onStopRequest: () => void store.getState().stopOperations(project.id),
      });
    }
    await runOperation(project, (options) =>
      fetchMissingDependencies(system, project, options, {
        onStatus: handleStatus,
        onDownloadStart: handleDownloadStart,
        onOutputEvent: noop,
      }),
    ).finally(() => releaseTask());
  }

  const store = createStore<DependenciesState>()(() => ({
    downloadDependencies,
    fetchDependencies: (project) => downloadDependencies(project).catch(noop),
    addDependency: (project, cargoPackage, request) =>
      editManifest(project, (options) => addDependency(system, cargoPackage, request, options)),
    removeDependency: (project, cargoPackage, dependency) =>
      editManifest(project, (options) =>
        removeDependency(system, cargoPackage, dependency, options),
      ),
    recordStatus(projectId, status) {
      const depsFetched = status !== 'missing';
      if (findProject(projects.getState(), projectId)?.depsFetched !== depsFetched) {
        void projects.getState().updateProject(projectId, { depsFetched });
      }
      if (status === 'downloaded') dependenciesFetched.emitEvent(projectId);
    },
    onDependenciesFetched: dependenciesFetched.subscribe,
    async stopOperations(projectId) {
      const matches = [...operations].filter(
        (operation) => projectId === undefined || operation.projectId === projectId,
      );
      for (const { abortController } of matches) abortController.abort();
      await Promise.allSettled(matches.map((operation) => operation.completion));
    },
  }));

  projects.getState().onProjectClosing((project) => store.getState().stopOperations(project.id));
  // A project is usually trusted right after its clone, while the phone is still online.
  projects.subscribe((state, previousState) => {
    for (const project of state.projects) {
      const wasUntrusted = findProject(previousState, project.id)?.isTrusted === false;
      if (project.isTrusted && wasUntrusted) void store.getState().fetchDependencies(project);
    }
  });
  return store;
}
