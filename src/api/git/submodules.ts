import { UserError } from '@/lib/errors';
import { describeRemoteFailure } from '@/lib/git/cloneOutput';
import { parseSubmoduleChanges, type SubmoduleChange } from '@/lib/git/submoduleChanges';
import type { TransferContext } from '@/lib/model/transfer';

import { createCommandFailure } from '../process/commandFailure';
import type { System } from '../System';
import { readBranches, switchBranch } from './branches';
import { readStatus } from './changes';
import { hasCommit } from './history';
import { openSubmodule, type Repository, toPathspec } from './Repository';
import { runRemoteCommand } from './runRemoteCommand';

type DownloadSystem = Pick<System, 'device' | 'processRunner'>;

export interface BranchSwitch {
  repository: Repository;
  branchName: string;
  submoduleChanges: readonly SubmoduleChange[];
}

interface SubmoduleCheckout {
  submodule: Repository;
  /** Relative to the repository that holds the submodule. */
  path: string;
  /** The branch or commit to return to when the switch fails. */
  previousRevision: string;
  newHash: string;
}

async function readSubmoduleChanges(
  { runGit }: Repository,
  oldRevision: string,
  newRevision: string,
): Promise<SubmoduleChange[]> {
  const args = ['diff-tree', '-r', '-z', '--ignore-submodules=none', oldRevision, newRevision];
  return parseSubmoduleChanges(await runGit([...args, '--']));
}

export async function planBranchSwitch(
  repository: Repository,
  branchName: string,
): Promise<BranchSwitch> {
  const { headHash } = await readStatus(repository);
  const branch = (await readBranches(repository)).find(({ name }) => name === branchName);
  const ref = `refs/${branch?.isRemote ? 'remotes/origin' : 'heads'}/${branchName}`;
  const submoduleChanges =
    headHash === null ? [] : await readSubmoduleChanges(repository, headHash, ref);
  return { repository, branchName, submoduleChanges };
}

async function runDownload(
  { device, processRunner }: DownloadSystem,
  { path, ...command }: { path: string; args: readonly string[]; cwd: string },
  context: TransferContext,
): Promise<void> {
  context.onProgress({ label: `Updating ${path}`, fraction: null });
  const { exitCode, stderr } = await runRemoteCommand(processRunner, command, context);
  if (exitCode === 0) return;
  if (!(await device.isOnline())) {
    throw new UserError(`Connect to the internet to download the submodule “${path}”.`);
  }
  const summary = `The submodule “${path}” could not be downloaded.`;
  throw createCommandFailure(summary, describeRemoteFailure(stderr) ?? stderr);
}

/** Fetches the branches first, because not every server accepts a request for one commit. */
async function fetchMissingCommit(
  system: DownloadSystem,
  { submodule, path, newHash }: SubmoduleCheckout,
  context: TransferContext,
): Promise<void> {
  for (const sourceArgs of [['origin'], ['origin', newHash]]) {
    if (await hasCommit(submodule, newHash)) return;
    const args = ['fetch', '--progress', '--no-recurse-submodules', ...sourceArgs];
    await runDownload(system, { path, args, cwd: submodule.directory }, context);
  }
}

/** Checks and fetches the cloned submodules among `changes`, and theirs. It changes no file. */
async function prepareCheckouts(
  system: DownloadSystem,
  repository: Repository,
  changes: readonly SubmoduleChange[],
  context: TransferContext,
): Promise<SubmoduleCheckout[]> {
  const checkouts = [];
  for (const { path, oldHash, newHash } of changes) {
    const submodule = openSubmodule(repository, path);
    if (!(await submodule.isInitialized())) continue;
    const { branchName, headHash, changes: fileChanges } = await readStatus(submodule);
    if (headHash === null || headHash === newHash) continue;
    if (fileChanges.length > 0 || (oldHash !== null && headHash !== oldHash)) {
      throw new UserError(
        `The submodule “${path}” has changes. Commit or discard them in the terminal first.`,
      );
    }
    const checkout = { submodule, path, previousRevision: branchName ?? headHash, newHash };
    await fetchMissingCommit(system, checkout, context);
    const nestedChanges = await readSubmoduleChanges(submodule, headHash, newHash);
    checkouts.push(checkout);
    checkouts.push(...(await prepareCheckouts(system, submodule, nestedChanges, context)));
  }
  return checkouts;
}

async function checkOutRevision(
  { submodule, path }: SubmoduleCheckout,
  revision: string,
): Promise<void> {
  const args = ['checkout', '--no-overwrite-ignore', '--no-recurse-submodules', revision, '--'];
  await submodule.runGit(args, { failureSummary: `The submodule “${path}” could not be updated.` });
}

/**
 * Switches the branch and its cloned submodules together, or changes neither.
 * `git switch --recurse-submodules` is not used because it discards uncommitted work in a
 * submodule, and does not fetch.
 */
export async function switchWithSubmodules(
  system: DownloadSystem,
  { repository, branchName, submoduleChanges }: BranchSwitch,
  context: TransferContext,
): Promise<void> {
  const checkouts = await prepareCheckouts(system, repository, submoduleChanges, context);
  try {
    for (const checkout of checkouts) await checkOutRevision(checkout, checkout.newHash);
    await switchBranch(repository, branchName);
  } catch (error) {
    for (const checkout of checkouts) await checkOutRevision(checkout, checkout.previousRevision);
    throw error;
  }
}

/** Runs after the switch, since git reads the URLs from the checked-out `.gitmodules`. */
export async function cloneMissingSubmodules(
  system: DownloadSystem,
  { repository, submoduleChanges }: BranchSwitch,
  context: TransferContext,
): Promise<void> {
  const updateArgs = ['submodule', 'update', '--init', '--recursive', '--progress', '--'];
  for (const { path } of submoduleChanges) {
    const args = [...updateArgs, toPathspec(path)];
    await runDownload(system, { path, args, cwd: repository.directory }, context);
  }
}
