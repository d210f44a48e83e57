import { listOptionalDirectory } from '../../files/listOptionalDirectory';
import type { System } from '../../System';

/** Earlier releases left a copy of each project, and build output with unshared dependencies. */
const OBSOLETE_DIRECTORY_NAMES = ['shadow', 'check-target', 'check/target', 'server-target'];

/** The paths need not exist. */
export async function listObsoleteCachePaths({
  directories,
  fileSystem,
}: System): Promise<string[]> {
  const entries = await listOptionalDirectory(fileSystem, directories.projectCache);
  return entries
    .filter(({ kind }) => kind === 'directory')
    .flatMap((entry) =>
      OBSOLETE_DIRECTORY_NAMES.map((name) => `${directories.projectCache}/${entry.name}/${name}`),
    );
}
