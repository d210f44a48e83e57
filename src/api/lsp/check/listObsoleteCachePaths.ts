import type { System } from '../../System';

/** Earlier releases checked a copy of each project, and left it and its build output behind. */
const OBSOLETE_DIRECTORY_NAMES = ['shadow', 'check-target'];

/** The paths need not exist. */
export async function listObsoleteCachePaths({
  directories,
  fileSystem,
}: System): Promise<string[]> {
  if ((await fileSystem.getFileInfo(directories.projectCache)) === null) return [];
  const entries = await fileSystem.listDirectory(directories.projectCache);
  return entries
    .filter(({ kind }) => kind === 'directory')
    .flatMap((entry) =>
      OBSOLETE_DIRECTORY_NAMES.map((name) => `${directories.projectCache}/${entry.name}/${name}`),
    );
}
