import { minBy, once, remove } from 'es-toolkit';

import { chooseJobCount } from '@/lib/cargo/jobCount';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import type { DeviceService } from '@/services/DeviceService';

import { checkFreeStorage } from '../device/lowStorage';
import { type CargoLease, type CargoRequest, PRIORITIES } from './CargoRequest';

/** Analysis needs this much free storage, so that it leaves enough to save files. */
const MIN_ANALYSIS_STORAGE_BYTES = 100 * 1024 * 1024;

/** Android reports when memory runs low, but not when it has recovered. */
const BACKGROUND_PAUSE_MS = 5 * 60_000;

interface TerminalUsage {
  sessionCount: number;
  /** True while any command runs. */
  isBusy: boolean;
  isCompiling: boolean;
}

/**
 * Decides which cargo command may run. One lease exists at a time, and it gets all parallel jobs.
 */
export interface CargoScheduler {
  /** Rejects when the request is aborted first, or with a `UserError` when a limit forbids it. */
  acquireLease: (request: CargoRequest) => Promise<CargoLease>;
  /** Runs `task` under a lease, and again if it rejects after a preemption. */
  runTask: <Result>(
    request: CargoRequest,
    task: (lease: CargoLease) => Promise<Result>,
  ) => Promise<Result>;
  /** Resolves when the user has no build of the project queued or compiling, or on abort. */
  waitForBuilds: (projectId: string, abortSignal: AbortSignal) => Promise<void>;
  getJobCount: (projectId: string | null) => number;
  /** Compiles the project one crate at a time until the app restarts. */
  limitToOneJob: (projectId: string) => void;
  setTerminalUsage: (usage: TerminalUsage) => void;
  /** True from a low-memory warning until `resumeAnalysis`, or the end of the user's last build. */
  isAnalysisPaused: () => boolean;
  resumeAnalysis: () => void;
  onAnalysisPauseChange: (listener: () => void) => Unsubscribe;
  dispose: () => void;
}

interface QueueEntry {
  request: CargoRequest;
  leaseController: AbortController;
  grantLease: () => void;
}

function getRank({ request }: QueueEntry): number {
  return PRIORITIES.indexOf(request.priority);
}

function createAbortError({ cause }: CargoRequest): Error {
  return new Error(`Cargo request was aborted: cause=${cause}`);
}

