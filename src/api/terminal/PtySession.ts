import { encodeUtf8 } from '@/lib/utf8';
import type { PtySize } from '@/services/ProcessService';

import type { Command } from '../process/ProcessRunner';
import type { RunningProcess } from '../process/RunningProcess';
import type { System } from '../System';
import { createPtyScreen, type PtyScreen } from './PtyScreen';
import { createShellMonitor, type ShellStatus } from './ShellMonitor';

/** Resets the colors and the character set, and hides the cursor. */
const END_OF_SESSION_SEQUENCE = '\x1b[!p\x1b[?25l';

/** A process on a pty, connected to the emulator that renders it. */
export interface PtySession extends PtyScreen {
  pid: number;
  /** Resolves when the exit message is in the emulator. */
  exitCode: Promise<number>;
  /** Ends every process of the session, and keeps its scrollback. */
  killProcess: () => void;
  dispose: () => void;
}

export async function startPtySession(
  { fileSystem, processRunner }: Pick<System, 'fileSystem' | 'processRunner'>,
  command: Command,
  size: PtySize,
  onShellStatus: (status: ShellStatus) => void,
): Promise<PtySession> {
  let child: RunningProcess;
  const shellMonitor = createShellMonitor(fileSystem, onShellStatus);
  const screen = createPtyScreen(() => child, size, shellMonitor.handleReport);
  const { emulator } = screen;
  child = await processRunner.startProcess(command, {
    pty: size,
    onStdout(bytes, sourceProcess) {
      // Output can need a pause before `startProcess` has resolved.
      child = sourceProcess;
      emulator.writeOutput(bytes);
    },
  });

  async function handleExit(exitCode: number): Promise<number> {
    await emulator.flushOutput();
    shellMonitor.dispose();
    const lineBreak = emulator.getBuffer().cursorX > 0 ? '\r\n' : '';
    emulator.writeOutput(
      encodeUtf8(`${END_OF_SESSION_SEQUENCE}${lineBreak}[process exited ${exitCode}]`),
    );
    await emulator.flushOutput();
    return exitCode;
  }

  return {
    ...screen,
    pid: child.pid,
    exitCode: child.exitCode.then(handleExit),
    killProcess: () => child.killProcess(),
    dispose() {
      child.killProcess();
      emulator.dispose();
    },
  };
}
