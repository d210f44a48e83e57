import { debounce } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { AnalyzedProject } from '@/api/lsp/AnalyzedProject';
import { createDisposableStore, type Disposable } from '@/lib/DisposableStore';
import { summarizeConflicts } from '@/lib/git/conflictDiagnostics';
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

function trackProblems(
  store: DiagnosticsStore,
  dependencies: DiagnosticsDependencies,
  project: AnalyzedProject,
): Disposable {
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
      const content = selectFileByPath(openFiles.getState(), path)?.content;
      if (diagnostics.length === 0) diagnosticsByPath.delete(path);
      else
        diagnosticsByPath.set(
          path,
          content ? summarizeConflicts(content, diagnostics) : diagnostics,
        );
    }
    if (changes.length > 0) store.setState({ diagnosticsByPath });
    store.setState({ isTyping: false });
    for (const [path] of changes) decorateFile(path);
  }

  /** Each completion request syncs the text, so the server also reports on half-typed code. */
  function publishUnlessTyping(): void {
    if (!store.getState().isTyping) publishChanges();
  }

  function handleFileEvent(event: OpenFileEvent): void {
    const { projectId, path, isDirty } = event.file;
    if (projectId !== project.projectId) return;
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

  function clearProblems(): void {
    const decoratedPaths = [...store.getState().diagnosticsByPath.keys()];
    store.setState(EMPTY_DIAGNOSTICS);
    decoratedPaths.forEach(decorateFile);
  }

  store.setState({ projectId: project.projectId });
  const session = {
    ...dependencies,
    project,
    collection,
    publishChanges,
    getState: store.getState,
    setState: store.setState,
  };
  return createDisposableStore(
    clearProblems,
    schedulePublishing.cancel,
    openFiles.getState().onFileEvent(handleFileEvent),
    trackServerDiagnostics({ ...session, publishChanges: publishUnlessTyping }),
    trackCompilerDiagnostics(session),
  ).disposeAsync;
}

/** The problems of the project that the session analyzes. */
export function createDiagnosticsStore(dependencies: DiagnosticsDependencies): DiagnosticsStore {
  const store: DiagnosticsStore = createStore(() => ({
    ...EMPTY_DIAGNOSTICS,
    trackProblems: (project: AnalyzedProject) => trackProblems(store, dependencies, project),
  }));
  return store;
}
