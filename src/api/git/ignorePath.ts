import { UserError } from '@/lib/errors';
import { appendIgnoredPath } from '@/lib/git/ignorePattern';
import type { FileChange } from '@/lib/git/status';
import { decodeLossless, encodeLossless } from '@/lib/losslessText';

import { encodeRecords } from './commitIndex';
import { readIdleStatus } from './readIdleStatus';
import { type Repository, toPathspec } from './Repository';

async function assertIgnored({ runGit }: Repository, path: string): Promise<void> {
  const args = ['check-ignore', '--no-index', '--', `./${path}`];
  if ((await runGit(args, { allowsExitCodeOne: true })) !== '') return;
  throw new UserError(
    `Git would still list ${path}. A .gitignore in its folder includes it, or Git cannot read the project’s own.`,
  );
}

/** git ignores no file that is in the index. */
async function unstageNewFiles(
  repository: Repository,
  changes: readonly FileChange[],
  path: string,
): Promise<void> {
  const pathspecs = changes
    .filter(({ kind }) => kind === 'added')
    .filter((change) => (path.endsWith('/') ? change.path.startsWith(path) : change.path === path))
    .map((change) => toPathspec(change.path));
  if (pathspecs.length === 0) return;
  await repository.runGit(['rm', '--cached', '--pathspec-from-file=-', '--pathspec-file-nul'], {
    stdin: encodeRecords(pathspecs),
  });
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
