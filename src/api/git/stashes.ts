import { intersectionBy } from 'es-toolkit';

import { getErrorMessage, UserError } from '@/lib/errors';
import { type Commit, LOG_FORMAT, parseLog } from '@/lib/git/log';
import type { FileChange } from '@/lib/git/status';
import { getPath, type TreeChange } from '@/lib/git/treeChanges';
import { getBaseName } from '@/lib/paths';

import { assertFreeStorage } from '../device/lowStorage';
import type { System } from '../System';
import { readStatus } from './changes';
import { assertPathIsFree } from './discardChange';
import { hasCommit } from './history';
import { measureNewFiles } from './measureNewFiles';
import { readIdleStatus } from './pendingOperation';
import type { Repository } from './Repository';
import { readEmptyTreeHash, readIndexChanges, readTreeChanges } from './treeChanges';

/** The number of file names that fit in a row of the stash list. */
const MAX_NAMED_FILE_COUNT = 3;

/** Newest first. */
export async function readStashes({ runGit }: Repository): Promise<Commit[]> {
  return parseLog(await runGit(['stash', 'list', '-z', `--format=${LOG_FORMAT}`]));
}

/** A stash's number changes with each one that is added or dropped, so its hash identifies it. */
async function findStashRef(repository: Repository, hash: string): Promise<string> {
  const index = (await readStashes(repository)).findIndex((stash) => stash.hash === hash);
  if (index === -1) throw new UserError('That stash no longer exists.');
  return `stash@{${index}}`;
}

function describeFiles(changes: readonly FileChange[]): string {
  const names = changes.slice(0, MAX_NAMED_FILE_COUNT).map(({ path }) => getBaseName(path));
  const otherCount = changes.length - names.length;
  return names.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}

export async function createStash(
  { device }: Pick<System, 'device'>,
  repository: Repository,
  scope: 'all' | 'tracked',
): Promise<void> {
  const status = await readIdleStatus(repository);
  if (status.headHash === null) throw new UserError('Make a first commit before you stash.');
  const changes = status.changes.filter(({ kind }) => scope === 'all' || kind !== 'untracked');
  for (const { path, kind } of changes) {
    if (kind === 'deleted') await assertPathIsFree(repository, path);
  }
  await assertFreeStorage(device);

  const scopeArgs = scope === 'all' ? ['--include-untracked'] : [];
  await repository.runGit(['stash', 'push', ...scopeArgs, `--message=${describeFiles(changes)}`]);
  // git succeeds without a stash when only submodules or nested repositories have changed.
  if ((await readStatus(repository)).stashCount === status.stashCount) {
    throw new UserError('There are no changes that Git can stash.');
  }
}

/** A stash holds its untracked files in a third parent. */
export async function readUntrackedChanges(
  repository: Repository,
  hash: string,
): Promise<TreeChange[]> {
  const untrackedCommit = `${hash}^3`;
  if (!(await hasCommit(repository, untrackedCommit))) return [];
  return readTreeChanges(repository, await readEmptyTreeHash(repository), untrackedCommit);
}

/**
 * git applies part of a stash before it detects a path collision, overwrites an ignored file, and
 * unstages other changes.
 */
async function assertRestorable(
  { device }: Pick<System, 'device'>,
  repository: Repository,
  hash: string,
): Promise<void> {
  const { changes } = await readIdleStatus(repository);
  const stashedChanges = [
    ...(await readTreeChanges(repository, `${hash}^`, hash)),
    ...(await readUntrackedChanges(repository, hash)),
  ];
  const [blockingChange] = [
    ...intersectionBy(stashedChanges, changes, getPath),
    ...(await readIndexChanges(repository, 'HEAD')),
  ];
  if (blockingChange !== undefined) {
    throw new UserError(`Commit, stash or discard your changes to ${blockingChange.path} first.`);
  }
  const subsequentChanges = await readTreeChanges(repository, `${hash}^`, 'HEAD');
  const deletedPaths = new Set(subsequentChanges.filter(({ newEntry }) => !newEntry).map(getPath));
  for (const { path, oldEntry, newEntry } of stashedChanges) {
    if (newEntry && (!oldEntry || deletedPaths.has(path))) await assertPathIsFree(repository, path);
  }
  await assertFreeStorage(device, await measureNewFiles(repository, stashedChanges));
}

async function popStash({ runGit }: Repository, ref: string): Promise<void> {
  try {
    await runGit(['stash', 'pop', '--index', ref]);
  } catch (error) {
    // Nothing has changed yet. The stash's index does not apply to HEAD, but its working tree
    // changes can be merged.
    if (!/conflicts in index/i.test(getErrorMessage(error))) throw error;
    await runGit(['stash', 'pop', ref]);
  }
}

/** Applies a stash and drops it. One that conflicts with later commits is applied and kept. */
export async function restoreStash(
  system: Pick<System, 'device'>,
  repository: Repository,
  hash: string,
): Promise<'restored' | 'conflicted'> {
  const ref = await findStashRef(repository, hash);
  await assertRestorable(system, repository, hash);
  try {
    await popStash(repository, ref);
    return 'restored';
  } catch (error) {
    const { changes } = await readStatus(repository);
    if (changes.some(({ kind }) => kind === 'conflicted')) return 'conflicted';
    throw error;
  }
}

export async function deleteStash(repository: Repository, hash: string): Promise<void> {
  await repository.runGit(['stash', 'drop', await findStashRef(repository, hash)]);
}
