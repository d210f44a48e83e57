import { noop } from 'es-toolkit';

import type { CargoLease } from '@/api/cargo/CargoRequest';
import { checkProject } from '@/api/lsp/check/checkProject';
import { createCheckScheduler } from '@/api/lsp/check/CheckScheduler';
import { createCheckWatchdog } from '@/api/lsp/check/CheckWatchdog';
import { type CombinedFixes, combineFixes } from '@/api/lsp/check/combineFixes';
import { OutdatedCheckError } from '@/api/lsp/check/runCargoCheck';
import { createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { convertPathToUri } from '@/lib/language/fileUri';
import type { BuildRun } from '@/lib/model/buildRun';
import type { Diagnostic } from '@/lib/model/diagnostic';

import type { OpenFileEvent } from '../openFiles/OpenFilesStore';
import { selectProjectFiles } from '../openFiles/selectors';
import type { DiagnosticsSession } from './DiagnosticsSession';
import { trackBuildErrors } from './trackBuildErrors';

function invalidatesCheck(
  { type, file }: OpenFileEvent,
  compileTimeInputs: readonly string[],
): boolean {
  // Once saved, a build script or a macro may change the project's files.
  if (type === 'saved') return compileTimeInputs.includes(file.path);
  // Closing a dirty tab discards text that the last check saw.
  if (type === 'opened' || type === 'closed') return file.isDirty;
  return type !== 'selected';
}

/** Runs the compiler on the open buffers after each change. Returns a function that stops it. */
export function trackCompilerDiagnostics(session: DiagnosticsSession): () => Promise<void> {
  const { system, settings, openFiles, builds, dependencies, project, collection } = session;
  const { projectId } = project;
  const scheduler = createCheckScheduler(runCheck);
  const watchdog = createCheckWatchdog();
  const urisSavedDuringCheck = new Set<string>();
  /** Clippy's warnings then stay listed, and follow the user's fixes, until another run. */
  let wasLastRunClippy = false;
  /** The unsaved files that kept the project read-only in the latest check. */
  let compileTimeInputs: readonly string[] = [];

  function isClippyOn(): boolean {
    return settings.getState().clippyHints || wasLastRunClippy;
  }

  function listUnsavedFiles(): OpenFile[] {
    return selectProjectFiles(openFiles.getState(), projectId).filter(
      (file) => file.isDirty && file.conflict !== 'deleted',
    );
  }

  async function checkBuffers({ jobCount, abortSignal }: CargoLease): Promise<Diagnostic[]> {
    scheduler.clearRequests();
    urisSavedDuringCheck.clear();
    watchdog.beginCheck();
    collection.beginCheck();
    const unsavedFiles = listUnsavedFiles();
    const usesClippy = isClippyOn();
    const onStallChange = (checkError: unknown): void => session.setState({ checkError });
    const options = { project, usesClippy, jobCount, abortSignal, watchdog, onStallChange };
    // Any of them can be one, until the check has read the workspace.
    compileTimeInputs = unsavedFiles.map(({ path }) => path);
    const diagnostics = await checkProject(
      system,
      { ...options, onCompileTimeInputs: (paths) => (compileTimeInputs = paths) },
      unsavedFiles,
    );
    // Of a file that was not in the overlay, the compiler may have read either version.
    for (const { path } of unsavedFiles) urisSavedDuringCheck.delete(convertPathToUri(path));
    return diagnostics.filter(({ fileUri }) => !urisSavedDuringCheck.has(fileUri));
  }

  async function runCheck(abortSignal: AbortSignal): Promise<void> {
    let diagnostics: Diagnostic[] | null = null;
    let checkError: unknown = null;
    // Cleared first, so that a check that the scheduler refuses, as on a full disk, is not retried.
    scheduler.clearRequests();
    try {
      diagnostics = await system.cargoScheduler.runTask(
        { projectId, priority: 'check', cause: 'the check of your code', abortSignal },
        checkBuffers,
      );
    } catch (error) {
      checkError = error;
    }
    if (abortSignal.aborted || checkError instanceof OutdatedCheckError) return;
    collection.finishCheck(diagnostics);
    session.publishChanges();
    session.setState({ isChecking: scheduler.isCheckRequested(), checkError });
  }

  function combineBufferFixes({ jobCount, abortSignal }: CargoLease): Promise<CombinedFixes> {
    const options = {
      project,
      usesClippy: isClippyOn(),
      jobCount,
      abortSignal,
      watchdog: createCheckWatchdog(),
      onStallChange: noop,
    };
    return combineFixes((files) => checkProject(system, options, files), listUnsavedFiles());
  }

  function computeAllFixes(): Promise<CombinedFixes> {
    return scheduler.runTask((abortSignal) =>
      system.cargoScheduler.runTask(
        { projectId, priority: 'check', cause: 'Fix all', abortSignal },
        combineBufferFixes,
      ),
    );
  }

  function requestCheck(changedPath?: string): void {
    watchdog.recordChange(changedPath);
    session.setState({ isChecking: true });
    scheduler.requestCheck();
  }

  /** Clears the missing-dependencies error at once, since the next check can take minutes. */
  function handleDependenciesFetched(fetchedProjectId: string): void {
    if (fetchedProjectId === projectId) session.setState({ checkError: null });
    requestCheck();
  }

  function handleRunEnd(run: BuildRun): void {
    if (run.projectId !== projectId || run.state === 'cancelled') return;
    const wasClippyOn = isClippyOn();
    wasLastRunClippy = run.command.startsWith('cargo clippy');
    // A failed download has updated the registry's index, from which cargo can now give the reason.
    if (run.state === 'failed' || isClippyOn() !== wasClippyOn) requestCheck();
  }

  function handleFileEvent(event: OpenFileEvent): void {
    if (event.file.projectId !== projectId) return;
    if (event.type === 'saved') urisSavedDuringCheck.add(convertPathToUri(event.file.path));
    if (invalidatesCheck(event, compileTimeInputs)) requestCheck(event.file.path);
  }

  const disposables = createDisposableStore(
    scheduler,
    trackBuildErrors(session),
    dependencies.getState().onDependenciesFetched(handleDependenciesFetched),
    builds.getState().onRunEnd(handleRunEnd),
    settings.subscribe((state, previousState) => {
      if (state.clippyHints !== previousState.clippyHints) requestCheck();
    }),
    openFiles.getState().onDiskChange(() => requestCheck()),
    openFiles.getState().onFileEvent(handleFileEvent),
  );
  session.setState({ computeAllFixes });
  requestCheck();
  return disposables.disposeAsync;
}
