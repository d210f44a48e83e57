import { noop } from 'es-toolkit';

import type { Command, ProcessRunner } from '../process/ProcessRunner';

/** Repeating a longer build after each save would cost too much battery. */
export const MAX_SHORT_BUILD_MS = 15_000;

/** Ends a build that is no longer short, as after a pull that changed the dependencies. */
const BUILD_TIMEOUT_MS = 2 * MAX_SHORT_BUILD_MS;

type BuildCommand = Pick<Command, 'args' | 'env'>;

interface BackgroundBuildRequest {
  projectId: string;
  projectDirectory: string;
  jobCount: number;
}

/**
 * Repeats the compilation of a project's last Run, so that the next Run finds it done. It has no
 * output and no BuildRun, and builds one project at a time.
 */
export interface BackgroundBuilder {
  /** Makes `command` the project's background build, if `durationMs` is short. */
  recordBuild: (projectId: string, command: BuildCommand, durationMs: number) => void;
  /** Ends the project's build in progress, and allows no other until the next `recordBuild`. */
  invalidateBuild: (projectId: string) => Promise<void>;
  /** Replaces any build in progress. Does nothing unless the project's last build was short. */
  startBuild: (request: BackgroundBuildRequest) => void;
  cancelBuild: () => void;
  /** Waits for the project's build in progress. Another project's build is cancelled instead. */
  waitForBuild: (projectId: string, abortSignal: AbortSignal) => Promise<void>;
}

interface ActiveBuild {
  projectId: string;
  abortController: AbortController;
  completion: Promise<void>;
}

export function createBackgroundBuilder(processRunner: ProcessRunner): BackgroundBuilder {
  const commandsByProjectId = new Map<string, BuildCommand>();
  let lastBuild: ActiveBuild | undefined;

  async function executeBuild(
    { projectId, projectDirectory, jobCount }: BackgroundBuildRequest,
    command: BuildCommand,
    abortSignal: AbortSignal,
  ): Promise<void> {
    const child = await processRunner.startProcess({
      program: 'cargo',
      args: [...command.args, '--offline', '--message-format=short'],
      cwd: projectDirectory,
      env: { CARGO_BUILD_JOBS: String(jobCount), ...command.env },
      abortSignal,
    });
    const timer = setTimeout(() => {
      commandsByProjectId.delete(projectId);
      child.stopProcess();
    }, BUILD_TIMEOUT_MS);
    await child.exitCode;
    clearTimeout(timer);
  }

  function cancelBuild(): void {
    lastBuild?.abortController.abort();
  }

  return {
    cancelBuild,
    recordBuild(projectId, command, durationMs) {
      if (durationMs > MAX_SHORT_BUILD_MS) commandsByProjectId.delete(projectId);
      else commandsByProjectId.set(projectId, command);
    },
    async invalidateBuild(projectId) {
      commandsByProjectId.delete(projectId);
      if (lastBuild?.projectId !== projectId) return;
      cancelBuild();
      await lastBuild.completion;
    },
    startBuild(request) {
      cancelBuild();
      const command = commandsByProjectId.get(request.projectId);
      if (command === undefined) return;
      const abortController = new AbortController();
      // The next Run meets the same failure, and reports it.
      const completion = executeBuild(request, command, abortController.signal).catch(noop);
      lastBuild = { projectId: request.projectId, abortController, completion };
    },
    async waitForBuild(projectId, abortSignal) {
      if (lastBuild?.projectId !== projectId) {
        cancelBuild();
        return;
      }
      abortSignal.addEventListener('abort', cancelBuild);
      await lastBuild.completion;
      abortSignal.removeEventListener('abort', cancelBuild);
    },
  };
}
