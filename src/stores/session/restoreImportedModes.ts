import { attemptAsync } from 'es-toolkit';

import { restoreFileModes } from '@/api/git/restoreFileModes';
import type { Project } from '@/lib/model/project';

import type { SessionContext } from './SessionContext';

/** Runs once for an imported project, when it is trusted, since only git knows the modes. */
export async function restoreImportedModes(
  { system, projects, git, gitOperations }: SessionContext,
  project: Project,
): Promise<void> {
  if (!project.mayLackFileModes) return;
  const [error] = await attemptAsync(() =>
    gitOperations
      .getState()
      .runOperation((repository) => restoreFileModes(system.processRunner, repository)),
  );
  // The Git tab shows a broken repository or the changed modes, and the next session tries again.
  if (error !== null) return;
  await git.getState().refreshStatus();
  await projects.getState().updateProject(project.id, { mayLackFileModes: false });
}
