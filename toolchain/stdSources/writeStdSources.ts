import { mkdir, readdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';

import { intersection } from 'es-toolkit';

import { reduceSource } from './reduceSource';

/** The crates that code for stable Rust can name. */
const CRATE_NAMES = ['alloc', 'core', 'proc_macro', 'std'];

/** The sources of `std::arch` and `std::simd`, which cost the server over 100 MB, and of `test`. */
const OMITTED_DIRECTORY_NAMES = ['portable-simd', 'std_detect', 'stdarch', 'test'];

/** Tests, and std's private platform layer except for the parts that public items come from. */
const OMITTED_PATH_PATTERN =
  /\/(tests|benches)(\/|\.rs$)|^std\/src\/sys\/(?!mod\.rs|alloc|env_consts|thread_local)/;

async function writeReducedCrate(
  libraryDirectory: string,
  reducedDirectory: string,
  crateName: string,
): Promise<void> {
  const entries = await readdir(join(libraryDirectory, crateName, 'src'), { recursive: true });
  const relativePaths = entries
    .map((entry) => `${crateName}/src/${entry}`)
    .filter((path) => path.endsWith('.rs') && !OMITTED_PATH_PATTERN.test(path));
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
  const linkedNames = intersection(await readdir(libraryDirectory), [
    ...CRATE_NAMES,
    ...OMITTED_DIRECTORY_NAMES,
  ]);

  await mkdir(fullDirectory, { recursive: true });
  for (const name of linkedNames) {
    await symlink(relative(fullDirectory, join(libraryDirectory, name)), join(fullDirectory, name));
  }
  for (const crateName of CRATE_NAMES) {
    await writeReducedCrate(libraryDirectory, join(outputDirectory, 'reduced'), crateName);
  }
}
