import { createStagingPath } from '@/lib/appDirectories';

import type { System } from '../System';

type StagingSystem = Pick<System, 'directories' | 'fileSystem'>;

/** Runs `task` with a new empty directory, and deletes whatever remains of it afterwards. */
export async function runInStagingDirectory<Result>(
  { directories, fileSystem }: StagingSystem,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = createStagingPath(directories);
  await fileSystem.createDirectory(directory);
  try {
    return await task(directory);
  } finally {
    await fileSystem.deletePath(directory);
  }
}

/** Lists the staging paths left by a previous app process. Call it before any operation starts. */
export async function listStagingPaths({
  directories,
  fileSystem,
}: StagingSystem): Promise<string[]> {
  const entries = await fileSystem.listDirectory(directories.staging);
  return entries.map((entry) => `${directories.staging}/${entry.name}`);
}
