import { createEmitter, type Emitter } from '@/lib/emitter';
import { describeProcessExit } from '@/lib/processExit';
import { parseStatusLine } from '@/lib/runtime/launcherProtocol';
import { createUtf8StreamDecoder } from '@/lib/utf8';
import type { ProcessModule } from '@modules/toolchain/src/ProcessModule';

import type { Environment } from '../ProcessService';

const LINE_FEED = 0x0a;

type ChunkReader = () => Promise<Uint8Array | null>;

/** A program that runs under the launcher. Its output starts paused. */
export interface LaunchedProcess {
  pid: number;
  onStdout: Emitter<Uint8Array>['subscribe'];
  onStderr: Emitter<Uint8Array>['subscribe'];
  onExit: Emitter<number>['subscribe'];
  sendFrame: (frame: Uint8Array) => void;
  setPaused: (isPaused: boolean) => void;
}

interface FirstLine {
  text: string;
  /** The bytes after the line break in the same chunk. */
  remainingBytes: Uint8Array;
}

/** Resolves to null when the stream ends before a line break. */
async function readFirstLine(readChunk: ChunkReader): Promise<FirstLine | null> {
  const decodeChunk = createUtf8StreamDecoder();
  let text = '';
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
    const lineEnd = chunk.indexOf(LINE_FEED);
    if (lineEnd >= 0) {
      text += decodeChunk(chunk.subarray(0, lineEnd));
      return { text, remainingBytes: chunk.slice(lineEnd + 1) };
    }
    text += decodeChunk(chunk);
  }
  return null;
}

async function readText(readChunk: ChunkReader): Promise<string> {
  const decodeChunk = createUtf8StreamDecoder();
  let text = '';
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) text += decodeChunk(chunk);
  return text;
}

/** Reads the launcher's status line. When the program did not start, reaps the launcher. */
async function readStatus(
  native: ProcessModule,
  handle: number,
): Promise<{ pid: number; firstChunk: Uint8Array }> {
  const line = await readFirstLine(() => native.readStdout(handle));
  if (line === null) {
    const stderr = await readText(() => native.readStderr(handle));
    const exitCode = await native.waitForExit(handle);
    throw new Error(describeProcessExit('The launcher', exitCode, stderr));
  }
  try {
    return { pid: parseStatusLine(line.text), firstChunk: line.remainingBytes };
  } catch (error) {
    await native.waitForExit(handle);
    throw error;
  }
}

/** A listener's exception becomes an unhandled rejection, so that the exit is still reported. */
function emitWithoutThrowing<Event>(emitter: Emitter<Event>, event: Event): void {
  try {
    emitter.emitEvent(event);
  } catch (error) {
    void Promise.reject(new Error('Process listener failed', { cause: error }));
  }
}

/**
 * Starts the launcher with `argv`. Each stream's next chunk is read only after the previous one
 * has been delivered, so output never queues up faster than the JavaScript thread consumes it.
 */
export async function launchProcess(
  native: ProcessModule,
  argv: readonly string[],
  environment: Environment,
): Promise<LaunchedProcess> {
  const handle = await native.startProcess(argv, environment);
  const { pid, firstChunk } = await readStatus(native, handle);
  const stdout = createEmitter<Uint8Array>();
  const stderr = createEmitter<Uint8Array>();
  const exit = createEmitter<number>();
  const resumeCallbacks: (() => void)[] = [];
  let isPaused = true;

  async function deliverEvent<Event>(emitter: Emitter<Event>, event: Event): Promise<void> {
    while (isPaused) await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
    emitWithoutThrowing(emitter, event);
  }

  async function relayStream(readChunk: ChunkReader, emitter: Emitter<Uint8Array>): Promise<void> {
    for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
      await deliverEvent(emitter, chunk);
    }
  }

  async function relayStdout(): Promise<void> {
    if (firstChunk.length > 0) await deliverEvent(stdout, firstChunk);
    await relayStream(() => native.readStdout(handle), stdout);
  }

  async function relayEvents(): Promise<void> {
    await Promise.all([relayStdout(), relayStream(() => native.readStderr(handle), stderr)]);
    await deliverEvent(exit, await native.waitForExit(handle));
  }

  void relayEvents();
  return {
    pid,
    onStdout: stdout.subscribe,
    onStderr: stderr.subscribe,
    onExit: exit.subscribe,
    sendFrame: (frame) => native.writeStdin(handle, frame),
    setPaused(shouldPause) {
      isPaused = shouldPause;
      if (!isPaused) for (const resume of resumeCallbacks.splice(0)) resume();
    },
  };
}
