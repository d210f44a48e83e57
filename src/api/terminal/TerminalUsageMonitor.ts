import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';

import { listProcesses, readProcessFile } from '../device/listProcesses';
import type { System } from '../System';

const POLL_INTERVAL_MS = 1_000;

/**
 * Matches the command line of rustc as cargo starts it, and of a build script. A cargo process does
 * not indicate a build, since it also waits for tests. On the phone every process has the loader's
 * name.
 */
const COMPILER_COMMAND_PATTERN = /\0--crate-name\0|\/build[-_]script[-_][^/\0]*\0/;

interface RunningSession {
  pid: number;
  isBusy: boolean;
}

/** Reports the terminal's commands and builds to the cargo scheduler. */
interface TerminalUsageMonitor {
  setSessions: (sessions: readonly RunningSession[]) => void;
}

export function createTerminalUsageMonitor({
  cargoScheduler,
  fileSystem,
}: Pick<System, 'cargoScheduler' | 'fileSystem'>): TerminalUsageMonitor {
  const poller = createLatestTaskRunner();
  let sessionCount = 0;
  let busyPids: number[] = [];
  let isCompiling = false;

  function reportUsage(): void {
    cargoScheduler.setTerminalUsage({ sessionCount, isBusy: busyPids.length > 0, isCompiling });
  }

  async function pollProcesses(abortSignal: AbortSignal): Promise<void> {
    const processes = await listProcesses(fileSystem, busyPids).catch(() => []);
    const commandLines = await Promise.all(
      processes.map(({ pid }) => readProcessFile(fileSystem, pid, 'cmdline')),
    );
    if (abortSignal.aborted) return;
    isCompiling = commandLines.some((line) => COMPILER_COMMAND_PATTERN.test(line ?? ''));
    reportUsage();
    poller.scheduleTask(POLL_INTERVAL_MS, pollProcesses);
  }

  function setSessions(sessions: readonly RunningSession[]): void {
    const wasIdle = busyPids.length === 0;
    sessionCount = sessions.length;
    busyPids = sessions.filter(({ isBusy }) => isBusy).map(({ pid }) => pid);
    if (busyPids.length === 0) {
      poller.cancelTask();
      isCompiling = false;
    } else if (wasIdle) {
      poller.scheduleTask(POLL_INTERVAL_MS, pollProcesses);
    }
    reportUsage();
  }

  return { setSessions };
}
