import { intersection, union } from 'es-toolkit';

import { ANDROID_TARGET, ANDROID_TARGET_ENVIRONMENT } from '../gui/androidTarget';
import type { Project } from '../model/project';
import { getBuildEnvironment, type RunConfiguration } from './runConfiguration';
import type { CargoPackage, CargoWorkspace } from './workspace';

/** All compiler inputs other than the sources. */
export interface BuildConfiguration {
  /** Null in a workspace of one package, and in one that has not been read. */
  packageName: string | null;
  /** A target triple, or null for the host target. */
  compileTarget: string | null;
  features: readonly string[];
  usesDefaultFeatures: boolean;
  /**
   * The other members that have default features, which a `--workspace` command must keep enabled.
   */
  otherDefaultPackageNames: readonly string[];
  profile: RunConfiguration['profile'];
  env: Readonly<Record<string, string>>;
}

/** The part of a workspace that a command builds. */
export interface PackageSelection {
  workspace: CargoWorkspace;
  cargoPackage: CargoPackage;
  /** The `required-features` of the selected binary, example or test. */
  requiredFeatures?: readonly string[];
}

/** Returns the target triple that `project` is compiled for, or null for the host target. */
export function getCompileTarget(project: Pick<Project, 'kind'>): string | null {
  return project.kind === 'gui' ? ANDROID_TARGET : null;
}

/** Cargo ignores the Android target's own flags when RUSTFLAGS is set, so they are added to it. */
function getEnvironment(
  runConfiguration: RunConfiguration,
  compileTarget: string | null,
): BuildConfiguration['env'] {
  const env = getBuildEnvironment(runConfiguration);
  if (compileTarget === null || env.RUSTFLAGS === undefined) return env;
  const targetFlags = ANDROID_TARGET_ENVIRONMENT.CARGO_TARGET_AARCH64_LINUX_ANDROID_RUSTFLAGS;
  return { ...env, RUSTFLAGS: `${env.RUSTFLAGS} ${targetFlags}` };
}

/** A chosen feature that the package no longer has is left out. */
function listFeatures(
  { features }: RunConfiguration,
  { cargoPackage, requiredFeatures = [] }: PackageSelection,
): string[] {
  return union(intersection(features, cargoPackage.featureNames), requiredFeatures);
}

/** `selection` is null when cargo cannot read the workspace. */
export function resolveBuildConfiguration(
  runConfiguration: RunConfiguration,
  selection: PackageSelection | null,
  compileTarget: string | null = null,
): BuildConfiguration {
  const { usesDefaultFeatures, profile } = runConfiguration;
  const otherPackages =
    selection?.workspace.packages.filter(({ id }) => id !== selection.cargoPackage.id) ?? [];
  return {
    packageName: selection && otherPackages.length > 0 ? selection.cargoPackage.name : null,
    compileTarget,
    features: selection === null ? [] : listFeatures(runConfiguration, selection),
    usesDefaultFeatures,
    otherDefaultPackageNames: otherPackages
      .filter(({ featureNames }) => featureNames.includes('default'))
      .map(({ name }) => name),
    profile,
    env: getEnvironment(runConfiguration, compileTarget),
  };
}

/** Returns the features to pass to a `--workspace` command. */
export function listWorkspaceFeatures(configuration: BuildConfiguration): string[] {
  const { packageName, features, usesDefaultFeatures, otherDefaultPackageNames } = configuration;
  return [
    ...features.map((feature) => (packageName === null ? feature : `${packageName}/${feature}`)),
    ...(usesDefaultFeatures ? [] : otherDefaultPackageNames.map((name) => `${name}/default`)),
  ];
}

function getCompilerArgs(configuration: BuildConfiguration, features: readonly string[]): string[] {
  const args: string[] = [];
  if (configuration.compileTarget !== null) args.push('--target', configuration.compileTarget);
  if (configuration.profile === 'release') args.push('--release');
  if (!configuration.usesDefaultFeatures) args.push('--no-default-features');
  if (features.length > 0) args.push('--features', features.join(','));
  return args;
}

/** Cargo's arguments for the selected package, as Run, tests and packaging build it. */
export function getPackageArgs(configuration: BuildConfiguration): string[] {
  const { packageName, features } = configuration;
  const selectionArgs = packageName === null ? [] : ['--package', packageName];
  return [...selectionArgs, ...getCompilerArgs(configuration, features)];
}

/** Cargo's arguments for every member, with the selected package configured as for Run. */
export function getWorkspaceArgs(configuration: BuildConfiguration): string[] {
  return ['--workspace', ...getCompilerArgs(configuration, listWorkspaceFeatures(configuration))];
}
