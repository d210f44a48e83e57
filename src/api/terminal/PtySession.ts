import { createEmulator, type Emulator } from '@/lib/terminal/Emulator';
import { encodeKey, encodePaste, type KeyPress } from '@/lib/terminal/keyEncoding';
import type { ShellReport } from '@/lib/terminal/shellIntegration';
import { encodeUtf8 } from '@/lib/utf8';
import type { PtySize } from '@/services/ProcessService';

import type { Command, ProcessRunner } from '../process/ProcessRunner';

/** Resets the colors and hides the cursor. */
const END_OF_SESSION_SEQUENCE = '\x1b[0m\x1b[?25l';

/** A process on a pty, joined to the emulator that shows it. */
export interface PtySession {
  emulator: Emulator;
  /** Resolves when the exit message is in the emulator. */
  exitCode: Promise<number>;
  sendKeys: (keys: readonly KeyPress[]) => void;
  pasteText: (text: string) => void;
  resizeScreen: (size: PtySize) => void;
  dispose: () => void;
}

export async function startPtySession(
  processRunner: ProcessRunner,
  command: Command,
  size: PtySize,
  onShellReport: (report: ShellReport) => void,
): Promise<PtySession> {
  const sendText = (text: string): void => child.write(encodeUtf8(text));
  const emulator = createEmulator({
    size,
    onShellReport,
    onReply: sendText,
    onBackpressureChange: (shouldPause) =>
      shouldPause ? child.pauseOutput() : child.resumeOutput(),
  });
  const child = await processRunner.startProcess(command, {
    pty: size,
    onStdout: emulator.writeOutput,
  });

  async function announceExit(exitCode: number): Promise<number> {
    await emulator.flushOutput();
    const lineBreak = emulator.getBuffer().cursorX > 0 ? '\r\n' : '';
    emulator.writeOutput(
      encodeUtf8(`${END_OF_SESSION_SEQUENCE}${lineBreak}[process exited ${exitCode}]`),
    );
    await emulator.flushOutput();
    return exitCode;
  }

  return {
    emulator,
    exitCode: child.exitCode.then(announceExit),
    sendKeys(keys) {
      const { applicationCursorKeysMode } = emulator.getModes();
      sendText(keys.map((key) => encodeKey(key, applicationCursorKeysMode)).join(''));
    },
    pasteText: (text) => sendText(encodePaste(text, emulator.getModes().bracketedPasteMode)),
    resizeScreen(newSize) {
      emulator.resizeScreen(newSize);
      child.resizePty(newSize);
    },
    dispose() {
      child.killProcess();
      emulator.dispose();
    },
  };
}
