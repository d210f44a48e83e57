import { UserError } from '@/lib/errors';
import { describeRemoteFailure } from '@/lib/git/cloneOutput';
import { type CloneSource, findPageRef } from '@/lib/git/cloneUrl';
import type { TransferContext } from '@/lib/model/transfer';

import { createCommandFailure } from '../process/commandFailure';
import type { System } from '../System';
import { runRemoteCommand } from './runRemoteCommand';

type CloneSystem = Pick<System, 'directories' | 'processRunner'>;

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
  const command = { args, cwd: system.directories.staging };
  const { exitCode, stdout, stderr } = await runRemoteCommand(
    system.processRunner,
    command,
    context,
  );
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
  const optionArgs = ['--progress', '--recurse-submodules', ...branchArgs];
  const args = ['clone', ...optionArgs, '--', source.repositoryUrl, directory];
  const command = { args, cwd: system.directories.staging };
  const { exitCode, stderr } = await runRemoteCommand(system.processRunner, command, context);
  // git exits with 128 when the repository itself fails, and with 1 when only a submodule does.
  if (exitCode > 1) throw createCloneError(stderr);
  return { hasMissingSubmodules: exitCode === 1 };
}
