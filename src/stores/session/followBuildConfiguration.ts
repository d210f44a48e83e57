import { isEqual } from 'es-toolkit';

import { readWorkspace } from '@/api/cargo/readWorkspace';
import { getProjectDirectory } from '@/lib/appDirectories';
import { type BuildConfiguration, getWorkspaceArgs } from '@/lib/cargo/BuildConfiguration';
import { isBinaryRoot, resolveRunBuild } from '@/lib/cargo/runTarget';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import { createDisposableStore, type Disposable } from '@/lib/DisposableStore';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';
import type { Project } from '@/lib/model/project';

import { selectConfiguration } from '../cargo/runTargetsStore';
import { selectActiveFile } from '../openFiles/selectors';
import type { SessionContext } from './SessionContext';

/** The Run target form stores each keystroke, and each change restarts the language server. */
const UPDATE_DELAY_MS = 1_000;

/** Analysis covers every member, so the choice of a package matters only through its features. */
function isSameAnalysis(first: BuildConfiguration, second: BuildConfiguration): boolean {
  return isEqual([getWorkspaceArgs(first), first.env], [getWorkspaceArgs(second), second.env]);
}

/**
 * Calls `startAnalysis` with what Run would build, and restarts it when that configuration changes.
 */
export function followBuildConfiguration(
  { system, openFiles, runTargets }: SessionContext,
  project: Project,
  startAnalysis: (configuration: BuildConfiguration) => Disposable,
): Disposable {
  const workspaceReader = createLatestTaskRunner();
  let workspace: CargoWorkspace | null = null;
  /**
   * The binary root that was last open. Analysis keeps that target while other files are active.
   */
  let lastBinaryPath: string | undefined;
  let configuration = resolveConfiguration();
  let analysis = createDisposableStore(startAnalysis(configuration));

  function resolveConfiguration(): BuildConfiguration {
    const activePath = selectActiveFile(openFiles.getState())?.path;
    if (workspace !== null && isBinaryRoot(workspace, activePath)) lastBinaryPath = activePath;
    const runConfiguration = selectConfiguration(runTargets.getState(), project.id);
    return resolveRunBuild(project, workspace, runConfiguration, lastBinaryPath);
  }

  function updateAnalysis(): void {
    const previousConfiguration = configuration;
    configuration = resolveConfiguration();
    if (isSameAnalysis(previousConfiguration, configuration)) return;
    const previousExit = analysis.disposeAsync();
    analysis = createDisposableStore(() => previousExit, startAnalysis(configuration));
  }

  function scheduleRead(delayMs = UPDATE_DELAY_MS): void {
    workspaceReader.scheduleTask(delayMs, async (abortSignal) => {
      const cwd = getProjectDirectory(system.directories, project);
      // The check reports a manifest that cannot be read, and the last workspace stays in use.
      const result = await readWorkspace(system.processRunner, { cwd, abortSignal }).catch(
        () => workspace,
      );
      if (abortSignal.aborted) return;
      workspace = result;
      updateAnalysis();
    });
  }

  scheduleRead(0);
  return createDisposableStore(
    () => analysis.disposeAsync(),
    workspaceReader.cancelTask,
    runTargets.subscribe((state, previousState) => {
      if (state.configurations !== previousState.configurations) scheduleRead();
    }),
    openFiles.getState().onDiskChange(() => scheduleRead(0)),
    openFiles.getState().onFileEvent(({ type, file }) => {
      if (type === 'saved' && file.path.endsWith('.toml')) scheduleRead(0);
    }),
    openFiles.subscribe((state, previousState) => {
      const isBinaryOpened =
        state.activeFileId !== previousState.activeFileId &&
        workspace !== null &&
        isBinaryRoot(workspace, selectActiveFile(state)?.path);
      if (isBinaryOpened) scheduleRead();
    }),
  ).disposeAsync;
}
