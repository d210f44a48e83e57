import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { createEmitter } from '@/lib/emitter';
import { isDiskFullError } from '@/lib/errors';
import { describeProcessExit } from '@/lib/processExit';
import type { ToolchainModule } from '@modules/toolchain/src/ToolchainModule';

import { createPosixError } from '../posixError';
import { createNodeFileWatcher } from './nodeFileWatcher';

/** ToolchainModule.kt on Node. `assetDirectory` holds the output of the archive builder. */
export function createNodeToolchainModule(
  assetDirectory: string,
  dataDirectory: string,
): ToolchainModule {
  const progress = createEmitter<{ percent: number }>();
  let abortController = new AbortController();

  async function extractArchive(
    assetName: string,
    sizeBytes: number,
    _sha256: string,
    outputDirectory: string,
  ): Promise<void> {
    abortController = new AbortController();
    const { signal } = abortController;
    await mkdir(outputDirectory);
    const tar = spawn('tar', ['--extract', '--zstd', '--directory', outputDirectory], {
      stdio: ['pipe', 'inherit', 'pipe'],
    });
    const stderr = text(tar.stderr);
    const archive = createReadStream(join(assetDirectory, assetName), {
      highWaterMark: Math.ceil(sizeBytes / 100),
    });
    archive.on('data', () =>
      progress.emitEvent({ percent: (100 * archive.bytesRead) / sizeBytes }),
    );
    await Promise.allSettled([pipeline(archive, tar.stdin, { signal }), once(tar, 'close')]);
    if (signal.aborted) throw createPosixError('ECANCELED', outputDirectory);
    if (tar.exitCode === 0) return;
    if (isDiskFullError(await stderr)) throw createPosixError('ENOSPC', outputDirectory);
    throw new Error(describeProcessExit('tar', tar.exitCode ?? -1, await stderr));
  }

  return {
    ...createNodeFileWatcher(),
    dataDirectory,
    nativeLibraryDirectory: assetDirectory,
    // Without a forwarder, glibc uses the computer's own resolver.
    startDnsForwarder: () => Promise.reject(new Error('The dev host has no DNS forwarder')),
    readAssetText: (assetName) => readFile(join(assetDirectory, assetName), 'utf8'),
    extractArchive,
    cancelExtraction: () => abortController.abort(),
    addListener: (_eventName, listener) => ({ remove: progress.subscribe(listener) }),
  };
}
