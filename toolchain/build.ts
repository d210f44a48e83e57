import { formatBytes } from '@/lib/formatBytes';
import { architectureSchema, ARCHIVE_FILE_NAMES, archiveNameSchema } from '@/lib/runtime/manifest';

import { buildToolchain } from './builder/buildToolchain';

async function main([architectureName = 'arm64']: string[]): Promise<void> {
  const architecture = architectureSchema.safeParse(architectureName).data;
  if (architecture === undefined) {
    console.error(`Usage: npm run build:toolchain [-- ${architectureSchema.options.join('|')}]`);
    process.exitCode = 2;
    return;
  }
  const { outputDirectory, manifest } = await buildToolchain(architecture);
  for (const name of archiveNameSchema.options) {
    const { sizeBytes, unpackedSizeBytes } = manifest.archives[name];
    console.log(
      `Built ${outputDirectory}/${ARCHIVE_FILE_NAMES[name]}: ${formatBytes(sizeBytes)}, ${formatBytes(unpackedSizeBytes)} unpacked`,
    );
  }
}

void main(process.argv.slice(2));
