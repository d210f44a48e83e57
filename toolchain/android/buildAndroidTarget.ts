import { existsSync } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { z } from 'zod';

import {
  ANDROID_LIBRARY_DIRECTORY,
  ANDROID_LINKER,
  ANDROID_TARGET,
  PLATFORM_LIBRARIES,
  STARTUP_OBJECT_NAME,
} from '@/lib/gui/androidTarget';

/** Lets a stable compiler use `-Zbuild-std` and `no_core`. */
const UNSTABLE_ENVIRONMENT = { RUSTC_BOOTSTRAP: '1' };

/** `test` lets `cargo check --all-targets` run for the target. */
const STANDARD_CRATES = ['std', 'panic_abort', 'panic_unwind', 'proc_macro', 'test'];

const SOURCE_NAMES = ['startup.rs', 'newer_symbols.rs', 'stub.rs'];

/** Cargo builds the standard library only as the dependency of some package. */
const EMPTY_CRATE_NAME = 'empty';
const EMPTY_CRATE_MANIFEST = `
package = { name = "${EMPTY_CRATE_NAME}", edition = "2024" }
lib = { path = "lib.rs" }
workspace = {}
`;

const cargoMessageSchema = z.object({
  target: z.object({ name: z.string() }).optional(),
  filenames: z.array(z.string()).default([]),
});

export interface AndroidTargetOptions {
  /** Runs a tool of the Rust that will use the target. Resolves to its stdout. */
  runTool: (
    program: 'cargo' | 'rustc',
    args: string[],
    options: { cwd: string; env: Record<string, string> },
  ) => Promise<string>;
  /** Receives intermediate files. */
  workDirectory: string;
  /** Receives `lib/rustlib/<target>/lib`. */
  outputSysroot: string;
}

/** Makes cargo take the dependencies of std from rust-src, when that includes them. */
function getVendorArgs(sysroot: string): string[] {
  const vendorDirectory = join(sysroot, 'lib/rustlib/src/rust/library/vendor');
  if (!existsSync(vendorDirectory)) return [];
  return [
    '--config=source.crates-io.replace-with="rust-src"',
    `--config=source.rust-src.directory=${JSON.stringify(vendorDirectory)}`,
  ];
}

/** Each rlib embeds its metadata, so the rmeta files would only double the size. */
function listStandardLibraryFiles(cargoOutput: string): string[] {
  return cargoOutput
    .trim()
    .split('\n')
    .map((line) => cargoMessageSchema.parse(JSON.parse(line)))
    .filter(({ target }) => target?.name !== EMPTY_CRATE_NAME)
    .flatMap(({ filenames }) => filenames)
    .filter((path) => path.endsWith('.rlib'));
}

/**
 * Builds what rustc needs to link an Android library without the NDK: the standard library, a stub
 * of each platform library, and the start-up object.
 */
export async function buildAndroidTarget(options: AndroidTargetOptions): Promise<void> {
  const { workDirectory, outputSysroot } = options;
  const libraryDirectory = join(outputSysroot, ANDROID_LIBRARY_DIRECTORY);

  function runTool(program: 'cargo' | 'rustc', args: string[]): Promise<string> {
    return options.runTool(program, args, { cwd: workDirectory, env: UNSTABLE_ENVIRONMENT });
  }

  async function buildStandardLibrary(): Promise<void> {
    await writeFile(join(workDirectory, 'Cargo.toml'), EMPTY_CRATE_MANIFEST);
    await writeFile(join(workDirectory, 'lib.rs'), '');
    const sysroot = (await runTool('rustc', ['--print=sysroot'])).trim();
    const cargoOutput = await runTool('cargo', [
      'build',
      '--release',
      '--message-format=json-render-diagnostics',
      `--target=${ANDROID_TARGET}`,
      `-Zbuild-std=${STANDARD_CRATES.join(',')}`,
      ...getVendorArgs(sysroot),
    ]);
    for (const path of listStandardLibraryFiles(cargoOutput)) {
      await copyFile(path, join(libraryDirectory, basename(path)));
    }
  }

  async function compileFile(
    sourceName: string,
    outputName: string,
    args: string[],
  ): Promise<void> {
    await runTool('rustc', [
      sourceName,
      '--edition=2024',
      `--target=${ANDROID_TARGET}`,
      `--sysroot=${outputSysroot}`,
      ...args,
      '-o',
      join(libraryDirectory, outputName),
    ]);
  }

  await mkdir(workDirectory, { recursive: true });
  await mkdir(libraryDirectory, { recursive: true });
  await buildStandardLibrary();
  for (const name of SOURCE_NAMES) await copyFile(join(__dirname, name), join(workDirectory, name));
  await compileFile('startup.rs', STARTUP_OBJECT_NAME, ['--crate-type=lib', '--emit=obj', '-O']);
  for (const name of PLATFORM_LIBRARIES) {
    await compileFile('stub.rs', `lib${name}.so`, [
      '--crate-type=cdylib',
      `-Clinker=${ANDROID_LINKER}`,
      `-Clink-arg=-soname=lib${name}.so`,
    ]);
  }
  // std links libunwind, whose functions are in bionic's libc.so from API level 30.
  await writeFile(join(libraryDirectory, 'libunwind.a'), '!<arch>\n');
}
