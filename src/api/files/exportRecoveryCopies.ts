import { sortBy } from 'es-toolkit';

import { getParentDirectory } from '@/lib/paths';
import { findUniqueName } from '@/lib/uniqueName';
import { encodeUtf8 } from '@/lib/utf8';

import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';
import type { RecoveryCopy, SessionStorage } from './SessionStorage';

interface ExportedCopies {
  projectName: string;
  /** The new directory in the workspace. */
  directoryName: string;
}

async function findDirectoryName(
  { directories, fileSystem }: System,
  projectName: string,
): Promise<string> {
  const entries = await fileSystem.listDirectory(directories.workspace);
  return findUniqueName(`${projectName}-unsaved`, '', (name) =>
    entries.some((entry) => entry.name === name),
  );
}

function writeCopies(system: System, copies: RecoveryCopy[], directoryName: string): Promise<void> {
  const { directories, fileSystem } = system;
  return runInStagingDirectory(system, async (stagingDirectory) => {
    // The newest copy of a file overwrites the others.
    for (const copy of sortBy(copies, ['writtenAt'])) {
      const path = `${stagingDirectory}/${copy.path}`;
      await fileSystem.createDirectory(getParentDirectory(path));
      await fileSystem.writeFileAtomically(path, encodeUtf8(copy.text));
    }
    await fileSystem.movePath(stagingDirectory, `${directories.workspace}/${directoryName}`);
  });
}

/**
 * Writes a project's recovery copies as plain files into a new directory of the workspace.
 * Resolves to null when the project has no copy.
 */
export async function exportRecoveryCopies(
  system: System,
  storage: SessionStorage,
  projectId: string,
): Promise<ExportedCopies | null> {
  const fileIds = await storage.listRecoveryCopies(projectId);
  const copies = await Promise.all(fileIds.map((id) => storage.readRecoveryCopy(projectId, id)));
  const projectName = copies[0]?.projectName;
  if (projectName === undefined) return null;

  const directoryName = await findDirectoryName(system, projectName);
  await writeCopies(system, copies, directoryName);
  return { projectName, directoryName };
}
