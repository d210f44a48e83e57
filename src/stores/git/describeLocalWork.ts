import { compact, filterAsync, union } from 'es-toolkit';

import { createSessionStorage } from '@/api/files/SessionStorage';
import { readStatus } from '@/api/git/changes';
import { countUnpushedCommitsOfAllBranches } from '@/api/git/history';
import { openRepository } from '@/api/git/Repository';
import type { System } from '@/api/System';
import { formatCount } from '@/lib/formatCount';
import type { Project } from '@/lib/model/project';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectProjectFiles } from '../openFiles/selectors';

const UNCHECKED_WARNING =
  'It may hold uncommitted or unpushed work, which Peacrab could not check.';

/** A project that has not been opened since the app started has its unsaved text only in storage. */
async function countUnsavedFiles(
  system: System,
  openFiles: OpenFilesStore,
  projectId: string,
): Promise<number> {
  await openFiles.getState().flushSession();
  const storage = createSessionStorage(system);
  const storedFileIds = await filterAsync(await storage.listRecoveryCopies(projectId), (fileId) =>
    storage.readRecoveryCopy(projectId, fileId).then(
      ({ isDirty }) => isDirty,
      () => true,
    ),
  );
  const openFileIds = selectProjectFiles(openFiles.getState(), projectId)
    .filter((file) => file.isDirty)
    .map((file) => file.id);
  return union(storedFileIds, openFileIds).length;
}

/** Rejects for a project that is not trusted, in which git must not run. */
async function countGitWork(system: System, project: Project): Promise<Record<string, number>> {
  const repository = openRepository(system, project);
  if (!(await repository.isInitialized())) return {};
  const { changes, stashCount } = await readStatus(repository);
  return {
    'uncommitted file': changes.length,
    'unpushed commit': await countUnpushedCommitsOfAllBranches(repository),
    'stashed change': stashCount,
  };
}

/** Returns the warning for deleting `project`, or null when it needs none. */
export async function describeLocalWork(
  system: System,
  openFiles: OpenFilesStore,
  project: Project,
): Promise<string | null> {
  const unsavedFileCount = await countUnsavedFiles(system, openFiles, project.id);
  const gitCounts = await countGitWork(system, project).catch(() => null);
  const parts = Object.entries({ 'unsaved file': unsavedFileCount, ...gitCounts })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const sentences = compact([
    parts.length > 0 && `It holds work that you may lose: ${parts.join(', ')}.`,
    gitCounts === null && UNCHECKED_WARNING,
  ]);
  return sentences.length === 0 ? null : sentences.join(' ');
}
