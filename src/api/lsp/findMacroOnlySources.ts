import { findMacroOnlyCrates } from '@/lib/language/macroOnlyCrates';

import type { System } from '../System';
import { type AnalysisTarget, getTargetArgs } from './AnalysisTarget';

/** Returns null when the lock file or a download is missing. */
async function readDependencyTree(
  { processRunner }: System,
  target: AnalysisTarget,
  filterArgs: string[],
): Promise<string | null> {
  const { exitCode, stdout } = await processRunner.runCommand({
    program: 'cargo',
    args: [
      ...['tree', '--workspace', '--frozen', '--prefix=none', '--color=never'],
      ...getTargetArgs(target),
      ...filterArgs,
    ],
    cwd: target.projectDirectory,
  });
  return exitCode === 0 ? stdout : null;
}

/** Returns the source directories of `findMacroOnlyCrates`, which the server need not load. */
export async function findMacroOnlySources(
  system: System,
  target: AnalysisTarget,
): Promise<string[]> {
  const [fullTree, treeWithoutMacros] = await Promise.all([
    readDependencyTree(system, target, []),
    readDependencyTree(system, target, ['--edges=no-proc-macro']),
  ]);
  if (fullTree === null || treeWithoutMacros === null) return [];
  const crates = findMacroOnlyCrates(fullTree, treeWithoutMacros);

  const registriesDirectory = `${system.directories.cargoHome}/registry/src`;
  // The directory is missing until cargo has downloaded a crate.
  const registries = await system.fileSystem.listDirectory(registriesDirectory).catch(() => []);
  return registries.flatMap((registry) =>
    crates.map((crate) => `${registriesDirectory}/${registry.name}/${crate}/src`),
  );
}
