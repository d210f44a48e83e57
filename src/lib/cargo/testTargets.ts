import { maxBy } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { getParentDirectory, getRelativePath } from '@/lib/paths';

import { getPackageArgs, getWorkspaceArgs, resolveBuildConfiguration } from './BuildConfiguration';
import type { RunConfiguration } from './runConfiguration';
import { selectPackage } from './runTarget';
import type { CargoPackage, CargoTarget, CargoWorkspace } from './workspace';

/** A test function or a module of tests, as `findTests` reports it. */
export interface TestItemScope {
  kind: 'function' | 'module';
  filePath: string;
  itemPath: string;
}

export type TestScope =
  | { kind: 'workspace' }
  /** The member that holds the file, or else the run target's package. */
  | { kind: 'package'; filePath?: string }
  | TestItemScope;

interface TestPlan {
  args: string[];
  /** The name prefix of a module's tests. libtest's own filter also matches substrings. */
  modulePrefix?: string;
}

function isTestable(target: CargoTarget): boolean {
  return target.kind !== 'custom-build';
}

/** Returns the items whose directory is the closest ancestor of `filePath`. */
function findClosestOwners<Item>(
  items: readonly Item[],
  filePath: string,
  getRootPath: (item: Item) => string,
): Item[] {
  const getDirectory = (item: Item): string => `${getParentDirectory(getRootPath(item))}/`;
  const ancestors = items.map(getDirectory).filter((directory) => filePath.startsWith(directory));
  const closestAncestor = maxBy(ancestors, (directory) => directory.length);
  return items.filter((item) => getDirectory(item) === closestAncestor);
}

/** A module beside both `lib.rs` and `main.rs` can belong to either, so both are returned. */
function findOwningTargets(targets: readonly CargoTarget[], filePath: string): CargoTarget[] {
  const rootTargets = targets.filter((target) => target.sourcePath === filePath);
  if (rootTargets.length > 0) return rootTargets;
  return findClosestOwners(targets, filePath, (target) => target.sourcePath);
}

function getModulePath({ sourcePath }: CargoTarget, filePath: string): string[] {
  if (sourcePath === filePath) return [];
  return getRelativePath(getParentDirectory(sourcePath), filePath)
    .replace(/(\/mod)?\.rs$/, '')
    .split('/');
}

function getTargetArgs({ kind, name }: CargoTarget): string[] {
  return kind === 'lib' ? ['--lib'] : [`--${kind}`, name];
}

export function findOwningPackage(
  { packages }: CargoWorkspace,
  filePath = '',
): CargoPackage | undefined {
  return findClosestOwners(packages, filePath, ({ manifestPath }) => manifestPath)[0];
}

function planItemTests(
  workspace: CargoWorkspace,
  configuration: RunConfiguration,
  { kind, filePath, itemPath }: TestItemScope,
): TestPlan {
  const cargoPackage = findOwningPackage(workspace, filePath);
  const targets = findOwningTargets(cargoPackage?.targets.filter(isTestable) ?? [], filePath);
  if (cargoPackage === undefined || targets[0] === undefined) {
    throw new UserError('This file is not part of any package in the workspace.');
  }
  const requiredFeatures = targets.flatMap((target) => target.requiredFeatures);
  const selection = { workspace, cargoPackage, requiredFeatures };
  const cargoArgs = [
    ...getPackageArgs(resolveBuildConfiguration(configuration, selection)),
    ...targets.flatMap(getTargetArgs),
    ...(targets.length > 1 ? ['--no-fail-fast'] : []),
  ];
  const name = [...getModulePath(targets[0], filePath), itemPath].join('::');
  if (kind === 'module') {
    const modulePrefix = `${name}::`;
    return { args: ['test', ...cargoArgs, '--', modulePrefix], modulePrefix };
  }
  // An individually selected test runs despite `#[ignore]`, and its output is shown.
  const harnessArgs = ['--exact', name, '--include-ignored', '--show-output'];
  return { args: ['test', ...cargoArgs, '--', ...harnessArgs] };
}

/** Tests run on the host, so they are never cross-compiled. */
export function planTests(
  workspace: CargoWorkspace,
  configuration: RunConfiguration,
  scope: TestScope,
): TestPlan {
  if (scope.kind === 'function' || scope.kind === 'module') {
    return planItemTests(workspace, configuration, scope);
  }
  const { packageName } = configuration;
  const owner = scope.kind === 'package' ? findOwningPackage(workspace, scope.filePath) : undefined;
  const cargoPackage = owner ?? selectPackage(workspace, packageName);
  const build = resolveBuildConfiguration(configuration, { workspace, cargoPackage });
  // Testing an arbitrary member would look like a result for the whole workspace.
  const isArbitrary = !owner && cargoPackage.name !== packageName && workspace.packages.length > 1;
  const testsAllMembers = scope.kind === 'workspace' || isArbitrary;
  const selectionArgs = testsAllMembers ? getWorkspaceArgs(build) : getPackageArgs(build);
  return { args: ['test', '--no-fail-fast', ...selectionArgs] };
}
