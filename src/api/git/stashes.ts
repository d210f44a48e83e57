import { basename } from 'pathe';

import { getErrorMessage, UserError } from '@/lib/errors';
import { type Commit, LOG_FORMAT, parseLog } from '@/lib/git/log';
import { type FileChange, parseNameStatus } from '@/lib/git/status';

import { readStatus } from './changes';
import { assertPathIsFree } from './discardChange';
import { readIdleStatus } from './readIdleStatus';
import type { Repository } from './Repository';

/** As many as fit in a row of the list of stashes. */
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
  const names = changes.slice(0, MAX_NAMED_FILE_COUNT).map(({ path }) => basename(path));
  const otherCount = changes.length - names.length;
  return names.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}

export async function createStash(repository: Repository, scope: 'all' | 'tracked'): Promise<void> {
  const status = await readIdleStatus(repository);
  if (status.headHash === null) throw new UserError('Make a first commit before you stash.');
  const changes = status.changes.filter(({ kind }) => scope === 'all' || kind !== 'untracked');
  for (const { path, kind } of changes) {
    if (kind === 'deleted') await assertPathIsFree(repository, path);
  }

  const scopeArgs = scope === 'all' ? ['--include-untracked'] : [];
  await repository.runGit(['stash', 'push', ...scopeArgs, `--message=${describeFiles(changes)}`]);
  // git succeeds without a stash when only submodules or nested repositories have changed.
  if ((await readStatus(repository)).stashCount === status.stashCount) {
    throw new UserError('There are no changes that Git can stash.');
  }
}

/** git applies part of a stash before it finds a file in the way, and unstages other changes. */
async function assertRestorable(repository: Repository, hash: string): Promise<void> {
  const { runGit } = repository;
  const changedPaths = new Set((await readIdleStatus(repository)).changes.map(({ path }) => path));
  const listArgs = ['--name-status', '-z', '--no-renames'];
  const stashed = parseNameStatus(
    await runGit(['stash', 'show', '--include-untracked', ...listArgs, hash]),
  );
  const staged = parseNameStatus(
    await runGit(['diff-index', '--cached', ...listArgs, 'HEAD', '--']),
  );
  const blockingChange = stashed.find(({ path }) => changedPaths.has(path)) ?? staged[0];
  if (blockingChange !== undefined) {
    throw new UserError(`Commit, stash or discard your changes to ${blockingChange.path} first.`);
  }
  for (const { path, kind } of stashed) {
    if (kind === 'added') await assertPathIsFree(repository, path);
  }
}

async function popStash({ runGit }: Repository, ref: string): Promise<void> {
  try {
    await runGit(['stash', 'pop', '--index', ref]);
  } catch (error) {
    // Nothing has changed yet. The staged part does not apply to HEAD, but the whole can be merged.
    if (!/conflicts in index/i.test(getErrorMessage(error))) throw error;
    await runGit(['stash', 'pop', ref]);
  }
}

/** Applies a stash and drops it. One that conflicts with later commits is applied and kept. */
export async function restoreStash(
  repository: Repository,
  hash: string,
): Promise<'restored' | 'conflicted'> {
  const ref = await findStashRef(repository, hash);
  await assertRestorable(repository, hash);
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
