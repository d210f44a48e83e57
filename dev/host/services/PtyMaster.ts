import { readSync, writeSync } from 'node:fs';

import type { IPty } from '@lydell/node-pty';
import { attempt } from 'es-toolkit';

import { hasErrorCode } from '@/lib/errors';

/** Far below the 200 ms after an exit at which node-pty discards the unread output. */
const POLL_INTERVAL_MS = 10;

const READ_BUFFER_BYTES = 64 * 1024;

/** node-pty's types leave out the members that exist only on Unix. */
type UnixPty = IPty & {
  fd: number;
  on: (eventName: 'end' | 'close', listener: () => void) => void;
};

interface PtyMaster {
  write: (bytes: Uint8Array) => void;
  setPaused: (isPaused: boolean) => void;
}

function isProcessAlive(pid: number): boolean {
  const [error] = attempt(() => process.kill(pid, 0));
  return error === null;
}

/**
 * Gives a pty the guarantees of a pipe. On its own, node-pty drops the output that is unread when
 * the process exits, and blocks the event loop while the pty's input queue is full.
 */
export function createPtyMaster(pty: IPty, onOutput: (bytes: Uint8Array) => void): PtyMaster {
  const unixPty = pty as UnixPty;
  let pendingInput = Buffer.alloc(0);
  let writeTimer: NodeJS.Timeout | undefined;
  // A blocked event loop runs its timers before it reads, so this polls while unpaused too.
  const exitPollTimer = setInterval(drainAfterExit, POLL_INTERVAL_MS).unref();
  let isClosed = false;

  /** A read fails with EAGAIN or EIO once the pty is empty. */
  function drainOutput(): void {
    const buffer = new Uint8Array(READ_BUFFER_BYTES);
    while (!isClosed) {
      const [, byteCount] = attempt(() => readSync(unixPty.fd, buffer));
      if (!byteCount) return;
      onOutput(buffer.slice(0, byteCount));
    }
  }

  function flushInput(): void {
    clearTimeout(writeTimer);
    if (isClosed) return;
    try {
      while (pendingInput.length > 0) {
        pendingInput = pendingInput.subarray(writeSync(unixPty.fd, pendingInput));
      }
    } catch (error) {
      if (hasErrorCode(error, 'EAGAIN')) writeTimer = setTimeout(flushInput, POLL_INTERVAL_MS);
    }
  }

  function drainAfterExit(): void {
    if (isProcessAlive(pty.pid)) return;
    setPaused(false);
    // The resumed stream first emits the chunk that it has buffered.
    process.nextTick(drainOutput);
  }

  function setPaused(isPaused: boolean): void {
    if (isPaused && !isClosed && isProcessAlive(pty.pid)) pty.pause();
    else pty.resume();
  }

  // node-pty types its data as strings, but passes Buffers when `encoding` is null.
  pty.onData((chunk) => onOutput(new Uint8Array(chunk as unknown as Buffer)));
  unixPty.on('end', drainOutput);
  unixPty.on('close', () => {
    isClosed = true;
    clearTimeout(writeTimer);
    clearInterval(exitPollTimer);
  });

  return {
    setPaused,
    write(bytes) {
      pendingInput = Buffer.concat([pendingInput, bytes]);
      flushInput();
    },
  };
}
