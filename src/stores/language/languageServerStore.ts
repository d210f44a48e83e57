import { isEqual, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { computeProjectScope, FULL_SCOPE } from '@/api/lsp/AnalysisScope';
import { type AnalysisTarget, getAnalysisTarget } from '@/api/lsp/AnalysisTarget';
import {
  type PublishedDiagnostics,
  runLanguageServer,
  type ServerListener,
} from '@/api/lsp/runLanguageServer';
import { runWithRestarts } from '@/api/lsp/runWithRestarts';
import type { System } from '@/api/System';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { getErrorMessage } from '@/lib/errors';
import { createSerialQueue } from '@/lib/serialQueue';

import { type BuildsStore, selectIsBuilding } from '../builds/BuildsState';
import type { DependenciesStore } from '../cargo/dependenciesStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { type ProjectsStore, selectActiveProject } from '../projects/ProjectsState';
import type { LanguageServerState, LanguageServerStore } from './LanguageServerState';
import { synchronizeDocuments } from './synchronizeDocuments';
import { trackSemanticColors } from './trackSemanticColors';

/** The server's own message blames `linkedProjects`, a setting that the user cannot see. */
const LOAD_FAILURE_MESSAGE = 'Code intelligence cannot load this project. Check Cargo.toml.';

type ScopeProvider = typeof computeProjectScope;

interface LanguageServerDependencies {
  system: System;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  builds: BuildsStore;
  dependencies: DependenciesStore;
}

export function createLanguageServerStore({
  system,
  projects,
  openFiles,
  builds,
  dependencies,
}: LanguageServerDependencies): LanguageServerStore {
  const publishedDiagnostics = createEmitter<PublishedDiagnostics>();
  // A server starts only after the previous one has exited, so two never hold memory at once.
  const enqueueServer = createSerialQueue();
  let abortController = new AbortController();
  let requestedProjectId: string | null = null;

  const store = createStore<LanguageServerState>()(() => ({
    target: null,
    status: 'off',
    statusMessage: null,
    client: null,
    requestServer: setRequestedProject,
    restartServer,
    loadFullScope: () => startServer(() => Promise.resolve(FULL_SCOPE)),
    onDiagnostics: publishedDiagnostics.subscribe,
    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      return releaseProject();
    },
  }));

  function createServerListener({ projectId }: AnalysisTarget): ServerListener {
    let stopSynchronizing: Unsubscribe = noop;
    return {
      onInitialized(client) {
        stopSynchronizing = synchronizeDocuments(openFiles, projectId, client.documents);
        store.setState({ client });
      },
      onStatus({ health, quiescent, message = null }) {
        store.setState({
          status: quiescent ? 'ready' : 'indexing',
          statusMessage: health === 'error' ? LOAD_FAILURE_MESSAGE : message,
        });
      },
      onDiagnostics: publishedDiagnostics.emitEvent,
      onRestartRequired: restartServer,
      onDisconnected() {
        stopSynchronizing();
        store.setState({ client: null });
      },
    };
  }

  async function superviseServer(
    target: AnalysisTarget,
    getScope: ScopeProvider,
    abortSignal: AbortSignal,
  ): Promise<void> {
    try {
      await runWithRestarts(async () => {
        if (abortSignal.aborted) return;
        store.setState({ status: 'indexing' });
        await runLanguageServer(system, {
          target,
          getScope: () => getScope(system, target),
          listener: createServerListener(target),
          abortSignal,
        });
      });
    } catch (error) {
      if (abortSignal.aborted) return;
      store.setState({ status: 'stopped', statusMessage: getErrorMessage(error) });
    }
  }

  function startServer(getScope: ScopeProvider): void {
    const { target } = store.getState();
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    store.setState({ status: target === null ? 'off' : 'indexing', statusMessage: null });
    if (target !== null) void enqueueServer(() => superviseServer(target, getScope, signal));
  }

  function restartServer(): void {
    startServer(computeProjectScope);
  }

  /** A stopped process would free no memory, so this ends it. */
  function pauseServer(): void {
    if (store.getState().target === null) return;
    abortController.abort();
    store.setState({ status: 'paused', statusMessage: null });
  }

  function updateTarget(): void {
    const project = selectActiveProject(projects.getState());
    const isEligible = project?.id === requestedProjectId && project.isTrusted;
    const target = isEligible ? getAnalysisTarget(system.directories, project) : null;
    if (isEqual(target, store.getState().target)) return;
    store.setState({ target });
    restartServer();
  }

  function setRequestedProject(projectId: string | null): void {
    requestedProjectId = projectId;
    updateTarget();
  }

  /** Resolves when the server has exited. */
  function releaseProject(): Promise<void> {
    setRequestedProject(null);
    return enqueueServer(() => Promise.resolve());
  }

  const subscriptions: Unsubscribe[] = [
    trackSemanticColors(openFiles, store),
    system.device.onLowMemory(pauseServer),
    projects.subscribe(updateTarget),
    projects.getState().onProjectClosing(async (project) => {
      if (project.id === requestedProjectId) await releaseProject();
    }),
    builds.subscribe((state, previousState) => {
      const hasBuildEnded = selectIsBuilding(previousState) && !selectIsBuilding(state);
      if (hasBuildEnded && store.getState().status === 'paused') restartServer();
    }),
    dependencies.getState().onDependenciesFetched((projectId) => {
      const { target, client } = store.getState();
      // The request fails only when the server ends, and the next one loads everything anyway.
      if (projectId === target?.projectId) client?.reloadWorkspace().catch(noop);
    }),
  ];

  return store;
}
