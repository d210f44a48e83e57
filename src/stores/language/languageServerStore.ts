import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { type AnalysisScope, computeProjectScope, FULL_SCOPE } from '@/api/lsp/AnalysisScope';
import type { AnalyzedProject } from '@/api/lsp/AnalyzedProject';
import { createIndexingMonitor, createIndexingRequest } from '@/api/lsp/IndexingMonitor';
import type { LanguageClient } from '@/api/lsp/LanguageClient';
import { type PublishedDiagnostics, runLanguageServer } from '@/api/lsp/runLanguageServer';
import { runWithRestarts } from '@/api/lsp/runWithRestarts';
import type { ServerStatus } from '@/api/lsp/serverStatus';
import type { System } from '@/api/System';
import { createDisposableStore, type Disposable } from '@/lib/DisposableStore';
import { createEmitter } from '@/lib/emitter';
import { describeError } from '@/lib/errors';
import { createSerialQueue } from '@/lib/serialQueue';
import { createTaskGroup } from '@/lib/TaskGroup';

import type { DependenciesStore } from '../cargo/dependenciesStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { SettingsStore } from '../settings/settingsStore';
import { inlayHintSource } from './decorations/inlayHints';
import { occurrenceSource } from './decorations/occurrences';
import { semanticColorSource } from './decorations/semanticColors';
import { trackDecorations } from './decorations/trackDecorations';
import type { LanguageServerState, LanguageServerStore } from './LanguageServerState';
import { recoverFromEndlessLoops } from './recoverFromEndlessLoops';
import { synchronizeDocuments } from './synchronizeDocuments';
import { listUnsavedSources, watchSimdUse } from './watchSimdUse';

/** The server's own message names `linkedProjects`, a setting that the user cannot see. */
const LOAD_FAILURE_MESSAGE = 'Code intelligence cannot load this project. Check Cargo.toml.';

/** The server's own message quotes all of cargo's output, whose cause the check reports. */
const DEPENDENCY_FAILURE_MESSAGE = 'Code intelligence cannot load the dependencies in Cargo.toml.';

const STALL_MESSAGE =
  'Indexing is not getting past one crate. Look for an endless loop in a build script or a macro.';

interface LanguageServerDependencies {
  system: System;
  openFiles: OpenFilesStore;
  dependencies: DependenciesStore;
  settings: SettingsStore;
}

interface StartOptions {
  usesFullScope?: boolean;
  /**
   * Delays the start until a cargo lease is free. Set after a server was killed while compiling.
   */
  waitsForLease?: boolean;
}

function describeStatus({ health, message }: ServerStatus): string | null {
  if (health === 'error') return LOAD_FAILURE_MESSAGE;
  if (message?.startsWith('Failed to read Cargo metadata')) return DEPENDENCY_FAILURE_MESSAGE;
  return message ?? null;
}

