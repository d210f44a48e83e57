import type { CargoRequest } from '@/api/cargo/CargoRequest';
import { addDependency, removeDependency, writeFeatures } from '@/api/cargo/editDependencies';
import type { CargoOptions } from '@/api/cargo/runCargoCommand';
import {
  applyBreakingUpdate,
  type BreakingUpdate,
  runCargoUpdate,
} from '@/api/crates/dependencyUpdates';
import type { System } from '@/api/System';
import type { CargoDependency, CargoPackage } from '@/lib/cargo/workspace';
import type { DependencyRequest, FeatureSelection } from '@/lib/crates/DependencyRequest';
import type { Project } from '@/lib/model/project';

/** The package whose dependencies an action changes. */
export interface PackageTarget {
  project: Project;
  cargoPackage: CargoPackage;
}

export interface DependencyEditActions {
  /** Stops at the first request that fails, and keeps the earlier ones. */
  addDependencies: (target: PackageTarget, requests: readonly DependencyRequest[]) => Promise<void>;
  removeDependency: (target: PackageTarget, dependency: CargoDependency) => Promise<void>;
  setFeatures: (
    target: PackageTarget,
    dependency: CargoDependency,
    selection: FeatureSelection,
  ) => Promise<void>;
  applyCompatibleUpdates: (target: PackageTarget) => Promise<void>;
  applyBreakingUpdate: (target: PackageTarget, update: BreakingUpdate) => Promise<void>;
}

type ManifestEditor = (
  project: Project,
  priority: CargoRequest['priority'],
  runCommands: (options: CargoOptions) => Promise<unknown>,
) => Promise<void>;

/** An edit that can wait for the network has the priority of a download, so a build goes first. */
export function createDependencyEditActions(
  system: System,
  editManifest: ManifestEditor,
): DependencyEditActions {
  return {
    addDependencies: ({ project, cargoPackage }, requests) =>
      editManifest(project, 'download', async (options) => {
        for (const request of requests) await addDependency(system, cargoPackage, request, options);
      }),
    removeDependency: ({ project, cargoPackage }, dependency) =>
      editManifest(project, 'user', (options) =>
        removeDependency(system, cargoPackage, dependency, options),
      ),
    setFeatures: ({ project, cargoPackage }, dependency, selection) =>
      editManifest(project, 'user', () =>
        writeFeatures(system, cargoPackage, dependency, selection),
      ),
    applyCompatibleUpdates: ({ project }) =>
      editManifest(project, 'download', (options) => runCargoUpdate(system, [], options)),
    applyBreakingUpdate: ({ project, cargoPackage }, update) =>
      editManifest(project, 'download', (options) =>
        applyBreakingUpdate(system, cargoPackage, update, options),
      ),
  };
}
