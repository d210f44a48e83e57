import { noop } from 'es-toolkit';

import { createTaskGroup } from '@/lib/TaskGroup';

import type { CargoLease } from '../cargo/CargoRequest';
import { hasPath } from '../files/hasPath';
import type { Command } from '../process/ProcessRunner';
import type { System } from '../System';
import { runBackgroundCargo } from './runBackgroundCargo';

/** The longest compilation that is repeated after each save. A longer one uses too much battery. */
export const MAX_SHORT_BUILD_MS = 15_000;

/** Stops a background build that has become slow, as after a pull that changed the dependencies. */
const BUILD_TIMEOUT_MS = 2 * MAX_SHORT_BUILD_MS;

/** The compilation step of a Run. */
export interface Compilation {
  projectId: string;
  /** Compiles the same units, and runs nothing. */
  command: Pick<Command, 'args' | 'cwd' | 'env'>;
  targetDirectory: string;
  durationMs: number;
}

/**
 * Repeats the compilation of a project's last Run, so that the next Run has nothing to compile. It
 * has no output and no BuildRun.
 */
export interface BackgroundBuilder {
  /** Null, or a compilation longer than `MAX_SHORT_BUILD_MS`, disables the builder. */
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
    // After `cargo clean` this would be a full build, and would use the freed storage again.
    if (!(await hasPath(fileSystem, targetDirectory))) return;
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
      // Errors are ignored: the next Run fails in the same way and reports them.
      builds.runTask(null, (abortSignal) => scheduleBuild(compilation, abortSignal)).catch(noop);
    },
    cancelBuild: () => builds.cancelTasks(),
  };
}
