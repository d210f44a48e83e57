import type { Terminal } from '@xterm/headless';

import type { GridPosition } from '../grid/geometry';
import { encodeUtf8 } from '../utf8';

/** The private modes that ask for presses only; for releases too; for drags; for all motion. */
const X10_TRACKING_MODE = 9;
const TRACKING_MODES = [X10_TRACKING_MODE, 1000, 1002, 1003];
const SGR_ENCODING_MODE = 1006;

const BUTTON_CODES = { click: 0, wheelUp: 64, wheelDown: 65 };
const LEGACY_RELEASE_CODE = 3;

/** The legacy encoding adds this to each number, and sends the sum as one byte. */
const LEGACY_OFFSET = 32;
const MAX_LEGACY_COORDINATE = 255 - LEGACY_OFFSET;

export type MouseAction = keyof typeof BUTTON_CODES;

export interface MouseProtocol {
  reportsRelease: boolean;
  isSgrEncoding: boolean;
}

interface MouseProtocolTracker {
  /** Null while the program has not asked for mouse events. */
  getProtocol: () => MouseProtocol | null;
  resetProtocol: () => void;
}

/** xterm's public API exposes neither the encoding nor a way to end the tracking. */
export function trackMouseProtocol(terminal: Terminal): MouseProtocolTracker {
  let trackingMode: number | undefined;
  let isSgrEncoding = false;

  function resetProtocol(): void {
    trackingMode = undefined;
    isSgrEncoding = false;
  }

  for (const final of ['h', 'l']) {
    terminal.parser.registerCsiHandler({ prefix: '?', final }, (modes) => {
      const mode = TRACKING_MODES.findLast((candidate) => modes.includes(candidate));
      if (mode !== undefined) trackingMode = final === 'h' ? mode : undefined;
      if (modes.includes(SGR_ENCODING_MODE)) isSgrEncoding = final === 'h';
      return false;
    });
  }
  terminal.parser.registerEscHandler({ final: 'c' }, () => {
    resetProtocol();
    return false;
  });

  return {
    getProtocol: () =>
      trackingMode === undefined
        ? null
        : { reportsRelease: trackingMode !== X10_TRACKING_MODE, isSgrEncoding },
    resetProtocol,
  };
}

/** Returns what xterm sends for `action` in a cell, whose row counts from the top of the screen. */
export function encodeMouseAction(
  action: MouseAction,
  { row, column }: GridPosition,
  { reportsRelease, isSgrEncoding }: MouseProtocol,
): Uint8Array {
  const [x, y] = [column + 1, row + 1];
  const hasRelease = action === 'click' && reportsRelease;
  if (isSgrEncoding) {
    const report = `\x1b[<${BUTTON_CODES[action]};${x};${y}`;
    return encodeUtf8(hasRelease ? `${report}M${report}m` : `${report}M`);
  }
  if (Math.max(x, y) > MAX_LEGACY_COORDINATE) return new Uint8Array();
  const codes = [BUTTON_CODES[action], ...(hasRelease ? [LEGACY_RELEASE_CODE] : [])];
  return Uint8Array.from(
    codes.flatMap((code) => [
      ...encodeUtf8('\x1b[M'),
      ...[code, x, y].map((value) => value + LEGACY_OFFSET),
    ]),
  );
}
