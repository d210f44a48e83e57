import { UserError } from '@/lib/errors';
import type { ChangeKind, FileChange, GitStatus } from '@/lib/git/status';

import { readStatus } from './changes';
import { readIdleStatus } from './pendingOperation';
import { type Repository, toPathspec } from './Repository';

function getDiscardArgs(kind: ChangeKind): string[] {
  if (kind === 'untracked') return ['clean', '--force'];
  if (kind === 'added') return ['rm', '--force'];
  return ['restore', '--source=HEAD', '--staged', '--worktree'];
}

function findChangeKind({ changes }: GitStatus, path: string): ChangeKind | null {
  return changes.find((change) => change.path === path)?.kind ?? null;
}

/** To restore a deleted file, git deletes any entry that now has its path or a parent's path. */
export async function assertPathIsFree({ getFileKind }: Repository, path: string): Promise<void> {
  const segments = path.split('/');
  for (let depth = 1; depth <= segments.length; depth++) {
    const prefix = segments.slice(0, depth).join('/');
    const kind = await getFileKind(prefix);
    if (kind === null) return;
    if (kind !== 'directory' || prefix === path) {
      throw new UserError(`Another ${prefix} is in the way. Rename or delete it first.`);
    }
  }
}

/** Returns the file to its state in HEAD, which deletes a new file. */
export async function discardChange(
  repository: Repository,
  { path, kind }: FileChange,
): Promise<void> {
  if (findChangeKind(await readIdleStatus(repository), path) !== kind) {
    throw new UserError(`${path} has changed since you opened it. Go back and check it again.`);
  }
  if (kind === 'deleted') await assertPathIsFree(repository, path);

  await repository.runGit([...getDiscardArgs(kind), '--', toPathspec(path)]);

  // git succeeds without changing a submodule or a nested repository.
  if (findChangeKind(await readStatus(repository), path) !== null) {
    throw new UserError(`Git still reports ${path} as changed. Check it in the terminal.`);
  }
}
