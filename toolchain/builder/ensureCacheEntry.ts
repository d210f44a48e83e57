import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Unless `entryDirectory` exists, has `writeEntry` fill a new directory and renames it to that. */
export async function ensureCacheEntry(
  entryDirectory: string,
  writeEntry: (directory: string) => Promise<unknown>,
): Promise<void> {
  if (existsSync(entryDirectory)) return;
  await mkdir(dirname(entryDirectory), { recursive: true });
  const stagingDirectory = await mkdtemp(`${entryDirectory}-`);
  try {
    await writeEntry(stagingDirectory);
    await rename(stagingDirectory, entryDirectory);
  } catch (error) {
    // Parallel test workers race to write the same entry, and any one of them may win.
    if (!existsSync(entryDirectory)) throw error;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
