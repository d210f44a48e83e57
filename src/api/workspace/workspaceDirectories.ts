import { z } from 'zod';

import type { FileSystemService } from '@/services/FileSystemService';

/** The data that identifies a renamed directory, as of the last listing of the workspace. */
export const directoryIdentitySchema = z.object({ fileKey: z.string(), modifiedAtMs: z.number() });

export type DirectoryIdentity = z.infer<typeof directoryIdentitySchema>;

export interface WorkspaceDirectory {
  name: string;
  path: string;
  identity: DirectoryIdentity | undefined;
}

interface DirectoryClaim {
  name: string;
  pendingName?: string;
  directoryIdentity?: DirectoryIdentity;
}

export async function readDirectoryIdentity(
  fileSystem: FileSystemService,
  path: string,
): Promise<DirectoryIdentity | undefined> {
  const fileInfo = await fileSystem.getFileInfo(path);
  if (fileInfo === null) return undefined;
  return { fileKey: fileInfo.fileKey, modifiedAtMs: fileInfo.modifiedAtMs };
}

export async function listWorkspaceDirectories(
  fileSystem: FileSystemService,
  workspaceDirectory: string,
): Promise<WorkspaceDirectory[]> {
  const entries = (await fileSystem.listDirectory(workspaceDirectory)).filter(
    ({ kind, name }) => kind === 'directory' && !name.startsWith('.'),
  );
  return Promise.all(
    entries.map(async ({ name }) => {
      const path = `${workspaceDirectory}/${name}`;
      return { name, path, identity: await readDirectoryIdentity(fileSystem, path) };
    }),
  );
}

function hasSameName(
  { name, pendingName }: DirectoryClaim,
  directory: WorkspaceDirectory,
): boolean {
  return directory.name === name || directory.name === pendingName;
}

function hasSameFileKey(
  { directoryIdentity }: DirectoryClaim,
  { identity }: WorkspaceDirectory,
): boolean {
  return identity !== undefined && identity.fileKey === directoryIdentity?.fileKey;
}

/**
 * After `rm -r a; cargo new b`, b can reuse a's file key, but has no entry from before that
 * listing.
 */
async function hasEntryFromLastListing(
  fileSystem: FileSystemService,
  { directoryIdentity }: DirectoryClaim,
  { path }: WorkspaceDirectory,
): Promise<boolean> {
  if (directoryIdentity === undefined) return false;
  for (const { name } of await fileSystem.listDirectory(path).catch(() => [])) {
    const fileInfo = await fileSystem.getFileInfo(`${path}/${name}`).catch(() => null);
    if (fileInfo !== null && fileInfo.modifiedAtMs <= directoryIdentity.modifiedAtMs) return true;
  }
  return false;
}

/** Gives each record at most one directory, which `mv` in the terminal may have renamed. */
export async function matchDirectories<Claim extends DirectoryClaim>(
  fileSystem: FileSystemService,
  records: readonly Claim[],
  directories: readonly WorkspaceDirectory[],
): Promise<Map<Claim, WorkspaceDirectory>> {
  const directoriesByRecord = new Map<Claim, WorkspaceDirectory>();
  const unmatchedDirectories = new Set(directories);

  async function addMatches(
    isMatch: (record: Claim, directory: WorkspaceDirectory) => boolean | Promise<boolean>,
  ): Promise<void> {
    for (const record of records.filter((candidate) => !directoriesByRecord.has(candidate))) {
      for (const directory of unmatchedDirectories) {
        if (!(await isMatch(record, directory))) continue;
        directoriesByRecord.set(record, directory);
        unmatchedDirectories.delete(directory);
        break;
      }
    }
  }

  /** Projects that are deleted and restored together can exchange their file keys. */
  function haveOtherMatchesByName(record: Claim, directory: WorkspaceDirectory): boolean {
    return (
      directories.some((other) => hasSameName(record, other)) &&
      records.some((other) => hasSameName(other, directory))
    );
  }

  await addMatches(
    (record, directory) => hasSameFileKey(record, directory) && hasSameName(record, directory),
  );
  // After `mv a old; cargo new a`, the record belongs to `old`, so matching by name alone comes
  // last.
  await addMatches(
    (record, directory) =>
      hasSameFileKey(record, directory) &&
      !haveOtherMatchesByName(record, directory) &&
      hasEntryFromLastListing(fileSystem, record, directory),
  );
  await addMatches(hasSameName);
  return directoriesByRecord;
}
