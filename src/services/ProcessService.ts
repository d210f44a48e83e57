import type { Unsubscribe } from '@/lib/emitter';

export type ProcessSignal = 'INT' | 'KILL';

export type Environment = Readonly<Record<string, string>>;

export interface PtySize {
  columnCount: number;
  rowCount: number;
}

export interface SpawnOptions {
  /** Attaches the process to a pseudo-terminal. All of its output then arrives as stdout. */
  pty?: PtySize;
}

/**
 * Starts child processes and relays their bytes. Every method but `spawn` ignores a `pid` whose
 * exit has been reported, because any call can race with the exit.
 */
export interface ProcessService {
  /**
   * Starts `command`, an absolute path or a name on `env.PATH`, as a process group leader.
   * `env` is the whole environment. Rejects when the process cannot start.
   *
   * Output starts paused, so that no event is lost: subscribe, then call `resumeOutput`.
   */
  spawn: (
    command: string,
    args: readonly string[],
    cwd: string,
    env: Environment,
    options?: SpawnOptions,
  ) => Promise<number>;
  /** Queues `bytes` for stdin. Writes arrive in call order. */
  write: (pid: number, bytes: Uint8Array) => void;
  /** Closes stdin after the queued writes. A pty cannot be closed, and gets one Ctrl-D. */
  closeStdin: (pid: number) => void;
  /** Sends `signal` to the whole process group. On a pty, `KILL` ends the whole session. */
  signal: (pid: number, signal: ProcessSignal) => void;
  resizePty: (pid: number, size: PtySize) => void;
  /** Stops reading output, which blocks the process once its pipe fills and delays `onExit`. */
  pauseOutput: (pid: number) => void;
  resumeOutput: (pid: number) => void;
  onStdout: (pid: number, listener: (bytes: Uint8Array) => void) => Unsubscribe;
  onStderr: (pid: number, listener: (bytes: Uint8Array) => void) => Unsubscribe;
  /**
   * Fires once, after the last output byte. Death by signal N gives exit code 128 + N.
   * What remains of the process group is killed when its leader exits.
   */
  onExit: (pid: number, listener: (exitCode: number) => void) => Unsubscribe;
}
