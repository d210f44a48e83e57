import { sortBy } from 'es-toolkit';

import type { RecoveryCopy } from '@/lib/documents/recoveryFormat';
import { encodeText } from '@/lib/documents/textFormat';
import { getParentDirectory } from '@/lib/paths';
import { findUniqueName } from '@/lib/uniqueName';

import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';
import type { SessionStorage } from './SessionStorage';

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
      await fileSystem.writeFileAtomically(path, encodeText(copy));
    }
    await fileSystem.movePath(stagingDirectory, `${directories.workspace}/${directoryName}`);
  });
}

/**
 * Writes a project's unsaved text as plain files into a new directory of the workspace.
 * Resolves to null when the project has none.
 */
export async function exportRecoveryCopies(
  system: System,
  storage: SessionStorage,
  projectId: string,
): Promise<ExportedCopies | null> {
  const fileIds = await storage.listRecoveryCopies(projectId);
  const allCopies = await Promise.all(fileIds.map((id) => storage.readRecoveryCopy(projectId, id)));
  const copies = allCopies.filter(({ isDirty }) => isDirty);
  const projectName = copies[0]?.projectName;
  if (projectName === undefined) return null;

  const directoryName = await findDirectoryName(system, projectName);
  await writeCopies(system, copies, directoryName);
  return { projectName, directoryName };
}
