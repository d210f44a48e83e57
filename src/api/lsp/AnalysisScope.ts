import { difference } from 'es-toolkit';

import { parseDependencyGraph, type ResolvedPackage } from '@/lib/cargo/dependencyGraph';
import { SIMD_PATH_PATTERN } from '@/lib/language/simdUse';
import { findUnreachablePackages } from '@/lib/language/unreachablePackages';
import { getParentDirectory, isInsideDirectory } from '@/lib/paths';

import type { System } from '../System';
import type { AnalyzedProject } from './AnalyzedProject';
import { findMacroInternals } from './findMacroInternals';

export interface ExcludedCrate {
  directory: string;
  libraryPath: string;
}

/** The sources outside the project that a server loads. It is fixed when the server starts. */
export interface AnalysisScope {
  stdView: 'reduced' | 'full';
  excludedCrates: readonly ExcludedCrate[];
  /** In crates that are otherwise loaded. */
  excludedFilePaths: readonly string[];
}

export const FULL_SCOPE: AnalysisScope = {
  stdView: 'full',
  excludedCrates: [],
  excludedFilePaths: [],
};

export async function checkUsesSimd(
  system: System,
  projectDirectory: string,
  unsavedSources: readonly string[],
): Promise<boolean> {
  if (unsavedSources.some((source) => SIMD_PATH_PATTERN.test(source))) return true;
  const { exitCode } = await system.processRunner.runCommand({
    program: 'grep',
    args: ['-rqzE', '--include=*.rs', '--exclude-dir=target', SIMD_PATH_PATTERN.source, '.'],
    cwd: projectDirectory,
  });
  return exitCode === 0;
}

/**
 * Resolves to an empty array when cargo fails, as for an outdated lock file or a missing download.
 */
async function readPackages(system: System, project: AnalyzedProject): Promise<ResolvedPackage[]> {
  const platformArg = `--filter-platform=${project.configuration.compileTarget ?? 'host-tuple'}`;
  const { exitCode, stdout } = await system.processRunner.runCommand({
    program: 'cargo',
    args: ['metadata', '--format-version=1', '--all-features', '--frozen', platformArg],
    cwd: project.projectDirectory,
  });
  return exitCode === 0 ? parseDependencyGraph(stdout) : [];
}

/** Never excludes a vendored package, which the user can edit. */
export function listExcludedCrates(
  { directories }: System,
  packages: readonly ResolvedPackage[],
): ExcludedCrate[] {
  return packages.flatMap(({ manifestPath, libraryPath }) =>
    libraryPath !== undefined && isInsideDirectory(manifestPath, directories.cargoHome)
      ? { directory: getParentDirectory(manifestPath), libraryPath }
      : [],
  );
}

/** Returns the scope that contains every source that the project's own code can reference. */
export async function computeProjectScope(
  system: System,
  project: AnalyzedProject,
  unsavedSources: readonly string[] = [],
): Promise<AnalysisScope> {
  const [usesSimd, packages] = await Promise.all([
    checkUsesSimd(system, project.projectDirectory, unsavedSources),
    readPackages(system, project),
  ]);
  const unreachablePackages = findUnreachablePackages(packages);
  const reachablePackages = difference(packages, unreachablePackages);
  const macroInternals = await findMacroInternals(system, reachablePackages);
  return {
    stdView: usesSimd ? 'full' : 'reduced',
    excludedCrates: listExcludedCrates(system, [
      ...unreachablePackages,
      ...macroInternals.packages,
    ]),
    excludedFilePaths: macroInternals.filePaths.filter((path) =>
      isInsideDirectory(path, system.directories.cargoHome),
    ),
  };
}
