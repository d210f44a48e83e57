import { createId } from '@/lib/createId';

import type { System } from '../System';

/**
 * Returns a path for a temporary file to share. The receiving app can read it at any time, so it is
 * deleted only by the next call or an app restart.
 */
export async function createSharedFilePath(
  { directories, fileSystem }: Pick<System, 'directories' | 'fileSystem'>,
  fileName: string,
): Promise<string> {
  const sharedDirectory = `${directories.staging}/shared`;
  // A new URI each time, so that an earlier receiver's permission does not cover this file.
  const directory = `${sharedDirectory}/${createId()}`;
  await fileSystem.deletePath(sharedDirectory);
  await fileSystem.createDirectory(directory);
  return `${directory}/${fileName}`;
}
