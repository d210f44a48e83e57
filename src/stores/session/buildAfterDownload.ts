import { debounce, noop } from 'es-toolkit';

import { compileDependencies } from '@/api/build/compileDependencies';
import { createDisposableStore, type Disposable } from '@/lib/DisposableStore';
import { isRunActive } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';
import { createTaskGroup } from '@/lib/TaskGroup';

import { listProjectRuns } from '../builds/BuildsState';
import { selectConfiguration } from '../cargo/runTargetsStore';
import type { SessionContext } from './SessionContext';

/**
 * The delay before the build resumes. Each check preempts it and discards the crates in progress.
 */
export const DEPENDENCY_BUILD_DELAY_MS = 5_000;

/** Compiles downloaded dependencies in the background, so that the next Run finds them fresh. */
export function buildAfterDownload(
  { system, settings, dependencies, builds, runTargets }: SessionContext,
  project: Project,
): Disposable {
  const tasks = createTaskGroup();
  const scheduleBuild = debounce(() => {
    // The next Run fails the same way, and reports the error.
    tasks.runTask(null, buildDependencies).catch(noop);
  }, DEPENDENCY_BUILD_DELAY_MS);

  function cancelBuild(): Promise<void> {
    scheduleBuild.cancel();
    return tasks.cancelTasks();
  }

  async function buildDependencies(abortSignal: AbortSignal): Promise<void> {
    const lease = await system.cargoScheduler.acquireLease({
      projectId: project.id,
      priority: 'background',
      cause: 'the build after a download',
      abortSignal,
      isLongRunning: true,
    });
    try {
      // A test run starts its binaries one after another, and the build would replace them.
      const hasActiveRun = listProjectRuns(builds.getState(), project.id).some(isRunActive);
      if (hasActiveRun || !settings.getState().backgroundBuild) return;
      const configuration = selectConfiguration(runTargets.getState(), project.id);
      await compileDependencies(system, { project, configuration }, lease);
    } finally {
      const wasPreempted = lease.abortSignal.aborted && !abortSignal.aborted;
      lease.release();
      if (wasPreempted) scheduleBuild();
    }
  }

  return createDisposableStore(
    cancelBuild,
    dependencies.getState().onDependenciesFetched((projectId) => {
      if (projectId === project.id) scheduleBuild();
    }),
    // The user's own build has compiled them, or the user has stopped or cleaned it.
    builds.getState().onRunEnd((run) => {
      if (run.projectId === project.id) void cancelBuild();
    }),
  ).disposeAsync;
}
