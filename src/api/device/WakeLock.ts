import { noop, sumBy } from 'es-toolkit';

import type { DeviceService } from '@/services/DeviceService';
import type { FileSystemService } from '@/services/FileSystemService';

import type { ProcessRunner } from '../process/ProcessRunner';
import { listProcesses } from './listProcesses';

/** The CPU may suspend this long after the last activity. It covers a pause between two steps. */
export const WAKE_LOCK_TIMEOUT_MS = 10 * 60_000;

const POLL_INTERVAL_MS = 60_000;

/** A process that uses less CPU time than this in one poll interval counts as idle. */
const MIN_ACTIVE_CPU_TIME_MS = 100;

export interface WakeLockDependencies {
  device: DeviceService;
  fileSystem: FileSystemService;
  processRunner: Pick<ProcessRunner, 'listPids' | 'onTraffic'>;
}

/**
 * Keeps the CPU running while child processes compute, print or receive input. The lock expires
 * unless it is renewed, so an idle pager or prompt does not drain the battery.
 */
export interface WakeLock {
  /** Throttled to one native call per poll interval. */
  renewLock: () => void;
  dispose: () => void;
}

/**
 * While `isRequired` returns true, the lock is renewed regardless of process activity. While
 * `isPaused` returns true, each poll releases it.
 */
export function createWakeLock(
  { device, fileSystem, processRunner }: WakeLockDependencies,
  isRequired: () => boolean,
  isPaused: () => boolean,
): WakeLock {
  let cpuTimeMs = 0;
  let isRenewed = false;
  let isDisposed = false;

  function renewLock(): void {
    if (isRenewed || isDisposed) return;
    isRenewed = true;
    device.renewWakeLock(WAKE_LOCK_TIMEOUT_MS).catch(noop);
  }

  async function pollCpuTime(): Promise<void> {
    const previousCpuTimeMs = cpuTimeMs;
    const processes = await listProcesses(fileSystem, processRunner.listPids());
    cpuTimeMs = sumBy(processes, (liveProcess) => liveProcess.cpuTimeMs);
    // The absolute difference is used because the total decreases when a process exits.
    if (Math.abs(cpuTimeMs - previousCpuTimeMs) >= MIN_ACTIVE_CPU_TIME_MS) renewLock();
  }

  const unsubscribe = processRunner.onTraffic(renewLock);
  const pollTimer = setInterval(() => {
    isRenewed = false;
    if (isRequired()) renewLock();
    else if (isPaused()) device.renewWakeLock(0).catch(noop);
    // When CPU time cannot be read, the processes count as active.
    else pollCpuTime().catch(renewLock);
  }, POLL_INTERVAL_MS);

  function dispose(): void {
    isDisposed = true;
    clearInterval(pollTimer);
    unsubscribe();
  }

  return { renewLock, dispose };
}
