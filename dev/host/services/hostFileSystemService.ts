import { randomUUID } from 'node:crypto';
import type { Dirent, Stats } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { hasErrorCode } from '@/lib/errors';
import type { DirectoryEntry, FileKind, FileSystemService } from '@/services/FileSystemService';

import { createPosixError } from '../../posixError';

async function resolveMissingToNull<Value>(operation: Promise<Value>): Promise<Value | null> {
  try {
    return await operation;
  } catch (error) {
    if (['ENOENT', 'ENOTDIR', 'ELOOP'].some((code) => hasErrorCode(error, code))) return null;
    throw error;
  }
}

function getFileKind(stats: Stats | Dirent | null): FileKind {
  if (stats?.isFile()) return 'file';
  return stats?.isDirectory() ? 'directory' : 'other';
}

async function describeEntry(directory: string, entry: Dirent): Promise<DirectoryEntry> {
  const isSymlink = entry.isSymbolicLink();
  const stats = isSymlink
    ? await resolveMissingToNull(fs.stat(join(directory, entry.name)))
    : entry;
  return { name: entry.name, kind: getFileKind(stats), isSymlink };
}

async function writeFileAtomically(path: string, bytes: Uint8Array): Promise<void> {
  const targetPath = (await resolveMissingToNull(fs.realpath(path))) ?? path;
  const targetStats = await resolveMissingToNull(fs.stat(targetPath));
  const temporaryPath = join(dirname(targetPath), `.peacrab-${randomUUID()}.tmp`);
  try {
    await fs.writeFile(temporaryPath, bytes, { flush: true, mode: targetStats?.mode });
    // The umask can have cleared bits of the mode above.
    if (targetStats !== null) await fs.chmod(temporaryPath, targetStats.mode);
    await fs.rename(temporaryPath, targetPath);
  } finally {
    await fs.rm(temporaryPath, { force: true });
  }
}

async function syncFile(path: string): Promise<void> {
  const file = await fs.open(path, 'r');
  await file.sync().finally(() => file.close());
}

export function createHostFileSystemService(): FileSystemService {
  return {
    readFile: async (path) => new Uint8Array(await fs.readFile(path)),
    writeFileAtomically,
    appendFile: (path, bytes) => fs.appendFile(path, bytes),
    syncFile,
    async listDirectory(path) {
      const entries = await fs.readdir(path, { withFileTypes: true });
      return Promise.all(entries.map((entry) => describeEntry(path, entry)));
    },
    async getFileInfo(path) {
      const stats = await resolveMissingToNull(fs.stat(path));
      if (stats === null) return null;
      return {
        kind: getFileKind(stats),
        sizeBytes: stats.size,
        modifiedAtMs: stats.mtimeMs,
        fileKey: `${stats.dev}:${stats.ino}`,
      };
    },
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true });
    },
    async movePath(sourcePath, destinationPath) {
      if ((await resolveMissingToNull(fs.lstat(destinationPath))) !== null) {
        throw createPosixError('EEXIST', destinationPath);
      }
      await fs.rename(sourcePath, destinationPath);
    },
    deletePath: (path) => fs.rm(path, { recursive: true, force: true }),
  };
}
