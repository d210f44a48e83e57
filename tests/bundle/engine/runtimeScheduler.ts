import { noop } from 'es-toolkit';

import type { EventLoop } from './EventLoop';

const NORMAL_PRIORITY = 3;

/** Returns its continuation when it has more work. */
type SchedulerCallback = (didTimeOut: boolean) => SchedulerCallback | null | undefined;

interface SchedulerTask {
  callback: ReturnType<SchedulerCallback>;
}

/** The native scheduler behind React's `scheduler` package. It ignores priorities. */
export function createRuntimeScheduler({ postTask }: EventLoop) {
  function scheduleTask(task: SchedulerTask) {
    postTask(() => {
      task.callback = task.callback?.(false);
      if (task.callback) scheduleTask(task);
    });
    return task;
  }

  return {
    unstable_scheduleCallback: (_priority: number, callback: SchedulerCallback) =>
      scheduleTask({ callback }),
    unstable_cancelCallback(task: SchedulerTask) {
      task.callback = null;
    },
    unstable_getCurrentPriorityLevel: () => NORMAL_PRIORITY,
    unstable_shouldYield: () => false,
    unstable_requestPaint: noop,
    unstable_now: () => performance.now(),
  };
}
