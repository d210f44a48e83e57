import type { Unsubscribe } from '@/lib/emitter';
import type { OutputEvent } from '@/lib/output/outputEvent';
import { END_OF_INPUT, formatInputLine } from '@/lib/process/ptyInput';
import { needsEmulator } from '@/lib/terminal/needsEmulator';
import { encodeUtf8 } from '@/lib/utf8';
import type { PtySize } from '@/services/ProcessService';

import type { RunningProcess } from '../process/RunningProcess';
import type { System } from '../System';
import { isReadingKeys } from '../terminal/isReadingKeys';
import { createKeyModeMonitor } from '../terminal/KeyModeMonitor';
import { createPtyScreen, type PtyScreen } from '../terminal/PtyScreen';

/**
 * The most output replayed into a new emulator: at least one screen, and less than its scrollback.
 */
const MAX_REPLAY_LENGTH = 8_000;

/** A control sequence can start this far back in the previous chunk. */
const MAX_SEQUENCE_LENGTH = 64;

export interface ProgramInput {
  /** Writes `text` and a line feed to the program's stdin. The pty echoes them to the output. */
  sendLine: (text: string) => void;
  /** Reports the input field's unsent text, which is sent at once to a program in raw mode. */
  setDraft: (text: string) => void;
  endInput: () => void;
}

export interface ProgramScreen {
  pty: PtyScreen;
  /** False for a program that only writes control sequences, such as one with progress bars. */
  readsKeys: boolean;
}

/** The view in which programs are shown. */
export interface ProgramDisplay {
  getSize: () => PtySize;
  onResize: (listener: (size: PtySize) => void) => Unsubscribe;
  showScreen: (screen: ProgramScreen) => void;
}

export interface ProgramConsole {
  input: ProgramInput;
  /** Receives raw pty output. Returns false while the output should still be rendered as lines. */
  takeOutput: (text: string) => boolean;
  /** Call it after the exit. Converts the emulator's content to lines for the log. */
  closeConsole: () => Promise<void>;
}

/** Moves a started program into an emulator once it moves the cursor or reads single keys. */
export function createProgramConsole(
  system: Pick<System, 'fileSystem' | 'processRunner'>,
  child: RunningProcess,
  display: ProgramDisplay,
  onEvent: (event: OutputEvent) => void,
): ProgramConsole {
  let pty: PtyScreen | undefined;
  let recentText = '';
  let draftText = '';
  const stopResizing = display.onResize((size) => pty?.emulator.resizeScreen(size));
  const keyMode = createKeyModeMonitor(
    () => isReadingKeys(system, child.pid),
    () => showScreen(true),
  );

  /** The text starts at a line boundary, unless a single line exceeds `MAX_REPLAY_LENGTH`. */
  function getReplayText(): string {
    const isTruncated = recentText.length === MAX_REPLAY_LENGTH;
    return isTruncated ? recentText.slice(recentText.indexOf('\n') + 1) : recentText;
  }

  function showScreen(readsKeys: boolean): void {
    if (pty === undefined) {
      pty = createPtyScreen(() => child, display.getSize());
      pty.emulator.writeOutput(encodeUtf8(getReplayText()));
      if (draftText !== '') pty.pasteText(draftText);
      keyMode.reportInput();
    }
    display.showScreen({ pty, readsKeys });
  }

  keyMode.reportInput();
  return {
    input: {
      sendLine(text) {
        draftText = '';
        child.write(encodeUtf8(formatInputLine(text)));
        keyMode.reportInput();
      },
      setDraft(text) {
        if (draftText === '') keyMode.reportInput();
        draftText = text;
      },
      endInput: () => child.write(encodeUtf8(END_OF_INPUT)),
    },
    takeOutput(text) {
      keyMode.reportOutput();
      if (!pty && needsEmulator(recentText.slice(-MAX_SEQUENCE_LENGTH) + text)) showScreen(false);
      if (pty === undefined) recentText = (recentText + text).slice(-MAX_REPLAY_LENGTH);
      else pty.emulator.writeOutput(encodeUtf8(text));
      return pty !== undefined;
    },
    async closeConsole() {
      keyMode.dispose();
      stopResizing();
      if (pty === undefined) return;
      await pty.emulator.flushOutput();
      // The program can have overwritten the replayed lines.
      onEvent({ type: 'erase', lineCount: getReplayText().split('\n').length - 1 });
      for (const line of pty.emulator.readLines()) onEvent({ type: 'text', text: `${line}\n` });
    },
  };
}
