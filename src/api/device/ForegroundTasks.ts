import { noop } from 'es-toolkit';

import { createSerialQueue } from '@/lib/serialQueue';
import type { DeviceService } from '@/services/DeviceService';

interface ForegroundTask {
  /** Shown in the notification, such as "Building hello". */
  label: string;
  /** Called when the user taps Stop in the notification. */
  onStopRequest: () => void;
}

/**
 * Shares one foreground service among all work that must survive the screen turning off.
 * Android refuses to start the service from the background, so hold one task across consecutive
 * steps instead of one for each.
 */
export interface ForegroundTasks {
  /** Returns the function that releases `task`. Calling it again has no effect. */
  holdTask: (task: ForegroundTask) => () => void;
  /** Holds `task` until `operation` settles. */
  runTask: <Result>(task: ForegroundTask, operation: () => Promise<Result>) => Promise<Result>;
}

export function createForegroundTasks(device: DeviceService): ForegroundTasks {
  const heldTasks = new Map<symbol, ForegroundTask>();
  const enqueueUpdate = createSerialQueue();

  function updateService(): Promise<void> {
    const labels = new Set([...heldTasks.values()].map((task) => task.label));
    return labels.size === 0
      ? device.stopForegroundService()
      : device.startForegroundService([...labels].join(', '));
  }

  function scheduleServiceUpdate(): void {
    // When Android refuses the service, the work continues for as long as Android lets it.
    enqueueUpdate(updateService).catch(noop);
  }

  function holdTask(task: ForegroundTask): () => void {
    const key = Symbol(task.label);
    const unsubscribe = device.onStopRequest(() => task.onStopRequest());
    heldTasks.set(key, task);
    scheduleServiceUpdate();
    return () => {
      if (!heldTasks.delete(key)) return;
      unsubscribe();
      scheduleServiceUpdate();
    };
  }

  return {
    holdTask,
    async runTask(task, operation) {
      const releaseTask = holdTask(task);
      try {
        return await operation();
      } finally {
        releaseTask();
      }
    },
  };
}
