import { sortBy } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { getRelativePath } from '@/lib/paths';

import { type AndroidPackage, type PackageSystem, resolvePackageDirectory } from './AndroidPackage';

export const DEFAULT_ASSET_DIRECTORY = 'assets';

// Both are well inside the 16-bit entry count and the 32-bit offsets of a zip file.
const MAX_ASSET_COUNT = 10_000;
const MAX_TOTAL_SIZE_GB = 1;

export interface Asset {
  /** The path that the app passes to Android's asset manager. */
  name: string;
  path: string;
  sizeBytes: number;
}

function assertWithinLimits(entryCount: number, totalSizeBytes: number): void {
  if (entryCount > MAX_ASSET_COUNT) {
    const limit = MAX_ASSET_COUNT.toLocaleString('en-US');
    throw new UserError(`An app’s assets can be at most ${limit} files and folders.`);
  }
  if (totalSizeBytes > MAX_TOTAL_SIZE_GB * 1024 ** 3) {
    throw new UserError(`An app’s assets can take at most ${MAX_TOTAL_SIZE_GB} GB.`);
  }
}

/**
 * Lists the package's assets by name. Names that start with a dot, such as `.env`, are left out,
 * as by Android's own tools.
 */
export async function listAssets(
  { fileSystem }: PackageSystem,
  androidPackage: AndroidPackage,
): Promise<Asset[]> {
  const { assetDirectory } = androidPackage.metadata;
  const root = resolvePackageDirectory(androidPackage, assetDirectory ?? DEFAULT_ASSET_DIRECTORY);
  const assets: Asset[] = [];
  let entryCount = 0;
  let totalSizeBytes = 0;

  async function addDirectory(directory: string): Promise<void> {
    for (const entry of await fileSystem.listDirectory(directory)) {
      if (entry.name.startsWith('.')) continue;
      const path = `${directory}/${entry.name}`;
      const name = getRelativePath(root, path);
      const fileInfo = await fileSystem.getFileInfo(path);
      if (fileInfo === null || fileInfo.kind === 'other') {
        throw new UserError(`The asset “${name}” is a broken link or not a regular file.`);
      }
      entryCount += 1;
      totalSizeBytes += fileInfo.sizeBytes;
      assertWithinLimits(entryCount, totalSizeBytes);
      if (fileInfo.kind === 'directory') await addDirectory(path);
      else assets.push({ name, path, sizeBytes: fileInfo.sizeBytes });
    }
  }

  if ((await fileSystem.getFileInfo(root))?.kind === 'directory') await addDirectory(root);
  else if (assetDirectory !== undefined) {
    throw new UserError(
      `Cargo.toml names the assets folder “${assetDirectory}”, which is missing.`,
    );
  }
  return sortBy(assets, ['name']);
}
