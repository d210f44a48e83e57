import { compact, intersectionBy, sumBy, uniq } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { formatCount } from '@/lib/formatCount';
import type { GitStatus } from '@/lib/git/status';
import { listSubmoduleChanges, type SubmoduleChange } from '@/lib/git/submoduleChanges';
import { isSubmodule, listParentPaths, type TreeChange } from '@/lib/git/treeChanges';
import { encodeUtf8 } from '@/lib/utf8';

import type { System } from '../System';
import { readStatus } from './changes';
import { assertFreeStorage } from './freeStorage';
import { assertNoPendingOperation } from './pendingOperation';
import type { Repository } from './Repository';
import { readEmptyTreeHash, readTreeChanges } from './treeChanges';

/** The most that the file system adds to a file's size by allocating whole blocks. */
const BLOCK_SIZE_BYTES = 4096;

interface CheckoutRequest {
  /** A git command that moves HEAD and rewrites files: a switch, a checkout or a merge. */
  args: readonly string[];
  targetRevision: string;
  /** For a merge, which leaves a path alone unless it has changed since this commit. */
  baseRevision?: string;
}

export interface CheckoutPlan {
  repository: Repository;
  args: readonly string[];
  status: GitStatus;
  /** The hash of HEAD, or that of the empty tree before the first commit. */
  headRevision: string;
  /** From HEAD to the target, for the paths that the command rewrites. */
  changes: readonly TreeChange[];
  /** The submodules that move together with HEAD. */
  submoduleChanges: readonly SubmoduleChange[];
  /** Untracked or ignored paths at which the command writes its own files. */
  replacedPaths: readonly string[];
}

/** Returns "a.rs" or "a.rs and 2 other files". */
export function describePaths([firstPath = '', ...otherPaths]: readonly string[]): string {
  if (otherPaths.length === 0) return firstPath;
  return `${firstPath} and ${formatCount(otherPaths.length, 'other file')}`;
}

function assertNoChangeOverwritten(status: GitStatus, fileChanges: readonly TreeChange[]): void {
  const rewrittenPaths = new Set(fileChanges.map(({ path }) => path));
  const paths = status.changes
    .filter(({ path, kind }) => kind !== 'untracked' && rewrittenPaths.has(path))
    .map(({ path }) => path);
  if (paths.length === 0) return;
  throw new UserError(
    `That would overwrite your changes to ${describePaths(paths)}. Commit or stash them first.`,
  );
}

async function measureNewFiles(
  { runGit }: Repository,
  fileChanges: readonly TreeChange[],
): Promise<number> {
  const stdin = encodeUtf8(compact(fileChanges.map(({ newEntry }) => newEntry?.hash)).join('\n'));
  const output = await runGit(['cat-file', '--batch-check'], { stdin });
  return sumBy([...output.matchAll(/ blob (\d+)/g)], ([, size]) => Number(size) + BLOCK_SIZE_BYTES);
}

/** A merge overwrites ignored files even with `--no-overwrite-ignore`, so git cannot be asked. */
async function listReplacedPaths(
  { runGit, getFileKind }: Repository,
  fileChanges: readonly TreeChange[],
): Promise<string[]> {
  const args = ['ls-files', '--others', '--directory', '--no-empty-directory', '-z'];
  const untrackedPaths = new Set((await runGit(args)).split('\0'));
  const replacedPaths = [];
  for (const { path } of fileChanges.filter(({ oldEntry }) => oldEntry === null)) {
    const candidates = [...listParentPaths(path), path];
    if (!candidates.some((name) => untrackedPaths.has(name) || untrackedPaths.has(`${name}/`)))
      continue;
    for (const candidate of candidates) {
      const kind = await getFileKind(candidate);
      if (kind === 'directory' && candidate !== path && !untrackedPaths.has(candidate)) continue;
      if (kind !== null) replacedPaths.push(candidate);
      break;
    }
  }
  return uniq(replacedPaths);
}

/** Changes nothing. Rejects when the command would lose uncommitted changes or fill the storage. */
export async function planCheckout(
  { device }: Pick<System, 'device'>,
  repository: Repository,
  { args, targetRevision, baseRevision }: CheckoutRequest,
): Promise<CheckoutPlan> {
  const status = await readStatus(repository);
  await assertNoPendingOperation(repository, status);
  const headRevision = status.headHash ?? (await readEmptyTreeHash(repository));
  let changes = await readTreeChanges(repository, headRevision, targetRevision);
  if (baseRevision !== undefined) {
    const incomingChanges = await readTreeChanges(repository, baseRevision, targetRevision);
    changes = intersectionBy(changes, incomingChanges, ({ path }) => path);
  }
  const fileChanges = changes.filter(
    ({ oldEntry, newEntry }) => !isSubmodule(newEntry ?? oldEntry),
  );
  assertNoChangeOverwritten(status, fileChanges);
  await assertFreeStorage(device, await measureNewFiles(repository, fileChanges));
  return {
    repository,
    args,
    status,
    headRevision,
    changes,
    submoduleChanges: listSubmoduleChanges(changes),
    replacedPaths: await listReplacedPaths(repository, fileChanges),
  };
}
