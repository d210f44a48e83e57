import { resolveLinkPath } from '@/api/terminal/resolveLinkPath';
import { getProjectDirectory } from '@/lib/appDirectories';
import { UserError } from '@/lib/errors';
import type { SourceLocation } from '@/lib/output/outputEvent';
import { isInsideDirectory } from '@/lib/paths';

import { selectActiveProject } from '../projects/ProjectsState';
import type { AppRuntime } from '../startApp';

type App = Pick<AppRuntime, 'system' | 'stores'>;

/** A shell can change to any project's directory, also one that it has just created. */
async function openContainingProject({ system, stores }: App, path: string): Promise<void> {
  await stores.projects.getState().refreshProjects();
  const state = stores.projects.getState();
  const containingProject = state.projects.find((project) =>
    isInsideDirectory(path, getProjectDirectory(system.directories, project)),
  );
  const project = containingProject ?? selectActiveProject(state);
  if (project === undefined) throw new UserError('Open a project first.');
  state.openProject(project.id);
}

/** Opens a link from the output of a session in `cwd`. Resolves to false after showing an error. */
export async function openTerminalLink(
  app: App,
  cwd: string,
  { path: linkPath, line, column }: SourceLocation,
): Promise<boolean> {
  try {
    const path = await resolveLinkPath(app.system.fileSystem, cwd, linkPath);
    if (path === null) throw new UserError('There is no such file.');
    await openContainingProject(app, path);
    return (await app.stores.openFiles.getState().openLocation({ path, line, column })) !== null;
  } catch (error) {
    app.stores.feedback.getState().reportError(`Cannot open ${linkPath}`, error);
    return false;
  }
}
