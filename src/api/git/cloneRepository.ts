import { UserError } from '@/lib/errors';
import { describeRemoteFailure } from '@/lib/git/cloneOutput';
import { type CloneSource, findPageRef } from '@/lib/git/cloneUrl';
import type { TaskContext } from '@/lib/model/cancellableTask';

import { createCommandFailure } from '../process/commandFailure';
import { downloadMissingSubmodules, type SubmoduleSystem } from './missingSubmodules';
import { runRemoteCommand } from './runRemoteCommand';

function createCloneError(exitCode: number, stderr: string): Error {
  const message = describeRemoteFailure(stderr);
  return message
    ? new UserError(message)
    : createCommandFailure('The clone failed:', { program: 'git', exitCode, output: stderr });
}

async function getBranchArgs(
  system: SubmoduleSystem,
  { repositoryUrl, pagePath }: CloneSource,
  context: TaskContext,
): Promise<string[]> {
  if (pagePath === null) return [];
  const args = ['ls-remote', '--heads', '--tags', '--', repositoryUrl];
  const command = { args, cwd: system.directories.staging };
  const { exitCode, stdout, stderr } = await runRemoteCommand(
    system.processRunner,
    command,
    context,
  );
  if (exitCode !== 0) throw createCloneError(exitCode, stderr);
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
  system: SubmoduleSystem,
  source: CloneSource,
  directory: string,
  context: TaskContext,
): Promise<void> {
  context.onProgress({ label: 'Connecting', fraction: null });
  const branchArgs = await getBranchArgs(system, source, context);
  const args = ['clone', '--progress', ...branchArgs, '--', source.repositoryUrl, directory];
  const command = { args, cwd: system.directories.staging };
  const { exitCode, stderr } = await runRemoteCommand(system.processRunner, command, context);
  if (exitCode !== 0) throw createCloneError(exitCode, stderr);
  // The project is usable without a submodule that fails, and a notice names it.
  await downloadMissingSubmodules(system, directory, context);
}
