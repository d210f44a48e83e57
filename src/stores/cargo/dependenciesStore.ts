import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CargoRequest } from '@/api/cargo/CargoRequest';
import { type DependencyStatus, fetchMissingDependencies } from '@/api/cargo/fetch';
import type { CargoOptions } from '@/api/cargo/runCargoCommand';
import { type DependencyUpdates, findDependencyUpdates } from '@/api/crates/dependencyUpdates';
import { assertFreeStorage } from '@/api/device/lowStorage';
import type { System } from '@/api/System';
import { getProjectDirectory } from '@/lib/appDirectories';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';
import { createTaskGroup } from '@/lib/TaskGroup';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { findProject, type ProjectsStore } from '../projects/ProjectsState';
import {
  createDependencyEditActions,
  type DependencyEditActions,
  type PackageTarget,
} from './dependencyEditActions';

/** The rejection of an operation that `stopOperations` has ended. */
export class OperationCancelledError extends UserError {}

/** With `missingCrate`, the sheet opens on that crate, for the package that holds the file. */
export interface DependenciesSheetRequest {
  missingCrate?: { name: string; filePath: string };
}

interface DependenciesState extends DependencyEditActions {
  /** Null while the Dependencies sheet is closed. */
  sheetRequest: DependenciesSheetRequest | null;
  openSheet: (request?: DependenciesSheetRequest) => void;
  closeSheet: () => void;
  /** Downloads whatever the project lacks for offline builds, or rejects with the reason. */
  downloadDependencies: (project: Project) => Promise<void>;
  /** An automatic `downloadDependencies`. It ignores a failure, which the next build reports. */
  fetchDependencies: (project: Project) => Promise<void>;
  findUpdates: (target: PackageTarget) => Promise<DependencyUpdates>;
  /** Updates `depsFetched` with what cargo reported. */
  recordStatus: (projectId: string, status: DependencyStatus) => void;
  /** Fires after a download, not after a check that found nothing missing. */
  onDependenciesFetched: (listener: (projectId: string) => void) => Unsubscribe;
  /** Stops the operations of one project, or of all, and resolves when they have ended. */
  stopOperations: (projectId?: string) => Promise<void>;
}

export type DependenciesStore = StoreApi<DependenciesState>;

export function createDependenciesStore({
  system,
  feedback,
  projects,
  openFiles,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
}): DependenciesStore {
  const dependenciesFetched = createEmitter<string>();
  const operations = createTaskGroup<string>();

  function reportWait(cause: string): void {
    feedback.getState().showToast(`Waiting for ${cause}`);
  }

  async function runOperation<Result>(
    project: Project,
    request: Pick<CargoRequest, 'priority' | 'onWait'>,
    runCommands: (options: CargoOptions) => Promise<Result>,
  ): Promise<Result> {
    if (!findProject(projects.getState(), project.id)?.isTrusted) {
      throw new UserError('Trust this project first.');
    }
    const cwd = getProjectDirectory(system.directories, project);
    const cause = `the dependencies of ${project.name}`;
    return operations.runTask(project.id, async (abortSignal) => {
      try {
        return await system.cargoScheduler.runTask(
          { ...request, projectId: project.id, cause, abortSignal },
          (lease) => runCommands({ cwd, abortSignal: lease.abortSignal }),
        );
      } catch (error) {
        throw abortSignal.aborted ? new OperationCancelledError('Cancelled.') : error;
      }
    });
  }

  async function editManifest(
    project: Project,
    priority: CargoRequest['priority'],
    runCommands: (options: CargoOptions) => Promise<unknown>,
  ): Promise<void> {
    await assertFreeStorage(system.device);
    await openFiles.getState().saveProjectFiles(project.id);
    try {
      await runOperation(project, { priority, onWait: reportWait }, runCommands);
    } finally {
      await openFiles.getState().checkDiskChanges();
    }
    // The manifest edit succeeds even if the download fails. The next build retries the download.
    void store.getState().fetchDependencies(project);
  }

  async function downloadMissingCrates(project: Project, options: CargoOptions): Promise<void> {
    let releaseTask = noop;
    await fetchMissingDependencies(system, project, options, {
      onStatus: (status) => store.getState().recordStatus(project.id, status),
      onDownloadStart() {
        releaseTask = system.foregroundTasks.acquireTask({
          label: `Downloading dependencies of ${project.name}`,
          onStopRequest: () => void store.getState().stopOperations(project.id),
        });
      },
      onOutputEvent: noop,
    }).finally(() => releaseTask());
  }

  function scheduleDownload(project: Project, onWait?: CargoRequest['onWait']): Promise<void> {
    return runOperation(project, { priority: 'download', onWait }, (options) =>
      downloadMissingCrates(project, options),
    );
  }

  const store = createStore<DependenciesState>()((set) => ({
    ...createDependencyEditActions(system, editManifest),
    sheetRequest: null,
    openSheet: (sheetRequest = {}) => set({ sheetRequest }),
    closeSheet: () => set({ sheetRequest: null }),
    downloadDependencies: (project) => scheduleDownload(project, reportWait),
    fetchDependencies: (project) => scheduleDownload(project).catch(noop),
    findUpdates: ({ project, cargoPackage }) =>
      runOperation(project, { priority: 'download', onWait: reportWait }, (options) =>
        findDependencyUpdates(system, cargoPackage, options),
      ),
    recordStatus(projectId, status) {
      const depsFetched = status !== 'missing';
      if (findProject(projects.getState(), projectId)?.depsFetched !== depsFetched) {
        void projects.getState().updateProject(projectId, { depsFetched });
      }
      if (status === 'downloaded') dependenciesFetched.emitEvent(projectId);
    },
    onDependenciesFetched: dependenciesFetched.subscribe,
    stopOperations: (projectId) =>
      operations.cancelTasks((key) => projectId === undefined || key === projectId),
  }));

  // A project is usually trusted right after its clone, while the phone is still online.
  projects.subscribe((state, previousState) => {
    for (const project of state.projects) {
      const wasUntrusted = findProject(previousState, project.id)?.isTrusted === false;
      if (project.isTrusted && wasUntrusted) void store.getState().fetchDependencies(project);
    }
  });
  return store;
}
