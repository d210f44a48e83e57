import type { Project } from '../model/project';
import {
  type BuildConfiguration,
  getCompileTarget,
  getPackageArgs,
  resolveBuildConfiguration,
} from './BuildConfiguration';
import { parseArguments, type RunConfiguration } from './runConfiguration';
import type { CargoPackage, CargoTarget, CargoWorkspace } from './workspace';

export type Executable = CargoTarget & { kind: 'bin' | 'example' };

export function listExecutables(cargoPackage: CargoPackage): Executable[] {
  return cargoPackage.targets.filter(
    (target): target is Executable => target.kind === 'bin' || target.kind === 'example',
  );
}

function listBinaries(cargoPackage: CargoPackage): Executable[] {
  return listExecutables(cargoPackage).filter((target) => target.kind === 'bin');
}

/** Falls back to the first default member, preferring one with a binary. */
export function selectPackage(workspace: CargoWorkspace, packageName: string | null): CargoPackage {
  const { packages, defaultPackageIds } = workspace;
  const defaultPackages = packages.filter(({ id }) => defaultPackageIds.includes(id));
  const selectedPackage =
    packages.find(({ name }) => name === packageName) ??
    defaultPackages.find((candidate) => listBinaries(candidate).length > 0) ??
    defaultPackages[0] ??
    packages[0];
  if (selectedPackage === undefined) throw new Error('workspace.packages is empty');
  return selectedPackage;
}

function dependsOnAndroid({ dependencies }: CargoPackage): boolean {
  return dependencies.some(
    ({ name, platform }) =>
      name === 'android-activity' || platform === 'cfg(target_os = "android")',
  );
}

/** A GUI workspace often has a desktop package and an Android package. The latter is preferred. */
export function selectProjectPackage(
  { kind }: Pick<Project, 'kind'>,
  workspace: CargoWorkspace,
  packageName: string | null,
): CargoPackage {
  const androidPackage = kind === 'gui' ? workspace.packages.find(dependsOnAndroid) : undefined;
  return selectPackage(workspace, packageName ?? androidPackage?.name ?? null);
}

/** Falls back to the package's main binary. A library has none. */
export function selectExecutable(
  cargoPackage: CargoPackage,
  target: RunConfiguration['target'],
): Executable | undefined {
  const binaries = listBinaries(cargoPackage);
  const defaultName = cargoPackage.defaultBinaryName ?? cargoPackage.name;
  return (
    listExecutables(cargoPackage).find(
      ({ kind, name }) => kind === target?.kind && name === target.name,
    ) ??
    binaries.find(({ name }) => name === defaultName) ??
    binaries[0]
  );
}

/** True when Run has to pick one of several binaries, where plain `cargo run` would fail. */
export function isRunTargetAmbiguous(
  workspace: CargoWorkspace,
  { packageName, target }: RunConfiguration,
): boolean {
  const hasDefault = selectPackage(workspace, packageName).defaultBinaryName !== null;
  const hasChoice = packageName !== null || target !== null;
  return !hasChoice && !hasDefault && workspace.packages.flatMap(listBinaries).length > 1;
}

/** Until a target is chosen among several binaries, selects the one that is open in the Editor. */
export function applyActiveFile(
  workspace: CargoWorkspace,
  configuration: RunConfiguration,
  activeFilePath: string | undefined,
): RunConfiguration {
  if (!isRunTargetAmbiguous(workspace, configuration)) return configuration;
  for (const cargoPackage of workspace.packages) {
    const binary = listBinaries(cargoPackage).find(
      ({ sourcePath }) => sourcePath === activeFilePath,
    );
    if (binary === undefined) continue;
    return {
      ...configuration,
      packageName: cargoPackage.name,
      target: { kind: 'bin', name: binary.name },
    };
  }
  return configuration;
}

export function isBinaryRoot(workspace: CargoWorkspace, filePath: string | undefined): boolean {
  return workspace.packages.flatMap(listBinaries).some(({ sourcePath }) => sourcePath === filePath);
}

/**
 * Returns the package and target that Run builds. `workspace` is null when cargo cannot read it.
 */
export function resolveRunBuild(
  project: Pick<Project, 'kind'>,
  workspace: CargoWorkspace | null,
  storedConfiguration: RunConfiguration,
  activeFilePath: string | undefined,
): BuildConfiguration {
  const compileTarget = getCompileTarget(project);
  if (workspace === null)
    return resolveBuildConfiguration(storedConfiguration, null, compileTarget);
  if (project.kind === 'gui') {
    const cargoPackage = selectProjectPackage(project, workspace, storedConfiguration.packageName);
    return resolveBuildConfiguration(
      storedConfiguration,
      { workspace, cargoPackage },
      compileTarget,
    );
  }
  return resolveProgramBuild(
    workspace,
    applyActiveFile(workspace, storedConfiguration, activeFilePath),
  );
}

function resolveProgramBuild(
  workspace: CargoWorkspace,
  configuration: RunConfiguration,
): BuildConfiguration {
  const cargoPackage = selectPackage(workspace, configuration.packageName);
  const requiredFeatures = selectExecutable(cargoPackage, configuration.target)?.requiredFeatures;
  return resolveBuildConfiguration(configuration, { workspace, cargoPackage, requiredFeatures });
}

export interface RunPlan {
  runArgs: string[];
  /** Compiles exactly what `runArgs` compiles, and runs nothing. */
  buildArgs: string[];
}

/** Plans what Run does: start the selected executable, or test a package that has none. */
export function planRun(workspace: CargoWorkspace, configuration: RunConfiguration): RunPlan {
  const cargoPackage = selectPackage(workspace, configuration.packageName);
  const executable = selectExecutable(cargoPackage, configuration.target);
  const packageArgs = getPackageArgs(resolveProgramBuild(workspace, configuration));
  const programArgs = parseArguments(configuration.argumentsText);
  const trailingArgs = programArgs.length > 0 ? ['--', ...programArgs] : [];

  if (executable === undefined) {
    return {
      runArgs: ['test', '--no-fail-fast', ...packageArgs, ...trailingArgs],
      buildArgs: ['test', '--no-run', ...packageArgs],
    };
  }
  const isOnlyBinary = executable.kind === 'bin' && listBinaries(cargoPackage).length === 1;
  const targetArgs = isOnlyBinary ? [] : [`--${executable.kind}`, executable.name];
  return {
    runArgs: ['run', ...packageArgs, ...targetArgs, ...trailingArgs],
    buildArgs: ['build', ...packageArgs, ...targetArgs],
  };
}
