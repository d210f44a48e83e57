import { intersectionBy, trimEnd, uniq } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { formatCount } from '@/lib/formatCount';
import type { GitStatus } from '@/lib/git/status';
import { listSubmoduleChanges, type SubmoduleChange } from '@/lib/git/submoduleChanges';
import { getPath, isSubmodule, listParentPaths, type TreeChange } from '@/lib/git/treeChanges';

import { assertFreeStorage } from '../device/lowStorage';
import type { System } from '../System';
import { measureNewFiles } from './measureNewFiles';
import { readIdleStatus } from './pendingOperation';
import type { Repository } from './Repository';
import { readEmptyTreeHash, readTreeChanges } from './treeChanges';

interface CheckoutRequest {
  /** A git command that moves HEAD and rewrites files: a switch, a checkout or a merge. */
  args: readonly string[];
  targetRevision: string;
  /** The merge base. A merge rewrites only the paths that have changed since this commit. */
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
  const rewrittenPaths = new Set(fileChanges.map(getPath));
  const paths = status.changes
    .filter(({ path, kind }) => kind !== 'untracked' && rewrittenPaths.has(path))
    .map(getPath);
  if (paths.length === 0) return;
  throw new UserError(
    `That would overwrite your changes to ${describePaths(paths)}. Commit or stash them first.`,
  );
}

/**
 * A merge overwrites ignored files even with `--no-overwrite-ignore`, so they are detected here.
 */
async function listReplacedPaths(
  { runGit, getFileKind }: Repository,
  fileChanges: readonly TreeChange[],
): Promise<string[]> {
  const args = ['ls-files', '--others', '--directory', '--no-empty-directory', '-z'];
  const untrackedPaths = new Set((await runGit(args)).split('\0'));
  const newPaths = new Set(fileChanges.filter(({ oldEntry }) => oldEntry === null).map(getPath));
  // A tracked directory that becomes a file loses its untracked content.
  const replacedPaths = [...untrackedPaths]
    .map((path) => trimEnd(path, '/'))
    .filter((path) => listParentPaths(path).some((parentPath) => newPaths.has(parentPath)));
  for (const path of newPaths) {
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
  const status = await readIdleStatus(repository);
  const headRevision = status.headHash ?? (await readEmptyTreeHash(repository));
  let changes = await readTreeChanges(repository, headRevision, targetRevision);
  if (baseRevision !== undefined) {
    const incomingChanges = await readTreeChanges(repository, baseRevision, targetRevision);
    changes = intersectionBy(changes, incomingChanges, getPath);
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
