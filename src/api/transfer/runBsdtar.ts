import { UserError } from '@/lib/errors';
import { createUtf8LineDecoder, createUtf8TailDecoder } from '@/lib/utf8';

import { createCommandFailure } from '../process/commandFailure';
import type { Command, ProcessRunner } from '../process/ProcessRunner';
import type { RunningProcess } from '../process/RunningProcess';

/** Short enough that what is written between two polls fits in the storage that imports reserve. */
const POLL_INTERVAL_MS = 200;

/** bsdtar reports each entry that fails, and the last ones are enough. */
const MAX_STDERR_LENGTH = 4_000;

/** An error from either callback kills bsdtar and becomes the result of the run. */
interface BsdtarRun extends Omit<Command, 'program'> {
  failureSummary: string;
  onStdoutLine?: (line: string) => void;
  /** Called at intervals while bsdtar runs, and once after it has exited. */
  onPoll?: () => Promise<void>;
}

/** Resolves to whether the process has exited within `POLL_INTERVAL_MS`. */
function waitForExitOrInterval(exitCode: Promise<number>): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), POLL_INTERVAL_MS);
    void exitCode.then(() => {
      clearTimeout(timer);
      resolve(true);
    });
  });
}

async function pollUntilExit(
  exitCode: Promise<number>,
  onPoll: () => Promise<void>,
): Promise<void> {
  let hasExited = false;
  while (!hasExited) {
    hasExited = await waitForExitOrInterval(exitCode);
    await onPoll();
  }
}

/**
 * bsdtar reads and writes every archive. unzip is not used because it garbles non-ASCII names in
 * zips made on Windows or in Java, and writes past the size that an entry declares.
 */
export async function runBsdtar(
  processRunner: ProcessRunner,
  { failureSummary, onStdoutLine, onPoll, ...command }: BsdtarRun,
): Promise<void> {
  const decodeStdoutLines = createUtf8LineDecoder();
  const decodeStderrTail = createUtf8TailDecoder(MAX_STDERR_LENGTH);
  const callbackErrors: unknown[] = [];
  let stderr = '';

  function failRun(error: unknown, child: RunningProcess): void {
    callbackErrors.push(error);
    child.killProcess();
  }

  function onStdout(bytes: Uint8Array, child: RunningProcess): void {
    try {
      for (const line of decodeStdoutLines(bytes)) onStdoutLine?.(line);
    } catch (error) {
      failRun(error, child);
    }
  }

  function onStderr(bytes: Uint8Array): void {
    stderr = decodeStderrTail(bytes);
  }

  const child = await processRunner.startProcess(
    { ...command, program: 'bsdtar' },
    { onStdout, onStderr },
  );
  child.closeStdin();
  if (onPoll !== undefined) {
    await pollUntilExit(child.exitCode, onPoll).catch((error: unknown) => failRun(error, child));
  }
  const exitCode = await child.exitCode;

  if (callbackErrors.length > 0) throw callbackErrors[0];
  if (stderr.includes('Incorrect passphrase')) {
    throw new UserError('This archive has a password. Unpack it first, then import the folder.');
  }
  if (exitCode !== 0)
    throw createCommandFailure(failureSummary, { program: 'bsdtar', exitCode, output: stderr });
}

/** Returns the arguments that leave out exactly `paths` and what is below them. */
export function getExcludeArgs(paths: readonly string[]): string[] {
  return paths.map((path) => `--exclude=^${path.replace(/[*?[$\\]/g, '\\$&')}`);
}
