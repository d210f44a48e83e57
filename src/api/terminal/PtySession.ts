import { createEmulator, type Emulator } from '@/lib/terminal/Emulator';
import { encodeKey, encodePaste, type KeyPress } from '@/lib/terminal/keyEncoding';
import { encodeUtf8 } from '@/lib/utf8';
import type { PtySize } from '@/services/ProcessService';

import type { Command, RunningProcess } from '../process/ProcessRunner';
import type { System } from '../System';
import { createShellMonitor, type ShellStatus } from './ShellMonitor';

/** Resets the colors and the character set, and hides the cursor. */
const END_OF_SESSION_SEQUENCE = '\x1b[!p\x1b[?25l';

/** A process on a pty, joined to the emulator that shows it. */
export interface PtySession {
  pid: number;
  emulator: Emulator;
  /** Resolves when the exit message is in the emulator. */
  exitCode: Promise<number>;
  sendKeys: (keys: readonly KeyPress[]) => void;
  pasteText: (text: string) => void;
  resizeScreen: (size: PtySize) => void;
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
  const sendText = (text: string): void => child.write(encodeUtf8(text));
  const shellMonitor = createShellMonitor(fileSystem, onShellStatus);
  const emulator = createEmulator({
    size,
    onShellReport: shellMonitor.handleReport,
    onReply: sendText,
    onBackpressureChange: (shouldPause) =>
      shouldPause ? child.pauseOutput() : child.resumeOutput(),
  });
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
    pid: child.pid,
    emulator,
    exitCode: child.exitCode.then(handleExit),
    sendKeys(keys) {
      const { applicationCursorKeysMode } = emulator.getModes();
      sendText(keys.map((key) => encodeKey(key, applicationCursorKeysMode)).join(''));
    },
    pasteText: (text) => sendText(encodePaste(text, emulator.getModes().bracketedPasteMode)),
    resizeScreen(newSize) {
      emulator.resizeScreen(newSize);
      child.resizePty(newSize);
    },
    killProcess: () => child.killProcess(),
    dispose() {
      child.killProcess();
      emulator.dispose();
    },
  };
}
