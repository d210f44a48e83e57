import { zip } from 'es-toolkit';

import { getParentDirectory } from '@/lib/paths';
import { describeProcessExit } from '@/lib/processExit';
import type { FileSystemService } from '@/services/FileSystemService';
import type { Environment } from '@/services/ProcessService';

import type { System } from '../../System';

/** The suffixes and the variables must match toolchain/runtime/overlay/overlay.c. */
export const OVERLAY_TEXT_SUFFIX = '.overlay-text';
const TOMBSTONE_SUFFIX = '.overlay-tombstone';

interface OverlayRequest {
  /** A file's entry is this directory, then the file's canonical path, then a suffix. */
  overlayDirectory: string;
  projectDirectory: string;
  /** The content that replaces each file, by absolute path. */
  bytesByPath: ReadonlyMap<string, Uint8Array>;
  /** Makes every other change to the project's files fail with `EROFS`. */
  isProjectReadOnly: boolean;
  /** A key of `bytesByPath` whose entry gets a new mtime even if its content is unchanged. */
  touchedPath?: string;
}

async function resolveSymlinks(system: System, paths: string[]): Promise<string[]> {
  const { exitCode, stdout, stderr } = await system.processRunner.runCommand({
    program: 'realpath',
    args: ['--canonicalize-missing', '--zero', '--', ...paths],
    cwd: system.directories.data,
  });
  if (exitCode !== 0) throw new Error(describeProcessExit('realpath', exitCode, stderr));
  return stdout.split('\0').slice(0, -1);
}

async function listTextEntries(
  fileSystem: FileSystemService,
  directory: string,
): Promise<string[]> {
  const entries = await fileSystem.listDirectory(directory);
  const pathLists = await Promise.all(
    entries.map(async ({ name, kind }) => {
      if (kind === 'directory') return listTextEntries(fileSystem, `${directory}/${name}`);
      return name.endsWith(OVERLAY_TEXT_SUFFIX) ? [`${directory}/${name}`] : [];
    }),
  );
  return pathLists.flat();
}

/** The file on disk is older than its entry, so only the tombstone makes cargo compile it again. */
async function removeEntry(fileSystem: FileSystemService, entryPath: string): Promise<void> {
  const tombstonePath = entryPath.slice(0, -OVERLAY_TEXT_SUFFIX.length) + TOMBSTONE_SUFFIX;
  await fileSystem.writeFileAtomically(tombstonePath, new Uint8Array());
  await fileSystem.deletePath(entryPath);
}

/** An unchanged entry keeps its mtime, so that cargo does not compile it again. */
async function writeEntry(
  fileSystem: FileSystemService,
  entryPath: string,
  bytes: Uint8Array,
): Promise<void> {
  if ((await fileSystem.getFileInfo(entryPath))?.sizeBytes === bytes.length) {
    const oldBytes = await fileSystem.readFile(entryPath);
    if (oldBytes.every((byte, index) => byte === bytes[index])) return;
  }
  await fileSystem.createDirectory(getParentDirectory(entryPath));
  await fileSystem.writeFileAtomically(entryPath, bytes);
}

/**
 * Makes the overlay hold exactly `bytesByPath`, whatever it held before. Resolves to the variables
 * with which a process reads and writes those entries in place of their files.
 */
export async function writeOverlay(system: System, request: OverlayRequest): Promise<Environment> {
  const { fileSystem, toolchain } = system;
  const { overlayDirectory, projectDirectory, bytesByPath, isProjectReadOnly } = request;
  const [canonicalProjectDirectory = projectDirectory, ...canonicalPaths] = await resolveSymlinks(
    system,
    [projectDirectory, ...bytesByPath.keys()],
  );
  const entryPaths = canonicalPaths.map((path) => overlayDirectory + path + OVERLAY_TEXT_SUFFIX);
  const entries = new Map(zip(entryPaths, [...bytesByPath.values()]));
  const touchedEntryPath =
    entryPaths[[...bytesByPath.keys()].findIndex((path) => path === request.touchedPath)];

  await fileSystem.createDirectory(overlayDirectory);
  for (const entryPath of await listTextEntries(fileSystem, overlayDirectory)) {
    const isKept = entries.has(entryPath) && entryPath !== touchedEntryPath;
    if (!isKept) await removeEntry(fileSystem, entryPath);
  }
  for (const [entryPath, bytes] of entries) await writeEntry(fileSystem, entryPath, bytes);

  return {
    LD_PRELOAD: (await toolchain.getLayout()).overlayLibrary,
    PEACRAB_OVERLAY_DIRECTORY: overlayDirectory,
    PEACRAB_OVERLAY_PROJECT: canonicalProjectDirectory,
    ...(isProjectReadOnly && { PEACRAB_OVERLAY_READ_ONLY: '1' }),
  };
}
