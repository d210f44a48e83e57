import { noop } from 'es-toolkit';

import type { CargoLease, CargoRequest, CargoScheduler } from '../cargo/CargoScheduler';

/** With nothing to compile, the server's cargo command ends sooner than this. */
export const COMPILATION_GRACE_PERIOD_MS = 3_000;

/** A compilation that finishes no crate for this long is reported, and goes on. */
const STALL_REPORT_DELAY_MS = 2 * 60_000;

/** After this long it is given up, to save the battery. A dependency may be a large C library. */
const STALL_TIMEOUT_MS = 30 * 60_000;

/**
 * Keeps a server within the scheduler's budget. While it loads a project, the server compiles build
 * scripts and macros with a cargo command that only the end of the server can stop. So it may load
 * without a lease, and is ended only when it really compiles without one.
 */
export interface IndexingMonitor {
  setLoading: (isLoading: boolean) => void;
  /** A repeated call with true counts as progress. */
  setCompiling: (isCompiling: boolean) => void;
  /** A build script or a macro has changed, and may no longer have the loop that the server runs. */
  recordCompileTimeChange: () => void;
  dispose: () => void;
}

interface IndexingOptions {
  projectId: string;
  /** The server's `CARGO_BUILD_JOBS`, which is fixed when it starts. */
  jobCount: number;
  /** The server has to end now, and start again when it may compile. */
  onRestartRequired: () => void;
  onStallChange: (isStalled: boolean) => void;
  /** The server has to end, and would only stall again after a restart. */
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
      // A refusal leaves the server without a lease, which `checkCompilation` handles.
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
