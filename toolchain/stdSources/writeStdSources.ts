import { mkdir, readdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';

import { reduceSource } from './reduceSource';

/** The crates that user code can name, and those that they re-export from. */
const CRATE_NAMES = ['alloc', 'core', 'proc_macro', 'std', 'std_detect', 'test'];

/** The sources of `std::arch` and `std::simd`, which cost the server over 100 MB. */
const SIMD_DIRECTORY_NAMES = ['portable-simd', 'stdarch'];

const TEST_PATH_PATTERN = /\/(tests|benches)(\/|\.rs$)/;

async function writeReducedCrate(
  libraryDirectory: string,
  reducedDirectory: string,
  crateName: string,
): Promise<void> {
  const entries = await readdir(join(libraryDirectory, crateName, 'src'), { recursive: true });
  const relativePaths = entries
    .map((entry) => `${crateName}/src/${entry}`)
    .filter((path) => path.endsWith('.rs') && !TEST_PATH_PATTERN.test(path));
  for (const relativePath of relativePaths) {
    const source = await readFile(join(libraryDirectory, relativePath), 'utf8');
    const outputPath = join(reducedDirectory, relativePath);
    await mkdir(dirname(outputPath), { recursive: true });
    await writeFile(outputPath, reduceSource(source, relativePath));
  }
}

/**
 * Writes the two views of rust-src's `libraryDirectory` that the language server reads: `full/`,
 * made of relative symlinks, and `reduced/`. Neither has a top-level `Cargo.toml`, which would make
 * the server run `cargo metadata` on std. That needs a network, and fails silently without one.
 */
export async function writeStdSources(
  libraryDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const fullDirectory = join(outputDirectory, 'full');
  const libraryEntries = await readdir(libraryDirectory);
  const crateNames = CRATE_NAMES.filter((name) => libraryEntries.includes(name));

  await mkdir(fullDirectory, { recursive: true });
  for (const name of [...crateNames, ...SIMD_DIRECTORY_NAMES]) {
    await symlink(relative(fullDirectory, join(libraryDirectory, name)), join(fullDirectory, name));
  }
  for (const crateName of crateNames) {
    await writeReducedCrate(libraryDirectory, join(outputDirectory, 'reduced'), crateName);
  }
}
