import { chunk, filterAsync, noop, uniq } from 'es-toolkit';

import { isSubmodule, listParentPaths } from '@/lib/git/treeChanges';

import { type PathEntry, runOnRecords, writeIndexEntries } from './indexEntries';
import { type Repository, toPathspec } from './Repository';

/** Keeps a command line far below the kernel's limit. */
export const MAX_PATH_ARG_COUNT = 200;

/** Writes nothing, so it also works on a full disk. */
async function deleteFiles(repository: Repository, paths: readonly string[]): Promise<void> {
  const { directory, fileSystem, getFileKind, runGit } = repository;
  // A pathspec that names a directory would match the user's files in it.
  const filePaths = await filterAsync(
    paths,
    async (path) => (await getFileKind(path)) !== 'directory',
  );
  // Without an index, every file is untracked.
  const env = { GIT_INDEX_FILE: '' };
  for (const pathspecs of chunk(filePaths.map(toPathspec), MAX_PATH_ARG_COUNT)) {
    await runGit(['clean', '-x', '--force', '--', ...pathspecs], { env });
  }
  for (const parentPath of uniq(filePaths.flatMap(listParentPaths)).sort().reverse()) {
    const children = await fileSystem.listDirectory(`${directory}/${parentPath}`).catch(noop);
    if (children?.length === 0) await fileSystem.deletePath(`${directory}/${parentPath}`);
  }
}

/** Sets paths in the index and in the working tree. A submodule's directory stays as it is. */
export async function restoreEntries(
  repository: Repository,
  entries: readonly PathEntry[],
): Promise<void> {
  await deleteFiles(
    repository,
    entries.map(({ path }) => path),
  );
  await writeIndexEntries(repository, entries);
  const paths = entries
    .filter(({ entry }) => entry !== null && !isSubmodule(entry))
    .map(({ path }) => path);
  await runOnRecords(repository, ['checkout-index', '--force', '--index', '-z', '--stdin'], paths);
}
