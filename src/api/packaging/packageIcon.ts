import { MAX_ICON_BYTE_COUNT, validateIcon } from '@/lib/apk/icon';
import { describeError, UserError } from '@/lib/errors';
import { formatBytes } from '@/lib/formatBytes';
import { getBaseName, getParentDirectory, getRelativePath } from '@/lib/paths';

import {
  type AndroidPackage,
  type PackageSystem,
  resolvePackageDirectory,
  writeAndroidMetadata,
} from './AndroidPackage';

const DEFAULT_RESOURCE_DIRECTORY = 'res';
const CHOSEN_ICON_RESOURCE = '@mipmap/ic_launcher';
const CHOSEN_ICON_PATH = 'mipmap-xxxhdpi/ic_launcher.png';

/** The APK holds one image, so the highest density comes first. */
const DENSITY_SUFFIXES = ['-xxxhdpi', '-xxhdpi', '-xhdpi', '-hdpi', '-mdpi', '-nodpi', '', '-ldpi'];

function getResourceDirectory({ metadata }: AndroidPackage): string {
  return metadata.resourceDirectory ?? DEFAULT_RESOURCE_DIRECTORY;
}

function resolveResourceDirectory(androidPackage: AndroidPackage): string {
  return resolvePackageDirectory(androidPackage, getResourceDirectory(androidPackage));
}

/** Lists the files that can hold `resource`, such as `@mipmap/name`, in order of preference. */
function listResourcePaths(androidPackage: AndroidPackage, resource: string): string[] {
  const [, type, name] = /^@(mipmap|drawable)\/([\w.]+)$/.exec(resource) ?? [];
  if (type === undefined || name === undefined) return [];
  const directory = resolveResourceDirectory(androidPackage);
  return DENSITY_SUFFIXES.map((suffix) => `${directory}/${type}${suffix}/${name}.png`);
}

async function readValidIcon(
  { fileSystem }: PackageSystem,
  path: string,
  sizeBytes: number,
): Promise<Uint8Array> {
  if (sizeBytes > MAX_ICON_BYTE_COUNT) {
    throw new UserError(`An icon can take at most ${formatBytes(MAX_ICON_BYTE_COUNT)}.`);
  }
  const icon = await fileSystem.readFile(path);
  validateIcon(icon);
  return icon;
}

/** Resolves to null when Cargo.toml names no icon. Rejects with a `UserError` for a bad one. */
export async function readPackageIcon(
  system: PackageSystem,
  androidPackage: AndroidPackage,
): Promise<Uint8Array | null> {
  const { iconResource } = androidPackage.metadata;
  if (iconResource === undefined) return null;
  for (const path of listResourcePaths(androidPackage, iconResource)) {
    const fileInfo = await system.fileSystem.getFileInfo(path);
    if (fileInfo?.kind !== 'file') continue;
    return readValidIcon(system, path, fileInfo.sizeBytes).catch((error: unknown) => {
      const relativePath = getRelativePath(androidPackage.projectDirectory, path);
      throw new UserError(`The icon is ${relativePath}. ${describeError(error)}`, { cause: error });
    });
  }
  throw new UserError(`The project has no PNG for the icon ${iconResource}. Choose an icon.`);
}

export async function writePackageIcon(
  system: PackageSystem,
  androidPackage: AndroidPackage,
  icon: Uint8Array,
): Promise<void> {
  const { fileSystem } = system;
  const path = `${resolveResourceDirectory(androidPackage)}/${CHOSEN_ICON_PATH}`;
  await fileSystem.createDirectory(getParentDirectory(path));
  const entries = await fileSystem.listDirectory(getParentDirectory(path));
  // A write would follow a symlink at `path`, which a cloned project can point at any file.
  if (entries.some(({ name, isSymlink }) => isSymlink && name === getBaseName(path))) {
    await fileSystem.deletePath(path);
  }
  await fileSystem.writeFileAtomically(path, icon);
  await writeAndroidMetadata(system, androidPackage, {
    resourceDirectory: getResourceDirectory(androidPackage),
    iconResource: CHOSEN_ICON_RESOURCE,
  });
}
