import { getProjectDirectory } from '@/lib/appDirectories';
import { getPackageArgs } from '@/lib/cargo/BuildConfiguration';
import type { RunConfiguration } from '@/lib/cargo/runConfiguration';
import { planRun, resolveRunBuild } from '@/lib/cargo/runTarget';
import type { Project } from '@/lib/model/project';

import type { CargoLease } from '../cargo/CargoRequest';
import { readWorkspace } from '../cargo/readWorkspace';
import type { System } from '../System';
import { runBackgroundCargo } from './runBackgroundCargo';

/** Stops a build whose build script or macro never returns. */
const BUILD_TIMEOUT_MS = 30 * 60_000;

/** Builds the same targets as Run, so that each dependency gets the same feature set. */
export async function compileDependencies(
  { directories, packaging, processRunner }: System,
  { project, configuration }: { project: Project; configuration: RunConfiguration },
  lease: CargoLease,
): Promise<void> {
  const cwd = getProjectDirectory(directories, project);
  const workspace = await readWorkspace(processRunner, { cwd, abortSignal: lease.abortSignal });
  const build = resolveRunBuild(project, workspace, configuration, undefined);
  const isForAndroid = build.compileTarget !== null;
  if (isForAndroid) await packaging.prepareAndroidTarget();
  const args = isForAndroid
    ? ['build', '--lib', ...getPackageArgs(build)]
    : planRun(workspace, configuration).buildArgs;
  await runBackgroundCargo(processRunner, { args, cwd, env: build.env }, lease, BUILD_TIMEOUT_MS);
}
