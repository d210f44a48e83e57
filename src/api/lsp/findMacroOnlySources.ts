import { difference, uniq } from 'es-toolkit';

import type { System } from '../System';
import { type AnalysisTarget, getTargetArgs } from './AnalysisTarget';

/** A registry crate that is no procedural macro: `syn v2.0.1`, with `(*)` when it is a repeat. */
const REGISTRY_CRATE_PATTERN = /^(\S+) v(\S+)(?: \(\*\))?$/gm;

/** Returns names such as `syn-2.0.1`, or null when the lock file or a download is missing. */
async function listRegistryCrates(
  { processRunner }: System,
  target: AnalysisTarget,
  filterArgs: string[],
): Promise<string[] | null> {
  const { exitCode, stdout } = await processRunner.runCommand({
    program: 'cargo',
    args: [
      'tree',
      '--workspace',
      '--frozen',
      '--prefix=none',
      '--color=never',
      ...getTargetArgs(target),
      ...filterArgs,
    ],
    cwd: target.projectDirectory,
  });
  if (exitCode !== 0) return null;
  return uniq(
    [...stdout.matchAll(REGISTRY_CRATE_PATTERN)].map((match) => match.slice(1).join('-')),
  );
}

/**
 * Returns the source directories of the crates, such as syn, that only the procedural macros of
 * dependencies use. The project's code can name nothing in them, so the server need not load them.
 */
export async function findMacroOnlySources(
  system: System,
  target: AnalysisTarget,
): Promise<string[]> {
  const [allCrates, reachableCrates] = await Promise.all([
    listRegistryCrates(system, target, []),
    listRegistryCrates(system, target, ['--edges=no-proc-macro']),
  ]);
  const crates = allCrates && reachableCrates ? difference(allCrates, reachableCrates) : [];
  if (crates.length === 0) return [];

  const registriesDirectory = `${system.directories.cargoHome}/registry/src`;
  // The directory is missing when all crates are vendored.
  const registries = await system.fileSystem.listDirectory(registriesDirectory).catch(() => []);
  return registries.flatMap((registry) =>
    crates.map((crate) => `${registriesDirectory}/${registry.name}/${crate}/src`),
  );
}