export function createCargoScheduler(
  device: DeviceService,
  totalMemoryBytes: number,
): CargoScheduler {
  const waitingEntries: QueueEntry[] = [];
  const singleJobProjectIds = new Set<string | null>();
  const analysisPauseChanged = createEmitter();
  const entryReleased = createEmitter();
  let activeEntry: QueueEntry | null = null;
  let terminalUsage: TerminalUsage = { sessionCount: 0, isBusy: false, isCompiling: false };
  let isAnalysisPaused = false;
  let backgroundResumeTimeMs = 0;

  /** Checks the limits that emit an event when they end. Requests wait and leases are preempted. */
  function isSuspended({ request: { priority } }: QueueEntry): boolean {
    if (priority === 'user' || priority === 'download') return false;
    // A terminal command would have to wait for the background build's lock on `target`.
    if (priority === 'background' && terminalUsage.isBusy) return true;
    return isAnalysisPaused || terminalUsage.isCompiling;
  }

  /**
   * Checks the limits that emit no event when they end. A request that violates one is rejected.
   */
  async function checkDeviceLimits({ priority }: CargoRequest): Promise<void> {
    if (priority === 'user' || priority === 'download') return;
    const storage = await checkFreeStorage(device);
    if (storage.freeStorageBytes < MIN_ANALYSIS_STORAGE_BYTES) {
      throw new UserError('The phone is almost out of storage. Free some space in Settings.');
    }
    if (priority !== 'background') return;
    if (storage.isLow || Date.now() < backgroundResumeTimeMs || (await device.isBatterySaverOn())) {
      throw new UserError('The phone is low on storage, memory or battery.');
    }
  }

  function getJobCount(projectId: string | null): number {
    // A build in the terminal already uses all parallel jobs, and cannot be preempted.
    if (singleJobProjectIds.has(projectId) || terminalUsage.isCompiling) return 1;
    return chooseJobCount(totalMemoryBytes, terminalUsage.sessionCount);
  }

  function canPreempt(entry: QueueEntry, holder: QueueEntry): boolean {
    const isReusing =
      entry.request.reusesBackgroundBuild === true &&
      holder.request.priority === 'background' &&
      holder.request.isLongRunning !== true &&
      holder.request.projectId === entry.request.projectId;
    return getRank(entry) < getRank(holder) && !isReusing;
  }

  function dispatchEntries(): void {
    const runnableEntries = waitingEntries.filter((entry) => !isSuspended(entry));
    const nextEntry = minBy(runnableEntries, getRank);
    if (activeEntry !== null) {
      const shouldPreempt = nextEntry !== undefined && canPreempt(nextEntry, activeEntry);
      if (shouldPreempt || isSuspended(activeEntry)) activeEntry.leaseController.abort();
    } else if (nextEntry !== undefined) {
      remove(waitingEntries, (entry) => entry === nextEntry);
      activeEntry = nextEntry;
      nextEntry.grantLease();
    }
  }

  function enqueueLeaseRequest(request: CargoRequest): Promise<CargoLease> {
    return new Promise((resolve, reject) => {
      const leaseController = new AbortController();
      const entry = { request, leaseController, grantLease };
      const release = once(() => {
        request.abortSignal?.removeEventListener('abort', handleAbort);
        remove(waitingEntries, (candidate) => candidate === entry);
        if (activeEntry === entry) activeEntry = null;
        dispatchEntries();
        const isLastBuild = request.priority === 'user' && activeEntry?.request.priority !== 'user';
        if (isLastBuild) setAnalysisPaused(false);
        entryReleased.emitEvent();
      });

      function grantLease(): void {
        const jobCount = getJobCount(request.projectId);
        resolve({ jobCount, abortSignal: leaseController.signal, release });
      }

      function handleAbort(): void {
        leaseController.abort();
        if (activeEntry === entry) return;
        release();
        reject(createAbortError(request));
      }

      request.abortSignal?.addEventListener('abort', handleAbort);
      if (activeEntry !== null && getRank(activeEntry) <= getRank(entry)) {
        request.onWait?.(activeEntry.request.cause);
      }
      waitingEntries.push(entry);
      dispatchEntries();
    });
  }

  async function acquireLease(request: CargoRequest): Promise<CargoLease> {
    if (request.abortSignal?.aborted) throw createAbortError(request);
    const lease = await enqueueLeaseRequest(request);
    try {
      await checkDeviceLimits(request);
      return lease;
    } catch (error) {
      lease.release();
      throw error;
    }
  }

  const runTask: CargoScheduler['runTask'] = async (request, task) => {
    for (;;) {
      const lease = await acquireLease(request);
      try {
        return await task(lease);
      } catch (error) {
        if (!lease.abortSignal.aborted) throw error;
      } finally {
        lease.release();
      }
    }
  };

  function hasBuild(projectId: string): boolean {
    return [activeEntry, ...waitingEntries].some(
      (entry) => entry?.request.priority === 'user' && entry.request.projectId === projectId,
    );
  }

  function waitForBuilds(projectId: string, abortSignal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = entryReleased.subscribe(resolveIfDone);
      abortSignal.addEventListener('abort', resolveIfDone);
      resolveIfDone();

      function resolveIfDone(): void {
        if (hasBuild(projectId) && !abortSignal.aborted) return;
        unsubscribe();
        abortSignal.removeEventListener('abort', resolveIfDone);
        resolve();
      }
    });
  }

  function setAnalysisPaused(isPaused: boolean): void {
    if (isPaused === isAnalysisPaused) return;
    isAnalysisPaused = isPaused;
    analysisPauseChanged.emitEvent();
    dispatchEntries();
  }

  const unsubscribeFromDevice = device.onLowMemory(() => {
    backgroundResumeTimeMs = Date.now() + BACKGROUND_PAUSE_MS;
    setAnalysisPaused(true);
  });

  return {
    acquireLease,
    runTask,
    waitForBuilds,
    getJobCount,
    limitToOneJob: (projectId) => singleJobProjectIds.add(projectId),
    setTerminalUsage(usage) {
      terminalUsage = usage;
      dispatchEntries();
    },
    isAnalysisPaused: () => isAnalysisPaused,
    resumeAnalysis: () => setAnalysisPaused(false),
    onAnalysisPauseChange: analysisPauseChanged.subscribe,
    dispose: unsubscribeFromDevice,
  };
}
