import { debounce } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { describeRemoteFailure, parseCloneProgress } from '@/lib/git/cloneOutput';
import { type CloneSource, findPageRef } from '@/lib/git/cloneUrl';
import type { TransferContext } from '@/lib/model/transfer';
import { createUtf8StreamDecoder } from '@/lib/utf8';

import { createCommandFailure } from '../process/commandFailure';
import type { CommandResult } from '../process/ProcessRunner';
import type { System } from '../System';

/** git's own low-speed limit misses a stalled TLS handshake, so the app keeps the timer. */
const STALL_TIMEOUT_MS = 120_000;

/** Progress lines accumulate for as long as a clone runs, and only the last ones matter. */
const MAX_STDERR_LENGTH = 8_000;

const REMOTE_ENVIRONMENT = {
  GIT_TERMINAL_PROMPT: '0',
  // This also applies to redirects and to the URLs of submodules.
  GIT_ALLOW_PROTOCOL: 'https',
};

type CloneSystem = Pick<System, 'directories' | 'processRunner'>;

/** Runs a git command that talks to a server, and kills it when it stops reporting progress. */
async function runRemoteCommand(
  system: CloneSystem,
  args: readonly string[],
  { abortSignal, onProgress }: TransferContext,
): Promise<CommandResult> {
  const decodeStdout = createUtf8StreamDecoder();
  const decodeStderr = createUtf8StreamDecoder();
  const state = { stdout: '', stderr: '', hasStalled: false };
  const restartStallTimer = debounce(() => {
    state.hasStalled = true;
    child.killProcess();
  }, STALL_TIMEOUT_MS);

  const child = await system.processRunner.startProcess(
    { program: 'git', args, cwd: system.directories.staging, env: REMOTE_ENVIRONMENT, abortSignal },
    {
      onStdout(bytes) {
        restartStallTimer();
        state.stdout += decodeStdout(bytes);
      },
      onStderr(bytes) {
        restartStallTimer();
        state.stderr = (state.stderr + decodeStderr(bytes)).slice(-MAX_STDERR_LENGTH);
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
    throw new UserError('The clone timed out after 120 seconds without progress. Try again.');
  }
  return { exitCode, stdout: state.stdout, stderr: state.stderr };
}

function createCloneError(stderr: string): Error {
  const message = describeRemoteFailure(stderr);
  return message ? new UserError(message) : createCommandFailure('The clone failed:', stderr);
}

async function getBranchArgs(
  system: CloneSystem,
  { repositoryUrl, pagePath }: CloneSource,
  context: TransferContext,
): Promise<string[]> {
  if (pagePath === null) return [];
  const args = ['ls-remote', '--heads', '--tags', '--', repositoryUrl];
  const { exitCode, stdout, stderr } = await runRemoteCommand(system, args, context);
  if (exitCode !== 0) throw createCloneError(stderr);
  const refName = findPageRef(pagePath, stdout);
  if (refName === undefined) {
    throw new UserError(
      `The repository has no branch or tag “${pagePath}”. Use ${repositoryUrl} for its default branch.`,
    );
  }
  return [`--branch=${refName}`];
}

/** Clones into `directory`, which the caller deletes after a failure. It runs no cloned code. */
export async function cloneRepository(
  system: CloneSystem,
  source: CloneSource,
  directory: string,
  context: TransferContext,
): Promise<{ hasMissingSubmodules: boolean }> {
  context.onProgress({ label: 'Connecting', fraction: null });
  const branchArgs = await getBranchArgs(system, source, context);
  const { exitCode, stderr } = await runRemoteCommand(
    system,
    [
      'clone',
      '--progress',
      '--recurse-submodules',
      ...branchArgs,
      '--',
      source.repositoryUrl,
      directory,
    ],
    context,
  );
  // git exits with 128 when the repository itself fails, and with 1 when only a submodule does.
  if (exitCode > 1) throw createCloneError(stderr);
  return { hasMissingSubmodules: exitCode === 1 };
}
