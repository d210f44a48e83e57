import './defineNavigatorFields';

import { Unicode11Addon } from '@xterm/addon-unicode11';
import { type IBuffer, type IModes, Terminal } from '@xterm/headless';

import { createBatchTimer } from '../BatchTimer';
import { createEmitter, type Unsubscribe } from '../emitter';
import type { GridSize } from '../grid/geometry';
import { createFrameReader, type TerminalFrame } from './frameReader';
import { limitRepeatCounts } from './limitRepeatCounts';
import { type MouseProtocol, trackMouseProtocol } from './mouseEncoding';
import { serializeBuffer } from './serializeBuffer';
import { parseShellReport, SHELL_REPORT_OSC_CODE, type ShellReport } from './shellIntegration';
import { trackRowDirectories } from './trackRowDirectories';

const SCROLLBACK_LINE_COUNT = 5_000;

/** xterm yields to the event loop only between writes, and parses about 1 MB/s on Hermes. */
const MAX_WRITE_BYTES = 4 * 1024;

/** Unparsed output above this pauses the process. It bounds memory, and the delay of Ctrl-C. */
const MAX_PENDING_BYTES = 64 * 1024;

const FRAME_INTERVAL_MS = 16;

/**
 * The frame interval while output arrives faster than it is parsed, which leaves more time for
 * parsing.
 */
const BACKLOG_FRAME_INTERVAL_MS = 200;

interface EmulatorOptions {
  size: GridSize;
  /** Receives the terminal's response to a query from the program, such as the cursor position. */
  onResponse: (text: string) => void;
  onShellReport?: (report: ShellReport) => void;
  onBackpressureChange: (shouldPause: boolean) => void;
}

/** A terminal screen with scrollback, which emits its changes once per frame. */
export interface Emulator {
  writeOutput: (bytes: Uint8Array) => void;
  /** Resolves when all earlier output is in the buffer. */
  flushOutput: () => Promise<void>;
  resizeScreen: (size: GridSize) => void;
  getBuffer: () => IBuffer;
  getModes: () => IModes;
  getMouseProtocol: () => MouseProtocol | null;
  /** The scrollback and the screen, then the alternate screen if it is still in use. */
  readLines: () => string[];
  /** The shell's working directory when `row` was printed. Undefined before its first report. */
  getRowDirectory: (row: number) => string | undefined;
  getFrame: () => TerminalFrame;
  subscribe: (listener: () => void) => Unsubscribe;
  dispose: () => void;
}

export function createEmulator(options: EmulatorOptions): Emulator {
  const terminal = new Terminal({
    cols: options.size.columnCount,
    rows: options.size.rowCount,
    scrollback: SCROLLBACK_LINE_COUNT,
    allowProposedApi: true,
    logLevel: 'off',
  });
  terminal.loadAddon(new Unicode11Addon());
  terminal.unicode.activeVersion = '11';
  limitRepeatCounts(terminal);
  terminal.onData(options.onResponse);
  const mouse = trackMouseProtocol(terminal);
  const rowDirectories = trackRowDirectories(terminal);
  terminal.parser.registerOscHandler(SHELL_REPORT_OSC_CODE, (payload) => {
    const report = parseShellReport(payload);
    if (report === null) return true;
    rowDirectories.setDirectory(report.cwd);
    // After a program has crashed, taps would otherwise type mouse reports at the prompt.
    mouse.resetProtocol();
    options.onShellReport?.(report);
    return true;
  });

  const readFrame = createFrameReader(terminal);
  const frameChanged = createEmitter();
  let frame = readFrame();
  let frameTimeMs = 0;
  const frameTimer = createBatchTimer(FRAME_INTERVAL_MS, publishFrame);
  let pendingByteCount = 0;
  let isPaused = false;

  function publishFrame(): void {
    // Parsing the backlog schedules another frame.
    if (pendingByteCount > 0 && Date.now() - frameTimeMs < BACKLOG_FRAME_INTERVAL_MS) return;
    frame = readFrame();
    frameTimeMs = Date.now();
    frameChanged.emitEvent();
  }

  function addPendingBytes(byteCount: number): void {
    pendingByteCount += byteCount;
    const shouldPause = pendingByteCount > (isPaused ? MAX_PENDING_BYTES / 2 : MAX_PENDING_BYTES);
    if (shouldPause === isPaused) return;
    isPaused = shouldPause;
    options.onBackpressureChange(shouldPause);
  }

  terminal.onResize(frameTimer.startTimer);

  return {
    writeOutput(bytes) {
      addPendingBytes(bytes.length);
      for (let offset = 0; offset < bytes.length; offset += MAX_WRITE_BYTES) {
        const chunk = bytes.subarray(offset, offset + MAX_WRITE_BYTES);
        terminal.write(chunk, () => {
          addPendingBytes(-chunk.length);
          frameTimer.startTimer();
        });
      }
    },
    flushOutput: () => new Promise((resolve) => terminal.write('', resolve)),
    resizeScreen: ({ columnCount, rowCount }) => terminal.resize(columnCount, rowCount),
    getBuffer: () => terminal.buffer.active,
    getModes: () => terminal.modes,
    getMouseProtocol: mouse.getProtocol,
    readLines() {
      const { active, normal } = terminal.buffer;
      return (active.type === 'normal' ? [normal] : [normal, active]).flatMap(serializeBuffer);
    },
    getRowDirectory: rowDirectories.getRowDirectory,
    getFrame: () => frame,
    subscribe: frameChanged.subscribe,
    dispose() {
      frameTimer.cancelTimer();
      terminal.dispose();
    },
  };
}
