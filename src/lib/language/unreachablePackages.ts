import { difference } from 'es-toolkit';

import type { ResolvedPackage } from '@/lib/cargo/dependencyGraph';

import { listPrivateDependencies } from './privateDependencies';

function canExposeDependency(dependent: ResolvedPackage, { name }: ResolvedPackage): boolean {
  if (!dependent.isFromCratesIo) return true;
  const privateNames = listPrivateDependencies(dependent.name, dependent.version);
  return dependent.importableNames.includes(name) && !privateNames.includes(name);
}

function findReachablePackages(
  packages: readonly ResolvedPackage[],
  canFollow: typeof canExposeDependency,
): ResolvedPackage[] {
  const packagesById = new Map(packages.map((cargoPackage) => [cargoPackage.id, cargoPackage]));
  const reachablePackages = new Set(packages.filter(({ isFromCratesIo }) => !isFromCratesIo));
  // The iterator of a set also yields the elements that are added during the loop.
  for (const dependent of reachablePackages) {
    for (const id of dependent.dependencyIds) {
      const dependency = packagesById.get(id);
      if (dependency && canFollow(dependent, dependency)) reachablePackages.add(dependency);
    }
  }
  return [...reachablePackages];
}

/**
 * Returns the published packages whose items the user's code can neither import nor get from an
 * API.
 */
export function findUnreachablePackages(packages: readonly ResolvedPackage[]): ResolvedPackage[] {
  return difference(packages, findReachablePackages(packages, canExposeDependency));
}

/** Returns the packages that are reachable only through published procedural macros. */
export function findMacroOnlyPackages(packages: readonly ResolvedPackage[]): ResolvedPackage[] {
  const packagesOutsideMacros = findReachablePackages(packages, (dependent, dependency) => {
    const isPublishedMacro = dependent.isFromCratesIo && dependent.isProceduralMacro;
    return !isPublishedMacro && canExposeDependency(dependent, dependency);
  });
  return difference(findReachablePackages(packages, canExposeDependency), packagesOutsideMacros);
}
