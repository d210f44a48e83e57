import { type BuildOutputSystem, findBuildOutput } from '../files/buildOutput';
import { listFiles } from './ripgrepCommand';

/** Resolves to the ripgrep arguments that exclude the project's build output. */
export async function getBuildOutputExclusionArgs(
  system: BuildOutputSystem,
  projectDirectory: string,
): Promise<string[]> {
  const paths = await findBuildOutput(system, projectDirectory, { skipsIgnoredPaths: true });
  return paths.map((path) => `--glob=!/${path.replace(/[*?[\]{}\\ ]/g, '\\$&')}`);
}

/** Resolves to sorted paths, relative to `projectDirectory`. */
export async function listProjectPaths(
  system: BuildOutputSystem,
  projectDirectory: string,
): Promise<string[]> {
  const exclusionArgs = await getBuildOutputExclusionArgs(system, projectDirectory);
  return listFiles(system.processRunner, projectDirectory, exclusionArgs);
}
