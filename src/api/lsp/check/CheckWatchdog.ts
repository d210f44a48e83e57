import type { Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import type { CheckProgress } from '@/lib/language/CheckOutputParser';

/** Time is counted in ticks, so that a period in which Android froze the app is not counted. */
const TICK_INTERVAL_MS = 1_000;

/** Most checks finish within this time, and their result is still useful while the user types. */
const INITIAL_OUTDATED_TIMEOUT_MS = 3_000;

/** A check that finishes no unit for this long is reported as stalled, but continues. */
const STALL_REPORT_DELAY_MS = 60_000;

/** A check stalled for this long is stopped to save battery. A large C dependency needs minutes. */
const STALL_TIMEOUT_MS = 10 * 60_000;
const DEPENDENCY_STALL_TIMEOUT_MS = 60 * 60_000;

interface WatchdogListener {
  /** The caller should stop the check so that the next one can start. */
  onOutdated: () => void;
  /** `error` is null when a reported check has made progress again. */
  onStallChange: (error: UserError | null) => void;
  onTimeout: (error: UserError) => void;
}

/** Detects a running check that is outdated or stalled. */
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
  /**
   * Doubles with each stopped check, so that a slow path dependency eventually finishes compiling.
   */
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
      // The edit may have removed an infinite loop, and it invalidates the units built from that
      // code.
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
