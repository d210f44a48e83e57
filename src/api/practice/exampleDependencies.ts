import { pick, sortBy } from 'es-toolkit';

import { parseDependencyGraph, type ResolvedPackage } from '@/lib/cargo/dependencyGraph';
import { UserError } from '@/lib/errors';
import { getParentDirectory, getRelativePath, isInsideDirectory } from '@/lib/paths';
import type { Example } from '@/lib/practice/Example';
import { listCrateNames } from '@/lib/practice/listCrateNames';

import { runCargoCommand } from '../cargo/runCargoCommand';
import type { System } from '../System';
import { readBookDependencies } from './readBookDependencies';

const METADATA_ARGS = [
  'metadata',
  '--format-version=1',
  '--offline',
  '--filter-platform=host-tuple',
];

const UNREADABLE_PROJECT_MESSAGE =
  'This example needs the crates of the open project. Build that project once, and try again.';

export interface DependencyRequest {
  example: Example;
  /**
   * The directory of the trusted project whose crates the example uses. Null for a book's example.
   */
  projectDirectory: string | null;
  abortSignal?: AbortSignal;
}

/** Of two versions of a crate, the one that the project itself uses comes first. */
function sortPackages(packages: ResolvedPackage[], projectDirectory: string): ResolvedPackage[] {
  const directIds = packages
    .filter(({ manifestPath }) => isInsideDirectory(manifestPath, projectDirectory))
    .flatMap(({ id, dependencyIds }) => [id, ...dependencyIds]);
  return sortBy(packages, [({ id }) => (directIds.includes(id) ? 0 : 1)]);
}

function formatDependency(resolvedPackage: ResolvedPackage, packageDirectory: string): object {
  const { version, isFromCratesIo, manifestPath, enabledFeatures } = resolvedPackage;
  const origin = isFromCratesIo
    ? { version: `=${version}` }
    : { path: getRelativePath(packageDirectory, getParentDirectory(manifestPath)) };
  return { ...origin, 'default-features': false, features: enabledFeatures };
}

/** Resolves to the example's `[dependencies]`, for a manifest in `packageDirectory`. */
export async function resolveExampleDependencies(
  system: System,
  { example, projectDirectory, abortSignal }: DependencyRequest,
  packageDirectory: string,
): Promise<Record<string, unknown>> {
  const crateNames = listCrateNames(example.source);
  if (crateNames.length === 0) return {};
  if (example.docSource !== 'api') {
    return pick(await readBookDependencies(system, example.docSource), crateNames);
  }
  if (projectDirectory === null) return {};

  const options = { cwd: projectDirectory, abortSignal };
  const json = await runCargoCommand(system.processRunner, METADATA_ARGS, options).catch(
    (cause: unknown) => {
      throw new UserError(UNREADABLE_PROJECT_MESSAGE, { cause });
    },
  );
  const packages = sortPackages(parseDependencyGraph(json), projectDirectory);
  const entries = crateNames
    .flatMap((crateName) => packages.find(({ libraryName }) => libraryName === crateName) ?? [])
    .map(
      (usedPackage) => [usedPackage.name, formatDependency(usedPackage, packageDirectory)] as const,
    );
  return Object.fromEntries(entries);
}
