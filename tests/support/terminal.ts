import type { Project } from '@/lib/model/project';
import { getBufferRange, readRangeText } from '@/lib/terminal/bufferText';
import { createEmulator, type Emulator } from '@/lib/terminal/Emulator';
import { encodeUtf8 } from '@/lib/utf8';
import type { AppRuntime } from '@/stores/startApp';
import { selectActiveSession } from '@/stores/terminal/terminalStore';

import { registerCleanup } from './cleanup';
import { waitUntil } from './waitUntil';

export function readBufferText(emulator: Emulator) {
  return readRangeText(emulator.getBuffer(), getBufferRange(emulator.getBuffer()));
}

/** An emulator of 20 columns by 5 rows, with no process. */
export function createTestEmulator() {
  const listeners = {
    onResponse: jest.fn(),
    onShellReport: jest.fn(),
    onBackpressureChange: jest.fn(),
  };
  const emulator = createEmulator({ size: { columnCount: 20, rowCount: 5 }, ...listeners });
  registerCleanup(emulator.dispose);

  /** Resolves to a frame that includes `text`. */
  async function writeText(text: string) {
    emulator.writeOutput(encodeUtf8(text));
    await emulator.flushOutput();
    const { revision } = emulator.getFrame();
    // The frame for `text` can already be published. A NUL changes nothing and causes another.
    emulator.writeOutput(encodeUtf8('\0'));
    await waitUntil(() => emulator.getFrame().revision > revision);
    return emulator.getFrame();
  }

  return { emulator, writeText, ...listeners };
}

/** Starts a shell and waits for its prompt. */
export async function startTestSession({ stores }: AppRuntime, project?: Project) {
  await stores.terminal.getState().startSession(project);
  const { id, pty } = selectActiveSession(stores.terminal.getState())!;
  const readText = () => readBufferText(pty.emulator);

  async function waitForText(pattern: RegExp) {
    await waitUntil(() => pattern.test(readText()));
    return readText();
  }

  await waitForText(/\$$/);
  return {
    id,
    pty,
    readText,
    waitForText,
    getSession: () => stores.terminal.getState().sessions.find((session) => session.id === id)!,
    enterLine: (line: string) =>
      pty.sendKeys([...Array.from(line), 'Enter'].map((key) => ({ key }))),
    pressCtrl: (key: string) => pty.sendKeys([{ key, isCtrlPressed: true }]),
  };
}
