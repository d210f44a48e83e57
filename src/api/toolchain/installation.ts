import type { ToolchainBundle } from '@/services/ToolchainService';

import { hasPath } from '../files/hasPath';
import type { System } from '../System';
import { unpackArchive, type UnpackOptions } from './unpackArchive';

type InstallationSystem = Pick<System, 'device' | 'fileSystem' | 'toolchain'>;

/**
 * An empty marker file. Its name identifies the installed archives, and it exists once the test
 * program has passed.
 */
function getMarkerPath({ rootDirectory, manifest }: ToolchainBundle): string {
  const { main, buildTools } = manifest.archives;
  return `${rootDirectory}/.installed-${main.sha256}-${buildTools.sha256}`;
}

/**
 * Extraction and deletion happen only in this directory, so the root directory is either complete
 * or absent.
 */
function getPartialDirectory({ rootDirectory }: ToolchainBundle): string {
  return `${rootDirectory}.partial`;
}

export async function isToolchainInstalled(
  { fileSystem }: InstallationSystem,
  bundle: ToolchainBundle,
): Promise<boolean> {
  return hasPath(fileSystem, getMarkerPath(bundle));
}

export function markToolchainInstalled(
  { fileSystem }: InstallationSystem,
  bundle: ToolchainBundle,
): Promise<void> {
  return fileSystem.writeFileAtomically(getMarkerPath(bundle), new Uint8Array());
}

/** Also removes what an interrupted extraction or removal left. */
export async function removeToolchain(
  { fileSystem }: InstallationSystem,
  bundle: ToolchainBundle,
): Promise<void> {
  const partialDirectory = getPartialDirectory(bundle);
  await fileSystem.deletePath(partialDirectory);
  if (!(await hasPath(fileSystem, bundle.rootDirectory))) return;
  await fileSystem.movePath(bundle.rootDirectory, partialDirectory);
  await fileSystem.deletePath(partialDirectory);
}

/** Creates the root directory, which must not exist. A failure leaves no file behind. */
export async function extractToolchain(
  system: InstallationSystem,
  bundle: ToolchainBundle,
  options: UnpackOptions,
): Promise<void> {
  const { fileSystem } = system;
  const outputDirectory = getPartialDirectory(bundle);
  try {
    await unpackArchive(system, bundle, { ...options, name: 'main', outputDirectory });
    await fileSystem.movePath(outputDirectory, bundle.rootDirectory);
  } catch (error) {
    await fileSystem.deletePath(outputDirectory);
    throw error;
  }
}

/** The toolchain's `/tmp` is ordinary storage, which no reboot empties. */
export async function emptyTemporaryDirectory(
  { fileSystem }: InstallationSystem,
  { rootDirectory }: ToolchainBundle,
): Promise<void> {
  const directory = `${rootDirectory}/tmp`;
  await fileSystem.createDirectory(directory);
  for (const { name } of await fileSystem.listDirectory(directory)) {
    await fileSystem.deletePath(`${directory}/${name}`);
  }
}
