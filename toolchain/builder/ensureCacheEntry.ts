import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

type EntryWriter = (directory: string) => Promise<unknown>;

const pendingWritesByDirectory = new Map<string, Promise<void>>();

async function writeAtomically(entryDirectory: string, writeEntry: EntryWriter): Promise<void> {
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

/**
 * Unless `entryDirectory` exists, has `writeEntry` fill a new directory and renames it to that.
 * Concurrent calls in one process share one write.
 */
export async function ensureCacheEntry(
  entryDirectory: string,
  writeEntry: EntryWriter,
): Promise<void> {
  if (existsSync(entryDirectory)) return;
  if (!pendingWritesByDirectory.has(entryDirectory)) {
    const write = writeAtomically(entryDirectory, writeEntry).finally(() =>
      pendingWritesByDirectory.delete(entryDirectory),
    );
    pendingWritesByDirectory.set(entryDirectory, write);
  }
  await pendingWritesByDirectory.get(entryDirectory);
}
