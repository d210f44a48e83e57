import { noop } from 'es-toolkit';

import { createSerialQueue } from '@/lib/serialQueue';

import { createWakeLock, type WakeLock, type WakeLockDependencies } from './WakeLock';

interface ForegroundTask {
  /** Shown in the notification, such as "Building hello". */
  label: string;
  /** True when the task can wait for input indefinitely. The CPU may suspend while it waits. */
  canIdle?: boolean;
  /** While it returns true, the task needs no wake lock. */
  isPaused?: () => boolean;
  /** Called when the user taps Stop in the notification. */
  onStopRequest: () => void;
}

/**
 * Shares one foreground service among all work that must continue with the screen off. Android
 * refuses to start the service from the background, so acquire one task for consecutive steps
 * instead of one for each.
 */
export interface ForegroundTasks {
  /** Returns the function that releases `task`. Calling it again has no effect. */
  acquireTask: (task: ForegroundTask) => () => void;
  /** Acquires `task`, and releases it when `operation` settles. */
  runTask: <Result>(task: ForegroundTask, operation: () => Promise<Result>) => Promise<Result>;
  dispose: () => void;
}

export function createForegroundTasks(dependencies: WakeLockDependencies): ForegroundTasks {
  const { device } = dependencies;
  const activeTasks = new Map<symbol, ForegroundTask>();
  const enqueueUpdate = createSerialQueue();
  let wakeLock: WakeLock | null = null;
  let isDisposed = false;

  function isWakeLockRequired(): boolean {
    return [...activeTasks.values()].some((task) => !task.canIdle);
  }

  function areAllTasksPaused(): boolean {
    return [...activeTasks.values()].every((task) => task.isPaused?.());
  }

  function disposeWakeLock(): void {
    wakeLock?.dispose();
    wakeLock = null;
  }

  function updateService(): Promise<void> {
    const labels = new Set([...activeTasks.values()].map((task) => task.label));
    return labels.size === 0
      ? device.stopForegroundService()
      : device.startForegroundService([...labels].join(', '));
  }

  function scheduleServiceUpdate(): void {
    // When Android refuses the service, the task continues without it.
    enqueueUpdate(updateService).catch(noop);
  }

  function acquireTask(task: ForegroundTask): () => void {
    // A task acquired after `dispose` must not restart the wake lock's timer.
    if (isDisposed) return noop;
    const key = Symbol(task.label);
    const unsubscribe = device.onStopRequest(() => task.onStopRequest());
    activeTasks.set(key, task);
    wakeLock ??= createWakeLock(dependencies, isWakeLockRequired, areAllTasksPaused);
    wakeLock.renewLock();
    scheduleServiceUpdate();
    return () => {
      if (!activeTasks.delete(key)) return;
      unsubscribe();
      if (activeTasks.size === 0) disposeWakeLock();
      scheduleServiceUpdate();
    };
  }

  return {
    acquireTask,
    dispose() {
      isDisposed = true;
      disposeWakeLock();
    },
    async runTask(task, operation) {
      const releaseTask = acquireTask(task);
      try {
        return await operation();
      } finally {
        releaseTask();
      }
    },
  };
}
