import { openSync, readSync } from 'node:fs';

const schedulerStatistics = openSync('/proc/thread-self/schedstat', 'r');
const buffer = Buffer.alloc(64);

let appTimeMs = 0;
/** Null while a stand-in or the harness runs. */
let appStartMs: number | null = null;

/** Node.js 20 has no `threadCpuUsage`. The file's first field is that time, in nanoseconds. */
export function getThreadCpuTimeMs(): number {
  // This call makes Linux bring the field up to date. It otherwise lags by up to a scheduler tick.
  process.cpuUsage();
  readSync(schedulerStatistics, buffer, 0, buffer.length, 0);
  return parseInt(buffer.toString('latin1'), 10) / 1e6;
}

function startClock() {
  appStartMs ??= getThreadCpuTimeMs();
}

function stopClock() {
  if (appStartMs !== null) appTimeMs += getThreadCpuTimeMs() - appStartMs;
  appStartMs = null;
}

/** Returns the CPU time that this thread has spent on the JavaScript of apps. */
export function getAppTimeMs(): number {
  return appTimeMs;
}

/** Counts the rest of the current task, and all of its microtasks, as the app's time. */
export function countCurrentTask(): void {
  startClock();
  // A tick that a microtask asks for runs once the microtask queue is empty.
  queueMicrotask(() => process.nextTick(stopClock));
}

/** Wraps a stand-in for native code, so that its time does not count as the app's. */
export function excludeFromAppTime<Args extends unknown[], Result>(
  standIn: (...args: Args) => Result,
): (...args: Args) => Result {
  return (...args) => {
    if (appStartMs === null) return standIn(...args);
    stopClock();
    try {
      return standIn(...args);
    } finally {
      startClock();
    }
  };
}
