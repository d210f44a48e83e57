import { debounce } from 'es-toolkit';

import { createBackgroundBuilder } from '@/api/build/BackgroundBuilder';
import { createDisposableStore, type Disposable } from '@/lib/DisposableStore';
import { isRunActive } from '@/lib/model/buildRun';

import { listProjectRuns } from '../builds/BuildsState';
import { selectHasErrors } from '../language/DiagnosticsState';
import type { SessionContext } from './SessionContext';

/** Merges the saves of several files, and lets a Run that caused them reach the queue first. */
export const BACKGROUND_BUILD_DELAY_MS = 300;

/** Requests a background build when saved Rust code has passed the check. */
export function buildAfterSave(
  { system, settings, openFiles, builds, runTargets, diagnostics }: SessionContext,
  projectId: string,
): Disposable {
  const builder = createBackgroundBuilder(system);
  const scheduleBuild = debounce(buildSavedFiles, BACKGROUND_BUILD_DELAY_MS);
  let hasUnbuiltSave = false;

  function buildSavedFiles(): void {
    // The end of the check schedules this again.
    if (!hasUnbuiltSave || diagnostics.getState().isChecking) return;
    hasUnbuiltSave = false;
    const hasErrors = selectHasErrors(diagnostics.getState(), projectId);
    // A test run starts its binaries one after another, and the build would replace them.
    const hasActiveRun = listProjectRuns(builds.getState(), projectId).some(isRunActive);
    if (settings.getState().backgroundBuild && !hasErrors && !hasActiveRun) builder.startBuild();
  }

  function handleSave(path: string): void {
    if (path.endsWith('.toml')) {
      void builder.cancelBuild();
      // A changed manifest can make the next build take minutes.
      builder.setCompilation(null);
    } else if (path.endsWith('.rs')) {
      void builder.cancelBuild();
      hasUnbuiltSave = true;
      scheduleBuild();
    }
  }

  return createDisposableStore(
    builder.cancelBuild,
    scheduleBuild.cancel,
    runTargets.getState().onCompilation((compilation) => {
      if (compilation.projectId === projectId) builder.setCompilation(compilation);
    }),
    openFiles.getState().onFileEvent(({ type, file }) => {
      if (type === 'saved' && file.projectId === projectId) handleSave(file.path);
    }),
    diagnostics.subscribe((state, previousState) => {
      if (previousState.isChecking && !state.isChecking && hasUnbuiltSave) scheduleBuild();
    }),
    // The user's own build has made the pending one unnecessary.
    builds.getState().onRunEnd((run) => {
      if (run.projectId === projectId) hasUnbuiltSave = false;
    }),
  ).disposeAsync;
}
