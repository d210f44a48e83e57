import { debounce } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { AnalysisTarget } from '@/api/lsp/AnalysisTarget';
import type { Unsubscribe } from '@/lib/emitter';
import { createDiagnosticCollection } from '@/lib/language/DiagnosticCollection';
import { decorateDiagnostics } from '@/lib/language/diagnosticDecorations';

import type { OpenFileEvent } from '../openFiles/OpenFilesStore';
import { selectFileByPath } from '../openFiles/selectors';
import type { DiagnosticsDependencies } from './DiagnosticsSession';
import { type DiagnosticsStore, EMPTY_DIAGNOSTICS } from './DiagnosticsState';
import { trackCompilerDiagnostics } from './trackCompilerDiagnostics';
import { trackServerDiagnostics } from './trackServerDiagnostics';

/** The editor moves its own underlines at each keystroke. The lists follow when typing pauses. */
const TYPING_PAUSE_MS = 400;

/** Returns a function that ends the session, and resolves when its processes have exited. */
function startSession(
  store: DiagnosticsStore,
  dependencies: DiagnosticsDependencies,
  target: AnalysisTarget,
): () => Promise<void> {
  const { openFiles } = dependencies;
  const collection = createDiagnosticCollection();
  const schedulePublishing = debounce(publishChanges, TYPING_PAUSE_MS);

  function decorateFile(path: string): void {
    const file = selectFileByPath(openFiles.getState(), path);
    if (file === undefined) return;
    const diagnostics = store.getState().diagnosticsByPath.get(path) ?? [];
    const transaction = file.editorState.update(...decorateDiagnostics(file.content, diagnostics));
    openFiles.getState().dispatchTransaction(file.id, transaction);
  }

  function publishChanges(): void {
    const diagnosticsByPath = new Map(store.getState().diagnosticsByPath);
    const changes = [...collection.takeChanges()].filter(
      ([path, diagnostics]) => diagnostics.length > 0 || diagnosticsByPath.has(path),
    );
    for (const [path, diagnostics] of changes) {
      if (diagnostics.length > 0) diagnosticsByPath.set(path, diagnostics);
      else diagnosticsByPath.delete(path);
    }
    if (changes.length > 0) store.setState({ diagnosticsByPath });
    store.setState({ isTyping: false });
    for (const [path] of changes) decorateFile(path);
  }

  function handleFileEvent(event: OpenFileEvent): void {
    const { projectId, path, isDirty } = event.file;
    if (projectId !== target.projectId) return;
    if (event.type === 'changed') {
      collection.recordEdit(path, event.transaction);
      store.setState({ isTyping: true });
      schedulePublishing();
    } else if (event.type === 'opened') {
      decorateFile(path);
    } else if (event.type === 'closed') {
      collection.closeFile(path, { isOnDisk: !isDirty });
      publishChanges();
    } else if (event.type === 'renamed') {
      collection.closeFile(event.oldPath, { isOnDisk: false });
      decorateFile(path);
      publishChanges();
    }
  }

  store.setState({ projectId: target.projectId });
  const session = { ...dependencies, target, collection, publishChanges, setState: store.setState };
  const stopTrackingEdits = openFiles.getState().onFileEvent(handleFileEvent);
  const stopTrackingServer = trackServerDiagnostics(session);
  const stopTrackingCompiler = trackCompilerDiagnostics(session);

  return () => {
    stopTrackingEdits();
    stopTrackingServer();
    schedulePublishing.cancel();
    const decoratedPaths = [...store.getState().diagnosticsByPath.keys()];
    store.setState(EMPTY_DIAGNOSTICS);
    decoratedPaths.forEach(decorateFile);
    return stopTrackingCompiler();
  };
}

/** The problems of the project that the language server store analyzes. */
export function createDiagnosticsStore(dependencies: DiagnosticsDependencies): DiagnosticsStore {
  const { projects, languageServer } = dependencies;
  let endSession: (() => Promise<void>) | null = null;
  let lastSessionEnded = Promise.resolve();

  const store: DiagnosticsStore = createStore(() => ({
    ...EMPTY_DIAGNOSTICS,
    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
      switchTarget(null);
      return lastSessionEnded;
    },
  }));

  function switchTarget(target: AnalysisTarget | null): void {
    if (endSession !== null) lastSessionEnded = endSession();
    endSession = target && startSession(store, dependencies, target);
  }

  const subscriptions: Unsubscribe[] = [
    languageServer.subscribe(({ target }, previousState) => {
      if (target !== previousState.target) switchTarget(target);
    }),
    // The language server store has released a closing project before this listener runs.
    projects.getState().onProjectClosing(() => lastSessionEnded),
  ];

  return store;
}
