import { countCurrentTask } from './appClock';

const FRAME_INTERVAL_MS = 16;

type Task = (...args: unknown[]) => void;

export type EventLoop = ReturnType<typeof createEventLoop>;

/** The tasks of one app process. After `stopLoop`, as after the process's death, none runs. */
export function createEventLoop(onUncaughtError: (error: unknown) => void) {
  const timers = new Map<number, NodeJS.Timeout>();
  let lastTimerId = 0;
  let isStopped = false;

  /** Runs `task`, which on a phone would run on a native thread. */
  function runNativeTask(task: () => void) {
    if (isStopped) return;
    try {
      task();
    } catch (error) {
      onUncaughtError(error);
    }
  }

  function runTask(task: () => void) {
    countCurrentTask();
    runNativeTask(task);
  }

  function startTimer(task: () => void, delayMs: number, isRepeating: boolean) {
    const timerId = ++lastTimerId;
    if (isStopped) return timerId;
    const timer = setInterval(() => {
      if (!isRepeating) cancelTimer(timerId);
      runTask(task);
    }, delayMs);
    timers.set(timerId, timer);
    return timerId;
  }

  function cancelTimer(timerId: number) {
    clearInterval(timers.get(timerId));
    timers.delete(timerId);
  }

  return {
    runTask,
    postTask: (task: () => void) => void setImmediate(() => runTask(task)),
    postNativeTask: (task: () => void) => void setImmediate(() => runNativeTask(task)),
    requestNativeFrame: (task: Task) =>
      void setTimeout(() => runNativeTask(() => task(performance.now())), FRAME_INTERVAL_MS),
    /** React Native's timer functions, whose ids are numbers. */
    timerGlobals: {
      setTimeout: (task: Task, delayMs = 0, ...args: unknown[]) =>
        startTimer(() => task(...args), delayMs, false),
      setInterval: (task: Task, delayMs = 0, ...args: unknown[]) =>
        startTimer(() => task(...args), delayMs, true),
      requestAnimationFrame: (task: Task) =>
        startTimer(() => task(performance.now()), FRAME_INTERVAL_MS, false),
      clearTimeout: cancelTimer,
      clearInterval: cancelTimer,
      cancelAnimationFrame: cancelTimer,
    },
    stopLoop: () => {
      isStopped = true;
      for (const timerId of timers.keys()) cancelTimer(timerId);
    },
  };
}
