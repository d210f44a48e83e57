import type { Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import type { CheckProgress } from '@/lib/language/CheckOutputParser';

/** Time is counted in ticks, so that none passes while Android has frozen the app. */
const TICK_INTERVAL_MS = 1_000;

/** Most checks end sooner, and their result is worth showing while the user types on. */
const INITIAL_OUTDATED_TIMEOUT_MS = 3_000;

/** A check that finishes no unit for this long is reported, and goes on. */
const STALL_REPORT_DELAY_MS = 60_000;

/** After this long it is stopped, to save the battery. A dependency may be a large C library. */
const STALL_TIMEOUT_MS = 10 * 60_000;
const DEPENDENCY_STALL_TIMEOUT_MS = 60 * 60_000;

interface WatchdogListener {
  /** The check should make way for the next one. */
  onOutdated: () => void;
  /** `error` is null when a reported check has made progress again. */
  onStallChange: (error: UserError | null) => void;
  onTimeout: (error: UserError) => void;
}

/** Decides when a running check is no longer worth waiting for. */
export interface CheckWatchdog {
  /** `path` is the file that changed, when that is known. */
  recordChange: (path?: string) => void;
  /** Call it at the moment that the buffers are read for a check. */
  beginCheck: () => void;
  watchProgress: (progress: CheckProgress, listener: WatchdogListener) => Unsubscribe;
}

function createStallError(progress: CheckProgress): UserError {
  const subject = progress.listActiveUnits().join(', ') || 'cargo';
  return new UserError(
    `It is not getting past ${subject}. Look for an endless loop in a build script or a macro.`,
  );
}

export function createCheckWatchdog(): CheckWatchdog {
  const changedPaths = new Set<string>();
  let isOutdated = false;
  /** Doubles with each check that it stops, so that a slow crate on a local path gets compiled. */
  let outdatedTimeoutMs = INITIAL_OUTDATED_TIMEOUT_MS;

  function watchProgress(progress: CheckProgress, listener: WatchdogListener): Unsubscribe {
    let nextOutdatedTimeoutMs = INITIAL_OUTDATED_TIMEOUT_MS;
    let outdatedDurationMs = 0;
    let stallDurationMs = 0;
    let finishedUnitCount = 0;
    let isStallReported = false;

    function checkOutdatedDuration(): void {
      if (!isOutdated || progress.isCompilingDependency()) return;
      outdatedDurationMs += TICK_INTERVAL_MS;
      // The edit may have removed an endless loop, and the work since that code is lost anyway.
      const isRunningOldCode = [...changedPaths].some(progress.isCompileTimeSource);
      const timeoutMs = isRunningOldCode ? INITIAL_OUTDATED_TIMEOUT_MS : outdatedTimeoutMs;
      if (outdatedDurationMs < timeoutMs) return;
      nextOutdatedTimeoutMs = 2 * timeoutMs;
      listener.onOutdated();
    }

    function checkStallDuration(): void {
      const hasProgressed = progress.getFinishedUnitCount() !== finishedUnitCount;
      finishedUnitCount = progress.getFinishedUnitCount();
      stallDurationMs = hasProgressed ? 0 : stallDurationMs + TICK_INTERVAL_MS;

      const isDependency = progress.isCompilingDependency();
      const isStalled = !isDependency && stallDurationMs >= STALL_REPORT_DELAY_MS;
      if (isStalled !== isStallReported) {
        listener.onStallChange(isStalled ? createStallError(progress) : null);
      }
      isStallReported = isStalled;
      if (stallDurationMs >= (isDependency ? DEPENDENCY_STALL_TIMEOUT_MS : STALL_TIMEOUT_MS)) {
        listener.onTimeout(createStallError(progress));
      }
    }

    const timer = setInterval(() => {
      checkOutdatedDuration();
      checkStallDuration();
    }, TICK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      outdatedTimeoutMs = nextOutdatedTimeoutMs;
    };
  }

  return {
    recordChange(path) {
      isOutdated = true;
      if (path !== undefined) changedPaths.add(path);
    },
    beginCheck() {
      isOutdated = false;
      changedPaths.clear();
    },
    watchProgress,
  };
}
