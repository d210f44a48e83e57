import { noop } from 'es-toolkit';

import type { CargoLease, CargoRequest } from '../cargo/CargoRequest';
import type { CargoScheduler } from '../cargo/CargoScheduler';

/** With nothing to compile, the server's cargo command ends sooner than this. */
export const COMPILATION_GRACE_PERIOD_MS = 3_000;

/** A compilation that finishes no crate for this long is reported as stalled, but continues. */
const STALL_REPORT_DELAY_MS = 2 * 60_000;

/**
 * A compilation stalled for this long is stopped to save battery. A large C dependency needs
 * minutes.
 */
const STALL_TIMEOUT_MS = 30 * 60_000;

/**
 * Makes a server obey the cargo scheduler. While it loads a project, the server compiles build
 * scripts and macros with a cargo command that can be stopped only by stopping the server. So it
 * may load without a lease, and is stopped only when it actually compiles without one.
 */
export interface IndexingMonitor {
  setLoading: (isLoading: boolean) => void;
  /** A repeated call with true counts as progress. */
  setCompiling: (isCompiling: boolean) => void;
  /**
   * Call it when a build script or a macro changes: the edit may have removed an infinite loop that
   * the server is running.
   */
  recordCompileTimeChange: () => void;
  dispose: () => void;
}

interface IndexingOptions {
  projectId: string;
  /** The server's `CARGO_BUILD_JOBS`, which is fixed when it starts. */
  jobCount: number;
  /** The caller must stop the server, and restart it when a lease is available. */
  onRestartRequired: () => void;
  onStallChange: (isStalled: boolean) => void;
  /** The caller must stop the server and not restart it, since it would stall again. */
  onTimeout: () => void;
}

export function createIndexingRequest(projectId: string, abortSignal: AbortSignal): CargoRequest {
  return { projectId, priority: 'indexing', cause: 'code intelligence', abortSignal };
}

export function createIndexingMonitor(
  cargoScheduler: CargoScheduler,
  { projectId, jobCount, onRestartRequired, onStallChange, onTimeout }: IndexingOptions,
): IndexingMonitor {
  let loadController: AbortController | null = null;
  let latestLease: CargoLease | null = null;
  let compilationTimer: ReturnType<typeof setInterval> | undefined;
  let isCompilationOutdated = false;
  let stallDurationMs = 0;

  /** Rejects when the lease ends, so that the scheduler repeats it after a preemption. */
  function retainLease(lease: CargoLease): Promise<never> {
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
      // A rejected request leaves the server without a lease, which `checkCompilation` handles.
      cargoScheduler.runTask(request, retainLease).catch(noop);
    }
  }

  function checkCompilation(): void {
    const grantedJobCount = latestLease?.abortSignal.aborted === false ? latestLease.jobCount : 0;
    setStallDuration(stallDurationMs + COMPILATION_GRACE_PERIOD_MS);
    if (grantedJobCount < jobCount || isCompilationOutdated) onRestartRequired();
    else if (stallDurationMs >= STALL_TIMEOUT_MS) onTimeout();
  }

  function setStallDuration(durationMs: number): void {
    const wasStalled = stallDurationMs >= STALL_REPORT_DELAY_MS;
    const isStalled = durationMs >= STALL_REPORT_DELAY_MS;
    stallDurationMs = durationMs;
    if (isStalled !== wasStalled) onStallChange(isStalled);
  }

  function setCompiling(isCompiling: boolean): void {
    setStallDuration(0);
    if (!isCompiling) {
      clearInterval(compilationTimer);
      compilationTimer = undefined;
    } else if (compilationTimer === undefined) {
      isCompilationOutdated = false;
      compilationTimer = setInterval(checkCompilation, COMPILATION_GRACE_PERIOD_MS);
    }
  }

  return {
    setLoading,
    setCompiling,
    recordCompileTimeChange: () => (isCompilationOutdated = true),
    dispose() {
      setLoading(false);
      clearInterval(compilationTimer);
    },
  };
}
