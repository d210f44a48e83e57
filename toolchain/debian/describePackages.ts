import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sortBy } from 'es-toolkit';

import type { ToolchainManifest } from '@/lib/runtime/manifest';

import { type DebianPackage, getUpstreamVersion } from './downloadPackages';
import { findLicenses } from './licenses';
import { TOOL_PACKAGE_NAMES } from './packageList';

async function describePackage(
  { name, version, sourceName, sha256 }: DebianPackage,
  rootDirectory: string,
): Promise<ToolchainManifest['packages'][number]> {
  const copyrightPath = `usr/share/doc/${name}/copyright`;
  const notice = await readFile(join(rootDirectory, copyrightPath), 'utf8');
  return { name, version, sha256, licenses: findLicenses(sourceName, notice), copyrightPath };
}

/** Returns the manifest's record of `packages`, which are extracted in `rootDirectory`. */
export async function describePackages(
  packages: readonly DebianPackage[],
  rootDirectory: string,
): Promise<Pick<ToolchainManifest, 'tools' | 'packages'>> {
  return {
    tools: Object.entries(TOOL_PACKAGE_NAMES).map(([name, packageName]) => ({
      name,
      version: getUpstreamVersion(packages, packageName),
    })),
    packages: await Promise.all(
      sortBy(packages, ['name']).map((entry) => describePackage(entry, rootDirectory)),
    ),
  };
}
