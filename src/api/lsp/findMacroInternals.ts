import type { ResolvedPackage } from '@/lib/cargo/dependencyGraph';
import { findMacroOnlyPackages } from '@/lib/language/unreachablePackages';
import { getParentDirectory } from '@/lib/paths';

import type { System } from '../System';

/**
 * The `syn` crate, which is most of the source of any macro. Other helper crates stay in scope,
 * since some export macros.
 */
const PARSER_PACKAGE_NAME = 'syn';

/** The header of an `impl` for a reference type. One with a `#` is a template inside `quote!`. */
const REFERENCE_IMPL_PATTERN = /\bimpl\b[^#{;]*\sfor\s+&[^#{;]*\{/;

interface MacroInternals {
  packages: ResolvedPackage[];
  filePaths: string[];
}

async function findReferenceImplPaths(
  { directories, processRunner }: System,
  libraryPaths: readonly string[],
): Promise<string[]> {
  const sourceDirectories = libraryPaths.map(getParentDirectory);
  const { stdout } = await processRunner.runCommand({
    program: 'grep',
    args: ['-rlzZE', '--include=*.rs', REFERENCE_IMPL_PATTERN.source, ...sourceDirectories],
    cwd: directories.data,
  });
  return stdout.split('\0').slice(0, -1).sort();
}

/**
 * Finds the sources that the server need not load, because it runs procedural macros from their
 * compiled form. It applies an `impl` for `&Unknown` to every reference, so the files with such an
 * `impl` must be excluded together with the parser. When one is a crate root, which declares the
 * macros, neither is excluded.
 */
export async function findMacroInternals(
  system: System,
  packages: readonly ResolvedPackage[],
): Promise<MacroInternals> {
  const internals: MacroInternals = { packages: [], filePaths: [] };
  for (const parser of findMacroOnlyPackages(packages)) {
    if (parser.name !== PARSER_PACKAGE_NAME) continue;
    const rootPaths = packages
      .filter(({ dependencyIds }) => dependencyIds.includes(parser.id))
      .flatMap(({ libraryPath }) => libraryPath ?? []);
    const filePaths = await findReferenceImplPaths(system, rootPaths);
    if (filePaths.some((path) => rootPaths.includes(path))) continue;
    internals.packages.push(parser);
    internals.filePaths.push(...filePaths);
  }
  return internals;
}
