import type { CargoPackage } from '@/lib/cargo/workspace';
import type { ManifestDependency } from '@/lib/crates/manifestDependencies';
import {
  getReleaseSeries,
  parseUpdateOutput,
  type VersionChange,
} from '@/lib/crates/registryOutput';
import { getErrorMessage, UserError } from '@/lib/errors';

import { addDependency, type CargoSystem, readDependencies } from '../cargo/editDependencies';
import { isNetworkFailure, NETWORK_ENVIRONMENT } from '../cargo/fetch';
import { captureCargoOutput, type CargoOptions } from '../cargo/runCargoCommand';

/** A semver-incompatible release. It may need code changes, so it is applied individually. */
export interface BreakingUpdate {
  dependency: ManifestDependency;
  lockedVersion: string;
  version: string;
}

export interface DependencyUpdates {
  /** What `cargo update` would change among the package's own dependencies. */
  compatibleChanges: VersionChange[];
  /** The number of indirect dependencies that `cargo update` would change. */
  indirectChangeCount: number;
  breakingUpdates: BreakingUpdate[];
}

/** Resolves to cargo's report of the changes. */
export async function runCargoUpdate(
  { device, processRunner }: CargoSystem,
  args: readonly string[],
  options: CargoOptions,
): Promise<string> {
  const offlineError = new UserError('Connect to the internet to get updates.');
  if (!(await device.isOnline())) throw offlineError;
  try {
    const networkOptions = { ...options, env: NETWORK_ENVIRONMENT };
    return (await captureCargoOutput(processRunner, ['update', ...args], networkOptions)).stderr;
  } catch (error) {
    throw isNetworkFailure(getErrorMessage(error)) ? offlineError : error;
  }
}

/** Cargo.lock can hold several release series of one crate. */
function isLockedFor({ request }: ManifestDependency, change: VersionChange): boolean {
  const series = getReleaseSeries(request.versionRequirement ?? '*');
  return (
    request.name === change.name &&
    (series === undefined || series === getReleaseSeries(change.lockedVersion))
  );
}

/** Changes no file of the project. */
export async function findDependencyUpdates(
  system: CargoSystem,
  cargoPackage: CargoPackage,
  options: CargoOptions,
): Promise<DependencyUpdates> {
  const dependencies = await readDependencies(system, cargoPackage);
  const report = await runCargoUpdate(system, ['--dry-run', '--verbose'], options);
  const updates: DependencyUpdates = {
    compatibleChanges: [],
    indirectChangeCount: 0,
    breakingUpdates: [],
  };
  for (const change of parseUpdateOutput(report)) {
    const { lockedVersion, compatibleVersion, latestVersion } = change;
    const dependency = dependencies.find((candidate) => isLockedFor(candidate, change));
    if (compatibleVersion !== undefined) {
      if (dependency === undefined) updates.indirectChangeCount += 1;
      else updates.compatibleChanges.push(change);
    }
    // `cargo add` would detach an inherited entry from its workspace.
    if (latestVersion !== undefined && dependency?.isInherited === false) {
      updates.breakingUpdates.push({ dependency, lockedVersion, version: latestVersion });
    }
  }
  return updates;
}

export function applyBreakingUpdate(
  system: CargoSystem,
  cargoPackage: CargoPackage,
  { dependency, version }: BreakingUpdate,
  options: CargoOptions,
): Promise<void> {
  // Cargo warns of build metadata in a requirement.
  const request = { ...dependency.request, versionRequirement: version.replace(/\+.*/, '') };
  return addDependency(system, cargoPackage, request, options);
}
