import { hasErrorCode, UserError } from '@/lib/errors';
import { formatBytes } from '@/lib/formatBytes';
import type { ToolchainBundle } from '@/services/ToolchainService';

import type { System } from '../System';

type InstallationSystem = Pick<System, 'device' | 'fileSystem' | 'toolchain'>;

/** An empty file whose name says which archive the directory holds, and that it passed the test. */
function getMarkerPath({ rootDirectory, manifest }: ToolchainBundle): string {
  return `${rootDirectory}/.installed-${manifest.archive.sha256}`;
}

/** A tree is written and deleted only here, so the root directory is always whole or absent. */
function getPartialDirectory({ rootDirectory }: ToolchainBundle): string {
  return `${rootDirectory}.partial`;
}

export async function isToolchainInstalled(
  { fileSystem }: InstallationSystem,
  bundle: ToolchainBundle,
): Promise<boolean> {
  return (await fileSystem.getFileInfo(getMarkerPath(bundle))) !== null;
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
  if ((await fileSystem.getFileInfo(bundle.rootDirectory)) === null) return;
  await fileSystem.movePath(bundle.rootDirectory, partialDirectory);
  await fileSystem.deletePath(partialDirectory);
}

async function assertFreeStorage(
  { device }: InstallationSystem,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await device.getFreeStorageBytes();
  if (freeBytes < requiredBytes) {
    throw new UserError(
      `The Rust tools need ${formatBytes(requiredBytes)}, but only ${formatBytes(freeBytes)} is free. Free some space and try again.`,
    );
  }
}

/** Creates the root directory, which must not exist. A failure leaves no file behind. */
export async function extractToolchain(
  system: InstallationSystem,
  bundle: ToolchainBundle,
  options: { abortSignal: AbortSignal; onProgress: (fraction: number) => void },
): Promise<void> {
  const { fileSystem, toolchain } = system;
  const partialDirectory = getPartialDirectory(bundle);
  await assertFreeStorage(system, bundle.manifest.archive.unpackedSizeBytes);

  const unsubscribe = toolchain.onExtractionProgress(options.onProgress);
  const cancelExtraction = (): void => toolchain.cancelExtraction();
  options.abortSignal.addEventListener('abort', cancelExtraction);
  try {
    await toolchain.extractArchive(partialDirectory);
    await fileSystem.movePath(partialDirectory, bundle.rootDirectory);
  } catch (error) {
    await fileSystem.deletePath(partialDirectory);
    if (!hasErrorCode(error, 'EBADMSG')) throw error;
    throw new UserError(
      'This copy of Peacrab is damaged. Download it again and install it over this one.',
      { cause: error },
    );
  } finally {
    options.abortSignal.removeEventListener('abort', cancelExtraction);
    unsubscribe();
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
