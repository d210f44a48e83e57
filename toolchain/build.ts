import { formatBytes } from '@/lib/formatBytes';
import { architectureSchema } from '@/lib/runtime/manifest';

import { buildToolchain } from './builder/buildToolchain';

async function main([architectureName = 'arm64']: string[]): Promise<void> {
  const architecture = architectureSchema.safeParse(architectureName).data;
  if (architecture === undefined) {
    console.error(`Usage: npm run build:toolchain [-- ${architectureSchema.options.join('|')}]`);
    process.exitCode = 2;
    return;
  }
  const { outputDirectory, manifest } = await buildToolchain(architecture);
  const { sizeBytes, unpackedSizeBytes } = manifest.archive;
  console.log(
    `Built ${outputDirectory}: ${formatBytes(sizeBytes)}, ${formatBytes(unpackedSizeBytes)} unpacked`,
  );
}

void main(process.argv.slice(2));
