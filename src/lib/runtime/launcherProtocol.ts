/** The app's side of the launcher's stdio protocol. toolchain/runtime/launcher/ has the other. */

export interface TerminalSize {
  columnCount: number;
  rowCount: number;
}

/** Must match `enum frame_type` in control_channel.c. */
const FRAME_TYPES = { input: 1, closeInput: 2, signal: 3, resize: 4 };

/** One byte of type, then the payload's length as a big-endian 32-bit integer. */
const FRAME_HEADER_LENGTH = 5;

const SIGNAL_NUMBERS = { INT: 2, KILL: 9 };

function encodeFrame(type: keyof typeof FRAME_TYPES, payload: Uint8Array): Uint8Array {
  const frame = new Uint8Array(FRAME_HEADER_LENGTH + payload.length);
  const header = new DataView(frame.buffer);
  header.setUint8(0, FRAME_TYPES[type]);
  header.setUint32(1, payload.length);
  frame.set(payload, FRAME_HEADER_LENGTH);
  return frame;
}

export function encodeInputFrame(bytes: Uint8Array): Uint8Array {
  return encodeFrame('input', bytes);
}

export function encodeCloseInputFrame(): Uint8Array {
  return encodeFrame('closeInput', new Uint8Array());
}

export function encodeSignalFrame(signal: keyof typeof SIGNAL_NUMBERS): Uint8Array {
  return encodeFrame('signal', Uint8Array.of(SIGNAL_NUMBERS[signal]));
}

export function encodeResizeFrame({ columnCount, rowCount }: TerminalSize): Uint8Array {
  const payload = new DataView(new ArrayBuffer(4));
  payload.setUint16(0, columnCount);
  payload.setUint16(2, rowCount);
  return encodeFrame('resize', new Uint8Array(payload.buffer));
}

/**
 * Returns the pid in the launcher's status line, its first line of stdout without the line break.
 * Throws an error with a POSIX `code`, such as `ENOENT`, when the program could not start.
 */
export function parseStatusLine(line: string): number {
  const [, pid] = /^started (\d+)$/.exec(line) ?? [];
  if (pid !== undefined) return Number(pid);

  const [, code, detail = ''] = /^failed (E[A-Z0-9]+) (.*)$/s.exec(line) ?? [];
  if (code === undefined) {
    throw new Error(`Launcher status line is malformed: line=${JSON.stringify(line)}`);
  }
  throw Object.assign(new Error(`${code}: ${detail}`), { code });
}
