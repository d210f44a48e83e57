import type { Text } from '@codemirror/state';

import { prepareCompileTarget } from '@/api/lsp/AnalysisTarget';
import { createCheckScheduler } from '@/api/lsp/check/CheckScheduler';
import { runCargoCheck } from '@/api/lsp/check/runCargoCheck';
import { createShadowCopy } from '@/api/lsp/check/ShadowCopy';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { selectIsBuilding } from '../builds/BuildsState';
import type { OpenFileEvent } from '../openFiles/OpenFilesStore';
import { selectProjectFiles } from '../openFiles/selectors';
import type { DiagnosticsSession } from './DiagnosticsSession';

/** Closing a dirty tab discards text that the last check saw. */
function changesCheckedText({ type, file }: OpenFileEvent): boolean {
  return type === 'changed' || type === 'renamed' || (type !== 'selected' && file.isDirty);
}

/** Runs the compiler on the open buffers after each change. Returns a function that stops it. */
export function trackCompilerDiagnostics(session: DiagnosticsSession): () => Promise<void> {
  const { system, openFiles, builds, dependencies, languageServer, target, collection } = session;
  const shadowCopy = createShadowCopy(system, target);
  const scheduler = createCheckScheduler(runCheck);
  let requestCount = 0;

  function readBuffers(): Map<string, Text> {
    const files = selectProjectFiles(openFiles.getState(), target.projectId);
    return new Map(files.map((file) => [file.path, file.content]));
  }

  async function runCheck(abortSignal: AbortSignal): Promise<void> {
    const answeredRequestCount = requestCount;
    let diagnostics: Diagnostic[] | null = null;
    let checkError: unknown = null;
    try {
      collection.beginCheck();
      await shadowCopy.synchronizeFiles(readBuffers());
      await prepareCompileTarget(system, target);
      diagnostics = await runCargoCheck(system, target, shadowCopy.directory, abortSignal);
    } catch (error) {
      checkError = error;
    }
    if (abortSignal.aborted) return;
    collection.finishCheck(diagnostics);
    session.publishChanges();
    session.setState({ isChecking: requestCount > answeredRequestCount, checkError });
  }

  function requestCheck(): void {
    requestCount++;
    session.setState({ isChecking: true });
    scheduler.requestCheck();
  }

  /** The first check after a download takes minutes, too long to keep asking for that download. */
  function handleDependenciesFetched(projectId: string): void {
    if (projectId === target.projectId) session.setState({ checkError: null });
    requestCheck();
  }

  /** An indexing server compiles macros. A second cargo would double the compilers in memory. */
  function updateSuspension(): void {
    const { status } = languageServer.getState();
    const isCargoRunning = status === 'indexing' || selectIsBuilding(builds.getState());
    scheduler.setSuspended(isCargoRunning || status === 'paused');
  }

  const subscriptions = [
    builds.subscribe(updateSuspension),
    languageServer.subscribe(updateSuspension),
    dependencies.getState().onDependenciesFetched(handleDependenciesFetched),
    openFiles.getState().onDiskChange(requestCheck),
    openFiles.getState().onFileEvent((event) => {
      if (event.file.projectId === target.projectId && changesCheckedText(event)) requestCheck();
    }),
  ];
  updateSuspension();
  requestCheck();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    return scheduler.dispose();
  };
}
