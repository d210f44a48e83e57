import { getProjectDirectory } from '@/lib/appDirectories';
import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import { selectProjectPackage } from '@/lib/cargo/runTarget';
import { UserError } from '@/lib/errors';
import {
  type AndroidMetadata,
  type MetadataChanges,
  parseAndroidMetadata,
  updateAndroidMetadata,
} from '@/lib/gui/androidMetadata';
import { getDefaultPackageDetails, type PackageDetails } from '@/lib/model/packageOptions';
import { getParentDirectory, isInsideDirectory, normalizePath } from '@/lib/paths';
import { encodeUtf8 } from '@/lib/utf8';

import type { BuildContext } from '../build/BuildJob';
import { readManifestText } from '../cargo/readManifestText';
import type { System } from '../System';
import { hasWorkspaceTable } from '../workspace/detectProjectKind';

export type PackageSystem = Pick<System, 'directories' | 'fileSystem'>;

/** The cargo package that becomes the app, as its Cargo.toml described it when it was read. */
export interface AndroidPackage {
  projectDirectory: string;
  manifestPath: string;
  metadata: AndroidMetadata;
  /** `metadata.details` over the defaults. */
  details: PackageDetails;
}

/**
 * Reads the package `packageName`, which is that of the run target. `readWorkspace` is called only
 * for a workspace, so a single package needs neither cargo nor trust.
 */
export async function readAndroidPackage(
  system: PackageSystem,
  { project, readWorkspace }: Pick<BuildContext, 'project' | 'readWorkspace'>,
  packageName: string | null,
): Promise<AndroidPackage> {
  const projectDirectory = getProjectDirectory(system.directories, project);
  const manifestPath = (await hasWorkspaceTable(system.fileSystem, projectDirectory))
    ? selectProjectPackage(project, await readWorkspace(), packageName).manifestPath
    : `${projectDirectory}/${CARGO_MANIFEST_NAME}`;
  const metadata = parseAndroidMetadata(await readManifestText(system.fileSystem, manifestPath));
  const details = { ...getDefaultPackageDetails(project.name), ...metadata.details };
  return { projectDirectory, manifestPath, metadata, details };
}

/** Leaves Cargo.toml untouched when it already has the values of `changes`. */
export async function writeAndroidMetadata(
  system: PackageSystem,
  { manifestPath }: AndroidPackage,
  changes: MetadataChanges,
): Promise<void> {
  const text = await readManifestText(system.fileSystem, manifestPath);
  const updatedText = updateAndroidMetadata(text, changes);
  if (updatedText === text) return;
  await system.fileSystem.writeFileAtomically(manifestPath, encodeUtf8(updatedText));
}

/** Resolves a directory that Cargo.toml names. Throws a `UserError` unless it is in the project. */
export function resolvePackageDirectory(
  { projectDirectory, manifestPath }: AndroidPackage,
  relativePath: string,
): string {
  const path = normalizePath(`${getParentDirectory(manifestPath)}/${relativePath}`);
  if (relativePath.startsWith('/') || !isInsideDirectory(path, projectDirectory)) {
    throw new UserError(`Cargo.toml names “${relativePath}”, which is not inside the project.`);
  }
  return path;
}
