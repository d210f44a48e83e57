import type { System } from '@/api/System';
import { getProjectDirectory } from '@/lib/appDirectories';
import { UserError } from '@/lib/errors';
import type { Example } from '@/lib/practice/Example';
import { listCrateNames } from '@/lib/practice/listCrateNames';

import type { BuildsStore } from '../builds/BuildsState';
import { type ProjectsStore, selectActiveProject } from '../projects/ProjectsState';

/**
 * Resolves to the directory of the open project if `example` needs its crates, and otherwise to
 * null. That project is then trusted and saved, as for a build.
 */
export async function requestCrateProject(
  { system, projects, builds }: { system: System; projects: ProjectsStore; builds: BuildsStore },
  { docSource, source }: Example,
): Promise<string | null> {
  const project = selectActiveProject(projects.getState());
  const needsProject = docSource === 'api' && listCrateNames(source).length > 0;
  if (project === undefined || !needsProject) return null;
  if (!(await builds.getState().prepareBuild(project))) {
    throw new UserError(`This example has to build the crates of “${project.name}”.`);
  }
  return getProjectDirectory(system.directories, project);
}
