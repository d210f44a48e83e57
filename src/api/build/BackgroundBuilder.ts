import { noop } from 'es-toolkit';

import { createTaskGroup } from '@/lib/TaskGroup';

import type { CargoLease } from '../cargo/CargoScheduler';
import type { Command } from '../process/ProcessRunner';
import type { System } from '../System';
import { runBackgroundCargo } from './runBackgroundCargo';

/** Repeating a longer build after each save would cost too much battery. */
export const MAX_SHORT_BUILD_MS = 15_000;

/** Ends a build that is no longer short, as after a pull that changed the dependencies. */
const BUILD_TIMEOUT_MS = 2 * MAX_SHORT_BUILD_MS;

/** The part of a Run that compiled. */
export interface Compilation {
  projectId: string;
  /** Compiles the same units, and runs nothing. */
  command: Pick<Command, 'args' | 'cwd' | 'env'>;
  targetDirectory: string;
  durationMs: number;
}

/**
 * Repeats the compilation of a project's last Run, so that the next Run finds it done. It has no
 * output and no BuildRun.
 */
export interface BackgroundBuilder {
  /** Null, or a long compilation, turns the builder off. */
  setCompilation: (compilation: Compilation | null) => void;
  /** Replaces any build in progress. */
  startBuild: () => void;
  /** Resolves when the build in progress has exited. */
  cancelBuild: () => Promise<void>;
}

export function createBackgroundBuilder({
  cargoScheduler,
  fileSystem,
  processRunner,
}: System): BackgroundBuilder {
  const builds = createTaskGroup();
  let lastCompilation: Compilation | null = null;

  async function executeBuild(
    { command, targetDirectory }: Compilation,
    lease: CargoLease,
  ): Promise<void> {
    // After a clean the build is no longer short, and would refill the storage that was freed.
    if ((await fileSystem.getFileInfo(targetDirectory)) === null) return;
    const result = await runBackgroundCargo(processRunner, command, lease, BUILD_TIMEOUT_MS);
    if (result.hasTimedOut) lastCompilation = null;
  }

  function scheduleBuild(compilation: Compilation, abortSignal: AbortSignal): Promise<void> {
    const { projectId } = compilation;
    return cargoScheduler.runTask(
      { projectId, priority: 'background', cause: 'the build after a save', abortSignal },
      (lease) => executeBuild(compilation, lease),
    );
  }

  return {
    setCompilation: (compilation) => (lastCompilation = compilation),
    startBuild() {
      void builds.cancelTasks();
      const compilation = lastCompilation;
      if (compilation === null || compilation.durationMs > MAX_SHORT_BUILD_MS) return;
      // The next Run meets the same failure, and reports it.
      builds.runTask(null, (abortSignal) => scheduleBuild(compilation, abortSignal)).catch(noop);
    },
    cancelBuild: () => builds.cancelTasks(),
  };
}
