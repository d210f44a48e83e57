import { compact, sumBy } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { formatBytes } from '@/lib/formatBytes';
import type { TreeChange } from '@/lib/git/treeChanges';
import { encodeUtf8 } from '@/lib/utf8';
import type { DeviceService } from '@/services/DeviceService';

import type { Repository } from './Repository';

/** The most that the file system adds to a file's size by allocating whole blocks. */
const BLOCK_SIZE_BYTES = 4096;

/** Storage reserved for a copy of the index, the new objects of a merge, and saving open files. */
const RESERVED_BYTES = 10 * 1024 ** 2;

/** Resolves to the storage in bytes that the new entries of `changes` need in the working tree. */
export async function measureNewFiles(
  { runGit }: Repository,
  changes: readonly TreeChange[],
): Promise<number> {
  const stdin = encodeUtf8(compact(changes.map(({ newEntry }) => newEntry?.hash)).join('\n'));
  const output = await runGit(['cat-file', '--batch-check'], { stdin });
  return sumBy([...output.matchAll(/ blob (\d+)/g)], ([, size]) => Number(size) + BLOCK_SIZE_BYTES);
}

/** git does not stop on a full disk: it truncates the files that do not fit, and continues. */
export async function assertFreeStorage(device: DeviceService, byteCount = 0): Promise<void> {
  const freeBytes = await device.getFreeStorageBytes();
  const requiredBytes = byteCount + RESERVED_BYTES;
  if (freeBytes >= requiredBytes) return;
  throw new UserError(
    `This needs ${formatBytes(requiredBytes)} of storage, and only ${formatBytes(freeBytes)} is free. You can free space under Storage in Settings.`,
  );
}
