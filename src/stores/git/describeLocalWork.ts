import { readStatus } from '@/api/git/changes';
import { countUnpushedCommitsOfAllBranches } from '@/api/git/history';
import { openRepository, type RepositorySystem } from '@/api/git/Repository';
import { formatCount } from '@/lib/formatCount';
import type { Project } from '@/lib/model/project';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectProjectFiles } from '../openFiles/selectors';

/** Returns the warning for deleting `project`, or null when it needs none. It never rejects. */
export async function describeLocalWork(
  system: RepositorySystem,
  openFiles: OpenFilesStore,
  project: Project,
): Promise<string | null> {
  const files = selectProjectFiles(openFiles.getState(), project.id);
  const counts = new Map([['unsaved file', files.filter((file) => file.isDirty).length]]);
  const repository = openRepository(system, project);
  try {
    if (await repository.isInitialized()) {
      const { changes, stashCount } = await readStatus(repository);
      counts.set('uncommitted file', changes.length);
      counts.set('unpushed commit', await countUnpushedCommitsOfAllBranches(repository));
      counts.set('stashed change', stashCount);
    }
  } catch {
    // This includes a project that is not trusted, in which git must not run.
    return 'It may hold uncommitted or unpushed work, which Peacrab could not check.';
  }

  const parts = [...counts]
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return parts.length === 0 ? null : `It holds work that you may lose: ${parts.join(', ')}.`;
}
