import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import type { ProjectKind } from '@/lib/model/project';
import { getParentDirectory, resolvePath } from '@/lib/paths';
import type { FileSystemService } from '@/services/FileSystemService';

import { hasPath } from '../files/hasPath';
import { readOptionalText } from '../files/readOptionalText';

/** A cloned manifest can be of any size, and it is parsed on the JavaScript thread. */
const MAX_MANIFEST_BYTES = 1024 * 1024;

const GUI_CRATE_NAMES = ['android-activity', 'eframe', 'iced', 'macroquad', 'slint', 'winit'];

/** A virtual workspace has the first of these kinds that one of its members has. */
const KINDS_BY_PRIORITY = ['gui', 'bin', 'lib'] as const;

const dependenciesSchema = z.record(z.string(), z.unknown()).default({});

const manifestSchema = z.object({
  bin: z.array(z.unknown()).default([]),
  dependencies: dependenciesSchema,
  target: z.record(z.string(), z.object({ dependencies: dependenciesSchema })).default({}),
  workspace: z.object({ members: z.array(z.string()).default([]) }).optional(),
});

type Manifest = z.infer<typeof manifestSchema>;

/** Resolves to null for a missing or invalid manifest, which cargo reports when it first runs. */
async function readManifest(
  fileSystem: FileSystemService,
  directory: string,
): Promise<Manifest | null> {
  const path = resolvePath(directory, CARGO_MANIFEST_NAME);
  try {
    const text = await readOptionalText(fileSystem, path, MAX_MANIFEST_BYTES);
    return text === null ? null : manifestSchema.parse(parseToml(text));
  } catch {
    return null;
  }
}

export async function hasWorkspaceTable(
  fileSystem: FileSystemService,
  directory: string,
): Promise<boolean> {
  return (await readManifest(fileSystem, directory))?.workspace !== undefined;
}

/** Resolves to null when `directory` holds no package, as in a virtual workspace's root. */
async function detectPackageKind(
  fileSystem: FileSystemService,
  directory: string,
): Promise<ProjectKind | null> {
  const manifest = await readManifest(fileSystem, directory);
  if (manifest === null) return null;

  const dependencyNames = [manifest, ...Object.values(manifest.target)].flatMap((table) =>
    Object.keys(table.dependencies),
  );
  if (dependencyNames.some((name) => GUI_CRATE_NAMES.includes(name))) return 'gui';

  const hasPackagePath = (path: string): Promise<boolean> =>
    hasPath(fileSystem, resolvePath(directory, path));
  if (
    manifest.bin.length > 0 ||
    (await hasPackagePath('src/main.rs')) ||
    (await hasPackagePath('src/bin'))
  ) {
    return 'bin';
  }
  return (await hasPackagePath('src/lib.rs')) ? 'lib' : null;
}

/** Expands a `*` in the last segment, which is how workspaces list their members. */
async function expandMemberPattern(
  fileSystem: FileSystemService,
  pattern: string,
): Promise<string[]> {
  if (!pattern.endsWith('*')) return [pattern];
  const parentDirectory = getParentDirectory(pattern);
  if ((await fileSystem.getFileInfo(parentDirectory))?.kind !== 'directory') return [];
  const entries = await fileSystem.listDirectory(parentDirectory);
  return entries
    .map((entry) => resolvePath(parentDirectory, entry.name))
    .filter((path) => path.startsWith(pattern.slice(0, -1)));
}

/**
 * Resolves to null when no manifest describes a package. It runs no tool, so it is safe in a
 * project that is not trusted.
 */
export async function detectProjectKind(
  fileSystem: FileSystemService,
  directory: string,
): Promise<ProjectKind | null> {
  const rootKind = await detectPackageKind(fileSystem, directory);
  if (rootKind !== null) return rootKind;

  const memberPatterns = (await readManifest(fileSystem, directory))?.workspace?.members ?? [];
  const memberDirectories = await Promise.all(
    memberPatterns.map((pattern) =>
      expandMemberPattern(fileSystem, resolvePath(directory, pattern)),
    ),
  );
  const memberKinds = await Promise.all(
    memberDirectories.flat().map((member) => detectPackageKind(fileSystem, member)),
  );
  return KINDS_BY_PRIORITY.find((kind) => memberKinds.includes(kind)) ?? null;
}
