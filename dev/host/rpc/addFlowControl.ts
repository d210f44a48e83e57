import type { ProcessService } from '@/services/ProcessService';

/** The unacknowledged output allowed per process. It equals one read of a pipe. */
const WINDOW_BYTES = 64 * 1024;

/**
 * Holds a process's output until the page has handled the earlier output, as Android does. The
 * socket's buffer has no limit, so minutes of output could otherwise precede the process's exit.
 */
export function addFlowControl(
  service: ProcessService,
  waitForPage: () => Promise<void>,
): ProcessService {
  const pidsPausedByPage = new Set<number>();
  const pidsWaitingForPage = new Set<number>();

  function updatePause(pid: number, pids: Set<number>, isPaused: boolean): void {
    if (isPaused) pids.add(pid);
    else pids.delete(pid);
    if (pidsPausedByPage.has(pid) || pidsWaitingForPage.has(pid)) service.pauseOutput(pid);
    else service.resumeOutput(pid);
  }

  function limitStream(subscribe: ProcessService['onStdout']): ProcessService['onStdout'] {
    return (pid, listener) => {
      let byteCount = 0;
      return subscribe(pid, (bytes) => {
        listener(bytes);
        byteCount += bytes.length;
        if (byteCount < WINDOW_BYTES) return;
        byteCount = 0;
        updatePause(pid, pidsWaitingForPage, true);
        void waitForPage().then(() => updatePause(pid, pidsWaitingForPage, false));
      });
    };
  }

  return {
    ...service,
    pauseOutput: (pid) => updatePause(pid, pidsPausedByPage, true),
    resumeOutput: (pid) => updatePause(pid, pidsPausedByPage, false),
    onStdout: limitStream(service.onStdout),
    onStderr: limitStream(service.onStderr),
  };
}
