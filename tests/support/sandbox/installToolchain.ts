import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';

import { BUILD_TOOLS_PATH } from '@/lib/runtime/buildTools';
import type { RuntimeLayout } from '@/lib/runtime/layout';
import {
  type Architecture,
  ARCHIVE_FILE_NAMES,
  type ArchiveName,
  LOADER_FILE_NAME,
} from '@/lib/runtime/manifest';
import { buildToolchain, type BuiltToolchain } from '@toolchain/builder/buildToolchain';
import { runCachedStep } from '@toolchain/builder/cache';
import { listCSourceFiles, runCompiler } from '@toolchain/builder/crossCompiler';
import { downloadPackages, extractPackages } from '@toolchain/debian/downloadPackages';
import { TOOLCHAIN_PACKAGES } from '@toolchain/debian/packageList';
import { getLoaderPath } from '@toolchain/glibc/patchGlibc';
import { getAllowedSyscallNumbers } from '@toolchain/glibc/syscallNumbers';

import { runKotlinMain } from '../kotlinCore';

/**
 * Tests and sandboxed programs must see each file at one path. That rules out /tmp and /var, which
 * the preload library maps, and so the checkout, which can be under either.
 */
export const SANDBOX_CACHE_DIRECTORY = join(homedir(), '.cache/peacrab-sandbox');

/** Debian's own loader, for a negative control. It is beside the patched one. */
export const UNPATCHED_LOADER_FILE_NAME = 'libunpatched.so';

const EXTRACTOR_CLASS = 'dev.peacrab.toolchain.core.archive.ExtractToolchainKt';

export async function extractUnpatchedGlibc(architecture: Architecture, directory: string) {
  const packages = await downloadPackages(TOOLCHAIN_PACKAGES, architecture);
  await extractPackages(
    packages.filter(({ name }) => name === 'libc6'),
    directory,
  );
}

async function copyUnpatchedLoader(architecture: Architecture, libraryDirectory: string) {
  const glibcDirectory = join(libraryDirectory, 'glibc');
  await extractUnpatchedGlibc(architecture, glibcDirectory);
  await copyFile(
    join(glibcDirectory, getLoaderPath(architecture)),
    join(libraryDirectory, UNPATCHED_LOADER_FILE_NAME),
  );
  await rm(glibcDirectory, { recursive: true });
}

async function compileSandboxProgram(architecture: Architecture, outputPath: string) {
  const syscallNumbers = await getAllowedSyscallNumbers(architecture);
  await runCompiler(architecture, [
    '-static',
    `-DALLOWED_SYSCALL_NUMBERS=${syscallNumbers.join(',')}`,
    ...(await listCSourceFiles(join(__dirname, 'program'))),
    `-o${outputPath}`,
  ]);
}

async function extractArchives(
  { outputDirectory, manifest }: BuiltToolchain,
  rootDirectory: string,
) {
  const extractArchive = (name: ArchiveName, directory: string) =>
    runKotlinMain(EXTRACTOR_CLASS, [
      join(outputDirectory, ARCHIVE_FILE_NAMES[name]),
      manifest.archives[name].sha256,
      directory,
    ]);
  const stagingDirectory = `${rootDirectory}.staging`;
  await extractArchive('main', rootDirectory);
  await extractArchive('buildTools', stagingDirectory);
  await rename(join(stagingDirectory, BUILD_TOOLS_PATH), join(rootDirectory, BUILD_TOOLS_PATH));
  await rm(stagingDirectory, { recursive: true });
}

/**
 * Builds the archives and extracts both with the app's Kotlin core. The returned directory holds
 * `toolchain/`, the native library directory `lib/` and the `sandbox` program.
 */
export async function installToolchain(architecture: Architecture) {
  const toolchain = await buildToolchain(architecture);
  const { outputDirectory, manifest } = toolchain;
  const installDirectory = await runCachedStep({
    name: `installation-${architecture}`,
    cacheDirectory: SANDBOX_CACHE_DIRECTORY,
    inputs: [manifest.archives],
    sourcePaths: [
      'modules/toolchain/android/src/main/java/dev/peacrab/toolchain/core/archive',
      'tests/support/sandbox/installToolchain.ts',
      'tests/support/sandbox/program',
      'toolchain/glibc/allowed-syscalls.txt',
    ],
    async writeOutput(directory) {
      const libraryDirectory = join(directory, 'lib');
      await extractArchives(toolchain, join(directory, 'toolchain'));
      await mkdir(libraryDirectory);
      await copyFile(
        join(outputDirectory, LOADER_FILE_NAME),
        join(libraryDirectory, LOADER_FILE_NAME),
      );
      await copyUnpatchedLoader(architecture, libraryDirectory);
      await compileSandboxProgram(architecture, join(directory, 'sandbox'));
    },
  });
  return { installDirectory, ...toolchain };
}

/** Describes the output of `installToolchain` on a machine that has it at `installDirectory`. */
export function describeInstallation(
  architecture: Architecture,
  installDirectory: string,
  dataDirectory: string,
) {
  const libraryDirectory = join(installDirectory, 'lib');
  const layout: RuntimeLayout = {
    architecture,
    rootDirectory: join(installDirectory, 'toolchain'),
    loaderPath: join(libraryDirectory, LOADER_FILE_NAME),
  };
  const visibleDirectories = [libraryDirectory, layout.rootDirectory, dataDirectory];
  return { layout, sandboxCommand: [join(installDirectory, 'sandbox'), ...visibleDirectories] };
}
