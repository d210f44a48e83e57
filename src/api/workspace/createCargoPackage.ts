import { createCommandFailure } from '@/api/process/commandFailure';
import { getParentDirectory } from '@/lib/paths';

import type { CommandResult, ProcessRunner } from '../process/ProcessRunner';

/** cargo refuses keywords and names such as `test` and `build`, which are valid project names. */
const RESERVED_NAME_PATTERN = /invalid package name|cannot be used as a package name/;

/**
 * cargo only warns of these, but a library with such a name shadows that crate in its own tests.
 */
const STANDARD_CRATE_NAMES = ['std', 'core', 'alloc', 'proc_macro', 'proc-macro'];

/** Runs `cargo new` to create `directory`. A reserved `name` gives the crate `<name>-app`. */
export async function createCargoPackage(
  processRunner: ProcessRunner,
  directory: string,
  name: string,
  kind: 'bin' | 'lib',
): Promise<void> {
  function runCargoNew(crateName: string): Promise<CommandResult> {
    return processRunner.runCommand({
      program: 'cargo',
      args: ['new', `--${kind}`, '--vcs', 'none', '--color=never', '--name', crateName, directory],
      cwd: getParentDirectory(directory),
    });
  }

  const substituteName = `${name}-app`;
  let result = await runCargoNew(STANDARD_CRATE_NAMES.includes(name) ? substituteName : name);
  if (result.exitCode !== 0 && RESERVED_NAME_PATTERN.test(result.stderr)) {
    result = await runCargoNew(substituteName);
  }
  if (result.exitCode !== 0)
    throw createCommandFailure('Cargo failed.', {
      program: 'cargo',
      exitCode: result.exitCode,
      output: result.stderr,
    });
}
