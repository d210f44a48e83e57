import { getParentDirectory, getRelativePath, isInsideDirectory } from '@/lib/paths';

import type { CargoPackage } from './workspace';

const MANIFEST_PATTERN = /\/Cargo\.(toml|lock)$/;

/** The sources of libraries, programs and tests in cargo's standard layout. */
const TARGET_SOURCE_PATTERN = /^(src|tests|examples|benches)\/.*\.rs$/;

function getPackageDirectory({ manifestPath }: CargoPackage): string {
  return getParentDirectory(manifestPath);
}

/** The procedural macros and build dependencies among the members, and all that they depend on. */
function listCompileTimeDirectories(packages: readonly CargoPackage[]): Set<string | undefined> {
  const directories = new Set([
    ...packages
      .filter(({ targets }) => targets.some((target) => target.isProceduralMacro))
      .map(getPackageDirectory),
    ...packages
      .flatMap((member) => member.dependencies)
      .filter(({ kind }) => kind === 'build')
      .map(({ path }) => path),
  ]);
  // The loop also visits the directories that it adds.
  for (const directory of directories) {
    const member = packages.find((candidate) => getPackageDirectory(candidate) === directory);
    for (const { kind, path } of member?.dependencies ?? []) {
      if (kind === 'normal') directories.add(path);
    }
  }
  return directories;
}

/**
 * Returns those of `paths` that may be code that runs during compilation, or data that it reads.
 * That includes the files of a package that is not a member, since its kind is unknown.
 */
export function filterCompileTimeInputs(
  packages: readonly CargoPackage[],
  paths: readonly string[],
): string[] {
  const compileTimeDirectories = listCompileTimeDirectories(packages);
  const buildScriptPaths = packages
    .flatMap((member) => member.targets)
    .filter(({ kind }) => kind === 'custom-build')
    .map(({ sourcePath }) => sourcePath);
  const runtimeDirectories = packages
    .map(getPackageDirectory)
    .filter((directory) => !compileTimeDirectories.has(directory));
  const isRuntimeSource = (path: string): boolean =>
    !buildScriptPaths.includes(path) &&
    runtimeDirectories.some(
      (directory) =>
        isInsideDirectory(path, directory) &&
        TARGET_SOURCE_PATTERN.test(getRelativePath(directory, path)),
    );
  return paths.filter((path) => !MANIFEST_PATTERN.test(path) && !isRuntimeSource(path));
}
