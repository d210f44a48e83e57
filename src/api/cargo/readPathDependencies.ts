import { difference } from 'es-toolkit';

import { listLocalPackageNames } from '@/lib/cargo/lockFile';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import type { FileSystemService } from '@/services/FileSystemService';

import { readOptionalText } from '../files/readOptionalText';

/** Names the local packages that are not members. Call it after cargo has resolved the project. */
export async function readPathDependencies(
  fileSystem: FileSystemService,
  projectDirectory: string,
  workspace: CargoWorkspace,
): Promise<string[]> {
  const lockText = await readOptionalText(fileSystem, `${projectDirectory}/Cargo.lock`);
  const memberNames = workspace.packages.map(({ name }) => name);
  return difference(listLocalPackageNames(lockText ?? ''), memberNames);
}
