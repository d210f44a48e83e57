import { omit } from 'es-toolkit';
import { stringify as stringifyToml } from 'smol-toml';

import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import { applyScratchSettings, getScratchDirectory, type Scratch } from '@/lib/practice/scratches';
import type { FileSystemService } from '@/services/FileSystemService';

import { writeTextFiles } from '../files/writeTextFiles';
import { readPracticeManifest } from './practiceFiles';

async function copyDirectory(
  fileSystem: FileSystemService,
  sourceDirectory: string,
  outputDirectory: string,
): Promise<void> {
  await fileSystem.createDirectory(outputDirectory);
  for (const { name, kind, isSymlink } of await fileSystem.listDirectory(sourceDirectory)) {
    const sourcePath = `${sourceDirectory}/${name}`;
    const outputPath = `${outputDirectory}/${name}`;
    if (kind === 'file') {
      await fileSystem.writeFileAtomically(outputPath, await fileSystem.readFile(sourcePath));
    } else if (kind === 'directory' && !isSymlink) {
      await copyDirectory(fileSystem, sourcePath, outputPath);
    }
  }
}

/** Writes the files, edition and dependencies of `scratch` over the output of `cargo new`. */
export async function copyScratch(
  fileSystem: FileSystemService,
  projectDirectory: string,
  scratch: Scratch,
  outputDirectory: string,
): Promise<void> {
  const manifest = await readPracticeManifest(fileSystem, outputDirectory);
  if (manifest === null)
    throw new Error(`Package has no manifest: outputDirectory=${outputDirectory}`);
  const manifestText = stringifyToml(omit(applyScratchSettings(manifest, scratch), ['bin']));
  await writeTextFiles(fileSystem, outputDirectory, { [CARGO_MANIFEST_NAME]: manifestText });
  const sourceDirectory = `${projectDirectory}/${getScratchDirectory(scratch)}`;
  await copyDirectory(fileSystem, sourceDirectory, `${outputDirectory}/src`);
}
