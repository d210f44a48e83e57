import { mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { registerCleanup } from './cleanup';

export function deleteDirectoryAfterTest(directory: string): void {
  // The children of a killed process can still write for a moment.
  registerCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 5 }));
}

/** Creates a directory that is deleted after the current test, and returns its canonical path. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await realpath(await mkdtemp(join(tmpdir(), 'peacrab-test-')));
  deleteDirectoryAfterTest(directory);
  return directory;
}
