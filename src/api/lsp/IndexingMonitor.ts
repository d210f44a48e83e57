import { noop } from 'es-toolkit';

import type { CargoLease, CargoRequest, CargoScheduler } from '../cargo/CargoScheduler';

/** With nothing to compile, the server's cargo command ends sooner than this. */
export const COMPILATION_GRACE_PERIOD_MS = 3_000;

/**
 * Keeps a server within the scheduler's budget. While it loads a project, the server compiles build
 * scripts and macros with a cargo command that only the end of the server can stop. So it may load
 * without a lease, and is ended only when it really compiles without one.
 */
interface IndexingMonitor {
  setLoading: (isLoading: boolean) => void;
  setCompiling: (isCompiling: boolean) => void;
  /** The server waits for a build script without end, even after the script has been corrected. */
  recordBuildScriptChange: () => void;
  dispose: () => void;
}

interface IndexingOptions {
  projectId: string;
  /** The server's `CARGO_BUILD_JOBS`, which is fixed when it starts. */
  jobCount: number;
  /** The server has to end now, and start again when it may compile. */
  onRestartRequired: () => void;
}

export function createIndexingRequest(projectId: string, abortSignal: AbortSignal): CargoRequest {
  return { projectId, priority: 'indexing', cause: 'code intelligence', abortSignal };
}

export function createIndexingMonitor(
  cargoScheduler: CargoScheduler,
  { projectId, jobCount, onRestartRequired }: IndexingOptions,
): IndexingMonitor {
  let loadController: AbortController | null = null;
  let latestLease: CargoLease | null = null;
  let compilationTimer: ReturnType<typeof setInterval> | undefined;
  let isCompilationOutdated = false;

  /** Rejects when the lease ends, so that the scheduler repeats it after a preemption. */
  function holdLease(lease: CargoLease): Promise<never> {
    latestLease = lease;
    return new Promise((_resolve, reject) => {
      const handleAbort = (): void => reject(new Error('The indexing lease was aborted'));
      if (lease.abortSignal.aborted) handleAbort();
      else lease.abortSignal.addEventListener('abort', handleAbort);
    });
  }

  function setLoading(isLoading: boolean): void {
    if (!isLoading) {
      loadController?.abort();
      loadController = null;
    } else if (loadController === null) {
      loadController = new AbortController();
      const request = createIndexingRequest(projectId, loadController.signal);
      // A refusal leaves the server without a lease, which `checkCompilation` handles.
      cargoScheduler.runTask(request, holdLease).catch(noop);
    }
  }

  function checkCompilation(): void {
    const grantedJobCount = latestLease?.abortSignal.aborted === false ? latestLease.jobCount : 0;
    if (grantedJobCount < jobCount || isCompilationOutdated) onRestartRequired();
  }

  function setCompiling(isCompiling: boolean): void {
    clearInterval(compilationTimer);
    isCompilationOutdated = false;
    if (isCompiling) compilationTimer = setInterval(checkCompilation, COMPILATION_GRACE_PERIOD_MS);
  }

  return {
    setLoading,
    setCompiling,
    recordBuildScriptChange: () => (isCompilationOutdated = true),
    dispose() {
      setLoading(false);
      setCompiling(false);
    },
  };
}
