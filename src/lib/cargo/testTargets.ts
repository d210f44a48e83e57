import { maxBy } from 'es-toolkit';
import { dirname, relative } from 'pathe';

import { UserError } from '@/lib/errors';

import { getPackageArgs, resolveBuildConfiguration } from './BuildConfiguration';
import type { RunConfiguration } from './runConfiguration';
import type { CargoTarget, CargoWorkspace } from './workspace';

/** Tests of one source file, as `findTests` reports them. */
export interface TestSelection {
  filePath: string;
  testPaths: readonly string[];
  /** A test that is chosen by itself runs despite `#[ignore]`, and shows what it prints. */
  isSingleTest?: boolean;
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
  const getDirectory = (item: Item): string => `${dirname(getRootPath(item))}/`;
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
  return relative(dirname(sourcePath), filePath)
    .replace(/(\/mod)?\.rs$/, '')
    .split('/');
}

function getTargetArgs({ kind, name }: CargoTarget): string[] {
  return kind === 'lib' ? ['--lib'] : [`--${kind}`, name];
}

export function getTestSelectionArgs(
  workspace: CargoWorkspace,
  configuration: RunConfiguration,
  { filePath, testPaths, isSingleTest }: TestSelection,
): string[] {
  const [owner] = findClosestOwners(workspace.packages, filePath, (item) => item.manifestPath);
  const targets = findOwningTargets(owner?.targets.filter(isTestable) ?? [], filePath);
  if (owner === undefined || targets[0] === undefined) {
    throw new UserError('This file is not part of any package in the workspace.');
  }
  const modulePath = getModulePath(targets[0], filePath);
  const requiredFeatures = targets.flatMap((target) => target.requiredFeatures);
  const packageSelection = { workspace, cargoPackage: owner, requiredFeatures };
  return [
    'test',
    ...getPackageArgs(resolveBuildConfiguration(configuration, packageSelection)),
    ...targets.flatMap(getTargetArgs),
    '--',
    '--exact',
    ...testPaths.map((testPath) => [...modulePath, testPath].join('::')),
    ...(isSingleTest ? ['--include-ignored', '--show-output'] : []),
  ];
}

/** The inverse mapping: each file that can define `testName`, with the test's path in that file. */
export function listTestCandidates(
  workspace: CargoWorkspace,
  testName: string,
): { filePath: string; testPath: string }[] {
  const segments = testName.split('::');
  const targets = workspace.packages.flatMap((cargoPackage) => cargoPackage.targets);
  return targets.filter(isTestable).flatMap(({ sourcePath }) =>
    segments.flatMap((_segment, index) => {
      const basePath = [dirname(sourcePath), ...segments.slice(0, index)].join('/');
      const filePaths = index === 0 ? [sourcePath] : [`${basePath}.rs`, `${basePath}/mod.rs`];
      return filePaths.map((filePath) => ({
        filePath,
        testPath: segments.slice(index).join('::'),
      }));
    }),
  );
}
