import { debounce } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { parseCloneProgress } from '@/lib/git/cloneOutput';
import type { TaskContext } from '@/lib/model/cancellableTask';
import { createUtf8StreamDecoder, createUtf8TailDecoder } from '@/lib/utf8';

import type { Command, CommandResult, ProcessRunner } from '../process/ProcessRunner';

/** git's own low-speed limit misses a stalled TLS handshake, so the app enforces this timeout. */
const STALL_TIMEOUT_MS = 120_000;

/** Progress lines accumulate for as long as a command runs, and only the last ones matter. */
const MAX_STDERR_LENGTH = 8_000;

const REMOTE_ENVIRONMENT = {
  GIT_TERMINAL_PROMPT: '0',
  // This also applies to redirects and to the URLs of submodules.
  GIT_ALLOW_PROTOCOL: 'https',
};

/**
 * Runs a git command that connects to a remote, and kills it after `STALL_TIMEOUT_MS` without
 * progress.
 */
export async function runRemoteCommand(
  processRunner: ProcessRunner,
  { args, cwd }: Pick<Command, 'args' | 'cwd'>,
  { abortSignal, onProgress }: TaskContext,
): Promise<CommandResult> {
  const decodeStdout = createUtf8StreamDecoder();
  const decodeStderrTail = createUtf8TailDecoder(MAX_STDERR_LENGTH);
  const state = { stdout: '', stderr: '', hasStalled: false };
  const restartStallTimer = debounce(() => {
    state.hasStalled = true;
    child.killProcess();
  }, STALL_TIMEOUT_MS);

  const child = await processRunner.startProcess(
    { program: 'git', args, cwd, env: REMOTE_ENVIRONMENT, abortSignal },
    {
      onStdout(bytes) {
        restartStallTimer();
        state.stdout += decodeStdout(bytes);
      },
      onStderr(bytes) {
        restartStallTimer();
        state.stderr = decodeStderrTail(bytes);
        const progress = parseCloneProgress(state.stderr);
        if (progress !== null) onProgress(progress);
      },
    },
  );
  child.closeStdin();
  restartStallTimer();
  const exitCode = await child.exitCode;
  restartStallTimer.cancel();

  if (state.hasStalled) {
    throw new UserError('The download timed out after 120 seconds without progress. Try again.');
  }
  return { exitCode, stdout: state.stdout, stderr: state.stderr };
}
