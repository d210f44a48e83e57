import type { CargoDependency, CargoPackage } from '@/lib/cargo/workspace';
import { createDependencyRequest, type DependencyRequest } from '@/lib/crates/DependencyRequest';
import type { CrateDetails } from '@/lib/crates/registryOutput';

import { type CargoSystem, readDependencyEntry } from '../cargo/editDependencies';
import { readCrate, type RegistrySystem } from './registry';

export interface CrateChoice {
  name: string;
  /** Absent for a crate that is to be added. */
  dependency?: CargoDependency;
}

export interface CratePageData {
  /** Null for a crate from a directory, a Git repository or another registry. */
  details: CrateDetails | null;
  initialRequest: DependencyRequest;
  isInherited: boolean;
}

export async function readCratePage(
  system: CargoSystem & RegistrySystem,
  cargoPackage: CargoPackage,
  { name, dependency }: CrateChoice,
): Promise<CratePageData> {
  if (dependency === undefined) {
    const details = await readCrate(system, name);
    return { details, initialRequest: createDependencyRequest(details.name), isInherited: false };
  }
  const { request, isInherited } = await readDependencyEntry(system, cargoPackage, dependency);
  const details = dependency.source?.endsWith('/crates.io-index')
    ? await readCrate(system, request.name, dependency.versionRequirement)
    : null;
  return { details, initialRequest: request, isInherited };
}
