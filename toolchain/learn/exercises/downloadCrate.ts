import { readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Environment } from '@/services/ProcessService';

import { runCachedStep } from '../../builder/cache';
import { hashFile } from '../../builder/fileTree';
import { runProgram } from '../../builder/runProgram';

export interface PinnedCrate {
  name: string;
  version: string;
  /** Of its `.crate` file. */
  sha256: string;
}

async function writeSources(
  { name, version, sha256 }: PinnedCrate,
  outputDirectory: string,
): Promise<void> {
  const cargoHome = join(outputDirectory, 'cargo');
  const environment = { ...(process.env as Environment), CARGO_HOME: cargoHome };
  // This downloads and unpacks the one crate, without its dependencies.
  await runProgram('cargo', ['info', '--quiet', `${name}@${version}`], environment);

  const [registryName = ''] = await readdir(join(cargoHome, 'registry/cache'));
  const cratePath = join(registryName, `${name}-${version}`);
  const actualSha256 = await hashFile(join(cargoHome, 'registry/cache', `${cratePath}.crate`));
  if (actualSha256 !== sha256) {
    throw new Error(
      `Crate has another checksum: name=${name}, expected=${sha256}, actual=${actualSha256}`,
    );
  }
  await rename(join(cargoHome, 'registry/src', cratePath), join(outputDirectory, name));
  await rm(cargoHome, { recursive: true });
}

/** Returns the directory of the crate's sources. */
export async function downloadCrate(crate: PinnedCrate): Promise<string> {
  const directory = await runCachedStep({
    name: `crate-${crate.name}`,
    inputs: [crate],
    writeOutput: (outputDirectory) => writeSources(crate, outputDirectory),
  });
  return join(directory, crate.name);
}
