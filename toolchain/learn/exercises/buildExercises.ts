import { readFileSync } from 'node:fs';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { CATALOG_FILE_NAME, LICENSE_FILE_NAME } from '@/lib/practice/exercises';

import { runCachedStep } from '../../builder/cache';
import { convertRustlings } from './convertRustlings';
import { downloadCrate, type PinnedCrate } from './downloadCrate';

export const RUSTLINGS_CRATE: PinnedCrate = {
  name: 'rustlings',
  version: '6.5.0',
  sha256: 'be4a54c0b140fcd3f2d1442840465bfba78623dc4e3d9c4f309495d5fe0b708a',
};

const MACROS_CRATE: PinnedCrate = {
  name: 'rustlings-macros',
  version: RUSTLINGS_CRATE.version,
  sha256: '74d832df5fdb86020cff123ad386c2984ee2aff7dffb1cb30d37b0737d9659fb',
};

async function writeCatalog(outputDirectory: string): Promise<void> {
  const directory = await downloadCrate(RUSTLINGS_CRATE);
  const readText = (path: string): string => readFileSync(join(directory, path), 'utf8');
  const infoText = await readFile(join(await downloadCrate(MACROS_CRATE), 'info.toml'), 'utf8');
  const catalog = convertRustlings(infoText, readText);
  await writeFile(join(outputDirectory, CATALOG_FILE_NAME), JSON.stringify(catalog));
  await copyFile(join(directory, 'LICENSE'), join(outputDirectory, LICENSE_FILE_NAME));
}

export function buildExercises(): Promise<string> {
  return runCachedStep({
    name: 'learn-exercises',
    inputs: [RUSTLINGS_CRATE, MACROS_CRATE],
    sourcePaths: [
      'src/lib/practice/exercises.ts',
      'src/lib/practice/practiceManifest.ts',
      'toolchain/learn/exercises',
    ],
    writeOutput: writeCatalog,
  });
}
