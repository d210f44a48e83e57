import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { PassThrough, type Readable, type Writable } from 'node:stream';

import { noop } from 'es-toolkit';

import type { ProcessModule } from '@modules/toolchain/src/ProcessModule';

const SIGNAL_EXIT_CODE_BASE = 128;

interface Child {
  stdin: Writable;
  stdoutChunks: AsyncIterator<Buffer>;
  stderrChunks: AsyncIterator<Buffer>;
  exitCode: Promise<number>;
}

interface NodeProcessModule extends ProcessModule {
  /** Closes each child's stdin, as the app's death does, and resolves when all have exited. */
  closeEveryStdin: () => Promise<void>;
}

function iterateChunks(stream: Readable): AsyncIterator<Buffer> {
  // When a child exits, Node discards the output of a stream that has no consumer.
  return stream.pipe(new PassThrough())[Symbol.asyncIterator]() as AsyncIterator<Buffer>;
}

async function readChunk(chunks: AsyncIterator<Buffer>): Promise<Uint8Array | null> {
  const result = await chunks.next();
  return result.done ? null : new Uint8Array(result.value);
}

/** The Kotlin `ProcessRegistry` on Node. `wrapArgv` can put a sandbox in front of the command. */
export function createNodeProcessModule(
  wrapArgv: (argv: readonly string[]) => readonly string[],
): NodeProcessModule {
  const children = new Map<number, Child>();
  let lastHandle = 0;

  function getChild(handle: number): Child {
    const child = children.get(handle);
    if (child === undefined) throw new Error(`Unknown process: handle=${handle}`);
    return child;
  }

  return {
    async startProcess(argv, environment) {
      const [program = '', ...args] = wrapArgv(argv);
      const child = spawn(program, args, { env: environment as NodeJS.ProcessEnv });
      await once(child, 'spawn');
      // A process may exit without reading its input, which fails the write with EPIPE.
      child.stdin.on('error', noop);
      children.set(++lastHandle, {
        stdin: child.stdin,
        stdoutChunks: iterateChunks(child.stdout),
        stderrChunks: iterateChunks(child.stderr),
        exitCode: once(child, 'exit').then(
          () =>
            child.exitCode ??
            SIGNAL_EXIT_CODE_BASE + constants.signals[child.signalCode ?? 'SIGKILL'],
        ),
      });
      return lastHandle;
    },
    readStdout: (handle) => readChunk(getChild(handle).stdoutChunks),
    readStderr: (handle) => readChunk(getChild(handle).stderrChunks),
    writeStdin: (handle, bytes) => children.get(handle)?.stdin.write(bytes),
    async waitForExit(handle) {
      const exitCode = await getChild(handle).exitCode;
      children.delete(handle);
      return exitCode;
    },
    async closeEveryStdin() {
      for (const child of children.values()) child.stdin.end();
      await Promise.all([...children.values()].map((child) => child.exitCode));
    },
  };
}
