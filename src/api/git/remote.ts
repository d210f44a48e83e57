import { UserError } from '@/lib/errors';
import { describeRemoteFailure } from '@/lib/git/cloneOutput';
import { listSubsections, parseConfig } from '@/lib/git/config';
import type { TaskContext } from '@/lib/model/cancellableTask';

import { assertFreeStorage } from '../device/lowStorage';
import { createCommandFailure } from '../process/commandFailure';
import type { System } from '../System';
import { hasCommit } from './history';
import { countDivergence, type Divergence } from './planMerge';
import type { Repository } from './Repository';
import { runRemoteCommand } from './runRemoteCommand';

/** The same restriction as for a clone: HTTPS, and no user name or token. */
const PUBLIC_URL_PATTERN = /^https:\/\/[^/@]+\//i;

export interface Remote {
  name: string;
  url: string;
  /** The remote's counterpart of the current branch, as of the last fetch. */
  upstream: (Divergence & { ref: string }) | null;
}

/** Returns the remote of a branch, or else the repository's main one. It uses no network. */
export async function readRemote(
  repository: Repository,
  branchName: string | null,
): Promise<Remote | null> {
  const config = parseConfig(await repository.runGit(['config', '-z', '--list']));
  const names = listSubsections(config, 'remote', 'url');
  const trackedName = config.get(`branch.${branchName ?? ''}.remote`) ?? '';
  const name = [trackedName, 'origin', ...names].find((candidate) => names.includes(candidate));
  if (name === undefined) return null;
  const remote = { name, url: config.get(`remote.${name}.url`) ?? '', upstream: null };
  if (branchName === null) return remote;

  const trackedRef = name === trackedName ? config.get(`branch.${branchName}.merge`) : undefined;
  const ref = `refs/remotes/${name}/${trackedRef?.replace('refs/heads/', '') ?? branchName}`;
  if (!(await hasCommit(repository, ref))) return remote;
  return { ...remote, upstream: { ref, ...(await countDivergence(repository, ref)) } };
}

/** Updates the remote-tracking branches. It changes neither HEAD, the index nor any file. */
export async function fetchRemote(
  { device, processRunner }: Pick<System, 'device' | 'processRunner'>,
  { directory }: Repository,
  { name, url }: Remote,
  context: TaskContext,
): Promise<void> {
  if (!PUBLIC_URL_PATTERN.test(url)) {
    throw new UserError(`${name} is not a public HTTPS address. Run git pull in the terminal.`);
  }
  if (!(await device.isOnline())) {
    throw new UserError('You are offline. Connect to the internet and try again.');
  }
  await assertFreeStorage(device);
  context.onProgress({ label: 'Connecting', fraction: null });
  const args = ['fetch', '--progress', '--prune', '--no-recurse-submodules', '--', name];
  const { exitCode, stderr } = await runRemoteCommand(
    processRunner,
    { args, cwd: directory },
    context,
  );
  if (exitCode === 0) return;
  const message = describeRemoteFailure(stderr, 'updated');
  throw message
    ? new UserError(message)
    : createCommandFailure('The download failed:', { program: 'git', exitCode, output: stderr });
}