export function createLanguageServerStore({
  system,
  openFiles,
  dependencies,
  settings,
}: LanguageServerDependencies): LanguageServerStore {
  const { cargoScheduler } = system;
  const publishedDiagnostics = createEmitter<PublishedDiagnostics>();
  const servers = createTaskGroup();
  // A server starts only after the previous one has exited, so two never hold memory at once.
  const enqueueServer = createSerialQueue();

  const store = createStore<LanguageServerState>()(() => ({
    project: null,
    status: 'off',
    statusMessage: null,
    client: null,
    serveProject,
    restartServer,
    loadFullScope: () => startServer({ usesFullScope: true }),
    onDiagnostics: publishedDiagnostics.subscribe,
  }));

  /** Settles when the process has exited. */
  function runServer(
    project: AnalyzedProject,
    options: StartOptions,
    abortSignal: AbortSignal,
  ): Promise<void> {
    const { projectId } = project;
    const jobCount = cargoScheduler.getJobCount(projectId);
    const indexing = createIndexingMonitor(cargoScheduler, {
      projectId,
      jobCount,
      onRestartRequired: () => startServer({ ...options, waitsForLease: true }),
      onStallChange: (isStalled) =>
        store.setState({ statusMessage: isStalled ? STALL_MESSAGE : null }),
      onTimeout() {
        void servers.cancelTasks();
        store.setState({ status: 'stopped', statusMessage: STALL_MESSAGE });
      },
    });
    const disposables = createDisposableStore(
      indexing,
      recoverFromEndlessLoops({ system, openFiles, languageServer: store, indexing }, project),
    );

    async function getScope(): Promise<AnalysisScope> {
      if (options.usesFullScope) return FULL_SCOPE;
      return computeProjectScope(system, project, listUnsavedSources(openFiles, projectId));
    }

    function handleInitialized(client: LanguageClient): void {
      disposables.add(synchronizeDocuments(openFiles, projectId, client.documents));
      if (client.scope.stdView === 'reduced') {
        disposables.add(watchSimdUse({ system, openFiles }, project, restartServer));
      }
      disposables.add(() => store.setState({ client: null }));
      store.setState({ client });
    }

    function handleStatus(serverStatus: ServerStatus): void {
      indexing.setLoading(!serverStatus.quiescent);
      store.setState({
        status: serverStatus.quiescent ? 'ready' : 'indexing',
        statusMessage: describeStatus(serverStatus),
      });
    }

    handleStatus({ health: 'ok', quiescent: false });
    const listener = {
      onInitialized: handleInitialized,
      onStatus: handleStatus,
      onCompilationChange: indexing.setCompiling,
      onDiagnostics: publishedDiagnostics.emitEvent,
      onRestartRequired: restartServer,
      onDisconnected: disposables.dispose,
    };
    return runLanguageServer(system, {
      project,
      jobCount,
      getScope,
      listener,
      abortSignal,
    }).finally(disposables.dispose);
  }

  async function superviseServer(
    project: AnalyzedProject,
    options: StartOptions,
    abortSignal: AbortSignal,
  ): Promise<void> {
    try {
      if (options.waitsForLease) {
        const request = createIndexingRequest(project.projectId, abortSignal);
        (await cargoScheduler.acquireLease(request)).release();
      }
      await runWithRestarts(async () => {
        if (!abortSignal.aborted) await runServer(project, options, abortSignal);
      });
    } catch (error) {
      if (abortSignal.aborted) return;
      store.setState({ status: 'stopped', statusMessage: describeError(error) });
    }
  }

  /** Replaces the running server. A stopped process would free no memory, so a pause ends it too. */
  function startServer(options: StartOptions = {}): void {
    const { project } = store.getState();
    if (project === null) return;
    const isPaused = cargoScheduler.isAnalysisPaused();
    void servers.cancelTasks();
    store.setState({ status: isPaused ? 'paused' : 'indexing', statusMessage: null });
    if (isPaused) return;
    void servers.runTask(null, (abortSignal) =>
      enqueueServer(() => superviseServer(project, options, abortSignal)),
    );
  }

  function restartServer(): void {
    if (cargoScheduler.isAnalysisPaused()) cargoScheduler.resumeAnalysis();
    else startServer();
  }

  function serveProject(project: AnalyzedProject): Disposable {
    const disposables = createDisposableStore(
      () => store.setState({ project: null, status: 'off', statusMessage: null }),
      () => servers.cancelTasks(),
      cargoScheduler.onAnalysisPauseChange(() => startServer()),
      ...[semanticColorSource, inlayHintSource, occurrenceSource].map((source) =>
        trackDecorations({ openFiles, languageServer: store, settings }, source),
      ),
      dependencies.getState().onDependenciesFetched((projectId) => {
        // The request fails only when the server ends, and the next one loads everything anyway.
        if (projectId === project.projectId) store.getState().client?.reloadWorkspace().catch(noop);
      }),
    );
    store.setState({ project });
    restartServer();
    return disposables.disposeAsync;
  }

  return store;
}
