import { UserError } from '@/lib/errors';
import { appendIgnoredPath } from '@/lib/git/ignorePattern';
import type { FileChange } from '@/lib/git/status';
import { decodeLossless, encodeLossless } from '@/lib/losslessText';

import { removeIndexEntries } from './indexEntries';
import { readIdleStatus } from './pendingOperation';
import type { Repository } from './Repository';

async function assertIgnored({ runGit }: Repository, path: string): Promise<void> {
  const args = ['check-ignore', '--no-index', '--', `./${path}`];
  if ((await runGit(args, { allowsExitCodeOne: true })) !== '') return;
  throw new UserError(
    `Git would still list ${path}. A .gitignore in its folder includes it, or Git cannot read the project’s own.`,
  );
}

/** `.gitignore` has no effect on a file that is in the index. */
async function unstageNewFiles(
  repository: Repository,
  changes: readonly FileChange[],
  path: string,
): Promise<void> {
  const stagedPaths = changes
    .filter(({ kind }) => kind === 'added')
    .map((change) => change.path)
    .filter((stagedPath) =>
      path.endsWith('/') ? stagedPath.startsWith(path) : stagedPath === path,
    );
  await removeIndexEntries(repository, stagedPaths);
}

/** Adds a new file, or a directory with a final `/`, to the root `.gitignore`. */
export async function ignorePath(repository: Repository, path: string): Promise<void> {
  const { changes } = await readIdleStatus(repository);
  const { fileSystem, directory, getFileKind } = repository;
  const ignoreFilePath = `${directory}/.gitignore`;
  const oldBytes =
    (await getFileKind('.gitignore')) === null ? null : await fileSystem.readFile(ignoreFilePath);
  const text = appendIgnoredPath(oldBytes === null ? '' : decodeLossless(oldBytes), path);
  await fileSystem.writeFileAtomically(ignoreFilePath, encodeLossless(text));
  try {
    await assertIgnored(repository, path);
    await unstageNewFiles(repository, changes, path);
  } catch (error) {
    if (oldBytes === null) await fileSystem.deletePath(ignoreFilePath);
    else await fileSystem.writeFileAtomically(ignoreFilePath, oldBytes);
    throw error;
  }
}
