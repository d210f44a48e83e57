import { noop } from 'es-toolkit';

import { createEmitter, type Emitter } from '@/lib/emitter';
import type { ProcessService, ProcessSignal, PtySize } from '@/services/ProcessService';

/** Output that may queue up for a paused process before its source is paused too, as in a pipe. */
const PIPE_CAPACITY_BYTES = 64 * 1024;

/** How a stand-in controls one of its processes. */
export interface ProcessControls {
  write: (bytes: Uint8Array) => void;
  closeStdin: () => void;
  signal: (signal: ProcessSignal) => void;
  resizePty?: (size: PtySize) => void;
  setSourcePaused?: (isPaused: boolean) => void;
}

/** How a stand-in reports what one of its processes does. */
export interface ProcessReporter {
  reportStdout: (bytes: Uint8Array) => void;
  reportStderr: (bytes: Uint8Array) => void;
  reportExit: (exitCode: number) => void;
}

interface ProcessEntry {
  controls: ProcessControls;
  stdout: Emitter<Uint8Array>;
  stderr: Emitter<Uint8Array>;
  exit: Emitter<number>;
  isPaused: boolean;
  queuedDeliveries: (() => void)[];
  queuedByteCount: number;
}

/** The part of `ProcessService` that every stand-in shares: subscriptions, ordering and pausing. */
export interface ProcessTable {
  service: Omit<ProcessService, 'spawn'>;
  registerProcess: (pid: number, controls: ProcessControls) => ProcessReporter;
  killAllProcesses: () => void;
}

function flushDeliveries(entry: ProcessEntry): void {
  while (!entry.isPaused && entry.queuedDeliveries.length > 0) entry.queuedDeliveries.shift()?.();
  entry.controls.setSourcePaused?.(entry.queuedByteCount > PIPE_CAPACITY_BYTES);
}

function queueOutput(entry: ProcessEntry, stream: 'stdout' | 'stderr', bytes: Uint8Array): void {
  entry.queuedByteCount += bytes.length;
  entry.queuedDeliveries.push(() => {
    entry.queuedByteCount -= bytes.length;
    entry[stream].emitEvent(bytes);
  });
  flushDeliveries(entry);
}

export function createProcessTable(): ProcessTable {
  const entries = new Map<number, ProcessEntry>();

  function setPaused(pid: number, isPaused: boolean): void {
    const entry = entries.get(pid);
    if (entry === undefined) return;
    entry.isPaused = isPaused;
    // As on Android, no event arrives inside the call that resumes the output.
    void Promise.resolve(entry).then(flushDeliveries);
  }

  function registerProcess(pid: number, controls: ProcessControls): ProcessReporter {
    const entry: ProcessEntry = {
      controls,
      stdout: createEmitter(),
      stderr: createEmitter(),
      exit: createEmitter(),
      isPaused: true,
      queuedDeliveries: [],
      queuedByteCount: 0,
    };
    entries.set(pid, entry);
    return {
      reportStdout: (bytes) => queueOutput(entry, 'stdout', bytes),
      reportStderr: (bytes) => queueOutput(entry, 'stderr', bytes),
      reportExit(exitCode) {
        entry.queuedDeliveries.push(() => {
          entries.delete(pid);
          entry.exit.emitEvent(exitCode);
        });
        flushDeliveries(entry);
      },
    };
  }

  return {
    registerProcess,
    killAllProcesses() {
      for (const entry of entries.values()) entry.controls.signal('KILL');
    },
    service: {
      write: (pid, bytes) => {
        entries.get(pid)?.controls.write(bytes);
      },
      closeStdin: (pid) => {
        entries.get(pid)?.controls.closeStdin();
      },
      signal: (pid, signal) => {
        entries.get(pid)?.controls.signal(signal);
      },
      resizePty: (pid, size) => {
        entries.get(pid)?.controls.resizePty?.(size);
      },
      pauseOutput: (pid) => setPaused(pid, true),
      resumeOutput: (pid) => setPaused(pid, false),
      onStdout: (pid, listener) => entries.get(pid)?.stdout.subscribe(listener) ?? noop,
      onStderr: (pid, listener) => entries.get(pid)?.stderr.subscribe(listener) ?? noop,
      onExit: (pid, listener) => entries.get(pid)?.exit.subscribe(listener) ?? noop,
    },
  };
}
