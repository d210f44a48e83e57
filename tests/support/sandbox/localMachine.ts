import { mkdir, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';

import { once } from 'es-toolkit';

import { createNodeProcessModule } from '@dev/bundled/nodeProcessModule';
import { HOST_ARCHITECTURE } from '@toolchain/builder/crossCompiler';
import { linkTrees } from '@toolchain/builder/fileTree';

import { registerCleanup } from '../cleanup';
import { deleteDirectoryAfterTest } from '../temporaryDirectory';
import {
  describeInstallation,
  installToolchain,
  SANDBOX_CACHE_DIRECTORY,
} from './installToolchain';
import type { SandboxMachine } from './SandboxMachine';

/** With an empty cache, the first call downloads and builds the archive. */
export const INSTALL_TIMEOUT_MS = 30 * 60_000;

export const installLocalToolchain = once(() => installToolchain(HOST_ARCHITECTURE));

async function createPrivateDirectory() {
  const directory = await mkdtemp(join(SANDBOX_CACHE_DIRECTORY, 'data-'));
  deleteDirectoryAfterTest(directory);
  return directory;
}

async function copyInstallation(installDirectory: string) {
  const directory = await createPrivateDirectory();
  await linkTrees([installDirectory], directory);
  return directory;
}

/**
 * This computer, with a new data directory. Its files and processes end with the current test.
 * With `hasPrivateToolchain`, tests may replace files of the extracted archive.
 */
export async function startLocalMachine({ hasPrivateToolchain = false } = {}) {
  if (process.getuid?.() !== 0) throw new Error('The sandbox needs root to mount its file system');
  const { installDirectory: cachedDirectory, manifest } = await installLocalToolchain();
  const installDirectory = hasPrivateToolchain
    ? await copyInstallation(cachedDirectory)
    : cachedDirectory;
  const dataDirectory = await createPrivateDirectory();
  await mkdir(join(dataDirectory, 'home'));

  const { layout, sandboxCommand } = describeInstallation(
    HOST_ARCHITECTURE,
    installDirectory,
    dataDirectory,
  );
  const processModule = createNodeProcessModule((argv) => [...sandboxCommand, ...argv]);
  registerCleanup(processModule.closeEveryStdin);
  return {
    layout,
    manifest,
    dataDirectory,
    processModule,
    forwardPort: () => Promise.resolve(),
  } satisfies SandboxMachine;
}
