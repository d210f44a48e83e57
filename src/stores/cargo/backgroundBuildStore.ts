import { debounce, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { checkFreeStorage } from '@/api/device/lowStorage';
import type { System } from '@/api/System';
import { getProjectDirectory } from '@/lib/appDirectories';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { isRunActive } from '@/lib/model/buildRun';

import { type BuildsStore, listProjectRuns, selectIsBuilding } from '../builds/BuildsState';
import { type DiagnosticsStore, selectHasErrors } from '../language/DiagnosticsState';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { findProject, type ProjectsStore } from '../projects/ProjectsState';
import type { SettingsStore } from '../settings/settingsStore';
import type { TerminalStore } from '../terminal/terminalStore';

/** Merges the saves of several files, and lets a Run that caused them reach the queue first. */
export const BACKGROUND_BUILD_DELAY_MS = 300;

/** Android reports when memory runs low, but not when it has recovered. */
const LOW_MEMORY_PAUSE_MS = 5 * 60_000;

export type BackgroundBuildStore = StoreApi<{ dispose: () => void }>;

interface BackgroundBuildDependencies {
  system: System;
  settings: SettingsStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  builds: BuildsStore;
  diagnostics: DiagnosticsStore;
  terminal: TerminalStore;
}

/** Decides when the background builder runs. */
export function createBackgroundBuildStore({
  system,
  settings,
  projects,
  openFiles,
  builds,
  diagnostics,
  terminal,
}: BackgroundBuildDependencies): BackgroundBuildStore {
  const { device } = system;
  const { backgroundBuilder, getJobCount } = builds.getState();
  let savedProjectId: string | null = null;
  let pausedUntilMs = 0;

  async function canDeviceBuild(): Promise<boolean> {
    if (!settings.getState().backgroundBuild || Date.now() < pausedUntilMs) return false;
    return !(await device.isBatterySaverOn()) && !(await checkFreeStorage(device)).isLow;
  }

  /** A command in the terminal would have to wait for the build's lock on `target`. */
  function isTerminalBusy(): boolean {
    return terminal.getState().sessions.some((session) => session.isBusy);
  }

  function canProjectBuild(projectId: string): boolean {
    return (
      !selectHasErrors(diagnostics.getState(), projectId) &&
      !isTerminalBusy() &&
      !selectIsBuilding(builds.getState()) &&
      !listProjectRuns(builds.getState(), projectId).some(isRunActive)
    );
  }

  async function buildSavedProject(): Promise<void> {
    const project = findProject(projects.getState(), savedProjectId);
    // The end of the check schedules this again.
    if (project === undefined || diagnostics.getState().isChecking) return;
    savedProjectId = null;
    if (!(await canDeviceBuild()) || !canProjectBuild(project.id)) return;
    backgroundBuilder.startBuild({
      projectId: project.id,
      projectDirectory: getProjectDirectory(system.directories, project),
      jobCount: getJobCount(project.id),
    });
  }

  // Nobody asked for this build, so a failure to start it is not reported.
  const scheduleBuild = debounce(
    () => void buildSavedProject().catch(noop),
    BACKGROUND_BUILD_DELAY_MS,
  );

  function handleSave({ path, projectId }: OpenFile): void {
    if (path.endsWith('.toml')) {
      // A changed manifest can make the next build take minutes.
      void backgroundBuilder.invalidateBuild(projectId);
    } else if (path.endsWith('.rs')) {
      backgroundBuilder.cancelBuild();
      savedProjectId = projectId;
      scheduleBuild();
    }
  }

  const subscriptions = [
    openFiles.getState().onFileEvent(({ type, file }) => {
      if (type === 'saved') handleSave(file);
    }),
    diagnostics.subscribe((state, previousState) => {
      if (previousState.isChecking && !state.isChecking && savedProjectId !== null) scheduleBuild();
    }),
    // The user's own build makes the pending one unnecessary.
    builds.subscribe((state, previousState) => {
      if (selectIsBuilding(state) && !selectIsBuilding(previousState)) savedProjectId = null;
    }),
    terminal.subscribe(() => {
      if (isTerminalBusy()) backgroundBuilder.cancelBuild();
    }),
    device.onLowMemory(() => {
      pausedUntilMs = Date.now() + LOW_MEMORY_PAUSE_MS;
      backgroundBuilder.cancelBuild();
    }),
  ];

  return createStore(() => ({
    dispose() {
      scheduleBuild.cancel();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  }));
}
