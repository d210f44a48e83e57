import { join } from 'node:path';

import { runCachedStep } from '../builder/cache';
import { HOST_ARCHITECTURE } from '../builder/crossCompiler';
import { downloadPackages, extractPackages, type PackageSet } from '../debian/downloadPackages';
import type { LearnSource } from './LearnSource';

/** The same for every architecture. Its dependencies are fonts and scripts for a browser. */
const MANUAL_PACKAGES: PackageSet = {
  name: 'rust-doc',
  requirements: ['rust-doc'],
  excludedGlobs: ['!rust-doc'],
};

/** Debian's `rust-doc` is downloaded for the build only. Its HTML is not in the archive. */
export async function createDebianSource(): Promise<LearnSource> {
  const packages = await downloadPackages(MANUAL_PACKAGES, HOST_ARCHITECTURE);
  const version = packages.map(({ sha256 }) => sha256).join();
  return {
    name: 'debian',
    version,
    async prepareHtmlDirectory() {
      const directory = await runCachedStep({
        name: 'rust-doc',
        inputs: [version],
        writeOutput: (outputDirectory) => extractPackages(packages, outputDirectory),
      });
      return join(directory, 'usr/share/doc/rust-doc/html');
    },
  };
}
