import { filterAsync } from 'es-toolkit';

import type { ShellReport } from '@/lib/terminal/shellIntegration';
import type { FileSystemService } from '@/services/FileSystemService';

const JOB_POLL_INTERVAL_MS = 2_000;

export interface ShellStatus {
  cwd: string;
  /** True while a command or a background job runs. */
  isBusy: boolean;
  /** A suspended job needs no CPU time, but can hold unsaved work. */
  hasSuspendedJob: boolean;
}

/**
 * Derives a shell's status from its reports. bash reports a finished background job only at its
 * next prompt, which can be hours away, so the monitor polls for the end of each job.
 */
interface ShellMonitor {
  handleReport: (report: ShellReport) => void;
  dispose: () => void;
}

export function createShellMonitor(
  fileSystem: FileSystemService,
  onStatus: (status: ShellStatus) => void,
): ShellMonitor {
  let latestReport: ShellReport | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  async function isProcessAlive(pid: number): Promise<boolean> {
    // Access is denied once another app has the pid.
    return (await fileSystem.getFileInfo(`/proc/${pid}`).catch(() => null)) !== null;
  }

  async function pollJobs(report: ShellReport): Promise<void> {
    const jobPids = await filterAsync(report.jobPids, isProcessAlive);
    if (report === latestReport) handleReport({ ...report, jobPids });
  }

  function handleReport(report: ShellReport): void {
    const hasJobs = report.jobPids.length > 0;
    latestReport = report;
    clearTimeout(pollTimer);
    if (hasJobs) pollTimer = setTimeout(() => void pollJobs(report), JOB_POLL_INTERVAL_MS);
    onStatus({
      cwd: report.cwd,
      isBusy: report.isCommandRunning || hasJobs,
      hasSuspendedJob: report.hasSuspendedJob,
    });
  }

  function dispose(): void {
    latestReport = null;
    clearTimeout(pollTimer);
  }

  return { handleReport, dispose };
}
